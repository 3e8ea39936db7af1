import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { likelyDuplicates } from '../../domain/outlets/duplicates.js';
import {
  phoneNumbers,
  spellingInUse,
} from '../../domain/outlets/outletEdits.js';
import {
  auditSummary,
  salesSummary,
  samplesGiven,
} from '../../domain/outlets/outletHistory.js';
import {
  createOutletSearch,
  createSearch,
  outletKey,
} from '../../domain/values/search.js';
import {
  describeRoute,
  filterOutlets,
  sortOutlets,
  UNSPECIFIED,
} from '../../domain/outlets/territory.js';

const names = rows => rows.map(row => row.name);

test('search is blind to case, accents, word order, apostrophes and "Dr."', () => {
  const outlets = [
    {
      name: 'Dr. José D’Souza',
      speciality: 'Cardiology',
      code: 'N-17',
      phone: '+91 98765-43210',
      area: 'Old City',
    },
    { name: 'Anil Mehta', speciality: 'ENT', area: 'Riverside' },
    { name: 'डॉ. शर्मा', area: 'Riverside' },
    { name: 'Sai Agencies', type: 'stockist', area: 'Riverside' },
  ];
  const find = createOutletSearch(outlets, outlet => outlet.area);
  for (const query of [
    'jose',
    'SOUZA josé',
    "d'souza",
    'dsouza',
    'cardio old',
    'n-17',
    '9876543210',
    '98765 43210',
  ])
    assert.deepEqual(find(query), [outlets[0]], query);
  assert.deepEqual(find('Dr.Mehta'), [outlets[1]]);
  assert.deepEqual(find('शर्मा'), [outlets[2]]);
  assert.deepEqual(find('stockist river'), [outlets[3]]);
  assert.deepEqual(find(' Dr. '), outlets);
  assert.deepEqual(find('mehta cardiology'), []);
});

test('anything is found by its own words, in any order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 5 }),
      words => {
        const find = createSearch([words], item => item);
        assert.equal(find([...words].reverse().join(' ')).length, 1);
      },
    ),
    { seed: 4 },
  );
});

const row = (name, fields, progress) => ({
  name,
  type: 'doctor',
  retired: false,
  routeAreaId: 'a',
  areaOrder: 0,
  listedFrom: '2026-01-01',
  searchKey: outletKey({ name }),
  ...fields,
  progress: {
    done: 0,
    due: true,
    lastVisit: '2027-02-01',
    overdue: 0,
    ...progress,
  },
});
const ROWS = [
  row(
    'Dr. Zed',
    { visitClass: 'A', speciality: 'ENT' },
    { done: 1, overdue: 5 },
  ),
  row(
    'Eve',
    { routeAreaId: 'b', areaOrder: 1 },
    { lastVisit: null, overdue: 900 },
  ),
  row(
    'Dr. Abel',
    { visitClass: 'C', routeAreaId: 'b', areaOrder: 1 },
    { done: 1, due: false, overdue: -9 },
  ),
  row('Gone', { retired: true, listedTo: '2027-02-28' }),
  row('Leaving', { retired: true, listedTo: '2027-03-31' }),
  row('Depot', { type: 'superStockist' }),
];

test('each filter keeps its outlets, and the retired show only when asked for', () => {
  const doctors = filters =>
    names(filterOutlets(ROWS, { tab: 'doctors', ...filters }));
  assert.deepEqual(doctors({}), ['Dr. Zed', 'Eve', 'Dr. Abel']);
  assert.deepEqual(doctors({ status: 'due' }), ['Dr. Zed', 'Eve']);
  assert.deepEqual(doctors({ status: 'notSeen' }), ['Eve']);
  assert.deepEqual(doctors({ status: 'never' }), ['Eve']);
  assert.deepEqual(doctors({ status: 'retired' }), ['Gone', 'Leaving']);
  assert.deepEqual(doctors({ areaId: 'b', visitClass: 'C' }), ['Dr. Abel']);
  assert.deepEqual(doctors({ visitClass: UNSPECIFIED }), ['Eve']);
  assert.deepEqual(doctors({ speciality: 'ENT', q: 'ze' }), ['Dr. Zed']);
  assert.deepEqual(names(filterOutlets(ROWS, { tab: 'stockists' })), ['Depot']);
});

test('lists sort by name without its title, by route, or most overdue first', () => {
  const sorted = sort => names(sortOutlets(ROWS.slice(0, 3), sort));
  assert.deepEqual(sorted('name'), ['Dr. Abel', 'Eve', 'Dr. Zed']);
  assert.deepEqual(sorted('route'), ['Dr. Zed', 'Dr. Abel', 'Eve']);
  assert.deepEqual(sorted('overdue'), ['Eve', 'Dr. Zed', 'Dr. Abel']);
});

