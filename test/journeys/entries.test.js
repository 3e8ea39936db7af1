// What a rep types is what is saved, or it is refused beside its field.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { goOffline, goOnline } from '../support/browser.js';
import {
  button,
  repAtHome,
  syncedCalls,
  worklistRow,
} from '../support/calling.js';
import { addRep, callOn, closeOf } from '../support/company.js';
import { press, see, syncNow, type } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';

const { server, browser, admin, today, products } = await startWithBrowser(
  '2027-03-10T12:00:00+05:30',
);
const [cardiol, tussin] = products.map(product => product.id);

async function start(t, earlier) {
  const started = await repAtHome(server, browser, earlier);
  t.after(() => started.page.close());
  return started;
}
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('1,5 and 2.5 are refused as quantities, ४५० is 450, and an empty audit is dropped', async t => {
  const { rep, page, chemist } = await start(t);
  await worklistRow(page, chemist).click();
  const order = field(page, 'Cardiol 10 order');
  for (const typed of ['1,5', '2.5']) {
    await order.clear();
    await order.pressSequentially(typed);
    assert.equal(await order.inputValue(), typed);
    await see(page, 'Whole numbers only');
    await button(page, 'Save call').click();
    await see(page, 'Correct the quantity of Cardiol 10.');
  }
  await order.clear();
  await order.pressSequentially('1,200');
  await type(page, 'Tussin Syrup order', '४५०');
  await button(page, 'Add an audit').click();
  await see(page, 'Needs a quantity to be saved');
  await button(page, 'Save call').click();

  const [call] = await syncedCalls(page, rep, today);
  assert.deepEqual(
    call.orders.map(line => [line.productId, line.qty]),
    [
      [cardiol, 1200],
      [tussin, 450],
    ],
  );
  assert.deepEqual(call.rcpa, []);
});

test('“Same as last visit” adds to what is entered, and names its visit', async t => {
  const { rep, page, doctor } = await start(t, (one, date) => [
    callOn(one, date, one.outlets.doctor, {
      productsDetailed: [tussin],
      samples: [
        { productId: tussin, qty: 3 },
        { productId: cardiol, qty: 5 },
      ],
    }),
  ]);
  await worklistRow(page, doctor).click();
  await page.getByRole('checkbox', { name: 'Cardiol 10' }).click();
  await type(page, 'Cardiol 10 samples', '1');
  await button(page, 'Same as last visit. Visit of 2 Mar, 10:00').click();
  await button(page, 'Save call').click();

  const [call] = await syncedCalls(page, rep, today);
  assert.deepEqual(call.productsDetailed, [cardiol, tussin]);
  assert.deepEqual(call.samples, [
    { productId: cardiol, qty: 1 },
    { productId: tussin, qty: 3 },
  ]);
});

async function draftOn(page, outlet, notes, samples) {
  await page.goto(`/app/call/${outlet.id}`);
  await type(page, 'Notes', notes);
  if (samples) {
    await page.getByRole('checkbox', { name: 'Cardiol 10' }).click();
    await type(page, 'Cardiol 10 samples', samples);
  }
  await press(page, 'Back');
  await see(page, `Continue: ${outlet.name}`);
}

async function exportedCalls(page) {
  await page.goto(`/app/dcr-report?from=2027-03-01&to=${today}&by=calls`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export CSV'),
  ]);
  return Papa.parse(fs.readFileSync(await download.path(), 'utf8'), {
    header: true,
  }).data;
}

test('a draft on a day that was closed can be read, and shows on no other day', async t => {
  const { rep, page, doctor, chemist } = await start(t);
  await draftOn(page, doctor, 'Wants the trial data', '1,5');
  await rep.pushOk({
    calls: [callOn(rep, today, chemist)],
    dcrs: [closeOf(rep, today)],
  });
  await syncNow(page);

  await page.goto('/app/day?date=2027-03-09');
  await page.getByRole('tab', { name: /^Worklist/ }).waitFor();
  assert.equal(
    await page.getByText('Unfinished call').filter({ visible: true }).count(),
    0,
  );
  await page.goto('/app/day');
  await button(page, new RegExp(`^Draft: ${doctor.name}`)).click();
  await see(page, 'This draft is not in your report');
  await see(page, 'Wants the trial data');
  await see(page, 'Typed as “1,5”');
  await press(page, 'Discard');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Discard' })
    .click();
  await page.getByText('Unfinished call').last().waitFor({ state: 'hidden' });
});

