// Roles belong to the cluster, so every company's database on it shares the same four.
import { Problem } from '../errors.js';
import { identifier, join, raw, sql } from './sql.js';

const ROLES = ['crm_system', 'crm_admin', 'crm_manager', 'crm_rep'];
const NOT_PERMITTED = '42501';

// Roles that do not exist yet are made by the first migration.
async function joinRoles(client) {
  const { rows } = await client.query(
    sql`select current_user as login, array(
       select rolname::text from pg_roles
         where rolname = any (${ROLES}) and not pg_has_role(oid, 'member')) as missing`,
  );
  const [{ login, missing }] = rows;
  if (!missing.length) return;
  const grant = sql`grant ${join(missing.map(raw))} to ${identifier(login)};`;
  await client.query(grant).catch(error => {
    if (error.code !== NOT_PERMITTED) throw error;
    throw new Problem(
      `Another login made this cluster’s crm_* roles, and this one may not join them. As that login or a superuser, run:\n  ${grant.text}`,
    );
  });
}

// Another company's login holds the same roles, so it must not be able to connect. An older database
// may have a monitor or a dump that relies on the default, and is left open while it is alone.
async function keepOthersOut(client, isNew) {
  const { rows } = await client.query(
    sql`select format('revoke connect on database %I from public', current_database()) as revoke
     where has_database_privilege('public', current_database(), 'connect') and (${isNew} or exists (
       select from pg_auth_members join pg_roles login on login.oid = member
       where roleid = to_regrole('crm_system') and not login.rolsuper and login.rolname <> session_user))`,
  );
  if (rows.length) await client.query(raw(rows[0].revoke));
}

export async function shareRoles(client, { isNew }) {
  await joinRoles(client);
  await keepOthersOut(client, isNew);
}
