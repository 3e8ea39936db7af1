import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { launchBrowser, seriousFaults } from '../support/browser.js';
import {
  openMenuEntry,
  pageOf,
  press,
  see,
  type,
} from '../support/controls.js';
import { startDemoServer } from '../support/demo.js';
import { runAs } from '../support/reports/run.js';

const server = await startDemoServer({
  now: '2027-03-10T16:30:00+05:30',
  reps: 4,
  months: 1,
});
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));

const exceptions = async filters =>
  (
    await runAs(server.admin, 'exceptions', {
      from: '2027-02-01',
      to: '2027-02-28',
      ...filters,
    })
  ).rows;

async function assertPrintsOnTwoSheets(page) {
  const data = new Uint8Array(await page.pdf({ format: 'A4' }));
  const pdf = await getDocument({ data }).promise;
  assert.equal(pdf.numPages, 2);
  const { items } = await (await pdf.getPage(2)).getTextContent();
  const text = items.map(item => item.str).join('');
  assert.match(text.replace(/\s/g, ''), /kmclaimed/);
}

test('a manager reviews the team, follows a padded day, and meets it again on the statement', async () => {
  const [padded] = await exceptions({ kind: 'excessKm' });
  const honest = (await exceptions()).filter(row => row.rep !== padded.rep);
  assert.ok(honest.length <= 3, 'The honest reps are hardly flagged');

  const page = await pageOf(server, browser, 'manager1@example.com', 1440);
  await see(page, /^\d things to look at$/);
  await openMenuEntry(page, 'Monthly review');
  await see(page, 'The month compared');
  assert.deepEqual(await seriousFaults(page), []);
  await assertPrintsOnTwoSheets(page);

  await press(page, padded.rep);
  await see(page, /^Team is the average of/);
  await assertPrintsOnTwoSheets(page);

  await page.getByText(padded.detail).last().click();
  await see(page, /^Entered\s+19:29$/);
  await see(page, /were entered in \d+ seconds, at 19:29/);

  await page.goto('/app/approvals');
  await press(page, /Expense statement/);
  await press(page, /High km/);
  await see(page, /^Entered\s+19:29$/);
  await page.goBack();
  await press(page, 'Approve');
  await see(page, `${padded.rep} approved`);
  await page.close();

  const office = await pageOf(server, browser, 'admin@example.com', 1440);
  await openMenuEntry(office, 'Settings');
  await press(office, 'Set the limits');
  await type(office, 'Km over suggested', '400');
  await press(office, 'Entered in one go', 'switch');
  await press(office, 'Save');
  await see(office, 'Limits saved');
  for (const kind of ['excessKm', 'batchEntry'])
    assert.deepEqual(await exceptions({ kind }), []);
  await office.close();
});
