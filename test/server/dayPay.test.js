import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { statementId } from '../../domain/records/ids.js';
import { closeOf, planFor } from '../support/company.js';
import {
  assertRefused,
  doctorCall,
  march,
  startCompany,
  TODAY,
} from '../support/days.js';

const { admin, newRep, goTo, approve, approvePlan, unlock, stored } =
  await startCompany();

test('a meeting earns its planned areas or HQ, and leave and holidays earn nothing', async () => {
  const rep = await newRep();
  await approvePlan(rep, {
    [march(10)]: { workType: 'meeting', routeAreaIds: [rep.areas.ex.id] },
    [march(11)]: { workType: 'holiday', routeAreaIds: [] },
  });
  const meeting = { workType: 'meeting', routeAreaIds: [] };
  await rep.pushOk({
    tourPlans: [planFor(rep, '2027-03', { [march(12)]: meeting })],
    leaves: [
      { id: randomUUID(), from: march(13), to: march(13), reason: 'Unwell' },
    ],
  });
  const pays = [];
  for (const date of [10, 11, 12, 13].map(march)) {
    goTo(date);
    await rep.pushOk({ dcrs: [closeOf(rep, date, { km: 10 })] });
    pays.push((await stored(rep, date)).pay);
  }
  assert.deepEqual(pays, [
    { DA: 300, travel: 20 },
    {},
    { DA: 200, travel: 15 },
    {},
  ]);
});

test('a phone cannot write a DA line', async () => {
  const rep = await newRep();
  await assertRefused(
    rep,
    { expenses: [{ id: randomUUID(), date: TODAY, kind: 'DA', amount: 900 }] },
    /Kind|DA/,
  );
});

test('a re-close leaves a submitted statement alone, and adjusts an approved one in the next month', async () => {
  const rep = await newRep();
  await rep.pushOk({
    calls: [doctorCall(rep, TODAY)],
    dcrs: [closeOf(rep, TODAY)],
  });
  goTo('2027-04-02');
  const id = statementId(rep.id, '2027-03');
  await rep.pushOk({
    statements: [{ id, month: '2027-03', state: 'submitted' }],
  });
  await unlock(rep, TODAY);
  await rep.pushOk({ dcrs: [closeOf(rep, TODAY, { km: 60, unlockCount: 1 })] });
  assert.deepEqual((await stored(rep)).pay, { DA: 200, travel: 60 });
  await approve('statement', id);
  assert.deepEqual((await stored(rep)).pay, {
    DA: 200,
    travel: 60,
    adjustment: 30,
  });
  const { expenses, statements } = (await rep.pull()).changes;
  assert.equal(
    expenses.find(line => line.kind === 'adjustment').month,
    '2027-04',
  );
  assert.equal(statements[0].total, 260);
});

test('a day is paid at its own date’s rate', async () => {
  const rep = await newRep();
  await admin.put('/admin/allowances', [
    { category: 'HQ', dailyAmount: 250, ratePerKm: 2, from: '2027-05-04' },
  ]);
  goTo('2027-05-04');
  const dates = ['2027-05-03', '2027-05-04'];
  await rep.pushOk({
    calls: dates.map(date => doctorCall(rep, date)),
    dcrs: dates.map(date => closeOf(rep, date)),
  });
  assert.deepEqual((await stored(rep, dates[0])).pay, { DA: 200, travel: 60 });
  assert.deepEqual((await stored(rep, dates[1])).pay, { DA: 250, travel: 80 });
});
