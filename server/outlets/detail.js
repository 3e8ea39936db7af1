import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { monthOf } from '../../domain/dates/dates.js';
import { heldFrom } from '../../domain/days/days.js';
import { historyIds } from '../../domain/outlets/merges.js';
import { linkedOutlets } from '../../domain/outlets/territory.js';
import { alphabetical, and, jsonList, sql } from '../db/sql.js';
import { calls, sales } from '../db/tables.js';
import { notFound } from '../errors.js';
import { loadRows } from './rows.js';

// Earlier ones come as summaries.
const VISITS_IN_FULL = 200;
const NOT_THEIRS = 'There is no such outlet in your territories';

// Every call on the outlet, by anyone. Of a `recalled` one the caller may see only this summary.
export async function listVisits(tx, { role }, id) {
  const found = await tx.row(
    sql`select visits, my_reps() as rep_ids from outlet_visits(${id})`,
  );
  if (!found) throw notFound(NOT_THEIRS);
  return found.visits.map(call => ({
    ...call,
    recalled: role !== 'admin' && !found.repIds.includes(call.repId),
  }));
}

async function linksOf(tx, outlet) {
  const namesIn = (table, ids) =>
    sql`array(select name from ${table} where id = any (${ids ?? []}) order by ${alphabetical(sql`name`)})`;
  const { others, ...names } = await tx.row(
    sql`select ${namesIn(sql`route_areas`, outlet.otherAreaIds)} as areas,
      ${namesIn(sql`territories`, outlet.otherTerritoryIds)} as territories,
      ${jsonList(sql`select id, type, name, retired, chemist_ids as "chemistIds" from outlets
        where id = any (${outlet.chemistIds ?? []})
          or (territory_id = ${outlet.territoryId} and ${outlet.id} = any (chemist_ids))`)} as others`,
  );
  return { ...names, outlets: linkedOutlets(outlet, others) };
}

// Without a period, audits and sales cover the months that a phone holds, so that manager and rep see the same figures.
export async function describeOutlet(tx, user, id, period) {
  const { today } = user;
  const [outlet] = await loadRows(tx, today, sql`id = ${id}`);
  if (!outlet) throw notFound(NOT_THEIRS);
  const from = period.from ?? heldFrom(today);
  const { to } = period;
  const ids = historyIds(outlet);

  const [visible, summaries, links, audits, sold] = await Promise.all([
    tx.rows(
      sql`select ${calls.shown}, (select name from users u where u.id = rep_id) as rep_name
       from calls where outlet_id = any (${ids}) and not deleted order by calls.time desc limit ${VISITS_IN_FULL}`,
    ),
    listVisits(tx, user, id),
    linksOf(tx, outlet),
    tx.rows(
      sql`select ${calls.shown}, (select name from route_areas a where a.id = route_area_id) as area_name
       from calls where rep_id = any (array(select rep_id from holdings
           where territory_id in (select territory_id from listings where outlet_id = any (${ids}))))
         and ${and(sql`date >= ${from}`, to && sql`date <= ${to}`)}
         and not deleted and rcpa @> any (${ids.map(doctorId => JSON.stringify([{ doctorId }]))}::jsonb[])`,
    ),
    tx.rows(
      sql`select ${sales.shown} from counted_sales
       where (from_outlet_id = any (${ids}) or to_outlet_id = any (${ids}))
         and ${and(sql`month >= ${monthOf(from)}`, to && sql`month <= ${monthOf(to)}`)}`,
    ),
  ]);
  return {
    outlet,
    links,
    visits: orderBy(uniqBy([...visible, ...summaries], 'id'), 'time', 'desc'),
    audits,
    sales: sold,
  };
}
