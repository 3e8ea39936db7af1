import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { errorCodes } from '../../../node_modules/@react-native-documents/picker/src/errors';
import { types } from '../../../node_modules/@react-native-documents/picker/src/fileTypes';
import { CachesDirectoryPath } from './fileSystem';

export { errorCodes, types };

// What the person does in the system's dialogs, and what that left behind.
// `picks` is {name, type, content}; with no content, its provider cannot deliver it.
export const dialogs = { picks: null, saves: true, saved: null };

const cancelled = () =>
  Object.assign(new Error('user canceled'), {
    code: errorCodes.OPERATION_CANCELED,
  });

// On iOS an open sheet stays above whatever is presented later.
function present() {
  if (!screen.isDetached && screen.UNSAFE_queryByType(FullWindowOverlay)) {
    throw new Error('The system’s dialog opened under a sheet');
  }
}

export async function pick({ type }) {
  present();
  // The real one flattens one level, then trims each entry.
  type.flat().forEach(name => name.trim());
  if (!dialogs.picks) {
    throw cancelled();
  }
  // A cloud provider need not know the size, and its address is no file.
  const { name, type: mimeType } = dialogs.picks;
  return [{ uri: 'content://cloud/7', name, type: mimeType, size: null }];
}

// A failure resolves too.
export async function keepLocalCopy({ files: [{ uri, fileName }] }) {
  const { content } = dialogs.picks;
  if (content === undefined) {
    return [{ status: 'error', sourceUri: uri, copyError: 'No connection' }];
  }
  const folder = join(CachesDirectoryPath, randomUUID());
  mkdirSync(folder, { recursive: true });
  const path = join(folder, fileName);
  writeFileSync(path, content);
  return [
    { status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href },
  ];
}

export async function saveDocuments({ sourceUris, fileName, mimeType }) {
  present();
  const [uri] = sourceUris;
  if (/[\s#?]/.test(uri)) {
    throw new Error(`Not a URL: ${uri}`);
  }
  if (Platform.OS === 'android' && !mimeType) {
    throw new Error('MIME type could not be determined from the URI');
  }
  if (!dialogs.saves) {
    throw cancelled();
  }
  const path = fileURLToPath(uri);
  const name = Platform.OS === 'ios' ? basename(path) : fileName;
  dialogs.saved = { name, text: readFileSync(path, 'utf8') };
  return [{ uri, name, error: null }];
}
