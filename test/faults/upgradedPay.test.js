// The days that the first release paid wrongly are corrected once. fixtures/makeWrongPay.js tells their story.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { describeLines } from '../support/pay.js';
import { ADMIN, startServer } from '../support/server.js';
import { WRONG_PAY } from './fixtures/version1.js';
import { backupOf, restoreTo } from './support/backups.js';

const server = await startServer({
  now: '2027-04-02T12:00:00+05:30',
  admin: false,
});
after(server.stop);

const ADJUSTMENTS = [
  '2027-04 2027-03-02 adjustment -710',
  '2027-04 2027-03-03 adjustment -380',
  '2027-04 2027-03-04 adjustment -260',
];
const adjustments = async () =>
  describeLines(
    await server.sql`select * from expenses where kind = 'adjustment' and not deleted`,
  );
const corrected = async () =>
  (
    await server.sql`select details ->> 'date' as date from audit_log where action = 'day.correct' order by 1`
  ).map(row => row.date.slice(-1));

test('restoring a version 1 backup adjusts its wrongly paid days, and leaves the approved month alone', async () => {
  await restoreTo(server, WRONG_PAY);
  const admin = await server.signIn(ADMIN.email);
  assert.deepEqual(await adjustments(), ADJUSTMENTS);
  assert.deepEqual(await corrected(), ['2', '3', '4', '5']);
  const report = name =>
    admin.get(`/admin/reports/${name}?from=2027-03-01&to=2027-03-06&by=rep`);
  assert.deepEqual((await report('reporting-status')).rows[0].days, [
    'closed',
    'missed',
    'missed',
    'leave',
    'missed',
    'closed',
  ]);
  assert.equal((await report('expenses')).totals.approved, 2440);

  const decided = await admin.get('/approvals?show=decided');
  assert.deepEqual(
    decided
      .filter(item => item.replaced)
      .map(item => [item.state, item.comment]),
    [['rejected', 'Too few areas']],
  );
});

test('neither another start nor a restore of a later backup corrects them again', async () => {
  await server.database.migrate();
  await restoreTo(server, await backupOf(server));
  assert.deepEqual(await adjustments(), ADJUSTMENTS);
  assert.equal((await corrected()).length, 4);
});

test('a start corrects the days of a database that was migrated but not yet reviewed', async () => {
  await server.sql`update dcrs set state = 'closed', category = 'EX' where date = '2027-03-03'`;
  await server.sql`delete from expenses where kind = 'adjustment' and date = '2027-03-03'`;
  await server.sql`update installation set days_reviewed = false`;
  await server.database.migrate();
  assert.deepEqual(await adjustments(), ADJUSTMENTS);
});
