// PostgreSQL as the engine.
import { parse } from 'pg-connection-string';
import { createPool } from './pool.js';
import { literal, sql } from './sql.js';

const APPLICATION = 'pharma-crm';
const PROBE_MS = 3_000;
// Backups and migrations wait on disks between their statements.
const MAINTENANCE_IDLE = '5min';

const SETTINGS = [
  // JIT compilation costs more than it saves on queries this short.
  'jit=off',
  'timezone=UTC',
  'work_mem=32MB',
  // TCP keepalives release the connections and locks of a server whose machine has gone down.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
  // The same for a server that has stopped reading a large result.
  'tcp_user_timeout=60000',
];

// What the address says wins over the defaults.
function poolFor(url, deadlines, more) {
  const { options = '', ...address } = parse(url);
  return createPool({
    application_name: APPLICATION,
    max: 10,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    lock_timeout: deadlines.lock,
    statement_timeout: deadlines.statement,
    idle_in_transaction_session_timeout: deadlines.silence,
    ...address,
    options: [...SETTINGS.map(setting => `-c ${setting}`), options].join(' '),
    ...more,
  });
}

export function connectPostgres({ url, replicaUrl, deadlines }) {
  const primary = poolFor(url, deadlines);
  const replica = replicaUrl ? poolFor(replicaUrl, deadlines) : primary;
  // A connection of its own, so that it never waits behind requests.
  const probe = poolFor(url, deadlines, {
    max: 1,
    connectionTimeoutMillis: PROBE_MS,
    query_timeout: PROBE_MS,
  });
  let probing;

  return {
    primary,
    replica,

    async withoutDeadlines(client, work) {
      await client.query(sql`set local lock_timeout = 0; set local statement_timeout = 0;
        set local idle_in_transaction_session_timeout = ${literal(MAINTENANCE_IDLE)}`);
      return work();
    },

    trouble: () =>
      (probing ??= probe
        .query(sql`select`)
        .then(
          () => null,
          error => (/timeout/.test(error.message) ? 'stuck' : 'down'),
        )
        .finally(() => (probing = null))),

    close: () =>
      Promise.all(
        [...new Set([primary, replica, probe])].map(pool => pool.end()),
      ),
  };
}

// Ends this application's other connections, whichever server has them.
export const endOtherConnections = client =>
  client.query(
    sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where (datname, usename, application_name) = (current_database(), current_user, ${APPLICATION})
       and pid <> pg_backend_pid()`,
  );
