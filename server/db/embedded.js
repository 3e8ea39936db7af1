import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { tryLock } from 'fs-native-extensions';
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

// Two processes on one folder would overwrite each other's commits.
function lockFolder(dataDir) {
  const descriptor = openLockFile(dataDir);
  if (tryLock(descriptor)) return descriptor;
  fs.closeSync(descriptor);
  throw new Problem(
    `Another process is using the data folder ${dataDir}. Stop it, or set DATA_DIR to another folder.`,
    'folderInUse',
  );
}

// The socket that `pg` talks through, so that both engines share one driver.
class WorkerSocket extends Duplex {
  constructor(worker) {
    super();
    this.worker = worker;
    const receive = reply =>
      this.push(Buffer.from(reply.buffer, reply.byteOffset, reply.length));
    worker.on('message', receive);
    this.once('close', () => worker.off('message', receive));
  }
  setNoDelay() {}
  ref() {}
  unref() {}
  connect() {
    process.nextTick(() => this.emit('connect'));
  }
  _read() {}
  _writev(writes, done) {
    const message = new Uint8Array(Buffer.concat(writes.map(w => w.chunk)));
    this.worker.postMessage(message, [message.buffer]);
    done();
  }
  _final(done) {
    done();
    this.destroy();
  }
}

// Without a folder the database lives in memory, optionally starting from a dumped `image`.
export async function startEmbedded({ dataDir, image }) {
  const lock = dataDir && lockFolder(dataDir);
  const worker = new Worker(new URL('./embeddedWorker.js', import.meta.url), {
    workerData: { folder: dataDir && path.resolve(dataDir, 'database'), image },
    execArgv: [],
  });
  await once(worker, 'message');
  return {
    poolOptions: {
      user: 'postgres',
      database: 'postgres',
      ssl: false,
      max: 1,
      idleTimeoutMillis: 0,
      stream: () => new WorkerSocket(worker),
    },
    async stop() {
      worker.postMessage('close');
      await once(worker, 'exit');
      if (lock) fs.closeSync(lock);
    },
  };
}
