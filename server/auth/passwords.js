import { hash, verify } from '@node-rs/argon2';
import once from 'lodash/once.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { Problem } from '../errors.js';
import { newToken } from './tokens.js';

export const hashPassword = password => hash(password.normalize());

const decoyHash = once(() => hashPassword(newToken()));

// An unknown account takes as long as a wrong password.
export const passwordMatches = async (passwordHash, password) =>
  verify(passwordHash ?? (await decoyHash()), password.normalize());

// These need the system role.
export function endSessions(tx, userId, keptSessionId = null) {
  tx.send(sql`select lock_sessions(${userId})`);
  tx.send(
    sql`delete from tokens where user_id = ${userId} and session_id is distinct from ${keptSessionId}`,
  );
}

export const endCode = (tx, userId) =>
  tx.send(sql`delete from one_time_codes where user_id = ${userId}`);

export function storePassword(tx, userId, passwordHash, keptSessionId = null) {
  endSessions(tx, userId, keptSessionId);
  endCode(tx, userId);
  tx.send(
    sql`insert into credentials as c (user_id, password_hash, changed_at) values (${userId}, ${passwordHash}, app_now())
     on conflict (user_id) do update set password_hash = excluded.password_hash, changed_at = later_than(c.changed_at)`,
  );
  tx.send(
    sql`update sign_ins set password_replaced = true
      where user_id = ${userId} and session_id is distinct from ${keptSessionId}`,
  );
  tx.send(
    sql`delete from sign_in_failures where email = (select email from users where id = ${userId})`,
  );
}

export const resetPassword = (database, { email, passwordHash }) =>
  database.asSystem(async tx => {
    const user = await tx.row(sql`select id from users where email = ${email}`);
    if (!user) throw new Problem(`No user has the e-mail ${email}.`);
    storePassword(tx, user.id, passwordHash);
    audit(tx, 'user.change', { id: user.id, passwordReset: true });
  });
