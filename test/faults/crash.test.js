import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '../../server/db/database.js';
import { openDurable } from '../../server/db/durable.js';
import { sql } from '../../server/db/sql.js';
import { scratchFolder } from './support/command.js';
import { surviveKills } from './support/crashes.js';

const dataDir = scratchFolder();

test('20 kills during pushes lose no acknowledged record on the embedded database', () =>
  surviveKills({ DATA_DIR: dataDir }));

// A kill leaves the system's cache to finish the writing, so only this shows that a power cut is survived.
test('a commit reaches fsync on the write-ahead log', async t => {
  const served = await openDatabase({ dataDir, timeZone: 'UTC' });
  const settings = await served.asSystem(tx =>
    tx.row(
      sql`select current_setting('fsync') as fsync, current_setting('synchronous_commit') as waits`,
    ),
  );
  await served.close();
  assert.deepEqual(settings, { fsync: 'on', waits: 'on' });

  const folder = path.join(dataDir, 'database');
  const database = await openDurable(folder);
  t.after(() => database.close());
  await database.exec(
    `begin; insert into holidays values ('2027-01-26', 'Republic Day')`,
  );
  const flushed = [];
  t.mock.method(fs, 'fsyncSync', descriptor =>
    flushed.push(fs.fstatSync(descriptor).ino),
  );
  await database.exec('commit');

  const log = path.join(folder, 'pg_wal');
  assert.ok(
    fs
      .readdirSync(log)
      .some(name => flushed.includes(fs.statSync(path.join(log, name)).ino)),
  );
});
