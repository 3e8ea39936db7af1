import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { statementId } from '../../domain/ids.js';
import { callOn, closeOf, openOf, planFor } from '../support/company.js';
import { at, march, startCompany, TODAY } from '../support/days.js';

const {
  server,
  admin,
  manager,
  products,
  newRep,
  goTo,
  approve,
  approvePlan,
  unlock,
  stored,
} = await startCompany();

const doctorCall = (rep, date, fields) =>
  callOn(rep, date, rep.outlets.doctor, fields);
async function assertRefused(rep, lists, message, status = 'error') {
  const [result] = await rep.push(lists);
  assert.equal(result.status, status);
  assert.match(result.message, message);
  return result;
}

test('a day has one id, so the calls of two phones merge until it is closed', async () => {
  const rep = await newRep();
  const other = await server.signIn(rep.user.email);
  await assertRefused(
    rep,
    { dcrs: [{ ...openOf(rep, TODAY), id: randomUUID() }] },
    /v5 uuid/,
  );
  for (const phone of [rep, other])
    await phone.pushOk({
      dcrs: [openOf(rep, TODAY)],
      calls: [doctorCall(rep, TODAY)],
    });
  await rep.pushOk({ dcrs: [closeOf(rep, TODAY)] });
  await assertRefused(other, { calls: [doctorCall(rep, TODAY)] }, /is closed/);
  const { record } = await assertRefused(
    other,
    { dcrs: [closeOf(rep, TODAY, { km: 99 })] },
    /^Report was changed by admin$/,
    'conflict',
  );
  assert.deepEqual([record.km, record.callCount], [40, 2]);
});

test('the window shuts at the company’s midnight, across a month end too', async () => {
  const rep = await newRep();
  goTo('2027-04-01', '23:58');
  const call = doctorCall(rep, march(31), { at: '23:59' });
  await rep.pushOk({ calls: [call] });
  await assertRefused(
    rep,
    { calls: [doctorCall(rep, '2027-04-02', { at: '00:00' })] },
    /not come yet/,
  );

  goTo('2027-04-02', '00:00');
  for (const change of [
    doctorCall(rep, march(31)),
    { ...call, rev: 2, notes: 'More' },
    { id: call.id, rev: 2, deleted: true },
  ])
    await assertRefused(rep, { calls: [change] }, /Only today and yesterday/);

  await rep.pushOk({ dcrs: [closeOf(rep, march(31))] });
  assert.equal((await stored(rep, march(31))).late, true);
  const { expenses } = (await rep.pull()).changes;
  assert.deepEqual(
    expenses.map(line => line.month),
    ['2027-03', '2027-03'],
  );
});

test('a call’s date is the company’s, whatever zone its time is written in', async () => {
  const rep = await newRep();
  const time = '2027-03-09T20:00:00-08:00';
  await rep.pushOk({ calls: [doctorCall(rep, TODAY, { time })] });
  await assertRefused(
    rep,
    { calls: [doctorCall(rep, march(9), { time })] },
    /falls on 2027-03-10/,
  );
});

test('five days without signal lose nothing, and those past their window are late', async () => {
  const rep = await newRep();
  await rep.pull();
  const dates = [10, 11, 12, 13, 14].map(march);
  goTo(march(15));
  await rep.pushOk({
    calls: dates.map(date =>
      doctorCall(rep, date, { recordedAt: at(date, '10:05') }),
    ),
    dcrs: dates.map(date =>
      closeOf(rep, date, { closedAt: at(date, '19:00') }),
    ),
  });
  const days = await Promise.all(dates.map(date => stored(rep, date)));
  assert.deepEqual(
    days.map(day => day.late),
    [true, true, true, true, false],
  );
  assert.deepEqual(
    days.map(day => day.pay),
    Array(5).fill({ DA: 200, travel: 60 }),
  );
});

test('a backdated call is not believed after a clean pull, or from a new device', async () => {
  const rep = await newRep();
  const backdated = () => ({
    calls: [doctorCall(rep, TODAY, { recordedAt: at(TODAY, '10:05') })],
  });
  goTo(march(15));
  const { cursor } = await rep.pull();
  await rep.pull({ since: cursor, unsent: true });
  await rep.pushOk(backdated());
  await assertRefused(
    await server.signIn(rep.user.email),
    backdated(),
    /admin can unlock/,
  );
  await rep.pull({ since: cursor });
  await assertRefused(rep, backdated(), /admin can unlock/);
  await unlock(rep, TODAY);
  await rep.pushOk(backdated());
});

test('a refused close leaves the day open', async () => {
  const rep = await newRep();
  await assertRefused(
    rep,
    { dcrs: [closeOf(rep, TODAY)] },
    /at least one call/,
  );
  await rep.pushOk({ calls: [doctorCall(rep, TODAY)] });
  for (const km of [-1, 1_000.01])
    await assertRefused(
      rep,
      { dcrs: [closeOf(rep, TODAY, { km })] },
      /between 0 and 1,000/,
    );
  const { state, pay } = await stored(rep);
  assert.deepEqual([state, pay], ['open', {}]);
});

