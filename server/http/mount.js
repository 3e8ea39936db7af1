// Turns route descriptions into Fastify routes. docs/architecture.md describes their fields.
import fs from 'node:fs';
import {
  describeFault,
  parseToFirstFault,
} from '../../domain/values/fields.js';
import { hashToken } from '../auth/tokens.js';
import { forbidden, invalid, signInRequired } from '../errors.js';
import { hasLargeBody } from './admission.js';
import { UnparsedJson } from './bodies.js';

const SERVER = new URL('../', import.meta.url);
const PUBLIC_BODY_LIMIT = 16 * 1024;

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

const opened = body => (body instanceof UnparsedJson ? body.parse() : body);

function bearerOf({ headers }) {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (token) return token;
  throw signInRequired(
    'Sign in, and send the token as Authorization: Bearer <token>',
  );
}

export function mount(app, { database, admission }, route) {
  const { method, url, roles } = route;
  const isPublic = roles === 'public';
  const { bodyLimit = isPublic ? PUBLIC_BODY_LIMIT : undefined } = route;

  const asCaller = (request, work) => {
    const token = bearerOf(request);
    return database.asToken(hashToken(token), (tx, user) => {
      request.user = user;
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
      body: parse(route.body, opened(request.body)),
    });

  function answer(request, reply) {
    if (isPublic) return handle(request, reply);
    if (route.manual) {
      const { user } = request;
      const transact = (work, how) => database.asUser(user.id, work, how);
      return handle(request, reply, { user, transact });
    }
    const attempt = retry =>
      asCaller(request, (tx, user) =>
        handle(request, reply, { tx, user, retry }),
      );
    return attempt(false).catch(error => {
      if (!route.retryIf?.(error)) throw error;
      return attempt(true);
    });
  }

  const options = {
    method,
    url,
    bodyLimit,
    config: { route },
    // Runs before the body is read.
    async onRequest(request, reply) {
      const isLarge = !route.streamed && hasLargeBody(request);
      if (!isPublic && (isLarge || route.manual))
        await admission.run(() => asCaller(request, () => {}));
      if (route.identify)
        request.user = await admission.run(() =>
          database.asSystem(tx => route.identify(tx, bearerOf(request))),
        );
      if (!isLarge || reply.raw.closed) return;
      const release = admission.reserve(request, request.user?.id);
      // The body's memory stays reserved until both the client and the handler have finished.
      reply.raw.once('close', () =>
        Promise.allSettled([request.answered]).then(release),
      );
    },
    async handler(request, reply) {
      request.answered = admission.run(
        () => answer(request, reply),
        request.body?.size,
      );
      return (await request.answered) ?? {};
    },
  };
  if (!route.streamed) return app.route(options);
  // The body is left unread, for the handler to take from `request.raw`.
  app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (request, payload, done) => done(null));
    scope.route(options);
  });
}
