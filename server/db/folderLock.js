// Two processes on one folder would overwrite each other's commits. The lock is the system's own,
// so it goes with the process, however that ends.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { Problem } from '../errors.js';

function openLockFile(dataDir) {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return fs.openSync(path.join(dataDir, 'lock'), 'a+');
  } catch (error) {
    throw new Problem(
      `Cannot write to the data folder ${path.resolve(dataDir)} (${error.code}). Set DATA_DIR to a folder that this user can write to.`,
    );
  }
}

// Each way gives true if it took the lock, false if another process has it, and undefined if this system lacks it.
async function lockByAddon(descriptor) {
  const addon = await import('fs-native-extensions').catch(() => null);
  return addon?.tryLock(descriptor);
}

// The add-on has no build for Alpine. The program's lock stays on the descriptor after it has ended.
// Linux keeps the two kinds of lock apart, so a system that has both takes both.
function lockByProgram(descriptor) {
  if (process.platform !== 'linux') return undefined;
  const { status } = spawnSync('flock', ['-n', '3'], {
    stdio: ['ignore', 'ignore', 'ignore', descriptor],
  });
  return { 0: true, 1: false }[status];
}

// Resolves to a function that unlocks it.
export async function lockFolder(dataDir) {
  const descriptor = openLockFile(dataDir);
  const unlock = () => fs.closeSync(descriptor);
  const taken = [await lockByAddon(descriptor), lockByProgram(descriptor)];
  if (taken.includes(true) && !taken.includes(false)) return unlock;
  unlock();
  throw taken.includes(false)
    ? new Problem(
        `Another process is using the data folder ${dataDir}. Stop it, or set DATA_DIR to another folder.`,
        'folderInUse',
      )
    : new Problem(
        'The data folder cannot be locked on this system. Install the flock program, or set DATABASE_URL.',
      );
}
