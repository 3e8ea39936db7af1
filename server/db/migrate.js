import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { repairStoredZone, storeFirstZone } from '../company/timeZone.js';
import { Problem } from '../errors.js';
import { shareRoles } from './roles.js';
import { sql } from './sql.js';

const PATTERN = fileURLToPath(
  new URL('./migrations/*.sql', import.meta.url),
).replaceAll('\\', '/');

// One process at a time changes the schema.
export const LOCK_SCHEMA = sql`select pg_advisory_xact_lock(0, 0)`;

const migrator = client =>
  new Postgrator({
    driver: 'pg',
    migrationPattern: PATTERN,
    schemaTable: 'schema_version',
    newline: 'LF',
    execQuery: script => client.query(script),
  });

export const latestSchema = () => migrator().getMaxVersion();
// Zero for an empty database.
export const storedSchema = client => migrator(client).getDatabaseVersion();

export async function applyMigrations(client, target = 'max') {
  const stored = await storedSchema(client);
  const known = await latestSchema();
  if (stored > known) {
    throw new Problem(
      `The database has format ${stored}, and this release reads up to ${known}. Nothing was changed. Upgrade Pharma CRM.`,
    );
  }
  if (stored) {
    // First, since a migration may work out dates in that zone.
    await client.query(sql`set local role crm_system`);
    await repairStoredZone(client);
    await client.query(sql`set local role none`);
  }
  await migrator(client).migrate(String(target));
}

export async function clusterOf(client) {
  const { rows } = await client.query(
    sql`select system_identifier::text from pg_control_system()`,
  );
  return rows[0].system_identifier;
}

// Runs in the caller's transaction, so it is all or nothing.
export async function migrate(client, timeZone) {
  await client.query(LOCK_SCHEMA);
  await shareRoles(client, { isNew: !(await storedSchema(client)) });
  await applyMigrations(client);
  const cluster = await clusterOf(client);
  await client.query(sql`set local role crm_system`);
  await storeFirstZone(client, timeZone);
  await client.query(sql`select adopt_cluster(${cluster})`);
}
