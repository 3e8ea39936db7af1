import { jsonList } from '../db/table.js';
import { calls } from '../db/tables.js';
import { notFound } from '../errors.js';
import { productIdsOf } from '../sync/records/calls.js';

// A product comes with its other packs, since its label depends on them.
const NAMES = `select
  (select name from users where id = $1) as rep_name,
  (select name from route_areas where id = $2) as area_name,
  (select name from outlets where id = $3) as stockist_name,
  ${jsonList(`select id, name, pack_size as "packSize", code from products
    where lower(name) in (select lower(name) from products where id = any ($4::uuid[]))`)} as products,
  ${jsonList('select id, name from assets where id = any ($5::uuid[])')} as assets`;

export async function findCall(tx, id) {
  const call = await tx.row(
    `select ${calls.shown} from calls where id = $1 and not deleted`,
    [id],
  );
  if (!call) throw notFound('This call was deleted, or is not yours to see');
  const names = await tx.row(NAMES, [
    call.repId,
    call.routeAreaId,
    call.stockistId,
    productIdsOf(call),
    call.detailViews.map(view => view.assetId),
  ]);
  return { ...call, ...names };
}
