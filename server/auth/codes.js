// One-time codes, with which users choose their own password.
import { randomInt } from 'node:crypto';
import times from 'lodash/times.js';
import { CODE_DAYS, plainCode } from '../../domain/accounts/codes.js';
import { audit } from '../audit.js';
import { alphabetical, sql } from '../db/sql.js';
import { notFound, wrongCredentials } from '../errors.js';
import { repsUnder } from '../users/postings.js';
import { lockUsers } from '../users/users.js';
import { withSecret } from './attempts.js';
import { hashPassword, storePassword } from './passwords.js';
import { hashToken } from './tokens.js';

// Without 0, 1, I and O, which are misread. Sixteen make 80 bits, enough for a fast hash.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const newGroup = () =>
  times(4, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
const newCode = () => times(4, newGroup).join('-');
const hashCode = (email, code) => hashToken(`${email} ${plainCode(code)}`);

// Each code replaces the user's last. Their password holds until the code is used.
export async function issueCodes(tx, issuer, userIds) {
  const ids = [...new Set(userIds)];
  lockUsers(tx);
  const issued = await tx.asSystem(async () => {
    const users = await tx.rows(
      sql`select u.id as user_id, u.name, u.email, u.employee_code, u.mobile, m.name as manager_name
        from users u left join users m on m.id = u.manager_id
        where u.id = any (${ids}) and u.active and ${issuer.role === 'admin' ? sql`true` : repsUnder(issuer.id)}
        order by ${alphabetical(sql`u.name`)}, u.id`,
    );
    if (users.length < ids.length)
      throw notFound('There is no such active user in your team');
    const codes = users.map(user => ({ ...user, code: newCode() }));
    const hashes = codes.map(({ email, code }) => hashCode(email, code));
    tx.send(sql`select lock_sessions(id) from unnest(${ids}::uuid[]) id`);
    tx.send(
      sql`delete from sign_in_failures where email = any (${users.map(user => user.email)})`,
    );
    const { expiresAt } = await tx.row(
      sql`insert into one_time_codes
        select *, app_now() + make_interval(days => ${CODE_DAYS})
        from unnest(${users.map(user => user.userId)}::uuid[], ${hashes}::text[])
        on conflict (user_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at
        returning iso(expires_at) as expires_at`,
    );
    return { expiresAt, codes };
  });
  audit(tx, 'oneTimeCode.issued', { userIds: ids });
  return issued;
}

export async function redeemCode(database, { code, password, ...attempt }) {
  const passwordHash = await hashPassword(password);
  const secret = {
    key: 'codeHash',
    matches: stored => stored === hashCode(attempt.email, code),
  };
  const used = await withSecret(database, attempt, secret, (tx, user) => {
    if (!user.active) return false;
    storePassword(tx, user.id, passwordHash);
    audit(tx, 'oneTimeCode.used', { id: user.id });
    return true;
  });
  if (!used)
    throw wrongCredentials(
      `Incorrect e-mail or code. A code works once, for ${CODE_DAYS} days. Your manager or admin can give you a new one.`,
    );
}
