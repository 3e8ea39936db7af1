// Statements that were submitted or approved after the backup that is then restored.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { statementId } from '../../domain/records/ids.js';
import { saveCall } from '../../src/Controller/CallController.js';
import { closeDay } from '../../src/Controller/DayController.js';
import {
  saveExpense,
  submitStatement,
} from '../../src/Controller/ExpenseController.js';
import { backupOf, restoreTo } from '../faults/support/backups.js';
import { addRep, RATES, setUpCompany } from '../support/company.js';
import { held } from '../support/journey.js';
import {
  claimOf,
  decideMonth,
  describeLines,
  statementOf,
} from '../support/pay.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const [MONTH, DAY] = ['2027-03', '2027-03-31'];
const goTo = date => server.clock.set(`${date}T12:00:00+05:30`);
const server = await startServer({ now: `${DAY}T12:00:00+05:30` });
after(server.stop);
const { admin, manager } = await setUpCompany(server);

const OWN_LINES = [
  `${MONTH} ${DAY} DA 300`,
  `${MONTH} ${DAY} other 620`,
  `${MONTH} ${DAY} travel 80`,
];
const LATE_CLAIM = `2027-04 ${DAY} other 200`;
const linesOf = async rep => describeLines(await held(rep, 'expenses'));
const requestOf = (rep, month = MONTH) =>
  manager.get(`/approvals/statement/${statementId(rep.id, month)}`);

async function payrollOf(rep) {
  const { rows } = await admin.get(
    `/admin/reports/expenses?from=${DAY}&to=${DAY}&repId=${rep.id}`,
  );
  return rows.map(({ state, total, approved }) => [
    state,
    total,
    approved || 0,
  ]);
}

async function newRep() {
  goTo(DAY);
  const rep = await addRep(server, { managerId: manager.id });
  const phone = await phoneOf(server, rep);
  // A new device counts from the last backup, which an earlier test took on a later date.
  await phone.sync();
  const claim = amount =>
    phone.dispatch(saveExpense({ id: randomUUID() }, { date: DAY, amount }));
  return {
    rep,
    phone,
    async submitThousand() {
      await phone.dispatch(saveCall({ outletId: rep.outlets.exDoctor.id }));
      await phone.dispatch(closeDay(DAY, { km: 40 }));
      await claim(620);
      goTo('2027-04-02');
      await phone.dispatch(submitStatement(MONTH));
      await phone.sync();
      assert.deepEqual(phone.outbox(), []);
    },
    async claimLate() {
      await claim(200);
      await phone.sync();
    },
    async restore(file, ...others) {
      await restoreTo(server, file);
      for (const each of [phone, ...others]) {
        await each.signIn(rep.user.email);
        await each.sync();
        assert.deepEqual(each.outbox(), []);
      }
    },
  };
}

test('a phone cannot bring lines or an approval to a server that was never restored', async () => {
  const { rep } = await newRep();
  const lines = [claimOf(DAY, 900, { kind: 'DA' })];
  const returned = { approvedAt: `${DAY}T05:00:00Z`, total: 900, lines };
  await rep.pushOk({ statements: [{ ...statementOf(rep, MONTH), returned }] });
  const { state, total, beforeRestore } = await requestOf(rep);
  assert.deepEqual([state, total, beforeRestore], ['submitted', 0, null]);
});

