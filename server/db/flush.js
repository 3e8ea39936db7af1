import fs from 'node:fs';

// Calls fsync on a file or a folder, so that it survives a power cut.
export function flush(file) {
  const isFolder = fs.statSync(file).isDirectory();
  const descriptor = fs.openSync(file, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } catch (error) {
    // Windows, and some file systems elsewhere, cannot flush a folder.
    if (!isFolder || !['EPERM', 'EINVAL'].includes(error.code)) throw error;
  } finally {
    fs.closeSync(descriptor);
  }
}
