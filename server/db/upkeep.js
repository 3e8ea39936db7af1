// The embedded database has no autovacuum. Without statistics its plans go wrong, and without
// vacuuming it only grows, so the tables that have changed enough are seen to here.
const CHECK_EVERY_MS = 15_000;

const CHANGED_TABLES = `
  select relid::regclass::text as name from pg_stat_user_tables join pg_class on oid = relid
  where n_mod_since_analyze > 200 + greatest(reltuples, 0) / 10`;

// One table at a time, so that requests get their turn in between.
export async function tidyChangedTables(pool) {
  const { rows } = await pool.query(CHANGED_TABLES);
  for (const { name } of rows) await pool.query(`vacuum analyze ${name}`);
  return rows.map(row => row.name);
}

// Returns the timer. A round that fails is made up for by the next.
export const scheduleUpkeep = pool =>
  setInterval(
    () => tidyChangedTables(pool).catch(() => {}),
    CHECK_EVERY_MS,
  ).unref();
