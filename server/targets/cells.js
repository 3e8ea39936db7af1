// A cell is the target of a rep or of a territory, for a product and a month. Both are sums of the same stored rows,
// so a figure that is set in one way replaces what was set in the other.
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import { isSold } from '../../domain/calls/samples.js';
import { monthOf } from '../../domain/dates/dates.js';
import { totalOf } from '../../domain/sales/sales.js';
import { cellKey } from '../../domain/targets/targets.js';
import { apportion } from '../../domain/targets/targetTools.js';
import { fromMinor, toMinor } from '../../domain/values/money.js';
import { and, sql } from '../db/sql.js';

const holdersIn = months => sql`
  select t.id as territory_id, month, rep_id, since
  from territories t, unnest(${months}::text[]) month, month_holder(t.id, month)`;

// The live rows of some months, with the rep or territory that each counts for as `owner_id`.
// What was set for a rep counts for the territory that they have held longest.
const OWNED_ROWS = {
  rep: months => sql`
    select *, rep_id as owner_id from targets where not deleted and month = any (${months})`,
  territory: months => sql`
    select targets.*, coalesce(territory_id, main_id) as owner_id from targets left join (
      select distinct on (rep_id, month) rep_id, month, territory_id as main_id
      from (${holdersIn(months)}) holders order by rep_id, month, since, territory_id
    ) main using (rep_id, month)
    where not deleted and month = any (${months})`,
};

// Null or absent lists of ids mean all.
const ownedRows = ({ by, months, ownerIds, productIds }) => sql`
  (${OWNED_ROWS[by](months)}) owned where ${and(
    ownerIds ? sql`owner_id = any (${ownerIds})` : sql`owner_id is not null`,
    productIds && sql`product_id = any (${productIds})`,
  )}`;

export const cellsQuery = filters => sql`
  select owner_id, product_id, month, sum(qty) as qty, sum(value) as value
  from ${ownedRows(filters)} group by owner_id, month, product_id`;

const sumOf = rows => (rows.length ? totalOf(rows) : null);

// A rep's figure is shared among the rows behind it, in proportion to what they had.
function rowsForRep(cell, rows, after) {
  if (rows.length < 2) return [{ ...(rows[0] ?? cell), ...after }];
  const quantities = apportion(after.qty, map(rows, 'qty'));
  const values = apportion(
    toMinor(after.value),
    after.qty ? quantities : rows.map(row => toMinor(row.value)),
  );
  return rows.map((row, index) => ({
    ...row,
    qty: quantities[index],
    value: fromMinor(values[index]),
  }));
}

const marked = (rows, deleted) =>
  rows.map(({ repId, territoryId, productId, month, qty, value }) => ({
    repId,
    territoryId,
    productId,
    month,
    qty,
    value,
    deleted,
  }));

// What is stored for the cells of these reps and territories, and how to change it.
export async function loadCells(tx, { repIds, territoryIds, ...filters }) {
  const rowsBy = (by, ownerIds) =>
    ownerIds.length
      ? tx.rows(
          sql`select owner_id, rep_id, territory_id, product_id, month, qty, value
            from ${ownedRows({ ...filters, by, ownerIds })}`,
        )
      : [];
  const [ofReps, ofTerritories, holders] = await Promise.all([
    rowsBy('rep', repIds),
    rowsBy('territory', territoryIds),
    territoryIds.length
      ? tx.rows(
          sql`${holdersIn(filters.months)} where t.id = any (${territoryIds})`,
        )
      : [],
  ]);
  const stored = groupBy(
    [...ofReps, ...ofTerritories],
    ({ ownerId, productId, month }) =>
      cellKey({ repId: ownerId, productId, month }),
  );
  const holderIds = new Map(
    holders.map(held => [held.territoryId + held.month, held.repId]),
  );
  const rowsOf = cell => stored[cellKey(cell)] ?? [];
  const repIdOf = cell =>
    cell.repId ?? holderIds.get(cell.territoryId + cell.month);

  return {
    amountsOf: cell => sumOf(rowsOf(cell)),
    // The key of the rep's cell that this one is, or is part of. A vacant territory's is its own.
    repKeyOf: cell => cellKey({ ...cell, repId: repIdOf(cell) }),
    // The rows to save so that the cell comes to `after`.
    rowsToSave(cell, after) {
      const rows = rowsOf(cell);
      if (!after) return marked(rows, true);
      if (cell.repId) return marked(rowsForRep(cell, rows, after), false);
      const setForRep = rows.filter(row => !row.territoryId);
      return [
        ...marked(setForRep, true),
        ...marked([{ ...cell, ...after, repId: repIdOf(cell) }], false),
      ];
    },
  };
}

// Why a target cannot be added, if it cannot. `rep` is absent for a territory's.
export function newTargetFault({ rep, product, month }) {
  if (!isSold(product))
    return `${product.name} is a gift or literature, which is not sold`;
  // A leaver's later months have gone to their territory, and would count twice.
  if (rep?.leftOn && month > monthOf(rep.leftOn))
    return `${rep.name} left before ${month}. Set this target for the territory or its new rep.`;
  return null;
}
