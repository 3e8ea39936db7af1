// What a restore must not undo: ended sessions, replaced passwords, access that was taken away,
// and work that phones handed over and no longer hold.

// The database being replaced may be of any release, so its rows are read whole, and what it lacks is null.
const CARRIED = ['users', 'credentials', 'sign_ins', 'unsent_work'];

async function readTable(client, table) {
  await client.query('savepoint carried');
  try {
    await client.query('set local role crm_system');
    const { rows } = await client.query(
      `select coalesce(json_agg(t), '[]')::text as json from ${table} t`,
    );
    return rows[0].json;
  } catch {
    return '[]';
  } finally {
    await client.query('rollback to savepoint carried');
  }
}

// Resolves to each table's rows as JSON. One that is missing or cannot be read has none.
export async function readCarried(client) {
  const carried = {};
  for (const table of CARRIED) carried[table] = await readTable(client, table);
  return carried;
}

// A backup can also be newer than the database that it replaces, so the later change stands.
const notOlder = column =>
  `coalesce(was.${column}, '-infinity') >= coalesce(restored.${column}, '-infinity')`;
const NEWER_PASSWORD = `was.password_hash <> restored.password_hash and ${notOlder('changed_at')}`;
const rankOf = role => `array_position('{rep,manager,admin}', ${role})`;

// Each statement with the table that it reads as `was`.
const STEPS = [
  [
    'credentials',
    `update sign_ins set password_replaced = true where user_id in (
       select user_id from was join credentials restored using (user_id) where ${NEWER_PASSWORD})`,
  ],
  [
    'credentials',
    `update credentials restored set password_hash = was.password_hash, changed_at = was.changed_at
     from was where was.user_id = restored.user_id and ${NEWER_PASSWORD}`,
  ],
  [
    'users',
    `update users restored set active = restored.active and was.active,
       role = case when ${rankOf('was.role')} < ${rankOf('restored.role')} then was.role else restored.role end
     from was where was.id = restored.id and ${notOlder('access_changed_at')}
       and (was.active < restored.active or ${rankOf('was.role')} < ${rankOf('restored.role')})`,
  ],
  [
    'users',
    `update users set manager_id = null where manager_id in (select id from users where role = 'rep')`,
  ],
  // If that leaves no admin, today's admins are brought along.
  [
    'users',
    `insert into users (id, email, name, role)
     select id, email, name, role from was
     where role = 'admin' and active and not exists (select from users where role = 'admin' and active)
       and not exists (select from users other where other.email = was.email and other.id <> was.id)
       and exists (select from users join was everyone using (id))
     on conflict (id) do update set role = 'admin', active = true, manager_id = null, territory_ids = '{}'`,
  ],
  [
    'credentials',
    `insert into credentials select * from was where user_id in (select id from users) on conflict do nothing`,
  ],
  [
    'sign_ins',
    `insert into sign_ins select * from was where user_id in (select id from users)
     on conflict (session_id) do update set password_replaced = excluded.password_replaced`,
  ],
  [
    'unsent_work',
    `update unsent_work restored set superseded = true,
       state = case restored.state when 'waiting' then 'returned' else restored.state end
     from was where was.id = restored.id and was.superseded`,
  ],
  // What was accepted since is undone with the rest, and waits again.
  [
    'unsent_work',
    `insert into unsent_work (id, rep_id, device_id, left_at, received_at, lists, record_count)
     select id, rep_id, device_id, left_at, received_at, lists, record_count from was
     where not superseded and state <> 'discarded' and rep_id in (select id from users) on conflict do nothing`,
  ],
];

// Runs as the system, on the restored and migrated database.
export async function carryOver(client, carried) {
  await client.query('delete from tokens');
  if (!carried) return;
  for (const [table, statement] of STEPS) {
    await client.query(
      `with was as (select * from json_populate_recordset(null::${table}, $1)) ${statement}`,
      [carried[table]],
    );
  }
  // A device that the backup never saw is believed about work since the backup.
  await client.query(`insert into devices (rep_id, id, first_seen_at)
    select rep_id, device_id, restored_to from unsent_work, installation on conflict do nothing`);
}
