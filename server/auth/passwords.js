import { hash, verify } from '@node-rs/argon2';
import once from 'lodash/once.js';
import { audit } from '../audit.js';
import { Problem } from '../errors.js';
import { newToken } from './tokens.js';

export const hashPassword = password => hash(password.normalize());

const decoyHash = once(() => hashPassword(newToken()));

// An unknown account takes as long as a wrong password.
export const passwordMatches = async (passwordHash, password) =>
  verify(passwordHash ?? (await decoyHash()), password.normalize());

// These need the system role.
export function endSessions(tx, userId, keptSessionId = null) {
  tx.send('select lock_sessions($1)', [userId]);
  tx.send(
    'delete from tokens where user_id = $1 and session_id is distinct from $2',
    [userId, keptSessionId],
  );
}

export function storePassword(tx, userId, passwordHash, keptSessionId = null) {
  endSessions(tx, userId, keptSessionId);
  tx.send(
    `insert into credentials as c (user_id, password_hash, changed_at) values ($1, $2, app_now())
     on conflict (user_id) do update set password_hash = $2, changed_at = later_than(c.changed_at)`,
    [userId, passwordHash],
  );
  tx.send(
    'update sign_ins set password_replaced = true where user_id = $1 and session_id is distinct from $2',
    [userId, keptSessionId],
  );
  tx.send(
    'delete from sign_in_failures where email = (select email from users where id = $1)',
    [userId],
  );
}

export const resetPassword = (database, { email, passwordHash }) =>
  database.asSystem(async tx => {
    const user = await tx.row('select id from users where email = $1', [email]);
    if (!user) throw new Problem(`No user has the e-mail ${email}.`);
    storePassword(tx, user.id, passwordHash);
    audit(tx, 'user.change', { id: user.id, passwordReset: true });
  });
