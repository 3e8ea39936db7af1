import { randomUUID } from 'node:crypto';
import {
  DEACTIVATED,
  WRONG_CREDENTIALS,
} from '../../domain/accounts/accountMessages.js';
import { sql } from '../db/sql.js';
import { signInRequired, wrongCredentials } from '../errors.js';
import { withPassword } from './attempts.js';
import { noteSignIn } from './signIns.js';
import { hashToken, newToken } from './tokens.js';

const LIFETIMES = { access: '1 hour', refresh: '90 days' };
const RESEND_PERIOD = '14 days';
const lockSession = refreshToken =>
  sql`select lock_sessions(user_id) from tokens where hash = ${hashToken(refreshToken)}`;

function issue(tx, kind, { sessionId, userId, deviceId }) {
  const token = newToken();
  tx.send(
    sql`insert into tokens
     values (${hashToken(token)}, ${kind}, ${sessionId}, ${userId}, ${deviceId}, app_now() + ${LIFETIMES[kind]}::interval)`,
  );
  return token;
}

const forgetExpired = (tx, userId) =>
  tx.send(
    sql`delete from tokens where user_id = ${userId} and expires_at < app_now()`,
  );

// A device cannot backdate calls to before its first sign-in. Soon after a restore an unknown device may be
// one that the backup missed, with work to resend, so its first sign-in is dated to the backup.
export const noteDevice = (tx, { userId, deviceId }) =>
  tx.send(
    sql`insert into devices (rep_id, id, first_seen_at)
     select ${userId}, ${deviceId},
       case when restored_at > app_now() - ${RESEND_PERIOD}::interval then restored_to else app_now() end
     from installation on conflict do nothing`,
  );

// A reactivated rep's device syncs its handed-over work itself, unless an admin has decided on it.
// What arrived before a restore goes on waiting, since the phone may no longer hold it.
const supersedeWork = (repId, deviceId) => sql`
  update unsent_work set superseded = true, state = case
    when state = 'waiting' and not exists (select from installation where restored_at > received_at)
    then 'returned' else state end
  where rep_id = ${repId} and device_id = ${deviceId} and not superseded`;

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
  if (user.role === 'rep') tx.send(supersedeWork(user.id, deviceId));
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

// The refresh token is extended and not rotated, so a lost reply signs nobody out.
export async function refresh(tx, refreshToken) {
  tx.send(lockSession(refreshToken));
  const session = await tx.row(
    sql`update tokens set expires_at = app_now() + ${LIFETIMES.refresh}::interval
     where hash = ${hashToken(refreshToken)} and kind = 'refresh' and expires_at > app_now()
       and (select active from users where id = user_id)
     returning session_id, user_id, device_id`,
  );
  if (!session) throw signInRequired();
  forgetExpired(tx, session.userId);
  return { token: issue(tx, 'access', session), refreshToken };
}

export function signOut(tx, refreshToken) {
  tx.send(lockSession(refreshToken));
  tx.send(
    sql`delete from tokens where (user_id, session_id) = (select user_id, session_id from tokens
      where hash = ${hashToken(refreshToken)})`,
  );
}
