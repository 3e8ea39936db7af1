// Checks a password or code, and limits the guesses at it. Each device on which the user has signed in has
// a count of its own, so that a stranger's guesses cannot lock it out.
import { sql } from '../db/sql.js';
import { tooManyAttempts } from '../errors.js';
import { USER_FIELDS } from '../users/users.js';
import { passwordMatches } from './passwords.js';

const MAX_FAILURES = 10;
// Capped, since anyone who once had the password could have registered any number of devices.
const MAX_FAILURES_IN_ALL = 50;
const FAILURE_WINDOW = '15 minutes';
const STRANGERS = '';
// Attempts are serialised, or concurrent ones could exceed the limit.
const lockAccount = email =>
  sql`select pg_advisory_xact_lock(hashtextextended('sign-in ' || ${email}, 0))`;

// `counter` is the device's id if it is known, else STRANGERS.
async function findAccount(tx, { email, deviceId = null }) {
  const [counts, account] = await Promise.all([
    tx.rows(
      sql`select device_id, failures from sign_in_failures
        where email = ${email} and since > app_now() - ${FAILURE_WINDOW}::interval`,
    ),
    tx.row(
      sql`select ${USER_FIELDS}, password_hash,
         (select code_hash from one_time_codes c where c.user_id = u.id and expires_at > app_now()) as code_hash,
         exists (select from devices d where d.rep_id = u.id and d.id = ${deviceId})
           or exists (select from sign_ins s where s.user_id = u.id and s.device_id = ${deviceId}) as known
       from users u left join credentials on user_id = id where email = ${email}`,
    ),
  ]);
  const { passwordHash, codeHash, known, ...user } = account ?? {};
  const counter = known ? deviceId : STRANGERS;
  const own = counts.find(count => count.deviceId === counter)?.failures;
  const inAll = counts.reduce((sum, count) => sum + count.failures, 0);
  if (own >= MAX_FAILURES || inAll >= MAX_FAILURES_IN_ALL)
    throw tooManyAttempts(
      `Too many failed sign-ins. Try again in ${FAILURE_WINDOW}.`,
    );
  // Only a deactivated user's own devices are told that the account exists.
  return user.active || known
    ? { user, passwordHash, codeHash, counter }
    : { counter };
}

function noteFailure(tx, email, counter) {
  tx.send(
    sql`delete from sign_in_failures where email = ${email} and since <= app_now() - ${FAILURE_WINDOW}::interval`,
  );
  tx.send(
    sql`insert into sign_in_failures as f (email, device_id, failures, since)
      values (${email}, ${counter}, 1, app_now())
     on conflict (email, device_id) do update set failures = f.failures + 1`,
  );
}

// Hashing holds no connection. The account is read again afterwards, so neither a burst of
// guesses nor a password changed meanwhile slips through. Resolves to `work`'s result, or null.
// The user that `work` gets may be deactivated. `secret` is {key, matches}: which stored hash, and its test.
export async function withSecret(database, attempt, secret, work) {
  const { email } = attempt;
  const before = await database.asSystem(tx => findAccount(tx, attempt));
  const matches = await secret.matches(before[secret.key]);
  return database.asSystem(async tx => {
    tx.send(lockAccount(email));
    tx.send(sql`select lock_sessions(id) from users where email = ${email}`);
    const { user, counter, ...hashes } = await findAccount(tx, attempt);
    if (!matches || hashes[secret.key] !== before[secret.key]) {
      noteFailure(tx, email, counter);
      return null;
    }
    tx.send(
      sql`delete from sign_in_failures where email = ${email} and device_id = ${counter}`,
    );
    return work(tx, user);
  });
}

export function withPassword(database, attempt, work) {
  const matches = stored => passwordMatches(stored, attempt.password);
  return withSecret(database, attempt, { key: 'passwordHash', matches }, work);
}
