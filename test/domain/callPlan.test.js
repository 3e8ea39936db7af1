import assert from 'node:assert/strict';
import { test } from 'node:test';
import { visitProgress } from '../../domain/calls/visits.js';
import { owedOutlets } from '../../domain/calls/worklist.js';
import { datesOfMonth } from '../../domain/dates/dates.js';
import { DEFAULT_NORMS } from '../../domain/outlets/outlets.js';
import {
  coverageOf,
  daysToCome,
  planCalls,
} from '../../domain/plans/monthPlan.js';
import { createRandom } from '../../server/demo/random.js';
import {
  checkedVisits,
  generateTerritory,
  upperBound,
} from '../support/territories.js';

// 1 March 2027 is a Monday.
const march = day => `2027-03-${String(day).padStart(2, '0')}`;
const WEDNESDAY = march(10);
const AREAS = ['near', 'far'].map(id => ({
  id,
  name: id,
  category: id === 'near' ? 'HQ' : 'OUT',
}));

const doctor = (name, visitClass, { seen = [], ...fields } = {}) => ({
  id: name,
  name,
  type: 'doctor',
  visitClass,
  routeAreaId: 'near',
  listedFrom: '2026-01-01',
  calls: seen.map(date => ({ date, outcome: 'met' })),
  ...fields,
});
const chemist = name => doctor(name, null, { type: 'chemist' });
const field = (day, routeAreaIds = ['near'], more) => ({
  date: march(day),
  workType: 'field',
  routeAreaIds,
  ...more,
});

const withProgress = ({
  norms = DEFAULT_NORMS,
  from = march(1),
  areas = AREAS,
  outlets,
}) => ({
  ...{ norms, from, areas, outlets },
  progressOf: (outlet, options) =>
    visitProgress(outlet, outlet.calls, { norms, date: from, ...options }),
});

// The rep is in the near area on Wednesday the 10th, and on the Thursdays 18 and 25.
function worklist(outlets, { callsPerDay = 10, ...today } = {}) {
  const days = datesOfMonth('2027-03').map((date, index) =>
    field(
      index + 1,
      [[10, 18, 25].includes(index + 1) ? 'near' : 'far'],
      date === WEDNESDAY && today,
    ),
  );
  return owedOutlets(
    { date: WEDNESDAY, areaIds: ['near'] },
    {
      ...withProgress({ outlets, norms: { ...DEFAULT_NORMS, callsPerDay } }),
      repId: 'rep',
      calendar: {
        leaves: [],
        plans: [{ month: '2027-03', state: 'approved', days }],
      },
    },
  );
}
const planned = (...given) =>
  worklist(...given)
    .filter(row => row.planned)
    .map(row => row.outlet.name);

test('a day’s places go to last chances, then by class and wait, each with its reason', () => {
  const outlets = [
    doctor('waiting', 'C', { seen: ['2027-02-20'] }),
    doctor('overdue', 'C', { seen: ['2027-02-01'] }),
    doctor('key', 'A', { seen: [march(2)] }),
    doctor('wednesdays', 'C', { visitDays: [3] }),
    doctor('mondays', 'A', { visitDays: [1] }),
    doctor('just seen', 'A', { seen: [march(8)] }),
    doctor('done', 'C', { seen: [march(1)] }),
    doctor('retired', 'A', { retired: true }),
    doctor('elsewhere', 'A', { routeAreaId: 'far' }),
  ];
  assert.deepEqual(
    worklist(outlets, { callsPerDay: 3 }).map(row => [
      row.outlet.name,
      row.planned,
      row.reason,
    ]),
    [
      ['wednesdays', true, { kind: 'lastChance', owed: 1, chances: 1 }],
      ['key', true, { kind: 'owed', owed: 2 }],
      ['overdue', true, { kind: 'overdue', days: 7 }],
      ['waiting', false, { kind: 'owed', owed: 1 }],
      ['mondays', false, { kind: 'notSitting' }],
      ['just seen', false, { kind: 'tooSoon' }],
    ],
  );
  const outletIds = [
    'waiting',
    'just seen',
    'done',
    'retired',
    'elsewhere',
    'mondays',
    'unknown',
  ];
  assert.deepEqual(planned(outlets, { callsPerDay: 3, outletIds }), [
    'wednesdays',
    'waiting',
    'just seen',
  ]);
});

