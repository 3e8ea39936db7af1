// The command line on one embedded data folder, from the first start on.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '../../server/db/database.js';
import { sql } from '../../server/db/sql.js';
import { clientFor } from '../support/client.js';
import { ADMIN } from '../support/server.js';
import { contentsOf, newFile } from './support/backups.js';
import {
  command,
  FIRST_ADMIN,
  scratchFolder,
  serve,
} from './support/command.js';

const dataDir = path.join(scratchFolder(), 'data');
const settings = { DATA_DIR: dataDir };
const file = newFile();
let server;
let admin;

async function assertRefused(args, given, message) {
  const { code, output } = await command(args, given);
  assert.equal(code, 1, output);
  assert.match(output, message);
  assert.doesNotMatch(output, /\n\s+at /);
}
const productNames = async () =>
  (await admin.get('/admin/products')).map(product => product.name);

test('a mistaken command or setting is explained, and makes no database', async () => {
  await assertRefused(['backup'], settings, /Usage/);
  await assertRefused(
    ['serve'],
    { ...settings, PORT: 'http' },
    /PORT must be a number/,
  );
  await assertRefused(
    ['serve'],
    { ...settings, ADMIN_EMAIL: ADMIN.email },
    /ADMIN_PASSWORD/,
  );
  await assertRefused(['backup', file], settings, /no database in/);
  await assertRefused(['restore', file], settings, /could not be read/);
  assert.ok(!fs.existsSync(dataDir));
});

test('a database or folder that cannot be used is named, without its password', async () => {
  const closed = net.createServer().listen(0, '127.0.0.1');
  await once(closed, 'listening');
  const address = `127.0.0.1:${closed.address().port}`;
  await once(closed.close(), 'close');
  const url = `postgres://crm:s3cret@${address}/crm`;
  const down = /^(?!.*s3cret).*DATABASE_URL.*ECONNREFUSED/s;
  await assertRefused(['serve'], { DATABASE_URL: url }, down);
  await assertRefused(['backup', file], { DATABASE_URL: url }, down);
  await assertRefused(
    ['serve'],
    { DATABASE_URL: address },
    /DATABASE_URL must look like/,
  );

  const notFolder = path.join(scratchFolder(), 'file');
  fs.writeFileSync(notFolder, '');
  await assertRefused(
    ['serve'],
    { DATA_DIR: notFolder },
    /Cannot write.*DATA_DIR/,
  );
});

test('--help after a command is no file name', async () => {
  const { code, output } = await command(['backup', '--help'], settings);
  assert.equal(code, 0);
  assert.match(output, /^Usage/);
});

test('the first start has no account, and prints a link that works once', async () => {
  server = await serve(settings);
  const token = await server.printed(/setup\?token=(\S+)\n/);
  const setUp = async given =>
    (await server.guest.request('POST', '/auth/setup', { ...ADMIN, ...given }))
      .status;
  assert.equal(await setUp({ token: 'a guess' }), 403);
  assert.equal(await setUp({ token }), 200);
  assert.equal(await setUp({ token, email: 'second@example.com' }), 403);
  admin = await server.signIn(ADMIN.email);
  assert.equal(fs.statSync(dataDir).mode % 0o1000, 0o700);
});

test('a second process on the folder is refused', () =>
  assertRefused(
    ['serve'],
    settings,
    /Another process is using the data folder/,
  ));

test('backup and restore work beside the running server', async () => {
  await admin.post('/admin/products', { name: 'Before', price: 1 });
  assert.match(
    (await command(['backup', file], settings)).output,
    /Wrote \d+ rows/,
  );
  await admin.post('/admin/products', { name: 'After', price: 1 });
  const { output } = await command(['restore', file], settings);
  assert.equal((await admin.request('GET', '/admin/users')).status, 401);
  await admin.signInAgain();
  assert.deepEqual(await productNames(), ['Before']);
  const { products } = await contentsOf(/kept in (.+)/.exec(output)[1]);
  assert.equal(products.length, 2);
});

test('the server does that work only for a holder of its key', async () => {
  const keyFile = path.join(dataDir, 'tasks.json');
  assert.equal(fs.statSync(keyFile).mode % 0o1000, 0o600);
  const { port } = JSON.parse(fs.readFileSync(keyFile));
  const task = { name: 'backUp', input: { file: newFile() } };
  const { status } = await clientFor(`http://127.0.0.1:${port}`).request(
    'POST',
    '/',
    task,
  );
  assert.deepEqual([status, fs.existsSync(task.input.file)], [403, false]);
});

let resetPassword;

test('reset-password works beside it too, and ends the user’s sessions', async () => {
  await assertRefused(
    ['reset-password', 'nobody@example.com'],
    settings,
    /No user has/,
  );
  const { output } = await command(
    ['reset-password', ADMIN.email.toUpperCase()],
    settings,
  );
  assert.equal((await admin.request('GET', '/admin/users')).status, 401);
  [, resetPassword] = /: (\S+)/.exec(output);
  await server.signIn(ADMIN.email, resetPassword);
});

test('after a kill the commands open the folder themselves, and later starts make no new admin', async () => {
  await server.kill();
  assert.equal((await command(['restore', file], settings)).code, 0);
  server = await serve({
    ...settings,
    ...FIRST_ADMIN,
    ADMIN_EMAIL: 'second@example.com',
  });
  admin = await server.signIn(ADMIN.email, resetPassword);
  assert.equal((await admin.get('/admin/users')).length, 1);
  assert.deepEqual(await server.stop(), [0, null]);
  assert.doesNotMatch(server.output(), /token/);
});

test('a database from a newer release is refused untouched', async () => {
  const withDatabase = async work => {
    const database = await openDatabase({ dataDir, asItIs: true });
    return work(database).finally(database.close);
  };
  const snapshot = database =>
    database.asSystem(tx =>
      tx.rows(
        sql`select t::text from installation t union all select u::text
          from users u union all select s::text from settings s`,
      ),
    );
  const before = await withDatabase(async database => {
    await database.asOwner(tx =>
      tx.send(sql`insert into schema_version (version) values (999)`),
    );
    return snapshot(database);
  });
  await assertRefused(['serve'], settings, /format 999.*Nothing was changed/);
  assert.deepEqual(await withDatabase(snapshot), before);
});
