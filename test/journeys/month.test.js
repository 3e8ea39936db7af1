import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seriousFaults } from '../support/browser.js';
import { addRep, callOn, outletIn } from '../support/company.js';
import { press, see, type } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';
import { decideMonth, statementOf, workDay } from '../support/pay.js';

const TODAY = '2027-04-01';
const { server, manager, products, open } = await startWithBrowser(
  `${TODAY}T12:00:00+05:30`,
);

test('Home leads to last month’s statement when it is sent back', async t => {
  const rep = await addRep(server, { managerId: manager.id });
  await workDay(server, rep, '2027-03-12', 40);
  await rep.pushOk({ statements: [statementOf(rep, '2027-03')] });
  await decideMonth(manager, rep, '2027-03', 'rejected', 'Add the hotel bill');
  const page = await open(t, rep);
  await see(page, 'The expenses for March 2027 were sent back');
  await see(page, 'Add the hotel bill');
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, 'Fix');
  await press(page, 'Submit month');
  await see(page, 'Submit ₹380 for March 2027?');
  await press(page, 'Submit');
  await see(page, 'Statement submitted');
  await press(page, 'Back');
  await see(page, "Create this month's tour plan");
  assert.equal(await page.getByText(/sent back/).count(), 0);
});

test('a large order value stays on one line in a phone’s DCR report', async t => {
  const rep = await addRep(server);
  const orders = [{ productId: products[0].id, qty: 21_000 }];
  await rep.pushOk({
    calls: [callOn(rep, TODAY, rep.outlets.chemist, { orders })],
  });
  const page = await open(t, rep, 360);
  await page.goto('/app/dcr-report');
  const heightOf = async text =>
    (await page.getByText(text, { exact: true }).boundingBox()).height;
  assert.equal(await heightOf('₹1,05,000'), await heightOf('0 km'));
});

test('sales ask for their stockist beside its field, until one is chosen', async t => {
  const rep = await addRep(server);
  const second = outletIn(rep.areas.hq, {
    type: 'stockist',
    name: 'Zen Drugs',
  });
  await rep.pushOk({ outlets: [second] });
  const page = await open(t, rep);
  await page.goto('/app/sales/entry');
  await type(page, 'Units of Cardiol 10', '90');
  await press(page, 'Save sales');
  await see(page, 'Choose the stockist');
  await press(page, /^Stockist/);
  await press(page, /^Zen Drugs/, 'radio');
  await page.getByText('Choose the stockist').waitFor({ state: 'hidden' });
  await press(page, 'Save sales');
  await see(page, 'Sales saved');
});
