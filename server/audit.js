import { sql } from './db/sql.js';

// Notes what an admin or manager did, in the transaction that does it. Never pass a secret.
export const audit = (tx, action, details = {}) =>
  tx.send(
    sql`insert into audit_log (action, details) values (${action}, ${JSON.stringify(details)})`,
  );
