import {
  CachesDirectoryPath,
  mkdir,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import uuid from 'react-native-uuid';
import { CSV_TYPE, forExcel, safeFileName } from './conventions';
import { download } from './download';
import { filePath, fileUri, removeIfPresent } from './paths';

const PICKER_TYPES = {
  // Android's file managers also call a CSV file plain text or Excel.
  csv: [types.csv, types.plainText, types.xls, types.xlsx],
  image: [types.images],
  video: [types.video],
  pdf: [types.pdf],
};

const whenCancelled = value => error =>
  error.code === errorCodes.OPERATION_CANCELED ? value : Promise.reject(error);

// Android takes the length of an upload from the bytes at hand, which for a cloud
// provider's file may be only its first part. The system clears the cache folder.
async function localCopy(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'upload' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(
      'The file could not be read. If it is in cloud storage, check the connection and choose it again.',
      { cause: copy.copyError },
    );
  }
  return copy.localUri;
}

export async function pickFile({ kinds }) {
  const [file] = await pick({
    type: kinds.flatMap(kind => PICKER_TYPES[kind]),
  }).catch(whenCancelled([]));
  if (!file) {
    return null;
  }
  const uri = await localCopy(file.uri);
  const { size } = await stat(filePath(uri));
  return {
    name: file.name ?? 'file',
    size,
    type: file.type || 'application/octet-stream',
    // React Native sends a `{uri}` body from the disk. The tag keeps axios
    // from turning that object into JSON.
    body: { uri, [Symbol.toStringTag]: 'File' },
  };
}

// iOS names the saved file after its source, hence a folder for each export.
async function save(name, write, mimeType = CSV_TYPE) {
  const fileName = safeFileName(name);
  const folder = `${CachesDirectoryPath}/export-${uuid.v4()}`;
  const path = `${folder}/${fileName}`;
  await mkdir(folder);
  try {
    await write(path);
    const [saved] = await saveDocuments({
      sourceUris: [fileUri(path)],
      fileName,
      mimeType,
      copy: true,
    }).catch(whenCancelled([]));
    if (saved?.error) {
      throw new Error(`The file could not be saved: ${saved.error}`);
    }
    return Boolean(saved);
  } finally {
    await removeIfPresent(folder);
  }
}

export const saveText = (name, text) =>
  save(name, path => writeFile(path, forExcel(text), 'utf8'));

export const saveDownload = ({ name, type, ...request }) =>
  save(name, path => download(request, path), type);
