import axios from 'axios';
import { interrupted, refused, rejectWebPage, STALL_MS } from './conventions';

export async function download({ url, headers, onProgress }) {
  const stall = new AbortController();
  let timer;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), STALL_MS);
  };

  restartTimer();
  const reply = await axios
    .get(url, {
      headers,
      responseType: 'blob',
      signal: stall.signal,
      validateStatus: null,
      onDownloadProgress: ({ progress }) => {
        restartTimer();
        if (progress !== undefined) {
          onProgress?.(progress);
        }
      },
    })
    .catch(error => Promise.reject(interrupted(error)))
    .finally(() => clearTimeout(timer));

  if (reply.status !== 200) {
    throw refused(reply.status, await reply.data.text());
  }
  rejectWebPage(reply.data.type);
  return reply.data;
}
