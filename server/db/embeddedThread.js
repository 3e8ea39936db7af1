// One run of embeddedWorker.js, and the socket that `pg` talks to it through.
import { EventEmitter } from 'node:events';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';

export class EmbeddedThread extends EventEmitter {
  running = false;
  unanswered = 0;
  #worker;
  #movedAt = performance.now();
  #reason = 'it was stopped';

  // `started` resolves once it answers or has failed to, and `ended` to why it ended.
  constructor(workerData) {
    super();
    this.#worker = new Worker(new URL('./embeddedWorker.js', import.meta.url), {
      workerData,
      execArgv: [],
    })
      .on('message', message => this.#hear(message))
      .on('error', error => (this.#reason = error.message));
    this.ended = new Promise(resolve =>
      this.#worker.once('exit', () => {
        this.running = false;
        this.emit('end');
        resolve(this.#reason);
      }),
    );
    this.started = new Promise(resolve =>
      this.once('ready', resolve).once('end', resolve),
    );
  }

  #hear(message) {
    this.#movedAt = performance.now();
    if (message === 'ready') {
      this.running = true;
      this.emit('ready');
    } else if (message.died) {
      this.#reason = message.died;
    } else {
      this.unanswered--;
      this.emit('reply', message);
    }
  }

  // Milliseconds since it last began or finished something.
  get silence() {
    return performance.now() - this.#movedAt;
  }

  send(message) {
    if (!this.unanswered++) this.#movedAt = performance.now();
    this.#worker.postMessage(message, [message.buffer]);
  }

  // As safe as a crash, which the next run recovers from.
  kill(reason) {
    this.#reason = reason;
    this.#worker.terminate();
  }

  close() {
    this.#worker.postMessage('close');
    return this.ended;
  }
}

export class ThreadSocket extends Duplex {
  constructor(thread) {
    super();
    this.thread = thread;
    const receive = reply =>
      this.push(Buffer.from(reply.buffer, reply.byteOffset, reply.length));
    const hangUp = () => this.destroy();
    thread.on('reply', receive).on('end', hangUp);
    this.once('close', () => thread.off('reply', receive).off('end', hangUp));
  }
  setNoDelay() {}
  ref() {}
  unref() {}
  connect() {
    process.nextTick(() =>
      this.thread.running
        ? this.emit('connect')
        : this.destroy(new Error('The embedded database is down')),
    );
  }
  _read() {}
  _writev(writes, done) {
    this.thread.send(new Uint8Array(Buffer.concat(writes.map(w => w.chunk))));
    done();
  }
  _final(done) {
    done();
    this.destroy();
  }
}
