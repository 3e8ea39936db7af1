import * as z from 'zod';
import { windowPassed } from '../../domain/days.js';
import { dayBasis } from '../../domain/expenses.js';
import { dayId } from '../../domain/ids.js';
import { NOT_YET } from '../../domain/dayRanges.js';
import { closeFields, unlockRequestRecord } from '../../domain/records.js';
import { plannedIdsOf } from '../../domain/worklist.js';
import { selectDayOf } from '../Redux/daySelectors.js';
import { selectById, selectCalendar, selectUser } from '../Redux/selectors.js';
import { selectWorklist } from '../Redux/worklistSelectors.js';
import { checked } from './checked.js';
import { followDate, readClock } from './ClockController.js';
import { saveRecord } from './RecordController.js';
import { syncSoon } from './SyncController.js';

export const closeForm = z.object(closeFields);

// Midnight may have passed since the screen was drawn.
const readDay = date => (dispatch, getState) => {
  dispatch(followDate());
  return selectDayOf(getState())(date);
};

const dayChange = (state, date, change) => [
  'dcrs',
  { id: dayId(selectUser(state).id, date), date, ...change },
];

const saveDay = (date, change) => (dispatch, getState) =>
  dispatch(saveRecord(...dayChange(getState(), date, change)));

const plannedIdsIn = (state, day) =>
  day.dcr?.plannedOutletIds?.length
    ? day.dcr.plannedOutletIds
    : plannedIdsOf(selectWorklist(state, day));

// What to save with a new call, so that its day exists and has its planned calls fixed.
export function changesToBegin(state, date) {
  const day = selectDayOf(state)(date);
  if (day.lock || day.dcr?.plannedOutletIds?.length) return [];
  const plannedOutletIds = plannedIdsIn(state, day);
  if (plannedOutletIds.length)
    return [dayChange(state, date, { plannedOutletIds })];
  return day.dcr ? [] : [dayChange(state, date)];
}

// For a day with no plan. Its planned calls become those of the picked areas.
export const pickAreas = (date, areaIds) => async (dispatch, getState) => {
  const day = dispatch(readDay(date));
  if (day.lock) throw new Error(day.lock);
  const plannedOutletIds = plannedIdsIn(getState(), {
    ...day,
    areaIds,
    dcr: undefined,
  });
  await dispatch(saveDay(date, { areaIds, plannedOutletIds }));
};

// {category, suggestedKm} as the server will work them out.
export const selectBasis = (state, { date, calls }) =>
  dayBasis(date, {
    ...selectCalendar(state),
    calls,
    areasById: selectById('routeAreas')(state),
  });

export const closeDay = (date, form) => async (dispatch, getState) => {
  const day = dispatch(readDay(date));
  if (day.closeLock) throw new Error(day.closeLock);
  const { km, remarks } = checked(closeForm, form);
  const { now, today } = dispatch(readClock());
  const { late, closedAt, unlockCount = 0 } = day.dcr ?? {};
  await dispatch(
    saveDay(date, {
      ...selectBasis(getState(), day),
      state: 'closed',
      km,
      remarks: remarks ?? '',
      closedAt: now,
      unlockCount,
      plannedOutletIds: plannedIdsIn(getState(), day),
      late: Boolean(late) || (!closedAt && windowPassed(date, today)),
    }),
  );
  // The phone is put away next, and a close that waits until Monday arrives late.
  dispatch(syncSoon(0));
};

export const requestUnlock =
  (date, reason) =>
  async (dispatch, getState, { device }) => {
    if (date > dispatch(readClock()).today) throw new Error(NOT_YET);
    const request = checked(unlockRequestRecord, {
      id: device.newId(),
      date,
      reason,
    });
    await dispatch(
      saveRecord('unlockRequests', { ...request, state: 'requested' }),
    );
  };
