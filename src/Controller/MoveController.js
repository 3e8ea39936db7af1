import { priceOrders } from '../../domain/calls/calls.js';
import { instantAt, timeIn } from '../../domain/dates/dates.js';
import { dayId } from '../../domain/records/ids.js';
import { isDeviation, plannedDay } from '../../domain/plans/plans.js';
import { selectCallLock } from '../Redux/callSelectors.js';
import { selectMovableCalls } from '../Redux/moveSelectors.js';
import {
  selectById,
  selectCalendar,
  selectList,
  selectUser,
} from '../Redux/selectors.js';
import { followDate, readClock } from './ClockController.js';
import { changesToBegin } from './DayController.js';
import { saveRecords, withdrawRecord } from './RecordController.js';

// It keeps its time of day, unless that has not come yet.
function movedCall(state, call, date, { now, timeZone }) {
  const sameHour = instantAt(date, timeIn(call.time, timeZone), timeZone);
  const time = sameHour < now ? sameHour : now;
  return {
    id: call.id,
    dcrId: dayId(selectUser(state).id, date),
    date,
    time,
    deviation: isDeviation(
      plannedDay(date, selectCalendar(state)),
      call.routeAreaId,
    ),
    ...priceOrders({ ...call, time }, selectById('products')(state)),
  };
}

// Gives refused calls of one day another date.
export const moveCalls = (ids, date) => async (dispatch, getState) => {
  dispatch(followDate());
  const state = getState();
  const lock = selectCallLock(state, date);
  if (lock) throw new Error(lock);
  const calls = selectMovableCalls(state).filter(({ id }) => ids.includes(id));
  if (calls.length < ids.length)
    throw new Error('Only a call that the server refused can be moved');

  const clock = dispatch(readClock());
  await dispatch(
    saveRecords([
      ...changesToBegin(state, date),
      ...calls.map(call => ['calls', movedCall(state, call, date, clock)]),
    ]),
  );

  // The wrong day was refused with its calls, and has nothing left to report.
  const [{ dcrId }] = calls;
  const isEmpty = !selectList('calls')(getState()).some(
    call => call.dcrId === dcrId,
  );
  if (isEmpty && getState().records.outbox.dcrs?.[dcrId]?.status === 'error')
    await dispatch(withdrawRecord('dcrs', dcrId));
};
