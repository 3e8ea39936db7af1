// What the uploads of doctors, chemists and stockists have in common.
import { randomUUID } from 'node:crypto';
import memoize from 'lodash/memoize.js';
import { specialityKey } from '../../domain/outlets/outletEdits.js';
import {
  OUTLET_TYPE_LABELS,
  OUTLET_TYPES,
} from '../../domain/outlets/outlets.js';
import { sql } from '../db/sql.js';
import { reject } from './faults.js';
import {
  changeOf,
  codeKey,
  codeOrNameMatcher,
  distinct,
  indexBy,
  mayFoldTo,
  spelling,
} from './matching.js';
import {
  AREA_NAMES,
  areaFinder,
  loadPlaces,
  TERRITORY_NAMES,
} from './places.js';
import * as cell from './reader/cells.js';
import { fold, word } from './reader/text.js';
import { lockUploads } from './writing.js';

const FIELDS = sql`id uuid, type text, name text, code text, "routeAreaId" uuid, "territoryId" uuid,
  speciality text, "visitClass" text, phone text, notes text, "listedFrom" date`;
const COLUMNS = sql`type, name, code, route_area_id, territory_id, speciality, visit_class, phone, notes, listed_from`;

function insert(tx, changes) {
  const outlets = changes.map(change => change.after);
  tx.send(
    sql`insert into outlets (id, ${COLUMNS})
     select * from json_to_recordset(${JSON.stringify(outlets)}) as given (${FIELDS})`,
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
    sql`update outlets o set (${COLUMNS}) = (
       coalesce(g.type, o.type), coalesce(g.name, o.name), coalesce(g.code, o.code),
       coalesce(g."routeAreaId", o.route_area_id), coalesce(g."territoryId", o.territory_id),
       coalesce(g.speciality, o.speciality), coalesce(g."visitClass", o.visit_class),
       coalesce(g.phone, o.phone), coalesce(g.notes, o.notes), coalesce(g."listedFrom", o.listed_from))
     from json_to_recordset(${JSON.stringify(edits)}) as g (${FIELDS}) where o.id = g.id`,
  );
}

async function load(types, tx, rows) {
  const places = await loadPlaces(tx);
  const named = new Set(distinct(rows, values => values.area).map(fold));
  const areas = places.areas.filter(area => named.has(fold(area.name)));
  const areaIds = areas.map(area => area.id);
  const hasGivenCode = mayFoldTo(sql`code`, distinct(rows, codeKey));
  const outlets = await tx.rows(
    sql`select id, retired, ${COLUMNS} from outlets
     where type = any (${types}) and (route_area_id = any (${areaIds}) or ${hasGivenCode})
     order by id`,
  );
  const specialities = await tx.rows(
    sql`select speciality from outlets where speciality is not null and 'doctor' = any (${types})
     group by speciality order by count(*), speciality desc`,
  );
  const { today } = await tx.row(sql`select app_today() as today`);
  return { places, outlets, specialities, today };
}

function planner(types, { places, outlets, specialities, today }, rows) {
  const findArea = areaFinder(places);
  // Short keys, since each is hashed several times for each of 100,000 rows.
  const areaNumbers = new Map(places.areas.map(({ id }, at) => [id, at]));
  const placeKey = (areaId, name) => `${areaNumbers.get(areaId)} ${fold(name)}`;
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
  const created = [];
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
    const stated =
      values.statedType &&
      OUTLET_TYPES.find(one => word(one) === word(values.statedType));
    if (stated && !types.includes(stated))
      reject(
        `This row is a ${OUTLET_TYPE_LABELS[stated].toLowerCase()}, which has its own upload`,
      );
    const area = findArea(values);
    const key = placeKey(area.id, name);
    const before = match({
      row,
      code,
      nameKey: key + (type ?? types[0]),
      namesakes: outletsAt(key).filter(one => !type || one.type === type),
    });
    const change = changeOf(
      before,
      {
        type,
        name: spelling(before?.name, name),
        code: code && spelling(before?.code, code),
        routeAreaId: area.id,
        territoryId: area.territoryId,
        speciality: specialityOf(before, values.speciality),
        visitClass,
        phone,
        notes,
        listedFrom,
      },
      before ?? { id: randomUUID(), type: types[0], listedFrom: today },
    );
    if (before) changeTo.set(before, change);
    else created.push(change);
    return {
      changes: [change],
      show: () => ({
        ...change.after,
        area: area.name,
        territory: area.territory,
      }),
    };
  }

  return {
    place,
    writes: () => [
      [update, outlets.flatMap(outlet => changeTo.get(outlet) ?? [])],
      [insert, created],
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
        ],
        cell: cell.text,
        help: 'Case and spacing make no difference.',
      },
      area: {
        label: 'Area',
        required: true,
        names: AREA_NAMES,
        cell: cell.text,
        help: 'A route area that exists.',
      },
      territory: {
        label: 'Territory',
        names: TERRITORY_NAMES,
        cell: cell.text,
        help: 'Needed where several territories have an area of that name.',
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
    },
    lock: lockUploads(types[0]),
    load: (tx, rows) => load(types, tx, rows),
    planner: (stored, rows) => planner(types, stored, rows),
  };
}
