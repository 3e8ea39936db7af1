// The calls that the app proposes for one day, and the reason for each.
import sortBy from 'lodash/sortBy.js';
import {
  addDays,
  dateRange,
  daysBetween,
  monthEnd,
  monthOf,
} from '../dates/dates.js';
import { hasBirthday, sitsOn } from '../outlets/sittings.js';
import {
  classRank,
  dayNumber,
  isDoctor,
  isInAreas,
  leastGap,
  tradePlaces,
  visitsThatFit,
} from './callRules.js';
import { companyRestOn, plannedDay } from './plans.js';

const FEW_SITTING_DAYS = 2;
const NOT_TODAY = ['notOwed', 'notSitting', 'tooSoon'];

// The month's field days after `date`. A working day with no plan counts, as one with no areas.
export const fieldDaysAfter = (date, calendar) =>
  dateRange(addDays(date, 1), monthEnd(monthOf(date))).flatMap(later => {
    const day = plannedDay(later, calendar);
    if (day) return day.workType === 'field' ? day : [];
    return companyRestOn(later, calendar)
      ? []
      : { date: later, routeAreaIds: [] };
  });

// How many visits still fit in the month, counting one on `date`.
function chancesFrom(date, outlet, gap, laterDays) {
  const possible = laterDays.filter(
    day =>
      (!day.routeAreaIds.length || isInAreas(outlet, day.routeAreaIds)) &&
      sitsOn(outlet, day.date),
  );
  return visitsThatFit(
    [date, ...possible.map(day => day.date)].map(dayNumber),
    gap,
  );
}

// The strongest reason for seeing an outlet on `date`, or the one against, as {kind, …figures}.
// `atStart` is its visitProgress when the day began.
export function reasonFor(outlet, atStart, { date, laterDays }) {
  const { required, done, due, lastVisit, overdue } = atStart;
  const gap = leastGap(required);
  if (!due) return { kind: 'notOwed' };
  if (!sitsOn(outlet, date)) return { kind: 'notSitting' };
  if (lastVisit && daysBetween(lastVisit, date) < gap)
    return { kind: 'tooSoon' };

  const owed = required - done;
  const chances = chancesFrom(date, outlet, gap, laterDays);
  if (chances <= owed) return { kind: 'lastChance', owed, chances };
  if (outlet.visitDays?.length <= FEW_SITTING_DAYS)
    return { kind: 'fewSittings' };
  if (lastVisit && overdue >= 1)
    return { kind: 'overdue', days: Math.floor(overdue) };
  return { kind: 'owed', owed };
}

// Sorts `rows` of {outlet, atStart, reason}, the most pressing first.
export const byPriority = (rows, date) =>
  sortBy(rows, [
    row => NOT_TODAY.includes(row.reason.kind),
    row => !hasBirthday(row.outlet, date),
    row => row.reason.kind !== 'lastChance',
    row => classRank(row.outlet, date),
    row => row.reason.kind !== 'fewSittings',
    row => -row.atStart.overdue,
    row => row.outlet.name,
  ]);

// Which of those sorted rows to plan, given the `places` for doctors. Those that the tour plan has
// `named` all stay, unless they no longer sit that day, have had their visits or overfill a `half` day.
export function proposeCalls(rows, { places, named, half }) {
  const isNamed = row => named.includes(row.outlet.id);
  const possible = rows.filter(
    row =>
      !NOT_TODAY.includes(row.reason.kind) ||
      (row.reason.kind === 'tooSoon' && isNamed(row)),
  );
  const ranked = sortBy(possible, row => !isNamed(row));
  const first = (some, count) =>
    some.filter((row, index) => index < count || (!half && isNamed(row)));
  const doctors = first(
    ranked.filter(row => isDoctor(row.outlet)),
    places,
  );
  const trade = ranked.filter(row => !isDoctor(row.outlet));
  return [...doctors, ...first(trade, tradePlaces(places, doctors.length))];
}
