// For tables that only admins write: their other edits wait too, and readers do not.
export const lockTables = names => tx =>
  tx.send(`lock table ${names} in share row exclusive mode`);

// For tables that reps write, whose syncs must not wait for an upload.
export const lockUploads = name => tx =>
  tx.send('select pg_advisory_xact_lock(13, hashtext($1))', [name]);

export const saveTo = table => (tx, changes) =>
  table.save(
    tx,
    changes.map(change => change.after),
  );
