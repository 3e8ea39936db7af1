// Preloaded into a server. As on Windows, only a file that is open for writing can be flushed.
import fs from 'node:fs';

const { fsyncSync, openSync } = fs;
const readOnly = new Map();

fs.openSync = (file, flags = 'r', ...rest) => {
  const descriptor = openSync(file, flags, ...rest);
  readOnly.set(descriptor, flags === 'r' || flags % 4 === 0);
  return descriptor;
};
fs.fsyncSync = descriptor => {
  if (readOnly.get(descriptor))
    throw Object.assign(new Error('EPERM'), { code: 'EPERM' });
  fsyncSync(descriptor);
};
