// Opens the database for a command. The engines' own messages do not say what to do.
import fs from 'node:fs';
import path from 'node:path';
import { backUpBeforeUpgrade, listBackups } from '../backup/automatic.js';
import { openDatabase } from '../db/database.js';
import { POSTGRES_VERSION } from '../db/embedded.js';
import { Problem } from '../errors.js';

const UNTRUSTED = /certificate/i;
const NO_ROOM = /No space left|ENOSPC|quota/i;
const NOT_ALLOWED = /Permission denied|EACCES|EROFS|Read-only file system/i;
// PostgreSQL's classes for faults of the disk and for corruption.
const FOLDER_FAULT = /^(folderUnreadable|53100|58|XX)/;

const CERTIFICATE_ADVICE = `
The database’s certificate could not be verified. Download your provider’s CA certificate, use the host name that the certificate is made out to, and end the address with:
  ?sslmode=verify-full&sslrootcert=/path/to/ca.pem
Or, only on a network that you trust, encrypt without checking who answers:
  ?sslmode=no-verify`;

function aboutAddress({ message, code }) {
  const advice = UNTRUSTED.test(message)
    ? CERTIFICATE_ADVICE
    : ' Check the address, that PostgreSQL is running, and that the login owns the database and may create roles.';
  return `Cannot use the database at DATABASE_URL: ${message || code}.${advice}`;
}

function versionOf(folder) {
  try {
    return /^\d+$/m.exec(fs.readFileSync(path.join(folder, 'PG_VERSION')))[0];
  } catch {
    return undefined;
  }
}

async function aboutFolder({ message }, { dataDir, backupDir }) {
  const folder = path.resolve(dataDir, 'database');
  const fault = `The database in ${folder} cannot be opened: ${message}.`;
  if (NO_ROOM.test(message))
    return `${fault}\nMake room on its disk and start again. Delete nothing inside that folder.`;
  if (NOT_ALLOWED.test(message))
    return `${fault}\nRun this as the user who owns that folder, or give this user all of its files.`;
  const version = versionOf(folder) ?? POSTGRES_VERSION;
  if (version !== POSTGRES_VERSION)
    return `The database in ${folder} was written by PostgreSQL ${version}, and this release embeds ${POSTGRES_VERSION}. Nothing was changed.\nRun pharma-crm backup FILE with the release that wrote it, move that folder aside, and run pharma-crm restore FILE with this one.`;
  const [latest] = backupDir ? await listBackups(backupDir) : [];
  const file = latest ? path.join(backupDir, latest.name) : 'FILE';
  return `${fault}\nIt seems to be damaged. Move that folder aside, keep it, and restore your latest backup:\n  pharma-crm restore ${file}`;
}

async function explained(error, options) {
  if (!options.url && FOLDER_FAULT.test(error.code))
    return new Problem(await aboutFolder(error, options));
  if (!options.url || error instanceof Problem) return error;
  return new Problem(aboutAddress(error));
}

export async function openForCommand(options) {
  let database;
  try {
    database = await openDatabase({ ...options, asItIs: true });
    // Opening a database without migrating it does not connect yet.
    await database.asOwner(() => {});
    if (!options.asItIs) {
      if (database.backupDir) await backUpBeforeUpgrade(database);
      await database.migrate();
    }
    return database;
  } catch (error) {
    await database?.close();
    throw await explained(error, options);
  }
}
