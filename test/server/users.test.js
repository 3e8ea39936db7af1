import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { dropEverything } from '../../server/backup/catalogue.js';
import { applyMigrations } from '../../server/db/migrate.js';
import { addRep, addUser, setUpCompany } from '../support/company.js';
import { PASSWORD, startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, manager } = await setUpCompany(server);
const change = (user, fields) =>
  admin.request('PATCH', `/admin/users/${user.id}`, fields);
const outletsSeenBy = async client => (await client.get('/outlets')).count;

test('a promoted rep gives up their territories, and sees nothing more of them', async () => {
  const rep = await addRep(server, { managerId: manager.id });
  const { body } = await change(rep, { role: 'manager' });
  assert.deepEqual([body.territoryIds, body.managerId], [[], manager.id]);
  assert.equal(await outletsSeenBy(await server.signIn(rep.user.email)), 0);
  const [logged] = await server.sql`select details from audit_log
    where action = 'user.change' and details ->> 'id' = ${rep.id}`;
  assert.deepEqual(logged.details, {
    id: rep.id,
    role: 'manager',
    territoryIds: [],
  });
});

test('only a rep is given territories, and an admin reports to nobody', async () => {
  const territoryIds = [(await addRep(server)).territory.id];
  const other = await addUser(server, { role: 'manager', territoryIds });
  await change(other, { territoryIds, managerId: manager.id });
  assert.equal(await outletsSeenBy(other), 0);
  const { body } = await change(other, { role: 'admin' });
  assert.deepEqual([body.territoryIds, body.managerId], [[], null]);
});

test('nobody is put under a deactivated manager, but their reports can still be changed', async () => {
  const gone = await addUser(server, { role: 'manager' });
  const report = await addUser(server, { managerId: gone.id });
  await change(gone, { active: false });
  for (const { status, body } of [
    await change(await addUser(server), { managerId: gone.id }),
    await admin.request('POST', '/admin/users', {
      name: 'New Rep',
      email: 'new@example.com',
      password: PASSWORD,
      role: 'rep',
      managerId: gone.id,
    }),
  ])
    assert.deepEqual(
      [status, body.message],
      [400, 'This manager is deactivated. Choose another.'],
    );
  const { body } = await change(report, { ...report.user, name: 'Renamed' });
  assert.deepEqual([body.name, body.managerId], ['Renamed', gone.id]);
});

test('the upgrade takes territories from managers, and drops a token that outlived its session', async () => {
  await server.database.maintain(async client => {
    await dropEverything(client);
    await applyMigrations(client, 12);
    await client.query(`set local role crm_system;
      insert into territories (name, headquarters) values ('North', 'North');
      insert into users (email, name, role, territory_ids)
        select role, role, role, array[id] from territories, unnest('{manager,rep}'::text[]) role;
      insert into tokens select role, case role when 'rep' then 'refresh' else 'access' end, id, id, 'phone', now() from users;
      set local role none`);
  });
  await server.database.migrate();
  assert.deepEqual(
    await server.sql`select role, cardinality(territory_ids) as held,
        (select count(*) from holdings where rep_id = u.id and ended_at is null) as holdings,
        (select count(*) from tokens where user_id = u.id) as tokens,
        (select count(*) from sign_ins where user_id = u.id) as sign_ins
      from users u order by role`,
    [
      { role: 'manager', held: 0, holdings: 0, tokens: 0, signIns: 0 },
      { role: 'rep', held: 1, holdings: 1, tokens: 1, signIns: 1 },
    ],
  );
});
