import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  goOffline,
  goOnline,
  launchBrowser,
  seriousFaults,
} from '../support/browser.js';
import {
  button,
  repAtHome,
  syncedCalls,
  worklistRow,
} from '../support/calling.js';
import { callOn, setUpCompany } from '../support/company.js';
import { see } from '../support/controls.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));
const { today, products } = await setUpCompany(server);
const [cardiol, tussin] = products.map(product => product.id);

// Nothing on the screen tells when a draft has reached storage.
const WRITE_MS = 1500;
const SECOND_TAP_MS = 250;

const start = earlier => repAtHome(server, browser, earlier);
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const chip = (page, name) => page.getByRole('checkbox', { name });
const choose = async (page, picker, name) => {
  await button(page, picker).click();
  await page.getByRole('radio', { name }).click();
};
async function tapEach(page, targets) {
  for (const target of targets) await target.click();
  await see(page, 'Today’s outlets');
  return targets.length;
}

test('Acceptance check 5: Offline DCR', async () => {
  const { rep, page, doctor } = await start();
  await goOffline(page);
  await worklistRow(page, doctor).click();
  await field(page, 'Cardiol 10 samples').fill('2');
  await see(page, 'More than your balance of 0');
  await button(page, 'Add an order').click();
  await field(page, 'Cardiol 10 order').fill('10');
  await see(page, 'Total ₹50');
  assert.deepEqual(await seriousFaults(page), []);
  await button(page, 'Save call').dblclick();
  await see(page, 'Call saved');

  await page.goto('/app/day');
  await see(page, '₹50');
  await see(page, /pending sync/i);
  assert.equal((await rep.pull()).changes.calls?.length ?? 0, 0);
  await goOnline(page);
  const calls = await syncedCalls(page, rep, today);
  assert.deepEqual(
    calls.map(call => [call.samples, call.orderValue]),
    [[[{ productId: cardiol, qty: 2 }], 50]],
  );
  await page.close();
});

test('a repeat call on a listed doctor takes 3 taps from Home', async () => {
  const last = {
    productsDetailed: [tussin, cardiol],
    samples: [{ productId: tussin, qty: 3 }],
  };
  const { rep, page, doctor } = await start((one, date) => [
    callOn(one, date, one.outlets.doctor, last),
  ]);
  const taps = await tapEach(page, [
    worklistRow(page, doctor),
    button(page, 'Same as last visit'),
    button(page, 'Save call'),
  ]);
  assert.ok(taps <= 3);
  const [{ productsDetailed, samples }] = await syncedCalls(page, rep, today);
  assert.deepEqual({ productsDetailed, samples }, last);
  await page.close();
});

test('two products and two samples take at most 7 taps from Home', async () => {
  const { rep, page, doctor } = await start();
  const taps = await tapEach(page, [
    worklistRow(page, doctor),
    chip(page, 'Cardiol 10'),
    chip(page, 'Tussin Syrup'),
    button(page, 'Increase Cardiol 10 samples'),
    button(page, 'Increase Tussin Syrup samples'),
    button(page, 'Save call'),
  ]);
  assert.ok(taps <= 7);
  const [call] = await syncedCalls(page, rep, today);
  assert.deepEqual(call.productsDetailed, [cardiol, tussin]);
  assert.equal(call.samples.length, 2);
  await page.close();
});

test('a draft is offered again after a reload, and goes once it is saved', async () => {
  const { rep, page, doctor } = await start();
  await goOffline(page);
  await worklistRow(page, doctor).click();
  await chip(page, 'Tussin Syrup').click();
  await field(page, 'Notes').fill('Asked about the taste');
  await page.waitForTimeout(WRITE_MS);
  await page.goto('/app/');
  await button(page, `Continue: ${doctor.name}`).click();
  assert.equal(
    await field(page, 'Notes').inputValue(),
    'Asked about the taste',
  );
  await button(page, 'Save call').click();
  await see(page, 'Call saved');
  assert.equal(await page.getByText('Unfinished call').count(), 0);
  await goOnline(page);
  const [call] = await syncedCalls(page, rep, today);
  assert.deepEqual(call.productsDetailed, [tussin]);
  await page.close();
});

