// Books the visits that outlets are owed into the field days of one month, whose areas are given.
// A `slot` is a day's places for doctors, or for the trade. A `need` is an outlet that is owed visits.
import minBy from 'lodash/minBy.js';
import pull from 'lodash/pull.js';
import sortBy from 'lodash/sortBy.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import sumBy from 'lodash/sumBy.js';
import { daysBetween } from '../dates/dates.js';
import { areaIdsOf, sitsOn } from '../outlets/sittings.js';
import {
  classRank,
  dayNumber,
  leastGap,
  usualGap,
  visitsThatFit,
} from './callRules.js';

// A visit moves this many days from its ideal date for a day that has one call fewer.
const DAYS_PER_CALL = 3;
const COST_OF_A_VISIT = 1_000;

export const slotOf = ({ date, routeAreaIds }, places) => ({
  date,
  number: dayNumber(date),
  areaIds: routeAreaIds,
  places,
  booked: [],
});

// `progress` is the outlet's visitProgress on the date `from`.
export function needOf(outlet, { required, done, lastVisit }, from) {
  return {
    outlet,
    areaIds: areaIdsOf(outlet),
    required,
    done,
    owed: Math.max(0, required - done),
    gap: leastGap(required),
    // The day of this month of the last visit: zero or less for an earlier month.
    last: lastVisit
      ? dayNumber(from) - daysBetween(lastVisit, from)
      : -Infinity,
    rank: classRank(outlet, from),
    chances: [],
    slots: [],
    pinned: [],
    placing: false,
  };
}

export const shortBy = need => need.owed - need.slots.length;
export const roomIn = slot => slot.places - slot.booked.length;

const canMeet = (need, slot) =>
  need.areaIds.some(id => slot.areaIds.includes(id)) &&
  sitsOn(need.outlet, slot.date);

// Call it for each slot, and again when a slot's areas change.
export function noteChances(needs, slot) {
  for (const need of needs) {
    const noted = need.chances.includes(slot);
    if (canMeet(need, slot) === noted) continue;
    if (noted) pull(need.chances, slot);
    else
      need.chances.splice(sortedIndexBy(need.chances, slot, 'number'), 0, slot);
  }
}

// Whether `slot` is far enough from the outlet's other visits, leaving aside the one `moving`.
export const isSpaced = (need, slot, moving) =>
  slot.number - need.last >= need.gap &&
  need.slots.every(
    other =>
      other === moving || Math.abs(other.number - slot.number) >= need.gap,
  );

export function book(need, slot) {
  need.slots.push(slot);
  slot.booked.push(need);
}

export function unbook(need, slot) {
  pull(need.slots, slot);
  pull(slot.booked, need);
}

// A visit that the rep named, which stays where it is.
export function pin(need, slot) {
  book(need, slot);
  need.pinned.push(slot);
}

// How many days too close to another visit `slot` would be. A first visit also has to leave time for the rest.
function crowding(need, slot, moving) {
  const others = need.slots.filter(other => other !== moving);
  const nearest = Math.min(
    slot.number - need.last,
    ...others.map(other => Math.abs(other.number - slot.number)),
  );
  const gap = usualGap(need.required);
  const lateBy = others.length ? 0 : slot.number - gap * (need.done + 1);
  return Math.max(0, gap - nearest) + 2 * Math.max(0, lateBy);
}

// How many of the outlet's further visits would have no day left.
function visitsShutOut(need, slot, moving) {
  const further = shortBy(need) - (moving ? 0 : 1);
  if (!further) return 0;
  const left = need.chances
    .filter(other => isSpaced(need, other, moving))
    .map(other => other.number)
    .filter(number => Math.abs(number - slot.number) >= need.gap);
  return Math.max(0, further - visitsThatFit(left, need.gap));
}

const costOf = (need, slot, moving) =>
  visitsShutOut(need, slot, moving) * COST_OF_A_VISIT +
  crowding(need, slot, moving) * need.required -
  roomIn(slot) * DAYS_PER_CALL;

// Books one visit. When all its days are full, another outlet moves to a different day to make room,
// and so on down the chain: an augmenting path, as in bipartite matching. `tried` holds the full days seen.
function place(need, tried, moving) {
  const fitting = need.chances.filter(
    slot => !tried.has(slot) && isSpaced(need, slot, moving),
  );
  const free = minBy(
    fitting.filter(slot => roomIn(slot) > 0),
    slot => costOf(need, slot, moving),
  );
  need.placing = true;
  const found = free ?? fitting.find(slot => makeRoom(slot, tried));
  need.placing = false;
  if (found) book(need, found);
  return Boolean(found);
}

function makeRoom(slot, tried) {
  if (tried.has(slot)) return false;
  tried.add(slot);
  const moved = slot.booked.find(
    need =>
      !need.placing && !need.pinned.includes(slot) && place(need, tried, slot),
  );
  if (moved) unbook(moved, slot);
  return Boolean(moved);
}

// Books what is still owed, and returns how many visits it booked. Where not all fit, each outlet's
// share of its norm grows evenly, then the higher class and the longer wait go first.
export function bookOwed(needs) {
  const visits = needs.flatMap(need =>
    Array.from({ length: shortBy(need) }, (_, index) => ({
      need,
      share: (need.required - index) / need.required,
    })),
  );
  const inOrder = sortBy(visits, [
    visit => visit.share,
    visit => visit.need.rank,
    visit => visit.need.last,
  ]);
  // A day on which no room could be made stays so until something is booked.
  const tried = new Set();
  let count = 0;
  for (const { need } of inOrder) {
    if (!place(need, tried)) continue;
    tried.clear();
    count++;
  }
  return count;
}

// Keeps what `change` does to the bookings only if fewer visits are missed, and tells whether it did.
export function keepIfBetter({ needs, slots }, change) {
  const missed = sumBy(needs, shortBy);
  const before = slots.map(slot => slot.booked.slice());
  change();
  if (sumBy(needs, shortBy) < missed) return true;
  needs.forEach(need => (need.slots = []));
  slots.forEach((slot, index) => {
    slot.booked = [];
    before[index].forEach(need => book(need, slot));
  });
  return false;
}
