import { identifier, join, sql } from '../db/sql.js';

// For tables that only admins write: their other edits wait too, and readers do not.
export const lockTables =
  (...names) =>
  tx =>
    tx.send(
      sql`lock table ${join(names.map(identifier))} in share row exclusive mode`,
    );

// For tables that reps write, whose syncs must not wait for an upload.
export const lockUploads = name => tx =>
  tx.send(sql`select pg_advisory_xact_lock(13, hashtext(${name}))`);

export const saveTo = table => (tx, changes) =>
  table.save(
    tx,
    changes.map(change => change.after),
  );
