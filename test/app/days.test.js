import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import pick from 'lodash/pick.js';
import { dueLines } from '../../domain/expenses/expenses.js';
import { deleteCall, saveCall } from '../../src/Controller/CallController.js';
import { closeDay, requestUnlock } from '../../src/Controller/DayController.js';
import { saveRecord } from '../../src/Controller/RecordController.js';
import {
  selectDayOf,
  selectUnfinishedDays,
} from '../../src/Redux/daySelectors.js';
import { selectToday } from '../../src/Redux/selectors.js';
import { syncChanged } from '../../src/Redux/syncSlice.js';
import { RATES } from '../support/company.js';
import { march, startCompany, TODAY } from '../support/days.js';
import { phoneOf } from '../support/phone.js';

// Half a day behind the company, so that the phone's own date is often another.
process.env.TZ = 'America/Los_Angeles';

const { server, admin, products, newRep, goTo, approvePlan, unlock, stored } =
  await startCompany();
const DAY_MS = 86_400_000;

async function handsOn(rep) {
  const phone = await phoneOf(server, rep);
  const day = (date = TODAY) => phone.select(selectDayOf)(date);
  return Object.assign(phone, {
    rep,
    day,
    call: (outlet = 'doctor', fields) =>
      phone.dispatch(saveCall({ outletId: rep.outlets[outlet].id, ...fields })),
    close: (date = TODAY, km = 40) => phone.dispatch(closeDay(date, { km })),
    // As the phone shows it, without waiting for the server's lines.
    pay: date =>
      Object.fromEntries(
        dueLines(day(date).dcr, phone.list('allowances')).map(line => [
          line.kind,
          line.amount,
        ]),
      ),
  });
}
const newPhone = async () => handsOn(await newRep());

test('a close needs a call and a distance in range, and then the day is read-only', async () => {
  const phone = await newPhone();
  await assert.rejects(phone.close(), /at least one call/);
  const id = await phone.call('exDoctor', {
    outcome: 'notMet',
    reason: 'Away',
  });
  for (const km of ['1001', '-1', '', 'far'])
    await assert.rejects(phone.close(TODAY, km), /^Error: Kilometres/);
  assert.equal(phone.day().status, 'open');

  await phone.close(TODAY, '40');
  await phone.restart();
  assert.deepEqual(
    [phone.day().status, phone.day().syncState],
    ['closed', 'pending'],
  );
  assert.deepEqual(phone.pay(), { DA: 300, travel: 80 });
  await assert.rejects(phone.call(), /is closed/);
  await assert.rejects(phone.dispatch(deleteCall(id)), /is closed/);
  await phone.sync();
  assert.equal(phone.day().syncState, 'synced');
  assert.deepEqual((await stored(phone.rep)).pay, phone.pay());
});

test('today turns at the company’s midnight and month end, not the phone’s', async () => {
  const phone = await newPhone();
  goTo(march(31), '23:58');
  await phone.call();
  goTo('2027-04-01', '00:01');
  assert.equal(new Date(server.clock.now()).getDate(), 31);
  assert.equal(phone.select(selectToday), '2027-04-01');
  assert.deepEqual(
    phone.select(selectUnfinishedDays).map(day => day.date),
    [march(31)],
  );
  await phone.call('chemist', { date: march(31), time: '21:00' });
  await assert.rejects(
    phone.call('doctor', { date: march(30) }),
    /Only today and yesterday/,
  );
  await assert.rejects(
    phone.call('doctor', { date: '2027-04-02' }),
    /not come yet/,
  );
  await phone.close(march(31));
  await phone.sync();
  const { calls, late } = await stored(phone.rep, march(31));
  assert.deepEqual([calls.length, late], [2, false]);
  assert.deepEqual(phone.select(selectUnfinishedDays), []);
});

