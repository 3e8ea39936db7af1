import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { launchBrowser } from '../support/browser.js';
import { pageOf, press } from '../support/controls.js';
import { startDemoServer } from '../support/demo.js';

const server = await startDemoServer({
  now: '2027-03-10T16:30:00+05:30',
  reps: 4,
  outletsPerRep: 20,
  products: 4,
  months: 1,
});
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));

const REPORT = 'reports/daily-activity?from=2027-02-01&to=2027-02-28';

async function openReport() {
  const page = await pageOf(server, browser, 'admin@example.com', 1440);
  await page.goto(`/app/${REPORT}`);
  await page.getByRole('table').waitFor();
  return page;
}

// The text of each sheet, without spaces.
async function sheetsOf(page) {
  const data = new Uint8Array(await page.pdf({ format: 'A4' }));
  const pdf = await getDocument({ data }).promise;
  const sheets = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    sheets.push(
      items
        .map(item => item.str)
        .join('')
        .replace(/\s/g, ''),
    );
  }
  return sheets;
}

test('each sheet of a printed report has the table’s header', async () => {
  const page = await openReport();
  const sheets = await sheetsOf(page);
  assert.ok(sheets.length > 1);
  for (const text of sheets)
    assert.match(text, /StateReportedasDoctorcallsChemistcalls/);
  await page.close();
});

test('a manager’s address and print carry their team, the dates and the company', async () => {
  const { id, user } = await server.signIn('manager1@example.com');
  const page = await pageOf(server, browser, user.email, 1440);
  await page.goto('/app/reports/rep-scorecard?by=hierarchy&to=2027-02-28');
  await page.getByRole('table').waitFor();
  const { searchParams } = new URL(page.url());
  assert.deepEqual(
    [searchParams.get('teamId'), searchParams.get('from')],
    [id, '2027-02-01'],
  );
  const [sheet] = await sheetsOf(page);
  for (const words of ['Demo Pharma', 'February 2027', `${user.name}’s team`])
    assert.ok(sheet.includes(words.replace(/\s/g, '')), words);
  await page.close();
});

test('Print gives every row in dark ink, then the screen is as it was', async () => {
  const { count } = await server.admin.get(`/admin/${REPORT}`);
  const page = await openReport();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.evaluate(() =>
    window.addEventListener('beforeprint', () => {
      const rows = document.querySelectorAll('[role=row]');
      const total = rows[rows.length - 1].querySelector('[dir]');
      window.printed = [rows.length, window.getComputedStyle(total).color];
    }),
  );
  await press(page, 'Print');
  const printed = await page.waitForFunction(() => window.printed);
  // With the header and the total.
  assert.deepEqual(await printed.jsonValue(), [count + 2, 'rgb(18, 24, 32)']);
  await page.getByText(`1–50 of ${count}`).waitFor();
  await page.close();
});
