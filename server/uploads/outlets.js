// What the uploads of doctors, chemists and stockists have in common.
import { randomUUID } from 'node:crypto';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import snakeCase from 'lodash/snakeCase.js';
import { validate as isUuid } from 'uuid';
import { specialityKey } from '../../domain/outlets/outletEdits.js';
import {
  OUTLET_TYPE_LABELS,
  OUTLET_TYPES,
} from '../../domain/outlets/outlets.js';
import outletKind from '../../domain/records/outlets.js';
import { nameKey } from '../../domain/values/search.js';
import { identifier, join, raw, sql } from '../db/sql.js';
import { columnsOf, routeAreas, SERVED_TERRITORIES } from '../db/tables.js';
import { DETAIL_LABELS, ID_LABEL } from '../outlets/fileColumns.js';
import { shareStockists } from '../outlets/sharedStockists.js';
import { duplicateCheck, PHONE_DIGITS, phoneKey } from './duplicates.js';
import { reject } from './faults.js';
import {
  changeOf,
  codeKey,
  codeOrNameMatcher,
  distinct,
  indexBy,
  mayFoldTo,
  preferring,
  spelling,
} from './matching.js';
import { FIRST_NAMES, NAME_PARTS } from './names.js';
import { detailColumns, detailReader, loadLinked } from './outletDetails.js';
import {
  AREA_NAMES,
  areaFinder,
  HEADQUARTERS_NAMES,
  loadPlaces,
  TERRITORY_NAMES,
  territoryIdsNamed,
  townsAsTerritories,
} from './places.js';
import * as cell from './reader/cells.js';
import { word } from './reader/text.js';
import { lockUploads, saveTo } from './writing.js';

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

function insert(tx, changes) {
  const outlets = changes.map(change => change.after);
  tx.send(
    sql`insert into outlets (id, ${COLUMNS})
     select * from json_to_recordset(${JSON.stringify(outlets)}) as given (id uuid, ${FIELDS})`,
  );
}