test('at a chemist: the last order again, and an audit of a doctor added on the spot', async () => {
  const { rep, page, chemist, stockist } = await start((one, date) => [
    callOn(one, date, one.outlets.chemist, {
      orders: [{ productId: tussin, qty: 4 }],
      stockistId: one.outlets.stockist.id,
      nextObjective: 'Check the syrup stock',
    }),
  ]);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/app/call/${chemist.id}`);
  await see(page, 'Check the syrup stock');
  await button(page, 'Repeat last order').click();
  await button(page, 'Share the order').click();
  await see(page, 'Order copied');
  assert.match(
    await page.evaluate(() => navigator.clipboard.readText()),
    /Supplier: Delta Distributors\n\nTussin Syrup \(100 ml\): 4 × ₹12.50 = ₹50/,
  );

  await button(page, 'Add an audit').click();
  await field(page, 'Our quantity').fill('10');
  await button(page, 'Save call').click();
  await see(page, 'Doctor is required');
  await button(page, 'Add a doctor who is not listed').click();
  await field(page, 'Name').fill('Dr. Nila Sen');
  await button(page, /^Save(?! call)/).click();
  await button(page, 'Doctor: Dr. Nila Sen').waitFor();
  await choose(page, 'Our product', 'Cardiol 10');
  for (const [index, qty] of ['99', '20', '10'].entries()) {
    await button(page, 'New competitor').click();
    await field(page, `Competitor ${index + 1}`).fill(`Rival ${qty}`);
    await field(page, `Competitor ${index + 1} quantity`).fill(qty);
  }
  await button(page, 'Remove competitor 1').click();
  await page.waitForTimeout(WRITE_MS);
  await page.reload();
  await see(page, 'Our share 25%');
  await button(page, 'Save call').click();

  const [call] = await syncedCalls(page, rep, today);
  assert.deepEqual([call.orderValue, call.stockistId], [50, stockist.id]);
  assert.deepEqual(
    call.rcpa.map(line => [line.doctorName, line.ownQty, line.competitorName]),
    [
      ['Dr. Nila Sen', 10, 'Rival 20'],
      ['Dr. Nila Sen', 10, 'Rival 10'],
    ],
  );
  await page.close();
});

test('an open call hides the last one’s “Call saved”, and says when its outlet is moved away', async () => {
  const { page, doctor, chemist } = await start();
  await worklistRow(page, doctor).click();
  await button(page, 'Save call').click();
  await see(page, 'Call saved');
  await worklistRow(page, chemist).click();
  await button(page, 'Add an audit').waitFor();
  assert.equal(await page.getByText('Call saved').count(), 0);

  const elsewhere = await server.admin.post('/admin/territories', {
    name: 'Elsewhere',
    routeAreas: [{ name: 'Far Side', category: 'HQ', distanceKm: 5 }],
  });
  await server.admin.patch(`/admin/outlets/${chemist.id}`, {
    routeAreaId: elsewhere.routeAreas[0].id,
  });
  await button(page, /^Sync/).click();
  await button(page, 'Sync now').click();
  await see(page, 'Nothing is waiting');
  await button(page, 'Back').click();
  await see(page, 'This outlet has left your list');
  await page.getByRole('heading', { name: chemist.name }).waitFor();
  await page.close();
});

test('a second call on an outlet is saved beside the first', async () => {
  const { page, doctor } = await start();
  await worklistRow(page, doctor).click();
  await button(page, 'Save call').click();
  await see(page, 'Call saved');
  // A sheet left open must not stay over the screen that Forward brings.
  await button(page, 'Add call').click();
  await page.getByRole('dialog', { name: 'Add call' }).waitFor();
  await page.goForward();
  await button(page, 'Add another call').click();
  await button(page, 'Save call').click();
  await see(page, 'Call saved');
  await page.goto('/app/day');
  await page.getByRole('tab', { name: /Calls\s*2/ }).waitFor();
  await page.close();
});

test('a second call asks first, a deleted call comes back, and a locked day says why', async () => {
  const { rep, page, chemist } = await start();
  await rep.pushOk({ calls: [callOn(rep, today, chemist)] });
  await page.reload();
  await see(page, 'Done 10:00');
  await page.goto(`/app/call/${chemist.id}`);
  await see(page, 'You already have a call here at 10:00');
  await button(page, 'Edit that call').click();
  await page.getByRole('radio', { name: 'Not met' }).click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await button(page, 'Save call').click();
  await see(page, 'Call saved');

  const [{ id }] = await syncedCalls(page, rep, today);
  await page.goto(`/app/calls/${id}`);
  await button(page, /^Outlet/).click();
  await page.getByRole('tab', { name: /^Visits/ }).click();
  await button(page, /^Today, 10:00/).click();
  await button(page, 'Delete').click();
  await see(page, 'Call deleted');
  await button(page, 'Back').click();
  await see(page, 'This call was deleted');
  await button(page, 'Undo').click();
  await button(page, 'Back').click();
  await see(page, 'Not met 10:00');

  await page.goto(`/app/call/${chemist.id}?date=2027-03-05`);
  await see(page, 'Only today and yesterday can be reported');
  assert.equal(await button(page, 'Save call').count(), 0);
  await page.close();
});

test('the second half of a double tap presses nothing that has taken the first’s place', async () => {
  const { page, doctor, chemist } = await start();
  async function doubleTap(target) {
    await target.click();
    await page.waitForTimeout(SECOND_TAP_MS);
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
  }
  await worklistRow(page, doctor).click();
  await doubleTap(button(page, 'Increase Cardiol 10 samples'));
  assert.equal(await field(page, 'Cardiol 10 samples').inputValue(), '2');
  await button(page, 'Save call').click();
  await worklistRow(page, chemist).click();
  await button(page, 'Save call').click();
  await see(page, 'Call saved');

  await page.goto('/app/day?tab=calls');
  const bins = page.getByRole('button', { name: /^Delete the call/ });
  await doubleTap(button(page, 'Add call'));
  await page.getByRole('dialog', { name: 'Add call' }).waitFor();
  await page.keyboard.press('Escape');
  await doubleTap(bins.first());
  await button(page, 'Undo').click();
  await bins.nth(1).waitFor();
  await page.close();
});
