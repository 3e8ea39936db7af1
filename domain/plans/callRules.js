// What the day's proposal and the month's planner agree on: who can be planned when, and how many.
import {
  countedClass,
  DEFAULT_NORMS,
  VISIT_CLASSES,
} from '../outlets/outlets.js';
import { areaIdsOf } from '../outlets/sittings.js';

const DAYS_A_MONTH = 30;
const DAYS_A_WEEK = 7;
const TRADE_SHARE = 0.3;

export const isDoctor = outlet => outlet.type === 'doctor';

export const isInAreas = (outlet, areaIds) =>
  areaIdsOf(outlet).some(id => areaIds.includes(id));

// The daily norm counts doctors, as the call average does. A company without one gets the default.
export const doctorPlaces = (norms, halfDay) =>
  Math.ceil(
    (norms.callsPerDay || DEFAULT_NORMS.callsPerDay) * (halfDay ? 0.5 : 1),
  );

// Chemists and stockists take the places that doctors leave, and always have a few of their own.
export const tradePlaces = (places, doctors) =>
  Math.max(places - doctors, Math.ceil(places * TRADE_SHARE));

export const usualGap = required => DAYS_A_MONTH / Math.max(required, 1);

// The fewest days between two planned visits. At most a week, so that a weekly round always fits.
export const leastGap = required =>
  Math.max(1, Math.min(DAYS_A_WEEK, Math.floor(usualGap(required) / 2)));

// How many visits fit on these days of the month, given in order, after one on day `last`.
export function visitsThatFit(dayNumbers, gap, last = -Infinity) {
  let count = 0;
  for (const number of dayNumbers) {
    if (number - last < gap) continue;
    last = number;
    count++;
  }
  return count;
}

export const dayNumber = date => Number(date.slice(8));

// 0 for class A. Outlets without a class come last.
export const classRank = (outlet, date) =>
  [...VISIT_CLASSES, null].indexOf(countedClass(outlet, date));
