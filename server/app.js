import zlib from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { replyToFailure, replyToUnreadable } from './http/failures.js';
import { loadRoutes, mount } from './http/mount.js';
import { serveOpenApi } from './http/openapi.js';
import { serveWebApp } from './http/webApp.js';
import { version } from './version.js';

const MEDIA = ["'self'", 'blob:', 'data:'];

// The caller may add hooks before it listens.
export async function buildApp(database, { logger = { level: 'warn' } } = {}) {
  const app = Fastify({
    logger,
    pluginTimeout: 0,
    forceCloseConnections: 'idle',
    frameworkErrors: replyToFailure,
    clientErrorHandler: replyToUnreadable,
  });
  app.decorateRequest('user', null);
  app.setErrorHandler(replyToFailure);

  // Uploads arrive as bytes, whatever their type says.
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) =>
    done(null, body),
  );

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

  app.get('/health', () => ({ status: 'ok', version }));
  await app.register(async api => {
    api.addHook('onRequest', (request, reply, done) => {
      reply.header('cache-control', 'no-store');
      done();
    });
    for (const route of await loadRoutes()) mount(api, database, route);
  });
  return app;
}
