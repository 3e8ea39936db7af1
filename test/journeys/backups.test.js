import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { backUpNightly } from '../../server/backup/automatic.js';
import { scratchFolder } from '../faults/support/command.js';
import { seriousFaults } from '../support/browser.js';
import { openMenuEntry, press, see } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';

const { server, open } = await startWithBrowser('2027-03-09T02:05:00+05:30');

test('Settings shows the latest backup and a failed one, and an admin downloads it', async t => {
  const { database } = server;
  database.backupDir = scratchFolder();
  await backUpNightly(database);
  server.clock.advance({ days: 1 });
  await backUpNightly(database);
  server.clock.advance({ days: 1 });
  t.mock.method(fs, 'statfsSync', () => ({ bavail: 0, bsize: 4096 }));
  await assert.rejects(backUpNightly(database));

  const page = await open(t, server.admin, 1440);
  await openMenuEntry(page, 'Settings');
  await see(page, 'The nightly backup failed');
  await see(page, /^Yesterday, 02:0/);
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, 'Show 1 earlier');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, /^Download the backup of 9 Mar/),
  ]);
  const name = download.suggestedFilename();
  assert.equal(name, 'nightly-2027-03-09.backup');
  assert.deepEqual(
    fs.readFileSync(await download.path()),
    fs.readFileSync(path.join(database.backupDir, name)),
  );
  await openMenuEntry(page, 'Audit log');
  await see(page, 'Backup downloaded');
});
