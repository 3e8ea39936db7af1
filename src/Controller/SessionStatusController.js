// Locks the device's user out once the server says that their sign-in is revoked.
// A session that merely ended changes nothing here, and goes on working offline.
import * as AuthAPI from '../API/AuthAPI.js';
import { createClient } from '../API/client.js';
import { sessionChanged } from '../Redux/sessionSlice.js';
import { settleFormerReps, withRep } from './Session/formerReps.js';
import { closeWorkspace, lastUserOf, showSignIn } from './Session/leave.js';
import { keyOf } from './Session/vault.js';
import { matchesVerifier } from './Session/verifier.js';

// The other reasons are passwordChanged, and refused, when the server turns down the password without saying why.
const ROLE_LOST = ['deactivated', 'roleChanged'];

const ignore = () => {};

// Changes the vault, unless someone has signed in since it held `last`. Resolves to whether it did.
async function amend({ vault }, last, change) {
  let isSame;
  await vault
    .update(
      held => {
        isSame = held.signInId === last.signInId;
        return isSame && change(held);
      },
      { background: true },
    )
    .catch(ignore);
  return isSame;
}

// Drops the session and the offline verifier, and shows why.
const lockOut =
  (last, { revoked, deviceKey }) =>
  async (dispatch, getState, services) => {
    const done = await amend(services, last, held => {
      const { server, user, formerReps } = held;
      const key = deviceKey ?? keyOf(held);
      const rep = { server, id: user.id, email: user.email, deviceKey: key };
      const hasLeft = user.role === 'rep' && ROLE_LOST.includes(revoked);
      services.hashing = null;
      return {
        revoked,
        signedIn: false,
        refreshToken: null,
        verifier: null,
        deviceKey: key,
        formerReps: hasLeft ? withRep(formerReps, rep) : formerReps,
      };
    });
    if (!done) return;
    await closeWorkspace(services);
    dispatch(showSignIn());
  };

export const tidyUp = () => async (dispatch, getState, services) => {
  await settleFormerReps(services);
  if (getState().session.status === 'signedOut')
    dispatch(sessionChanged(lastUserOf(services.vault.read())));
};

// Asks the server about the last user, whose session is not working.
export const checkSessionStatus =
  () => async (dispatch, getState, services) => {
    const last = services.vault.read();
    const api = createClient({ server: last.server, device: services.device });
    const sessionStatus =
      keyOf(last) &&
      (await AuthAPI.fetchSessionStatus(api, keyOf(last)).catch(ignore));
    if (sessionStatus?.revoked && sessionStatus.revoked !== last.revoked)
      await dispatch(lockOut(last, sessionStatus));
    // They were reactivated, and sign in online as usual.
    else if (
      sessionStatus?.revoked === null &&
      ROLE_LOST.includes(last.revoked)
    )
      await amend(services, last, () => ({ revoked: null }));
    await dispatch(tidyUp());
  };

// Runs when the app starts, reconnects or comes to the foreground.
export const followSessionStatus =
  () =>
  (dispatch, getState, { vault }) => {
    const { session, sync } = getState();
    if (!vault || session.status === 'blocked') return undefined;
    const isOut = session.status === 'signedOut' || session.expired;
    return dispatch(isOut && sync.online ? checkSessionStatus() : tidyUp());
  };

// The server rejected a password. If it matches the offline verifier, offline sign-in must stop too.
export const handleRejectedPassword =
  ({ server, email, password }, { details }) =>
  async (dispatch, getState, services) => {
    const { vault } = services;
    const last = vault.read();
    const { revoked, deviceKey, repId } = details;
    const isLast =
      last.server === server &&
      (last.user.email === email || last.user.id === repId);
    if (isLast && revoked) await dispatch(lockOut(last, details));
    else if (repId) {
      const rep = { server, id: repId, email, deviceKey };
      await vault.update(({ formerReps }) => ({
        formerReps: withRep(formerReps, rep),
      }));
    }
    await dispatch(isLast && !revoked ? checkSessionStatus() : tidyUp());

    // Hashing is slow on a phone, so a mistyped password is reported without waiting for it.
    async function checkVerifier() {
      await services.hashing;
      const { verifier } = vault.read();
      if (verifier && (await matchesVerifier(password, verifier)))
        await dispatch(lockOut(last, { revoked: 'refused' }));
    }
    if (isLast)
      services.checking = Promise.resolve(services.checking)
        .then(checkVerifier)
        .catch(ignore);
  };
