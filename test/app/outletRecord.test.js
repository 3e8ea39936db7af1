import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { rankProducts } from '../../domain/calls/callEntry.js';
import {
  auditSummary,
  salesSummary,
} from '../../domain/outlets/outletHistory.js';
import { changeOutlet } from '../../src/Controller/OutletController.js';
import { saveSales } from '../../src/Controller/SalesController.js';
import { selectOutletRows } from '../../src/Redux/territorySelectors.js';
import { selectVisitsOf } from '../../src/Redux/visitSelectors.js';
import { addRep, callOn, openOf, setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-02-01T12:00:00+05:30' });
after(server.stop);
const { admin, manager, rep, products } = await setUpCompany(server);
const orders = [{ productId: products[0].id, qty: 10 }];
const goTo = date => server.clock.set(`${date}T12:00:00+05:30`);

async function call(by, outlet, fields) {
  const date = await server.today();
  const record = callOn(by, date, outlet, fields);
  const results = await by.push({ dcrs: [openOf(by, date)], calls: [record] });
  return results.find(result => result.id === record.id);
}
const progressOn = (phone, { id }) =>
  phone.select(selectOutletRows).find(row => row.id === id).progress;

test('a successor owes what the manager sees, and knows how much history there is', async () => {
  const { doctor } = rep.outlets;
  const missed = { outcome: 'notMet', reason: 'Away' };
  for (const [day, fields] of [
    ['02-02', { orders }],
    ['02-09', { orders }],
    ['02-16'],
    ['03-01'],
    ['03-02'],
    ['03-03'],
    ['03-04', missed],
    ['03-05', missed],
  ]) {
    goTo(`2027-${day}`);
    assert.equal((await call(rep, doctor, fields)).status, 'ok');
  }
  const successor = await addRep(server, { managerId: manager.id });
  const path = `/outlets/${doctor.id}`;
  const statusFor = async user =>
    (await user.request('GET', `${path}/visits`)).status;
  assert.equal(await statusFor(successor), 404);
  await admin.patch(`/admin/users/${rep.id}`, {
    territoryIds: [],
    managerId: null,
  });
  await admin.patch(`/admin/users/${successor.id}`, {
    territoryIds: [rep.territory.id],
  });
  assert.equal(await statusFor(rep), 404);

  const phone = await phoneOf(server, successor);
  const seen = await manager.get(path);
  assert.deepEqual(progressOn(phone, doctor), seen.outlet.progress);
  assert.deepEqual([seen.outlet.progress.done, seen.visits.length], [3, 8]);
  const [{ moreVisits, moreOrders }] = phone.list('recalls');
  assert.deepEqual(
    [phone.select(selectVisitsOf)(doctor.id).length, moreVisits, moreOrders],
    [6, 2, 1],
  );
  assert.deepEqual(
    (await successor.get(`${path}/visits`)).map(one => one.id),
    seen.visits.map(one => one.id),
  );
});

test('a rep’s change of visits a month counts from next month, and an admin’s from today', async () => {
  goTo('2027-03-10');
  const own = await addRep(server);
  const { doctor, exDoctor } = own.outlets;
  const phone = await phoneOf(server, own);
  const onPhone = () =>
    [doctor, exDoctor].map(one => progressOn(phone, one).required);
  async function reported(month) {
    const { rows } = await admin.get(
      `/admin/reports/visit-frequency?by=doctor&repId=${own.id}&from=${month}-01&to=${month}-30`,
    );
    return [doctor, exDoctor].map(
      ({ id }) => rows.find(row => row.doctorId === id).required,
    );
  }

  await phone.dispatch(changeOutlet(doctor.id, { visitsPerMonth: 0 }));
  assert.deepEqual(onPhone(), [3, 2]);
  await admin.patch(`/admin/outlets/${exDoctor.id}`, { visitsPerMonth: 5 });
  await phone.sync();
  await admin.patch(`/admin/outlets/${doctor.id}`, { visitClass: 'B' });
  await phone.sync();
  assert.deepEqual(onPhone(), [2, 5]);

  goTo('2027-04-02');
  await admin.patch(`/admin/outlets/${exDoctor.id}`, { visitsPerMonth: null });
  await phone.sync();
  assert.deepEqual(onPhone(), [0, 2]);
  assert.deepEqual(await reported('2027-03'), [2, 5]);
  assert.deepEqual(await reported('2027-04'), [0, 2]);
});

test('another territory’s stockist can be named in orders and sales while it serves the rep’s', async () => {
  goTo('2027-04-05');
  const home = await addRep(server);
  const served = await addRep(server, { managerId: manager.id });
  const { stockist } = home.outlets;
  const phone = await phoneOf(server, served);
  const change = fields => admin.patch(`/admin/outlets/${stockist.id}`, fields);
  const order = () =>
    call(served, served.outlets.chemist, { orders, stockistId: stockist.id });
  assert.equal((await order()).status, 'error');

  await change({
    name: 'Hub Agency',
    notes: 'Private',
    otherTerritoryIds: [served.territory.id],
  });
  await phone.sync();
  const [shared] = phone.list('sharedStockists');
  assert.deepEqual([shared.name, shared.notes], ['Hub Agency', undefined]);
  const atHome = await phoneOf(server, home);
  await atHome.dispatch(changeOutlet(stockist.id, { phone: '555 0100' }));
  await atHome.sync();
  assert.ok(
    !JSON.stringify(atHome.list('outlets')).includes(served.territory.id),
  );
  const { outlet } = await admin.get(`/outlets/${stockist.id}`);
  assert.deepEqual(
    [outlet.phone, outlet.otherTerritoryIds],
    ['555 0100', [served.territory.id]],
  );
  const booked = await order();
  assert.equal(
    (await manager.get(`/calls/${booked.id}`)).stockistName,
    'Hub Agency',
  );
  const summary = await manager.get(
    `/outlets/summary?territoryId=${served.territory.id}`,
  );
  assert.equal(summary.sharedStockists[0].id, stockist.id);
  assert.equal((await call(served, stockist)).status, 'error');
  const [edit] = await served.push({
    outlets: [{ id: stockist.id, rev: 2, name: 'Mine' }],
  });
  assert.equal(edit.status, 'error');

  await phone.dispatch(
    saveSales(
      { kind: 'primary', month: '2027-04', toOutletId: stockist.id },
      { [products[0].id]: { qty: '20', value: '' } },
    ),
  );
  server.clock.advance({ minutes: 5 });
  await change({ otherTerritoryIds: null });
  server.clock.advance({ minutes: 5 });
  await phone.sync();
  assert.deepEqual([phone.outbox(), phone.list('sharedStockists')], [[], []]);
  const { rows } = await manager.get(
    `/admin/reports/secondary-sales?by=seller&territoryId=${served.territory.id}&from=2027-04-01&to=2027-04-30`,
  );
  assert.deepEqual([rows[0].seller, rows[0].primaryQty], ['Hub Agency', 20]);
  assert.deepEqual(
    (await home.get(`/outlets/${stockist.id}/figures`)).sales,
    [],
  );
  assert.equal((await order()).status, 'error');
});

test('a successor and their manager get the audits and sales of the rep before', async () => {
  goTo('2027-04-06');
  const before = await addRep(server);
  const successor = await addRep(server, { managerId: manager.id });
  const { doctor, exDoctor, chemist, stockist } = before.outlets;
  const rcpa = [doctor, exDoctor].map(({ id }) => ({
    doctorId: id,
    ownProductId: products[0].id,
    ownQty: 3,
    competitorName: 'Rival',
    competitorQty: 9,
  }));
  await call(before, chemist, { rcpa });
  const phone = await phoneOf(server, before);
  await phone.dispatch(
    saveSales(
      {
        kind: 'secondary',
        month: '2027-04',
        fromOutletId: stockist.id,
        toOutletId: chemist.id,
      },
      { [products[0].id]: { qty: '7', value: '700' } },
    ),
  );
  await phone.sync();
  assert.equal(phone.list('territories')[0].othersHeldUntil, null);
  assert.equal(
    (await successor.request('GET', `/outlets/${doctor.id}/figures`)).status,
    404,
  );

  goTo('2027-05-03');
  await admin.patch(`/admin/users/${before.id}`, { territoryIds: [] });
  await admin.patch(`/admin/users/${successor.id}`, {
    territoryIds: [before.territory.id],
  });
  const { territories } = (await successor.pull()).changes;
  assert.equal(territories[0].othersHeldUntil, '2027-05-03');
  for (const read of [
    ({ id }) => successor.get(`/outlets/${id}/figures`),
    ({ id }) => manager.get(`/outlets/${id}`),
  ]) {
    const { audits } = await read(doctor);
    const { sharePct, chemists } = auditSummary([doctor.id], audits);
    assert.deepEqual(
      [sharePct, chemists[0].callId, audits[0].rcpa.length],
      [25, undefined, 1],
    );
    const [month] = salesSummary([chemist.id], (await read(chemist)).sales);
    assert.deepEqual([month.sold, month.qty, month.value], [false, 7, 700]);
  }
});

test('focus products lead a call, in their order, before the usual ones', () => {
  const catalogue = ['a', 'b', 'c', 'd'].map(id => ({ id }));
  const visits = Array(9).fill({
    productsDetailed: ['b'],
    samples: [],
    orders: [],
  });
  assert.deepEqual(
    rankProducts(catalogue, visits, ['d', 'c']).map(one => one.id),
    ['d', 'c', 'b', 'a'],
  );
});
