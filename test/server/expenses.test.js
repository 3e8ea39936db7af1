import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sumMoney } from '../../domain/values/money.js';
import { addRep, callOn, closeOf, planFor, RATES } from '../support/company.js';
import {
  claimOf,
  decideMonth,
  describeLines,
  statementOf,
  workDay,
} from '../support/pay.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin } = server;
const TODAY = '2027-03-10';
const [HQ, EX, OUT] = RATES.map(rate => ({ ...rate, from: '2027-01-01' }));
await admin.put('/admin/allowances', [HQ, EX]);

const linesOf = async rep =>
  describeLines((await rep.pull()).changes.expenses ?? []);
const submit = (rep, month, rev) =>
  rep.pushOk({ statements: [statementOf(rep, month, rev)] });
const FIRST_CLOSE = [
  '2027-01 2027-01-12 DA 300',
  '2027-01 2027-01-12 travel 80',
];

async function repWithJanuarySubmitted(lists = {}) {
  const rep = await addRep(server);
  await workDay(server, rep, '2027-01-12', 40);
  await rep.pushOk({ ...lists, statements: [statementOf(rep, '2027-01')] });
  return rep;
}

test('a day is paid at its highest category, and a meeting at its planned areas', async () => {
  const rep = await addRep(server);
  const yesterday = '2027-03-09';
  await rep.pushOk({
    tourPlans: [
      planFor(rep, '2027-03', {
        [yesterday]: { workType: 'meeting', routeAreaIds: [] },
      }),
    ],
    calls: [
      callOn(rep, TODAY, rep.outlets.doctor),
      callOn(rep, TODAY, rep.outlets.exDoctor),
    ],
    dcrs: [closeOf(rep, TODAY), closeOf(rep, yesterday, { km: 0.33 })],
  });
  assert.deepEqual(await linesOf(rep), [
    '2027-03 2027-03-09 DA 200',
    '2027-03 2027-03-09 travel 0.5',
    '2027-03 2027-03-10 DA 300',
    '2027-03 2027-03-10 travel 80',
  ]);
});

test('the approver sees the server’s total, the lines, and claimed beside suggested km', async () => {
  const rep = await addRep(server);
  await workDay(server, rep, '2027-01-12', 55);
  const statement = { ...statementOf(rep, '2027-01'), total: 99999 };
  await rep.pushOk({
    expenses: [claimOf('2027-01-13', 0.1), claimOf('2027-01-13', 0.2)],
    statements: [statement],
  });
  const shown = await admin.get(`/approvals/statement/${statement.id}`);
  assert.equal(shown.total, 410.3);
  assert.equal(sumMoney(shown.expenses.map(line => line.amount)), 410.3);
  assert.deepEqual(shown.days, [
    { date: '2027-01-12', km: 55, suggestedKm: 40 },
  ]);
});

test('automatic lines, future claims and future months are refused', async () => {
  const rep = await addRep(server);
  await workDay(server, rep, '2027-01-12', 40);
  const [{ id }] = (await rep.pull()).changes.expenses;
  const results = await rep.push({
    expenses: [
      claimOf('2027-01-12', 900, { id, rev: 2 }),
      claimOf(TODAY, 900, { kind: 'DA' }),
      claimOf('2027-03-11', 5),
      claimOf(TODAY, -5),
    ],
    statements: [statementOf(rep, '2027-04')],
  });
  assert.deepEqual(
    results.map(result => result.status),
    Array(5).fill('error'),
  );
  assert.deepEqual(await linesOf(rep), FIRST_CLOSE);
});

test('a statement waits when a claim or a close of its month is refused', async () => {
  const rep = await addRep(server);
  for (const faulty of [
    { expenses: [claimOf(TODAY, 0)] },
    { dcrs: [closeOf(rep, TODAY)] },
  ]) {
    const results = await rep.push({
      ...faulty,
      statements: [statementOf(rep, '2027-03')],
    });
    assert.match(results.at(-1).message, /was refused/);
  }
});

