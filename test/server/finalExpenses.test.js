import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { backupOf, restoreTo } from '../faults/support/backups.js';
import { clientFor } from '../support/client.js';
import { addRep, setUpCompany } from '../support/company.js';
import { claimOf, decideMonth, workDay } from '../support/pay.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-02-25T12:00:00+05:30' });
after(server.stop);
const { admin, manager } = await setUpCompany(server);
const newRep = () => addRep(server, { managerId: manager.id });
const [leaver, promoted, paid] = [
  await newRep(),
  await newRep(),
  await newRep(),
];
server.clock.set('2027-03-03T12:00:00+05:30');

const change = (rep, fields) => admin.patch(`/admin/users/${rep.id}`, fields);
const pathOf = (rep, month = '2027-03') =>
  `/admin/final-expenses/${rep.id}/${month}`;
const statusOf = async (path, body = {}) =>
  (await admin.request('POST', path, body)).status;
const owed = async () =>
  (await admin.get('/admin/final-expenses')).map(
    ({ month, state, total }) => `${month} ${state} ${total}`,
  );
const onHome = async client =>
  (await client.get('/admin/overview/today')).attention.finalExpenses;
const approvedFor = async rep =>
  (
    await admin.get(
      `/admin/reports/expenses?from=2027-02-01&to=2027-04-30&repId=${rep.id}`,
    )
  ).totals.approved;

test('a leaver’s last months, with what their phone handed over, reach their approver and payroll', async () => {
  await workDay(server, leaver, '2027-02-26', 40);
  await workDay(server, leaver, '2027-03-01', 30);
  assert.deepEqual([await owed(), await statusOf(pathOf(leaver))], [[], 404]);
  await change(leaver, { active: false });
  await clientFor(server.url, { token: leaver.session.deviceKey }).post(
    '/auth/unsent-work',
    { expenses: [claimOf('2027-03-02', 60)] },
  );
  assert.equal(await statusOf(pathOf(leaver)), 409);
  const [work] = await admin.get('/admin/unsent-work');
  await admin.post(`/admin/unsent-work/${work.id}`, { decision: 'accepted' });
  assert.deepEqual(await owed(), ['2027-02 draft 380', '2027-03 draft 420']);
  assert.deepEqual([await onHome(admin), await onHome(manager)], [2, 0]);

  for (const month of ['2027-02', '2027-03']) {
    await admin.post(pathOf(leaver, month), {});
    assert.equal(await statusOf(pathOf(leaver, month)), 404);
    await decideMonth(manager, leaver, month, 'approved');
  }
  assert.deepEqual([await owed(), await approvedFor(leaver)], [[], 800]);
});

test('a later adjustment is settled in the same way', async () => {
  await admin.put('/admin/allowances', [
    { category: 'EX', from: '2027-03-01', dailyAmount: 350, ratePerKm: 2 },
  ]);
  assert.deepEqual(await owed(), ['2027-04 draft 50']);
  await admin.post(pathOf(leaver, '2027-04'), {});
  await decideMonth(manager, leaver, '2027-04', 'approved');
  assert.deepEqual([await owed(), await approvedFor(leaver)], [[], 850]);
});

test('a rejected month goes again without a claim, and with the suggested kilometres', async () => {
  const claim = claimOf('2027-03-02', 900);
  await workDay(server, promoted, '2027-03-02', 100);
  await promoted.pushOk({ expenses: [claim] });
  await change(promoted, { role: 'manager' });
  const path = pathOf(promoted);
  assert.equal((await admin.post(path, {})).total, 1450);
  await decideMonth(manager, promoted, '2027-03', 'rejected', 'Too much');

  const { total, expenses } = await admin.get(`${path}?km=suggested`);
  assert.equal(total, 1330);
  assert.deepEqual(
    [await owed(), await onHome(admin)],
    [['2027-03 rejected 1450'], 1],
  );
  const withoutClaims = expenses.map(line => line.id);
  assert.equal(await statusOf(path, { withoutClaims }), 400);
  const again = { km: 'suggested', withoutClaims: [claim.id] };
  assert.equal((await admin.post(path, again)).total, 430);

  await decideMonth(admin, promoted, '2027-03', 'rejected', 'Not owed');
  assert.deepEqual(
    [await owed(), await onHome(admin)],
    [['2027-03 rejected 430'], 0],
  );
});

test('a paid month that a restore lost returns with its own lines, marked as approved before it', async () => {
  await workDay(server, paid, '2027-03-02', 40);
  const claim = claimOf('2027-03-02', 200);
  await paid.pushOk({ expenses: [claim] });
  await change(paid, { active: false });
  const file = await backupOf(server);
  const submit = async body =>
    manager.get(
      `/approvals/statement/${(await admin.post(pathOf(paid), body)).id}`,
    );
  const first = await submit({ withoutClaims: [claim.id] });
  assert.deepEqual([first.total, first.restore], [430, undefined]);
  await decideMonth(manager, paid, '2027-03', 'approved');

  await restoreTo(server, file);
  await restoreTo(server, file);
  await server.signInAgain();
  const { total, restore, beforeRestore } = await submit({});
  assert.ok(restore);
  assert.deepEqual(
    [total, beforeRestore.total, beforeRestore.approvedAt.slice(0, 10)],
    [430, 430, '2027-03-03'],
  );
});
