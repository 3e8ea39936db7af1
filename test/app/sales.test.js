import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { hasTypedValue } from '../../domain/sales/sales.js';
import { saveRecord } from '../../src/Controller/RecordController.js';
import { saveSales } from '../../src/Controller/SalesController.js';
import { selectAchievement } from '../../src/Redux/salesSelectors.js';
import { setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const month = '2027-05';
let server, admin, rep, phone, cardiol, tussin, sheet;

before(async () => {
  server = await startServer({ now: '2027-05-12T06:00:00Z' });
  const company = await setUpCompany(server);
  ({ admin, rep } = company);
  [cardiol, tussin] = company.products;
  await admin.put('/admin/targets', [
    { repId: rep.id, productId: cardiol.id, month, qty: 300 },
  ]);
  phone = await phoneOf(server, rep);
  sheet = { kind: 'secondary', month, fromOutletId: rep.outlets.stockist.id };
});
after(() => server.stop());

const achievement = () => phone.select(selectAchievement, month);

// The phone shows the figure before it syncs, and the report agrees once it has.
async function expectEverywhere(achievedValue, achievementPct) {
  const figures = row => [row.achievedValue, row.achievementPct];
  assert.deepEqual(figures(achievement()), [achievedValue, achievementPct]);
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  const { totals } = await admin.get(
    `/admin/reports/target-achievement?from=${month}-01&to=${month}-12`,
  );
  assert.deepEqual(
    [figures(achievement()), figures(totals)],
    Array(2).fill([achievedValue, achievementPct]),
  );
}

test('sales entered offline survive a restart, and count as the report does', async () => {
  assert.equal(achievement().hasSales, false);
  await phone.dispatch(
    saveSales(sheet, {
      [cardiol.id]: { qty: '100' },
      [tussin.id]: { qty: '2', value: '20.50' },
    }),
  );
  await phone.dispatch(
    saveSales(
      { kind: 'primary', month, toOutletId: sheet.fromOutletId },
      { [cardiol.id]: { qty: '900' } },
    ),
  );
  await phone.restart();
  await expectEverywhere(520.5, 34.7);
});

test('entering again replaces, a blank removes, and returns count against', async () => {
  await phone.dispatch(
    saveSales(sheet, {
      [cardiol.id]: { qty: '200' },
      [tussin.id]: { qty: '' },
    }),
  );
  await expectEverywhere(1000, 66.7);
  await phone.dispatch(
    saveSales(sheet, { [tussin.id]: { qty: '4', returned: true } }),
  );
  await expectEverywhere(950, 63.3);
});

test('a typed value is known for one, even where a price would explain it', async () => {
  for (const [value, typed] of [
    ['1000', true],
    ['', false],
  ]) {
    await phone.dispatch(
      saveSales(sheet, { [cardiol.id]: { qty: '200', value } }),
    );
    await phone.sync();
    const sale = (await rep.pull()).changes.sales.find(one => one.qty === 200);
    assert.equal(
      hasTypedValue(sale, phone.find('products', cardiol.id)),
      typed,
    );
  }
});

test('a fault names its cause and saves none of the form', async () => {
  const good = { [cardiol.id]: { qty: '1' } };
  for (const [change, lines, cause] of [
    [
      {},
      { ...good, [tussin.id]: { qty: '1.5' } },
      /Tussin Syrup: Quantity must be a whole number/,
    ],
    [{}, { [cardiol.id]: { value: '9' } }, /Quantity is required/],
    [
      {},
      { [cardiol.id]: { qty: '1', value: '-9' } },
      /Only returns have a negative value/,
    ],
    [{ fromOutletId: undefined }, good, /Choose the stockist/],
    [{ toOutletId: rep.outlets.doctor.id }, good, /goes to a chemist/],
    [{ month: '2027-06' }, good, /has not begun/],
  ])
    await assert.rejects(
      phone.dispatch(saveSales({ ...sheet, ...change }, lines)),
      cause,
    );
  assert.deepEqual(phone.outbox(), []);
});

test('an upload counts in place of the rep’s entries for its product', async () => {
  await admin.post(
    '/admin/master/sales/commit',
    `kind,month,product,qty,rep\nsecondary,${month},P1,40,${rep.user.email}`,
  );
  await phone.sync();
  await expectEverywhere(150, 10);
});

test('a refused correction leaves the server’s figure counted', async () => {
  const sale = phone.list('sales').find(one => one.productId === tussin.id);
  const buyer = rep.outlets.doctor.id;
  await phone.dispatch(
    saveRecord('sales', { id: sale.id, toOutletId: buyer, value: 9000 }),
  );
  await phone.sync();
  assert.equal(phone.find('sales', sale.id).syncState, 'error');
  assert.equal(achievement().achievedValue, 150);
});
