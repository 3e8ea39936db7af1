// What must hold of a real server process on either engine.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import {
  readBackupFile,
  writeBackupFile,
} from '../../../server/backup/file.js';
import { until } from '../../support/until.js';
import { command, launch, scratchFolder } from './command.js';

const STOP_WITHIN_MS = 10_000;

export async function healthOf({ guest }) {
  const { status, body } = await guest.request('GET', '/health');
  return `${status} ${body.status}`;
}

export async function assertStopsInTime(server) {
  const began = performance.now();
  assert.deepEqual(await server.stop(), [0, null]);
  assert.ok(performance.now() - began < STOP_WITHIN_MS);
}

// Resolves to a socket that has sent `text` and gathers what it `heard`.
export async function connectionTo({ url }, text) {
  const socket = net.connect(new URL(url).port, '127.0.0.1');
  await once(socket, 'connect');
  socket.heard = '';
  socket.on('data', bytes => (socket.heard += bytes)).on('error', () => {});
  socket.write(text);
  return socket;
}

// The same backup, with so many empty lines that restoring it takes minutes.
async function slowedDown(file) {
  const slow = path.join(scratchFolder(), 'slow.backup');
  const parts = readBackupFile(file);
  const { value: header } = await parts.next();
  async function* padded() {
    yield* parts;
    for (let lines = 0; lines < 30; lines++)
      yield Array(10_000).fill('[]').join('\n');
  }
  await writeBackupFile(slow, header, padded());
  return slow;
}

// `admin` is signed in to a server that runs with `settings`.
export async function assertRestoreCanBeStopped(settings, admin) {
  const file = path.join(scratchFolder(), 'earlier.backup');
  await command(['backup', file], settings);
  const { id } = await admin.post('/admin/products', {
    name: 'Added since',
    price: 1,
  });
  for (const signal of ['SIGINT', 'SIGKILL']) {
    const slow = await slowedDown(file);
    const run = launch(['restore', slow], settings);
    await until(() =>
      fs
        .readdirSync(path.dirname(slow))
        .some(name => /^before-restore-\d+\.backup$/.test(name)),
    );
    run.child.kill(signal);
    const [code] = await run.ended;
    if (signal === 'SIGINT')
      assert.deepEqual(
        [code, run.output],
        [1, 'Stopped. Nothing was changed.\n'],
      );
    const products = await admin.get('/admin/products');
    assert.ok(products.some(product => product.id === id));
  }
}
