import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from '../errors.js';

const DIST = fileURLToPath(new URL('../../dist', import.meta.url));
const HASHED = `${path.sep}assets${path.sep}`;

export async function serveWebApp(app) {
  const built = fs.existsSync(path.join(DIST, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, {
      root: DIST,
      prefix: '/app/',
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, file) =>
        reply.header(
          'cache-control',
          file.includes(HASHED) ? 'max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  for (const url of ['/', '/app'])
    app.get(url, (request, reply) => reply.redirect('/app/'));

  // Every screen has a URL, and all of them are the one page.
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' && /^\/app\/(?!assets\/)/.test(request.url);
    if (!isScreen) throw notFound('No such route');
    if (!built)
      throw notFound('The web app has not been built. Run: npm run build');
    return reply.sendFile('index.html');
  });
}
