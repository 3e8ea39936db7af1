// The embedded engine on one data folder, on bad days and other systems.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { dropEverything } from '../../server/backup/catalogue.js';
import { checkBackupFile } from '../../server/backup/file.js';
import { openDatabase } from '../../server/db/database.js';
import { POSTGRES_VERSION } from '../../server/db/embedded.js';
import { applyMigrations } from '../../server/db/migrate.js';
import { sql } from '../../server/db/sql.js';
import { checkpointIfDue } from '../../server/db/upkeep.js';
import { clientFor } from '../support/client.js';
import { ADMIN, PASSWORD } from '../support/server.js';
import { until } from '../support/until.js';
import {
  asOn,
  command,
  FIRST_ADMIN,
  scratchFolder,
  serve,
} from './support/command.js';
import {
  assertRestoreCanBeStopped,
  assertStopsInTime,
  connectionTo,
  healthOf,
} from './support/operating.js';

const dataDir = path.join(scratchFolder(), 'data');
const folder = path.join(dataDir, 'database');
const FULL_WHILE = path.join(scratchFolder(), 'full');
const settings = { ...FIRST_ADMIN, DATA_DIR: dataDir };
let server;
let admin;

const addProduct = async name =>
  (await admin.request('POST', '/admin/products', { name, price: 1 })).status;
const productNames = async () =>
  (await admin.get('/admin/products')).map(product => product.name);

async function start(more) {
  server = await serve({ ...settings, ...more });
  admin = admin
    ? clientFor(server.url, admin.session)
    : await server.signIn(ADMIN.email);
}

async function assertAdvises(args, advice, more) {
  const { code, output } = await command(args, { ...settings, ...more });
  assert.equal(code, 1, output);
  assert.match(output, advice);
  assert.doesNotMatch(output, /\n\s+at /);
  return output;
}

test('under Windows’ rule for flushing it starts, backs up, and starts again after a kill', async () => {
  await start(asOn('windows'));
  assert.equal(await addProduct('First'), 200);
  await until(async () => (await admin.get('/admin/backups')).backups.length);
  await server.kill();
  await start(asOn('windows'));
  assert.deepEqual(await productNames(), ['First']);
  await server.stop();
});

test('without the locking add-on, as on Alpine, the folder is still locked', async t => {
  if (process.platform !== 'linux') return t.skip('Alpine is Linux');
  const alpine = { ...asOn('alpine'), PATH: process.env.PATH };
  await assertAdvises(['serve'], /flock/, { ...alpine, PATH: dataDir });
  await start(alpine);
  await assertAdvises(['serve'], /Another process/, alpine);
  await assertAdvises(['serve'], /Another process/, { PATH: alpine.PATH });
  await server.stop();
});

test('a full disk is reported, and the server goes on once there is room', async () => {
  await start({ ...asOn('fullDisk'), FULL_WHILE });
  assert.equal(await addProduct('Kept'), 200);
  fs.writeFileSync(FULL_WHILE, '');
  assert.equal(await addProduct('Refused'), 500);
  assert.equal(await healthOf(server), '503 diskFull');
  await until(() => /stopped: .*No space left/.test(server.output()));
  assert.equal(await addProduct('Refused'), 500);

  fs.rmSync(FULL_WHILE);
  await until(async () => (await healthOf(server)) === '200 ok');
  assert.equal(await addProduct('Later'), 200);
  assert.deepEqual(await productNames(), ['First', 'Kept', 'Later']);
});

test('the access log has each request, and no secret', async () => {
  await server.signIn(ADMIN.email);
  await admin.request('GET', '/no-such-route?token=hidden');
  await admin.get('/admin/users?search=hidden');
  const line = await server.printed(/(\{.*\/admin\/users.*\})\n/);
  const { method, status, userId } = JSON.parse(line);
  assert.deepEqual([method, status, userId], ['GET', 200, admin.id]);
  assert.match(server.output(), /"\/auth\/login","status":200/);
  const { token, refreshToken } = admin.session;
  for (const secret of ['hidden', PASSWORD, ADMIN.email, token, refreshToken])
    assert.ok(!server.output().includes(secret), secret);
});

test('Ctrl-C on a restore stops the server that is doing it', () =>
  assertRestoreCanBeStopped(settings, admin));

