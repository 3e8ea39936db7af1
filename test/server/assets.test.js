import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '../../domain/values/limits.js';
import { assetsPath, attach, BYTES, demoFile } from '../support/assets.js';
import { addRep, callOn, setUpCompany } from '../support/company.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, manager, rep, products, today } = await setUpCompany(server);
const [product] = products;

const bearer = client => ({ authorization: `Bearer ${client.session.token}` });
const largePdf = Buffer.concat([
  demoFile('leaflet.pdf'),
  randomBytes(1_500_000),
]);
const chunkCount = async () =>
  (await server.sql`select count(*)::int from asset_chunks`)[0].count;
const startUpload = length =>
  http.request(server.url + assetsPath(product, 'Large'), {
    method: 'POST',
    headers: { ...BYTES, ...bearer(admin), 'content-length': length },
  });

test('the kind is read from the bytes, and a rep downloads just those bytes', async () => {
  for (const [bytes, kind, type] of [
    [demoFile('card.png'), 'image', 'image/png'],
    [demoFile('launch.mp4'), 'video', 'video/mp4'],
    [largePdf, 'pdf', 'application/pdf'],
  ]) {
    const asset = await attach(admin, product, 'wrong.txt', bytes);
    assert.deepEqual([asset.kind, asset.size], [kind, bytes.length]);
    const reply = await fetch(server.url + asset.url, { headers: bearer(rep) });
    assert.equal(reply.headers.get('content-type'), type);
    assert.equal(reply.headers.get('content-length'), String(bytes.length));
    assert.ok(Buffer.from(await reply.arrayBuffer()).equals(bytes));
  }
  assert.equal((await rep.pull()).changes.assets.length, 3);
});

test('only signed-in users download, and only admins add or remove', async () => {
  const asset = await attach(admin, product, 'Card', demoFile('card.png'));
  assert.equal((await server.guest.request('GET', asset.url)).status, 401);
  for (const client of [rep, manager]) {
    const added = await client.request('POST', assetsPath(product, 'X'), 'x');
    const removed = await client.request('DELETE', `/admin/assets/${asset.id}`);
    assert.deepEqual([added.status, removed.status], [403, 403]);
  }
});

test('a file that cannot be shown is refused with the cause', async () => {
  const before = await chunkCount();
  for (const [target, bytes, status, reason] of [
    [product, Buffer.alloc(0), 400, /empty/],
    [product, Buffer.from('<svg onload="alert(1)"/>'), 400, /not recognised/],
    [product, Buffer.from('GIF89a'.padEnd(2_000_000)), 400, /a \.gif file/],
    [{ id: randomUUID() }, largePdf, 404, /no such product/],
  ]) {
    const path = assetsPath(target, 'File');
    const reply = await admin.request('POST', path, bytes, BYTES);
    assert.equal(reply.status, status);
    assert.match(reply.body.message, reason);
  }
  assert.equal(await chunkCount(), before);
});

test('a file past the limit is refused before it is sent', async () => {
  const upload = startUpload(LIMITS.assetBytes + 1);
  upload.flushHeaders();
  const [reply] = await once(upload, 'response');
  assert.equal(reply.statusCode, 413);
  assert.match((await json(reply)).message, /200 MB/);
  upload.destroy();
});

test('a stalled upload blocks nobody, shows nowhere and leaves nothing', async () => {
  const before = await chunkCount();
  const listed = () => admin.get(`/admin/products/${product.id}/assets`);
  const { assets } = await listed();
  const upload = startUpload(2 * largePdf.length);
  const dropped = once(upload, 'error');
  upload.write(largePdf);
  while ((await chunkCount()) < before + 2) await sleep(20);
  assert.deepEqual((await listed()).assets, assets);
  upload.destroy();
  await dropped;
  while ((await chunkCount()) > before) await sleep(20);
  assert.deepEqual((await listed()).assets, assets);
});

test('a removed asset frees its bytes, and a call that showed it still syncs', async () => {
  const before = await chunkCount();
  const asset = await attach(admin, product, 'Old leaflet', largePdf);
  await admin.delete(`/admin/assets/${asset.id}`);
  assert.equal(await chunkCount(), before);
  assert.equal((await rep.request('GET', asset.url)).status, 404);

  const call = callOn(rep, today, rep.outlets.doctor, {
    detailViews: [{ assetId: asset.id, seconds: 12 }],
  });
  await rep.pushOk({ calls: [call] });
  assert.deepEqual((await manager.get(`/calls/${call.id}`)).assets, [
    { id: asset.id, name: 'Old leaflet' },
  ]);
});

test('a call is read with its names by its rep, their manager and admins only', async () => {
  const call = callOn(rep, today, rep.outlets.chemist, {
    stockistId: rep.outlets.stockist.id,
    orders: [{ productId: product.id, qty: 10 }],
  });
  await rep.pushOk({ calls: [call] });
  const path = `/calls/${call.id}`;
  for (const client of [rep, manager, admin]) {
    const read = await client.get(path);
    assert.deepEqual(
      [read.repName, read.areaName, read.stockistName, read.orderValue],
      ['Ravi Rep', 'Town Centre', 'Delta Distributors', 50],
    );
    assert.equal(read.products[0].name, product.name);
  }
  const stranger = await addRep(server);
  assert.equal((await stranger.request('GET', path)).status, 404);
  await rep.pushOk({ calls: [{ id: call.id, rev: 2, deleted: true }] });
  assert.equal((await admin.request('GET', path)).status, 404);
});
