import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { closeDay } from '../../src/Controller/DayController.js';
import { confirmDate } from '../../src/Controller/ClockController.js';
import {
  deleteExpense,
  saveExpense,
  submitStatement,
} from '../../src/Controller/ExpenseController.js';
import { saveRecord } from '../../src/Controller/RecordController.js';
import { selectStatement } from '../../src/Redux/expenseSelectors.js';
import { addRep, callOn, RATES } from '../support/company.js';
import {
  claimOf,
  decideMonth,
  describeLines,
  statementOf,
  unlockDay,
  workDay,
} from '../support/pay.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin } = server;
await admin.put(
  '/admin/allowances',
  RATES.filter(rate => rate.category !== 'OUT'),
);
const [TODAY, MONTH] = ['2027-03-10', '2027-03'];

async function newRep() {
  const rep = await addRep(server);
  const phone = await phoneOf(server, rep);
  const statement = (...args) => phone.select(selectStatement, ...args);
  const shown = () =>
    describeLines(
      ['2027-02', MONTH, '2027-04'].flatMap(month => statement(month).lines),
    );
  return {
    rep,
    phone,
    statement,
    claim: (date, amount) =>
      phone.dispatch(saveExpense({ id: randomUUID() }, { date, amount })),
    call(date, outlet) {
      const { category, distanceKm } = Object.values(rep.areas).find(
        area => area.id === outlet.routeAreaId,
      );
      return phone.dispatch(
        saveRecord(
          'calls',
          callOn(rep, date, outlet, { date, category, distanceKm }),
        ),
      );
    },
    // The phone shows these lines now, and both it and the server have them after a sync.
    async expectLines(lines) {
      assert.deepEqual(shown(), lines);
      await phone.sync();
      assert.deepEqual(phone.outbox(), []);
      assert.deepEqual(shown(), lines);
      assert.deepEqual(
        describeLines((await rep.pull()).changes.expenses ?? []),
        lines,
      );
    },
  };
}

test('a day closed offline shows at once the DA and travel that the server later writes', async () => {
  const { rep, phone, statement, call, expectLines } = await newRep();
  await call(TODAY, rep.outlets.doctor);
  await call(TODAY, rep.outlets.exDoctor);
  assert.deepEqual(statement(MONTH).openDates, [TODAY]);
  await phone.dispatch(closeDay(TODAY, { km: '40.25' }));
  assert.deepEqual(
    [statement(MONTH).total, statement(MONTH).openDates],
    [380.5, []],
  );
  await expectLines([
    '2027-03 2027-03-10 DA 300',
    '2027-03 2027-03-10 travel 80.5',
  ]);
});

test('the pay of a day stays in view when its push arrives and the pull does not', async () => {
  const { rep, phone, statement, call } = await newRep();
  await call(TODAY, rep.outlets.exDoctor);
  await phone.dispatch(closeDay(TODAY, { km: 40 }));
  server.fail('/sync/pull', 503);
  assert.equal(await phone.trySync(), false);
  assert.equal(statement(MONTH).total, 380);
});

test('a day of an approved month closed again offline shows its adjustment, beside a late claim', async () => {
  const { rep, phone, claim, expectLines } = await newRep();
  await workDay(server, rep, '2027-02-12', 40);
  await rep.pushOk({ statements: [statementOf(rep, '2027-02')] });
  await decideMonth(admin, rep, '2027-02', 'approved');
  await unlockDay(server, rep, '2027-02-12');
  await phone.sync();

  await phone.dispatch(closeDay('2027-02-12', { km: 25 }));
  assert.equal(await claim('2027-02-13', 15), MONTH);
  await expectLines([
    '2027-02 2027-02-12 DA 300',
    '2027-02 2027-02-12 travel 80',
    '2027-03 2027-02-12 adjustment -30',
    '2027-03 2027-02-13 other 15',
  ]);
});

test('a claim made after a submission goes to the next month, even before either is sent', async () => {
  const { phone, statement, claim, expectLines } = await newRep();
  await claim(TODAY, 10);
  await phone.dispatch(submitStatement(MONTH));
  await claim(TODAY, 20);
  await expectLines([
    '2027-03 2027-03-10 other 10',
    '2027-04 2027-03-10 other 20',
  ]);
  assert.deepEqual(
    [statement(MONTH).state, statement(MONTH).total],
    ['submitted', 10],
  );
  assert.equal(await claim(TODAY, 5), '2027-04');
});

test('a closed day whose rate is missing is named, and has no lines', async () => {
  const { rep, phone, statement, call, expectLines } = await newRep();
  await call(TODAY, rep.outlets.outDoctor);
  await phone.dispatch(closeDay(TODAY, { km: 180 }));
  await expectLines([]);
  assert.deepEqual(
    statement(MONTH).unpaidDays.map(day => day.category),
    ['OUT'],
  );
});

test('a refused claim holds its month back until it is fixed', async () => {
  const { phone, statement, claim } = await newRep();
  await assert.rejects(claim('2027-03-11', 5), /future/);
  await phone.dispatch(confirmDate('2027-03-11', '12:00'));
  await claim('2027-03-11', 5);
  await phone.sync();
  await assert.rejects(phone.dispatch(submitStatement(MONTH)), /refused/);

  const [line] = statement(MONTH).lines;
  await phone.dispatch(saveExpense(line, { date: TODAY, amount: 5 }));
  await phone.dispatch(submitStatement(MONTH));
  await phone.sync();
  assert.deepEqual([statement(MONTH).state, phone.outbox()], ['submitted', []]);
});

test('a rejected month older than the phone holds is fixed and sent again', async () => {
  const rep = await addRep(server);
  const month = '2026-09';
  await rep.pushOk({
    expenses: [
      claimOf('2026-09-01', 500),
      claimOf('2026-09-02', 9),
      claimOf('2026-09-03', 1),
    ],
    statements: [statementOf(rep, month)],
  });
  await decideMonth(admin, rep, month, 'rejected', 'Check the bills');
  const phone = await phoneOf(server, rep);
  const older = await rep.get(`/history/months/${month}`);
  const statement = () => phone.select(selectStatement, month, older);
  const lineOf = amount =>
    statement().lines.find(line => line.amount === amount);
  assert.deepEqual(
    [statement().comment, statement().total],
    ['Check the bills', 510],
  );

  await phone.dispatch(
    saveExpense(lineOf(500), { date: '2026-09-01', amount: 50 }),
  );
  await phone.dispatch(deleteExpense(lineOf(9)));
  assert.equal(statement().total, 51);
  await phone.dispatch(submitStatement(month, older));
  await phone.sync();
  assert.equal((await decideMonth(admin, rep, month, 'approved')).total, 51);
});
