import fs from 'node:fs';

// Makes a file, or a folder's list of names, outlast a power cut.
export function flush(file) {
  const isFolder = fs.statSync(file).isDirectory();
  if (isFolder && process.platform === 'win32') return;
  const descriptor = fs.openSync(file, isFolder ? 'r' : 'r+');
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
}
