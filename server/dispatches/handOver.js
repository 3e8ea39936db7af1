// Stock that a rep returns to the office, or hands to another rep.
import { randomUUID } from 'node:crypto';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { invalid, notFound } from '../errors.js';
import { productLabeller } from '../products/products.js';
import { requireRep } from '../users/users.js';
import { lockDispatches } from './dispatches.js';

// [{productId, qty}]: what the rep had at the end of `date`, and has not given or moved since.
export const stockInHand = (tx, { repId, date }) =>
  tx.rows(
    sql`select product_id, qty from (
        select product_id, least(sum(qty), coalesce(sum(qty) filter (where date <= ${date}), 0))::int as qty from (
          select product_id, date, qty from dispatches where rep_id = ${repId} and not deleted and date <= app_today()
          union all select product_id, date, -qty from sample_lines where rep_id = ${repId}
        ) moves group by product_id
      ) stock join products p on p.id = product_id where qty > 0 order by p.name, p.pack_size`,
  );

async function requireInHand(tx, lines, inHand, rep) {
  const held = new Map(inHand.map(line => [line.productId, line.qty]));
  const short = lines.find(line => line.qty > (held.get(line.productId) ?? 0));
  if (!short) return;
  const labelOf = await productLabeller(tx);
  throw invalid(
    `${rep.name} has only ${held.get(short.productId) ?? 0} of ${labelOf(short.productId)} in hand`,
  );
}

// With no `toRepId` the stock is returned. With no `lines` all of it moves, so a repeat moves nothing.
// Resolves to {id, lines}, where `id` is null if nothing moved.
export async function handOverStock(
  tx,
  { repId, toRepId = null, date, lines },
) {
  if (toRepId === repId)
    throw invalid('Choose another rep to hand the stock to');
  lockDispatches(tx);
  const { today } = await tx.row(sql`select app_today() as today`);
  if (date > today) throw invalid('This date has not come yet');
  const rep = await requireRep(tx, repId);
  const successor = toRepId && (await requireRep(tx, toRepId));
  if (successor && !(successor.active && successor.role === 'rep'))
    throw invalid(`${successor.name} is no longer a rep`);

  const inHand = await stockInHand(tx, { repId, date });
  const moved = (lines ?? inHand).filter(line => line.qty);
  if (!moved.length) return { id: null, lines: [] };
  await requireInHand(tx, moved, inHand, rep);

  const id = randomUUID();
  const kind = successor ? 'handover' : 'return';
  const enter = (holderId, sign, reference) =>
    tx.send(
      sql`insert into dispatches (move_id, kind, rep_id, date, reference, product_id, qty)
        select ${id}, ${kind}, ${holderId}, ${date}, ${reference}, "productId", ${sign}::int * qty
        from json_to_recordset(${JSON.stringify(moved)}) as line ("productId" uuid, qty int)`,
    );
  enter(repId, -1, successor ? `Handed to ${successor.name}` : 'Returned');
  if (successor) enter(toRepId, 1, `From ${rep.name}`);
  audit(tx, successor ? 'stock.transferred' : 'stock.returned', {
    repId,
    successorId: toRepId,
    date,
    lines: moved,
  });
  return { id, lines: moved };
}

export async function undoStockMove(tx, id) {
  lockDispatches(tx);
  const rows = await tx.rows(
    sql`update dispatches set deleted = true where move_id = ${id} and not deleted returning rep_id, date, qty`,
  );
  const { repId, date } = rows.find(row => row.qty < 0) ?? {};
  if (!repId) throw notFound('There is no such return or handover');
  audit(tx, 'stockMove.undone', { repId, date });
}
