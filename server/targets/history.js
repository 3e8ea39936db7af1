const MATCHING = `target_changes c
  where ($1::uuid is null or rep_id = $1) and ($2::uuid is null or product_id = $2)`;

// Newest first.
export async function readHistory(tx, { repId, productId, limit, offset }) {
  const [rows, { count }] = await Promise.all([
    tx.rows(
      `select iso(at) as at, user_id, rep_id, product_id, month, old_qty, old_value, new_qty, new_value
       from ${MATCHING} order by c.at desc, rep_id, product_id, month limit $3 offset $4`,
      [repId, productId, limit, offset],
    ),
    tx.row(`select count(*) from ${MATCHING}`, [repId, productId]),
  ]);
  return { rows, count };
}
