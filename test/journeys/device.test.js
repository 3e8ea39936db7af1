// The browser's half of src/Core, built by itself and run in Chromium.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { build } from 'vite';
import { ROOT } from '../../scripts/lib/run.js';
import { launchBrowser, openPage } from '../support/browser.js';
import { serveDownloads, SLIDE } from '../support/downloads.js';

const PAGE =
  '<!doctype html><meta charset="utf-8"><script src="/device.js"></script>';
const headers = { Authorization: 'Bearer token' };

let browser;
let server;

async function bundleDevice() {
  const [{ output }] = await build({
    root: ROOT,
    configFile: false,
    logLevel: 'error',
    define: { 'process.env.NODE_ENV': '"production"', global: 'globalThis' },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: ['.web.js', '.js'],
    },
    build: {
      write: false,
      lib: { entry: 'src/Core/device.js', name: 'device', formats: ['iife'] },
    },
  });
  return output[0].code;
}

before(async () => {
  const files = { '/': PAGE, '/device.js': await bundleDevice() };
  server = createServer((request, reply) =>
    files[request.url]
      ? reply.end(files[request.url])
      : serveDownloads(request, reply),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  browser = await launchBrowser();
});

after(async () => {
  server.close();
  await browser.close();
});

async function open(t) {
  const url = `http://127.0.0.1:${server.address().port}/`;
  const page = await openPage(browser, { url });
  t.after(() => page.close());
  return page;
}

test('one tab at a time holds the storage, and it outlives a reload', async t => {
  const page = await open(t);
  const claim = tab => tab.evaluate(() => window.device.claimStorage());
  assert.deepEqual([await claim(page), await claim(page)], [true, true]);
  await page.evaluate(() => window.device.openStorage('a').setMany({ k: 'v' }));

  await page.reload();
  assert.equal(await claim(page), true);
  assert.deepEqual(
    await page.evaluate(() =>
      window.device.openStorage('a').getMany(['k', 'absent']),
    ),
    { k: 'v', absent: null },
  );

  const second = await page.context().newPage();
  await second.goto(page.url());
  assert.equal(await claim(second), false);
  await page.reload();
  assert.equal(await claim(second), true);
});

test('losing and regaining the network are both reported', async t => {
  const page = await open(t);
  const reported = async count => {
    await page.waitForFunction(n => window.states.length === n, count);
    return page.evaluate(() => window.states.map(state => state.online));
  };
  await page.evaluate(() => {
    window.states = [];
    window.device.watchNetwork(state => window.states.push(state));
  });
  assert.deepEqual(await reported(1), [true]);
  await page.context().setOffline(true);
  assert.deepEqual(await reported(2), [true, false]);
  await page.context().setOffline(false);
  assert.deepEqual(await reported(3), [true, false, true]);
});

test('a picked file keeps its bytes', async t => {
  const page = await open(t);
  const bytes = [0xff, 0xfe, 0x41, 0x00, 0xe9];
  page.on('filechooser', chooser =>
    chooser.setFiles({
      name: 'doctors.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(bytes),
    }),
  );
  const picked = await page.evaluate(async () => {
    const file = await window.device.files.pickFile({ kinds: ['csv'] });
    return {
      ...file,
      body: [...new Uint8Array(await file.body.arrayBuffer())],
    };
  });
  assert.deepEqual(picked, {
    name: 'doctors.csv',
    size: 5,
    type: 'text/csv',
    body: bytes,
  });
});

test('exports arrive as downloads', async t => {
  const page = await open(t);
  async function saved(save, argument) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.evaluate(save, argument),
    ]);
    const bytes = await buffer(await download.createReadStream());
    return [download.suggestedFilename(), bytes.toString()];
  }

  assert.deepEqual(
    await saved(() => window.device.files.saveText('1/4.csv', '₹5')),
    ['1-4.csv', '\uFEFF₹5'],
  );
  assert.deepEqual(
    await saved(request => window.device.files.saveDownload(request), {
      name: 'all.csv',
      url: '/slide',
      headers,
    }),
    ['all.csv', SLIDE],
  );
});

test('only a whole asset is kept, and it opens with no network', async t => {
  const page = await open(t);
  const asset = (scope, id) => ({ scope, id, extension: 'png' });
  const download = (which, url) =>
    page.evaluate(request => window.device.files.downloadAsset(request), {
      ...which,
      url,
      headers,
    });
  const read = which =>
    page.evaluate(async key => {
      const uri = await window.device.files.assetUri(key);
      return uri && (await fetch(uri)).text();
    }, which);

  const bad = asset('mine', 'bad');
  await assert.rejects(download(bad, '/broken'), /The download stopped/);
  await assert.rejects(download(bad, '/missing'), /refused the download/);
  await assert.rejects(download(bad, '/portal'), /a web page instead/);
  assert.equal(await read(bad), null);

  const all = [asset('mine', 'a'), asset('mine', 'b'), asset('mine-2', 'b')];
  await Promise.all(all.map(each => download(each, '/slide')));
  await page.reload();
  await page.context().setOffline(true);
  await page.evaluate(() =>
    window.device.files.removeAssetsExcept('mine', ['a']),
  );
  assert.deepEqual(await Promise.all(all.map(read)), [SLIDE, null, SLIDE]);
});
