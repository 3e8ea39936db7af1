import { WRONG_CREDENTIALS } from '../../domain/accounts/accountMessages.js';
import * as AuthAPI from '../API/AuthAPI.js';
import { ApiError, createClient } from '../API/client.js';
import { blocked, sessionChanged, signedIn } from '../Redux/sessionSlice.js';
import { followDate } from './ClockController.js';
import { refreshDirectory } from './DirectoryController.js';
import { withoutRep, withRep } from './Session/formerReps.js';
import { closeWorkspace, showSignIn } from './Session/leave.js';
import { keyOf } from './Session/vault.js';
import { makeVerifier, matchesVerifier } from './Session/verifier.js';
import {
  checkSessionStatus,
  handleRejectedPassword,
  tidyUp,
} from './SessionStatusController.js';
import { openWorkspace } from './Sync/workspace.js';
import { syncSoon } from './SyncController.js';

const ignore = () => {};

export const unreadable = error =>
  blocked(
    `The data on this device could not be read. Nothing was changed or deleted. ${error.message}.`,
  );

// `password` is held in memory after an offline sign-in, to get a session once there is a network.
function connect(dispatch, services, { token, password }) {
  const { device, vault } = services;
  const { server, user, deviceId } = vault.read();
  let { refreshToken } = vault.read();

  async function renew(api) {
    if (refreshToken) return (await AuthAPI.refresh(api, refreshToken)).token;
    // Tried only until it is refused, so that it cannot lock the account.
    const session =
      password &&
      (await AuthAPI.logIn(api, { email: user.email, password, deviceId }));
    if (session?.user?.id !== user.id)
      throw new ApiError('Your session has ended. Sign in again.', {
        status: 401,
      });
    ({ refreshToken } = session);
    password = null;
    if (services.api === api)
      await vault.update({
        refreshToken,
        deviceKey: session.deviceKey,
        signInId: device.newId(),
      });
    return session.token;
  }

  async function onExpired(error) {
    const refused = password &&
      error.code === 'wrongCredentials' && {
        server,
        email: user.email,
        password,
      };
    password = null;
    if (services.api !== api) return;
    await dispatch(
      refused ? handleRejectedPassword(refused, error) : checkSessionStatus(),
    );
    if (refused) await services.checking;
    if (services.api === api) dispatch(sessionChanged({ expired: true }));
  }

  const api = createClient({ server, device, token, renew, onExpired });
  services.api = api;
}

// Opens the session that the vault holds.
export const enterSession =
  (secrets = {}) =>
  async (dispatch, getState, services) => {
    const { device, vault } = services;
    const { server, user } = vault.read();
    await closeWorkspace(services);
    connect(dispatch, services, secrets);

    if (user.role === 'rep') {
      if (!(await device.claimStorage())) {
        return dispatch(
          blocked(
            'Pharma CRM is open in another tab. Carry on there, or close that tab and try again.',
          ),
        );
      }
      try {
        services.workspace = await openWorkspace({
          device,
          server,
          userId: user.id,
          dispatch,
        });
      } catch (error) {
        return dispatch(unreadable(error));
      }
    }
    // The sign-in was revoked while the storage was read.
    if (!vault.read().signedIn) {
      await closeWorkspace(services);
      return dispatch(showSignIn());
    }
    dispatch(followDate());
    dispatch(signedIn({ user, server }));
    if (user.role === 'rep') dispatch(syncSoon(0));
    // A screen that needs the directory asks again, and shows the failure.
    else dispatch(refreshDirectory()).catch(ignore);
  };

// Hashing is slow on a phone, so it runs beside the session rather than before it.
const rememberPassword = password => (dispatch, getState, services) => {
  const { device, vault } = services;
  const hashing = makeVerifier(password, device.newId(), device.hashCost)
    .then(
      verifier => services.hashing === hashing && vault.update({ verifier }),
    )
    .catch(ignore);
  services.hashing = hashing;
};

