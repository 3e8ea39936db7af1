import { hasJumped, setClock } from '../../domain/dates/clock.js';
import { dateIn, instantAt, millis } from '../../domain/dates/dates.js';
import { selectSettings, selectToday } from '../Redux/selectors.js';
import { syncChanged } from '../Redux/syncSlice.js';

export const readingOf = device => ({
  wall: device.now(),
  uptime: device.uptime(),
});

// {now, today, timeZone}. Now is the device's time with its offset, and never earlier than the last
// server time seen. Today is the company's.
export const readClock =
  () =>
  (dispatch, getState, { device }) => {
    const state = getState();
    const { clock, serverTime } = state.sync;
    const { timeZone } = selectSettings(state);
    const ms = Math.max(
      device.now() + (clock?.offset ?? 0),
      Date.parse(serverTime) || 0,
    );
    return {
      now: new Date(ms).toISOString(),
      today: dateIn(ms, timeZone),
      timeZone,
    };
  };

export const followDate =
  () =>
  (dispatch, getState, { device }) => {
    const { today } = dispatch(readClock());
    const { sync } = getState();
    const dateInDoubt = hasJumped(sync.clock, readingOf(device));
    if (today !== selectToday(getState()) || dateInDoubt !== sync.dateInDoubt)
      dispatch(syncChanged({ today, dateInDoubt }));
  };

// The clock to store with new work, against which the next jump is noticed. Refuses after a jump.
export const trustedClock =
  () =>
  (dispatch, getState, { device }) => {
    dispatch(followDate());
    const { clock, dateInDoubt } = getState().sync;
    if (dateInDoubt) throw new Error('Confirm today’s date first, or sync.');
    return { offset: 0, ...clock, ...readingOf(device) };
  };

// Stores the company's date and time ('HH:mm') as the rep confirmed them, until the next sync.
export const confirmDate =
  (date, time) =>
  async (dispatch, getState, { device, workspace }) => {
    const { serverTime } = getState().sync;
    const { timeZone } = selectSettings(getState());
    const synced = serverTime && dateIn(serverTime, timeZone);
    if (date < synced)
      throw new Error('That is before this device’s last sync');
    const given = millis(instantAt(date, time, timeZone));
    const clock = setClock(readingOf(device), given);
    await workspace.commit(() => ({ progress: { clock } }));
    dispatch(followDate());
  };