// Only the changed fields are sent, so that what a rep edits meanwhile is not undone. Rows are
// locked in the order of their ids, as a sync locks them.
function update(tx, changes) {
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

const share = (tx, changes) =>
  shareStockists(
    tx,
    changes.map(change => change.after),
  );

// An id that is not ours, as in another system's file, is passed over.
const idIn = ({ id }) => isUuid(id) && id.toLowerCase();

async function load(types, tx, rows) {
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

const typeOf = ({ type, statedType }) =>
  type ??
  (statedType && OUTLET_TYPES.find(one => word(one) === word(statedType)));
const placeOf = ({ name, territory }) => ({ area: name, territory });
const skipped = ({ name, area, territory }) => ({
  changes: [],
  skipped: true,
  show: () => ({ name, area, territory }),
});

function planner(
  types,
  { places, outlets, specialities, today, linked },
  rows,
  { ask },
) {
  const { find: findArea, areaOf } = areaFinder(places, ask);
  const details = detailReader({ places, ...linked });
  const keyOfName = memoize(nameKey);
  const isSkipped = duplicateCheck({ outlets, rows, keyOfName, areaOf, ask });
  // Short keys, since each is hashed several times for each of 100,000 rows.
  const areaNumbers = new Map(places.areas.map(({ id }, at) => [id, at]));
  const placeKey = (areaId, name) =>
    `${areaNumbers.get(areaId) ?? areaId} ${keyOfName(name)}`;
  const outletsAt = indexBy(outlets, one =>
    placeKey(one.routeAreaId, one.name),
  );
  const match = codeOrNameMatcher({
    stored: outlets,
    rows,
    what: OUTLET_TYPE_LABELS[types[0]].toLowerCase(),
    nameIs: 'name and area',
  });
  // The most used spelling of each comes last, and so stays.
  const inUse = new Map(
    specialities.map(one => [specialityKey(one.speciality), one.speciality]),
  );
  const keyOfSpeciality = memoize(specialityKey);
  const byId = new Map(outlets.map(one => [one.id, one]));
  const hasOwnRows = once(() =>
    rows.some(({ values }) => types.includes(typeOf(values))),
  );
  const created = [];
  const newAreas = new Set();
  const changeTo = new Map();

  function specialityOf(before, given) {
    if (!given) return undefined;
    const key = keyOfSpeciality(given);
    if (!inUse.has(key)) inUse.set(key, given);
    const stored = before?.speciality;
    return stored && keyOfSpeciality(stored) === key ? stored : inUse.get(key);
  }

  function place(values, row) {
    const { type, name, code, visitClass, phone, notes, listedFrom } = values;
    const stated = typeOf(values);
    if (stated && !types.includes(stated)) {
      // An export of every type goes to each upload, which takes its own rows.
      if (idIn(values) && hasOwnRows()) return skipped(values);
      reject(
        `This row is a ${OUTLET_TYPE_LABELS[stated].toLowerCase()}, which has its own upload`,
      );
    }
    const area = findArea(values);
    const key = placeKey(area.id, name);
    const identified = byId.get(idIn(values));
    const before = match({
      identified,
      row,
      code,
      nameKey: key + (type ?? types[0]),
      namesakes: preferring(
        outletsAt(key).filter(one => !type || one.type === type),
        one => !one.retired && spelling(one.name, name) === one.name,
      ),
    });
    if (before ? before.mergedInto : isSkipped(values, area))
      return skipped({ name, ...placeOf(area) });
    if (area.isNew) newAreas.add(area);
    const change = changeOf(
      before,
      {
        type,
        // Only a code or an id can rename.
        name:
          !before || identified || (code && before.code)
            ? spelling(before?.name, name)
            : undefined,
        code: code && spelling(before?.code, code),
        routeAreaId: area.id,
        territoryId: area.territoryId,
        speciality: specialityOf(before, values.speciality),
        visitClass,
        phone,
        notes,
        listedFrom,
        ...details.read(values, before, area),
      },
      before ?? { id: randomUUID(), type: types[0], listedFrom: today },
    );
    if (before) changeTo.set(before, change);
    else created.push(change);
    return {
      changes: [change],
      show: () => ({
        ...change.after,
        ...details.show(change.after),
        ...placeOf(area),
      }),
      showBefore: () => ({
        ...details.show(before),
        ...placeOf(areaOf(before.routeAreaId)),
      }),
    };
  }

  return {
    place,
    writes: () => [
      [saveTo(routeAreas), [...newAreas].map(area => changeOf(null, {}, area))],
      [update, outlets.flatMap(outlet => changeTo.get(outlet) ?? [])],
      [insert, created],
      [
        share,
        [...changeTo.values(), ...created].filter(
          ({ fields }) => fields.otherTerritoryIds,
        ),
      ],
    ],
  };
}

// `nouns` are what offices call such an outlet in a heading, and `own` its further columns.
export function outletUpload({ label, types, nouns, own }) {
  const headings = pattern =>
    nouns.map(noun => pattern.replaceAll('*', noun)).join(', ');
  return {
    label,
    summary:
      'A row with the name and area of a stored one, or with its code, updates it.',
    columns: {
      name: {
        label: 'Name',
        required: true,
        names: [
          headings('* name, name of *, name of the *'),
          'name, full name',
          headings('*'),
          'outlet name, outlet, customer name, party name, firm name',
          ...(types.includes('doctor')
            ? [`${FIRST_NAMES}, ${headings('* first name')}`]
            : []),
        ],
        cell: cell.text,
        help: 'Titles, case, accents and punctuation make no difference.',
      },
      ...(types.includes('doctor') && NAME_PARTS),
      area: {
        label: 'Area',
        required: true,
        names: AREA_NAMES,
        cell: cell.text,
        help: 'A route area. An unknown one can be created in the preview.',
      },
      territory: {
        label: 'Territory',
        names: TERRITORY_NAMES,
        cell: cell.text,
        help: 'Needed where several territories have an area of that name.',
      },
      headquarters: {
        label: 'Headquarters',
        names: HEADQUARTERS_NAMES,
        cell: cell.text,
      },
      code: {
        label: 'Code',
        names: [
          `code, ${headings('* code')}`,
          'unique code',
          'erp code, outlet code, customer code, party code',
          'msl no, msl code, msl number',
        ],
        cell: cell.digits(),
        help: 'Tells outlets of the same name apart, and lets a row rename or move its outlet.',
      },
      ...own,
      ...(!own?.type && {
        statedType: {
          label: 'Type',
          names: ['type, outlet type'],
          cell: cell.paragraph,
        },
      }),
      phone: {
        label: 'Phone',
        names: [
          'phone',
          'mobile, mobile no, mobile number, mob no, mob, cell, cell no',
          'phone no, phone number, ph no, telephone, tel, tel no',
          'contact no, contact number',
        ],
        cell: cell.digits(40),
        help: 'Format the column as text, so that no digit is lost.',
      },
      notes: {
        label: 'Notes',
        names: ['notes, note', 'remarks, remark', 'comments, comment'],
        cell: cell.paragraph,
        help: 'Shown to the rep.',
      },
      listedFrom: {
        label: 'Listed from',
        names: ['listed from, listed since, listed on, listing date'],
        cell: cell.date,
        help: 'The date from which it counts in coverage. Today if blank.',
      },
      ...detailColumns(types),
      id: { label: ID_LABEL, names: ['crm id'], cell: cell.reference },
    },
    isOwnExport: found => found.id && (found.type || found.statedType),
    reinterpret: townsAsTerritories,
    lock: lockUploads(types[0]),
    load: (tx, rows) => load(types, tx, rows),
    planner: (...given) => planner(types, ...given),
  };
}
