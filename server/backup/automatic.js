// The backups that the embedded server takes by itself: each night, and before a migration.
import fs from 'node:fs';
import path from 'node:path';
import { dateIn } from '../../domain/dates/dates.js';
import { needsSetup } from '../auth/setup.js';
import { readSettings } from '../company/company.js';
import { freeBytes } from '../db/disk.js';
import { latestSchema, storedSchema } from '../db/migrate.js';
import { Problem } from '../errors.js';
import { backUp } from './backUp.js';
import { readBackupFile } from './file.js';

const HOUR_MS = 3_600_000;
const NIGHTLY_AT_MS = 2 * HOUR_MS;
const RETRY_AFTER_MS = HOUR_MS;
const NIGHTS_KEPT = 7;
// A backup must not use up the disk space that the database needs.
const SPARE_BYTES = 100 * 1024 * 1024;

const WHOLE = /^(nightly|before-upgrade)-[\w-]+\.backup$/;
const UNFINISHED = /^(nightly|before-upgrade)-.+\.partial$/;

const failures = new WeakMap();

const namesIn = (folder, pattern) =>
  (fs.existsSync(folder) ? fs.readdirSync(folder) : [])
    .filter(name => pattern.test(name))
    .sort();

const removeFrom = (folder, names) =>
  names.forEach(name => fs.rmSync(path.join(folder, name), { force: true }));

async function describe(folder, name) {
  const file = path.join(folder, name);
  for await (const { takenAt } of readBackupFile(file)) {
    const kind = name.startsWith('nightly') ? 'nightly' : 'beforeUpgrade';
    return { name, kind, takenAt, size: fs.statSync(file).size };
  }
}

// [{name, kind, takenAt, size}], newest first. A file that this release cannot read is left out.
export async function listBackups(folder) {
  const described = await Promise.all(
    namesIn(folder, WHOLE).map(name => describe(folder, name).catch(() => {})),
  );
  return described
    .filter(Boolean)
    .sort((a, b) => b.takenAt.localeCompare(a.takenAt));
}

// {at, message}, if the last try at a nightly backup failed.
export const lastFailure = database => failures.get(database) ?? null;

async function keep(database, name, signal) {
  const folder = database.backupDir;
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  removeFrom(folder, namesIn(folder, UNFINISHED));
  const [latest] = await listBackups(folder);
  if (freeBytes(folder) < (latest?.size ?? 0) + SPARE_BYTES)
    throw new Problem(`There is too little room for a backup in ${folder}.`);
  const file = path.join(folder, name);
  await backUp(database, { file, signal });
  return file;
}

// The date of the last 2 a.m., or null while the company is not set up. A folder that was emptied
// by mistake must not push the good backups out.
const lastNight = database =>
  database.asSystem(async tx =>
    (await needsSetup(tx))
      ? null
      : dateIn(
          database.clock() - NIGHTLY_AT_MS,
          (await readSettings(tx)).timeZone,
        ),
  );

// Takes last night's backup unless it is there, so a server that was off makes up for it.
export async function backUpNightly(database, signal) {
  const failed = lastFailure(database);
  if (failed && database.clock() - Date.parse(failed.at) < RETRY_AFTER_MS)
    return;
  const night = await lastNight(database);
  const folder = database.backupDir;
  const name = `nightly-${night}.backup`;
  if (!night || fs.existsSync(path.join(folder, name))) return;
  try {
    await keep(database, name, signal);
    failures.delete(database);
  } catch (error) {
    failures.set(database, { at: database.instant(), message: error.message });
    throw error;
  }
  // Backups dated in the future by a wrong clock are left out of the rotation until then.
  const earlier = namesIn(folder, /^nightly-.+\.backup$/).filter(
    each => each <= name,
  );
  removeFrom(folder, earlier.slice(0, -NIGHTS_KEPT));
}

export async function backUpBeforeUpgrade(database) {
  const stored = await database.maintain(storedSchema);
  if (!stored || stored >= (await latestSchema())) return;
  const date = database.instant().slice(0, 10);
  const name = `before-upgrade-${date}-format${stored}.backup`;
  const file = await keep(database, name).catch(error => {
    throw new Problem(
      `The database was not upgraded, since it could not be backed up first. ${error.message}\nMake room, or set BACKUP_DIR to a folder that this user can write to.`,
    );
  });
  console.log(`Upgrading the database. It was backed up to ${file}`);
}
