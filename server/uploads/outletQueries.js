// The queries of the outlet uploads.
import snakeCase from 'lodash/snakeCase.js';
import { validate as isUuid } from 'uuid';
import outletKind from '../../domain/records/outlets.js';
import { identifier, join, raw, sql } from '../db/sql.js';
import { columnsOf, SERVED_TERRITORIES } from '../db/tables.js';
import { DETAIL_LABELS } from '../outlets/fileColumns.js';
import { shareStockists } from '../outlets/sharedStockists.js';
import { PHONE_DIGITS, phoneKey } from './duplicates.js';
import { codeKey, distinct, mayFoldTo } from './matching.js';
import { loadLinked } from './outletDetails.js';
import { loadPlaces, territoryIdsNamed } from './places.js';

const WRITTEN = [
  'type',
  'name',
  'code',
  'routeAreaId',
  'territoryId',
  'speciality',
  'visitClass',
  'phone',
  'notes',
  'listedFrom',
  ...Object.keys(DETAIL_LABELS).filter(key => key in outletKind.fields),
];
const SQL_TYPES = columnsOf(outletKind);
const eachField = write =>
  join(
    WRITTEN.map(key =>
      write({
        field: identifier(key),
        column: identifier(snakeCase(key)),
        type: raw(SQL_TYPES[key]),
      }),
    ),
  );
const FIELDS = eachField(({ field, type }) => sql`${field} ${type}`);
const COLUMNS = eachField(({ column }) => column);
const GIVEN_OR_STORED = eachField(
  ({ field, column }) => sql`coalesce(g.${field}, o.${column})`,
);

export function insert(tx, changes) {
  const outlets = changes.map(change => change.after);
  tx.send(
    sql`insert into outlets (id, ${COLUMNS})
     select * from json_to_recordset(${JSON.stringify(outlets)}) as given (id uuid, ${FIELDS})`,
  );
}

// Only the changed fields are sent, so that what a rep edits meanwhile is not undone. Rows are
// locked in the order of their ids, as a sync locks them.
export function update(tx, changes) {
  const ids = changes.map(change => change.after.id);
  const edits = changes.map(({ fields }, at) => ({ ...fields, id: ids[at] }));
  tx.send(
    sql`select count(*) from (select from outlets where id = any (${ids}) order by id for no key update) locked`,
  );
  tx.send(
    sql`update outlets o set (${COLUMNS}) = (${GIVEN_OR_STORED})
     from json_to_recordset(${JSON.stringify(edits)}) as g (id uuid, ${FIELDS}) where o.id = g.id`,
  );
}

export const share = (tx, changes) =>
  shareStockists(
    tx,
    changes.map(change => change.after),
  );

// An id that is not ours, as in another system's file, is passed over.
export const idIn = ({ id }) => isUuid(id) && id.toLowerCase();

export async function load(types, tx, rows) {
  const places = await loadPlaces(tx);
  const territoryIds = territoryIdsNamed(places, rows);
  const moved = await tx.rows(
    sql`select outlet_id as id, array_agg(l.route_area_id) as area_ids
      from listings l join outlets o on o.id = l.outlet_id
      where l.territory_id = any (${territoryIds}) and l.type = any (${types})
        and l.to_at < 'infinity' and l.route_area_id <> o.route_area_id
      group by outlet_id`,
  );
  const formerAreas = new Map(moved.map(one => [one.id, one.areaIds]));
  const hasGivenPhone = sql`right(regexp_replace(phone, '[^0-9]', '', 'g'), ${PHONE_DIGITS}) = any (${distinct(rows, phoneKey)})`;
  const hasGivenCode = mayFoldTo(sql`code`, distinct(rows, codeKey));
  const outlets = await tx.rows(
    sql`select id, retired, merged_into, ${COLUMNS}, ${raw(SERVED_TERRITORIES)} as other_territory_ids from outlets
     where type = any (${types}) and (territory_id = any (${territoryIds})
       or id = any (${[...formerAreas.keys(), ...distinct(rows, idIn)]}) or ${hasGivenCode} or ${hasGivenPhone})
     order by id`,
  );
  outlets.forEach(one => (one.formerAreaIds = formerAreas.get(one.id)));
  const specialities = await tx.rows(
    sql`select speciality from outlets where speciality is not null and 'doctor' = any (${types})
     group by speciality order by count(*), speciality desc`,
  );
  const { today } = await tx.row(sql`select app_today() as today`);
  const linked = await loadLinked(tx, { types, territoryIds, outlets });
  return { places, outlets, specialities, today, linked };
}
