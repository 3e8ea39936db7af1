// Saving, deleting and restoring a rep's calls. Each rejects with the reason in words, having changed nothing.
import without from 'lodash/without.js';
import { blanksIfNotMet, buildCall } from '../../domain/calls/buildCall.js';
import { clockTime } from '../../domain/calls/callEntry.js';
import { linesOverLimit, needsReason } from '../../domain/calls/samples.js';
import { instantAt, millis, timeIn } from '../../domain/dates/dates.js';
import { dayId } from '../../domain/records/ids.js';
import calls from '../../domain/records/calls.js';
import { withUnsent } from '../Redux/outbox.js';
import { selectCallLock, selectSampleUsage } from '../Redux/callSelectors.js';
import { callDraftKey } from '../Redux/draftSelectors.js';
import {
  selectById,
  selectCalendar,
  selectRecord,
  selectUser,
} from '../Redux/selectors.js';
import { checked } from './checked.js';
import { followDate, readClock } from './ClockController.js';
import { changesToBegin } from './DayController.js';
import { saveRecord, saveRecords, withdrawRecord } from './RecordController.js';

// A watch may run a little ahead of the phone.
const LEEWAY_MS = 15 * 60_000;

const requireChangeable = (date, call) => (dispatch, getState) => {
  dispatch(followDate());
  const lock = selectCallLock(getState(), date, call);
  if (lock) throw new Error(lock);
};

// A time that was left alone keeps its seconds, and so its place among the calls of that minute.
function instantOf(date, time, before, { now, today, timeZone }) {
  const current = before?.time ?? (date === today && now);
  if (current && (time === undefined || time === timeIn(current, timeZone)))
    return current;
  const given = checked(clockTime, time ?? timeIn(now, timeZone));
  const instant = instantAt(date, given, timeZone);
  if (date === today && millis(instant) > millis(now) + LEEWAY_MS)
    throw new Error(`It is not yet ${given}. Check the time of the call.`);
  return instant;
}

const factsFor = (state, date) => ({
  date,
  calendar: selectCalendar(state),
  areasById: selectById('routeAreas')(state),
  pickedAreaIds: selectRecord(state, 'dcrs', dayId(selectUser(state).id, date))
    ?.areaIds,
  productsById: selectById('products')(state),
  refusal: message => new Error(message),
  findDoctor: id => selectRecord(state, 'outlets', id),
  findPlace(id) {
    const outlet = selectRecord(state, 'outlets', id);
    const area = selectRecord(state, 'routeAreas', outlet?.routeAreaId);
    if (!area) throw new Error('This outlet is no longer on your list.');
    return { outlet: { ...outlet, territoryId: area.territoryId }, area };
  },
});

// The reason stays only on a call that is past a yearly limit.
function overLimitReason(state, call, before) {
  const over = linesOverLimit(call.samples, selectSampleUsage(state)(call));
  if (!call.overLimitReason && needsReason(over, before?.samples)) {
    const message = `Say why ${call.outletName} gets more samples than the yearly limit.`;
    throw Object.assign(new Error(message), { field: 'overLimitReason' });
  }
  return over.length ? call.overLimitReason : null;
}

// Takes a whole call with the fields of domain/records/calls.js, except that `time` is 'HH:mm' on `date`.
// They default to now and today, and `id` to a new one. `options` are those of saveRecords. Resolves to the id.
// Each doctor in `alsoMet` gets a call of their own, which is the same but for the order.
export const saveCall =
  (given, options) =>
  async (dispatch, getState, { device }) => {
    const clock = dispatch(readClock());
    const id = given.id ?? device.newId();
    const before = selectRecord(getState(), 'calls', id);
    const date = before?.date ?? given.date ?? clock.today;
    dispatch(requireChangeable(date, before));

    const state = getState();
    const call = checked(calls.schema, {
      ...given,
      ...(given.outcome === 'notMet' ? blanksIfNotMet() : { reason: null }),
      id,
      dcrId: dayId(selectUser(state).id, date),
      time: instantOf(date, given.time, before, clock),
    });
    // The form suggests a supplier before anything is ordered.
    if (!call.orders.length) call.stockistId = null;
    const alsoMet = !before && call.outcome === 'met' ? given.alsoMet : [];
    const copies = without(alsoMet, call.outletId).map(outletId => ({
      ...call,
      id: device.newId(),
      outletId,
      orders: [],
      stockistId: null,
    }));
    const records = [call, ...copies].map(each => {
      const record = buildCall(each, before, factsFor(state, date));
      record.overLimitReason = overLimitReason(state, record, before);
      return ['calls', { ...record, baseRev: given.baseRev }];
    });

    const day = before ? [] : changesToBegin(state, date);
    await dispatch(saveRecords([...day, ...records], options));
    return id;
  };

// Resolves to whether the call was deleted, and so can be restored.
export const deleteCall = id => async (dispatch, getState) => {
  const call = selectRecord(getState(), 'calls', id);
  if (!call) return false;
  dispatch(requireChangeable(call.date, call));
  // Past the window the server would refuse to delete its copy, so only the refused change is given up.
  const stored = getState().records.rows.calls?.[id];
  const stays =
    stored && !stored.deleted && selectCallLock(getState(), call.date);
  await dispatch(
    stays
      ? withdrawRecord('calls', id)
      : saveRecord(
          'calls',
          { id, deleted: true },
          { dropDraft: callDraftKey({ callId: id }) },
        ),
  );
  return !stays;
};

export const restoreCall = id => async (dispatch, getState) => {
  const { rows, outbox } = getState().records;
  const stored = rows.calls?.[id];
  const call = withUnsent(stored, outbox.calls?.[id]);
  if (!call?.deleted) return;
  if (!call.date) throw new Error('This call can no longer be brought back.');
  // One that never reached the server is still judged by when it was first made.
  dispatch(requireChangeable(call.date, !stored && { syncState: 'error' }));
  await dispatch(saveRecord('calls', { id, deleted: false }));
};
