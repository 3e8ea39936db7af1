import { randomUUID } from 'node:crypto';
import { WRONG_CREDENTIALS } from '../../domain/accountMessages.js';
import {
  signInRequired,
  tooManyAttempts,
  wrongCredentials,
} from '../errors.js';
import { USER_FIELDS } from '../users/users.js';
import { passwordMatches } from './passwords.js';
import { hashToken, newToken } from './tokens.js';

const LIFETIMES = { access: '1 hour', refresh: '90 days' };
const RESEND_PERIOD = '14 days';
const MAX_FAILURES = 10;
const FAILURE_WINDOW = '15 minutes';
// Guesses are counted one at a time, or several could each be the tenth.
const LOCK_ACCOUNT = `select pg_advisory_xact_lock(hashtextextended('sign-in ' || $1, 0))`;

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

async function findAccount(tx, email) {
  const [blocked, account] = await Promise.all([
    tx.row(
      'select 1 from sign_in_failures where email = $1 and failures >= $2 and since > app_now() - $3::interval',
      [email, MAX_FAILURES, FAILURE_WINDOW],
    ),
    tx.row(
      `select ${USER_FIELDS}, password_hash from users join credentials on user_id = id
       where email = $1 and active for share of credentials`,
      [email],
    ),
  ]);
  if (blocked)
    throw tooManyAttempts(
      `Too many failed sign-ins. Try again in ${FAILURE_WINDOW}.`,
    );
  return account;
}

function noteFailure(tx, email) {
  tx.send(
    'delete from sign_in_failures where since <= app_now() - $1::interval',
    [FAILURE_WINDOW],
  );
  tx.send(
    `insert into sign_in_failures as f values ($1, 1, app_now())
     on conflict (email) do update set failures = f.failures + 1`,
    [email],
  );
}

// Hashing holds no connection. The account is read again afterwards, so neither a burst of
// guesses nor a password changed meanwhile slips through. Resolves to `work`'s result, or null.
export async function withPassword(database, { email, password }, work) {
  const before = await database.asSystem(tx => findAccount(tx, email));
  const matches = await passwordMatches(before?.passwordHash, password);
  return database.asSystem(async tx => {
    tx.send(LOCK_ACCOUNT, [email]);
    const { passwordHash, ...user } = (await findAccount(tx, email)) ?? {};
    if (!matches || passwordHash !== before.passwordHash) {
      noteFailure(tx, email);
      return null;
    }
    tx.send('delete from sign_in_failures where email = $1', [email]);
    return work(tx, user);
  });
}

// Calls older than a device are not believed. Soon after a restore an unknown device may be one
// that the backup never saw, with work to resend, so it counts as being as old as the backup.
const noteDevice = (tx, { userId, deviceId }) =>
  tx.send(
    `insert into devices (rep_id, id, first_seen_at)
     select $1, $2, case when restored_at > app_now() - $3::interval then restored_to else app_now() end
     from installation on conflict do nothing`,
    [userId, deviceId, RESEND_PERIOD],
  );

export async function signIn(database, { deviceId, ...credentials }) {
  const result = await withPassword(database, credentials, (tx, user) => {
    const session = {
      sessionId: randomUUID(),
      userId: user.id,
      deviceId: deviceId ?? randomUUID(),
    };
    forgetExpired(tx, user.id);
    noteDevice(tx, session);
    return {
      token: issue(tx, 'access', session),
      refreshToken: issue(tx, 'refresh', session),
      user,
    };
  });
  if (!result) throw wrongCredentials(WRONG_CREDENTIALS);
  return result;
}

// The refresh token stays the same and its life starts over, so a lost reply signs nobody out.
export async function refresh(tx, refreshToken) {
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

export const signOut = (tx, refreshToken) =>
  tx.send(
    'delete from tokens where (user_id, session_id) = (select user_id, session_id from tokens where hash = $1)',
    [hashToken(refreshToken)],
  );
