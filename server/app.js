import zlib from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { logRequests } from './http/accessLog.js';
import { createAdmission } from './http/admission.js';
import { keepBodiesUnparsed } from './http/bodies.js';
import { drainOnClose } from './http/drain.js';
import { replyToFailure, replyToUnreadable } from './http/failures.js';
import { loadRoutes, mount } from './http/mount.js';
import { serveOpenApi } from './http/openapi.js';
import { serveWebApp } from './http/webApp.js';
import { version } from './version.js';

const MEDIA = ["'self'", 'blob:', 'data:'];
const MINUTE_MS = 60_000;

// The caller may add hooks before it listens. `accessLog` takes each line of that log.
export async function buildApp(database, { accessLog } = {}) {
  const app = Fastify({
    logger: { level: 'warn', stream: process.stdout },
    pluginTimeout: 0,
    forceCloseConnections: true,
    // Without timeouts, an idle or very slow connection would never free its share of the body budget.
    connectionTimeout: 10 * MINUTE_MS,
    requestTimeout: 30 * MINUTE_MS,
    // An upload's answers travel in its address, and a few hundred pass Node's 16 kB.
    http: { maxHeaderSize: 128 * 1024 },
    frameworkErrors: replyToFailure,
    clientErrorHandler: replyToUnreadable,
  });
  app.decorateRequest('user', null);
  app.decorateRequest('answered', null);
  app.setErrorHandler(replyToFailure);
  keepBodiesUnparsed(app);
  drainOnClose(app);
  if (accessLog) logRequests(app, accessLog);

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: MEDIA,
        mediaSrc: MEDIA,
        frameSrc: ['blob:'],
        connectSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        // HTTPS is the proxy's job, and a first try on a plain address has to work.
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(compress, {
    threshold: 4096,
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
  });
  await serveOpenApi(app, version);
  await serveWebApp(app);

  app.get('/health', async (request, reply) => {
    const trouble = await database.trouble();
    reply.code(trouble ? 503 : 200).header('cache-control', 'no-store');
    return { status: trouble ?? 'ok', version };
  });
  await app.register(async api => {
    api.addHook('onRequest', (request, reply, done) => {
      reply.header('cache-control', 'no-store');
      done();
    });
    const admission = createAdmission();
    for (const route of await loadRoutes())
      mount(api, { database, admission }, route);
  });
  return app;
}
