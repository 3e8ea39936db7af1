import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { saleId } from '../../domain/records/ids.js';
import { countedSales, totalOf } from '../../domain/sales/sales.js';
import { asChange } from '../../domain/targets/targets.js';
import { addRep, addUser, setUpCompany } from '../support/company.js';
import { runAs } from '../support/reports/run.js';
import { startServer } from '../support/server.js';
import { uploader } from '../support/uploads.js';

const server = await startServer({ now: '2027-01-12T10:00:00+05:30' });
after(server.stop);
const { admin, manager, products } = await setUpCompany(server);
const productId = products[0].id;
const otherManager = await addUser(server, { role: 'manager' });
const reps = {};
for (const name of ['Asha', 'Bala', 'Chitra', 'Dev']) {
  const rep = await addRep(server, { name, managerId: manager.id });
  await server.sql`update outlets set name = ${`${name} Pharma`} where id = ${rep.outlets.stockist.id}`;
  reps[name] = rep;
}
const { Asha: asha, Bala: bala, Chitra: chitra, Dev: dev } = reps;
server.clock.set('2027-03-15T10:00:00+05:30');
await server.signInAgain();

const month = '2027-03';
const change = ({ id }, fields) => admin.patch(`/admin/users/${id}`, fields);
const joinIn = ({ territory }, name) =>
  addUser(server, {
    name,
    managerId: otherManager.id,
    territoryIds: [territory.id],
  });
function enter(rep, qty, { outlets } = rep) {
  const sale = {
    kind: 'secondary',
    month,
    productId,
    fromOutletId: outlets.stockist.id,
    qty,
  };
  return rep.pushOk({ sales: [{ ...sale, id: saleId(rep.id, sale) }] });
}
async function upload(seller, qty, rep = '') {
  const { errors } = await uploader(server).commit(
    'sales',
    'Kind,Month,Product,Qty,From,Rep',
    `Secondary,${month},P1,${qty},${seller},${rep}`,
  );
  assert.deepEqual(errors, []);
}
async function soldIn({ territory }, client = admin) {
  const { rows } = await runAs(client, 'secondary-sales', {
    from: '2027-03-01',
    to: '2027-03-31',
    by: 'rep',
    territoryId: territory.id,
  });
  return Object.fromEntries(rows.map(row => [row.rep, row.secondaryQty]));
}

test('an upload to the successor replaces a mover’s entries, for their manager and on their phone too', async () => {
  await enter(asha, 40);
  await change(asha, { territoryIds: [dev.territory.id] });
  await joinIn(asha, 'Esha');
  assert.deepEqual(await soldIn(asha), { Asha: 40 });
  const { cursor } = await asha.pull();

  await upload('Asha Pharma', 100);
  assert.deepEqual(await soldIn(asha), { Esha: 100 });
  assert.deepEqual(await soldIn(asha, manager), {});
  const { sales } = (await asha.pull({ since: cursor })).changes;
  assert.deepEqual([sales.length, countedSales(sales)], [1, []]);
});

test('a month that was partly uploaded before the handover counts once, for the successor', async () => {
  await enter(bala, 10);
  await upload('Bala Pharma', 30);
  await change(bala, { leftOn: '2027-03-14', territoryIds: [] });
  await enter(await joinIn(bala, 'Farid'), 50, bala);
  await upload('Bala Pharma', 90);
  assert.deepEqual(await soldIn(bala), { Farid: 90 });
});

test('an upload for one of two reps in a territory leaves the other’s entries, until that proves a handover', async () => {
  await enter(chitra, 20);
  await joinIn(chitra, 'Gita');
  await upload('Chitra Pharma', 70, 'Gita');
  assert.deepEqual(await soldIn(chitra), { Chitra: 20, Gita: 70 });
  await change(chitra, { leftOn: '2027-03-14' });
  assert.deepEqual(await soldIn(chitra), { Gita: 70 });
});

async function apply(tool, request) {
  const { cells } = await admin.post(`/admin/targets/${tool}/preview`, request);
  await admin.put('/admin/targets', cells.map(asChange));
}
const unitsOf = async (year, query) =>
  totalOf(
    await admin.get(
      `/admin/targets?from=${year}-01&to=${year}-12&${new URLSearchParams(query)}`,
    ),
  ).qty;

test('top down gives a rep who moved in with another a share from then on, and loses nothing', async () => {
  await apply('top-down', {
    from: '2027-01',
    to: '2027-12',
    productIds: [productId],
    measure: 'qty',
    shares: [asha.territory, dev.territory, asha].map(({ id }) => ({
      id,
      figure: 120,
    })),
  });
  assert.equal(await unitsOf(2027, { territoryId: asha.territory.id }), 120);
  assert.equal(await unitsOf(2027, { repId: dev.id }), 140);
  assert.equal(await unitsOf(2027, { repId: asha.id }), 120);
});

test('split, spread and copy reach a vacant territory', async () => {
  const { id: territoryId } = await admin.post('/admin/territories', {
    name: 'Satara',
    routeAreas: [],
  });
  const territoryIds = [territoryId, asha.territory.id];
  const request = {
    territoryIds,
    productId,
    month: '2028-01',
    span: 12,
    qty: 240,
    basis: 'even',
  };
  await apply('split', request);
  assert.equal(await unitsOf(2028, { territoryId }), 120);
  await apply('spread', request);
  await apply('copy', {
    ...request,
    sourceMonth: '2028-01',
    month: '2029-01',
    growthPct: '+10',
  });
  assert.equal(await unitsOf(2029, { territoryId }), 264);

  server.clock.set('2027-04-02T10:00:00+05:30');
  await server.signInAgain();
  await apply('split', {
    ...request,
    territoryIds: [asha.territory.id, bala.territory.id],
    qty: 380,
    basis: 'sales',
  });
  assert.equal(await unitsOf(2028, { territoryId: bala.territory.id }), 180);
  const both = await admin.request('POST', '/admin/targets/split/preview', {
    ...request,
    repIds: [dev.id],
  });
  assert.equal(both.status, 400);
});
