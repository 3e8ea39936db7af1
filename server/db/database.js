import pg from 'pg';
import { signInRequired } from '../errors.js';
import { startEmbedded } from './embedded.js';
import { migrate } from './migrate.js';
import { prepared, Transaction } from './transaction.js';

const { DATE, INT8, NUMERIC } = pg.types.builtins;
const PARSERS = { [DATE]: String, [INT8]: Number, [NUMERIC]: Number };
const types = {
  getTypeParser: (oid, format) =>
    PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
};

const AUTHENTICATE = prepared('select * from authenticate($1, $2)');
const MAINTENANCE_MS = 6 * 3600_000;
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
    max: 10,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    // Compiling costs more than it saves on queries this short.
    options: '-c jit=off -c timezone=UTC -c work_mem=32MB',
  });

async function transact(pool, begin, work) {
  const client = await pool.connect();
  const tx = new Transaction(client);
  try {
    tx.send(begin);
    const result = await work(tx);
    tx.send('commit');
    const failure = await tx.failure();
    if (failure) throw failure;
    return result;
  } catch (error) {
    const earlier = await tx.failure();
    await client.query('rollback').catch(ignore);
    throw error.code === '25P02' && earlier ? earlier : error;
  } finally {
    client.release();
  }
}

// Opens and migrates PostgreSQL at `url`, else the embedded database. Every way in takes an identity.
export async function openDatabase({
  url,
  replicaUrl,
  dataDir,
  image,
  timeZone,
  clock = Date.now,
}) {
  const embedded = url ? null : await startEmbedded({ dataDir, image });
  const primary = embedded ? createPool(embedded.poolOptions) : serverPool(url);
  const replica = replicaUrl ? serverPool(replicaUrl) : primary;
  const instant = () => new Date(clock()).toISOString();

  const run = ({ readOnly } = {}, work) =>
    readOnly
      ? transact(
          replica,
          'begin isolation level repeatable read, read only',
          work,
        )
      : transact(primary, 'begin', work);

  const asUser = (account, now, session) => {
    if (!account) throw signInRequired();
    return { ...account, ...session, now };
  };

  // The embedded database has no autovacuum.
  const analyze = () => primary.query('vacuum analyze');
  const maintenance =
    embedded &&
    setInterval(() => analyze().catch(ignore), MAINTENANCE_MS).unref();

  const database = {
    embedded: Boolean(embedded),
    clock,
    analyze,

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
    asUser: (userId, work, options) =>
      run(options, async tx => {
        const now = instant();
        const { account } = await tx.row('select act_as($1, $2) as account', [
          userId,
          now,
        ]);
        return work(tx, asUser(account, now));
      }),

    asSystem: (work, options) =>
      run(options, tx => {
        tx.send('select act_as_system($1)', [instant()]);
        return work(tx);
      }),

    // As the tables' owner, for work on the schema itself: restoring a backup.
    asOwner: work => run({}, work),

    async close() {
      clearInterval(maintenance);
      await Promise.all(
        [...new Set([primary, replica])].map(pool => pool.end()),
      );
      await embedded?.stop();
    },
  };

  try {
    await migrate(primary, timeZone);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
