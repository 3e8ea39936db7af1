import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '../../server/db/sql.js';
import {
  ASSET,
  attachAsset,
  backupOf,
  contentsOf,
  download,
  restoreTo,
} from '../faults/support/backups.js';
import { command } from '../faults/support/command.js';
import { addRep } from '../support/company.js';
import { startDemoServer } from '../support/demo.js';
import { phoneOf } from '../support/phone.js';
import { startPostgres } from '../support/postgres.js';
import { createPostgresDatabase, startServer } from '../support/server.js';
import { plainOwnerOn, query } from './logins.js';

const now = '2027-03-10T18:00:00+05:30';
delete process.env.TEST_DATABASE_URL;
const cluster = await startPostgres();
after(cluster.stop);
const owner = await plainOwnerOn(cluster);

test('a company moves from the embedded database to PostgreSQL and back, row for row', async t => {
  const embedded = await startDemoServer({
    now,
    reps: 3,
    outletsPerRep: 30,
    months: 1,
  });
  t.after(embedded.stop);
  const [product] = await embedded.admin.get('/admin/products');
  const asset = await attachAsset(embedded.admin, product);
  const file = await backupOf(embedded);

  const url = await createPostgresDatabase(owner);
  const { code, output } = await command(['restore', file], {
    DATABASE_URL: url,
  });
  assert.equal(code, 0, output);
  const moved = await startServer({ now, admin: false, database: { url } });
  t.after(moved.stop);
  const admin = await moved.signIn(embedded.admin.user.email);
  const report = '/admin/reports/rep-scorecard';
  assert.deepEqual(
    (await admin.get(report)).rows,
    (await embedded.admin.get(report)).rows,
  );
  assert.ok(ASSET.equals(await download(moved, admin, asset)));
  assert.deepEqual(
    await query(url, 'table calls'),
    [],
    'Even the owner sees no rows without an identity',
  );

  await restoreTo(embedded, await backupOf(moved));
  assert.deepEqual(
    await contentsOf(await backupOf(embedded)),
    await contentsOf(file),
  );

  const other = await createPostgresDatabase(owner);
  await query(other, 'create table ledger as select 1 as n');
  assert.match(
    (await command(['restore', file], { DATABASE_URL: other })).output,
    /not Pharma CRM’s/,
  );
  assert.deepEqual(await query(other, 'table ledger'), [{ n: 1 }]);
});

test('a transaction held open across a pull is not missed', async t => {
  const server = await startServer({
    now,
    database: { url: await createPostgresDatabase(owner) },
  });
  t.after(server.stop);
  const rep = await addRep(server);
  const phone = await phoneOf(server, rep);
  const { doctor, chemist } = rep.outlets;
  const names = () =>
    [doctor, chemist].map(({ id }) => phone.find('outlets', id).name);
  const rename = ({ id }, name) =>
    sql`update outlets set name = ${name} where id = ${id}`;

  await server.database.asSystem(async slow => {
    await slow.rows(rename(doctor, 'Written first'));
    await server.sql`${rename(chemist, 'Committed first')}`;
    await phone.sync();
    await phone.sync();
    assert.deepEqual(names(), [doctor.name, 'Committed first']);
  });
  await phone.sync();
  assert.deepEqual(names(), ['Written first', 'Committed first']);
});
