// The same limits straight against the tables, with no route in between.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { dateRange } from '../../domain/dates/dates.js';
import { identifier, join, sql } from '../../server/db/sql.js';
import { uploader } from '../support/uploads.js';
import { startTeams } from './support/teams.js';

const {
  server,
  rep,
  manager,
  tables,
  theirTables,
  theirRows,
  theirs,
  secretsIn,
} = await startTeams();
after(server.stop);
const { database } = server;
const catalogue = query => database.asOwner(tx => tx.rows(query));
const PUBLIC = sql`relnamespace = 'public'::regnamespace`;
const relations = await catalogue(
  sql`select relname as name from pg_class where ${PUBLIC} and relkind in ('r', 'p', 'v', 'm')`,
);

const NOT_ALLOWED = '42501';
const NOT_NULL = '23502';
const orNothing = rows =>
  rows.catch(error =>
    error.code === NOT_ALLOWED ? [] : Promise.reject(error),
  );
const as = (user, statement) =>
  orNothing(database.asUser(user.id, tx => tx.rows(statement)));

test('every table has forced row-level security, and every view reads as its caller', async () => {
  const open = await catalogue(sql`
    select relname from pg_class c where ${PUBLIC} and case relkind
      when 'v' then not coalesce(reloptions::text ~ 'security_invoker=(true|on)', false)
      when 'm' then true
      else relkind in ('r', 'p') and not (relrowsecurity and relforcerowsecurity
        and exists (select from pg_policy where polrelid = c.oid)) end`);
  assert.ok(relations.length > 30);
  assert.deepEqual(open, []);
});

test('the app’s roles own nothing, bypass nothing and cannot log in', async () => {
  const roles = await catalogue(sql`
    select rolsuper or rolbypassrls or rolcanlogin or exists (select from pg_class where relowner = r.oid) as mighty
    from pg_roles r where rolname in ('crm_rep', 'crm_manager', 'crm_admin', 'crm_system')`);
  assert.deepEqual(roles, Array(4).fill({ mighty: false }));
  assert.deepEqual(
    await catalogue(
      sql`select proname from pg_proc where pronamespace = 'public'::regnamespace and prosecdef`,
    ),
    [],
  );
});

test('with no identity there are no rows', async () => {
  for (const role of ['crm_rep', 'crm_manager', 'crm_admin']) {
    for (const { name } of relations) {
      const rows = database.asOwner(tx => {
        tx.send(sql`set local role ${identifier(role)}`);
        return tx.rows(sql`select 1 from ${identifier(name)} limit 1`);
      });
      assert.deepEqual(await orNothing(rows), [], `${name} as ${role}`);
    }
  }
});

test('an identity ends with its transaction', async () => {
  await as(rep, sql`select 1`);
  assert.deepEqual(
    await catalogue(
      sql`select my_id() as id, current_user = session_user as own`,
    ),
    [{ id: null, own: true }],
  );
});

test('a rep and a manager read nothing of another team, and a rep nothing of a colleague', async () => {
  for (const user of [rep, manager]) {
    assert.ok((await as(user, sql`select 1 from calls`)).length);
    for (const { name } of relations) {
      const rows = await as(
        user,
        sql`select t::text from ${identifier(name)} t`,
      );
      assert.deepEqual(
        secretsIn(JSON.stringify(rows)),
        [],
        `${name} as ${user.user.role}`,
      );
    }
  }
  for (const { name, types } of tables) {
    const [column, own] = types.rep_id
      ? ['rep_id', rep.id]
      : ['territory_id', rep.user.territoryIds[0]];
    if (types[column])
      assert.deepEqual(
        await as(
          rep,
          sql`select 1 from ${identifier(name)} where ${identifier(column)} <> ${own}`,
        ),
        [],
        name,
      );
  }
});

test('no role but the server’s own reads passwords or sessions', async () => {
  for (const user of [rep, manager, server.admin]) {
    for (const name of [
      'credentials',
      'one_time_codes',
      'tokens',
      'sign_ins',
      'installation',
    ])
      assert.deepEqual(
        await as(user, sql`select 1 from ${identifier(name)}`),
        [],
      );
  }
});

