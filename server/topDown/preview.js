import uniq from 'lodash/uniq.js';
import { monthRange } from '../../domain/dates/dates.js';
import { totalOf } from '../../domain/sales/sales.js';
import { cellKey } from '../../domain/targets/targets.js';
import { sharingProducts, topDownCells } from '../../domain/targets/topDown.js';
import { sql } from '../db/sql.js';
import { invalid } from '../errors.js';
import { withStored } from '../targets/preview.js';
import { loadNamed, requireWithinLimit } from '../targets/targets.js';
import { readBases } from './bases.js';

// A rep who now shares a territory may have held one alone in earlier months, and has its target for those.
// Their share of such months goes to the territory that they share.
async function withoutHeldMonths(tx, planned, owners, months) {
  const reps = owners.filter(({ by }) => by === 'rep');
  if (!reps.length) return planned;
  const held = await tx.rows(sql`
    select distinct u.id, u.name, u.territory_ids, month
    from users u join holdings h on h.rep_id = u.id, unnest(${months}::text[]) month, month_holder(h.territory_id, month) holder
    where u.id = any (${reps.map(({ id }) => id)}) and holder.rep_id = u.id`);
  const holders = new Map(held.map(rep => [rep.id + rep.month, rep]));
  const cells = new Map(planned.map(cell => [cellKey(cell), cell]));
  for (const { repId, after, ...place } of planned) {
    const rep = holders.get(repId + place.month);
    if (!rep) continue;
    cells.delete(cellKey({ ...place, repId }));
    if (!after) continue;
    const shared = rep.territoryIds
      .map(territoryId => cells.get(cellKey({ ...place, territoryId })))
      .find(Boolean);
    if (!shared)
      throw invalid(
        `${rep.name} held another territory in ${place.month}. Choose later months, or a team that includes the territory that they share.`,
      );
    shared.after = shared.after ? totalOf([shared.after, after]) : after;
  }
  return [...cells.values()];
}

export async function previewTopDown(tx, request, today) {
  const bases = await readBases(tx, request, today);
  const unused = new Map(bases.owners.map(owner => [owner.id, owner]));
  const owners = request.shares.map(({ id, figure }) => {
    const owner = unused.get(id);
    if (!unused.delete(id))
      throw invalid(
        `The share of ${id} is given twice, or is not a territory’s`,
      );
    return { ...owner, figure };
  });
  const named = await loadNamed(
    tx,
    [],
    request.productIds,
    owners.filter(({ by }) => by === 'territory').map(({ id }) => id),
  );
  const products = sharingProducts(owners, uniq(request.productIds)).map(id =>
    named.products.get(id),
  );
  const months = monthRange(request.from, request.to);
  requireWithinLimit(owners.length * products.length * months.length);

  const planned = topDownCells({
    ...request,
    ...bases,
    owners,
    products,
    months,
  });
  const cells = await withStored(
    tx,
    await withoutHeldMonths(tx, planned, owners, months),
    named,
  );
  return { cells: cells.filter(({ before, after }) => before || after) };
}
