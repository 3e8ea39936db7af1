// Preloaded into a server. While the file FULL_WHILE exists, nothing more can be written under DATA_DIR.
import fs from 'node:fs';

const { DATA_DIR, FULL_WHILE } = process.env;
const { openSync, statfsSync, writeSync } = fs;
const onDisk = new Map();
const isFull = () => fs.existsSync(FULL_WHILE);

fs.openSync = (file, ...rest) => {
  const descriptor = openSync(file, ...rest);
  onDisk.set(descriptor, String(file).startsWith(DATA_DIR));
  return descriptor;
};
fs.writeSync = (descriptor, ...rest) => {
  if (onDisk.get(descriptor) && isFull())
    throw Object.assign(new Error('ENOSPC'), { code: 'ENOSPC' });
  return writeSync(descriptor, ...rest);
};
fs.statfsSync = folder => ({
  ...statfsSync(folder),
  ...(isFull() && { bavail: 0 }),
});
