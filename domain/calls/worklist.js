// Whom a rep should see on a day, and how much of that was done.
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import xor from 'lodash/xor.js';
import { isMet } from '../days/dayReport.js';
import { isListed } from '../outlets/outlets.js';
import { hasBirthday, opensAt } from '../outlets/sittings.js';
import {
  doctorPlaces,
  isDoctor,
  isInAreas,
  tradePlaces,
} from '../plans/callRules.js';
import {
  byPriority,
  fieldDaysAfter,
  proposeCalls,
  reasonFor,
} from '../plans/dayProposal.js';
import { plannedDay } from '../plans/plans.js';
import { nameKey } from '../values/search.js';

// Those who keep no hours fill the gap between the morning and evening sittings.
const ANY_TIME = '13:00';

// By sitting hours. A hospital's doctors stay together, where the first of them sits.
function inVisitOrder(rows) {
  const opening = row => opensAt(row.outlet) ?? ANY_TIME;
  const stops = groupBy(sortBy(rows, opening), ({ outlet }) =>
    outlet.hospital ? `at ${nameKey(outlet.hospital)}` : outlet.id,
  );
  return Object.values(stops).flat();
}

// The call to show for each outlet: the last one that met it, else the last attempt.
export function callsByOutlet(calls) {
  const found = new Map();
  for (const call of calls) {
    const earlier = found.get(call.outletId);
    if (!earlier || isMet(call) || !isMet(earlier))
      found.set(call.outletId, call);
  }
  return found;
}

const isInField = plan => !plan || plan.workType === 'field';

// The planned calls stored on a day, if any. Its first call fixes them; until then they lapse if the
// day is replanned in other areas, or as something other than field work.
export function storedPlannedIds({ dcr, plan, areaIds, calls }) {
  if (!dcr?.plannedOutletIds?.length) return undefined;
  if (calls.length || dcr.closedAt) return dcr.plannedOutletIds;
  const replanned =
    !isInField(plan) ||
    (dcr.areaIds?.length && xor(dcr.areaIds, areaIds).length);
  return replanned ? undefined : dcr.plannedOutletIds;
}

export const canChangePlanned = ({ lock, calls, plan }) =>
  !lock && !calls.length && isInField(plan);

// The day's planned calls in visiting order: the stored `plannedIds`, else the app's proposal. After them
// come the others in its areas who are owed a visit or have a birthday, and outlets added that day.
export function owedOutlets(
  day,
  { outlets, repId, progressOf, calendar, norms },
) {
  const { date, closed } = day;
  const stored = new Set(day.plannedIds);
  const laterDays = fieldDaysAfter(date, calendar);
  const rows = [];
  for (const outlet of outlets) {
    const planned = stored.has(outlet.id);
    const added = outlet.createdBy === repId && outlet.listedFrom === date;
    const inAreas =
      isInAreas(outlet, day.areaIds) && isListed(outlet, date, date);
    if (!planned && (closed || outlet.retired || !(inAreas || added))) continue;
    const atStart = progressOf(outlet, { date, atDayStart: true });
    if (planned || added || atStart.due || hasBirthday(outlet, date)) {
      const reason = reasonFor(outlet, atStart, { date, laterDays });
      rows.push({ outlet, planned, added, atStart, reason });
    }
  }

  const ranked = byPriority(rows, date);
  const plan = plannedDay(date, calendar);
  if (!stored.size && isInField(plan)) {
    const named = plan?.outletIds ?? [];
    const proposed = proposeCalls(
      ranked.filter(row => !row.added || named.includes(row.outlet.id)),
      { places: doctorPlaces(norms, day.half), named, half: day.half },
    );
    for (const row of proposed) row.planned = true;
  }
  return [
    ...inVisitOrder(ranked.filter(row => row.planned)),
    ...ranked.filter(row => !row.planned),
  ];
}

// The worklist: those rows, each with the call to show for its outlet.
export function withCalls(rows, calls) {
  const made = callsByOutlet(calls);
  return rows.map(row =>
    made.has(row.outlet.id) ? { ...row, call: made.get(row.outlet.id) } : row,
  );
}

export const plannedIdsOf = rows =>
  rows.filter(row => row.planned).map(row => row.outlet.id);

// What a worklist keeps of its planned calls when the day becomes a half: those tried, then the most pressing.
export function halfDayIds(rows, { date, norms }) {
  const planned = byPriority(
    rows.filter(row => row.planned),
    date,
  );
  const [doctors, trade] = partition(
    sortBy(planned, row => !row.call),
    row => isDoctor(row.outlet),
  );
  const first = (some, count) =>
    some.filter((row, index) => index < count || row.call);
  const places = doctorPlaces(norms, true);
  const kept = first(doctors, places);
  return plannedIdsOf([
    ...kept,
    ...first(trade, tradePlaces(places, kept.length)),
  ]);
}

export const isDone = ({ call }) => Boolean(call) && isMet(call);

export function planProgress(rows) {
  const planned = rows.filter(row => row.planned);
  return {
    planned: planned.length,
    done: planned.filter(isDone).length,
    untried: planned.filter(row => !row.call).length,
  };
}
