import { randomUUID } from 'node:crypto';
import {
  DEACTIVATED,
  WRONG_CREDENTIALS,
} from '../../domain/accounts/accountMessages.js';
import { signInRequired, wrongCredentials } from '../errors.js';
import { withPassword } from './attempts.js';
import { noteSignIn } from './signIns.js';
import { hashToken, newToken } from './tokens.js';

const LIFETIMES = { access: '1 hour', refresh: '90 days' };
const RESEND_PERIOD = '14 days';
const LOCK_SESSION =
  'select lock_sessions(user_id) from tokens where hash = $1';

function issue(tx, kind, { sessionId, userId, deviceId }) {
  const token = newToken();
  tx.send(
    'insert into tokens values ($1, $2, $3, $4, $5, app_now() + $6::interval)',
    [hashToken(token), kind, sessionId, userId, deviceId, LIFETIMES[kind]],
  );
  return token;
}

const forgetExpired = (tx, userId) =>
  tx.send('delete from tokens where user_id = $1 and expires_at < app_now()', [
    userId,
  ]);

// Calls older than a device are not believed. Soon after a restore an unknown device may be one
// that the backup never saw, with work to resend, so it counts as being as old as the backup.
export const noteDevice = (tx, { userId, deviceId }) =>
  tx.send(
    `insert into devices (rep_id, id, first_seen_at)
     select $1, $2, case when restored_at > app_now() - $3::interval then restored_to else app_now() end
     from installation on conflict do nothing`,
    [userId, deviceId, RESEND_PERIOD],
  );

// A rep who is back sends what they had handed over from this device, unless it was decided on.
const SUPERSEDE = `
  update unsent_work set superseded = true, state = case state when 'waiting' then 'returned' else state end
  where rep_id = $1 and device_id = $2 and not superseded`;

function beginSession(tx, user, deviceId) {
  const session = { sessionId: randomUUID(), userId: user.id, deviceId };
  if (!user.active) {
    return {
      deviceKey: noteSignIn(tx, { ...session, user }),
      repId: user.role === 'rep' ? user.id : undefined,
    };
  }
  forgetExpired(tx, user.id);
  noteDevice(tx, session);
  if (user.role === 'rep') tx.send(SUPERSEDE, [user.id, deviceId]);
  const refreshToken = issue(tx, 'refresh', session);
  return {
    token: issue(tx, 'access', session),
    refreshToken,
    deviceKey: noteSignIn(tx, { ...session, user, refreshToken }),
    user,
  };
}

export async function signIn(database, attempt) {
  const result = await withPassword(database, attempt, (tx, user) =>
    beginSession(tx, user, attempt.deviceId ?? randomUUID()),
  );
  if (!result) throw wrongCredentials(WRONG_CREDENTIALS);
  if (!result.token)
    throw wrongCredentials(DEACTIVATED, { ...result, revoked: 'deactivated' });
  return result;
}

// The refresh token stays the same and its life starts over, so a lost reply signs nobody out.
export async function refresh(tx, refreshToken) {
  tx.send(LOCK_SESSION, [hashToken(refreshToken)]);
  const session = await tx.row(
    `update tokens set expires_at = app_now() + $2::interval
     where hash = $1 and kind = 'refresh' and expires_at > app_now()
       and (select active from users where id = user_id)
     returning session_id, user_id, device_id`,
    [hashToken(refreshToken), LIFETIMES.refresh],
  );
  if (!session) throw signInRequired();
  forgetExpired(tx, session.userId);
  return { token: issue(tx, 'access', session), refreshToken };
}

export function signOut(tx, refreshToken) {
  tx.send(LOCK_SESSION, [hashToken(refreshToken)]);
  tx.send(
    'delete from tokens where (user_id, session_id) = (select user_id, session_id from tokens where hash = $1)',
    [hashToken(refreshToken)],
  );
}
