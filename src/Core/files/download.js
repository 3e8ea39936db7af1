import { downloadFile } from '@dr.pogodin/react-native-fs';
import { interrupted, refused, rejectWebPage, STALL_MS } from './conventions';

const PROGRESS_EVERY_MS = 200;

// May leave part of the file at `path` when it rejects.
export async function download({ url, headers, onProgress }, path) {
  const reply = await new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: STALL_MS,
      readTimeout: STALL_MS,
      progressInterval: PROGRESS_EVERY_MS,
      progress: ({ bytesWritten, contentLength }) =>
        contentLength > 0 && onProgress?.(bytesWritten / contentLength),
      // When iOS could resume a broken download, it only calls this, and the
      // library's promise never settles.
      resumable: () => reject(interrupted()),
    }).promise.then(resolve, error => reject(interrupted(error)));
  });

  if (reply.statusCode !== 200) {
    throw refused(reply.statusCode, reply.body);
  }
  const [, contentType] =
    Object.entries(reply.headers ?? {}).find(
      ([name]) => name.toLowerCase() === 'content-type',
    ) ?? [];
  rejectWebPage(contentType);
}
