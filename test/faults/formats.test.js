// Every release must open what version 1 stored. Its database is its backup, restored and migrated.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { memoryDisk, startPhone } from '../support/phone.js';
import { ADMIN, startServer } from '../support/server.js';
import {
  BACKUP,
  deviceFor,
  FIRST_DAY,
  PHONE,
  REP,
} from './fixtures/version1.js';
import { download, restoreTo } from './support/backups.js';

const server = await startServer({
  now: `${FIRST_DAY}T12:00:00+05:30`,
  admin: false,
});
after(server.stop);
server.clock.advance({ days: 2 });

test('a version 1 backup restores, with its people, calls and assets', async () => {
  await restoreTo(server, BACKUP);
  const admin = await server.signIn(ADMIN.email);
  const { totals } = await admin.get('/admin/reports/daily-activity');
  assert.deepEqual(
    [totals.doctorCalls, totals.orderValue, totals.km],
    [1, 50, 40],
  );
  const [asset] = await server.sql`select id from assets`;
  assert.equal(
    String(await download(server, admin, asset)),
    '%PDF-1.4\n%%EOF\n',
  );
});

test('a version 1 phone opens offline, and its unsent day is sent and paid', async () => {
  const disk = memoryDisk();
  for (const [name, values] of Object.entries(
    JSON.parse(fs.readFileSync(PHONE)),
  ))
    await disk.open(name).setMany(values);
  const phone = await startPhone(server, { disk, ...deviceFor(server) });
  server.fail('/auth/login', 503);
  await phone.signIn(REP);
  assert.deepEqual(
    phone
      .list('calls')
      .map(call => call.syncState)
      .sort(),
    ['pending', 'synced'],
  );
  assert.deepEqual(phone.state().records.drafts, {
    note: { text: 'Half typed' },
  });

  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  assert.deepEqual(
    phone
      .list('expenses')
      .map(line => line.amount)
      .sort((a, b) => a - b),
    [15, 80, 200, 300],
  );
});
