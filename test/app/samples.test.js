// Yearly limits, gifts, doctors met together and stock that changes hands.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveCall } from '../../src/Controller/CallController.js';
import {
  selectSampleBalances,
  selectSampleUsage,
} from '../../src/Redux/callSelectors.js';
import { addUser, callOn } from '../support/company.js';
import { doctorCall, march, startCompany, TODAY } from '../support/days.js';
import { phoneOf } from '../support/phone.js';

const { server, admin, manager, products, newRep, goTo, stored } =
  await startCompany();
const productId = products[0].id;
const packs = qty => [{ productId, qty }];
const successorOf = rep =>
  addUser(server, { territoryIds: [rep.territory.id] });
const usage = (phone, outlet, date, id = productId) =>
  phone.select(selectSampleUsage)({ outletId: outlet.id, date })(id);

test('a doctor’s year counts everyone’s samples, and a call past the limit needs a reason', async () => {
  const rep = await newRep();
  const { doctor, chemist } = rep.outlets;
  await rep.pushOk({
    calls: [doctorCall(rep, TODAY, { samples: packs(8) })],
  });
  const phone = await phoneOf(server, await successorOf(rep));
  assert.equal(usage(phone, doctor, TODAY), null);

  await admin.patch('/admin/settings', { sampleLimit: 12, yearStartMonth: 1 });
  await phone.sync();
  assert.deepEqual(usage(phone, doctor, TODAY), { given: 8, limit: 12 });
  await rep.pushOk({ calls: [doctorCall(rep, TODAY, { samples: packs(1) })] });
  await phone.sync();
  assert.deepEqual(usage(phone, doctor, TODAY), { given: 9, limit: 12 });
  assert.equal(usage(phone, chemist, TODAY), null);

  const give = (qty, more) =>
    phone.dispatch(
      saveCall({ outletId: doctor.id, samples: packs(qty), ...more }),
    );
  const within = await give(3, { time: '11:00' });
  await assert.rejects(give(1), /yearly limit/);
  const past = await give(1, { overLimitReason: 'For a camp' });
  await give(3, {
    id: within,
    notes: 'An edit that gives no more needs no reason',
  });
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  assert.equal(phone.find('calls', past).overLimitReason, 'For a camp');
  // A phone that is older, or has not heard of the others' calls, cannot know to ask.
  await rep.pushOk({
    calls: [doctorCall(rep, TODAY, { at: '12:10', samples: packs(2) })],
  });
  const register = async (user, by) =>
    (
      await user.get(
        `/admin/reports/sample-register?from=${TODAY}&to=${TODAY}&by=${by}`,
      )
    ).rows;
  assert.equal((await register(admin, 'doctorProduct'))[0].overLimit, 3);
  const marked = (await register(admin, 'call')).find(
    row => row.callId === past,
  );
  assert.deepEqual(
    [marked.overLimit, marked.overLimitReason],
    [1, 'For a camp'],
  );
  // The manager sees only the first rep's calls, the last of which the successor's took past the limit.
  const [own] = await register(manager, 'doctorProduct');
  assert.deepEqual([own.qty, own.overLimit], [11, 2]);

  goTo(march(11));
  for (const [url, change] of [
    ['/admin/settings', { sampleLimit: 1, yearStartMonth: 3 }],
    ['/admin/settings', { sampleLimit: null, yearStartMonth: 1 }],
    [`/admin/products/${productId}`, { sampleLimit: 20 }],
  ]) {
    await admin.patch(url, change);
    assert.equal((await register(admin, 'doctorProduct'))[0].overLimit, 3);
  }
  await rep.pushOk({
    calls: [doctorCall(rep, march(11), { samples: packs(7) })],
  });
  const { totals } = await admin.get(
    `/admin/reports/sample-register?from=${TODAY}&to=${march(11)}`,
  );
  assert.equal(totals.overLimit, 3 + 2);
  goTo('2027-12-31');
  await phone.signIn(phone.state().session.user.email);
  await phone.sync();
  assert.deepEqual(usage(phone, doctor, '2027-12-31'), {
    given: 22,
    limit: 20,
  });
  assert.equal(usage(phone, doctor, '2028-01-01').given, 0);
});

