import { openDB } from 'idb';
import { reconnecting } from '../reconnecting';
import { download } from './download';

const STORE = 'assets';

const blobUrls = new Map();

const connected = reconnecting(() =>
  openDB('pharma-crm-assets', 1, {
    upgrade: db => db.createObjectStore(STORE),
  }),
);

const keyOf = (scope, id) => `${scope}/${id}`;

const asBlob = stored =>
  stored.bytes instanceof ArrayBuffer
    ? new Blob([stored.bytes], { type: stored.type })
    : stored;

function forgetUrl(key) {
  URL.revokeObjectURL(blobUrls.get(key));
  blobUrls.delete(key);
}

export async function downloadAsset(asset) {
  const key = keyOf(asset.scope, asset.id);
  const blob = await download(asset);
  const store = value => connected(db => db.put(STORE, value, key));
  // Safari's private tabs store no Blob. Bytes must all be in memory, so they are the second choice.
  await store(blob).catch(async () =>
    store({ bytes: await blob.arrayBuffer(), type: blob.type }),
  );
}

export async function assetUri({ scope, id }) {
  const key = keyOf(scope, id);
  const stored = await connected(db => db.get(STORE, key));
  if (stored && !blobUrls.has(key)) {
    blobUrls.set(key, URL.createObjectURL(asBlob(stored)));
  }
  return stored ? blobUrls.get(key) : null;
}

export async function removeAssetsExcept(scope, ids) {
  const kept = new Set(ids.map(id => keyOf(scope, id)));
  for (const key of await connected(db => db.getAllKeys(STORE))) {
    if (key.startsWith(keyOf(scope, '')) && !kept.has(key)) {
      await connected(db => db.delete(STORE, key));
      forgetUrl(key);
    }
  }
}
