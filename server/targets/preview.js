// What a bulk tool would change. The caller applies it with PUT /admin/targets.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';
import { addMonths, monthOf } from '../../domain/dates/dates.js';
import { lineValue } from '../../domain/values/money.js';
import {
  amountsOf,
  cellKey,
  fitsLimits,
  monthsFrom,
} from '../../domain/targets/targets.js';
import {
  apportion,
  growTargets,
  splitOverMonths,
} from '../../domain/targets/targetTools.js';
import { sql } from '../db/sql.js';
import { invalid } from '../errors.js';
import {
  findTargets,
  loadNamed,
  requireWithinLimit,
  storedTargets,
} from './targets.js';

async function copy(tx, request, { products }) {
  const { by, ownerIds, sourceId, sourceMonth, span, productIds } = request;
  const ownerKey = `${by}Id`;
  const [sourceMonths, months] = [sourceMonth, request.month].map(first =>
    monthsFrom(first, span),
  );
  const found = (
    await findTargets(tx, {
      from: sourceMonth,
      to: sourceMonths.at(-1),
      by,
      [`${by}Ids`]: sourceId ? [sourceId] : ownerIds,
      productIds: productIds.length ? productIds : null,
    })
  ).filter(target => products.get(target.productId).active);
  if (!found.length)
    throw invalid('There are no targets to copy in that period');
  requireWithinLimit(found.length * (sourceId ? ownerIds.length : 1));

  // Copying one of a team to the rest must not grow the original too.
  const isOriginal = ownerId =>
    ownerId === sourceId &&
    sourceMonth === request.month &&
    ownerIds.length > 1;
  const recipients = ownerIds.filter(ownerId => !isOriginal(ownerId));
  const series = groupBy(
    sortBy(found, 'month'),
    target => target[ownerKey] + target.productId,
  );
  return Object.values(series).flatMap(targets => {
    const { [ownerKey]: owner, productId } = targets[0];
    const grown = growTargets(targets, {
      ...request,
      price: products.get(productId).price,
    });
    return (sourceId ? recipients : [owner]).flatMap(ownerId =>
      grown.map((after, index) => ({
        [ownerKey]: ownerId,
        productId,
        month: months[sourceMonths.indexOf(targets[index].month)],
        after,
      })),
    );
  });
}

// The sales that targets are measured on, in the twelve whole months before `month`, or before this one if
// that is earlier.
export function salesBefore(month, today) {
  const end = [month, monthOf(today)].sort()[0];
  return sql`(select * from counted_sales
    where kind = (select target_basis from settings) and month >= ${addMonths(end, -12)} and month < ${end}) past_sales`;
}

// A sale that was uploaded with only a rep counts for the territory that they have held longest.
export const territoryOfSale = sale => sql`coalesce(${sale}.territory_id, (
  select h.territory_id from holdings h where h.rep_id = ${sale}.rep_id and (${sale}.month || '-01')::date < h.to_date
  order by h.from_date, h.territory_id limit 1))`;

// Gives `(ownerId, month)` → the units sold in that month of the calendar.
async function pastSales(tx, { by, ownerIds, productId, month }, today) {
  const owner = by === 'rep' ? sql`rep_id` : territoryOfSale(sql`past_sales`);
  const rows = await tx.rows(
    sql`select ${owner} as owner_id, right(month, 2) as month, greatest(sum(qty), 0) as qty from ${salesBefore(month, today)}
     where ${owner} = any (${ownerIds}) and product_id = ${productId} group by 1, 2`,
  );
  const sold = new Map(rows.map(row => [row.ownerId + row.month, row.qty]));
  return (ownerId, any) => sold.get(ownerId + any.slice(5)) ?? 0;
}

// `share(weights)` turns each rep's twelve monthly weights into each rep's quantities.
async function shareOut(tx, request, { products, today }, share) {
  const { by, ownerIds, productId, basis } = request;
  const { price, name } = products.get(productId);
  const months = monthsFrom(request.month, 12);
  const weightOf =
    basis === 'sales' ? await pastSales(tx, request, today) : () => 1;
  const weights = ownerIds.map(ownerId =>
    months.map(month => weightOf(ownerId, month)),
  );
  if (!weights.flat().some(Boolean))
    throw invalid(
      `There are no past sales of ${name} to go by. Share evenly instead.`,
    );
  return share(weights).flatMap((quantities, place) =>
    quantities.map((qty, index) => ({
      [`${by}Id`]: ownerIds[place],
      productId,
      month: months[index],
      after: { qty, value: lineValue(qty, price) },
    })),
  );
}

const TOOLS = {
  copy,
  spread: (tx, request, facts) =>
    shareOut(tx, request, facts, weights =>
      weights.map(own => apportion(request.qty, own)),
    ),
  split: (tx, request, facts) =>
    shareOut(tx, request, facts, weights =>
      splitOverMonths(request.qty, weights.map(sum), request.span),
    ),
};

// The planned cells, each with the target that it would replace as `before`.
export async function withStored(tx, planned, { describe }) {
  const tooBig = planned.find(({ after }) => after && !fitsLimits(after));
  if (tooBig)
    throw invalid(`The target of ${describe(tooBig)} would be too large`);
  const stored = await storedTargets(tx, planned);
  return planned.map(cell => ({
    ...cell,
    before: amountsOf(stored.get(cellKey(cell))),
  }));
}

export async function previewTool(tx, tool, given, today) {
  const by = given.repIds ? 'rep' : 'territory';
  const ownerIds = uniq(given.repIds ?? given.territoryIds);
  const sourceId = given.sourceRepId ?? given.sourceTerritoryId;
  const request = { ...given, by, ownerIds, sourceId };
  const ids = [...ownerIds, sourceId].filter(Boolean);
  const named = await loadNamed(
    tx,
    by === 'rep' ? ids : [],
    request.productIds ?? [request.productId],
    by === 'rep' ? [] : ids,
  );
  const planned = await TOOLS[tool](tx, request, { ...named, today });
  requireWithinLimit(planned.length);
  const cells = await withStored(tx, planned, named);
  return {
    cells: cells.map(cell => ({
      ...cell,
      after: (request.onlyBlanks && cell.before) || cell.after,
    })),
  };
}
