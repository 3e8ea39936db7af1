import { identifier, sql } from '../../db/sql.js';

const MONTH = sql`to_char(c.date::timestamp, 'YYYY-MM') as month`;

// What every fact drawn from a call, `c`, can be grouped by.
export const CALL_KEYS = sql`c.id as call_id, c.rep_id, c.date, c.time, ${MONTH}, c.territory_id,
  c.outlet_id, c.outlet_name, coalesce(c.speciality, 'Unspecified') as speciality`;

// A row for each `line` in the JSON column `list` of the calls that satisfy `condition`.
// The default `hasLines` matches the partial indexes. For a list without one, testing its length is faster.
export const linesOf = (
  list,
  condition,
  hasLines = sql`c.${identifier(list)} <> '[]'`,
) =>
  sql`select ${CALL_KEYS}, jsonb_array_elements(c.${identifier(list)}) as line
    from calls c where ${hasLines} and ${condition}`;

export const LINE_PRODUCT = sql`(line ->> 'productId')::uuid`;
export const LINE_QTY = sql`(line -> 'qty')::int`;
