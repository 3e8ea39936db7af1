import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { launchBrowser, seriousFaults } from '../support/browser.js';
import { setUpCompany } from '../support/company.js';
import { pageOf, press, see, type } from '../support/controls.js';
import { ADMIN, startServer } from '../support/server.js';
import { workbookOf } from '../support/workbooks.js';

const NOW = '2027-03-10T12:00:00+05:30';
const server = await startServer({ now: NOW });
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));
await setUpCompany(server);

const button = (page, name) => page.getByRole('button', { name });

async function openAsAdmin(path, width) {
  const page = await pageOf(server, browser, ADMIN.email, width);
  await page.goto(`/app/${path}`);
  return page;
}

async function choose(page, name, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Choose (another )?file/).click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('Acceptance check 10: Master upload errors', async () => {
  const uploaded = async () =>
    (
      await server.sql`select name from outlets where phone like '0%' order by name`
    ).map(outlet => outlet.name);
  const page = await openAsAdmin('upload', 1440);
  await page.getByRole('radio', { name: 'Doctors' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Template for doctors').click(),
  ]);
  assert.match(await text(await download.createReadStream()), /^Name,Area,/);

  await choose(page, 'doctors.xlsx', 'PK\x03\x04');
  await page.getByText('This workbook cannot be opened').waitFor();

  await choose(
    page,
    'lost.csv',
    `Name,Area,Territory\n${'Dr. Lost,Riverside,Nowhere\n'.repeat(11)}`,
  );
  const [errors] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save all errors as CSV').click(),
  ]);
  assert.match(
    await text(await errors.createReadStream()),
    /\n12,Unknown territory “Nowhere”/,
  );

  await choose(
    page,
    'doctors.csv',
    'Name,Area,Phone\nDr. First,Riverside,01\n,Riverside,02\nDr. Third,Riverside,03\n',
  );
  await page.getByText('Name is missing').waitFor();
  await page.getByText('Row 3', { exact: true }).waitFor();
  await page.getByRole('cell', { name: 'Dr. Third' }).waitFor();
  assert.deepEqual(await uploaded(), []);
  assert.deepEqual(await seriousFaults(page), []);

  server.fail('/admin/master/doctors/commit', 500);
  await button(page, 'Commit 2 rows').click();
  await page.getByText('Injected 500').waitFor();
  await button(page, 'Commit 2 rows').click();
  await page.getByText('2 rows stored, and 1 row left out').waitFor();
  assert.deepEqual(await uploaded(), ['Dr. First', 'Dr. Third']);
  await page.close();
});

test('an office’s workbook is put right in the preview', async () => {
  const page = await openAsAdmin('upload', 1440);
  const [territory] = await server.admin.get('/admin/territories');
  const group = name => page.getByRole('radiogroup', { name });
  await choose(
    page,
    'Masters.xlsx',
    workbookOf({
      List: [
        ['Doctor Name', 'Territory', 'Patch', 'Category', 'Ring on'],
        ['Dr Book One', territory.name, 'Lakeside', 'Super Core', 9800000001],
        ['Dr Book Two', territory.name, 'Parkside', 'B'],
      ],
    }),
  );
  await press(page, 'Upload as doctors');
  await press(group('Super Core'), 'A', 'radio');
  await press(group('All 2'), 'Create as EX', 'radio');
  await type(page, `Lakeside, ${territory.name}, in km`, '35');
  await type(page, `Parkside, ${territory.name}, in km`, '42.5');
  await page.getByLabel('Column Ring on').selectOption('phone');
  await press(page, 'Add a value for every row');
  await page
    .getByRole('dialog')
    .getByRole('combobox')
    .selectOption('speciality');
  await type(page, 'Value', 'ENT');
  await press(page, 'Use this value');
  await page.getByRole('cell', { name: 'ENT', exact: true }).first().waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, 'Commit 2 rows');
  await see(page, '2 rows stored.');
  assert.deepEqual(
    await server.sql`select concat_ws(', ', a.name, category, distance_km::float, speciality, visit_class, phone) as facts
      from outlets o join route_areas a on a.id = route_area_id where o.name like 'Dr Book%' order by o.name`,
    [
      { facts: 'Lakeside, EX, 35, ENT, A, 9800000001' },
      { facts: 'Parkside, EX, 42.5, ENT, B' },
    ],
  );
  await page.close();
});

test('an admin enters, corrects and removes a dispatch', async () => {
  const stored = () =>
    server.sql`select date, qty from dispatches where not deleted`;
  const page = await openAsAdmin('dispatches', 1440);
  const sheet = page.getByRole('dialog');
  await page.getByText('No dispatches in March 2027').waitFor();
  await button(page, 'Add dispatch').click();
  await button(sheet, /^Rep/).click();
  await page.getByRole('radio', { name: 'Ravi Rep' }).click();
  await button(sheet, /^Product/).click();
  await page.getByRole('radio', { name: 'Cardiol 10' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1,200');
  await button(page, 'Save').click();

  await page.getByRole('cell', { name: '1,200' }).first().click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('75');
  await button(page, 'Save').click();
  await page.getByRole('cell', { name: '75' }).first().click();
  assert.deepEqual(await stored(), [{ date: '2027-03-10', qty: 75 }]);

  await button(page, 'Remove dispatch').click();
  await button(page, /^Remove$/).click();
  await page.getByText('No dispatches in March 2027').waitFor();
  assert.deepEqual(await stored(), []);
  await page.close();
});
