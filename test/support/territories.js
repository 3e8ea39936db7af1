// Generated territories to plan a month in, with a check of the result that shares no code with the planner.
import assert from 'node:assert/strict';
import sumBy from 'lodash/sumBy.js';
import {
  addDays,
  addMonths,
  datesOfMonth,
  daysBetween,
  weekdayOf,
} from '../../domain/dates/dates.js';
import { DEFAULT_NORMS } from '../../domain/outlets/outlets.js';

const REQUIRED = { A: 3, B: 2, C: 1 };
const NORM = DEFAULT_NORMS.callsPerDay;

const requiredOf = outlet => REQUIRED[outlet.visitClass] ?? 1;
const doctorsOf = ({ outlets }) =>
  outlets.filter(outlet => outlet.type === 'doctor');

// Whether the outlet sits on `date`, and its `last` visit is long enough ago.
export const isReady = (outlet, date, last = outlet.calls[0]?.date) =>
  (outlet.visitDays?.includes(weekdayOf(date)) ?? true) &&
  (!last || daysBetween(last, date) >= (outlet.visitClass === 'A' ? 5 : 7));

// 6 to 12 areas of uneven size. Seven doctors in ten sit on only one to four days a week.
export function generateTerritory(random, size) {
  const dates = datesOfMonth(addMonths('2027-01', random.between(0, 11)));
  const areas = Array.from({ length: random.between(6, 12) }, (_, index) => ({
    id: `area${index}`,
    category: ['OUT', 'EX', 'EX'][index] ?? 'HQ',
  }));
  const lots = areas.flatMap(area => Array(random.between(1, 3)).fill(area.id));
  const doctor = () => ({
    type: 'doctor',
    visitClass: random.pick([...'ABBCCCC']),
    visitDays: random.chance(0.7)
      ? random.some([1, 2, 3, 4, 5, 6], random.between(1, 4))
      : null,
  });
  const outlets = Array.from({ length: size }, (_, index) => ({
    id: `outlet${index}`,
    name: `Outlet ${index}`,
    routeAreaId: random.pick(lots),
    listedFrom: '2026-01-01',
    ...(random.chance(0.73) ? doctor() : { type: 'chemist' }),
    calls: random.chance(0.8)
      ? [{ outcome: 'met', date: addDays(dates[0], -random.between(1, 40)) }]
      : [],
  }));
  const days = dates
    .filter(date => weekdayOf(date) !== 7)
    .map(date => ({ date, workType: 'field', routeAreaIds: [] }));
  return { days, areas, outlets, norms: DEFAULT_NORMS, from: dates[0] };
}

// No plan makes more doctor visits than this. It is the lesser of the days' places, and the visits
// that each doctor could get from a rep who was in every area every day.
export function upperBound(territory) {
  const { days } = territory;
  const possible = sumBy(doctorsOf(territory), outlet => {
    const visits = [];
    for (const { date } of days)
      if (isReady(outlet, date, visits.at(-1))) visits.push(date);
    return Math.min(visits.length, requiredOf(outlet));
  });
  return Math.min(possible, days.length * NORM);
}

// The doctor visits that planned `days` make. It fails if they break a rule.
export function checkedVisits(days, { outlets, areas }) {
  const visits = new Map(outlets.map(outlet => [outlet.id, []]));
  return sumBy(days, ({ date, routeAreaIds, outletIds }) => {
    const away = areas.filter(
      area => routeAreaIds.includes(area.id) && area.category !== 'HQ',
    );
    assert.ok(away.length <= 1, 'one area away from headquarters');
    assert.ok(routeAreaIds.length <= (away[0]?.category === 'OUT' ? 1 : 3));
    const named = outletIds.map(id => outlets.find(each => each.id === id));
    for (const outlet of named) {
      const made = visits.get(outlet.id);
      assert.ok(routeAreaIds.includes(outlet.routeAreaId), 'in the areas');
      assert.ok(isReady(outlet, date, made.at(-1)), 'sitting, and spaced');
      assert.ok(made.push(date) <= requiredOf(outlet), 'owed');
    }
    const doctors = doctorsOf({ outlets: named }).length;
    assert.ok(doctors <= NORM && named.length <= NORM + 3, 'within the norm');
    return doctors;
  });
}
