import uniq from 'lodash/uniq.js';
import { monthRange } from '../../domain/dates/dates.js';
import { sharingProducts, topDownCells } from '../../domain/targets/topDown.js';
import { invalid } from '../errors.js';
import { withStored } from '../targets/preview.js';
import { loadNamed, requireWithinLimit } from '../targets/targets.js';
import { readBases } from './bases.js';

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
  const cells = await withStored(tx, planned, named);
  return { cells: cells.filter(({ before, after }) => before || after) };
}
