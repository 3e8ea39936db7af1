import compact from 'lodash/compact.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import { monthRange } from '../../domain/dates/dates.js';
import { productLabel } from '../../domain/values/labels.js';
import { lineValue } from '../../domain/values/money.js';
import {
  cellKey,
  fitsLimits,
  sameAmounts,
  placeOf,
  TARGETS_AT_ONCE,
} from '../../domain/targets/targets.js';
import { audit } from '../audit.js';
import { identifier, sql } from '../db/sql.js';
import { targets } from '../db/tables.js';
import { conflict, invalid, tooLarge } from '../errors.js';
import { cellsQuery, loadCells, newTargetFault } from './cells.js';

const CELLS_NAMED = 3;
const distinct = (cells, key) => compact(uniq(map(cells, key)));
const byCell = rows => new Map(rows.map(row => [cellKey(row), row]));

// One writer of targets at a time, so that what was compared still holds when it is written.
export const lockTargets = tx =>
  tx.send(sql`select pg_advisory_xact_lock(3, 0)`);

export function requireWithinLimit(count) {
  if (count > TARGETS_AT_ONCE)
    throw tooLarge(
      `That is more than ${TARGETS_AT_ONCE.toLocaleString('en')} targets. Choose fewer reps, products or months.`,
    );
}

// Null or absent lists of ids mean all.
export async function findTargets(
  tx,
  { from, to, by = 'rep', repIds, territoryIds, productIds },
) {
  const cells = cellsQuery({
    by,
    months: monthRange(from, to),
    ownerIds: by === 'rep' ? repIds : territoryIds,
    productIds,
  });
  const rows = await tx.rows(
    sql`select owner_id as ${identifier(`${by}_id`)}, product_id, month, qty, value
     from (${cells}) cells limit ${TARGETS_AT_ONCE + 1}`,
  );
  requireWithinLimit(rows.length);
  return rows;
}

const loadGiven = (tx, cells) =>
  loadCells(tx, {
    repIds: distinct(cells, 'repId'),
    territoryIds: distinct(cells, 'territoryId'),
    productIds: distinct(cells, 'productId'),
    months: distinct(cells, 'month'),
  });

// Each cell's amounts, or null, by its key.
export async function storedTargets(tx, cells) {
  const stored = await loadGiven(tx, cells);
  return new Map(cells.map(cell => [cellKey(cell), stored.amountsOf(cell)]));
}

// The reps and products by id. Refuses an unknown rep, product or territory.
export async function loadNamed(tx, repIds, productIds, territoryIds = []) {
  const [reps, territories, products] = (
    await Promise.all([
      tx.rows(sql`select id, name, left_on from users where role = 'rep'`),
      tx.rows(
        sql`select id, name from territories where id = any (${territoryIds})`,
      ),
      tx.rows(
        sql`select id, name, pack_size, code, price, active, kind from products`,
      ),
    ])
  ).map(rows => new Map(rows.map(row => [row.id, row])));
  const noRep = repIds.find(id => !reps.has(id));
  if (noRep) throw invalid(`No rep has the id ${noRep}`);
  const noTerritory = territoryIds.find(id => !territories.has(id));
  if (noTerritory) throw invalid(`No territory has the id ${noTerritory}`);
  const noProduct = productIds.find(id => !products.has(id));
  if (noProduct) throw invalid(`No product has the id ${noProduct}`);
  const catalogue = [...products.values()];
  const describe = ({ repId, territoryId, productId, month }) =>
    `${(reps.get(repId) ?? territories.get(territoryId)).name}, ${productLabel(catalogue, productId)}, ${month}`;
  return { reps, products, describe };
}

function lastAuthors(tx, cells, by) {
  const owner = identifier(`${by}_id`);
  return tx.rows(
    sql`select distinct on (${owner}, product_id, month) ${owner}, product_id, month, u.name, iso(at) as at
     from unnest(${cells.map(cell => cell[`${by}Id`] ?? null)}::uuid[], ${map(cells, 'productId')}::uuid[],
         ${map(cells, 'month')}::text[]) given (${owner}, product_id, month)
       join target_changes using (${owner}, product_id, month) join users u on u.id = user_id
     order by ${owner}, product_id, month, target_changes.at desc`,
  );
}

async function refuseClashes(tx, clashes, describe) {
  const authors = byCell([
    ...(await lastAuthors(tx, clashes, 'rep')),
    ...(await lastAuthors(tx, clashes, 'territory')),
  ]);
  const cells = clashes.map(({ before, ...clash }) => {
    const cell = placeOf(clash);
    const author = authors.get(cellKey(cell));
    return {
      ...cell,
      current: before,
      changedBy: author?.name ?? null,
      changedAt: author?.at ?? null,
    };
  });
  const others = cells.length - CELLS_NAMED;
  const named = cells.slice(0, CELLS_NAMED).map(describe).join('; ');
  throw conflict(
    `Nothing was saved, since someone else has changed ${named}${others > 0 ? ` and ${others} more` : ''}`,
    { cells },
  );
}

// Atomic and idempotent: a cell that already has the requested value is not a conflict.
export async function saveTargets(tx, changes) {
  const { reps, products, describe } = await loadNamed(
    tx,
    distinct(changes, 'repId'),
    distinct(changes, 'productId'),
    distinct(changes, 'territoryId'),
  );
  lockTargets(tx);
  const stored = await loadGiven(tx, changes);

  const seen = new Set();
  const cells = changes.map(change => {
    const { qty, productId } = change;
    const key = cellKey(change);
    if (seen.has(key)) throw invalid(`${describe(change)} is given twice`);
    seen.add(key);
    if (qty === null && typeof change.value === 'number')
      throw invalid(`${describe(change)} has a value but no quantity`);
    const after =
      qty === null
        ? null
        : {
            qty,
            value:
              change.value ?? lineValue(qty, products.get(productId).price),
          };
    if (after && !fitsLimits(after))
      throw invalid(`The value of ${describe(change)} is too large`);
    const before = stored.amountsOf(change);
    const fault =
      after &&
      !before &&
      newTargetFault({
        rep: reps.get(change.repId),
        product: products.get(productId),
        month: change.month,
      });
    if (fault) throw invalid(fault);
    return { ...change, before, after };
  });
  const overlap = cells.find(cell => {
    const repKey = cell.territoryId && stored.repKeyOf(cell);
    return seen.has(repKey) && repKey !== cellKey(cell);
  });
  if (overlap)
    throw invalid(`${describe(overlap)} is also given for the territory’s rep`);

  const changed = cells.filter(cell => !sameAmounts(cell.before, cell.after));
  const clashes = changed.filter(
    cell =>
      cell.expected !== undefined && !sameAmounts(cell.before, cell.expected),
  );
  if (clashes.length) await refuseClashes(tx, clashes, describe);

  targets.save(
    tx,
    changed.flatMap(cell => stored.rowsToSave(cell, cell.after)),
  );
  if (changed.length) audit(tx, 'targets.save', { changed: changed.length });
  return { changed: changed.length, unchanged: cells.length - changed.length };
}