test('stopping answers the request under way, and waits for no idle or stalled connection', async () => {
  const post = `POST /auth/logout HTTP/1.1\r\nHost: crm\r\nContent-Type: application/json\r\nContent-Length: 20\r\nExpect: 100-continue\r\n\r\n`;
  const [, , stalled, slow] = await Promise.all(
    ['', 'GET /hea', post, post].map(text => connectionTo(server, text)),
  );
  await until(() => stalled.heard && slow.heard);
  const stopped = assertStopsInTime(server);
  await until(async () => (await healthOf(server)).startsWith('503'));
  slow.write('{"refreshToken":"x"}');
  await stopped;
  assert.match(slow.heard, /200 OK/);
  assert.doesNotMatch(server.output(), /without waiting/);
});

test('a statement that never ends shows as stuck, and is ended at its deadline', async t => {
  t.mock.method(console, 'error', () => {});
  const database = await openDatabase({
    dataDir,
    deadlines: { silence: 500, statement: 5_000 },
  });
  t.after(database.close);
  const endless = assert.rejects(
    database.asOwner(tx => tx.rows(sql`do $$ begin loop end loop; end $$`)),
  );
  assert.equal(await until(database.trouble), 'stuck');
  await endless;
  assert.equal(database.trouble(), 'down');
  await until(() => !database.trouble());
  const users = await database.asSystem(tx => tx.rows(sql`select from users`));
  assert.equal(users.length, 1);
});

test('checkpoints keep the write-ahead log from growing', async t => {
  const database = await openDatabase({ dataDir });
  t.after(database.close);
  const pool = {
    query: (...given) => database.maintain(c => c.query(...given)),
  };
  // Each switch begins a new file of 16 MB.
  for (let files = 0; files < 24; files++) {
    await pool.query('update settings set currency = currency');
    await pool.query('select pg_switch_wal()');
    await checkpointIfDue(pool);
  }
  const files = fs.readdirSync(path.join(folder, 'pg_wal'));
  assert.ok(files.filter(name => /^[\dA-F]+$/.test(name)).length <= 8, files);
});

test('an older database is backed up before it is migrated, or else left as it is', async () => {
  const database = await openDatabase({ dataDir, asItIs: true });
  await database.maintain(async client => {
    await dropEverything(client);
    await applyMigrations(client, 12);
    await client.query(`insert into settings (time_zone) values ('CAT')`);
  });
  await database.close();
  await assertAdvises(['serve'], /not upgraded.*BACKUP_DIR/s, {
    BACKUP_DIR: path.join(dataDir, 'lock'),
  });

  server = await serve({ ...settings, TIME_ZONE: 'CAT' });
  const file = await server.printed(/backed up to (.*)\n/);
  assert.equal((await checkBackupFile(file)).schema, 12);
  admin = await server.signIn(ADMIN.email);
  const { backups } = await admin.get('/admin/backups');
  // At some hours a nightly backup follows it.
  const listed = backups.find(({ name }) => name === path.basename(file));
  assert.equal(listed.kind, 'beforeUpgrade');
  const directory = await admin.get('/directory');
  assert.equal(directory.settings.timeZone, 'Africa/Maputo');
  await server.stop();
});

test('a full, foreign or damaged folder gets advice that works', async () => {
  fs.writeFileSync(FULL_WHILE, '');
  await assertAdvises(['serve'], /Make room on its disk/, {
    ...asOn('fullDisk'),
    FULL_WHILE,
  });

  const versionFile = path.join(folder, 'PG_VERSION');
  assert.equal(fs.readFileSync(versionFile, 'utf8').trim(), POSTGRES_VERSION);
  fs.writeFileSync(versionFile, '17\n');
  await assertAdvises(['serve'], /PostgreSQL 17.*the release that wrote it/s);
  fs.rmSync(versionFile);
  await assertAdvises(['serve'], /damaged/);
  fs.writeFileSync(versionFile, `${POSTGRES_VERSION}\n`);
  fs.writeFileSync(path.join(folder, 'global/pg_control'), 'not a database');
  const advice = await assertAdvises(['serve'], /damaged.*aside/s);

  fs.renameSync(folder, `${folder}.damaged`);
  const [, file] = /pharma-crm restore (.*\.backup)/.exec(advice);
  assert.match((await command(['restore', file], settings)).output, /Restored/);
});
