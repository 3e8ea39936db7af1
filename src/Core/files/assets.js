import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { download } from './download';
import { fileUri, removeIfPresent } from './paths';

const underWay = new Map();

function pathPart(text) {
  if (!/^[\w-]+$/.test(text)) {
    throw new Error(`"${text}" cannot be part of an asset's file name.`);
  }
  return text;
}

// Not the cache folder: the system may empty that while the rep is offline.
const folderOf = scope => `${DocumentDirectoryPath}/assets/${pathPart(scope)}`;

// iOS picks the video decoder by the extension.
const pathOf = ({ scope, id, extension }) =>
  `${folderOf(scope)}/${pathPart(id)}.${pathPart(extension)}`;

async function store(asset, path) {
  const partial = `${path}.part`;
  await mkdir(folderOf(asset.scope), { NSURLIsExcludedFromBackupKey: true });
  try {
    await download(asset, partial);
    await removeIfPresent(path);
    await moveFile(partial, path);
  } finally {
    await removeIfPresent(partial);
  }
}

export async function downloadAsset(asset) {
  const path = pathOf(asset);
  if (!underWay.has(path)) {
    underWay.set(
      path,
      store(asset, path).finally(() => underWay.delete(path)),
    );
  }
  await underWay.get(path);
}

export async function assetUri(asset) {
  const path = pathOf(asset);
  return (await exists(path)) ? fileUri(path) : null;
}

export async function removeAssetsExcept(scope, ids) {
  const folder = folderOf(scope);
  const kept = new Set(ids);
  const names = (await exists(folder)) ? await readdir(folder) : [];
  await Promise.all(
    names
      .filter(name => !kept.has(name.split('.')[0]))
      .map(name => unlink(`${folder}/${name}`)),
  );
}