test('setting the phone’s clock back does not reopen a day', async () => {
  const phone = await newPhone();
  phone.clockError = -2 * DAY_MS;
  await assert.rejects(
    phone.call('doctor', { date: march(8) }),
    /Only today and yesterday/,
  );
});

test('a forgotten day takes no more calls, but closes late', async () => {
  const phone = await newPhone();
  await phone.call();
  await phone.sync();
  goTo(march(15));
  await assert.rejects(
    phone.call('chemist', { date: TODAY }),
    /admin can unlock/,
  );
  await phone.close();
  assert.deepEqual(
    [10, 11, 14, 15].map(day => phone.day(march(day)).status),
    ['late', 'missed', 'off', 'open'],
  );
  await phone.sync();
  assert.equal(phone.day().status, 'late');
});

test('five days offline, with a restart each night, all arrive', async () => {
  const phone = await newPhone();
  const dates = [10, 11, 12, 13, 14].map(march);
  for (const date of dates) {
    goTo(date, '13:00');
    await phone.call('outDoctor');
    await phone.close(date, 100);
    await phone.restart();
  }
  goTo(march(15));
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  assert.deepEqual(
    dates.map(date => phone.day(date).status),
    ['late', 'late', 'late', 'late', 'closed'],
  );
  for (const date of dates)
    assert.deepEqual((await stored(phone.rep, date)).pay, {
      DA: 600,
      travel: 275,
    });
});

test('two phones merge their calls; the later close loses, and its call arrives after an unlock', async () => {
  const one = await newPhone();
  const two = await handsOn(one.rep);
  await one.call();
  await two.call('chemist');
  for (const phone of [one, two, one]) await phone.sync();
  assert.deepEqual([one.day().calls.length, two.day().calls.length], [2, 2]);

  await one.close();
  await one.sync();
  await two.call('exDoctor');
  await two.close(TODAY, 70);
  await two.sync();
  const { dcr, refusal, calls, entered } = two.day();
  assert.deepEqual(
    [dcr.km, refusal.message, entered.length, calls.length],
    [40, 'Report was changed by admin', 3, 2],
  );

  await unlock(one.rep, TODAY);
  await two.sync();
  await two.close(TODAY, 70);
  await two.sync();
  assert.deepEqual(two.outbox(), []);
  assert.deepEqual((await stored(one.rep)).pay, { DA: 300, travel: 140 });
});

test('a refused call blocks the close until it is withdrawn', async () => {
  const phone = await newPhone();
  await phone.call();
  const id = await phone.call('chemist');
  await phone.dispatch(
    saveRecord('calls', { id, productsDetailed: [randomUUID()] }),
  );
  await phone.sync();
  await assert.rejects(phone.close(), /was refused/);
  await phone.dispatch(deleteCall(id));
  await phone.close();
  await phone.sync();
  assert.deepEqual(
    [phone.outbox(), (await stored(phone.rep)).state],
    [[], 'closed'],
  );
});

test('an order keeps the price of its time when the price changes before the sync', async () => {
  const rep = await newRep();
  const { id: productId } = await admin.post('/admin/products', {
    name: 'Repriced',
    price: 5,
  });
  const phone = await handsOn(rep);
  const orders = [{ productId, qty: 10 }];
  await phone.call('chemist', { orders });
  goTo(TODAY, '14:00');
  await admin.put(`/admin/products/${productId}`, {
    name: 'Repriced',
    price: 8,
  });
  goTo(TODAY, '15:00');
  await phone.call('stockist', { orders });
  assert.equal(phone.day().totals.orderValue, 100);
  await phone.sync();
  assert.deepEqual(
    phone.day().calls.map(call => call.orderValue),
    [50, 80],
  );
});