test('chemists have a few places beside a full day of doctors, and all that doctors leave', () => {
  const many = (make, count) =>
    Array.from({ length: count }, (_, index) =>
      make(`${make.name} ${index}`, 'C'),
    );
  assert.equal(planned([...many(doctor, 25), ...many(chemist, 25)]).length, 13);
  assert.equal(planned([...many(doctor, 2), ...many(chemist, 25)]).length, 10);
  assert.equal(planned(many(doctor, 25), { callsPerDay: 0 }).length, 10);
});

test('the worklist runs by sitting hours, keeps a hospital together and lists birthdays', () => {
  const at = (from, hospital) => ({
    visitHours: [{ from, to: '21:00' }],
    hospital,
  });
  const outlets = [
    doctor('evening', 'A', at('18:00')),
    chemist('any time'),
    doctor('ward 2', 'C', at('12:00', 'CITY  hospital')),
    doctor('clinic', 'C', {
      ...at('10:00'),
      routeAreaId: 'far',
      otherAreaIds: ['near'],
    }),
    doctor('ward 1', 'C', at('09:00', 'City Hospital')),
    doctor('birthday', 'C', { birthday: '03-10', seen: [march(1)] }),
  ];
  const order = ['ward 1', 'ward 2', 'clinic', 'any time', 'evening'];
  assert.deepEqual(planned(outlets), order);
  assert.deepEqual(
    worklist(outlets).map(row => row.outlet.name),
    [...order, 'birthday'],
  );
});

test('a planned month keeps every rule, nears the bound, and loses nothing when planned again', () => {
  const random = createRandom(7);
  for (const size of [150, 200, 250, 300, 400]) {
    const given = generateTerritory(random, size);
    const territory = withProgress(given);
    const days = planCalls(given.days, territory);
    assert.ok(
      checkedVisits(days, given) >= 0.95 * upperBound(given),
      `${size} outlets`,
    );

    const again = planCalls(days, territory);
    checkedVisits(again, given);
    days.forEach(({ routeAreaIds, outletIds }, index) => {
      assert.deepEqual(again[index].routeAreaIds, routeAreaIds);
      assert.ok(outletIds.every(id => again[index].outletIds.includes(id)));
    });
    assert.equal(
      coverageOf(days, territory).reached,
      again.flatMap(day => day.outletIds).length,
    );
  }
});

test('a doctor moves to another day to make room, unless the rep named them', () => {
  const territory = withProgress({
    outlets: [
      doctor('any day', 'C'),
      doctor('mondays', 'C', { visitDays: [1] }),
    ],
    norms: { ...DEFAULT_NORMS, callsPerDay: 1 },
  });
  const names = days => planCalls(days, territory).map(day => day.outletIds);
  assert.deepEqual(names([field(1), field(2)]), [['mondays'], ['any day']]);
  assert.deepEqual(
    names([field(1, ['near'], { outletIds: ['any day'] }), field(2)]),
    [['any day'], []],
  );
});

test('no outstation day is planned that nobody needs', () => {
  const outlets = [doctor('hill', 'C', { routeAreaId: 'far' })];
  const days = planCalls(
    [1, 2, 3].map(day => field(day, [])),
    withProgress({ outlets }),
  );
  assert.deepEqual(
    days.flatMap(day => day.routeAreaIds),
    ['far', 'near', 'near'],
  );
});

test('coverage counts the visits made and those that areas alone allow, and says why each is short', () => {
  const territory = withProgress({
    from: WEDNESDAY,
    norms: { ...DEFAULT_NORMS, callsPerDay: 1 },
    outlets: [
      doctor('key', 'A', { seen: [march(1)] }),
      doctor('crowded out', 'C'),
      doctor('done', 'C', { seen: [march(3), march(2)] }),
      doctor('far', 'C', { routeAreaId: 'far' }),
      doctor('mondays', 'C', { visitDays: [1] }),
      chemist('shop'),
    ],
  });
  const days = daysToCome(
    [8, 10, 11, 22].map(day => field(day)),
    {
      today: WEDNESDAY,
      begun: true,
      leaves: [{ state: 'approved', from: march(22), to: march(22) }],
    },
  );
  const { short, ...totals } = coverageOf(days, territory);
  assert.deepEqual(totals, {
    required: 8,
    reached: 4,
    made: 2,
    groups: [
      { group: 'A', required: 3, reached: 2 },
      { group: 'C', required: 4, reached: 1 },
      { group: 'trade', required: 1, reached: 1 },
    ],
  });
  assert.deepEqual(
    short.map(({ name, why }) => [name, why]),
    [
      ['key', 'fewDays'],
      ['crowded out', 'full'],
      ['far', 'area'],
      ['mondays', 'sittingDays'],
    ],
  );
});