test('doctors met together each get the call, but only one the order, and only those past the limit the reason', async () => {
  const rep = await newRep();
  await admin.patch(`/admin/products/${productId}`, { sampleLimit: 3 });
  const { doctor, exDoctor, outDoctor } = rep.outlets;
  await rep.pushOk({
    calls: [callOn(rep, march(9), exDoctor, { samples: packs(2) })],
  });
  const phone = await phoneOf(server, rep);
  const meeting = {
    outletId: doctor.id,
    alsoMet: [exDoctor.id, outDoctor.id],
    samples: packs(2),
    orders: packs(10),
  };
  await assert.rejects(phone.dispatch(saveCall(meeting)), /Dr. Bina Rao/);
  assert.deepEqual(phone.outbox(), []);
  await phone.dispatch(saveCall({ ...meeting, overLimitReason: 'Asked' }));
  await phone.sync();
  const { calls } = await stored(rep);
  assert.deepEqual(
    calls
      .map(call => [
        call.outletName,
        call.samples[0].qty,
        call.orderValue,
        call.overLimitReason,
      ])
      .sort(),
    [
      [doctor.name, 2, 50, null],
      [exDoctor.name, 2, 0, 'Asked'],
      [outDoctor.name, 2, 0, null],
    ],
  );
});

test('a gift is given but never ordered, and stays a gift when an older client saves it', async () => {
  const rep = await newRep();
  const diary = { name: 'Diary', price: 0 };
  const { id } = await admin.post('/admin/products', {
    ...diary,
    kind: 'gift',
  });
  assert.equal((await admin.put(`/admin/products/${id}`, diary)).kind, 'gift');
  const lines = [{ productId: id, qty: 1 }];
  await rep.pushOk({ calls: [doctorCall(rep, TODAY, { samples: lines })] });
  const call = doctorCall(rep, TODAY, {
    orders: [...lines, ...packs(2)],
    notes: 'Keen',
  });
  await rep.pushOk({ calls: [call] });
  await rep.pushOk({ calls: [call] });
  const { orders, orderValue, notes } = (await stored(rep)).calls.find(
    each => each.id === call.id,
  );
  assert.deepEqual(
    [orders.map(line => line.productId), orderValue, notes],
    [
      [productId],
      10,
      'Keen\nLeft out of the order, as not for sale: Diary × 1',
    ],
  );
  assert.equal(
    usage(await phoneOf(server, rep), rep.outlets.doctor, TODAY, id),
    null,
  );
});

test('stock is returned, handed to a successor once, and the handover undone', async () => {
  const rep = await newRep();
  const next = await successorOf(rep);
  const repId = rep.id;
  await admin.post('/admin/dispatches', {
    repId,
    productId,
    date: march(8),
    qty: 50,
  });
  await rep.pushOk({
    calls: [callOn(rep, TODAY, rep.outlets.chemist, { samples: packs(5) })],
  });
  const phones = [await phoneOf(server, rep), await phoneOf(server, next)];
  async function balances() {
    for (const phone of phones) await phone.sync();
    return phones.map(phone => phone.select(selectSampleBalances)[productId]);
  }
  const move = given =>
    admin.post('/admin/stock-moves', { repId, date: march(9), ...given });

  await assert.rejects(move({ lines: packs(46) }), /only 45/);
  await assert.rejects(move({ toRepId: repId }), /another rep/);
  await assert.rejects(move({ date: march(11) }), /not come yet/);
  await move({ lines: packs(4) });
  await move({ lines: packs(6) });
  const { id, lines } = await move({ toRepId: next.id });
  assert.deepEqual(lines, packs(35));
  assert.deepEqual(await move({ toRepId: next.id }), { id: null, lines: [] });
  assert.deepEqual(await balances(), [0, 35]);
  const { totals } = await admin.get(
    `/admin/reports/sample-dispatch?from=${march(1)}&to=${TODAY}&repId=${repId}`,
  );
  assert.deepEqual(
    [
      totals.dispatched,
      totals.given,
      totals.returned,
      totals.handedOver,
      totals.balance,
    ],
    [50, 5, 10, 35, 0],
  );

  await admin.delete(`/admin/stock-moves/${id}`);
  assert.deepEqual(await balances(), [35, 0]);
});
