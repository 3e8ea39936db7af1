import { randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { audit } from '../audit.js';
import { endCode, endSessions, storePassword } from '../auth/passwords.js';
import { alphabetical, sql } from '../db/sql.js';
import { conflict, invalid, notFound } from '../errors.js';
import {
  checkDates,
  checkPastManagers,
  repsUnder,
  WAS_REP,
} from './postings.js';

export const USER_FIELDS = sql`id, email, name, role, manager_id, territory_ids, active, joined_on, left_on,
  employee_code, mobile, hired_on`;

// For admins only: it reads as the system, which alone sees who has a password.
export const listUsers = tx =>
  tx.asSystem(() =>
    tx.rows(sql`
    select ${USER_FIELDS}, last_sync_at, id in (select user_id from credentials) as has_password,
      id in (select user_id from one_time_codes where expires_at > app_now()) as has_code
    from users
    left join (select rep_id, max(last_sync_at) as last_sync_at from devices group by rep_id) d on rep_id = id
    order by ${alphabetical(sql`name`)}, id`),
  );

// A rep, or someone who has been one.
export async function requireRep(tx, repId) {
  const rep = await tx.row(
    sql`select ${USER_FIELDS} from users where id = ${repId} and ${WAS_REP}`,
  );
  if (!rep) throw invalid('There is no such rep');
  return rep;
}

// One change at a time, or two admins could remove each other, or two managers form a loop.
export const lockUsers = tx => tx.send(sql`select pg_advisory_xact_lock(3, 0)`);

// Only reps hold territories, and an admin reports to nobody: either would show a manager another team.
const fittedToRole = ({ managerId = null, territoryIds = [], ...user }) => ({
  ...user,
  managerId: user.role === 'admin' ? null : managerId,
  territoryIds: user.role === 'rep' ? [...new Set(territoryIds)] : [],
});

async function checkLinks(tx, { id, managerId, territoryIds }, before) {
  // Whoever has a manager who was deactivated keeps them until they are moved.
  if (managerId && managerId !== before?.managerId) {
    const above = await tx.rows(
      sql`with recursive above as (
         select id, role, active, manager_id from users where id = ${managerId}
         union select u.id, u.role, u.active, u.manager_id from users u join above on u.id = above.manager_id
       ) select id, role, active from above`,
    );
    const manager = above.find(user => user.id === managerId);
    if (!manager || manager.role === 'rep') {
      throw invalid(
        'The manager must be a user with the role of manager or admin',
      );
    }
    if (!manager.active)
      throw invalid('This manager is deactivated. Choose another.');
    if (above.some(user => user.id === id))
      throw invalid(
        'A user cannot report to themselves or to someone under them',
      );
  }
  if (territoryIds.length) {
    const unknown = await tx.row(
      sql`select unnest(${territoryIds}::uuid[]) except select id from territories`,
    );
    if (unknown) throw invalid('One of the territories does not exist');
  }
}

const WRITTEN = sql`email, name, role, manager_id, territory_ids, employee_code, mobile, hired_on, joined_on`;
const valuesOf = user =>
  sql`${user.email}, ${user.name}, ${user.role}, ${user.managerId}, ${user.territoryIds},
    ${user.employeeCode ?? null}, ${user.mobile ?? null}, ${user.hiredOn ?? null},
    coalesce(${user.joinedOn ?? null}, app_today())`;

// The triggers that keep postings and holdings read this.
const dateChanges = date =>
  sql`select set_config('app.effective_on', ${date ?? ''}, true)`;

export async function createUser(tx, { passwordHash, ...fields }) {
  const given = fittedToRole(fields);
  lockUsers(tx);
  await checkLinks(tx, given);
  const user = await tx.row(
    sql`insert into users (id, ${WRITTEN}) values (${given.id ?? randomUUID()}, ${valuesOf(given)})
      returning ${USER_FIELDS}`,
  );
  if (passwordHash)
    await tx.asSystem(() => storePassword(tx, user.id, passwordHash));
  audit(tx, 'user.create', user);
  return user;
}

// A last working day deactivates, and activating clears it.
function withChange(before, change) {
  const active = change.active ?? (before.active && !change.leftOn);
  return fittedToRole({
    ...before,
    ...change,
    active,
    joinedOn: change.joinedOn ?? before.joinedOn,
    leftOn: active ? null : (change.leftOn ?? before.leftOn),
  });
}

// Whoever issued a code may have no say over the user after such a change.
const ENDS_CODE = ['active', 'role', 'managerId', 'email'];

// A manager issues or hands out their reps' codes, and must not take one with them.
const endTeamCodes = (tx, managerId) =>
  tx.send(
    sql`delete from one_time_codes using users u where u.id = user_id and ${repsUnder(managerId)}`,
  );

// Access changes at once. In reports a new role, manager or territory, or a return, counts from `effectiveOn`,
// which is today unless given.
export async function changeUser(tx, id, { passwordHash, ...change }) {
  lockUsers(tx);
  // Before the row's own lock: the same order as a sign-in, to avoid a deadlock.
  tx.send(sql`select lock_sessions(${id})`);
  const before = await tx.row(
    sql`select ${USER_FIELDS} from users where id = ${id}`,
  );
  if (!before) throw notFound('There is no such user');
  const next = withChange(before, change);
  await checkDates(tx, next, before, change);
  await checkLinks(tx, next, before);

  tx.send(dateChanges(change.effectiveOn));
  const user = await tx.row(
    sql`update users set (${WRITTEN}, active, left_on) = (${valuesOf(next)}, ${next.active}, ${next.leftOn})
     where id = ${id} returning ${USER_FIELDS}`,
  );
  tx.send(dateChanges(null));
  if (user.managerId !== before.managerId) await checkPastManagers(tx, id);
  if (
    !(await tx.row(
      sql`select 1 from users where role = 'admin' and active limit 1`,
    ))
  ) {
    throw conflict(
      'The last admin cannot be deactivated or given another role',
    );
  }
  if (
    user.role === 'rep' &&
    (await tx.row(sql`select 1 from users where manager_id = ${id} limit 1`))
  ) {
    throw conflict(
      'Move the people who report to this user to another manager first',
    );
  }
  await tx.asSystem(() => {
    if (passwordHash) storePassword(tx, id, passwordHash);
    else if (!user.active || user.role !== before.role) endSessions(tx, id);
    if (ENDS_CODE.some(key => user[key] !== before[key])) endCode(tx, id);
    if (before.role !== 'rep' && before.active && !user.active)
      endTeamCodes(tx, id);
  });
  audit(tx, 'user.change', {
    id,
    ...pickBy(
      next,
      (value, key) => key in change || !isEqual(value, before[key]),
    ),
    ...(passwordHash && { passwordReset: true }),
  });
  return user;
}
