import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { backUpNightly } from '../../server/backup/automatic.js';
import { clearLeftovers } from '../../server/chores.js';
import { attachAsset, contentsOf } from '../faults/support/backups.js';
import { scratchFolder } from '../faults/support/command.js';
import { addUser } from '../support/company.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-01T12:00:00+05:30' });
after(server.stop);
const { admin, clock, database } = server;
const folder = path.join(scratchFolder(), 'backups');
const kept = () => fs.readdirSync(folder).sort();
const nightly = day => `nightly-2027-03-${day}.backup`;

test('a server that takes no backups says so', async () => {
  assert.deepEqual(await admin.get('/admin/backups'), {
    automatic: false,
    backups: [],
    failure: null,
  });
  database.backupDir = folder;
});

test('a backup is taken once a night, from 2 a.m., and the last seven are kept', async () => {
  await backUpNightly(database);
  clock.set('2027-03-02T01:55:00+05:30');
  await backUpNightly(database);
  assert.deepEqual(kept(), [nightly('01')]);

  fs.writeFileSync(path.join(folder, `${nightly('01')}.killed.partial`), '');
  fs.writeFileSync(path.join(folder, 'own.backup'), '');
  clock.advance({ minutes: 10 });
  for (let night = 0; night < 8; night++) {
    await backUpNightly(database);
    clock.advance({ days: 1 });
  }
  assert.deepEqual(kept(), [
    ...['03', '04', '05', '06', '07', '08', '09'].map(nightly),
    'own.backup',
  ]);
  assert.equal(fs.statSync(folder).mode % 0o1000, 0o700);
  const { users } = await contentsOf(path.join(folder, nightly('09')));
  assert.equal(users.length, 1);
});

test('without room none is taken or dropped, the admin is told, and it is tried again', async t => {
  const before = kept();
  const full = t.mock.method(fs, 'statfsSync', () => ({ bavail: 1, bsize: 1 }));
  await assert.rejects(backUpNightly(database), /too little room/);
  full.mock.restore();
  await backUpNightly(database);
  assert.deepEqual(kept(), before);
  assert.match((await admin.get('/admin/backups')).failure.message, /room/);

  clock.advance({ hours: 1 });
  await backUpNightly(database);
  const { backups, failure } = await admin.get('/admin/backups');
  assert.deepEqual([backups[0].name, failure], [nightly('10'), null]);
});

test('only a listed backup can be downloaded', async () => {
  const statusOf = async name =>
    (await admin.request('GET', `/admin/backups/${encodeURIComponent(name)}`))
      .status;
  assert.equal(await statusOf(nightly('10')), 200);
  for (const name of ['own.backup', `../backups/${nightly('10')}`])
    assert.equal(await statusOf(name), 404);
});

test('a company that is not set up takes none, so it pushes none out', async t => {
  const empty = await startServer({ now: '2027-04-01T12:00Z', admin: false });
  t.after(empty.stop);
  const before = kept();
  await backUpNightly(Object.assign(empty.database, { backupDir: folder }));
  assert.deepEqual(kept(), before);
});

test('expired tokens, old guesses and abandoned uploads are cleared, and nothing else', async () => {
  const gone = await addUser(server);
  const product = await admin.post('/admin/products', { name: 'P', price: 1 });
  const [whole, abandoned] = [
    await attachAsset(admin, product),
    await attachAsset(admin, product),
  ];
  await server.sql`update assets set deleted = true where id = ${abandoned.id}`;
  await server.guest.request('POST', '/auth/login', {
    email: 'nobody@example.com',
    password: 'a guess',
  });
  const left = async () =>
    (
      await server.sql`select array(select kind from tokens where user_id = ${gone.id} order by 1) as tokens,
           (select count(*) from sign_in_failures) as guesses,
           array(select distinct asset_id from asset_chunks) as assets`
    )[0];

  const before = await left();
  await clearLeftovers(database);
  assert.deepEqual(await left(), before);
  clock.advance({ days: 2 });
  await clearLeftovers(database);
  assert.deepEqual(await left(), {
    tokens: ['refresh'],
    guesses: 0,
    assets: [whole.id],
  });
  clock.advance({ days: 90 });
  await clearLeftovers(database);
  assert.deepEqual((await left()).tokens, []);
});
