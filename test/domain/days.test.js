import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callTotals } from '../../domain/days/dayReport.js';
import {
  callLock,
  closeLock,
  closingOf,
  dayStatus,
} from '../../domain/days/days.js';
import { dueLines } from '../../domain/expenses/expenses.js';
import { dayId } from '../../domain/records/ids.js';

// A Wednesday.
const TODAY = '2027-03-10';
const OLD = '2027-03-05';
const EMPTY = {
  callCount: 0,
  plans: [],
  leaves: [],
  holidays: [],
  weeklyOff: [7],
  joinedOn: '2027-03-02',
};
const planned = (date, workType, routeAreaIds = []) => ({
  plans: [
    {
      id: 'p',
      month: '2027-03',
      state: 'approved',
      days: [{ date, workType, routeAreaIds }],
    },
  ],
});

test('a day’s id is the RFC’s v5 uuid of its date in the rep’s namespace', () => {
  assert.equal(
    dayId('6ba7b810-9dad-11d1-80b4-00c04fd430c8', TODAY),
    'c2893d53-e8e6-5ff1-ad2b-997960a9ea42',
  );
});

test('calls change on an open today or yesterday, or on any unlocked past day', () => {
  const lock = (date, state) => callLock(date, state && { state }, TODAY);
  assert.equal(lock(TODAY), null);
  assert.equal(lock('2027-03-09', 'open'), null);
  assert.equal(lock('2020-01-01', 'unlocked'), null);
  assert.match(lock('2027-03-08', 'open'), /Only today and yesterday/);
  assert.match(lock(TODAY, 'closed'), /is closed/);
  assert.match(lock('2027-03-11', 'unlocked'), /not come yet/);
});

test('a close needs a call or an excuse, and a missed meeting needs an unlock', () => {
  const lock = (date, facts) => closeLock(date, { ...EMPTY, ...facts }, TODAY);
  assert.match(lock(TODAY, planned(TODAY, 'field')), /at least one call/);
  for (const workType of ['meeting', 'leave', 'holiday'])
    assert.equal(lock(TODAY, planned(TODAY, workType)), null);
  assert.equal(lock(OLD, { callCount: 1 }), null);
  assert.match(lock(OLD, planned(OLD, 'meeting')), /admin can unlock/);
  assert.match(
    lock(TODAY, { callCount: 1, dcr: { state: 'closed' } }),
    /is closed/,
  );
});

test('a day is missed only once its window has passed with nothing to excuse it', () => {
  const leave = state => ({ leaves: [{ from: OLD, to: OLD, state }] });
  const cases = [
    ['missed', OLD],
    ['missed', OLD, { dcr: { state: 'open' } }],
    ['missed', OLD, leave('submitted')],
    ['leave', OLD, leave('approved')],
    ['holiday', OLD, { holidays: [{ date: OLD }] }],
    ['off', '2027-03-07'],
    ['open', '2027-03-09'],
    ['open', OLD, { callCount: 1 }],
    ['none', '2027-03-01'],
    ['none', '2027-03-11'],
    ['missed', OLD, { dcr: { state: 'unlocked' } }],
    ['unlocked', OLD, { callCount: 1, dcr: { state: 'unlocked' } }],
    ['leave', OLD, planned(OLD, 'leave')],
    ['holiday', OLD, planned(OLD, 'holiday')],
    ['missed', OLD, planned(OLD, 'meeting')],
    [
      'off',
      '2027-03-07',
      { leaves: [{ from: OLD, to: TODAY, state: 'approved' }] },
    ],
    ['closed', OLD, { callCount: 1, dcr: { state: 'closed' } }],
    ['late', OLD, { callCount: 1, dcr: { state: 'closed', late: true } }],
  ];
  for (const [status, date, facts] of cases)
    assert.equal(
      dayStatus(date, { ...EMPTY, ...facts }, TODAY),
      status,
      JSON.stringify([date, facts]),
    );
});

test('a day is paid at its highest category, and a meeting at its planned areas', () => {
  const areasById = {
    ex: { category: 'EX', distanceKm: 45 },
    out: { category: 'OUT', distanceKm: 30 },
  };
  const basis = facts => {
    const { category, suggestedKm } = closingOf(TODAY, {
      ...EMPTY,
      calls: [],
      areasById,
      ...facts,
    });
    return [category, suggestedKm];
  };
  assert.deepEqual(basis({ calls: Object.values(areasById) }), ['OUT', 90]);
  assert.deepEqual(basis(planned(TODAY, 'meeting', ['ex'])), ['EX', 90]);
  assert.deepEqual(basis(planned(TODAY, 'meeting')), ['HQ', 0]);
  assert.deepEqual(basis(planned(TODAY, 'holiday', ['ex'])), [null, 0]);
});

test('a day takes its own date’s rate, and the first rate covers all earlier days', () => {
  const rates = [
    { category: 'EX', from: TODAY, dailyAmount: 350, ratePerKm: 3 },
    { category: 'EX', from: OLD, dailyAmount: 300, ratePerKm: 2 },
  ];
  const pay = (date, category = 'EX') =>
    dueLines({ date, category, km: 40 }, rates).map(line => line.amount);
  assert.deepEqual(pay('2020-01-01'), [300, 80]);
  assert.deepEqual(pay('2027-03-09'), [300, 80]);
  assert.deepEqual(pay(TODAY), [350, 120]);
  assert.deepEqual(pay(TODAY, 'OUT'), []);
});

test('totals count an outlet once a day, and only when it was met', () => {
  const call = (outletId, outletType, fields) => ({
    outletId,
    outletType,
    date: TODAY,
    outcome: 'met',
    samples: [],
    orderValue: 0,
    ...fields,
  });
  assert.deepEqual(
    callTotals([
      call('a', 'doctor', { samples: [{ qty: 2 }, { qty: 1 }] }),
      call('a', 'doctor', { samples: [{ qty: 4 }] }),
      call('a', 'doctor', { date: OLD }),
      call('b', 'doctor', {
        date: '2027-03-04',
        outcome: 'notMet',
        deviation: true,
      }),
      call('c', 'chemist', { orderValue: 0.1 }),
      call('d', 'superStockist', { orderValue: 0.2 }),
    ]),
    {
      doctorCalls: 2,
      chemistCalls: 1,
      stockistCalls: 1,
      visits: 4,
      notMet: 1,
      deviations: 1,
      samples: 7,
      orderValue: 0.3,
      fieldDays: 3,
      callAverage: 0.67,
    },
  );
});
