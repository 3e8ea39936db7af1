import isEqual from 'lodash/isEqual.js';
import { sql } from './db/sql.js';

// Notes what an admin or manager did, in the transaction that does it. Never pass a secret.
export const audit = (tx, action, details = {}) =>
  tx.send(
    sql`insert into audit_log (action, details) values (${action}, ${JSON.stringify(details)})`,
  );

// For an entry's `changes`, which are [{record, differences}]: those of `keys` that differ.
export const differences = (before, after, keys) =>
  keys
    .map(key => ({
      key,
      before: before?.[key] ?? null,
      after: after?.[key] ?? null,
    }))
    .filter(one => !isEqual(one.before, one.after));
