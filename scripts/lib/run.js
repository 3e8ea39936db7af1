import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

// src/ holds ES modules under a package.json with no "type", as Metro needs.
const NODE_FLAGS = ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON'];

export class CommandError extends Error {}

export const installed = path => join(ROOT, 'node_modules', path);

export async function run(command, args, options = {}) {
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
  });
  const pass = signal => {
    child.once('close', () => process.exit(1)).kill(signal);
  };
  process.on('SIGINT', pass).on('SIGTERM', pass);
  try {
    const [code, signal] = await once(child, 'close');
    if (code !== 0) {
      const name = [command, ...args].join(' ').slice(0, 200);
      throw new CommandError(`${name} ended with ${signal ?? code}`);
    }
  } finally {
    process.off('SIGINT', pass).off('SIGTERM', pass);
  }
}

export const node = (args, options) =>
  run(process.execPath, [...NODE_FLAGS, ...args], options);

// On Windows npm is a batch file, which only a shell can start.
export const npm = (args, options) =>
  run('npm', args, { shell: process.platform === 'win32', ...options });

// A failed command has already said why, so its stack would only be noise.
export async function main(script) {
  try {
    await script();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  }
}