test('an area’s coverage counts doctors retired this month, and its next date skips leave', () => {
  const days = ['09', '10', '12'].map(day => ({
    date: `2027-03-${day}`,
    workType: 'field',
    routeAreaIds: ['a'],
  }));
  const calendar = {
    plans: [{ id: 'p', month: '2027-03', state: 'approved', days }],
    leaves: [{ state: 'approved', from: '2027-03-10', to: '2027-03-10' }],
  };
  const [a, , empty] = describeRoute(
    [{ id: 'a' }, { id: 'b' }, { id: 'c' }],
    ROWS,
    {
      calendars: [calendar],
      today: '2027-03-10',
    },
  );
  assert.deepEqual(a, {
    id: 'a',
    counts: { doctors: 1, chemists: 0, stockists: 1 },
    listed: 2,
    met: 1,
    coveragePct: 50,
    nextPlanned: '2027-03-12',
  });
  assert.deepEqual([empty.coveragePct, empty.nextPlanned], [null, null]);
});

test('a likely duplicate has a similar name in the area, or the same phone', () => {
  const listed = {
    id: 1,
    type: 'doctor',
    name: 'Dr. Anil Mehta',
    routeAreaId: 'a',
    phone: '020 2555 0101 / +91 98765 43210',
  };
  const repeats = fields =>
    likelyDuplicates({ ...listed, id: 2, phone: null, ...fields }, [listed])
      .length > 0;
  for (const name of [
    'mehta anil',
    'Dr A. Mehta',
    'Anil Metha',
    'Aneil Mehta',
    'Anil K Mehta',
    'Mehta',
  ])
    assert.ok(repeats({ name }), name);
  for (const name of ['Sunil Mehta', 'Anil Shah', 'A M', 'Dr.', 'B. Mehta'])
    assert.ok(!repeats({ name }), name);
  assert.ok(!repeats({ routeAreaId: 'b' }));
  assert.ok(!repeats({ type: 'chemist' }));
  assert.ok(!repeats({ id: 1 }));
  assert.ok(
    repeats({ name: 'Other', routeAreaId: 'b', phone: '098765-43210' }),
  );
});

test('a speciality takes the spelling in use', () => {
  assert.equal(spellingInUse('e.n.t', ['ENT']), 'ENT');
  assert.equal(spellingInUse('cardiology', ['Cardiology']), 'Cardiology');
  assert.equal(spellingInUse('Urology', ['Cardiology']), 'Urology');
});

test('a doctor’s share counts each chemist’s latest audit of the month, and own quantity once', () => {
  const line = (ownQty, competitorName, competitorQty, doctorId = 'd') => ({
    doctorId,
    ownProductId: 'p',
    ownQty,
    competitorName,
    competitorQty,
  });
  const call = (date, outletId, rcpa) => ({
    id: date,
    date,
    time: date,
    outletId,
    outletName: outletId,
    rcpa,
  });
  const calls = [
    call('2027-03-01', 'City', [line(99, 'X', 1)]),
    call('2027-03-08', 'City', [
      line(10, 'X', 20),
      line(10, 'Y', 10),
      line(7, 'X', 7, 'other'),
    ]),
    call('2027-03-09', 'Hill', [line(10, '', 0)]),
  ];
  const summary = auditSummary(['d'], calls);
  assert.equal(summary.sharePct, 40);
  assert.deepEqual(
    summary.chemists.map(at => [at.chemistName, at.sharePct]),
    [
      ['Hill', 100],
      ['City', 25],
    ],
  );
  assert.equal(auditSummary(['nobody'], calls), null);
});

test('samples and sales add up by product, and by month and direction', () => {
  const visit = (date, qty) => ({ date, samples: [{ productId: 'p', qty }] });
  assert.deepEqual(
    samplesGiven([visit('2027-03-08', 2), visit('2027-02-01', 3)]),
    [{ productId: 'p', qty: 5, lastGiven: '2027-03-08' }],
  );
  const sale = (month, party, value) => ({
    month,
    [party]: 's',
    productId: 'p',
    qty: 1,
    value,
  });
  const months = salesSummary(
    ['s'],
    [
      sale('2027-02', 'toOutletId', 9),
      sale('2027-03', 'fromOutletId', 0.1),
      sale('2027-03', 'fromOutletId', 0.2),
      sale('2027-03', 'nobody', 50),
    ],
  );
  assert.deepEqual(
    months.map(({ month, sold, value }) => [month, sold, value]),
    [
      ['2027-03', true, 0.3],
      ['2027-02', false, 9],
    ],
  );
});

test('a cell with several phone numbers is split into those that can be dialled', () => {
  assert.deepEqual(phoneNumbers('555 0100 / +1 555-0101'), [
    '555 0100',
    '+1 555-0101',
  ]);
  assert.deepEqual(phoneNumbers('555 0100/01'), ['555 0100/01']);
});
