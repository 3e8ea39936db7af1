// The real command line, in processes of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { clientFor } from '../../support/client.js';
import { ADMIN, PASSWORD, TIME_ZONE } from '../../support/server.js';

const WASM_FLAGS = process.execArgv.filter(flag => flag.startsWith('--wasm'));
const CLI = fileURLToPath(new URL('../../../server/cli.js', import.meta.url));
// These processes end before V8's optimising compilers, nearly half of a start's work, pay off.
const SHORT_LIVED = ['--liftoff-only', '--wasm-lazy-validation', '--no-opt'];
const cleanUps = [];
process.once('exit', () => cleanUps.reverse().forEach(cleanUp => cleanUp()));

export const FIRST_ADMIN = {
  ADMIN_EMAIL: ADMIN.email,
  ADMIN_PASSWORD: PASSWORD,
};

// The settings that make a command run as on one of ../systems.
export const asOn = system => ({
  NODE_OPTIONS: `--import ${new URL(`../systems/${system}.js`, import.meta.url)}`,
});

export function scratchFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'pharma-crm-faults-'));
  cleanUps.push(() =>
    fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 }),
  );
  return folder;
}

// Only `settings` reach the command, so it never finds a real company's database.
export function launch(args, settings, flags = SHORT_LIVED) {
  const child = spawn(
    process.execPath,
    [...WASM_FLAGS, ...flags, CLI, ...args],
    {
      cwd: scratchFolder(),
      env: { PORT: '0', TIME_ZONE, ...settings },
    },
  );
  cleanUps.push(() => child.kill('SIGKILL'));
  const run = { child, output: '', ended: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', text => (run.output += text));
  return run;
}

export async function command(args, settings) {
  const run = launch(args, settings);
  const [code] = await run.ended;
  return { code, output: run.output };
}

// Resolves once it listens, to what test/support/company.js needs of a server.
export async function serve(settings, flags) {
  const run = launch(['serve'], settings, flags);
  async function printed(pattern) {
    while (!pattern.test(run.output)) {
      const ended = await Promise.race([
        once(run.child.stdout, 'data').then(() => false),
        run.ended,
      ]);
      if (ended) throw new Error(`The server ended:\n${run.output}`);
    }
    return pattern.exec(run.output)[1];
  }
  const url = await printed(/running at (\S+)\/app\//);
  const end = signal => () => {
    run.child.kill(signal);
    return run.ended;
  };
  return {
    url,
    printed,
    output: () => run.output,
    guest: clientFor(url),
    signIn: (email, password = PASSWORD) =>
      clientFor(url).signIn({ email, password }),
    signal: name => run.child.kill(name),
    stop: end('SIGTERM'),
    kill: end('SIGKILL'),
  };
}