async function signInOffline(
  dispatch,
  services,
  { server, email, password },
  failure,
) {
  const { vault } = services;
  await Promise.all([services.hashing, services.checking]);
  const last = vault.read();
  const isLast = last.server === server && last.user?.email === email;
  const needsNetwork = () =>
    new Error(
      isLast
        ? `${failure.message} This sign-in needs a connection.`
        : `${failure.message} Without a connection, only the last user of this device can sign in.`,
    );
  if (!isLast || !last.verifier) throw needsNetwork();
  if (!(await matchesVerifier(password, last.verifier)))
    throw new Error(WRONG_CREDENTIALS);
  await vault.update(({ verifier }) => {
    // It may have been revoked while the hash was worked out.
    if (!verifier) throw needsNetwork();
    return { signedIn: true };
  });
  await dispatch(enterSession({ password }));
}

// The device's last rep becomes a former one, unless it is they who sign in, and still as a rep.
function formerRepsAfter(last, server, { user, deviceKey }) {
  let { formerReps } = last;
  if (last.user?.role === 'rep') {
    const { id, email } = last.user;
    formerReps = withRep(formerReps, {
      server: last.server,
      id,
      email,
      deviceKey: keyOf(last),
    });
  }
  const self = { server, id: user.id, deviceKey };
  const others = withoutRep(formerReps, self);
  const wasRep = others.length < formerReps.length;
  return wasRep && user.role !== 'rep' ? withRep(formerReps, self) : others;
}

// `server` is an origin such as https://crm.example.com. Rejects with a message for the form.
// It also serves to sign in again after a session has expired.
export const signIn =
  ({ server: address, email: typedEmail, password }) =>
  async (dispatch, getState, services) => {
    const { device, vault } = services;
    const server = address ?? device.defaultServer;
    const email = typedEmail.trim().toLowerCase();
    const attempt = { server, email, password };
    const { deviceId, formerReps } = vault.read();
    // A rep who is back must not send again what an admin has discarded.
    if (formerReps.some(rep => rep.email === email && rep.unsent))
      await dispatch(tidyUp());
    let session;
    try {
      session = await AuthAPI.logIn(createClient({ server, device }), {
        email,
        password,
        deviceId,
      });
    } catch (error) {
      if (error.code === 'wrongCredentials')
        await dispatch(handleRejectedPassword(attempt, error));
      if (error.status < 500 || getState().session.expired) throw error;
      return signInOffline(dispatch, services, attempt, error);
    }
    const { token, refreshToken, deviceKey, user } = session;
    services.hashing = null;
    await vault.update(last => ({
      server,
      user,
      signInId: device.newId(),
      refreshToken,
      deviceKey,
      verifier: null,
      signedIn: true,
      revoked: null,
      formerReps: formerRepsAfter(last, server, session),
    }));
    await dispatch(enterSession({ token }));
    dispatch(rememberPassword(password));
    dispatch(tidyUp());
  };

export const redeemCode =
  ({ server, ...use }) =>
  (dispatch, getState, { device, vault }) =>
    AuthAPI.redeemCode(createClient({ server, device }), {
      ...use,
      deviceId: vault.read().deviceId,
    });

// Unsent work stays in storage, and goes when its user next signs in.
export const signOut = () => async (dispatch, getState, services) => {
  const { api, vault } = services;
  const { refreshToken } = vault.read();
  await vault.update({ refreshToken: null, signedIn: false });
  await closeWorkspace(services);
  dispatch(showSignIn());
  if (refreshToken) AuthAPI.logOut(api, refreshToken).catch(ignore);
};

export const changePassword =
  passwords => async (dispatch, getState, services) => {
    await AuthAPI.changePassword(services.api, passwords);
    services.hashing = null;
    await services.vault.update({ verifier: null });
    dispatch(rememberPassword(passwords.password));
  };
