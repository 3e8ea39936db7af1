// Two packs of one product, and outlets of one name, can be told apart wherever they are listed.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { productLabel } from '../../domain/values/labels.js';
import { callOn, outletIn, setUpCompany } from '../support/company.js';
import { runAs } from '../support/reports/run.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T18:00:00+05:30' });
after(() => server.stop());
const { admin, rep, today, products } = await setUpCompany(server);
const large = await admin.post('/admin/products', {
  name: 'Cardiol 10',
  packSize: '30 tablets',
  price: 14,
});
const { doctor, chemist } = rep.outlets;
const otherChemist = outletIn(rep.areas.ex, {
  type: 'chemist',
  name: chemist.name,
});
const otherDoctor = outletIn(rep.areas.hq, {
  name: doctor.name,
  speciality: 'ENT',
});
const callAt = (outlet, product, prescriber, qty) =>
  callOn(rep, today, outlet, {
    orders: [{ productId: product.id, qty }],
    rcpa: [{ doctorId: prescriber.id, ownProductId: product.id, ownQty: qty }],
  });
const calls = [
  callAt(chemist, large, doctor, 2),
  callAt(otherChemist, products[0], otherDoctor, 1),
];
await rep.pushOk({ outlets: [otherChemist, otherDoctor], calls });
const report = (name, query) =>
  runAs(admin, name, { from: today, to: today, ...query });

test('charts label packs and namesakes', async () => {
  const chemists = ['City Chemist (Town Centre)', 'City Chemist (Riverside)'];
  for (const [name, by, labels] of [
    [
      'order-booking',
      'product',
      ['Cardiol 10 (30 tablets)', 'Cardiol 10 (10 tablets)'],
    ],
    ['order-booking', 'outlet', chemists],
    ['order-booking', 'call', chemists],
    [
      'prescription-audit',
      'doctor',
      ['Dr. Anil Mehta (Cardiology)', 'Dr. Anil Mehta (ENT)'],
    ],
  ]) {
    const { chart } = await report(name, { by });
    assert.deepEqual(
      chart.points.map(point => point.label),
      labels,
    );
  }
  const { narrowings } = await report('order-booking', { productId: large.id });
  assert.equal(narrowings[0].name, 'Cardiol 10 (30 tablets)');
});

test('tables and their files have the area and kind beside an outlet', async () => {
  const file = await report('prescription-audit', {
    by: 'doctor',
    format: 'csv',
  });
  assert.match(file, /Doctor,Area,Speciality,/);
  assert.match(file, /Dr. Anil Mehta,Town Centre,ENT,/);
  const { rows } = await report('order-booking', { by: 'outlet' });
  assert.deepEqual(
    rows.map(row => [row.area, row.listedAs]),
    [
      ['Town Centre', 'Chemist'],
      ['Riverside', 'Chemist'],
    ],
  );
});

test('a dispatch and a call name their pack', async () => {
  await admin.post('/admin/dispatches', {
    repId: rep.id,
    productId: large.id,
    date: today,
    qty: 5,
  });
  const { rows } = await admin.get('/admin/dispatches?month=2027-03');
  assert.equal(rows[0].product, 'Cardiol 10 (30 tablets)');
  const call = await admin.get(`/calls/${calls[0].id}`);
  assert.equal(
    productLabel(call.products, large.id),
    'Cardiol 10 (30 tablets)',
  );
});
