import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callOn, closeOf } from '../support/company.js';
import {
  assertRefused,
  doctorCall,
  march,
  startCompany,
  TODAY,
} from '../support/days.js';

const { admin, products, newRep, goTo, approvePlan, stored } =
  await startCompany();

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
