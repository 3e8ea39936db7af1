import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saleId } from '../../domain/records/ids.js';
import { addRep, outletIn } from '../support/company.js';
import { press, see, syncNow, type } from '../support/controls.js';
import { held, startWithBrowser } from '../support/journey.js';
import { ADMIN } from '../support/server.js';

const { server, products, open } = await startWithBrowser(
  '2026-11-10T12:00:00+05:30',
);
const [cardiol, tussin] = products;
server.clock.set('2027-03-10T12:00:00+05:30');
server.admin = await server.signIn(ADMIN.email);
await server.admin.patch(`/admin/products/${cardiol.id}`, { price: 6 });

function saleOf(rep, month, product, figures) {
  const sale = {
    kind: 'secondary',
    month,
    productId: product.id,
    fromOutletId: rep.outlets.stockist.id,
  };
  return { ...sale, ...figures, id: saleId(rep.id, sale) };
}
const tap = (page, name) => page.getByRole('button', { name }).last().click();

async function saveAndSync(page) {
  await press(page, 'Save sales');
  await see(page, 'Sales saved');
  await syncNow(page);
}
const figuresOf = async (rep, ...keys) =>
  (await held(rep, 'sales')).map(sale => keys.map(key => sale[key])).sort();

test('a corrected sale’s value follows its units at that month’s price, unless it was typed', async t => {
  const rep = await addRep(server);
  await rep.pushOk({
    sales: [
      saleOf(rep, '2027-02', cardiol, { qty: 1000 }),
      saleOf(rep, '2027-02', tussin, { qty: 10, value: 99 }),
    ],
  });
  assert.deepEqual(await figuresOf(rep, 'qty', 'value'), [
    [10, 99],
    [1000, 5000],
  ]);
  const page = await open(t, rep);
  await page.goto('/app/sales?month=2027-02');
  await tap(page, /^Delta Distributors/);
  await type(page, 'Units of Cardiol 10', '100');
  await type(page, 'Units of Tussin Syrup', '20');
  await saveAndSync(page);
  assert.deepEqual(await figuresOf(rep, 'qty', 'value'), [
    [100, 500],
    [20, 99],
  ]);
});

test('figures stay with their stockist, and namesakes are told apart', async t => {
  const rep = await addRep(server);
  const { stockist } = rep.outlets;
  const other = outletIn(rep.areas.ex, {
    type: 'stockist',
    name: stockist.name,
  });
  await rep.pushOk({ outlets: [other] });
  const page = await open(t, rep);
  await page.goto('/app/sales');
  await press(page, 'Add sales');
  const units = page.getByRole('textbox', { name: 'Units of Cardiol 10' });
  async function choose(area) {
    await tap(page, /^Stockist/);
    await page
      .getByRole('radio', { name: `Delta Distributors (${area})` })
      .click();
  }
  await units.fill('1,5');
  await choose('Town Centre');
  await choose('Riverside');
  await see(
    page,
    'What you typed for Delta Distributors (Town Centre) is kept',
  );
  assert.equal(await units.inputValue(), '');
  await units.fill('٧');
  await press(page, 'Save sales');
  await see(page, 'Cardiol 10: Quantity must be a whole number');
  assert.equal(await units.inputValue(), '1,5');
  await units.fill('15');
  await saveAndSync(page);
  assert.deepEqual(await figuresOf(rep, 'qty', 'fromOutletId'), [
    [15, stockist.id],
    [7, other.id],
  ]);
});

test('Sales opens November from November’s Reports, though the phone no longer holds it', async t => {
  const rep = await addRep(server);
  await rep.pushOk({ sales: [saleOf(rep, '2026-11', cardiol, { qty: 70 })] });
  const page = await open(t, rep);
  await page.goto('/app/my-reports?month=2026-11');
  await tap(page, /^Sales/);
  await see(page, 'Months before December 2026 can only be read');
  await see(page, '1 product · 70 units');
  await page.goto('/app/sales/entry?month=2026-11');
  await see(page, 'Sales cannot be entered for November 2026');
});
