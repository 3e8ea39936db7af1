import { USUAL_LIMITS } from '../../domain/company/exceptions.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';

// Only the limits that an admin has set are stored. They are not among the settings that phones pull.
const IN_FORCE = sql`select ${USUAL_LIMITS}::jsonb || exception_limits as limits from settings`;

// Lets `query` use limitOf and isChecked.
export const withLimits = query =>
  sql`with in_force as materialized (${IN_FORCE}) ${query}`;

export const limitOf = name =>
  sql`(select (limits ->> ${name}::text)::int from in_force)`;

export const isChecked = kind =>
  sql`(select not limits -> 'off' ? ${kind}::text from in_force)`;

export const readLimits = async tx => (await tx.row(IN_FORCE)).limits;

export function changeLimits(tx, change) {
  tx.send(
    sql`update settings set exception_limits = exception_limits || ${change}::jsonb`,
  );
  audit(tx, 'exceptionLimits.change', change);
  return readLimits(tx);
}
