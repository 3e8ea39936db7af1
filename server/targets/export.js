// Targets in the two layouts that the upload reads.
import { monthRange } from '../../domain/dates/dates.js';
import { TARGETS_AT_ONCE } from '../../domain/targets/targets.js';
import { requireWithinLimit } from './targets.js';

const NAMING = [
  { key: 'rep', label: 'Rep' },
  { key: 'product', label: 'Product' },
  { key: 'packSize', label: 'Pack Size' },
  { key: 'description', label: 'Description' },
];
const NAMES = `u.email as rep, coalesce(p.code, p.name) as product, p.pack_size,
  case when p.code is not null then p.name end as description`;
const CHOSEN = `($3::uuid is null or u.id = $3) and ($4::uuid is null or p.id = $4)`;
const IN_PERIOD = 'not t.deleted and t.month between $1 and $2';
// Names are put in order once, and not again for each of their rows.
const ranked = table =>
  `(select *, row_number() over (order by name, id) as place from ${table})`;
const [USERS, PRODUCTS] = [`${ranked('users')} u`, `${ranked('products')} p`];
const ORDER = 'u.place, p.place';

const LAYOUTS = {
  long: {
    columns: () => [
      { key: 'month', label: 'Month' },
      { key: 'qty', label: 'Qty' },
      { key: 'value', label: 'Value' },
    ],
    query: `select ${NAMES}, t.month, t.qty, t.value
      from targets t join ${USERS} on u.id = t.rep_id join ${PRODUCTS} on p.id = t.product_id
      where ${IN_PERIOD} and ${CHOSEN} order by ${ORDER}, t.month limit $5`,
  },
  // Every active rep and product has a row, so that an empty year exports as a form to fill in.
  across: {
    columns: ({ from, to }) =>
      monthRange(from, to).map(month => ({ key: month })),
    query: `select ${NAMES}, given.months
      from ${USERS} cross join ${PRODUCTS} left join (
        select rep_id, product_id, json_object_agg(month, qty) as months from targets t
        where ${IN_PERIOD} group by 1, 2
      ) given on (given.rep_id, given.product_id) = (u.id, p.id)
      where ${CHOSEN} and (given.months is not null or (u.role = 'rep' and u.active and p.active))
      order by ${ORDER} limit $5`,
  },
};

export const EXPORT_LAYOUTS = Object.keys(LAYOUTS);

// No larger than an upload may be, so that every export can come back.
export async function exportTargets(
  tx,
  { layout, from, to, repId, productId },
) {
  const { columns, query } = LAYOUTS[layout];
  const rows = await tx.rows(query, [
    from,
    to,
    repId,
    productId,
    TARGETS_AT_ONCE + 1,
  ]);
  requireWithinLimit(rows.length);
  return {
    fileName: `targets-${from}-to-${to}.csv`,
    columns: [...NAMING, ...columns({ from, to })],
    rows: rows.map(row => Object.assign(row, row.months)),
  };
}
