import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { heldFrom } from '../../domain/days/days.js';
import { historyIds } from '../../domain/outlets/merges.js';
import { linkedOutlets } from '../../domain/outlets/territory.js';
import { alphabetical, jsonList, sql } from '../db/sql.js';
import { calls } from '../db/tables.js';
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

// The outlet's audits and sales, by anyone. Without a period they cover the months that a phone holds.
export async function listFigures(tx, { today }, id, { from, to } = {}) {
  const found = await tx.row(
    sql`select * from outlet_figures(${id}, ${from ?? heldFrom(today)}, ${to ?? 'infinity'})`,
  );
  if (!found) throw notFound(NOT_THEIRS);
  return found;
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

export async function describeOutlet(tx, user, id, period) {
  const [outlet] = await loadRows(tx, user.today, sql`id = ${id}`);
  if (!outlet) throw notFound(NOT_THEIRS);

  const [visible, summaries, links, figures] = await Promise.all([
    tx.rows(
      sql`select ${calls.shown}, (select name from users u where u.id = rep_id) as rep_name
       from calls_on(${historyIds(outlet)}) calls order by calls.time desc limit ${VISITS_IN_FULL}`,
    ),
    listVisits(tx, user, id),
    linksOf(tx, outlet),
    listFigures(tx, user, id, period),
  ]);
  return {
    outlet,
    links,
    visits: orderBy(uniqBy([...visible, ...summaries], 'id'), 'time', 'desc'),
    ...figures,
  };
}
