// The columns of an outlet's optional fields, and the records that they name.
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { adminOutlet, NOT_A_DOCTOR } from '../../domain/outlets/outletEdits.js';
import { nameKey } from '../../domain/values/search.js';
import { sql } from '../db/sql.js';
import {
  cellWriter,
  DETAIL_LABELS,
  loadProducts,
} from '../outlets/fileColumns.js';
import { attempt, checked, quoted, reject } from './faults.js';
import { codeKey, indexBy, preferring } from './matching.js';
import { closest } from './places.js';
import * as cell from './reader/cells.js';
import { fold } from './reader/text.js';
import { productFinder } from './references.js';
import { birthday, hours, weekdays } from './sittingCells.js';

const RULES = adminOutlet.shape;

const textBy = rule => label => {
  const { read } = cell.paragraph(label);
  return { read: text => checked(rule, read(text)) };
};

const COLUMNS = mapValues(
  {
    hospital: {
      names: [
        'hospital, hospital name',
        'clinic, clinic name, hospital / clinic, clinic / hospital, institution',
      ],
      cell: cell.text,
      help: 'Doctors of one hospital are planned together.',
    },
    address: {
      names: [
        'address, full address',
        'clinic address, hospital address, shop address, postal address, address 1, address line 1',
      ],
      cell: textBy(RULES.address),
      help: 'Shown to the rep.',
    },
    qualification: {
      names: ['qualification, qualifications', 'degree, degrees, qual'],
      cell: cell.text,
      help: 'Such as MBBS, MD.',
    },
    registrationNo: {
      names: [
        'registration no, registration number, reg no, regn no',
        'licence number, license number, drug licence no, drug license no, dl no',
      ],
      cell: cell.digits(),
      help: 'A doctor’s registration, or a shop’s licence.',
    },
    email: {
      names: ['email, email id, email address, mail id'],
      cell: textBy(RULES.email),
      help: 'One address.',
    },
    birthday: {
      names: ['birthday', 'date of birth, birth date, dob'],
      cell: birthday,
      help: 'Such as 14 March. A year is not kept.',
    },
    visitDays: {
      names: [
        'visit days, visit day',
        'sitting days, visiting days, opd days, available days, preferred days, preferred day',
      ],
      cell: weekdays,
      help: 'Such as Mon, Wed or Mon-Fri. As a number, 1 is Monday.',
    },
    visitHours: {
      names: [
        'visit hours',
        'sitting hours, visiting hours, opd timings, timings, timing, hours',
      ],
      cell: hours,
      help: 'Such as 10:00-13:00, 5-8 pm.',
    },
    visitsPerMonth: {
      names: [
        'visits per month, visits a month, visits / month',
        'visit frequency, frequency, no of visits, no of visit',
      ],
      cell: cell.whole(0, 31),
      help: 'In place of the norm, from today.',
    },
    focusProductIds: {
      names: ['focus products, focus product, focus brands, focus brand'],
      cell: cell.paragraph,
      help: 'Names or codes, with semicolons between.',
    },
    otherAreaIds: {
      names: ['other areas, other area, also sits in'],
      cell: cell.paragraph,
      help: 'Further areas of the same territory, with semicolons between.',
    },
    chemistIds: {
      names: [
        'usual chemists, usual chemist',
        'linked chemists, linked chemist, attached chemists, attached chemist',
      ],
      cell: cell.paragraph,
      help: 'Names or codes of the territory’s chemists, with semicolons between.',
    },
    otherTerritoryIds: {
      names: ['other territories, other territory, also serves'],
      cell: cell.paragraph,
      help: 'Further territories that it serves, with semicolons between.',
    },
  },
  (column, key) => ({ ...column, label: DETAIL_LABELS[key] }),
);

export const detailColumns = types =>
  omit(
    COLUMNS,
    types.includes('doctor') ? [] : Object.keys(NOT_A_DOCTOR),
    types.includes('stockist') ? [] : ['otherTerritoryIds'],
  );

// A stored doctor's chemist may since have moved to another territory.
export const loadLinked = async (tx, { types, territoryIds, outlets }) => ({
  products: await loadProducts(tx),
  chemists: await tx.rows(
    sql`select id, name, code, retired, route_area_id, territory_id from outlets
      where ('doctor' = any (${types}) and type = 'chemist' and territory_id = any (${territoryIds}))
        or id = any (${outlets.flatMap(outlet => outlet.chemistIds ?? [])})`,
  ),
});

// For each list of names, `(name, area) => record`, where `area` is the row's.
function findersOf({ places, products, chemists }) {
  const findProduct = productFinder({ products });
  const areasNamed = indexBy(
    places.areas,
    one => one.territoryId + fold(one.name),
  );
  const territoriesNamed = indexBy(places.territories, one => fold(one.name));
  const withCode = indexBy(
    chemists,
    one => one.code && one.territoryId + codeKey(one),
  );
  const named = indexBy(chemists, one => one.territoryId + nameKey(one.name));

  function findChemist(name, { id, territoryId, territory }) {
    const coded = withCode(territoryId + fold(name));
    const all = coded.length ? coded : named(territoryId + nameKey(name));
    const found = preferring(
      preferring(all, one => !one.retired),
      one => one.routeAreaId === id,
    );
    if (found.length > 1)
      reject(
        `${territory} has ${found.length} chemists called ${quoted(name)}. Give the code.`,
      );
    return (
      found[0] ??
      reject(
        `${territory} has no chemist ${quoted(name)}. Upload the chemists first.`,
      )
    );
  }

  return {
    focusProductIds: product => findProduct({ product }),
    chemistIds: findChemist,
    otherAreaIds: (name, { territoryId, territory }) =>
      closest(areasNamed(territoryId + fold(name)), name) ??
      reject(`${territory} has no other area ${quoted(name)}`),
    otherTerritoryIds: name =>
      closest(territoriesNamed(fold(name)), name) ??
      reject(`Unknown territory ${quoted(name)}`),
  };
}

// Commas separate too, unless they are part of a name.
const idsIn = (text, find) =>
  text
    .split(/[;\r\n]/)
    .map(part => part.trim())
    .filter(Boolean)
    .flatMap(
      part =>
        attempt([], 0, () => find(part)) ??
        part
          .split(',')
          .map(name => name.trim())
          .filter(Boolean)
          .map(find),
    )
    .map(record => record.id);

// `read(values, before, area)` gives the fields that a row changes, and `show(outlet)` puts them into words.
export function detailReader(stored) {
  const { places, products, chemists } = stored;
  const finders = findersOf(stored);
  const show = cellWriter(products, [
    ...places.areas,
    ...places.territories,
    ...chemists,
  ]);

  function valueOf(key, given, before, area) {
    if (!finders[key]) return given;
    // An exported cell means what is stored, even where a name has namesakes.
    if (before?.[key] && show({ [key]: before[key] })[key] === given)
      return before[key];
    const ids = idsIn(given, name => finders[key](name, area)).filter(
      id => id !== area.id && id !== area.territoryId,
    );
    return checked(RULES[key], ids) ?? undefined;
  }

  function read(values, before, area) {
    const fields = {};
    for (const key in values) {
      if (!(key in COLUMNS)) continue;
      const value = valueOf(key, values[key], before, area);
      if (!isEqual(value, before?.[key])) fields[key] = value;
    }
    return fields;
  }

  return { read, show };
}
