// Targets in the two layouts that the upload reads.
import { monthRange } from '../../domain/dates/dates.js';
import { TARGETS_AT_ONCE } from '../../domain/targets/targets.js';
import { alphabetical, and, identifier, sql } from '../db/sql.js';
import { requireWithinLimit } from './targets.js';

const NAMING = [
  { key: 'rep', label: 'Rep' },
  { key: 'product', label: 'Product' },
  { key: 'packSize', label: 'Pack Size' },
  { key: 'description', label: 'Description' },
];
const NAMES = sql`u.email as rep, coalesce(p.code, p.name) as product, p.pack_size,
  p.name as description`;
const chosen = ({ repId, productId }) =>
  and(repId && sql`u.id = ${repId}`, productId && sql`p.id = ${productId}`);
const inPeriod = ({ from, to }) =>
  sql`not t.deleted and t.month between ${from} and ${to}`;
// Names are put in order once, and not again for each of their rows.
const ranked = table =>
  sql`(select *, row_number() over (order by ${alphabetical(sql`name`)}, id) as place from ${identifier(table)})`;
const USERS = sql`${ranked('users')} u`;
const PRODUCTS = sql`${ranked('products')} p`;
const ORDER = sql`u.place, p.place`;

const LAYOUTS = {
  long: {
    columns: () => [
      { key: 'month', label: 'Month' },
      { key: 'qty', label: 'Qty' },
      { key: 'value', label: 'Value' },
    ],
    query: filters => sql`select ${NAMES}, t.month, t.qty, t.value
      from targets t join ${USERS} on u.id = t.rep_id join ${PRODUCTS} on p.id = t.product_id
      where ${inPeriod(filters)} and ${chosen(filters)} order by ${ORDER}, t.month`,
  },
  // Every active rep and product has a row, so that an empty year exports as a form to fill in.
  across: {
    columns: ({ from, to }) =>
      monthRange(from, to).map(month => ({ key: month })),
    query: filters => sql`select ${NAMES}, given.months
      from ${USERS} cross join ${PRODUCTS} left join (
        select rep_id, product_id, json_object_agg(month, qty) as months from targets t
        where ${inPeriod(filters)} group by 1, 2
      ) given on (given.rep_id, given.product_id) = (u.id, p.id)
      where ${chosen(filters)} and (given.months is not null or (u.role = 'rep' and u.active and p.active))
      order by ${ORDER}`,
  },
};

export const EXPORT_LAYOUTS = Object.keys(LAYOUTS);

// No larger than an upload may be, so that every export can come back.
export async function exportTargets(tx, { layout, ...filters }) {
  const { from, to } = filters;
  const { columns, query } = LAYOUTS[layout];
  const rows = await tx.rows(
    sql`${query(filters)} limit ${TARGETS_AT_ONCE + 1}`,
  );
  requireWithinLimit(rows.length);
  return {
    fileName: `targets-${from}-to-${to}.csv`,
    columns: [...NAMING, ...columns({ from, to })],
    rows: rows.map(row => Object.assign(row, row.months)),
  };
}
