// Whom a rep should see on a day, and how much of that was done.
import { isMet } from '../days/dayReport.js';
import { isListed } from '../outlets/outlets.js';

const mostOverdueFirst = (a, b) =>
  b.atStart.overdue - a.atStart.overdue ||
  (a.outlet.name < b.outlet.name ? -1 : 1);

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

// The outlets of the day's areas that were owed a visit when it began are its planned calls. Once stored
// on the day they stay as they were; an outlet that turns up later is listed too, but is not planned.
export function owedOutlets(day, { outlets, repId, progressOf }) {
  const { date } = day;
  const areas = new Set(day.areaIds);
  const stored = new Set(day.plannedIds);
  const rows = [];
  for (const outlet of outlets) {
    const added = outlet.createdBy === repId && outlet.listedFrom === date;
    const inAreas =
      areas.has(outlet.routeAreaId) && isListed(outlet, date, date);
    if (!stored.has(outlet.id) && (outlet.retired || !(inAreas || added)))
      continue;
    const atStart = progressOf(outlet, { date, atDayStart: true });
    const planned =
      stored.size || day.closed ? stored.has(outlet.id) : atStart.due && !added;
    if (planned || (!day.closed && (added || atStart.due)))
      rows.push({
        outlet,
        planned,
        added,
        atStart,
      });
  }
  return rows.sort(mostOverdueFirst);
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

export const isDone = ({ call }) => Boolean(call) && isMet(call);

export function planProgress(rows) {
  const planned = rows.filter(row => row.planned);
  return {
    planned: planned.length,
    done: planned.filter(isDone).length,
    untried: planned.filter(row => !row.call).length,
  };
}