test('only admins read the mappings of uploads', async () => {
  await uploader(server, { mapping: { columns: { Cost: 'price' } } }).commit(
    'products',
    'Name,Cost',
  );
  const all = sql`select 1 from upload_mappings`;
  assert.equal((await as(server.admin, all)).length, 1);
  for (const user of [rep, manager]) assert.deepEqual(await as(user, all), []);
});

test('they change, delete and add nothing of another team', async () => {
  const before = await theirRows();
  for (const user of [rep, manager]) {
    for (const { name } of theirTables) {
      const { types } = tables.find(table => table.name === name);
      const column = types.state ? 'state' : Object.keys(types)[0];
      await as(
        user,
        sql`update ${identifier(name)} set ${identifier(column)} = ${identifier(column)}`,
      );
      await as(user, sql`delete from ${identifier(name)}`);
      if (!theirs[name].length) continue;
      const columns = Object.keys(types);
      await assert.rejects(
        database.asUser(user.id, tx =>
          tx.rows(
            sql`insert into ${identifier(name)} (${join(columns.map(identifier))}) select ${join(columns.map(identifier))} from json_populate_record(null::${identifier(name)}, ${theirs[name][0]})`,
          ),
        ),
        { code: NOT_ALLOWED },
        name,
      );
    }
  }
  assert.deepEqual(await theirRows(), before);
});

test('a rep cannot approve, reopen a closed day or widen their own reach', async () => {
  for (const statement of [
    sql`update tour_plans set state = 'approved'`,
    sql`update statements set state = 'approved'`,
    sql`update dcrs set state = 'unlocked' where state = 'closed'`,
    sql`update calls set order_value = 1 where dcr_id in (select id from dcrs where state = 'closed')`,
    sql`update users set role = 'admin'`,
    sql`update allowances set daily_amount = 1`,
  ])
    assert.deepEqual(
      await as(rep, sql`${statement} returning 1`),
      [],
      statement.text,
    );
});

test('a rep’s call needs an open day and an outlet of their own', async () => {
  const [{ call }] = await as(
    rep,
    sql`select to_json(c) as call from calls c join dcrs d on d.id = dcr_id
      where state = 'closed' and d.date <> '2027-03-03' limit 1`,
  );
  const open = await server.admin.post('/admin/dcr-unlocks', {
    repId: rep.id,
    date: '2027-03-03',
    reason: 'To fix it',
  });
  const columns = Object.keys(
    tables.find(({ name }) => name === 'calls').types,
  );
  const add = changes =>
    as(
      rep,
      sql`insert into calls (${join(columns.map(identifier))}) select ${join(columns.map(identifier))}
        from json_populate_record(null::calls, ${{ ...call, id: randomUUID(), dcr_id: open.id, ...changes }}) returning 1`,
    );
  for (const changes of [
    { dcr_id: call.dcr_id },
    { dcr_id: theirs.dcrs.find(day => day.state === 'unlocked').id },
    { dcr_id: randomUUID() },
    { outlet_id: theirs.outlets[0].id },
    { outlet_id: randomUUID() },
  ])
    assert.deepEqual(await add(changes), [], JSON.stringify(changes));
  assert.equal((await add({})).length, 1);
});

test('a transaction that fails at its end leaves the next one on its connection alone', async () => {
  const addHoliday = (date, name) =>
    database.asSystem(tx =>
      tx.send(sql`insert into holidays (date, name) values (${date}, ${name})`),
    );
  const dates = dateRange('2030-01-01', '2030-01-30');
  const isFaulty = index => index % 3 === 0;
  const outcomes = await Promise.allSettled(
    dates.map((date, index) =>
      addHoliday(date, isFaulty(index) ? null : 'Feast'),
    ),
  );
  assert.deepEqual(
    outcomes.map(({ reason }) => reason?.code),
    dates.map((_, index) => (isFaulty(index) ? NOT_NULL : undefined)),
  );
  assert.deepEqual(
    await server.sql`select date from holidays where date >= '2030-01-01' order by date`,
    dates.filter((_, index) => !isFaulty(index)).map(date => ({ date })),
  );
});

test('an admin cannot alter the audit log', async () => {
  assert.ok((await as(server.admin, sql`select 1 from audit_log`)).length);
  for (const statement of [
    sql`update audit_log set action = ''`,
    sql`delete from audit_log`,
  ])
    assert.deepEqual(await as(server.admin, sql`${statement} returning 1`), []);
});
