import { syncChanged } from '../Redux/syncSlice.js';
import { followDate } from './ClockController.js';
import { openVault } from './Session/vault.js';
import { enterSession, showSignIn, unreadable } from './SessionController.js';
import { syncSoon } from './SyncController.js';

const DATE_CHECK_MS = 20_000;
// A weak signal fails a sync without ever counting as offline.
const RETRY_MS = 5 * 60_000;

function watchDevice(dispatch, device) {
  const dateTimer = setInterval(() => dispatch(followDate()), DATE_CHECK_MS);
  const retryTimer = setInterval(() => dispatch(syncSoon(0)), RETRY_MS);
  const stops = [
    () => [dateTimer, retryTimer].forEach(timer => clearInterval(timer)),
    device.watchNetwork(({ online, wifi }) => {
      dispatch(syncChanged({ online, wifi }));
      if (online) dispatch(syncSoon(0));
    }),
    device.watchForeground(() => {
      dispatch(followDate());
      dispatch(syncSoon(0));
    }),
  ];
  return () => stops.forEach(stop => stop());
}

export const startApp = () => async (dispatch, getState, services) => {
  services.stopWatching ??= watchDevice(dispatch, services.device);
  dispatch(followDate());
  try {
    services.vault = await openVault(services.device);
  } catch (error) {
    return dispatch(unreadable(error));
  }
  return dispatch(
    services.vault.read().signedIn ? enterSession() : showSignIn(),
  );
};

// Resolves once storage has every change made so far.
export const finishWrites =
  () =>
  (dispatch, getState, { workspace }) =>
    workspace?.commit(() => ({}));

export const stopApp = () => (dispatch, getState, services) => {
  services.stopWatching?.();
  services.stopWatching = null;
  clearTimeout(services.syncTimer);
};
