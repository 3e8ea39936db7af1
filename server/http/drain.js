import { EventEmitter, once } from 'node:events';

const GRACE_MS = 5_000;

// On closing, lets the requests under way finish for a while. Fastify then ends every connection.
export function drainOnClose(app) {
  const events = new EventEmitter();
  let underWay = 0;
  const finish = () => --underWay || events.emit('drained');
  app.addHook('onRequest', (request, reply, done) => {
    underWay++;
    reply.raw.once('close', finish);
    done();
  });
  app.addHook('preClose', async () => {
    if (!underWay) return;
    const signal = AbortSignal.timeout(GRACE_MS);
    await once(events, 'drained', { signal }).catch(() => {});
  });
}
