import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import zlib from 'node:zlib';
import { dropEverything } from '../../server/backup/catalogue.js';
import {
  applyMigrations,
  latestSchema,
  storedSchema,
} from '../../server/db/migrate.js';
import { sql } from '../../server/db/sql.js';
import { deleteCall, saveCall } from '../../src/Controller/CallController.js';
import { closeDay } from '../../src/Controller/DayController.js';
import { saveExpense } from '../../src/Controller/ExpenseController.js';
import {
  addOutlet,
  changeOutlet,
} from '../../src/Controller/OutletController.js';
import { addRep, callOn, outletIn, setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';
import {
  ASSET,
  attachAsset,
  backupOf,
  contentsOf,
  download,
  newFile,
  restoreTo,
} from './support/backups.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, rep: firstRep, products } = await setUpCompany(server);
const contents = async () => contentsOf(await backupOf(server));

async function workOf(rep) {
  const query = select => server.sql`${select} order by 1, 2`;
  return {
    outlets: await query(
      sql`select id, name, notes from outlets where created_by = ${rep.id}`,
    ),
    calls: await query(
      sql`select id, notes, order_value from calls where rep_id = ${rep.id} and not deleted`,
    ),
    days: await query(
      sql`select date, state, km, call_count from dcrs where rep_id = ${rep.id}`,
    ),
    pay: await query(
      sql`select date, kind, amount from expenses where rep_id = ${rep.id} and not deleted`,
    ),
  };
}

async function workDays(phone, rep, days) {
  for (let day = 0; day < days; day++) {
    const id = randomUUID();
    const date = await server.today();
    await phone.dispatch(addOutlet(id, outletIn(rep.areas.ex)));
    await phone.dispatch(
      saveCall({
        outletId: id,
        orders: [{ productId: products[0].id, qty: 3 }],
      }),
    );
    await phone.dispatch(
      saveExpense({ id: randomUUID() }, { date, amount: 45.5 }),
    );
    await phone.dispatch(closeDay(date, { km: 40 }));
    await phone.sync();
    server.clock.advance({ days: 1 });
  }
}

test('a restore brings back every row and asset, and keeps a copy of what it replaces', async () => {
  const asset = await attachAsset(admin, products[0]);
  await firstRep.pushOk({
    outlets: [
      outletIn(firstRep.areas.hq, { notes: `"'\\\n\u2028 डॉक्टर 💊 null` }),
    ],
  });
  const file = await backupOf(server);
  assert.equal(fs.statSync(file).mode % 0o1000, 0o600);
  await admin.delete(`/admin/assets/${asset.id}`);
  const later = await contents();

  const safetyFile = newFile();
  await restoreTo(server, file, safetyFile);
  assert.deepEqual(await contents(), await contentsOf(file));
  assert.deepEqual(await contentsOf(safetyFile), later);
  assert.ok(ASSET.equals(await download(server, firstRep, asset)));
});

test('the schema has nothing that a backup leaves out', async () => {
  const others = await server.database.asOwner(tx =>
    tx.rows(
      sql`select relname from pg_class where relnamespace = 'public'::regnamespace and relkind not in ('r', 'v', 'i')`,
    ),
  );
  assert.deepEqual(others, []);
});

test('a backup taken during pushes is of one moment', async () => {
  const rep = await addRep(server);
  const today = await server.today();
  let pushing = true;
  const pushes = (async () => {
    while (pushing) {
      const outlet = outletIn(rep.areas.hq, { name: 'Dr. Meanwhile' });
      await rep.pushOk({
        outlets: [outlet],
        calls: [callOn(rep, today, outlet)],
      });
    }
  })();
  await rep.pull();
  const file = await backupOf(server).finally(() => (pushing = false));
  await pushes;
  const { outlets, calls } = await contentsOf(file);
  const count = rows =>
    rows.filter(row => row.includes('Dr. Meanwhile')).length;
  assert.equal(count(outlets), count(calls));
});

test('a file that is cut short, damaged, foreign or newer is refused with the database untouched', async () => {
  const whole = fs.readFileSync(await backupOf(server));
  const text = zlib.gunzipSync(whole).toString();
  const edited = (from, to) => zlib.gzipSync(text.replace(from, to));
  const wrongSum = Buffer.from(whole).fill(
    0,
    whole.length - 8,
    whole.length - 4,
  );
  const before = await contents();
  for (const [bytes, message] of [
    [whole.subarray(0, whole.length - 200), /cut short or damaged/],
    [wrongSum, /cut short or damaged/],
    [edited('{"end":true}\n', ''), /cut short or damaged/],
    [
      edited('"table":"users"', '"table":"users; drop table calls"'),
      /does not match/,
    ],
    [edited('"format":1', '"format":2'), /newer release/],
    [edited(/"schema":\d+/, '"schema":999'), /newer release/],
    [Buffer.from('name,area\n'), /not a Pharma CRM backup/],
    [zlib.gzipSync('name,area\n'), /not a Pharma CRM backup/],
  ]) {
    const file = newFile();
    fs.writeFileSync(file, bytes);
    await assert.rejects(restoreTo(server, file), message);
  }
  assert.deepEqual(await contents(), before);
});

test('nothing is replaced unless the safety copy can be written', async () => {
  const file = await backupOf(server);
  await addRep(server);
  const before = await contents();
  await assert.rejects(
    restoreTo(server, file, path.join(newFile(), 'no-such-folder')),
    /could not be written/,
  );
  assert.deepEqual(await contents(), before);
});

test('after an older backup is restored, a phone resends what it holds', async () => {
  const rep = await addRep(server);
  const phone = await phoneOf(server, rep);
  const outletId = rep.outlets.doctor.id;
  const [edited, deleted] = [
    await phone.dispatch(saveCall({ outletId })),
    await phone.dispatch(saveCall({ outletId })),
  ];
  await phone.sync();
  const file = await backupOf(server);

  await phone.dispatch(saveCall({ id: edited, outletId, notes: 'Edited' }));
  await phone.dispatch(deleteCall(deleted));
  await phone.dispatch(changeOutlet(outletId, { notes: 'Moved upstairs' }));
  await workDays(phone, rep, 4);
  await phone.dispatch(saveCall({ outletId }));
  await phone.sync();
  const expected = await workOf(rep);

  await restoreTo(server, file);
  assert.notDeepEqual(await workOf(rep), expected);
  // The day's close is unsent, and must wait for the call that the server lost.
  const date = await server.today();
  await phone.dispatch(closeDay(date, { km: 10 }));
  assert.equal(await phone.trySync(), false);
  await phone.signIn(rep.user.email);
  await phone.sync();
  expected.pay.push(
    { date, kind: 'DA', amount: 200 },
    { date, kind: 'travel', amount: 15 },
  );
  Object.assign(expected.days.at(-1), { state: 'closed', km: 10 });
  assert.deepEqual([await workOf(rep), phone.outbox()], [expected, []]);
  assert.equal(phone.list('expenses').length, expected.pay.length);
});

test('so does a phone that the backup never knew, once its rep signs in again, however much it holds', async () => {
  const rep = await addRep(server);
  const file = await backupOf(server);
  const phone = await phoneOf(server, rep);
  await rep.pushOk({
    outlets: Array.from({ length: 1_000 }, () => outletIn(rep.areas.hq)),
  });
  await workDays(phone, rep, 4);
  const expected = await workOf(rep);

  await restoreTo(server, file);
  assert.equal(await phone.trySync(), false);
  assert.ok(phone.state().session.expired);
  await phone.signIn(rep.user.email);
  await phone.sync();
  assert.deepEqual([await workOf(rep), phone.outbox()], [expected, []]);
});

test('a backup of an older schema is restored and migrated', async () => {
  await server.database.maintain(async client => {
    await dropEverything(client);
    await applyMigrations(client, 6);
    await client.query(`set local role crm_system; select adopt_cluster('old');
      insert into settings (time_zone, company_name) values ('UTC', 'Old Company')`);
  });
  await restoreTo(server, await backupOf(server));
  assert.equal(
    await server.database.maintain(storedSchema),
    await latestSchema(),
  );
  assert.deepEqual(await server.sql`select company_name from settings`, [
    { companyName: 'Old Company' },
  ]);
});
