import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import uuid from 'react-native-uuid';
import { CSV_TYPE, forExcel, safeFileName } from './conventions';
import { download } from './download';
import { fileUri, removeIfPresent } from './paths';

const PICKER_TYPES = {
  // Android's file managers also call a CSV file plain text or Excel. A real
  // workbook is let through so that the server can say how to save it as CSV.
  csv: [types.csv, types.plainText, types.xls, types.xlsx],
  image: [types.images],
  video: [types.video],
  pdf: [types.pdf],
};

const whenCancelled = value => error =>
  error.code === errorCodes.OPERATION_CANCELED ? value : Promise.reject(error);

export async function pickFile({ kinds }) {
  const [file] = await pick({
    type: kinds.flatMap(kind => PICKER_TYPES[kind]),
  }).catch(whenCancelled([]));
  if (!file) {
    return null;
  }
  return {
    name: file.name ?? 'file',
    size: file.size,
    type: file.type || 'application/octet-stream',
    // React Native sends a `{uri}` body from the disk. The tag keeps axios
    // from turning that object into JSON.
    body: { uri: file.uri, [Symbol.toStringTag]: 'File' },
  };
}

// iOS names the saved file after its source, hence a folder for each export.
async function save(name, write) {
  const fileName = safeFileName(name);
  const folder = `${CachesDirectoryPath}/export-${uuid.v4()}`;
  const path = `${folder}/${fileName}`;
  await mkdir(folder);
  try {
    await write(path);
    const [saved] = await saveDocuments({
      sourceUris: [fileUri(path)],
      fileName,
      mimeType: CSV_TYPE,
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

export const saveDownload = ({ name, ...request }) =>
  save(name, path => download(request, path));
