import isEqual from 'lodash/isEqual.js';
import { selectUser } from '../Redux/selectors.js';
import { sessionChanged } from '../Redux/sessionSlice.js';
import { syncChanged } from '../Redux/syncSlice.js';
import { refreshAssets } from './AssetController.js';
import { followDate } from './ClockController.js';
import { pullChanges } from './Sync/pullChanges.js';
import { pushUnsent } from './Sync/pushUnsent.js';

const AFTER_SAVE_MS = 2_000;

async function exchange(context) {
  await pushUnsent(context).catch(error => {
    if (error.code !== 'restored') throw error;
  });
  const pulled = await pullChanges(context);
  if (pulled.reset !== 'restore') return pulled;
  await pushUnsent(context);
  return pullChanges(context);
}

async function runOnce(dispatch, getState, services, workspace) {
  const { api, device } = services;
  const isCurrent = () => services.workspace === workspace;
  // Another user may sign in while a request is under way, and must not be mixed up with this one.
  const ownState = () => {
    if (!isCurrent()) throw new Error('You are signed out');
    return getState();
  };
  let error = null;
  if (isCurrent()) dispatch(syncChanged({ running: true }));
  try {
    const { user } = await exchange({
      api,
      workspace,
      device,
      getState: ownState,
    });
    dispatch(followDate());
    if (!isEqual(user, selectUser(ownState()))) {
      dispatch(sessionChanged({ user }));
      await services.vault.update({ user });
    }
  } catch (failure) {
    error = failure.message;
  }
  if (isCurrent()) dispatch(syncChanged({ running: false, error }));
  if (!error) dispatch(refreshAssets());
  return !error;
}

// Push, then pull, one sync at a time. Resolves to whether it got through; a failure is in `sync.error`.
export const syncNow = () => (dispatch, getState, services) => {
  const { workspace } = services;
  if (!workspace) return Promise.resolve(false);
  clearTimeout(services.syncTimer);
  // Whoever asks during a sync shares the next one, which will see their work.
  workspace.nextSync ??= Promise.resolve(workspace.lastSync).then(() => {
    workspace.nextSync = null;
    return (workspace.lastSync = runOnce(
      dispatch,
      getState,
      services,
      workspace,
    ));
  });
  return workspace.nextSync;
};

// For automatic syncs: on reconnecting, coming to the foreground or saving. `device.manualSync` turns them off.
export const syncSoon =
  (delayMs = AFTER_SAVE_MS) =>
  (dispatch, getState, services) => {
    if (services.device.manualSync || !services.workspace) return;
    clearTimeout(services.syncTimer);
    services.syncTimer = setTimeout(() => {
      const { sync, session } = getState();
      if (sync.online && !session.expired) dispatch(syncNow());
    }, delayMs);
  };
