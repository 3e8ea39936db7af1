import { syncChanged } from '../Redux/syncSlice.js';
import { followDate } from './ClockController.js';
import { showSignIn } from './Session/leave.js';
import { openVault } from './Session/vault.js';
import { enterSession, unreadable } from './SessionController.js';
import { followSessionStatus } from './SessionStatusController.js';
import { syncSoon } from './SyncController.js';

const DATE_CHECK_MS = 20_000;
// A weak signal fails a sync without ever counting as offline.
const RETRY_MS = 5 * 60_000;

const catchUp =
  () =>
  (dispatch, getState, { device }) => {
    dispatch(syncSoon(0));
    if (!device.manualSync) dispatch(followSessionStatus());
  };

function watchDevice(dispatch, device) {
  const dateTimer = setInterval(() => dispatch(followDate()), DATE_CHECK_MS);
  const retryTimer = setInterval(() => dispatch(catchUp()), RETRY_MS);
  const stops = [
    () => [dateTimer, retryTimer].forEach(timer => clearInterval(timer)),
    device.watchNetwork(({ online, wifi }) => {
      dispatch(syncChanged({ online, wifi }));
      if (online) dispatch(catchUp());
    }),
    device.watchForeground(() => {
      dispatch(followDate());
      dispatch(catchUp());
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
  await dispatch(
    services.vault.read().signedIn ? enterSession() : showSignIn(),
  );
  dispatch(catchUp());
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
