// Connections and transactions, the same for both engines.
import pg from 'pg';
import { sql } from './sql.js';
import { Transaction } from './transaction.js';

const { DATE, INT8, NUMERIC } = pg.types.builtins;
const PARSERS = { [DATE]: String, [INT8]: Number, [NUMERIC]: Number };
const types = {
  getTypeParser: (oid, format) =>
    PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
};

const ignore = () => {};

export function createPool(options) {
  const pool = new pg.Pool({ ...options, types, pipeline: true });
  // A lost connection fails its queries and is replaced. Without a listener, its error event would end the process.
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return pool;
}

export async function transact(pool, begin, work) {
  const client = await pool.connect();
  const tx = new Transaction(client);
  let result;
  try {
    tx.send(begin);
    result = await work(tx, client);
  } catch (error) {
    const earlier = await tx.failure();
    await client.query(sql`rollback`).catch(ignore);
    client.release();
    throw error.code === '25P02' && earlier ? earlier : error;
  }
  tx.send(sql`commit`);
  // A commit ends the transaction even if it fails, so the next one can be pipelined behind it.
  const handedOn = pool.waitingCount > 0;
  if (handedOn) client.release();
  const failure = await tx.failure();
  if (!handedOn) client.release();
  if (failure) throw failure;
  return result;
}
