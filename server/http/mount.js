// Turns route descriptions into Fastify routes. docs/architecture.md describes their fields.
import fs from 'node:fs';
import { describeFault, parseToFirstFault } from '../../domain/fields.js';
import { hashToken } from '../auth/tokens.js';
import { forbidden, invalid, signInRequired } from '../errors.js';

const SERVER = new URL('../', import.meta.url);

// Each feature folder lists its routes in routes.js.
export async function loadRoutes() {
  const files = fs
    .readdirSync(SERVER)
    .map(folder => new URL(`${folder}/routes.js`, SERVER))
    .filter(file => fs.existsSync(file));
  const modules = await Promise.all(files.map(file => import(file)));
  return modules.flatMap(module => module.default);
}

function parse(schema, input) {
  if (!schema) return input;
  if (Buffer.isBuffer(input))
    throw invalid('Send the body as JSON, with Content-Type: application/json');
  const result = parseToFirstFault(schema, input ?? {});
  if (!result.success) throw invalid(describeFault(result.error));
  return result.data;
}

export function mount(app, database, route) {
  const { method, url, roles, bodyLimit } = route;

  const asCaller = (request, work) => {
    const token = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    if (!token)
      throw signInRequired(
        'Sign in, and send the token as Authorization: Bearer <token>',
      );
    return database.asToken(hashToken(token), (tx, user) => {
      if (!roles.includes(user.role)) throw forbidden();
      return work(tx, user);
    });
  };

  const handle = (request, reply, context) =>
    route.handler({
      ...context,
      request,
      reply,
      database,
      params: parse(route.params, request.params),
      query: parse(route.query, request.query),
      body: parse(route.body, request.body),
    });

  const options = { method, url, bodyLimit, config: { route } };
  if (roles === 'public') {
    options.handler = async (request, reply) => handle(request, reply);
  } else if (route.manual) {
    // Checked before the body is read, which may be large.
    options.onRequest = async request => {
      request.user = await asCaller(request, (tx, user) => user);
    };
    options.handler = async (request, reply) => {
      const { user } = request;
      const transact = (work, how) => database.asUser(user.id, work, how);
      return (await handle(request, reply, { user, transact })) ?? {};
    };
  } else {
    const attempt = (request, reply, retry) =>
      asCaller(request, (tx, user) =>
        handle(request, reply, { tx, user, retry }),
      );
    options.handler = async (request, reply) =>
      (await attempt(request, reply, false).catch(error => {
        if (!route.retryIf?.(error)) throw error;
        return attempt(request, reply, true);
      })) ?? {};
  }
  if (!route.streamed) return app.route(options);
  // The body is left unread, for the handler to take from `request.raw`.
  app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (request, payload, done) => done(null));
    scope.route(options);
  });
}