test('a submitted statement is frozen, and late claims go to the next open month', async () => {
  const claim = claimOf('2027-01-20', 50);
  const rep = await repWithJanuarySubmitted({ expenses: [claim] });
  await submit(rep, '2027-02');
  await workDay(server, rep, '2027-01-12', 100);
  for (const change of [{ amount: 500 }, { deleted: true }]) {
    const [result] = await rep.push({
      expenses: [{ ...claim, rev: 2, ...change }],
    });
    assert.equal(result.status, 'conflict');
  }
  await rep.pushOk({ expenses: [claimOf('2027-01-21', 7)] });
  assert.deepEqual(await linesOf(rep), [
    ...FIRST_CLOSE,
    '2027-01 2027-01-20 other 50',
    '2027-03 2027-01-21 other 7',
  ]);
  const [again] = await rep.push({
    statements: [statementOf(rep, '2027-01', 2)],
  });
  assert.equal(again.status, 'conflict');
});

test('a rejected statement is recalculated, fixed and sent again', async () => {
  const claim = claimOf('2027-01-20', 500);
  const rep = await repWithJanuarySubmitted({ expenses: [claim] });
  await workDay(server, rep, '2027-01-12', 100);
  await decideMonth(admin, rep, '2027-01', 'rejected', 'The bill says 50');
  await rep.pushOk({
    expenses: [{ ...claim, rev: 2, amount: 50 }],
    statements: [statementOf(rep, '2027-01', 2)],
  });
  const approved = await decideMonth(admin, rep, '2027-01', 'approved');
  assert.equal(approved.total, 300 + 200 + 50);
});

test('after approval, what a day gains or loses is one adjustment in the next open month', async () => {
  const rep = await repWithJanuarySubmitted();
  await workDay(server, rep, '2027-01-12', 100);
  await decideMonth(admin, rep, '2027-01', 'approved');
  assert.deepEqual(await linesOf(rep), [
    ...FIRST_CLOSE,
    '2027-02 2027-01-12 adjustment 120',
  ]);

  await workDay(server, rep, '2027-01-12', 40);
  assert.deepEqual(await linesOf(rep), FIRST_CLOSE);

  await workDay(server, rep, '2027-01-12', 50);
  await submit(rep, '2027-02');
  await workDay(server, rep, '2027-01-12', 10);
  assert.deepEqual(await linesOf(rep), [
    ...FIRST_CLOSE,
    '2027-02 2027-01-12 adjustment 20',
    '2027-03 2027-01-12 adjustment -80',
  ]);

  await decideMonth(admin, rep, '2027-02', 'rejected');
  assert.deepEqual(await linesOf(rep), [
    ...FIRST_CLOSE,
    '2027-02 2027-01-12 adjustment -60',
  ]);
});

test('an adjustment moves back to a month that is open again', async () => {
  const rep = await repWithJanuarySubmitted();
  await decideMonth(admin, rep, '2027-01', 'approved');
  await submit(rep, '2027-02');
  await workDay(server, rep, '2027-01-12', 50);
  await decideMonth(admin, rep, '2027-02', 'rejected');
  assert.deepEqual(await linesOf(rep), [
    ...FIRST_CLOSE,
    '2027-02 2027-01-12 adjustment 20',
  ]);
});

test('a day without a rate closes, and is paid once the first rate is set', async () => {
  const rep = await addRep(server);
  await workDay(server, rep, '2026-12-20', 100, rep.outlets.outDoctor);
  assert.deepEqual(await linesOf(rep), []);
  assert.deepEqual((await admin.get('/admin/allowances')).unpaid, [
    { category: 'OUT', days: 1 },
  ]);
  await admin.put('/admin/allowances', [OUT]);
  assert.deepEqual(await linesOf(rep), [
    '2026-12 2026-12-20 DA 600',
    '2026-12 2026-12-20 travel 275',
  ]);
});

test('a day is paid at the rate of its own date, also when that is set afterwards', async () => {
  const rep = await addRep(server);
  for (const date of ['2027-02-14', '2027-02-15'])
    await workDay(server, rep, date, 10);
  await admin.put('/admin/allowances', [
    { ...EX, from: '2027-02-15', dailyAmount: 350, ratePerKm: 3 },
  ]);
  assert.deepEqual(await linesOf(rep), [
    '2027-02 2027-02-14 DA 300',
    '2027-02 2027-02-14 travel 20',
    '2027-02 2027-02-15 DA 350',
    '2027-02 2027-02-15 travel 30',
  ]);
});
