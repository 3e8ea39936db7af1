import { exists, unlink } from '@dr.pogodin/react-native-fs';

export const fileUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const filePath = uri => decodeURIComponent(uri.replace('file://', ''));

// The library's unlink rejects when there is nothing to remove.
export async function removeIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}
