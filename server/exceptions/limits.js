import { USUAL_LIMITS } from '../../domain/company/exceptions.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';

// Only the limits that an admin has set are stored. They are not among the settings that phones pull.
const IN_FORCE = sql`(${USUAL_LIMITS}::jsonb || exception_limits)`;

export const limitOf = name =>
  sql`(select (${IN_FORCE} ->> ${name}::text)::int from settings)`;

export const isChecked = kind =>
  sql`(select not ${IN_FORCE} -> 'off' ? ${kind}::text from settings)`;

export const readLimits = async tx =>
  (await tx.row(sql`select ${IN_FORCE} as limits from settings`)).limits;

export function changeLimits(tx, change) {
  tx.send(
    sql`update settings set exception_limits = exception_limits || ${change}::jsonb`,
  );
  audit(tx, 'exceptionLimits.change', change);
  return readLimits(tx);
}
