import pg from 'pg';
import { signInRequired } from '../errors.js';
import { startEmbedded } from './embedded.js';
import { migrate } from './migrate.js';
import { prepared, Transaction } from './transaction.js';
import { scheduleUpkeep } from './upkeep.js';

const { DATE, INT8, NUMERIC } = pg.types.builtins;
const PARSERS = { [DATE]: String, [INT8]: Number, [NUMERIC]: Number };
const types = {
  getTypeParser: (oid, format) =>
    PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
};

const AUTHENTICATE = prepared('select * from authenticate($1, $2)');
const APPLICATION = 'pharma-crm';
const SNAPSHOT = 'begin isolation level repeatable read, read only';

const ignore = () => {};

function createPool(options) {
  const pool = new pg.Pool({ ...options, types, pipeline: true });
  // A lost connection fails its queries and is replaced; unheard, its event would end the process.
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return pool;
}

const serverPool = connectionString =>
  createPool({
    connectionString,
    application_name: APPLICATION,
    max: 10,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    // Compiling costs more than it saves on queries this short.
    options: '-c jit=off -c timezone=UTC -c work_mem=32MB',
  });

async function transact(pool, begin, work) {
  const client = await pool.connect();
  const tx = new Transaction(client);
  let result;
  try {
    tx.send(begin);
    result = await work(tx, client);
  } catch (error) {
    const earlier = await tx.failure();
    await client.query('rollback').catch(ignore);
    client.release();
    throw error.code === '25P02' && earlier ? earlier : error;
  }
  tx.send('commit');
  // The commit ends the transaction whatever comes of it, so one that is waiting can follow it at once.
  const handedOn = pool.waitingCount > 0;
  if (handedOn) client.release();
  const failure = await tx.failure();
  if (!handedOn) client.release();
  if (failure) throw failure;
  return result;
}

// Opens PostgreSQL at `url`, else the embedded database, and migrates it unless it is wanted `asItIs`.
// Every way in takes an identity.
export async function openDatabase({
  url,
  replicaUrl,
  dataDir,
  image,
  timeZone,
  asItIs,
  clock = Date.now,
}) {
  const embedded = url ? null : await startEmbedded({ dataDir, image });
  const primary = embedded ? createPool(embedded.poolOptions) : serverPool(url);
  const replica = replicaUrl ? serverPool(replicaUrl) : primary;
  const instant = () => new Date(clock()).toISOString();

  const run = ({ readOnly } = {}, work, reader = replica) =>
    readOnly
      ? transact(reader, SNAPSHOT, work)
      : transact(primary, 'begin', work);

  const asUser = (account, now, session) => {
    if (!account) throw signInRequired();
    return { ...account, ...session, now };
  };

  const upkeep = embedded && scheduleUpkeep(primary);

  const database = {
    embedded: Boolean(embedded),
    dataDir: embedded && dataDir,
    clock,
    instant,
    analyze: () => primary.query('vacuum analyze'),

    asToken: (tokenHash, work) =>
      run({}, async tx => {
        const now = instant();
        const { account, ...session } = await tx.row(AUTHENTICATE, [
          tokenHash,
          now,
        ]);
        return work(tx, asUser(account, now, session));
      }),

    // With `readOnly` the work sees one snapshot, on the replica if there is one.
    async asUser(userId, work, options) {
      const attempt = reader =>
        run(
          options,
          async tx => {
            const now = instant();
            const { account } = await tx.row(
              'select act_as($1, $2) as account',
              [userId, now],
            );
            return account && { result: await work(tx, asUser(account, now)) };
          },
          reader,
        );
      // A replica that lags may not know a new user yet, which must not sign them out.
      const done = (await attempt(replica)) ?? (await attempt(primary));
      if (!done) throw signInRequired();
      return done.result;
    },

    asSystem: (work, options) =>
      run(options, tx => {
        tx.send('select act_as_system($1)', [instant()]);
        return work(tx);
      }),

    // As the tables' owner, for work on the schema itself.
    asOwner: work => run({}, tx => work(tx)),

    // The same with the driver's own client, which takes scripts. Never on the replica.
    maintain: (work, options) =>
      run(options, (tx, client) => work(client), primary),

    // After the schema was rebuilt, every server's prepared statements name types that are gone.
    async reconnect() {
      const client = await primary.connect();
      await client.query(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where (datname, usename, application_name) = (current_database(), current_user, $1)
           and pid <> pg_backend_pid()`,
        [APPLICATION],
      );
      await client.query('deallocate all');
      client.release(true);
    },

    async close() {
      clearInterval(upkeep);
      await Promise.all(
        [...new Set([primary, replica])].map(pool => pool.end()),
      );
      await embedded?.stop();
    },
  };

  try {
    if (!asItIs) await database.maintain(client => migrate(client, timeZone));
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
