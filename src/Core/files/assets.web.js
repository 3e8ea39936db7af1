import { openDB } from 'idb';
import { download } from './download';

const STORE = 'assets';

const blobUrls = new Map();
let opened;

const database = () =>
  (opened ??= openDB('pharma-crm-assets', 1, {
    upgrade: db => db.createObjectStore(STORE),
  }));

const keyOf = (scope, id) => `${scope}/${id}`;

function forgetUrl(key) {
  URL.revokeObjectURL(blobUrls.get(key));
  blobUrls.delete(key);
}

export async function downloadAsset(asset) {
  const key = keyOf(asset.scope, asset.id);
  const blob = await download(asset);
  await (await database()).put(STORE, blob, key);
}

export async function assetUri({ scope, id }) {
  const key = keyOf(scope, id);
  const blob = await (await database()).get(STORE, key);
  if (blob && !blobUrls.has(key)) {
    blobUrls.set(key, URL.createObjectURL(blob));
  }
  return blob ? blobUrls.get(key) : null;
}

export async function removeAssetsExcept(scope, ids) {
  const db = await database();
  const kept = new Set(ids.map(id => keyOf(scope, id)));
  for (const key of await db.getAllKeys(STORE)) {
    if (key.startsWith(keyOf(scope, '')) && !kept.has(key)) {
      await db.delete(STORE, key);
      forgetUrl(key);
    }
  }
}
