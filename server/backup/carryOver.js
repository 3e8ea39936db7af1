// What a restore must not undo: ended sessions and codes, replaced passwords, access that was taken away,
// and what former reps' phones no longer hold: the work that they handed over, and their approvals.
import { identifier, jsonList, sql } from '../db/sql.js';

// The database being replaced may be of any release, so its rows are read whole, and what it lacks is null.
const CARRIED = {
  users: sql`users`,
  credentials: sql`credentials`,
  sign_ins: sql`sign_ins`,
  unsent_work: sql`unsent_work`,
  lost_approvals: sql`(select * from lost_approvals union all
    select s.rep_id, s.month, s.decided_at, s.total,
      ${jsonList(sql`select id, date, kind, amount, note from expenses e
        where e.rep_id = s.rep_id and e.month = s.month and not deleted`)}::jsonb
    from statements s join users u on u.id = s.rep_id
    where s.state = 'approved' and not (u.active and u.role = 'rep'))`,
};

async function readTable(client, table) {
  await client.query(sql`savepoint carried`);
  try {
    await client.query(sql`set local role crm_system`);
    const { rows } = await client.query(
      sql`select coalesce(json_agg(t), '[]')::text as json from ${CARRIED[table]} t`,
    );
    return rows[0].json;
  } catch {
    return '[]';
  } finally {
    await client.query(sql`rollback to savepoint carried`);
  }
}

// Resolves to each table's rows as JSON. One that is missing or cannot be read has none.
export async function readCarried(client) {
  const carried = {};
  for (const table of Object.keys(CARRIED))
    carried[table] = await readTable(client, table);
  return carried;
}

// A backup can also be newer than the database that it replaces, so the later change wins.
const notOlder = column =>
  sql`coalesce(was.${column}, '-infinity') >= coalesce(restored.${column}, '-infinity')`;
const NEWER_PASSWORD = sql`was.password_hash <> restored.password_hash and ${notOlder(sql`changed_at`)}`;
const rankOf = role => sql`array_position('{rep,manager,admin}', ${role})`;

// Each statement with the table that it reads as `was`.
const STEPS = [
  [
    'credentials',
    sql`update sign_ins set password_replaced = true where user_id in (
       select user_id from was join credentials restored using (user_id) where ${NEWER_PASSWORD})`,
  ],
  [
    'credentials',
    sql`update credentials restored set password_hash = was.password_hash, changed_at = was.changed_at
     from was where was.user_id = restored.user_id and ${NEWER_PASSWORD}`,
  ],
  [
    'users',
    sql`update users restored set active = restored.active and was.active,
       left_on = coalesce(restored.left_on, was.left_on),
       role = case when ${rankOf(sql`was.role`)} < ${rankOf(sql`restored.role`)} then was.role else restored.role end
     from was where was.id = restored.id and ${notOlder(sql`access_changed_at`)}
       and (was.active < restored.active or ${rankOf(sql`was.role`)} < ${rankOf(sql`restored.role`)})`,
  ],
  // They left when they did, and not at the restore.
  [
    'users',
    sql`update users restored set access_changed_at = was.access_changed_at
     from was where was.id = restored.id and was.access_changed_at is not null and restored.access_changed_at >= app_now()`,
  ],
  [
    'users',
    sql`update users set manager_id = null where manager_id in (select id from users where role = 'rep')`,
  ],
  // If that leaves no admin, today's admins are brought along.
  [
    'users',
    sql`insert into users (id, email, name, role)
     select id, email, name, role from was
     where role = 'admin' and active and not exists (select from users where role = 'admin' and active)
       and not exists (select from users other where other.email = was.email and other.id <> was.id)
       and exists (select from users join was everyone using (id))
     on conflict (id) do update set role = 'admin', active = true, manager_id = null, territory_ids = '{}'`,
  ],
  [
    'credentials',
    sql`insert into credentials select * from was where user_id in (select id from users) on conflict do nothing`,
  ],
  [
    'sign_ins',
    sql`insert into sign_ins select * from was where user_id in (select id from users)
     on conflict (session_id) do update set password_replaced = excluded.password_replaced`,
  ],
  [
    'unsent_work',
    sql`update unsent_work restored set superseded = true,
       state = case restored.state when 'waiting' then 'returned' else restored.state end
     from was where was.id = restored.id and was.superseded`,
  ],
  // What was accepted since is undone with the rest, and waits again.
  [
    'unsent_work',
    sql`insert into unsent_work (id, rep_id, device_id, left_at, received_at, lists, record_count)
     select id, rep_id, device_id, left_at, received_at, lists, record_count from was
     where not superseded and state <> 'discarded' and rep_id in (select id from users) on conflict do nothing`,
  ],
  [
    'lost_approvals',
    sql`insert into lost_approvals select * from was where rep_id in (select id from users)
       and (rep_id, month) not in (select rep_id, month from statements where state = 'approved')
     on conflict do nothing`,
  ],
  [
    'lost_approvals',
    sql`update statements s set before_restore = jsonb_build_object('approvedAt', iso(was.approved_at), 'total', was.total)
     from was where (was.rep_id, was.month) = (s.rep_id, s.month) and s.state = 'submitted'`,
  ],
];

// Runs as the system, on the restored and migrated database.
export async function carryOver(client, carried) {
  await client.query(sql`delete from tokens`);
  await client.query(sql`delete from one_time_codes`);
  if (!carried) return;
  for (const [table, statement] of STEPS) {
    await client.query(
      sql`with was as (select *
        from json_populate_recordset(null::${identifier(table)}, ${carried[table]})) ${statement}`,
    );
  }
  // A device that the backup missed may send work dated as far back as the backup.
  await client.query(sql`insert into devices (rep_id, id, first_seen_at)
    select rep_id, device_id, restored_to from unsent_work, installation on conflict do nothing`);
}
