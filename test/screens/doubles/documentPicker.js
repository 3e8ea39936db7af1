import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { errorCodes } from '../../../node_modules/@react-native-documents/picker/src/errors';
import { types } from '../../../node_modules/@react-native-documents/picker/src/fileTypes';

export { errorCodes, types };

// What the person does in the system's dialogs, and what that left behind.
export const dialogs = { picks: null, saves: true, saved: null };

const cancelled = () =>
  Object.assign(new Error('user canceled'), {
    code: errorCodes.OPERATION_CANCELED,
  });

export async function pick({ type }) {
  // The real one flattens one level, then trims each entry.
  type.flat().forEach(name => name.trim());
  if (!dialogs.picks) {
    throw cancelled();
  }
  return [dialogs.picks];
}

export async function saveDocuments({ sourceUris, fileName, mimeType }) {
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
