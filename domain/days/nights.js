// Nights away from headquarters, which the suggested kilometres start from and end at.
import maxBy from 'lodash/maxBy.js';
import { addDays } from '../dates/dates.js';
import { isWork, plannedDay, revisionOn } from '../plans/plans.js';

// A stay lasts over a weekend or a holiday.
export const STAY_DAYS = 3;

// The area in which the last working day before `date` ended, or null for headquarters.
export function startAreaOf(date, dcrs) {
  const since = addDays(date, -STAY_DAYS);
  const before = dcrs
    .filter(dcr => since <= dcr.date && dcr.date < date)
    .filter(dcr => isWork(dcr.closedAs ?? 'field'));
  const last = maxBy(before, 'date');
  return (last?.category && last.nightAreaId) ?? null;
}

export const wasIn = (areaId, { paidAreaIds }, calls) =>
  Boolean(paidAreaIds?.includes(areaId)) ||
  calls.some(call => call.routeAreaId === areaId);

// {area, likely}: where the rep may be staying after a day closed as `closing`; null near headquarters.
export function possibleStay(date, closing, facts) {
  const { calls, areasById } = facts;
  const travelled = revisionOn(date, facts)?.workType === 'transit';
  const [lastArea] = closing.paidAreaIds?.slice(-1) ?? [];
  const lastCalled = maxBy(calls, 'time')?.routeAreaId;
  const area = areasById[(travelled && lastArea) || lastCalled || lastArea];
  if (!area || area.category === 'HQ') return null;
  const isOutstation = id => areasById[id]?.category === 'OUT';
  const tomorrow = plannedDay(addDays(date, 1), facts)?.routeAreaIds ?? [];
  const arrived = travelled && area.id === lastArea;
  return {
    area,
    likely: isOutstation(area.id) && (arrived || tomorrow.some(isOutstation)),
  };
}
