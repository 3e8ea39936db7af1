// What keeps the web app whole on a phone: updates, Safari's storage and its PDF decoder.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { attach } from '../support/assets.js';
import { goOffline, goOnline, openPage } from '../support/browser.js';
import {
  button,
  repAtHome,
  syncedCalls,
  worklistRow,
} from '../support/calling.js';
import { press, see, type } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';
import { startRelay } from '../support/relay.js';

const { server, browser, admin, products, today } = await startWithBrowser(
  '2027-03-10T12:00:00+05:30',
);

// A red square, 16 pixels wide.
const JPEG_2000 = Buffer.from(
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAEAAAABAAAwcHAAAAAAAPY29scgEAAAAAABAAAACGanAyY/9P/1EALwAAAAAAEAAAABAAAAAAAAAAAAAAABAAAAAQAAAAAAAAAAAAAwcBAQcBAQcBAf9SAAwAAAABAQAEBAAB/1wABEBA/2QABQABeP+QAAoAAAAAAC4AAf+Tz7RIEVBUr/TIYJOAAAAAAAYSEv9/gN+AOBQAXK/fHX//2Q==',
  'base64',
);

function pdfOf(picture) {
  const stream = (entries, bytes) =>
    `<< ${entries} /Length ${bytes.length} >>\nstream\n${bytes}\nendstream`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 16 16] /Contents 4 0 R /Resources << /XObject << /P 5 0 R >> >> >>',
    stream('', '16 0 0 16 0 0 cm /P Do'),
    stream(
      '/Subtype /Image /Width 16 /Height 16 /Filter /JPXDecode',
      picture.toString('latin1'),
    ),
  ].map((body, index) => `${index + 1} 0 obj\n${body}\nendobj\n`);
  return Buffer.from(
    `%PDF-1.5\n${objects.join('')}trailer\n<< /Root 1 0 R >>\n%%EOF\n`,
    'latin1',
  );
}

// A server whose web app is upgraded by `release(page, version)`, as the page then finds.
async function upgradable(t) {
  const relay = await startRelay(server.url);
  t.after(relay.stop);
  async function release(page, version) {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    relay.rewrite = {
      '/app/index.html': html =>
        html.replace('<html', `<html data-version="${version}"`),
      '/app/sw.js': script =>
        script.replace(/"index\.html",revision:"/, `$&${version}`),
    };
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await see(page, 'A new version is ready');
  }
  return { url: relay.url, release };
}

const running = (page, version) =>
  page.locator(`html[data-version="${version}"]`).waitFor();

test('an update is offered, and loses neither a draft nor an unsaved form', async t => {
  const { url, release } = await upgradable(t);
  const { page, doctor } = await repAtHome({ ...server, url }, browser);
  await worklistRow(page, doctor).click();
  await release(page, 2);
  await page.reload();
  await type(page, 'Cardiol 10 samples', '7');
  await press(page, 'Update');
  await running(page, 2);
  const samples = page.getByRole('textbox', { name: 'Cardiol 10 samples' });
  assert.equal(await samples.inputValue(), '7');
  assert.equal(await button(page, 'Update').count(), 0);

  await page.goto('/app/outlet-form');
  await type(page, 'Name', 'Dr. Half Typed');
  await release(page, 3);
  await press(page, 'Update');
  await see(page, 'Save or discard your changes first');
  await type(page, 'Name', '');
  await press(page, 'Update');
  await running(page, 3);
  await page.close();
});

test('an update is offered before sign-in, and in each open tab', async t => {
  const { url, release } = await upgradable(t);
  const page = await openPage(browser, { url });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const other = await page.context().newPage();
  await other.goto(url);
  await release(other, 2);
  for (const tab of [page, other]) {
    await press(tab, 'Update');
    await running(tab, 2);
  }
  await page.close();
});

test('a call is saved after the browser has closed the database', async () => {
  const { rep, page, doctor } = await repAtHome(server, browser);
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    window.connections = new Set();
    IDBDatabase.prototype.transaction = function (...args) {
      window.connections.add(this);
      return transaction.apply(this, args);
    };
  });
  await page.reload();
  await worklistRow(page, doctor).click();
  await type(page, 'Cardiol 10 samples', '2');
  await page.evaluate(() => window.connections.forEach(each => each.close()));
  await press(page, 'Save call');
  await see(page, 'Call saved');
  const [call] = await syncedCalls(page, rep, today);
  assert.equal(call.samples[0].qty, 2);
  await page.close();
});

test('in Safari a rep is led to the Home Screen, once nothing would stay behind', async () => {
  const { page, doctor } = await repAtHome(server, browser);
  const prompt = page.getByText('Add this app to your Home Screen');
  const reloadAs = async standalone => {
    await page.addInitScript(value => {
      Object.defineProperty(navigator, 'maxTouchPoints', {
        value: 5,
        configurable: true,
      });
      navigator.standalone = value;
    }, standalone);
    await page.reload();
    await worklistRow(page, doctor).waitFor();
  };
  assert.equal(await prompt.count(), 0);

  await reloadAs(false);
  await goOffline(page);
  await worklistRow(page, doctor).click();
  await press(page, /^Cardiol 10/, 'checkbox');
  await press(page, 'Save call');
  await press(page, 'Show how');
  await see(page, 'Sync first');
  await goOnline(page);
  await see(page, '2. Choose Add to Home Screen');

  const icon = await page.request.get(
    await page.locator('link[rel=apple-touch-icon]').getAttribute('href'),
  );
  assert.equal(icon.headers()['content-type'], 'image/png');

  await reloadAs(true);
  assert.equal(await prompt.count(), 0);
  await page.close();
});

test('a JPEG 2000 picture in a PDF is drawn, with no network', async () => {
  await attach(admin, products[0], 'Scan', pdfOf(JPEG_2000));
  const { page } = await repAtHome(server, browser);
  await page.goto('/app/detailing');
  await button(page, 'Download all').click();
  await button(page, /Scan.*Downloaded/).waitFor();
  await goOffline(page);
  await button(page, 'Scan').click();
  await page.waitForFunction(() => {
    const pixel = document
      .querySelector('canvas')
      ?.getContext('2d')
      .getImageData(99, 99, 1, 1);
    return pixel?.data.join() === '255,0,0,255';
  });
  await page.close();
});
