import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import {
  deleteCall,
  restoreCall,
  saveCall,
} from '../../src/Controller/CallController.js';
import { closeDay } from '../../src/Controller/DayController.js';
import {
  saveDraft,
  withdrawRecord,
} from '../../src/Controller/RecordController.js';
import { selectSampleBalances } from '../../src/Redux/callSelectors.js';
import { selectDayOf } from '../../src/Redux/daySelectors.js';
import {
  callDraftKey,
  selectCallDrafts,
  selectRepricings,
} from '../../src/Redux/draftSelectors.js';
import {
  selectErrorCount,
  selectPendingCount,
} from '../../src/Redux/selectors.js';
import { selectProgressOf } from '../../src/Redux/visitSelectors.js';
import { addRep, planFor, setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const NOW = '2027-03-10T12:00:00+05:30';
const server = await startServer({ now: NOW });
after(server.stop);
beforeEach(() => server.clock.set(NOW));
const { admin, today, products } = await setUpCompany(server);
const [cardiol, tussin] = products.map(product => product.id);

async function newRep() {
  const rep = await addRep(server);
  const phone = await phoneOf(server, rep);
  const save = (outlet, fields, options) =>
    phone.dispatch(saveCall({ outletId: outlet.id, ...fields }, options));
  return { rep, phone, save, ...rep.outlets };
}

// Has the server refuse a call, for showing a file that it does not have.
async function refusedCall({ phone, save, chemist }, id) {
  const detailViews = [{ assetId: randomUUID(), seconds: 5 }];
  const saved = await save(chemist, { id, detailViews });
  await phone.sync();
  assert.equal(phone.find('calls', saved).syncState, 'error');
  return saved;
}

test('a call shows before the sync just as the server then stores it', async () => {
  const { rep, phone, save, doctor, exDoctor, chemist, stockist } =
    await newRep();
  await rep.pushOk({ tourPlans: [planFor(rep, '2027-03')] });
  await phone.sync();
  const ids = [
    await save(exDoctor, { productsDetailed: [tussin, cardiol] }),
    await save(chemist, {
      time: '09:15',
      stockistId: stockist.id,
      orders: [
        { productId: cardiol, qty: 10 },
        { productId: tussin, qty: 3 },
      ],
      rcpa: [{ doctorId: doctor.id, ownProductId: cardiol, ownQty: 4 }],
    }),
  ];
  const shown = ids.map(id => phone.find('calls', id));
  assert.deepEqual(
    shown.map(call => [call.deviation, call.orderValue, call.syncState]),
    [
      [true, 0, 'pending'],
      [false, 87.5, 'pending'],
    ],
  );
  assert.equal(shown[1].time, '2027-03-10T03:45:00.000Z');
  await phone.sync();
  for (const call of shown.map(one => omit(one, 'syncMessage'))) {
    assert.deepEqual(pick(phone.find('calls', call.id), Object.keys(call)), {
      ...call,
      syncState: 'synced',
    });
  }
});

test('saving twice keeps one call, and drops its draft with it', async () => {
  const { phone, save, doctor } = await newRep();
  const id = randomUUID();
  await phone.dispatch(saveDraft('call:x', { values: { id } }));
  const options = { dropDraft: 'call:x' };
  await Promise.all([1, 2].map(() => save(doctor, { id }, options)));
  await phone.restart();
  await phone.sync();
  assert.equal(phone.list('calls').length, 1);
  assert.deepEqual(phone.select(selectCallDrafts), []);
});

test('a call changed to not met loses its lines and needs a reason', async () => {
  const { phone, save, doctor } = await newRep();
  const samples = [{ productId: cardiol, qty: 2 }];
  const id = await save(doctor, { samples });
  const change = { id, samples, outcome: 'notMet' };
  await assert.rejects(save(doctor, change), /Say why/);
  await save(doctor, { ...change, reason: 'Too busy' });
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  assert.deepEqual(phone.find('calls', id).samples, []);
});

test('bad input and a full disk are refused in words, and change nothing', async () => {
  const { phone, save, doctor } = await newRep();
  const rcpa = [{ doctorId: doctor.id, ownProductId: cardiol, ownQty: 1 }];
  for (const [fields, reason] of [
    [{ time: '21:30' }, /not yet 21:30/],
    [{ time: '' }, /Enter the time/],
    [{ date: '2027-03-11' }, /not come yet/],
    [{ date: '2027-03-08' }, /Only today and yesterday/],
    [{ rcpa }, /Only a call on a chemist/],
    [{ samples: [{ productId: cardiol, qty: 100_001 }] }, /Quantity must be/],
    [{ outletId: randomUUID() }, /no longer on your list/],
  ])
    await assert.rejects(save(doctor, fields), reason);
  phone.disk.before = () => Promise.reject(new Error('Disk full'));
  await assert.rejects(save(doctor), /could not be saved/);
  assert.deepEqual(phone.outbox(), []);
});

test('a deleted call comes back whole, even after a sync, until the day closes', async () => {
  const { rep, phone, save, doctor } = await newRep();
  const id = await save(doctor, { notes: 'Keep me' });
  await phone.dispatch(deleteCall(id));
  await phone.sync();
  assert.deepEqual(phone.list('calls'), []);
  await phone.dispatch(restoreCall(id));
  await phone.sync();
  assert.equal((await rep.get(`/calls/${id}`)).notes, 'Keep me');

  await phone.dispatch(closeDay(today, { km: 10 }));
  await assert.rejects(phone.dispatch(deleteCall(id)), /day is closed/);
  await assert.rejects(save(doctor, { id }), /day is closed/);
});

test('a refused call can be moved to another outlet after the window', async () => {
  const field = await newRep();
  const id = await refusedCall(field);
  server.clock.advance({ days: 4 });
  await field.save(field.doctor, { id });
  await field.phone.sync();
  const call = await field.rep.get(`/calls/${id}`);
  assert.deepEqual([call.date, call.outletName], [today, field.doctor.name]);
  await assert.rejects(field.save(field.doctor, { id }), /Only today and/);
});

test('after the window, withdrawing drops a refused call or only a refused edit', async () => {
  const field = await newRep();
  const { phone, save, chemist } = field;
  const stored = await save(chemist, { notes: 'First' });
  await phone.sync();
  await refusedCall(field, stored);
  const unstored = await refusedCall(field);
  server.clock.advance({ days: 4 });
  assert.equal(await phone.dispatch(deleteCall(stored)), false);
  assert.equal(await phone.dispatch(deleteCall(unstored)), true);
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  assert.deepEqual(
    phone.list('calls').map(call => [call.id, call.notes]),
    [[stored, 'First']],
  );
});

test('the sample balance holds as old months leave the phone', async () => {
  const { rep, phone, save, doctor } = await newRep();
  await admin.post(
    '/admin/master/dispatches/commit',
    `rep,product,date,qty\n${[
      ['2026-08-01', 100],
      ['2026-12-15', 20],
      ['2027-03-01', 3],
    ]
      .map(row => [rep.user.email, 'P1', ...row])
      .join('\n')}`,
  );
  await phone.sync();
  await save(doctor, { samples: [{ productId: cardiol, qty: 8 }] });
  const balance = () => phone.select(selectSampleBalances)[cardiol];
  assert.equal(balance(), 115);
  server.clock.set('2027-04-02T09:00:00+05:30');
  assert.equal(balance(), 115);
  await phone.sync();
  assert.equal(balance(), 115);
});

test('deleting or withdrawing a call discards its draft', async () => {
  const one = await newRep();
  const { phone, save, doctor } = one;
  for (const [callId, remove] of [
    [await save(doctor), deleteCall],
    [await refusedCall(one), id => withdrawRecord('calls', id)],
  ]) {
    await phone.dispatch(saveDraft(callDraftKey({ callId }), { values: {} }));
    await phone.dispatch(remove(callId));
    assert.deepEqual(phone.select(selectCallDrafts), []);
  }
});

test('a refused call is not pending and does not count, and after a refused change the server’s copy counts', async () => {
  const one = await newRep();
  const { phone, save, chemist, doctor } = one;
  const id = await save(chemist, { orders: [{ productId: cardiol, qty: 10 }] });
  await phone.sync();
  await refusedCall(one, id);
  await refusedCall(one);
  await save(doctor);
  assert.deepEqual(
    [selectPendingCount, selectErrorCount].map(count => phone.select(count)),
    [1, 2],
  );
  const { calls, totals, refusals } = phone.select(selectDayOf)(today);
  assert.deepEqual(
    [calls.length, totals.orderValue, refusals.length],
    [2, 50, 2],
  );
});

test('a day’s only call, once refused, is listed but is no visit, and the day can be missed', async () => {
  const one = await newRep();
  const { phone, chemist } = one;
  await refusedCall(one);
  const { entered, totals } = phone.select(selectDayOf)(today);
  assert.deepEqual(
    [
      entered.length,
      totals.visits,
      phone.select(selectProgressOf)(chemist).done,
    ],
    [1, 0, 0],
  );
  server.clock.advance({ days: 2 });
  await phone.sync();
  assert.equal(phone.select(selectDayOf)(today).status, 'missed');
});

test('an order that is repriced at the sync leaves a notice, and no other does', async () => {
  const { phone, save, chemist, stockist } = await newRep();
  const orders = [{ productId: tussin, qty: 10 }];
  await save(stockist, { orders, time: '09:00' });
  server.clock.advance({ minutes: 5 });
  await admin.patch(`/admin/products/${tussin}`, { price: 15 });
  server.clock.advance({ minutes: 5 });
  const callId = await save(chemist, { orders });
  await phone.sync();
  await phone.restart();
  assert.deepEqual(
    phone
      .select(selectRepricings)
      .map(notice => pick(notice, 'callId', 'was', 'now', 'lines')),
    [
      {
        callId,
        was: 125,
        now: 150,
        lines: [{ productId: tussin, was: 12.5, now: 15 }],
      },
    ],
  );
});
