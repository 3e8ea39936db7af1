// What the uploads of doctors, chemists and stockists have in common.
import { randomUUID } from 'node:crypto';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { specialityKey } from '../../domain/outlets/outletEdits.js';
import {
  OUTLET_TYPE_LABELS,
  OUTLET_TYPES,
} from '../../domain/outlets/outlets.js';
import { nameKey } from '../../domain/values/search.js';
import { routeAreas } from '../db/tables.js';
import { ID_LABEL } from '../outlets/fileColumns.js';
import { duplicateCheck } from './duplicates.js';
import { reject } from './faults.js';
import {
  changeOf,
  codeOrNameMatcher,
  indexBy,
  preferring,
  spelling,
} from './matching.js';
import { FIRST_NAMES, NAME_PARTS } from './names.js';
import { detailColumns, detailReader } from './outletDetails.js';
import { idIn, insert, load, share, update } from './outletQueries.js';
import {
  AREA_NAMES,
  areaFinder,
  HEADQUARTERS_NAMES,
  TERRITORY_NAMES,
  townsAsTerritories,
} from './places.js';
import * as cell from './reader/cells.js';
import { word } from './reader/text.js';
import { lockUploads, saveTo } from './writing.js';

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
