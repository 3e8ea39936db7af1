// A restore gives nobody back a session, a password or a role that they had lost.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { dropEverything } from '../../server/backup/catalogue.js';
import { restore } from '../../server/backup/restore.js';
import { applyMigrations } from '../../server/db/migrate.js';
import { clientFor } from '../support/client.js';
import { addUser } from '../support/company.js';
import { ADMIN, PASSWORD, startServer } from '../support/server.js';
import { backupOf, newFile, restoreTo } from './support/backups.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, guest } = server;
const NEW_PASSWORD = 'a new password';

const change = (user, fields) => admin.patch(`/admin/users/${user.id}`, fields);
const roleWith = async ({ user }, password = PASSWORD) =>
  (await guest.request('POST', '/auth/login', { email: user.email, password }))
    .body.user?.role;
const works = async session =>
  (await clientFor(server.url, session).request('GET', '/sync/pull')).status ===
  200;
const emptyDatabase = () => server.database.maintain(dropEverything);

test('every session ends, even in an empty database', async () => {
  const [ended, live] = [await addUser(server), await addUser(server)];
  const sessions = [{ ...ended.session }, { ...live.session }];
  const file = await backupOf(server);
  await guest.post('/auth/logout', ended.session);
  for (const prepare of [() => {}, emptyDatabase]) {
    await prepare();
    await restoreTo(server, file);
    assert.deepEqual(await Promise.all(sessions.map(works)), [false, false]);
    assert.equal(await roleWith(live), 'rep');
  }
});

test('newer passwords, deactivations and demotions are kept, and phones can hear of them', async () => {
  const [reset, own, gone, promoted] = await Promise.all(
    [1, 2, 3, 4].map(() => addUser(server)),
  );
  const demoted = await addUser(server, { role: 'admin' });
  const report = await addUser(server, { managerId: demoted.id });
  const file = await backupOf(server);
  await change(reset, { password: NEW_PASSWORD });
  await own.post('/auth/password', {
    currentPassword: PASSWORD,
    password: NEW_PASSWORD,
  });
  await change(gone, { active: false });
  await change(promoted, { role: 'admin' });
  await change(report, { managerId: null });
  await change(demoted, { role: 'rep' });
  const keys = [reset, own, gone, demoted].map(user => user.session.deviceKey);

  await restoreTo(server, file);
  assert.deepEqual(
    await Promise.all(
      [reset, own, gone, promoted, demoted].map(user => roleWith(user)),
    ),
    [undefined, undefined, undefined, 'rep', 'rep'],
  );
  assert.deepEqual(
    [await roleWith(reset, NEW_PASSWORD), await roleWith(own, NEW_PASSWORD)],
    ['rep', 'rep'],
  );
  assert.deepEqual(
    await Promise.all(
      keys.map(
        async deviceKey =>
          (await guest.post('/auth/standing', { deviceKey })).revoked,
      ),
    ),
    ['passwordChanged', null, 'deactivated', 'roleChanged'],
  );
  assert.deepEqual(
    await server.sql`select manager_id from users where id = ${report.id}`,
    [{ managerId: null }],
  );
});

test('a backup that is newer than the database keeps its own passwords and users', async () => {
  const [reset, back] = [await addUser(server), await addUser(server)];
  await change(back, { active: false });
  const older = await backupOf(server);
  await change(reset, { password: NEW_PASSWORD });
  await change(back, { active: true });
  const newer = await backupOf(server);
  await emptyDatabase();
  await restoreTo(server, older);
  assert.equal(await roleWith(back), undefined);

  await restoreTo(server, newer);
  assert.deepEqual(
    [await roleWith(reset, NEW_PASSWORD), await roleWith(back)],
    ['rep', 'rep'],
  );
});

test('when the backup’s admins have all left, today’s are kept', async () => {
  const file = await backupOf(server);
  const successor = await addUser(server, { role: 'admin' });
  await change(admin, { active: false });
  await restoreTo(server, file);
  assert.deepEqual(
    [await roleWith(admin), await roleWith(successor)],
    [undefined, 'admin'],
  );
});

test('a database of version 1 has its passwords and deactivations carried over too', async () => {
  await server.database.maintain(async client => {
    await dropEverything(client);
    await applyMigrations(client, 12);
    await client.query(`set local role crm_system; select adopt_cluster('old');
      insert into settings (time_zone) values ('UTC');
      insert into users (email, name, role) values ('${ADMIN.email}', 'Admin', 'admin'), ('gone', 'Gone', 'rep');
      insert into credentials select id, 'earlier' from users`);
  });
  const file = await backupOf(server);
  await server.database.maintain(client =>
    client.query(`set local role crm_system;
      update credentials set password_hash = 'later'; update users set active = (role = 'admin')`),
  );
  await restore(server.database, { file, safetyFile: newFile() });
  assert.deepEqual(
    await server.sql`select active, password_hash from users join credentials on user_id = id order by role`,
    [
      { active: true, passwordHash: 'later' },
      { active: false, passwordHash: 'later' },
    ],
  );
});
