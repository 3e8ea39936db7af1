// Outlets as a file with the headings that the uploads read.
import snakeCase from 'lodash/snakeCase.js';
import { NOT_A_DOCTOR } from '../../domain/outlets/outletEdits.js';
import {
  isStockist,
  OUTLET_TYPE_LABELS,
} from '../../domain/outlets/outlets.js';
import { TAB_TYPES } from '../../domain/outlets/territory.js';
import { identifier, join, raw, sql } from '../db/sql.js';
import { SERVED_TERRITORIES } from '../db/tables.js';
import { requireRowsFit, sendExport } from '../exports/download.js';
import { spoolRows } from '../exports/spool.js';
import { matchingIds } from './browse.js';
import { DETAIL_COLUMNS, detailCells, ID_LABEL } from './fileColumns.js';

const COLUMNS = [
  { key: 'name', label: 'Name' },
  { key: 'type', label: 'Type' },
  { key: 'code', label: 'Code' },
  { key: 'area', label: 'Area' },
  { key: 'territory', label: 'Territory' },
  { key: 'speciality', label: 'Speciality' },
  { key: 'visitClass', label: 'Class' },
  { key: 'phone', label: 'Phone' },
  ...DETAIL_COLUMNS,
  { key: 'notes', label: 'Notes' },
  { key: 'listedFrom', label: 'Listed from', type: 'date' },
  { key: 'id', label: ID_LABEL },
];

// A manager sees only some of a stockist's territories, and an upload of those would end the rest.
const canHave = (type, key, { role }) =>
  key === 'otherTerritoryIds'
    ? isStockist(type) && role === 'admin'
    : type === 'doctor' || !(key in NOT_A_DOCTOR);

const columnsOf = (tab, user) =>
  COLUMNS.filter(({ key }) =>
    TAB_TYPES[tab].some(type => canHave(type, key, user)),
  );

async function* asCells(rows, detailsOf) {
  for await (const row of rows)
    yield Object.assign(row, detailsOf(row), {
      type: OUTLET_TYPE_LABELS[row.type],
    });
}

export async function exportOutlets(tx, user, query, reply) {
  const { format, tab } = query;
  const ids = await matchingIds(tx, user, query);
  requireRowsFit(format, ids.length);
  const columns = columnsOf(tab, user);
  const stored = columns
    .filter(({ key }) => key !== 'area' && key !== 'territory')
    .map(({ key }) => sql`o.${identifier(snakeCase(key))}`);
  const chosen = sql`unnest(${ids}::uuid[]) with ordinality list (id, place)
    join (select *, ${raw(SERVED_TERRITORIES)} as other_territory_ids from outlets) o using (id)`;
  const detailsOf = await detailCells(
    tx,
    await tx.rows(
      sql`select distinct other_area_ids, chemist_ids, other_territory_ids from ${chosen}`,
    ),
  );
  const rows = await spoolRows(
    tx,
    sql`select ${join(stored)}, a.name as area, t.name as territory from ${chosen}
      join route_areas a on a.id = o.route_area_id join territories t on t.id = o.territory_id order by place`,
    { reply },
  );
  return sendExport(reply, {
    format,
    name: tab === 'route' ? 'outlets' : tab,
    title: 'Outlets',
    columns,
    rows: asCells(rows, detailsOf),
  });
}
