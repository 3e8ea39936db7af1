import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { launchBrowser, seriousFaults } from '../support/browser.js';
import { pageOf, press, see } from '../support/controls.js';
import { startDemoServer } from '../support/demo.js';
import { readWorkbook } from '../support/workbook.js';

const server = await startDemoServer({
  now: '2027-03-10T16:30:00+05:30',
  reps: 4,
  outletsPerRep: 20,
  products: 4,
  months: 1,
});
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));
const page = await pageOf(server, browser, 'admin@example.com', 1280);

const FEBRUARY = 'from=2027-02-01&to=2027-02-28';
const table = page.getByRole('table').last();
async function openReport(name, period = FEBRUARY) {
  await page.goto(`/app/reports/${name}?${period}`);
  await table.waitFor();
}
async function turnTo(width) {
  await page.setViewportSize({ width, height: 900 });
  await page
    .getByText('How this is worked out')
    .waitFor({ state: width < 1024 ? 'attached' : 'detached' });
}

test('a report’s table is in view and whole, and the page outlasts a turned tablet', async () => {
  for (const name of ['expenses', 'rep-scorecard']) {
    await openReport(name, 'from=2027-02-01&to=2027-02-20');
    await see(page, 'the whole of Feb 2027');
    const { x, y, width } = await table
      .getByRole('columnheader')
      .last()
      .boundingBox();
    assert.ok(
      y < 600 && x + width <= 1256,
      `${name} ends at ${x + width}, ${y}`,
    );
  }
  await openReport('phone-sync');
  assert.equal(await page.getByLabel(/^(Period|From|To)$/).count(), 0);

  await openReport('daily-activity');
  const scroller = page.locator('[data-page-scroller]').last();
  await scroller.evaluate(element => (element.scrollTop = 600));
  await turnTo(900);
  const scrolled = await scroller.evaluate(element => element.scrollTop);
  assert.ok(scrolled >= 600, `Scrolled to ${scrolled}`);

  await press(page, 'Rep: All reps');
  for (const width of [1280, 900, 1280]) {
    await turnTo(width);
    await page.getByRole('radio', { name: 'All reps' }).waitFor();
  }
});

test('the visit register is saved as a workbook, and opens a doctor on its period', async () => {
  await openReport('visit-register');
  assert.deepEqual(await seriousFaults(page), []);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export Excel'),
  ]);
  const { values } = readWorkbook(await fs.readFile(await download.path()));
  const { rows } = await server.admin.get(
    `/admin/reports/visit-register?${FEBRUARY}`,
  );
  assert.deepEqual(
    values.slice(5).map(([name]) => name),
    rows.map(row => row.doctor),
  );

  const [{ doctor, visits, required }] = rows;
  await table.getByRole('button', { name: doctor }).first().click();
  await see(page, new RegExp(`^${visits} visits?, February 2027`));
  await see(page, `${visits}/${required}`);
  await press(page, 'Show all dates');
  await see(page, /due this month/);
});
