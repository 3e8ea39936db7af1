// What the uploads share in finding the stored record that a row means.
import once from 'lodash/once.js';
import { sql } from '../db/sql.js';
import { reject } from './faults.js';
import { fold, tidy } from './reader/text.js';

// Gives `find(key)`, which lists the records under a key.
export function indexBy(records, keyOf) {
  const index = new Map();
  for (const record of records) {
    const key = keyOf(record);
    if (!key) continue;
    if (index.has(key)) index.get(key).push(record);
    else index.set(key, [record]);
  }
  return key => index.get(key) ?? [];
}

export const codeKey = ({ code }) => code && fold(code);

// A condition that holds for at least the rows whose `column` folds to one of `keys`.
export const mayFoldTo = (column, keys) =>
  sql`(regexp_replace(translate(lower(${column}), E' \\t\\n\\r', ''), '[.]$', '') = any (${keys})
    or octet_length(${column}) > length(${column}))`;

export const distinct = (rows, valueOf) =>
  [...new Set(rows.map(({ values }) => valueOf(values)))].filter(Boolean);

// Those that pass the test, or all of them if none does.
export function preferring(records, test) {
  const passed = records.filter(test);
  return passed.length ? passed : records;
}

// The stored spelling, unless the given one is another name altogether.
export const spelling = (stored, given) =>
  given === undefined ||
  given === stored ||
  (stored && fold(stored) === fold(given))
    ? stored
    : given;

const same = (stored, given) =>
  stored === given ||
  (typeof stored === 'string' &&
    typeof given === 'string' &&
    tidy(stored) === tidy(given));

// What a row does to a record. Blank cells erase nothing; `fresh` fills them in a new record.
export function changeOf(before, given, fresh) {
  const fields = {};
  for (const key in given) {
    if (given[key] !== undefined && !(before && same(before[key], given[key])))
      fields[key] = given[key];
  }
  const after = Object.assign({}, before ?? fresh, fields);
  if (!before) return { action: 'created', fields, after };
  const action = Object.keys(fields).length ? 'updated' : 'unchanged';
  return { action, fields, before, after };
}

export const isWrite = change => change.action !== 'unchanged';

// Refuses a key that an earlier row had.
export class Claims {
  #rows = new Map();

  constructor(what) {
    this.what = what;
  }

  has(key) {
    return this.#rows.has(key);
  }

  check(key) {
    if (this.has(key))
      reject(`Repeats row ${this.#rows.get(key)}: the same ${this.what}`);
  }

  add(key, row) {
    this.#rows.set(key, row);
  }

  take(key, row) {
    this.check(key);
    this.add(key, row);
  }
}

// For records that go by an optional code, else by name. `match` takes a row's code, the key of its
// name and the stored records of that name, and gives the one record that it means, if there is one.
// `unfitForNew` is the row's fault should there be none, and `identified` the record whose id the row gives.
export function codeOrNameMatcher({ stored, rows, what, nameIs }) {
  const withCode = indexBy(stored, codeKey);
  const codesInFile = once(() => new Set(distinct(rows, codeKey)));
  const codes = new Claims('code');
  const [records, names, uncodedNames] = [what, nameIs, nameIs].map(
    subject => new Claims(subject),
  );

  return ({ row, code, nameKey, namesakes, unfitForNew, identified }) => {
    const key = codeKey({ code });
    let found = withCode(key);
    if (key) codes.check(key);
    else if (!identified) uncodedNames.check(nameKey);

    if (identified) {
      if (found.length && !found.includes(identified))
        reject(`${found[0].name} already has this code`);
      records.take(identified, row);
      if (key) codes.add(key, row);
      return identified;
    }
    if (!found.length) {
      // A record that another row matches by code cannot also be matched by name.
      found = namesakes.filter(record =>
        key
          ? !record.code && !records.has(record)
          : !codesInFile().has(codeKey(record)),
      );
      if (key) uncodedNames.check(nameKey);
      else if (!found.length) names.check(nameKey);
    }
    found = preferring(found, record => !record.retired);
    if (found.length > 1) {
      reject(
        `Could mean ${found.length} stored records with this ${withCode(key).length ? 'code' : `${nameIs}. Tell them apart by their codes.`}`,
      );
    }

    const [record] = found;
    if (record) records.take(record, row);
    else if (unfitForNew) reject(unfitForNew);
    names.add(nameKey, row);
    if (key) codes.add(key, row);
    else uncodedNames.add(nameKey, row);
    return record;
  };
}
