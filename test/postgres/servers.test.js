// Two server processes on one PostgreSQL, with a streaming replica for reports.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { dateIn } from '../../domain/dates/dates.js';
import { saveCall } from '../../src/Controller/CallController.js';
import {
  ASSET,
  attachAsset,
  download,
  newFile,
} from '../faults/support/backups.js';
import { command, FIRST_ADMIN, serve } from '../faults/support/command.js';
import { clientFor } from '../support/client.js';
import {
  addRep,
  addUser,
  callOn,
  closeOf,
  setUpCompany,
} from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { postgresTool, startPostgres } from '../support/postgres.js';
import {
  ADMIN,
  createPostgresDatabase,
  PASSWORD,
  TIME_ZONE,
} from '../support/server.js';
import { plainOwnerOn, query } from './logins.js';

const primary = await startPostgres({ settings: { synchronous_commit: 'on' } });
const DATABASE_URL = await createPostgresDatabase(await plainOwnerOn(primary));
const replica = await startPostgres({
  create: dir =>
    postgresTool('pg_basebackup', [
      `--dbname=${primary.url}`,
      `--pgdata=${dir}`,
      '--write-recovery-conf',
      '--checkpoint=fast',
      '--no-sync',
    ]),
});
const REPLICA_URL = Object.assign(new URL(DATABASE_URL), {
  port: replica.port,
}).href;

// Both start at once on the empty database, and both want to migrate it and make the admin.
const settings = { ...FIRST_ADMIN, DATABASE_URL, REPLICA_URL };
const [one, two] = await Promise.all([serve(settings), serve(settings)]);
after(() => Promise.all([one, two, replica, primary].map(each => each.stop())));
one.admin = await one.signIn(ADMIN.email);
one.clock = Date;
one.today = () => dateIn(Date.now(), TIME_ZONE);
const { admin, products, today } = await setUpCompany(one);
const onTwo = client => clientFor(two.url, client.session);
const statusOf = async reply => (await reply).status;

async function replicated() {
  const [{ position }] = await query(
    primary.url,
    'select pg_current_wal_lsn() as position',
  );
  while (
    !(
      await query(replica.url, 'select where pg_last_wal_replay_lsn() >= $1', [
        position,
      ])
    ).length
  )
    await sleep(100);
}

test('sessions, sign-in limits and assets are shared', async () => {
  assert.equal(
    (await admin.get('/admin/users')).filter(user => user.role === 'admin')
      .length,
    1,
  );
  const rep = await addUser(one);
  const asset = await attachAsset(admin, products[0]);
  assert.ok(ASSET.equals(await download(two, rep, asset)));

  const signIn = (server, password) =>
    statusOf(
      server.guest.request('POST', '/auth/login', {
        email: rep.user.email,
        password,
      }),
    );
  for (let tries = 0; tries < 10; tries++)
    await signIn([one, two][tries % 2], 'wrong');
  assert.deepEqual(
    [await signIn(one, PASSWORD), await signIn(two, PASSWORD)],
    [429, 429],
  );
  await admin.patch(`/admin/users/${rep.id}`, { active: false });
  assert.equal(await statusOf(onTwo(rep).request('GET', '/sync/pull')), 401);
});

test('one day pushed to both at once is stored and paid once, and a cursor suits either', async () => {
  const rep = await addRep(one);
  const { cursor } = await rep.pull();
  const day = {
    calls: [callOn(rep, today, rep.outlets.exDoctor)],
    dcrs: [closeOf(rep, today)],
  };
  await Promise.all(
    [rep, onTwo(rep), rep, onTwo(rep)].map(client => client.pushOk(day)),
  );
  const { reset, changes } = await onTwo(rep).pull({ since: cursor });
  assert.deepEqual(
    [
      reset,
      changes.calls.length,
      changes.expenses.map(line => line.amount).sort(),
    ],
    [false, 1, [300, 80]],
  );
});

test('reports come from the replica, whose lag or absence harms nothing else', async () => {
  const rep = await addRep(one);
  const report = `/admin/reports/daily-activity?repId=${rep.id}&from=${today}&to=${today}`;
  const doctorCalls = async client =>
    (await client.get(report)).totals.doctorCalls;
  await replicated();
  await query(replica.url, 'select pg_wal_replay_pause()');
  await rep.pushOk({ calls: [callOn(rep, today, rep.outlets.doctor)] });
  assert.equal(await doctorCalls(onTwo(admin)), 0);
  assert.equal(
    await doctorCalls(await addUser(one, { role: 'admin' })),
    1,
    'A user whom the replica does not know yet',
  );
  await query(replica.url, 'select pg_wal_replay_resume()');
  await replicated();
  assert.equal(await doctorCalls(admin), 1);

  await replica.stop();
  assert.equal(await statusOf(admin.request('GET', report)), 500);
  await rep.pushOk({ calls: [callOn(rep, today, rep.outlets.exDoctor)] });
  await replica.start();
  await replicated();
  assert.equal(await doctorCalls(admin), 2);
});

test('while the database is down the answer is 5xx, nobody is signed out and no secret is logged', async () => {
  const rep = await addRep(one);
  const phone = await phoneOf(one, rep);
  await phone.dispatch(saveCall({ outletId: rep.outlets.doctor.id }));
  await primary.stop();

  const { token, refreshToken } = rep.session;
  for (const request of [
    ['GET', '/sync/pull'],
    ['POST', '/auth/refresh', { refreshToken }],
    ['POST', '/auth/login', { email: rep.user.email, password: PASSWORD }],
  ])
    assert.equal(await statusOf(rep.request(...request)), 500);
  assert.equal(await phone.trySync(), false);
  await phone.restart();
  assert.equal(await phone.trySync(), false);
  assert.deepEqual(
    [phone.state().session.expired, phone.list('calls')[0].syncState],
    [false, 'pending'],
  );

  await primary.start();
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  await one.printed(/(auth\/login)/);
  for (const secret of [token, refreshToken, PASSWORD])
    assert.ok(!one.output().includes(secret));
});

test('both go on after a restore beside them', async () => {
  const rep = await addRep(one);
  const file = newFile();
  assert.equal((await command(['backup', file], settings)).code, 0);
  const day = {
    calls: [callOn(rep, today, rep.outlets.doctor)],
    dcrs: [closeOf(rep, today)],
  };
  await rep.pushOk(day);
  const { cursor } = await onTwo(rep).pull();
  assert.equal((await command(['restore', file], settings)).code, 0);
  await rep.signInAgain();
  for (const client of [rep, onTwo(rep)]) {
    assert.equal((await client.pull({ since: cursor })).resetReason, 'restore');
    await client.pushOk(day);
  }
});
