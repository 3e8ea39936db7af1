// Chooses the areas of the field days that have none. See schedule.js for slots and needs.
import difference from 'lodash/difference.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import union from 'lodash/union.js';
import xor from 'lodash/xor.js';
import { sitsOn } from '../outlets/sittings.js';
import { isDoctor, tradePlaces } from './callRules.js';
import {
  book,
  bookOwed,
  isSpaced,
  keepIfBetter,
  noteChances,
  roomIn,
  shortBy,
  unbook,
} from './schedule.js';

const MOST_AREAS = 3;
const AREAS_TRIED = 4;

const needsByArea = (needs, areas) =>
  new Map(
    areas.map(area => [
      area,
      needs.filter(need => need.areaIds.includes(area.id)),
    ]),
  );

// An outlet counts for more when it is owed several visits, or sits on few days.
const weightOf = need =>
  (isDoctor(need.outlet) ? 1 : 0.5) *
  (1 + shortBy(need) / (need.outlet.visitDays?.length ?? 6));

function bestCalls(needs, slot) {
  const ready = needs
    .filter(
      need =>
        shortBy(need) > 0 &&
        isSpaced(need, slot) &&
        sitsOn(need.outlet, slot.date),
    )
    .map(need => ({ need, weight: weightOf(need) }))
    .sort((a, b) => b.weight - a.weight);
  const doctors = ready
    .filter(({ need }) => isDoctor(need.outlet))
    .slice(0, slot.places);
  const trade = ready
    .filter(({ need }) => !isDoctor(need.outlet))
    .slice(0, tradePlaces(slot.places, doctors.length));
  return [...doctors, ...trade];
}

// Gives each slot in turn the one area where most can be done. Once nobody is owed a visit, it goes
// round the areas at headquarters, which cost least. It books `needs` as it goes, as a trial.
export function chooseMainAreas(slots, needs, areas) {
  const inArea = needsByArea(needs, areas);
  const near = areas.filter(area => area.category === 'HQ');
  const round = near.length ? near : areas;
  slots.forEach((slot, index) => {
    const options = areas.map(area => {
      const calls = bestCalls(inArea.get(area), slot);
      return { area, calls, worth: sumBy(calls, 'weight') };
    });
    const { area, calls } = maxBy(options, 'worth');
    slot.areaIds = [(calls.length ? area : round[index % round.length]).id];
    calls.forEach(({ need }) => book(need, slot));
  });
}

// Areas carry no positions, so a day is only trusted to combine the areas at one headquarters with
// each other and with one ex-station area. An outstation day has one area.
export const canCombine = areas =>
  areas.length <= MOST_AREAS &&
  areas.every(
    ({ category, territoryId }) =>
      category !== 'OUT' && territoryId === areas[0].territoryId,
  ) &&
  areas.filter(area => area.category === 'EX').length <= 1;

// Adjusts the areas of the `open` slots, among all `slots`, for the `needs` that are still short.
export function areaAdjuster({ open, slots, needs, areas }) {
  const inArea = needsByArea(needs, areas);
  const areasOf = slot => areas.filter(area => slot.areaIds.includes(area.id));
  const needsIn = some => union(...some.map(area => inArea.get(area)));
  const emptiestFirst = () => sortBy(open, slot => -roomIn(slot));

  function mostMissed(some) {
    const missedIn = area => sumBy(inArea.get(area), shortBy);
    return sortBy(some.filter(missedIn), area => -missedIn(area));
  }

  function setAreas(slot, chosen) {
    const changed = xor(areasOf(slot), chosen);
    slot.areaIds = chosen.map(area => area.id);
    noteChances(needsIn(changed), slot);
  }

  function addArea(slot) {
    if (roomIn(slot) <= 0) return;
    const chosen = areasOf(slot);
    const others = areas.filter(
      area => !chosen.includes(area) && canCombine([...chosen, area]),
    );
    for (const area of mostMissed(others)) {
      setAreas(slot, [...chosen, area]);
      if (bookOwed(inArea.get(area))) return;
    }
    setAreas(slot, chosen);
  }

  // Those who are short there start afresh, since their own visits may be what blocks the new day.
  function moveDay(slot, area) {
    const displaced = slot.booked.slice();
    displaced.forEach(need => unbook(need, slot));
    for (const need of inArea.get(area).filter(shortBy))
      difference(need.slots, need.pinned).forEach(each => unbook(need, each));
    setAreas(slot, [area]);
    bookOwed(union(inArea.get(area), displaced));
    times(MOST_AREAS - 1, () => addArea(slot));
  }

  function tryElsewhere(slot) {
    const chosen = areasOf(slot);
    const isOnlyDayOf = area =>
      !slots.some(other => other !== slot && other.areaIds.includes(area.id));
    if (chosen.some(isOnlyDayOf)) return;
    const moved = mostMissed(areas)
      .slice(0, AREAS_TRIED)
      .some(area => keepIfBetter({ needs, slots }, () => moveDay(slot, area)));
    if (!moved) setAreas(slot, chosen);
  }

  return {
    // Days with room take in further areas.
    widen() {
      times(MOST_AREAS - 1, () => emptiestFirst().forEach(addArea));
      bookOwed(needs);
    },
    // Days go to other areas, for as long as any day has room.
    move() {
      for (const slot of emptiestFirst())
        if (slots.some(each => roomIn(each) > 0)) tryElsewhere(slot);
    },
  };
}