test('after an unlock the old close is harmless, a stale one conflicts, and a new one replaces the pay', async () => {
  const rep = await newRep();
  const close = closeOf(rep, TODAY, { closedAt: at(TODAY, '11:00') });
  await rep.pushOk({ calls: [doctorCall(rep, TODAY)], dcrs: [close] });
  goTo(march(15));
  await unlock(rep, TODAY);
  await rep.pushOk({ dcrs: [close] });
  assert.equal((await stored(rep)).state, 'unlocked');
  await assertRefused(
    rep,
    { dcrs: [{ ...close, km: 41 }] },
    /changed by admin/,
    'conflict',
  );

  await rep.pushOk({
    calls: [callOn(rep, TODAY, rep.outlets.exDoctor)],
    dcrs: [closeOf(rep, TODAY, { km: 55, unlockCount: 1 })],
  });
  const { state, late, pay } = await stored(rep);
  assert.deepEqual(
    [state, late, pay],
    ['closed', false, { DA: 300, travel: 110 }],
  );
});

test('a call that was not met needs a reason, carries no lines, and still counts for the area', async () => {
  const rep = await newRep();
  const notMet = fields =>
    callOn(rep, TODAY, rep.outlets.outDoctor, { outcome: 'notMet', ...fields });
  const samples = [{ productId: products[0].id, qty: 1 }];
  await assertRefused(rep, { calls: [notMet()] }, /Say why/);
  await assertRefused(
    rep,
    { calls: [notMet({ reason: 'Away', samples })] },
    /cannot have/,
  );
  await rep.pushOk({
    calls: [doctorCall(rep, TODAY, { samples }), notMet({ reason: 'Away' })],
    dcrs: [closeOf(rep, TODAY, { km: 12.5 })],
  });
  const { suggestedKm, pay } = await stored(rep);
  assert.deepEqual([suggestedKm, pay], [180, { DA: 600, travel: 34.38 }]);
});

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

test('a call keeps the deviation, area and class that it was first stored with', async () => {
  const rep = await newRep();
  const { exDoctor } = rep.outlets;
  const unplanned = callOn(rep, TODAY, exDoctor, { at: '09:00' });
  await rep.pushOk({ calls: [unplanned] });
  await approvePlan(rep);
  await rep.pushOk({
    calls: [
      callOn(rep, TODAY, exDoctor),
      doctorCall(rep, TODAY, { at: '11:00' }),
    ],
  });
  await rep.pushOk({
    outlets: [
      {
        id: exDoctor.id,
        rev: 2,
        routeAreaId: rep.areas.hq.id,
        speciality: 'Skin',
      },
    ],
    calls: [{ ...unplanned, rev: 2, notes: 'Edited' }],
  });
  const { calls } = await stored(rep);
  assert.deepEqual(
    calls.map(call => [
      call.deviation,
      call.category,
      call.speciality,
      call.visitClass,
    ]),
    [
      [false, 'EX', 'ENT', 'B'],
      [true, 'EX', 'ENT', 'B'],
      [false, 'HQ', 'Cardiology', 'A'],
    ],
  );
});

test('an order is priced at its call’s time, whatever the price is at the sync or the phone says', async () => {
  const rep = await newRep();
  const { id } = await admin.post('/admin/products', {
    name: 'Repriced',
    price: 5,
  });
  goTo(TODAY, '14:00');
  await admin.put(`/admin/products/${id}`, { name: 'Repriced', price: 8 });
  goTo(TODAY, '16:00');
  const orders = [{ productId: id, qty: 10, value: 1 }];
  await rep.pushOk({
    calls: ['09:00', '13:00', '15:00'].map(time =>
      doctorCall(rep, TODAY, { at: time, orders }),
    ),
  });
  assert.deepEqual(
    (await stored(rep)).calls.map(call => [
      call.orders[0].unitPrice,
      call.orderValue,
    ]),
    [
      [5, 50],
      [5, 50],
      [8, 80],
    ],
  );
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

test('a rep’s days are shown to the rep, their manager and admins, and to nobody else', async () => {
  const rep = await newRep();
  const stranger = await newRep({ managerId: null });
  const { doctor } = rep.outlets;
  await rep.pushOk({
    dcrs: [{ ...openOf(rep, TODAY), plannedOutletIds: [doctor.id] }],
    calls: [doctorCall(rep, TODAY)],
  });
  const range = `days?from=${march(1)}&to=${TODAY}`;
  for (const viewer of [rep, manager, admin]) {
    assert.equal(
      (await viewer.get(`/reps/${rep.id}/${range}`)).calls.length,
      1,
    );
    const { plannedOutlets } = await viewer.get(
      `/reps/${rep.id}/days/${TODAY}`,
    );
    assert.deepEqual(
      plannedOutlets.map(outlet => outlet.name),
      [doctor.name],
    );
  }
  for (const viewer of [rep, manager])
    for (const path of [range, `days/${TODAY}`])
      assert.equal(
        (await viewer.request('GET', `/reps/${stranger.id}/${path}`)).status,
        404,
      );
  const { status, body } = await admin.request(
    'GET',
    `/reps/${rep.id}/days?from=2020-01-01&to=${TODAY}`,
  );
  assert.deepEqual(
    [status, body.message],
    [400, 'A report can cover at most 3 years'],
  );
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
