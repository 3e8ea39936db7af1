import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { Problem } from '../errors.js';

const PATTERN = fileURLToPath(
  new URL('./migrations/*.sql', import.meta.url),
).replaceAll('\\', '/');

export async function applyMigrations(client) {
  const postgrator = new Postgrator({
    driver: 'pg',
    migrationPattern: PATTERN,
    schemaTable: 'schema_version',
    newline: 'LF',
    execQuery: sql => client.query(sql),
  });
  const stored = await postgrator.getDatabaseVersion();
  const known = await postgrator.getMaxVersion();
  if (stored > known) {
    throw new Problem(
      `The database has format ${stored}, and this release reads up to ${known}. Nothing was changed. Upgrade Pharma CRM.`,
    );
  }
  await postgrator.migrate();
}

// All or nothing, and one server process at a time.
export async function migrate(pool, timeZone) {
  const client = await pool.connect();
  try {
    await client.query('begin; select pg_advisory_xact_lock(0, 0)');
    await applyMigrations(client);
    const { rows } = await client.query(
      'select system_identifier::text from pg_control_system()',
    );
    await client.query('set local role crm_system');
    await client.query(
      'insert into settings (time_zone) values ($1) on conflict do nothing',
      [timeZone],
    );
    await client.query('select adopt_cluster($1)', [rows[0].system_identifier]);
    await client.query('commit');
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
