import { raw, sql } from './sql.js';

// The embedded database has no autovacuum and no checkpointer. Without statistics its query plans go wrong,
// and without vacuums and checkpoints its tables and its write-ahead log only grow.
const CHECK_EVERY_MS = 15_000;
const LOG_BYTES = 32 * 1024 * 1024;

const CHANGED_TABLES = sql`
  select relid::regclass::text as name from pg_stat_user_tables join pg_class on oid = relid
  where n_mod_since_analyze > 200 + greatest(reltuples, 0) / 10`;

// One table at a time, so that requests get their turn in between.
export async function tidyChangedTables(pool) {
  const { rows } = await pool.query(CHANGED_TABLES);
  for (const { name } of rows)
    await pool.query(sql`vacuum analyze ${raw(name)}`);
  return rows.map(row => row.name);
}

// A checkpoint frees the log before it, which also shortens the recovery from a crash.
export async function checkpointIfDue(pool) {
  const { rowCount } = await pool.query(
    sql`select from pg_control_checkpoint() where pg_current_wal_insert_lsn() - redo_lsn > ${LOG_BYTES}`,
  );
  if (rowCount) await pool.query(sql`checkpoint`);
}

// Returns the timer. A step that fails is made up for by the next round.
export function scheduleUpkeep(pool) {
  let busy = false;
  return setInterval(async () => {
    if (busy) return;
    busy = true;
    for (const step of [checkpointIfDue, tidyChangedTables])
      await step(pool).catch(() => {});
    busy = false;
  }, CHECK_EVERY_MS).unref();
}
