import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { launchBrowser, seriousFaults } from '../support/browser.js';
import {
  addRep,
  callOn,
  closeOf,
  outletIn,
  setUpCompany,
} from '../support/company.js';
import { pageOf, see } from '../support/controls.js';
import { ADMIN, startServer } from '../support/server.js';

const DATE = '2027-02-10';
const server = await startServer({ now: `${DATE}T20:00:00+05:30` });
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));

const { manager, rep, products } = await setUpCompany(server);
await addRep(server, { name: 'Olga Outsider' });
const { doctor, exDoctor, chemist } = rep.outlets;
await rep.pushOk({
  outlets: [outletIn(rep.areas.hq, { name: 'Dr. Dev Nair', visitClass: 'A' })],
  dcrs: [closeOf(rep, DATE)],
  calls: [
    callOn(rep, DATE, doctor),
    callOn(rep, DATE, exDoctor),
    callOn(rep, DATE, chemist, {
      orders: [{ productId: products[0].id, qty: 10 }],
    }),
  ],
});
server.clock.set('2027-03-03T12:00:00+05:30');

const press = (page, name, role = 'button') =>
  page.getByRole(role, { name }).last().click();
const table = page => page.getByRole('table').last();
const openRow = (page, name) =>
  table(page).getByRole('button', { name }).click();

// Waits for the row whose first cells read so.
const seeRow = (page, ...cells) =>
  cells
    .reduce(
      (rows, text, index) =>
        rows.filter({
          has: page
            .getByRole('cell')
            .nth(index)
            .getByText(text, { exact: true }),
        }),
      table(page).getByRole('row'),
    )
    .waitFor();

test('Acceptance check 12: Coverage report', async () => {
  const page = await pageOf(server, browser, ADMIN.email, 1440);
  await see(page, 'Needs attention');
  await page.getByText('Reports', { exact: true }).last().click();
  await press(page, /Speciality-wise coverage/);
  await page
    .getByRole('combobox', { name: 'Period' })
    .selectOption({ label: 'Last month' });

  await seeRow(page, 'ENT', '4', '1', '3', '1', '25%');
  await seeRow(page, 'Cardiology', '2', '1', '1', '1', '50%');
  await seeRow(page, 'Unspecified', '1', '0');
  await seeRow(page, 'Total', '7', '2', '5', '2', '28.6%');
  assert.deepEqual(await seriousFaults(page), []);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export CSV'),
  ]);
  assert.equal(
    download.suggestedFilename(),
    'speciality-coverage-2027-02-01-to-2027-02-28.csv',
  );
  assert.equal(
    await fs.readFile(await download.path(), 'utf8'),
    '\uFEFFSpeciality,Listed,Visited,Not visited,Visits,Coverage\r\nENT,4,1,3,1,25\r\nCardiology,2,1,1,1,50\r\nUnspecified,1,0,1,0,0\r\n',
  );

  await openRow(page, 'ENT');
  await seeRow(page, rep.territory.name, '2', '1');
  await openRow(page, rep.territory.name);
  await seeRow(page, 'Dr. Chetan Shah', rep.territory.name, 'C', 'Not visited');
  await page.reload();
  await openRow(page, exDoctor.name);
  await page.waitForURL(new RegExp(`outlets/${exDoctor.id}`));
  await page.close();
});

test('a manager goes from the dashboard to the call behind an order, on a phone', async () => {
  const page = await pageOf(server, browser, manager.user.email, 390);
  await see(page, 'Who has reported');
  await press(page, 'Last month', 'radio');
  await see(page, '₹50');
  assert.deepEqual(await seriousFaults(page), []);
  assert.equal(await page.getByText('Olga Outsider').count(), 0);

  await press(page, /Order value/);
  for (const name of ['Cardiol 10', 'Ravi Rep', 'City Chemist'])
    await press(page, new RegExp(`^${name}`));
  await see(page, 'Outlet: City Chemist');
  await press(page, /^City Chemist/);
  await page.waitForURL(/calls\//);
  await page.close();
});

test('bad filters are explained, and an empty report says what to do', async () => {
  const page = await pageOf(server, browser, manager.user.email, 1440);
  await page.goto('/app/reports/order-booking?from=2027-03-02&to=2027-03-01');
  await see(page, 'From is after To');
  await press(page, 'Reset filters');
  await see(page, 'Orders appear here when reps book them');
  await press(page, 'Look at the last 12 months');
  await seeRow(page, 'Cardiol 10', '1', '10', '₹50.00');

  await press(page, 'Rep: All reps');
  await press(page, /Ravi Rep/, 'radio');
  await press(page, 'By day', 'tab');
  await seeRow(page, '10 Feb 2027', '1', '10');
  const { searchParams } = new URL(page.url());
  assert.deepEqual(
    [searchParams.get('repId'), searchParams.get('by')],
    [rep.id, 'day'],
  );
  await page.close();
});

test('a headline figure shows its division, and the call average its month’s norm', async () => {
  const norms = { classA: 3, classB: 2, classC: 1, unclassed: 1 };
  await server.admin.put('/admin/norms/2027-02', { ...norms, callsPerDay: 8 });
  await server.admin.put('/admin/norms/2027-03', { ...norms, callsPerDay: 12 });
  const page = await pageOf(server, browser, manager.user.email, 1440);
  await see(page, 'norm 12');
  await page.goto(`/app/reports/rep-scorecard?from=${DATE}&to=${DATE}`);
  await see(page, 'The norm is 8');
  // Call average, coverage, attainment and productive calls.
  for (const working of ['2 ÷ 1', '2 of 4', '2 of 9', '1 of 1'])
    await see(page, working);
  await page.close();
});

test('a stale bookmark opens the first page, or leads to the list of reports', async () => {
  const page = await pageOf(server, browser, ADMIN.email, 1440);
  await page.goto(`/app/reports/order-booking?from=${DATE}&page=9`);
  await seeRow(page, 'Cardiol 10', '1', '10');
  await page.goto('/app/reports/gone');
  await press(page, 'See all reports');
  await see(page, 'Rep scorecard');
  await page.close();
});

test('the home says that no sales were entered, and ranks nobody at 0%', async () => {
  await server.admin.put('/admin/targets', [
    { repId: rep.id, productId: products[0].id, month: '2027-03', qty: 10 },
  ]);
  const page = await pageOf(server, browser, manager.user.email, 1440);
  const tile = page.getByRole('button', { name: /Sales against target/ });
  await tile.getByText('No sales entered').waitFor();
  assert.doesNotMatch(await tile.innerText(), /0%/);
  await press(page, 'Sales', 'radio');
  await page.getByRole('button', { name: /Ravi Rep None entered/ }).waitFor();
  await page.close();
});