test('a requested unlock opens a closed day, and closing it again replaces its pay', async () => {
  const phone = await newPhone();
  await phone.call();
  await phone.close();
  await phone.sync();
  goTo(march(13));
  await assert.rejects(
    phone.dispatch(requestUnlock(TODAY, ' ')),
    /Reason is required/,
  );
  await phone.dispatch(requestUnlock(TODAY, 'Forgot a call'));
  await phone.sync();
  assert.equal(phone.day().status, 'closed');
  await admin.post(
    `/admin/unlock-requests/${phone.list('unlockRequests')[0].id}`,
    { decision: 'granted' },
  );
  await phone.sync();
  assert.equal(phone.day().status, 'unlocked');

  await phone.call('exDoctor', { date: TODAY, time: '17:00' });
  await phone.close(TODAY, 50);
  assert.deepEqual(
    [phone.day().status, phone.pay()],
    ['closed', { DA: 300, travel: 100 }],
  );
  await phone.sync();
  assert.deepEqual((await stored(phone.rep)).pay, phone.pay());
  assert.equal(phone.list('expenses').length, 2);
});

test('a meeting and unapproved leave close without calls, and only the meeting earns', async () => {
  const phone = await newPhone();
  const { rep } = phone;
  await approvePlan(rep, {
    [TODAY]: { workType: 'meeting', routeAreaIds: [rep.areas.ex.id] },
  });
  await rep.pushOk({
    leaves: [
      { id: randomUUID(), from: march(9), to: march(9), reason: 'Unwell' },
    ],
  });
  await phone.sync();
  await phone.close(TODAY, 10);
  await phone.close(march(9), 0);
  const shown = [phone.pay(), phone.pay(march(9))];
  assert.deepEqual(shown, [{ DA: 300, travel: 20 }, {}]);
  await phone.sync();
  assert.deepEqual(
    [(await stored(rep)).pay, (await stored(rep, march(9))).pay],
    shown,
  );
});

test('the phone’s totals, before it syncs, are those of the daily activity report', async () => {
  const phone = await newPhone();
  await approvePlan(phone.rep);
  await phone.sync();
  const lines = [{ productId: products[1].id, qty: 3 }];
  await phone.call('doctor', { samples: lines });
  await phone.call('doctor');
  await phone.call('exDoctor');
  await phone.call('outDoctor', { outcome: 'notMet', reason: 'Away' });
  await phone.call('chemist', { orders: lines });
  await phone.call('stockist', { orders: lines });
  await phone.dispatch(
    deleteCall(await phone.call('chemist', { orders: lines })),
  );
  const { totals } = phone.day();
  await phone.sync();
  const { rows } = await admin.get(
    `/admin/reports/daily-activity?from=${TODAY}&to=${TODAY}&repId=${phone.rep.id}`,
  );
  const expected = {
    doctorCalls: 2,
    chemistCalls: 1,
    stockistCalls: 1,
    notMet: 1,
    deviations: 2,
    orderValue: 75,
  };
  assert.deepEqual(pick(totals, Object.keys(expected)), expected);
  assert.deepEqual(pick(rows[0], Object.keys(expected)), expected);
});

test('a day closes while its rate is missing, and is paid once the rate is set', async () => {
  await server.sql`delete from allowances where category = 'OUT'`;
  const phone = await newPhone();
  await phone.call('outDoctor');
  await phone.close();
  await phone.sync();
  assert.deepEqual(
    [phone.day().status, phone.pay(), phone.list('expenses')],
    ['closed', {}, []],
  );
  goTo(march(12));
  await admin.put('/admin/allowances', RATES);
  await phone.sync();
  assert.deepEqual(phone.pay(), { DA: 600, travel: 110 });
  assert.deepEqual((await stored(phone.rep)).pay, phone.pay());
});

test('a close is sent without the pause that follows other saves', async t => {
  const phone = await newPhone();
  await phone.call();
  phone.device.manualSync = false;
  phone.dispatch(syncChanged({ online: true }));
  const timers = t.mock.method(globalThis, 'setTimeout');
  await phone.close();
  assert.equal(timers.mock.calls.at(-1).arguments[1], 0);
  await phone.sync();
});
