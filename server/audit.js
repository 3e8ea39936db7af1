// Notes what an admin or manager did, in the transaction that does it. Never pass a secret.
export const audit = (tx, action, details = {}) =>
  tx.send('insert into audit_log (action, details) values ($1, $2)', [
    action,
    JSON.stringify(details),
  ]);