test('the DCR report and its file mark a refused call, and leave it out of the figures', async t => {
  const orders = [{ productId: cardiol, qty: 10 }];
  const { rep, page, chemist } = await start(t, (one, date) => [
    callOn(one, date, one.outlets.chemist, { orders }),
  ]);
  await goOffline(page);
  await page.goto(`/app/call/${chemist.id}`);
  await type(page, 'Cardiol 10 order', '100');
  await press(page, 'Save call');
  await see(page, 'Call saved');
  await rep.pushOk({
    calls: [callOn(rep, today, rep.outlets.doctor)],
    dcrs: [closeOf(rep, today)],
  });
  await goOnline(page);
  await syncNow(page);

  const rows = await exportedCalls(page);
  await see(page, 'The server refused 1 call');
  assert.deepEqual(
    rows.map(row => [
      row.Outlet,
      row['Order value'],
      row.Refused.split(':')[0],
    ]),
    [
      [chemist.name, '50', ''],
      ['Dr. Anil Mehta', '0', ''],
      [chemist.name, '', 'Not counted'],
      ['', '50', ''],
    ],
  );
});

test('Close day keeps typed kilometres while a draft is finished, and names the one that is left', async t => {
  const { rep, page, doctor, chemist, exDoctor, outDoctor } = await start(t);
  await rep.pushOk({ calls: [callOn(rep, today, chemist)] });
  await syncNow(page);
  for (const outlet of [doctor, exDoctor, outDoctor])
    await draftOn(page, outlet, 'To finish');
  await press(page, 'Close day');
  const km = field(page, 'Kilometres travelled');
  async function finish(outlet) {
    await button(page, new RegExp(`^Continue: ${outlet.name}`)).click();
    await press(page, 'Save call');
    await km.waitFor();
  }

  await finish(exDoctor);
  await see(page, 'Suggested: 40 km');
  assert.equal(await km.inputValue(), '40');
  await km.fill('77');
  await finish(outDoctor);
  await see(page, 'Suggested: 180 km');
  assert.equal(await km.inputValue(), '77');
  await press(page, 'Close day');
  await see(
    page,
    `3 calls and 77 km. Not saved, and so not in the report: your draft for ${doctor.name}.`,
  );
});

test('the DCR file keeps its areas after a transfer', async t => {
  const { rep, page } = await start(t, (one, date) => [
    callOn(one, date, one.outlets.exDoctor),
  ]);
  const { territory } = await addRep(server);
  await admin.patch(`/admin/users/${rep.id}`, { territoryIds: [territory.id] });
  await syncNow(page);
  const [row] = await exportedCalls(page);
  assert.deepEqual([row.Outlet, row.Area], ['Dr. Bina Rao', 'Riverside']);
});

test('Home tells of an order that was repriced at the sync, until it is read', async t => {
  const { page, chemist } = await start(t);
  await goOffline(page);
  await admin.patch(`/admin/products/${cardiol}`, { price: 6 });
  server.clock.advance({ minutes: 2 });
  await page.clock.setSystemTime(server.clock.now());
  await page.goto(`/app/call/${chemist.id}`);
  await type(page, 'Cardiol 10 order', '10');
  await see(page, 'Total ₹50');
  await press(page, 'Save call');
  await see(page, 'Call saved');
  await goOnline(page);
  await see(page, 'The order of City Chemist is ₹60, not ₹50');
  await press(page, 'Got it');
  await page.getByText('The order of').waitFor({ state: 'hidden' });
});
