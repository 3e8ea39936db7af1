// A data folder, its backup and a phone's storage, as the first release left them on 11 March.
// What they hold is told in fixtures/release1/make.js.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import zlib from 'node:zlib';
import { extract } from 'tar';
import { readBackupFile } from '../../server/backup/file.js';
import { selectCallDrafts } from '../../src/Redux/draftSelectors.js';
import { describeLines } from '../support/pay.js';
import { memoryDisk, startPhone } from '../support/phone.js';
import { ADMIN, startServer } from '../support/server.js';
import { deviceFor } from './fixtures/version1.js';
import { backupOf, download, restoreTo } from './support/backups.js';
import { scratchFolder } from './support/command.js';

const fixture = name =>
  fileURLToPath(new URL(`fixtures/release1/${name}`, import.meta.url));
const BACKUP = fixture('company.backup');
const STARTED = { now: '2027-03-11T18:00:00+05:30', admin: false };
const RENAMED = { clean_pull_at: 'caught_up_at' };
// A migration may stamp a row again, and work its search key out afresh.
const NOT_KEPT = ['updated_at', 'search_key'];

async function tablesOf(file) {
  const tables = {};
  let table;
  for await (const part of readBackupFile(file)) {
    if (part.table) table = tables[part.table] = { ...part, rows: [] };
    else table?.rows.push(...JSON.parse(part));
  }
  return tables;
}

async function assertEveryRowKept(server, except) {
  const now = await tablesOf(await backupOf(server));
  for (const [name, was] of Object.entries(await tablesOf(BACKUP))) {
    if (except.includes(name)) continue;
    const columns = was.columns
      .filter(column => !NOT_KEPT.includes(column))
      .map(column => RENAMED[column] ?? column);
    const texts = table => {
      const names = table.columns.map(column => RENAMED[column] ?? column);
      return table.rows.map(row =>
        JSON.stringify(columns.map(column => row[names.indexOf(column)])),
      );
    };
    const kept = texts(now[name]);
    assert.deepEqual(
      texts(was).filter(row => !kept.includes(row)),
      [],
      `Rows of ${name} were lost or changed`,
    );
  }
}

async function releasedPhone(server) {
  const disk = memoryDisk();
  const stores = JSON.parse(fs.readFileSync(fixture('phone.json')));
  for (const [name, values] of Object.entries(stores))
    await disk.open(name).setMany(values);
  const phone = await startPhone(server, { disk, ...deviceFor(server) });
  assert.equal(phone.outbox().length, 15);
  assert.deepEqual(
    phone.select(selectCallDrafts).map(draft => draft.values.notes),
    ['Half typed'],
  );
  return phone;
}

// Its retries are no conflicts, its unsent day is paid, and what awaited the rep still does.
async function assertWorkGoesOn(server, phone) {
  await phone.sync();
  assert.deepEqual(
    phone
      .outbox()
      .map(({ entity, status }) => `${entity} ${status}`)
      .sort(),
    ['calls error', 'dcrs error', 'outlets conflict'],
  );
  assert.deepEqual(describeLines(phone.list('expenses')), [
    '2027-02 2027-02-26 DA 300',
    '2027-02 2027-02-26 other 120',
    '2027-02 2027-02-26 travel 80',
    '2027-03 2027-02-27 other 35.5',
    '2027-03 2027-03-10 DA 200',
    '2027-03 2027-03-10 travel 15',
    '2027-03 2027-03-11 DA 300',
    '2027-03 2027-03-11 travel 40',
  ]);
  const [{ state, total }] = phone.list('statements');
  assert.deepEqual([state, total], ['approved', 500]);

  const admin = await server.signIn(ADMIN.email);
  const { totals } = await admin.get(
    '/admin/reports/daily-activity?from=2027-02-01&to=2027-03-11',
  );
  assert.deepEqual(
    [totals.doctorCalls, totals.orderValue, totals.km],
    [3, 75, 70],
  );
  assert.equal(
    String(await download(server, admin, phone.list('assets')[0])),
    '%PDF-1.4\n%%EOF\n',
  );
}

const EMBEDDED = { skip: Boolean(process.env.TEST_DATABASE_URL) };

test(
  'the data folder opens whole, and its phone goes on without signing in',
  EMBEDDED,
  async t => {
    const dataDir = scratchFolder();
    await pipeline(
      fs.createReadStream(fixture('data.tar.br')),
      zlib.createBrotliDecompress(),
      extract({ cwd: dataDir }),
    );
    const server = await startServer({ ...STARTED, database: { dataDir } });
    t.after(server.stop);
    await assertEveryRowKept(server, []);
    await assertWorkGoesOn(server, await releasedPhone(server));
  },
);

test('the backup restores whole, and the phone goes on once its rep signs in', async t => {
  const server = await startServer(STARTED);
  t.after(server.stop);
  await restoreTo(server, BACKUP);
  await assertEveryRowKept(server, ['installation', 'tokens']);
  const phone = await releasedPhone(server);
  await phone.signIn(phone.state().session.user.email);
  await assertWorkGoesOn(server, phone);
});
