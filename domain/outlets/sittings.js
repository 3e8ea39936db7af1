// When and where an outlet can be met.
import { isDate, weekdayOf } from '../dates/dates.js';

export const sitsOn = ({ visitDays }, date) =>
  !visitDays || visitDays.includes(weekdayOf(date));

export const opensAt = ({ visitHours }) => visitHours?.[0].from ?? null;

export const areaIdsOf = ({ routeAreaId, otherAreaIds }) => [
  routeAreaId,
  ...(otherAreaIds ?? []),
];

// 29 February is kept on the 28th in other years.
export function hasBirthday({ birthday }, date) {
  if (!birthday) return false;
  const thisYear = `${date.slice(0, 4)}-${birthday}`;
  return isDate(thisYear) ? date === thisYear : date.endsWith('-02-28');
}

export const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const daysText = days =>
  DAY_NAMES.filter((_, index) => days?.includes(index + 1)).join(', ');

export const hoursText = hours =>
  (hours ?? []).map(({ from, to }) => `${from}–${to}`).join(', ');
