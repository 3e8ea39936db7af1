import map from 'lodash/map.js';
import { productLabel } from '../../domain/values/labels.js';
import { lineValue } from '../../domain/values/money.js';
import {
  cellKey,
  fitsLimits,
  sameAmounts,
  amountsOf,
  TARGETS_AT_ONCE,
} from '../../domain/targets/targets.js';
import { audit } from '../audit.js';
import { and, sql } from '../db/sql.js';
import { targets } from '../db/tables.js';
import { conflict, invalid, tooLarge } from '../errors.js';

const CELLS_NAMED = 3;
const givenCells = cells => sql`
  unnest(${map(cells, 'repId')}::uuid[], ${map(cells, 'productId')}::uuid[], ${map(cells, 'month')}::text[])
  given (rep_id, product_id, month)`;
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
export async function findTargets(tx, { from, to, repIds, productIds }) {
  const rows = await tx.rows(
    sql`select rep_id, product_id, month, qty, value from targets
     where ${and(
       sql`not deleted and month between ${from} and ${to}`,
       repIds && sql`rep_id = any (${repIds})`,
       productIds && sql`product_id = any (${productIds})`,
     )}
     limit ${TARGETS_AT_ONCE + 1}`,
  );
  requireWithinLimit(rows.length);
  return rows;
}

export const storedTargets = async (tx, cells) =>
  byCell(
    await tx.rows(
      sql`select rep_id, product_id, month, qty, value from ${givenCells(cells)}
       join targets using (rep_id, product_id, month) where not deleted`,
    ),
  );

// The reps and products by id. Refuses an id that is neither.
export async function loadNamed(tx, repIds, productIds) {
  const [reps, products] = (
    await Promise.all([
      tx.rows(sql`select id, name from users where role = 'rep'`),
      tx.rows(
        sql`select id, name, pack_size, code, price, active from products`,
      ),
    ])
  ).map(rows => new Map(rows.map(row => [row.id, row])));
  const noRep = repIds.find(id => !reps.has(id));
  if (noRep) throw invalid(`No rep has the id ${noRep}`);
  const noProduct = productIds.find(id => !products.has(id));
  if (noProduct) throw invalid(`No product has the id ${noProduct}`);
  const catalogue = [...products.values()];
  const describe = ({ repId, productId, month }) =>
    `${reps.get(repId).name}, ${productLabel(catalogue, productId)}, ${month}`;
  return { products, describe };
}

async function refuseClashes(tx, clashes, describe) {
  const authors = byCell(
    await tx.rows(
      sql`select distinct on (rep_id, product_id, month) rep_id, product_id, month, u.name, iso(at) as at
       from ${givenCells(clashes)} join target_changes using (rep_id, product_id, month) join users u on u.id = user_id
       order by rep_id, product_id, month, target_changes.at desc`,
    ),
  );
  const cells = clashes.map(({ repId, productId, month, before }) => {
    const cell = { repId, productId, month };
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
  const { products, describe } = await loadNamed(
    tx,
    map(changes, 'repId'),
    map(changes, 'productId'),
  );
  lockTargets(tx);
  const stored = await storedTargets(tx, changes);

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
    return { ...change, before: amountsOf(stored.get(key)), after };
  });

  const changed = cells.filter(cell => !sameAmounts(cell.before, cell.after));
  const clashes = changed.filter(
    cell =>
      cell.expected !== undefined && !sameAmounts(cell.before, cell.expected),
  );
  if (clashes.length) await refuseClashes(tx, clashes, describe);

  targets.save(
    tx,
    changed.map(({ repId, productId, month, before, after }) => ({
      repId,
      productId,
      month,
      ...(after ?? before),
      deleted: !after,
    })),
  );
  if (changed.length) audit(tx, 'targets.save', { changed: changed.length });
  return { changed: changed.length, unchanged: cells.length - changed.length };
}
