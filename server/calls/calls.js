import { jsonList, sql } from '../db/sql.js';
import { calls } from '../db/tables.js';
import { notFound } from '../errors.js';
import { productIdsOf } from '../sync/records/calls.js';

// A product comes with its other packs, since its label depends on them.
const namesOn = call => sql`select
  (select name from users where id = ${call.repId}) as rep_name,
  (select name from route_areas where id = ${call.routeAreaId}) as area_name,
  coalesce((select name from outlets where id = ${call.stockistId}),
    (select name from shared_stockists(my_past_territories()) where id = ${call.stockistId} limit 1)) as stockist_name,
  ${jsonList(sql`select id, name, pack_size as "packSize", code from products
    where lower(name) in (select lower(name) from products
      where id = any (${productIdsOf(call)}::uuid[]))`)} as products,
  ${jsonList(sql`select id, name from assets
    where id = any (${call.detailViews.map(view => view.assetId)}::uuid[])`)} as assets`;

export async function findCall(tx, id) {
  const call = await tx.row(
    sql`select ${calls.shown} from calls where id = ${id} and not deleted`,
  );
  if (!call) throw notFound('This call was deleted, or is not yours to see');
  const names = await tx.row(namesOn(call));
  return { ...call, ...names };
}
