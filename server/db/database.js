import { dateIn } from '../../domain/dates/dates.js';
import { correctOldDays } from '../days/review.js';
import { signInRequired } from '../errors.js';
import { startEmbedded } from './embedded.js';
import { migrate } from './migrate.js';
import { transact } from './pool.js';
import { connectPostgres, endOtherConnections } from './postgres.js';
import { prepared, sql } from './sql.js';

// In milliseconds: the lock, statement and idle-in-transaction timeouts.
const DEADLINES = { lock: 10_000, statement: 300_000, silence: 30_000 };

const AUTHENTICATE = prepared(
  (tokenHash, now) => sql`select * from authenticate(${tokenHash}, ${now})`,
);
const SET_TODAY = prepared(
  today => sql`select set_config('app.today', ${today}, true)`,
);
const SNAPSHOT = sql`begin isolation level repeatable read, read only`;

// Each transaction is given today's date, so that the database, the server and the phones agree on it.
function setToday(tx, now, timeZone) {
  const today = dateIn(now, timeZone);
  tx.send(SET_TODAY(today));
  return today;
}

function asUser(tx, account, now, session) {
  if (!account) throw signInRequired();
  const today = setToday(tx, now, account.timeZone);
  return { ...account, ...session, now, today };
}

// The client, but refusing to go on once `signal` has aborted.
const stoppable = (client, signal) => ({
  async query(statement) {
    signal.throwIfAborted();
    const result = await client.query(statement);
    signal.throwIfAborted();
    return result;
  },
});

// Opens PostgreSQL at `url`, else the embedded database, and migrates it unless it is wanted `asItIs`.
// Every transaction runs under an identity.
export async function openDatabase({
  url,
  replicaUrl,
  dataDir,
  backupDir,
  image,
  timeZone,
  asItIs,
  clock = Date.now,
  deadlines: given,
}) {
  const deadlines = { ...DEADLINES, ...given };
  const engine = url
    ? connectPostgres({ url, replicaUrl, deadlines })
    : await startEmbedded({ dataDir, image, deadlines });
  const { primary, replica } = engine;
  const instant = () => new Date(clock()).toISOString();

  const run = ({ readOnly } = {}, work, reader = replica) =>
    readOnly
      ? transact(reader, SNAPSHOT, work)
      : transact(primary, sql`begin`, work);

  const database = {
    embedded: !url,
    dataDir: url ? null : dataDir,
    backupDir: url ? null : backupDir,
    clock,
    instant,
    // Resolves to 'down', 'stuck', 'diskFull' or null, without waiting behind other work.
    trouble: engine.trouble,
    close: engine.close,
    analyze: () => primary.query(sql`vacuum analyze`),

    asToken: (tokenHash, work) =>
      run({}, async tx => {
        const now = instant();
        const { account, ...session } = await tx.row(
          AUTHENTICATE(tokenHash, now),
        );
        return work(tx, asUser(tx, account, now, session));
      }),

    // With `readOnly` the work sees one snapshot, on the replica if there is one.
    async asUser(userId, work, options) {
      const attempt = reader =>
        run(
          options,
          async tx => {
            const now = instant();
            const { account } = await tx.row(
              sql`select act_as(${userId}, ${now}) as account`,
            );
            return (
              account && { result: await work(tx, asUser(tx, account, now)) }
            );
          },
          reader,
        );
      // A replica that lags may not know a new user yet, which must not sign them out.
      const done = (await attempt(replica)) ?? (await attempt(primary));
      if (!done) throw signInRequired();
      return done.result;
    },

    asSystem: (work, options) =>
      run(options, async tx => {
        const now = instant();
        tx.send(sql`select act_as_system(${now})`);
        const settings = await tx.row(sql`select time_zone from settings`);
        setToday(tx, now, settings.timeZone);
        return work(tx);
      }),

    // As the tables' owner, for work on the schema itself.
    asOwner: work => run({}, tx => work(tx)),

    // The same with the driver's own client, which takes scripts. It has no deadlines and never runs on
    // the replica. An aborted `signal` rolls it back.
    maintain: (work, { signal, ...options } = {}) =>
      run(
        options,
        (tx, client) =>
          engine.withoutDeadlines(client, () =>
            work(signal ? stoppable(client, signal) : client),
          ),
        primary,
      ),

    async migrate() {
      await database.maintain(client => migrate(client, timeZone));
      await database.asSystem(correctOldDays);
    },

    // After the schema was rebuilt, every server's prepared statements name types that are gone.
    async reconnect() {
      const client = await primary.connect();
      await endOtherConnections(client);
      await client.query(sql`deallocate all`);
      client.release(true);
    },
  };

  try {
    if (!asItIs) await database.migrate();
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
