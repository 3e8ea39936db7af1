// Real server processes on a PostgreSQL that has TLS, other companies and bad days.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import pg from 'pg';
import { openForCommand } from '../../server/commands/open.js';
import { raw } from '../../server/db/sql.js';
import {
  asOn,
  FIRST_ADMIN,
  scratchFolder,
  serve,
} from '../faults/support/command.js';
import {
  assertRestoreCanBeStopped,
  assertStopsInTime,
  healthOf,
} from '../faults/support/operating.js';
import { clientFor } from '../support/client.js';
import { addRep, outletIn } from '../support/company.js';
import { startPostgres } from '../support/postgres.js';
import { ADMIN, createPostgresDatabase } from '../support/server.js';
import { until } from '../support/until.js';
import { plainOwnerOn, query } from './logins.js';

const cluster = await startPostgres();
const url = await createPostgresDatabase(await plainOwnerOn(cluster));
const as = (username, address = url) =>
  Object.assign(new URL(address), { username }).href;

// One of the two is as on Alpine, which must make no difference.
const settings = { ...FIRST_ADMIN, DATABASE_URL: url };
const [one, two] = await Promise.all([
  serve({ ...settings, ...asOn('alpine') }),
  serve({
    ...settings,
    DATABASE_URL: `${url}?idle_in_transaction_session_timeout=2000&lock_timeout=5000`,
  }),
]);
after(() => Promise.all([one.kill(), two.kill(), cluster.stop()]));
one.admin = await one.signIn(ADMIN.email);
const rep = await addRep(one);
const pushTo = async server =>
  (
    await clientFor(server.url, rep.session).request('POST', '/sync/push', {
      outlets: [outletIn(rep.areas.hq)],
    })
  ).status;

async function lockOutlets(t) {
  const client = new pg.Client(as('postgres'));
  await client.connect();
  t.after(() => client.end());
  await client.query('begin; lock table outlets');
  return () => client.query('commit');
}
const untilWaiting = count =>
  until(async () => {
    const waiting = 'select from pg_locks where not granted';
    return (await query(cluster.url, waiting)).length >= count;
  });

async function rowAt(address, statement) {
  const database = await openForCommand({ url: address });
  return database.asOwner(tx => tx.row(raw(statement))).finally(database.close);
}

test('connections have deadlines and keep-alive, beside the address’s own options', async () => {
  const { shown } = await rowAt(
    `${url}?options=-c%20work_mem%3D8MB`,
    `select array(select current_setting(name) from unnest(array['lock_timeout', 'statement_timeout',
       'idle_in_transaction_session_timeout', 'tcp_keepalives_idle', 'jit', 'work_mem']) name) as shown`,
  );
  assert.deepEqual(shown, ['10s', '5min', '30s', '30', 'off', '8MB']);
});

test('a server that freezes with a rep’s lock loses it, and goes on when it thaws', async t => {
  const unlock = await lockOutlets(t);
  const frozenPush = pushTo(two);
  await untilWaiting(1);
  two.signal('SIGSTOP');
  await unlock();
  assert.equal(await pushTo(one), 200);
  two.signal('SIGCONT');
  assert.equal(await frozenPush, 500);
  assert.equal(await pushTo(two), 200);
});

test('waiting for a lock ends in a 503, and /health does not wait behind it', async t => {
  const unlock = await lockOutlets(t);
  const admin = clientFor(two.url, one.admin.session);
  let answered = 0;
  const waiting = Array.from({ length: 10 }, () =>
    admin.request('GET', '/outlets').finally(() => answered++),
  );
  await untilWaiting(10);
  assert.deepEqual([await healthOf(two), answered], ['200 ok', 0]);
  for (const { body } of await Promise.all(waiting))
    assert.equal(body.code, 'busy');
  await unlock();
});

test('Ctrl-C stops a restore', () =>
  assertRestoreCanBeStopped(settings, one.admin));

test('the certificate is checked unless the address opts out, and a failure says what to do', async () => {
  const [key, certificate] = ['server.key', 'server.crt'].map(name =>
    path.join(cluster.dir, name),
  );
  execFileSync(
    'openssl',
    `req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=localhost`
      .split(' ')
      .concat('-keyout', key, '-out', certificate),
    { stdio: 'ignore' },
  );
  const { uid, gid } = fs.statSync(cluster.dir);
  fs.chownSync(key, uid, gid);
  const root = path.join(scratchFolder(), 'root.crt');
  fs.copyFileSync(certificate, root);
  await query(cluster.url, 'alter system set ssl = on');
  await query(cluster.url, 'select pg_reload_conf()');
  await until(
    async () => (await query(cluster.url, 'show ssl'))[0].ssl === 'on',
  );

  const ENCRYPTED = 'select ssl from pg_stat_ssl where pid = pg_backend_pid()';
  const named = Object.assign(new URL(url), { hostname: 'localhost' }).href;
  for (const address of [
    `${named}?sslmode=verify-full&sslrootcert=${root}`,
    `${named}?sslmode=require&sslrootcert=${root}`,
    `${url}?sslmode=no-verify`,
  ])
    assert.ok((await rowAt(address, ENCRYPTED)).ssl, address);
  for (const mode of ['prefer', 'require', 'verify-ca', 'verify-full'])
    await assert.rejects(
      rowAt(`${named}?sslmode=${mode}`, ENCRYPTED),
      /sslmode=verify-full&sslrootcert=.*sslmode=no-verify/s,
      mode,
    );
});

test('a second company’s login is told how to get the roles, and cannot reach the first’s data', async () => {
  await query(cluster.url, 'create role second login createdb');
  const own = await createPostgresDatabase(as('second', cluster.url));
  const { message } = await rowAt(own, 'select').catch(error => error);
  await query(cluster.url, /grant .*;/.exec(message)[0]);
  await rowAt(own, 'select');
  await assert.rejects(query(as('second'), 'select'), /permission denied/);
  await assert.rejects(query(as('company', own), 'select'), /denied/);
});

test('/health tells of a database that is down or frozen, which does not keep a server from stopping', async t => {
  await cluster.stop();
  assert.equal(await healthOf(one), '503 down');
  await cluster.start();
  assert.equal(await healthOf(one), '200 ok');
  assert.equal(await pushTo(one), 200);

  const backends = await query(
    cluster.url,
    `select pid from pg_stat_activity where usename = 'company'`,
  );
  const signal = name => backends.forEach(({ pid }) => process.kill(pid, name));
  signal('SIGSTOP');
  t.after(() => signal('SIGCONT'));
  const cutOff = assert.rejects(pushTo(one));
  assert.equal(await healthOf(one), '503 stuck');
  await assertStopsInTime(one);
  await cutOff;
});
