import { dateIn } from '../../domain/dates.js';
import { selectSettings, selectToday } from '../Redux/selectors.js';
import { syncChanged } from '../Redux/syncSlice.js';

// {now, today, timeZone}. Now is never earlier than the last server time seen, and today is the company's.
export const readClock =
  () =>
  (dispatch, getState, { device }) => {
    const state = getState();
    const { timeZone } = selectSettings(state);
    const ms = Math.max(device.now(), Date.parse(state.sync.serverTime) || 0);
    return {
      now: new Date(ms).toISOString(),
      today: dateIn(ms, timeZone),
      timeZone,
    };
  };

export const followDate = () => (dispatch, getState) => {
  const { today } = dispatch(readClock());
  if (today !== selectToday(getState())) dispatch(syncChanged({ today }));
};
