// The periodic background jobs of a running server.
import { setTimeout as sleep } from 'node:timers/promises';
import { backUpNightly } from './backup/automatic.js';
import { sql } from './db/sql.js';

const PAUSE_MS = 5 * 60_000;

// Requests delete these too, but only for users who sign in again.
const LEFTOVERS = [
  sql`delete from tokens where expires_at < app_now()`,
  sql`delete from sign_in_failures where since < app_now() - interval '1 day'`,
  sql`delete from asset_chunks where asset_id in (
     select id from assets where deleted and created_at < app_now() - interval '1 day')`,
];

export async function clearLeftovers(database) {
  for (const statement of LEFTOVERS)
    await database.asSystem(tx => tx.send(statement));
}

// Runs until `signal` aborts. A chore that fails is tried again in a later round.
export async function doChores(database, signal) {
  const chores = {
    ...(database.backupDir && { 'The nightly backup': backUpNightly }),
    'Clearing expired rows': clearLeftovers,
  };
  while (!signal.aborted) {
    for (const [name, chore] of Object.entries(chores))
      await chore(database, signal).catch(error => {
        if (!signal.aborted) console.error(`${name} failed: ${error.message}`);
      });
    await sleep(PAUSE_MS, null, { signal, ref: false }).catch(() => {});
  }
}
