// The real server on a database of its own: in memory, or on the PostgreSQL at TEST_DATABASE_URL.
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { buildApp } from '../../server/app.js';
import { createFirstAdmin } from '../../server/auth/setup.js';
import { openDatabase } from '../../server/db/database.js';
import { sql } from '../../server/db/sql.js';
import { clientFor } from './client.js';
import { migratedImage } from './migrated.js';

export const PASSWORD = 'correct horse battery';
export const ADMIN = {
  name: 'Asha Admin',
  email: 'admin@example.com',
  password: PASSWORD,
};
export const TIME_ZONE = 'Asia/Kolkata';

export async function createPostgresDatabase(adminUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(adminUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return Object.assign(new URL(adminUrl), { pathname: name }).href;
}

// A clock that runs, and can be set or moved on.
function testClock(start) {
  let offset = start ? Date.parse(start) - Date.now() : 0;
  return {
    now: () => Date.now() + offset,
    set: instant => (offset = Date.parse(instant) - Date.now()),
    advance: ({ days = 0, hours = 0, minutes = 0 }) =>
      (offset += ((days * 24 + hours) * 60 + minutes) * 60_000),
  };
}

// `server.fail(path, fault, times)` makes the next requests to a path fail: with a status such as 401
// or 409, with 'timeout' (no answer), 'lostReply' (applied, then the line drops) or 'portal' (a 200 page).
function injectFaults(app) {
  const queue = [];
  app.addHook('onRequest', async (request, reply) => {
    const index = queue.findIndex(({ url }) => request.url.startsWith(url));
    const { fault } = index < 0 ? {} : queue.splice(index, 1)[0];
    if (fault === 'lostReply')
      reply.raw.end = reply.raw.write = () => request.socket.destroy();
    else if (fault === 'timeout') reply.hijack();
    else if (fault === 'portal')
      return reply
        .type('text/html')
        .send('<h1>Welcome to the hotel Wi-Fi</h1>');
    else if (fault)
      return reply
        .code(fault)
        .send({ code: 'injected', message: `Injected ${fault}` });
  });
  return (url, fault, times = 1) =>
    queue.push(...Array(times).fill({ url, fault }));
}

// `now` starts the server's clock at an instant. `admin: false` leaves the company not set up.
export async function startServer({
  now,
  timeZone = TIME_ZONE,
  admin = true,
  database: options,
  port = 0,
} = {}) {
  const adminUrl = process.env.TEST_DATABASE_URL;
  const engine =
    options ??
    (adminUrl
      ? { url: await createPostgresDatabase(adminUrl) }
      : { image: await migratedImage() });
  const clock = testClock(now);
  const database = await openDatabase({
    ...engine,
    timeZone,
    clock: clock.now,
  });
  const app = await buildApp(database);
  const fail = injectFaults(app);
  const url = await app.listen({ port, host: '127.0.0.1' });

  const clients = [];
  const server = {
    url,
    clock,
    database,
    fail,
    guest: clientFor(url),
    async signIn(email, more) {
      const client = await clientFor(url).signIn({
        email,
        password: PASSWORD,
        ...more,
      });
      clients.push(client);
      return client;
    },
    // Gives a new session to each client that `signIn` made, as people do after a restore.
    signInAgain: () => Promise.all(clients.map(client => client.signInAgain())),
    // A template tag that reads or writes the tables directly, as the system.
    sql: (strings, ...values) =>
      database.asSystem(tx => tx.rows(sql(strings, ...values))),
    today: async () => (await server.sql`select app_today() as today`)[0].today,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await database.close();
    },
  };
  if (admin) {
    await createFirstAdmin(database, ADMIN);
    server.admin = await server.signIn(ADMIN.email);
  }
  return server;
}
