import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { monthOf } from '../../domain/dates/dates.js';
import { heldFrom } from '../../domain/days/days.js';
import { sql } from '../db/sql.js';
import { calls, sales } from '../db/tables.js';
import { notFound } from '../errors.js';
import { loadRows } from './rows.js';

const VISITS_SHOWN = 200;

// Audits and sales cover the months that a phone holds, so that manager and rep see the same figures.
export async function describeOutlet(tx, { today }, id) {
  const [outlet] = await loadRows(tx, today, sql`id = ${id}`);
  if (!outlet) throw notFound('There is no such outlet in your territories');
  const from = heldFrom(today);

  const [visible, recall, audits, sold] = await Promise.all([
    tx.rows(
      sql`select ${calls.shown}, (select name from users u where u.id = rep_id) as rep_name
       from calls where outlet_id = ${id} and not deleted order by calls.time desc limit ${VISITS_SHOWN}`,
    ),
    tx.row(sql`select calls from outlet_recalls(${[id]}, ${from})`),
    tx.rows(
      sql`select ${calls.shown}, (select name from route_areas a where a.id = route_area_id) as area_name
       from calls where rep_id = any (array(select rep_id from holdings
           where territory_id in (select territory_id from listings where outlet_id = ${id})))
         and date >= ${from} and not deleted and rcpa @> ${JSON.stringify([{ doctorId: id }])}`,
    ),
    tx.rows(
      sql`select ${sales.shown} from counted_sales
       where (from_outlet_id = ${id} or to_outlet_id = ${id}) and month >= ${monthOf(from)}`,
    ),
  ]);
  const recalled = (recall.calls ?? []).map(call => ({
    ...call,
    recalled: true,
  }));
  return {
    outlet,
    visits: orderBy(uniqBy([...visible, ...recalled], 'id'), 'time', 'desc'),
    audits,
    sales: sold,
  };
}
