// Targets in the two layouts that the upload reads.
import { monthRange } from '../../domain/dates/dates.js';
import { TARGETS_AT_ONCE } from '../../domain/targets/targets.js';
import { alphabetical, and, identifier, sql } from '../db/sql.js';
import { cellsQuery } from './cells.js';
import { requireWithinLimit } from './targets.js';

const OWNERS = {
  rep: {
    label: 'Rep',
    table: 'users',
    name: sql`o.email`,
    isActive: sql`o.role = 'rep' and o.active`,
  },
  territory: {
    label: 'Territory',
    table: 'territories',
    name: sql`o.name`,
    isActive: sql`true`,
  },
};
const PRODUCT_COLUMNS = [
  { key: 'product', label: 'Product' },
  { key: 'packSize', label: 'Pack Size' },
  { key: 'description', label: 'Description' },
];
const names =
  owner => sql`${owner.name} as owner, coalesce(p.code, p.name) as product, p.pack_size,
  p.name as description`;
// Names are put in order once, and not again for each of their rows.
const ranked = table =>
  sql`(select *, row_number() over (order by ${alphabetical(sql`name`)}, id) as place from ${identifier(table)})`;
const PRODUCTS = sql`${ranked('products')} p`;
const ORDER = sql`o.place, p.place`;

const LAYOUTS = {
  long: {
    columns: () => [
      { key: 'month', label: 'Month' },
      { key: 'qty', label: 'Qty' },
      { key: 'value', label: 'Value' },
    ],
    query: (owner, cells) => sql`select ${names(owner)}, t.month, t.qty, t.value
      from (${cells}) t join ${ranked(owner.table)} o on o.id = t.owner_id join ${PRODUCTS} on p.id = t.product_id
      order by ${ORDER}, t.month`,
  },
  // Each active product has a row for every territory or active rep, so that an empty year exports as a form to fill in.
  across: {
    columns: ({ from, to }) =>
      monthRange(from, to).map(month => ({ key: month })),
    query: (owner, cells, chosen) => sql`select ${names(owner)}, given.months
      from ${ranked(owner.table)} o cross join ${PRODUCTS} left join (
        select owner_id, product_id, json_object_agg(month, qty) as months from (${cells}) t group by 1, 2
      ) given on (given.owner_id, given.product_id) = (o.id, p.id)
      where ${chosen} and (given.months is not null or (${owner.isActive} and p.active))
      order by ${ORDER}`,
  },
};

export const EXPORT_LAYOUTS = Object.keys(LAYOUTS);

// No larger than an upload may be, so that every export can come back.
export async function exportTargets(tx, { layout, ...filters }) {
  const { from, to, by, productIds } = filters;
  const ownerIds = filters[`${by}Ids`];
  const { columns, query } = LAYOUTS[layout];
  const cells = cellsQuery({
    by,
    months: monthRange(from, to),
    ownerIds,
    productIds,
  });
  const chosen = and(
    ownerIds && sql`o.id = any (${ownerIds})`,
    productIds && sql`p.id = any (${productIds})`,
  );
  const rows = await tx.rows(
    sql`${query(OWNERS[by], cells, chosen)} limit ${TARGETS_AT_ONCE + 1}`,
  );
  requireWithinLimit(rows.length);
  return {
    fileName: `targets-${from}-to-${to}.csv`,
    columns: [
      { key: 'owner', label: OWNERS[by].label },
      ...PRODUCT_COLUMNS,
      ...columns({ from, to }),
    ],
    rows: rows.map(row => Object.assign(row, row.months)),
  };
}
