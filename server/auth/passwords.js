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
export const endSessions = (tx, userId, keptSessionId = null) =>
  tx.send(
    'delete from tokens where user_id = $1 and session_id is distinct from $2',
    [userId, keptSessionId],
  );

export function storePassword(tx, userId, passwordHash, keptSessionId) {
  tx.send(
    `insert into credentials values ($1, $2)
     on conflict (user_id) do update set password_hash = excluded.password_hash`,
    [userId, passwordHash],
  );
  tx.send(
    'delete from sign_in_failures where email = (select email from users where id = $1)',
    [userId],
  );
  endSessions(tx, userId, keptSessionId);
}

export const resetPassword = (database, { email, passwordHash }) =>
  database.asSystem(async tx => {
    const user = await tx.row('select id from users where email = $1', [email]);
    if (!user) throw new Problem(`No user has the e-mail ${email}.`);
    storePassword(tx, user.id, passwordHash);
    audit(tx, 'user.change', { id: user.id, passwordReset: true });
  });