for (const backedUp of ['before the month', 'while it waited']) {
  test(`a paid statement returns with its own lines, from a backup made ${backedUp}`, async () => {
    const { rep, submitThousand, claimLate, restore } = await newRep();
    const early = await backupOf(server);
    await submitThousand();
    const file =
      backedUp === 'while it waited' ? await backupOf(server) : early;
    const { decidedAt } = await decideMonth(manager, rep, MONTH, 'approved');
    await claimLate();
    await restore(file, await phoneOf(server, rep));

    const { state, total, beforeRestore } = await requestOf(rep);
    assert.deepEqual(
      [state, total, beforeRestore.approvedAt, beforeRestore.total],
      ['submitted', 1_000, decidedAt, 1_000],
    );
    assert.deepEqual(await linesOf(rep), [...OWN_LINES, LATE_CLAIM]);
    assert.deepEqual(await payrollOf(rep), [['awaitsConfirmation', 1_000, 0]]);

    await decideMonth(manager, rep, MONTH, 'approved');
    assert.deepEqual(await linesOf(rep), [...OWN_LINES, LATE_CLAIM]);
    assert.deepEqual(await payrollOf(rep), [
      ['approvedBeforeRestore', 1_000, 1_000],
    ]);
  });
}

test('one whose approval the phone never heard of keeps its lines, and the approver is warned', async () => {
  const { rep, submitThousand, claimLate, restore } = await newRep();
  const file = await backupOf(server);
  await submitThousand();
  await claimLate();
  await decideMonth(manager, rep, MONTH, 'approved');
  await restore(file);
  const request = await requestOf(rep);
  assert.deepEqual(
    [request.total, request.beforeRestore.approvedAt],
    [1_000, null],
  );
  assert.match(request.restore.at, /^2027-04-02/);
});

test('a rep who keeps quiet about the approval does not silence that warning', async () => {
  const { rep, submitThousand } = await newRep();
  const file = await backupOf(server);
  await submitThousand();
  await restoreTo(server, file);
  await rep.pushOk({
    statements: [MONTH, '2027-04'].map(month => statementOf(rep, month)),
  });
  assert.match((await requestOf(rep)).restore.to, /^2027-03-31/);
  assert.equal((await requestOf(rep, '2027-04')).restore, undefined);
});

test('lines that a phone makes up approve nothing, are shown up, and go when rejected', async () => {
  const { rep, submitThousand, restore } = await newRep();
  const other = await addRep(server);
  const theirs = claimOf(DAY, 50);
  await other.pushOk({ expenses: [theirs] });
  await submitThousand();
  await restore(await backupOf(server));

  const lines = [
    claimOf(DAY, 9_000, { kind: 'DA' }),
    claimOf('2027-03-05', 700, { kind: 'DA' }),
    claimOf(DAY, 400),
    theirs,
  ];
  const returned = { approvedAt: `${DAY}T05:00:00Z`, total: 10_150, lines };
  await rep.pushOk({
    statements: [{ ...statementOf(rep, MONTH, 2), returned }],
  });
  const { state, total, beforeRestore } = await requestOf(rep);
  assert.deepEqual(
    [state, total, beforeRestore.dayPay, beforeRestore.serverDayPay],
    ['submitted', 9_000, 9_000, 380],
  );
  assert.deepEqual(await linesOf(other), [`${MONTH} ${DAY} other 50`]);

  await decideMonth(manager, rep, MONTH, 'rejected');
  assert.deepEqual(await linesOf(rep), [
    `${MONTH} ${DAY} DA 300`,
    `${MONTH} ${DAY} travel 80`,
    `2027-04 ${DAY} other 620`,
  ]);
});

test('it keeps what was paid at a rate that the restore lost, and the difference is an adjustment', async () => {
  const { rep, phone, submitThousand, restore } = await newRep();
  const file = await backupOf(server);
  const raise = () =>
    admin.put('/admin/allowances', [{ ...RATES[1], dailyAmount: 350 }]);
  await raise();
  await submitThousand();
  await decideMonth(manager, rep, MONTH, 'approved');
  await phone.sync();
  await restore(file);

  assert.equal(
    (await decideMonth(manager, rep, MONTH, 'approved')).total,
    1_050,
  );
  assert.equal((await linesOf(rep)).at(-1), `2027-04 ${DAY} adjustment -50`);
  goTo(DAY);
  await raise();
  assert.equal((await linesOf(rep)).length, 3);
});
