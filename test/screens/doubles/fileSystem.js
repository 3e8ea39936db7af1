// Real files in a temporary folder, and real HTTP.
import * as fs from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { text } from 'node:stream/consumers';
import { Platform } from 'react-native';

const sandbox = fs.mkdtempSync(join(tmpdir(), 'pharma-crm-phone-'));
afterAll(() => fs.rmSync(sandbox, { recursive: true }));

export const DocumentDirectoryPath = join(sandbox, 'Documents');
export const CachesDirectoryPath = join(sandbox, 'Caches');

export const exists = async path => fs.existsSync(path);
export const mkdir = path => fs.promises.mkdir(path, { recursive: true });
export const readdir = path => fs.promises.readdir(path);
export const stat = path => fs.promises.stat(path);
export const unlink = path => fs.promises.rm(path, { recursive: true });
export const writeFile = fs.promises.writeFile;

export async function moveFile(from, to) {
  if (Platform.OS === 'ios' && fs.existsSync(to)) {
    throw new Error('An item with the same name already exists');
  }
  await fs.promises.rename(from, to);
}

async function receive(reply, { toFile, progress }) {
  const { statusCode, headers } = reply;
  // An error status is no rejection.
  if (statusCode >= 300) {
    return { statusCode, headers, body: await text(reply) };
  }
  const contentLength = Number(headers['content-length'] ?? -1);
  let bytesWritten = 0;
  reply.on('data', chunk => {
    bytesWritten += chunk.length;
    progress?.({ contentLength, bytesWritten });
  });
  const fd = fs.openSync(toFile, 'w');
  await pipeline(reply, fs.createWriteStream(toFile, { fd }));
  return { statusCode, headers, bytesWritten };
}

export function downloadFile(options) {
  const promise = new Promise((resolve, reject) => {
    // A broken download never settles on iOS; Android leaves what it has.
    const broken = Platform.OS === 'ios' ? () => options.resumable?.() : reject;
    get(options.fromUrl, { headers: options.headers }, reply =>
      receive(reply, options).then(resolve, broken),
    ).on('error', reject);
  });
  return { jobId: 1, promise };
}
