import { WRONG_CREDENTIALS } from '../../domain/accountMessages.js';
import * as AuthAPI from '../API/AuthAPI.js';
import { ApiError, createClient } from '../API/client.js';
import {
  blocked,
  sessionChanged,
  signedIn,
  signedOut,
} from '../Redux/sessionSlice.js';
import { followDate } from './ClockController.js';
import { refreshDirectory } from './DirectoryController.js';
import { makeVerifier, matchesVerifier } from './Session/verifier.js';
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
    if (services.api === api) await vault.update({ refreshToken });
    return session.token;
  }

  function onExpired() {
    password = null;
    if (services.api === api) dispatch(sessionChanged({ expired: true }));
  }

  const api = createClient({ server, device, token, renew, onExpired });
  services.api = api;
}

async function closeWorkspace(services) {
  const { workspace } = services;
  clearTimeout(services.syncTimer);
  services.workspace = null;
  await workspace?.close();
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
    dispatch(followDate());
    dispatch(signedIn({ user, server }));
    if (user.role === 'rep') dispatch(syncSoon(0));
    // A screen that needs the directory asks again, and shows the failure.
    else dispatch(refreshDirectory()).catch(ignore);
  };

export const showSignIn = () => (dispatch, getState, services) => {
  const { device, vault } = services;
  const { server, user } = vault.read();
  services.api = createClient({ server: device.defaultServer, device });
  dispatch(
    signedOut({
      server: device.defaultServer ?? server ?? '',
      lastEmail: user?.email ?? '',
    }),
  );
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
  await services.hashing;
  const last = services.vault.read();
  if (last.server !== server || last.user?.email !== email || !last.verifier) {
    throw new Error(
      `${failure.message} Without a connection, only the last user of this device can sign in.`,
    );
  }
  if (!(await matchesVerifier(password, last.verifier)))
    throw new Error(WRONG_CREDENTIALS);
  await services.vault.update({ signedIn: true });
  await dispatch(enterSession({ password }));
}

// `server` is an origin such as https://crm.example.com. Rejects with a message for the form.
// It also serves to sign in again after a session has expired.
export const signIn =
  ({ server: address, email: typedEmail, password }) =>
  async (dispatch, getState, services) => {
    const { device, vault } = services;
    const server = address ?? device.defaultServer;
    const email = typedEmail.trim().toLowerCase();
    const { deviceId } = vault.read();
    let session;
    try {
      session = await AuthAPI.logIn(createClient({ server, device }), {
        email,
        password,
        deviceId,
      });
    } catch (error) {
      if (error.status < 500 || getState().session.expired) throw error;
      return signInOffline(
        dispatch,
        services,
        { server, email, password },
        error,
      );
    }
    const { token, refreshToken, user } = session;
    services.hashing = null;
    await vault.update({
      server,
      user,
      refreshToken,
      verifier: null,
      signedIn: true,
    });
    await dispatch(enterSession({ token }));
    dispatch(rememberPassword(password));
  };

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
  passwords =>
  async (dispatch, getState, { api }) => {
    await AuthAPI.changePassword(api, passwords);
    dispatch(rememberPassword(passwords.password));
  };
