import fs from 'node:fs';

// What this user may still write on the folder's disk.
export function freeBytes(folder) {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize;
}
