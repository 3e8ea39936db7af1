// Plans the calls of a month, and tells what a plan would cover.
// `days` are the field days still to come, in order. `territory` is {outlets, areas, norms, from,
// progressOf}, where `progressOf(outlet)` is its visitProgress on the date `from`.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { monthStart } from '../dates/dates.js';
import { countedClass } from '../outlets/outlets.js';
import {
  doctorPlaces,
  isDoctor,
  isInAreas,
  tradePlaces,
  visitsThatFit,
} from './callRules.js';
import { areaAdjuster, chooseMainAreas } from './chooseAreas.js';
import { leaveOn } from './plans.js';
import {
  bookOwed,
  needOf,
  noteChances,
  pin,
  shortBy,
  slotOf,
} from './schedule.js';

// The date on which a month's visits are counted for planning it.
export const plannedFrom = (month, today) =>
  today > monthStart(month) ? today : monthStart(month);

// A plan's field days on which calls can still be planned. Today is one until it is `begun`,
// with a call or as something else.
export const daysToCome = (days, { today, begun, leaves }) =>
  sortBy(days, 'date').filter(
    ({ date, workType }) =>
      workType === 'field' &&
      (begun ? date > today : date >= today) &&
      !leaveOn(leaves, date, 'approved'),
  );

// Sorted, so that the phone and the server come to the same plan.
const needsOf = ({ outlets, areas, progressOf, from }) =>
  sortBy(outlets, 'id')
    .filter(
      outlet =>
        !outlet.retired && areas.some(area => area.id === outlet.routeAreaId),
    )
    .map(outlet => needOf(outlet, progressOf(outlet), from));

// Doctors are booked first, then the trade. The days at `flexible` dates may change their areas
// for doctors, and gain some for the trade.
function schedule(days, territory, flexible = []) {
  const { areas, norms } = territory;
  const needs = needsOf(territory);

  function bookInto(slots, group, steps) {
    const byId = keyBy(group, 'outlet.id');
    slots.forEach((slot, index) => {
      noteChances(group, slot);
      for (const id of days[index].outletIds ?? []) {
        const need = byId[id];
        if (need?.chances.includes(slot) && shortBy(need) > 0) pin(need, slot);
      }
    });
    bookOwed(group);
    const open = slots.filter(slot => flexible.includes(slot.date));
    const adjuster = areaAdjuster({ open, slots, needs: group, areas });
    if (open.length) steps.forEach(step => adjuster[step]());
    return slots;
  }

  const [doctors, trade] = partition(needs, need => isDoctor(need.outlet));
  const doctorSlots = bookInto(
    days.map(day => slotOf(day, doctorPlaces(norms))),
    doctors,
    ['widen', 'move', 'move', 'widen'],
  );
  const tradeSlots = bookInto(
    doctorSlots.map(slot => ({
      ...slot,
      places: tradePlaces(slot.places, slot.booked.length),
      booked: [],
    })),
    trade,
    ['widen'],
  );
  return {
    needs,
    days: days.map((day, index) => ({
      ...day,
      routeAreaIds: tradeSlots[index].areaIds,
      outletIds: [
        ...doctorSlots[index].booked,
        ...tradeSlots[index].booked,
      ].map(need => need.outlet.id),
    })),
  };
}

// The days with their `outletIds`, and with areas where they had none. Names that a day already has
// stay, as long as the outlet can be met there and is owed a visit.
export function planCalls(days, territory) {
  const { areas, norms } = territory;
  const [given, blank] = partition(days, day => day.routeAreaIds.length);
  if (!blank.length || !areas.length) return schedule(days, territory).days;

  const slots = blank.map(day => slotOf(day, doctorPlaces(norms)));
  chooseMainAreas(slots, schedule(given, territory).needs, areas);
  const chosen = keyBy(slots, 'date');
  const withAreas = days.map(day => ({
    ...day,
    routeAreaIds: chosen[day.date]?.areaIds ?? day.routeAreaIds,
  }));
  return schedule(withAreas, territory, Object.keys(chosen)).days;
}

function whyShort({ outlet, chances, gap, last, owed }, days) {
  if (!days.some(day => isInAreas(outlet, day.routeAreaIds))) return 'area';
  if (!chances.length) return 'sittingDays';
  const numbers = chances.map(slot => slot.number);
  return visitsThatFit(numbers, gap, last) < owed ? 'fewDays' : 'full';
}

const reached = need => need.required - shortBy(need);

// The month's visits if the plan is kept: those made, those named, and those that each day's proposal
// can add within its areas. `groups` are the doctors' classes and the trade; `short` lists who is left.
export function coverageOf(days, territory) {
  const needs = sortBy(
    schedule(days, territory).needs.filter(need => need.required),
    [need => !isDoctor(need.outlet), 'rank', need => -shortBy(need)],
  );
  const areasById = keyBy(territory.areas, 'id');
  const groupOf = ({ outlet }) =>
    isDoctor(outlet)
      ? (countedClass(outlet, territory.from) ?? 'unclassed')
      : 'trade';
  const totals = some => ({
    required: sumBy(some, 'required'),
    reached: sumBy(some, reached),
  });
  return {
    ...totals(needs),
    made: sumBy(needs, need => need.required - need.owed),
    groups: Object.entries(groupBy(needs, groupOf)).map(([group, some]) => ({
      group,
      ...totals(some),
    })),
    short: needs.filter(shortBy).map(need => ({
      ...pick(need.outlet, ['id', 'name', 'type']),
      visitClass: countedClass(need.outlet, territory.from),
      area: areasById[need.outlet.routeAreaId].name,
      ...totals([need]),
      why: whyShort(need, days),
    })),
  };
}
