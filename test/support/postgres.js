import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from '../../scripts/lib/freePort.js';
import { findPostgresProgram } from '../../scripts/lib/programs.js';

const START_DEADLINE_MS = 60_000;
const FAST = {
  fsync: 'off',
  synchronous_commit: 'off',
  full_page_writes: 'off',
};

const output = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

// PostgreSQL refuses to run as root.
const owner =
  process.getuid?.() === 0
    ? {
        uid: Number(output('id', '-u', 'nobody')),
        gid: Number(output('id', '-g', 'nobody')),
      }
    : {};

function program(name) {
  const path = findPostgresProgram(name);
  if (!path) {
    throw new Error(`PostgreSQL's ${name} is not installed, or not on PATH.`);
  }
  return path;
}

// Runs one of PostgreSQL's programs as the user who owns the clusters.
export const postgresTool = (name, args) =>
  promisify(execFile)(program(name), args, { ...owner, cwd: tmpdir() });

const initdb = dir =>
  postgresTool('initdb', [
    `--pgdata=${dir}`,
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    `--locale=${process.platform === 'linux' ? 'C' : 'en_US'}.UTF-8`,
    '--no-sync',
  ]);

async function accepts(url) {
  const client = new pg.Client(url);
  try {
    await client.connect();
    return true;
  } catch {
    return false;
  } finally {
    await client.end();
  }
}

// A throw-away cluster on a free loopback port. `stop` and `kill` keep its
// data for `start`; the folder goes when this process ends. `create(dir)`
// fills the folder, for instance from pg_basebackup for a replica.
export async function startPostgres({
  durable = false,
  settings = {},
  create = initdb,
} = {}) {
  const home = fs.mkdtempSync(join(tmpdir(), 'pharma-crm-postgres-'));
  const dir = join(home, 'data');
  const log = join(home, 'server.log');
  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    ...(durable ? {} : FAST),
    ...settings,
  }).flatMap(([name, value]) => ['-c', `${name}=${value}`]);

  let server;
  const running = () => server?.exitCode === null && !server.signalCode;

  async function start() {
    const deadline = Date.now() + START_DEADLINE_MS;
    const logFile = fs.openSync(log, 'a');
    server = spawn(program('postgres'), ['-D', dir, ...options], {
      ...owner,
      cwd: home,
      stdio: ['ignore', logFile, logFile],
    });
    server.unref();
    fs.closeSync(logFile);
    while (!(await accepts(url))) {
      if (!running() || Date.now() > deadline) {
        throw new Error(`PostgreSQL did not start:\n${fs.readFileSync(log)}`);
      }
      await sleep(50);
    }
  }

  async function end(signal) {
    if (running()) {
      server.ref();
      server.kill(signal);
      await once(server, 'exit');
    }
  }

  // Each backend leads a session of its own, so each is killed by its id.
  async function kill() {
    server.kill('SIGSTOP');
    const backends = output('pgrep', '-P', String(server.pid)).split('\n');
    backends.forEach(pid => process.kill(Number(pid), 'SIGKILL'));
    await end('SIGKILL');
    // They hold the cluster's shared memory until they are gone.
    await sleep(200);
  }

  process.once('exit', () => {
    server?.kill('SIGQUIT');
    fs.rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  });
  if (owner.uid) {
    fs.chownSync(home, owner.uid, owner.gid);
  }
  await create(dir);
  await start();

  const version = fs.readFileSync(join(dir, 'PG_VERSION'), 'utf8').trim();
  return { url, port, dir, version, start, stop: () => end('SIGINT'), kill };
}
