import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  downloadAsset,
  refreshAssets,
} from '../../src/Controller/AssetController.js';
import { syncChanged } from '../../src/Redux/syncSlice.js';
import { attach, demoFile } from '../support/assets.js';
import { setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, rep, products } = await setUpCompany(server);
const card = await attach(admin, products[0], 'Card', demoFile('card.png'));

async function newPhone() {
  const stored = new Map();
  const files = {
    assetUri: async ({ id }) => (stored.has(id) ? `file:///${id}` : null),
    async downloadAsset({ id, url, headers }) {
      const reply = await fetch(url, { headers });
      if (!reply.ok)
        throw Object.assign(new Error('Refused'), { status: reply.status });
      stored.set(id, Buffer.from(await reply.arrayBuffer()));
    },
    removeAssetsExcept: async (scope, ids) =>
      stored.forEach((_, id) => ids.includes(id) || stored.delete(id)),
  };
  return { stored, phone: await phoneOf(server, rep, { files }) };
}

test('assets download by themselves only on Wi-Fi, and leave when removed', async () => {
  const old = await attach(admin, products[1], 'Old', demoFile('leaflet.pdf'));
  const { phone, stored } = await newPhone();
  const refresh = async wifi => {
    await phone.sync();
    phone.dispatch(syncChanged({ wifi }));
    await phone.dispatch(refreshAssets());
    phone.dispatch(syncChanged({ wifi: false }));
    return [...stored.keys()].sort();
  };
  assert.deepEqual(await refresh(false), []);
  assert.deepEqual(await refresh(true), [card.id, old.id].sort());
  await admin.delete(`/admin/assets/${old.id}`);
  assert.deepEqual(await refresh(true), [card.id]);
});

test('a failed download says why, and the next try renews the session', async () => {
  const { phone, stored } = await newPhone();
  server.fail('/assets/', 500);
  await phone.dispatch(downloadAsset(card));
  assert.deepEqual(phone.state().downloads[card.id], { error: 'Refused' });
  server.fail('/assets/', 401);
  await phone.dispatch(downloadAsset(card));
  assert.ok(phone.state().downloads[card.id].uri);
  assert.ok(stored.get(card.id).equals(demoFile('card.png')));
});
