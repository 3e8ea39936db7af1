// The territory view for managers and admins. One territory is small enough to go through the
// phone's own rules; all of them together are searched and paged by the database.
import keyBy from 'lodash/keyBy.js';
import { monthOf } from '../../domain/dates/dates.js';
import { queryWords } from '../../domain/values/search.js';
import {
  COLUMN_SORTS,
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
import { and, identifier, jsonList, sql } from '../db/sql.js';
import { leaves, routeAreas, tourPlans } from '../db/tables.js';
import { invalid } from '../errors.js';
import { loadRows, loadTerritoryRows } from './rows.js';
import { sharedStockists } from './sharedStockists.js';
import { orderOf } from './sorting.js';

function equals(column, given) {
  if (given === UNSPECIFIED) return sql`${identifier(column)} is null`;
  return given && sql`${identifier(column)} = ${given}`;
}

function conditionOf({
  territoryId,
  tab,
  q,
  areaId,
  visitClass,
  speciality,
  status,
}) {
  return and(
    equals('territory_id', territoryId),
    areaId &&
      sql`territory_id = (select territory_id from route_areas where id = ${areaId})
        and (route_area_id = ${areaId} or ${areaId} = any (other_area_ids))`,
    equals('visit_class', visitClass),
    equals('speciality', speciality),
    sql`type = any (${TAB_TYPES[tab]})`,
    status === 'retired'
      ? sql`retired and merged_into is null`
      : sql`not retired`,
    // Words hold no character that `like` treats specially.
    ...queryWords(q).map(word => sql`search_key like ${`%${word}%`}`),
  );
}

const needsVisits = ({ status, sort }) =>
  status in VISIT_FILTERS || !COLUMN_SORTS.includes(sort);

async function storedIds(tx, query, { limit = null, offset = 0 } = {}) {
  const rows = await tx.rows(
    sql`select id from outlets where ${conditionOf(query)} order by ${orderOf(query)} limit ${limit} offset ${offset}`,
  );
  return rows.map(row => row.id);
}

async function loadInOrder(tx, today, ids) {
  const rows = keyBy(await loadRows(tx, today, sql`id = any (${ids})`), 'id');
  return ids.flatMap(id => rows[id] ?? []);
}

async function rowsByVisits(tx, today, query) {
  const { territoryId, tab, status, sort, order } = query;
  if (!territoryId)
    throw invalid('Choose a territory to filter or sort by visits or by route');
  const all = await loadInOrder(tx, today, await storedIds(tx, query));
  const rows = filterOutlets(all, { tab, status });
  if (COLUMN_SORTS.includes(sort)) return rows;
  const sorted = sortOutlets(rows, sort);
  return order === 'desc' ? sorted.reverse() : sorted;
}

export const matchingIds = async (tx, { today }, query) =>
  needsVisits(query)
    ? (await rowsByVisits(tx, today, query)).map(row => row.id)
    : storedIds(tx, query);

export async function listOutlets(tx, { today }, query) {
  const { limit, offset } = query;
  if (needsVisits(query)) {
    const rows = await rowsByVisits(tx, today, query);
    return { count: rows.length, rows: rows.slice(offset, offset + limit) };
  }

  const ids = await storedIds(tx, query, { limit, offset });
  const rows = await loadInOrder(tx, today, ids);
  if (offset === 0 && rows.length < limit) return { count: rows.length, rows };
  const { count } = await tx.row(
    sql`select count(*)::int from outlets where ${conditionOf(query)}`,
  );
  return { count, rows };
}

export async function listSpecialities(tx) {
  const rows = await tx.rows(
    sql`select speciality from outlets where speciality is not null
     group by speciality order by count(*) desc, speciality limit 500`,
  );
  return rows.map(row => row.speciality);
}

async function describeAll(tx) {
  const types = await tx.rows(
    sql`select type, count(*)::int from outlets where not retired group by type`,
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
      sql`select ${routeAreas.shown} from route_areas where territory_id = ${territoryId} and not deleted
         and (app_setting('app.role') = 'admin' or territory_id = any (my_territories()))
       order by sequence, name`,
    ),
    tx.rows(
      sql`select u.name,
         ${jsonList(sql`select ${tourPlans.shown} from tour_plans
           where rep_id = u.id and month >= ${monthOf(today)}`)} as plans,
         ${jsonList(sql`select ${leaves.shown} from leaves where rep_id = u.id and to_date >= ${today}`)} as leaves
       from holdings h join users u on u.id = h.rep_id
       where h.territory_id = ${territoryId} and h.ended_at is null and u.active order by u.name`,
    ),
  ]);
  return {
    counts: countOutlets(rows),
    specialities: specialitiesOf(rows),
    areas: describeRoute(areas, rows, { calendars: holders, today }),
    reps: holders.map(holder => holder.name),
    sharedStockists: areas.length
      ? await tx.rows(sharedStockists([territoryId]))
      : [],
  };
}
