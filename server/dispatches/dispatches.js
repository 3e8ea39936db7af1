import { randomUUID } from 'node:crypto';
import { monthEnd, monthStart } from '../../domain/dates/dates.js';
import { audit } from '../audit.js';
import { and, sql } from '../db/sql.js';
import { dispatches } from '../db/tables.js';
import { conflict, invalid, notFound } from '../errors.js';
import { productLabeller } from '../products/products.js';
import { fold } from '../uploads/reader/text.js';
import { lockTables } from '../uploads/writing.js';

export const lockDispatches = lockTables('dispatches');

export async function listDispatches(tx, { month, repId, limit, offset }) {
  const chosen = sql`from dispatches d where ${and(
    sql`not deleted and date between ${monthStart(month)} and ${monthEnd(month)}`,
    repId && sql`rep_id = ${repId}`,
  )}`;
  const [labelOf, totals, rows] = await Promise.all([
    productLabeller(tx),
    tx.row(sql`select count(*), coalesce(sum(qty), 0) as qty ${chosen}`),
    tx.rows(
      sql`select id, rep_id, product_id, date, reference, qty, kind, move_id,
         (select name from users where id = d.rep_id) as rep,
         (select name from products where id = d.product_id) as product
       ${chosen} order by date desc, rep, product, reference, id limit ${limit} offset ${offset}`,
    ),
  ]);
  return {
    ...totals,
    rows: rows.map(row => ({ ...row, product: labelOf(row.productId) })),
  };
}

async function withdraw(tx, id) {
  const removed = await tx.row(
    sql`update dispatches set deleted = true where id = ${id} and kind = 'dispatch' and not deleted
     returning rep_id, product_id, date, reference, qty`,
  );
  if (!removed) throw notFound('There is no such dispatch');
  return removed;
}

// A correction leaves a tombstone and inserts the dispatch again, so that it leaves the phone of a rep who
// no longer has it. Its id stays unless its rep, product, date or reference changes.
export async function saveDispatch(tx, id, change) {
  lockDispatches(tx);
  const before = id && (await withdraw(tx, id));
  const given = { ...before, ...change };
  const { repId, productId, date, reference } = given;
  if (
    !(await tx.row(sql`select from users where id = ${repId} and role = 'rep'`))
  )
    throw invalid('There is no such rep');

  const ofDay = await tx.rows(
    sql`select id, reference, deleted from dispatches
      where kind = 'dispatch' and (rep_id, date, product_id) = (${repId}, ${date}, ${productId})`,
  );
  if (
    ofDay.some(one => !one.deleted && fold(one.reference) === fold(reference))
  ) {
    throw conflict(
      'This rep already has a dispatch of this product on that date. Correct that one, or give this one another reference.',
    );
  }
  const removed = ofDay.find(one => one.reference === reference);
  const saved = { ...given, id: removed?.id ?? randomUUID() };
  dispatches.save(tx, [{ ...saved, deleted: false }]);
  audit(tx, 'dispatch.save', { ...saved, ...(before && { before }) });
  return saved;
}

export async function removeDispatch(tx, id) {
  audit(tx, 'dispatch.remove', await withdraw(tx, id));
}
