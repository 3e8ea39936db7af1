// The territory view for managers and admins. One territory is small enough to go through the
// phone's own rules; all of them together are searched and paged by the database.
import { monthOf } from '../../domain/dates/dates.js';
import { wordsOf } from '../../domain/values/search.js';
import {
  countOutlets,
  describeRoute,
  filterOutlets,
  sortOutlets,
  specialitiesOf,
  TAB_TYPES,
  tabCounts,
  UNSPECIFIED,
  VISIT_FILTERS,
} from '../../domain/outlets/territory.js';
import { jsonList } from '../db/table.js';
import { leaves, routeAreas, tourPlans } from '../db/tables.js';
import { invalid } from '../errors.js';
import { loadRows, loadTerritoryRows } from './rows.js';

function whereOf({
  territoryId,
  tab,
  q,
  areaId,
  visitClass,
  speciality,
  status,
}) {
  const values = [];
  const value = given => `$${values.push(given)}`;
  const equals = (column, given) =>
    given &&
    (given === UNSPECIFIED
      ? `${column} is null`
      : `${column} = ${value(given)}`);
  const conditions = [
    equals('territory_id', territoryId),
    equals('route_area_id', areaId),
    equals('visit_class', visitClass),
    equals('speciality', speciality),
    `type = any (${value(TAB_TYPES[tab])})`,
    `retired = ${value(status === 'retired')}`,
    // Words hold no character that `like` treats specially.
    ...wordsOf(q).map(word => `search_key like ${value(`%${word}%`)}`),
  ];
  return { where: `where ${conditions.filter(Boolean).join(' and ')}`, values };
}

export async function listOutlets(tx, { today }, query) {
  const { territoryId, status, sort, limit, offset } = query;
  const { where, values } = whereOf(query);

  if (status in VISIT_FILTERS || sort !== 'name') {
    if (!territoryId)
      throw invalid(
        'Choose a territory to filter by visits or to sort by anything but name',
      );
    const all = await loadRows(tx, today, where, values);
    const rows = sortOutlets(
      filterOutlets(all, { tab: query.tab, status }),
      sort,
    );
    return { count: rows.length, rows: rows.slice(offset, offset + limit) };
  }

  const rows = await loadRows(
    tx,
    today,
    `where id = any (array(select id from outlets ${where} order by search_key, id
       limit $${values.length + 1} offset $${values.length + 2}))`,
    [...values, limit, offset],
  );
  if (offset === 0 && rows.length < limit) return { count: rows.length, rows };
  const { count } = await tx.row(
    `select count(*)::int from outlets ${where}`,
    values,
  );
  return { count, rows };
}

export async function listSpecialities(tx) {
  const rows = await tx.rows(
    `select speciality from outlets where speciality is not null
     group by speciality order by count(*) desc, speciality limit 500`,
  );
  return rows.map(row => row.speciality);
}

async function describeAll(tx) {
  const types = await tx.rows(
    'select type, count(*)::int from outlets where not retired group by type',
  );
  return {
    counts: tabCounts(
      Object.fromEntries(types.map(row => [row.type, row.count])),
    ),
    specialities: await listSpecialities(tx),
    areas: [],
    reps: [],
  };
}

export async function describeTerritory(tx, { today }, territoryId) {
  if (!territoryId) return describeAll(tx);
  const [rows, areas, holders] = await Promise.all([
    loadTerritoryRows(tx, today, territoryId),
    tx.rows(
      `select ${routeAreas.shown} from route_areas where territory_id = $1 and not deleted
         and (app_setting('app.role') = 'admin' or territory_id = any (my_territories()))
       order by sequence, name`,
      [territoryId],
    ),
    tx.rows(
      `select u.name,
         ${jsonList(`select ${tourPlans.shown} from tour_plans where rep_id = u.id and month >= $2`)} as plans,
         ${jsonList(`select ${leaves.shown} from leaves where rep_id = u.id and to_date >= $3`)} as leaves
       from holdings h join users u on u.id = h.rep_id
       where h.territory_id = $1 and h.ended_at is null and u.active order by u.name`,
      [territoryId, monthOf(today), today],
    ),
  ]);
  return {
    counts: countOutlets(rows),
    specialities: specialitiesOf(rows),
    areas: describeRoute(areas, rows, { calendars: holders, today }),
    reps: holders.map(holder => holder.name),
  };
}
