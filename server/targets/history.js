import { and, sql } from '../db/sql.js';

// Newest first.
export async function readHistory(
  tx,
  { repId, territoryId, productId, limit, offset },
) {
  const matching = sql`target_changes c where ${and(
    repId && sql`rep_id = ${repId}`,
    territoryId && sql`territory_id = ${territoryId}`,
    productId && sql`product_id = ${productId}`,
  )}`;
  const [rows, { count }] = await Promise.all([
    tx.rows(
      sql`select iso(at) as at, user_id, rep_id, territory_id, product_id, month, old_qty, old_value, new_qty, new_value
       from ${matching} order by c.at desc, rep_id, product_id, month, territory_id limit ${limit} offset ${offset}`,
    ),
    tx.row(sql`select count(*) from ${matching}`),
  ]);
  return { rows, count };
}
