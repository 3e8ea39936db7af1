import union from 'lodash/union.js';
import without from 'lodash/without.js';
import xor from 'lodash/xor.js';
import * as z from 'zod';
import { monthOf } from '../../domain/dates/dates.js';
import { closingOf, isLate, revisionLock } from '../../domain/days/days.js';
import { possibleStay, startAreaOf } from '../../domain/days/nights.js';
import { normsFor } from '../../domain/outlets/outlets.js';
import dayRevisions from '../../domain/records/dayRevisions.js';
import { dayId, revisionId } from '../../domain/records/ids.js';
import { NOT_YET } from '../../domain/days/dayRanges.js';
import { closeFields } from '../../domain/records/dcrs.js';
import unlockRequests from '../../domain/records/unlockRequests.js';
import {
  canChangePlanned,
  halfDayIds,
  plannedIdsOf,
  storedPlannedIds,
} from '../../domain/calls/worklist.js';
import { selectDayOf, selectDcrs } from '../Redux/daySelectors.js';
import {
  selectById,
  selectCalendar,
  selectList,
  selectRecord,
  selectToday,
  selectUser,
} from '../Redux/selectors.js';
import { selectWorklist } from '../Redux/worklistSelectors.js';
import { checked } from './checked.js';
import { followDate, readClock } from './ClockController.js';
import { saveRecord, saveRecords } from './RecordController.js';
import { syncSoon } from './SyncController.js';

export const closeForm = z.object(closeFields());

// Midnight may have passed since the screen was drawn.
const readDay = date => (dispatch, getState) => {
  dispatch(followDate());
  return selectDayOf(getState())(date);
};

// A day that an unsent change to its plan or leave has reopened must not be sent as closed.
function reopening(state, date) {
  const { dcr } = selectDayOf(state)(date);
  const stored = selectRecord(state, 'dcrs', dcr?.id);
  return stored?.state === 'closed' && dcr.state === 'open'
    ? { state: 'open' }
    : undefined;
}

const dayChange = (state, date, change) => [
  'dcrs',
  {
    id: dayId(selectUser(state).id, date),
    date,
    ...reopening(state, date),
    ...change,
  },
];

const saveDay = (date, change) => (dispatch, getState) =>
  dispatch(saveRecord(...dayChange(getState(), date, change)));

const plannedIdsIn = (state, day) =>
  storedPlannedIds(day) ?? plannedIdsOf(selectWorklist(state, day));

// What to save with a new call, so that its day exists and has its planned calls fixed.
export function changesToBegin(state, date) {
  const day = selectDayOf(state)(date);
  if (day.lock) return [];
  const plannedOutletIds = plannedIdsIn(state, day);
  if (xor(plannedOutletIds, day.dcr?.plannedOutletIds ?? []).length)
    return [dayChange(state, date, { plannedOutletIds })];
  return day.dcr && !reopening(state, date) ? [] : [dayChange(state, date)];
}

// For a day with no plan. Until its first call, its planned calls become those of the picked areas.
export const pickAreas = (date, areaIds) => async (dispatch, getState) => {
  const day = dispatch(readDay(date));
  if (day.lock) throw new Error(day.lock);
  const plannedOutletIds = plannedIdsIn(getState(), {
    ...day,
    areaIds,
    dcr: day.calls.length ? day.dcr : undefined,
  });
  await dispatch(saveDay(date, { areaIds, plannedOutletIds }));
};

// `add` and `drop` are outlet ids, and either may be left out.
export const changePlannedCalls =
  (date, { add, drop }) =>
  async (dispatch, getState) => {
    const day = dispatch(readDay(date));
    if (!canChangePlanned(day))
      throw new Error(
        day.lock ??
          'Planned calls can only be changed on a field day, before its first call.',
      );
    const kept = without(plannedIdsIn(getState(), day), drop);
    const plannedOutletIds = add ? union(kept, [add]) : kept;
    await dispatch(saveDay(date, { areaIds: day.areaIds, plannedOutletIds }));
  };

const closingFacts = (state, { calls }) => ({
  ...selectCalendar(state),
  calls,
  areasById: selectById('routeAreas')(state),
});

// What closing the day makes of it, as the server will work it out.
export function selectClosing(state, day, nightAreaId) {
  const startAreaId = startAreaOf(day.date, selectDcrs(state));
  return {
    startAreaId,
    ...closingOf(day.date, closingFacts(state, day), {
      startAreaId,
      nightAreaId,
    }),
  };
}

export const selectPossibleStay = (state, day) =>
  possibleStay(day.date, selectClosing(state, day), closingFacts(state, day));

export const closeDay = (date, form) => async (dispatch, getState) => {
  const day = dispatch(readDay(date));
  if (day.closeLock) throw new Error(day.closeLock);
  const { remarks, ...entered } = checked(closeForm, form);
  const { now, today } = dispatch(readClock());
  await dispatch(
    saveDay(date, {
      ...selectClosing(getState(), day, entered.nightAreaId),
      state: 'closed',
      ...entered,
      remarks: remarks ?? '',
      closedAt: now,
      unlockCount: day.dcr?.unlockCount ?? 0,
      plannedOutletIds: plannedIdsIn(getState(), day),
      late: isLate(date, day.dcr, today),
    }),
  );
  // Sync now: the rep is about to put the phone away, and a close that waits until Monday arrives late.
  dispatch(syncSoon(0));
};

// Planned calls that are not stored yet follow a half day by themselves.
function changesToHalve(state, day) {
  const { date } = day;
  const stored = storedPlannedIds(day);
  if (!stored || day.closed) return [];
  const norms = normsFor(selectList('visitNorms')(state), monthOf(date));
  const plannedOutletIds = halfDayIds(selectWorklist(state, day), {
    date,
    norms,
  });
  return plannedOutletIds.length < stored.length
    ? [dayChange(state, date, { plannedOutletIds })]
    : [];
}

// Reports the day, or half of it, as something other than field work.
export const reviseDay = (date, form) => async (dispatch, getState) => {
  const day = dispatch(readDay(date));
  const { dcr, calls } = day;
  const state = getState();
  const id = revisionId(selectUser(state).id, date);
  const earlier = selectCalendar(state).revisions.find(each => each.id === id);
  const lock = revisionLock(date, { dcr, earlier }, selectToday(state));
  if (lock) throw new Error(lock);
  const revision = checked(dayRevisions.form, { ...form, date });
  if (calls.length && !revision.half)
    throw new Error('This day has calls, so only half of it can be changed.');
  const submitted = { id, state: 'submitted', comment: null, deleted: false };
  await dispatch(
    saveRecords([
      ['dayRevisions', { ...revision, ...submitted }],
      ...(revision.half ? changesToHalve(state, day) : []),
    ]),
  );
};

export const withdrawRevision = id =>
  saveRecord('dayRevisions', { id, deleted: true });

// For a day that was emptied after an unlock.
export const settleAsNotWorked = date => async dispatch => {
  if (!dispatch(readDay(date)).emptied)
    throw new Error('This day has something to report. Close it instead.');
  await dispatch(closeDay(date, { km: 0 }));
};

export const requestUnlock =
  (date, reason) =>
  async (dispatch, getState, { device }) => {
    if (date > dispatch(readClock()).today) throw new Error(NOT_YET);
    const request = checked(unlockRequests.schema, {
      id: device.newId(),
      date,
      reason,
    });
    await dispatch(
      saveRecord('unlockRequests', { ...request, state: 'requested' }),
    );
  };
