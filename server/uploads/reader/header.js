// Finds a file's row of headings, and which of its columns is which of an upload's.
import { createHash } from 'node:crypto';
import mapKeys from 'lodash/mapKeys.js';
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import {
  looksLikeMonth,
  monthInHeading,
} from '../../../domain/dates/written.js';
import { invalid, tooLarge } from '../../errors.js';
import { quoted } from '../faults.js';
import { tidy, unescaped, word } from './text.js';

export const MOST_COLUMNS = 500;
const HEADER_WITHIN_ROWS = 100;
const LONGEST_HEADING = 100;
const REMARK = /[([].*[)\]]/;
const SCALED =
  /\b(lakhs?|lacs?|crores?|cr|thousands?|000s?|millions?|mn|miles?|paise)\b/i;

export const headingOf = cell => tidy(unescaped(cell.trim()));

const lettersOf = index =>
  (index >= 26 ? lettersOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

// A mapping calls a column by its `name`: its heading, numbered if repeated, else its letter.
function headingsOf(cells) {
  const seen = new Map();
  return cells.slice(0, MOST_COLUMNS).map((cell, index) => {
    const given = headingOf(cell);
    const text = given.length <= LONGEST_HEADING ? given : '';
    const whole = word(text);
    const count = (seen.get(whole) ?? 0) + 1;
    seen.set(whole, count);
    const numbered = count > 1 ? `${text} (${count})` : text;
    const name = whole ? numbered : `Column ${lettersOf(index)}`;
    return {
      index,
      text,
      name,
      id: word(name),
      whole,
      short: word(text.replace(REMARK, '')),
      month: monthInHeading(text),
    };
  });
}

const wordsIn = memoize(group => group.split(', ').map(word));

// A column's `names` are in groups. The first group found in the file is read, and the rest are not.
function placesOf(key, { label, names = [] }, headings) {
  const groups = [...names, `${key}, ${label}`];
  for (const spelling of ['whole', 'short']) {
    for (const group of groups) {
      const found = headings.filter(heading =>
        wordsIn(group).includes(heading[spelling]),
      );
      if (found.length) return found;
    }
  }
  return [];
}

function recognise(headings, { columns, reinterpret }) {
  const found = {};
  const candidates = {};
  for (const [key, column] of Object.entries(columns)) {
    const places = placesOf(key, column, headings);
    const differ = places.some(({ whole }) => whole !== places[0].whole);
    if (column.pickOne && differ) candidates[key] = places;
    else if (places.length) found[key] = places;
  }
  return { found: reinterpret?.(found) ?? found, candidates };
}

// `chosen` gives a column's key, or null, for the ids of the headings that the admin has mapped.
function withChosen(recognised, headings, chosen, { columns }) {
  const found = {};
  for (const key of Object.keys(columns)) {
    const mapped = headings.filter(({ id }) => chosen[id] === key);
    const places = mapped.length
      ? mapped
      : recognised[key]?.filter(({ id }) => !Object.hasOwn(chosen, id));
    if (places?.length) found[key] = places;
  }
  return found;
}

// What a row would give as the header: `found` by column, `months` across, and what is `missing`.
export function asHeader(cells, upload, { mapping = {}, remembered } = {}) {
  const { columns, monthsAcross } = upload;
  const { values = {} } = mapping;
  const headings = headingsOf(cells);
  const named = headings.filter(({ whole }) => whole);
  const signature = createHash('sha256')
    .update(String(named.map(({ id }) => id).sort()))
    .digest('hex');
  const chosen = {
    ...remembered?.columns.get(signature),
    ...mapKeys(mapping.columns, (_, name) => word(name)),
  };

  const { candidates, ...recognised } = recognise(named, upload);
  const found = withChosen(recognised.found, headings, chosen, upload);
  const months =
    monthsAcross && !found.month && !values.month
      ? named.filter(
          ({ id, month }) =>
            looksLikeMonth(month) && !Object.hasOwn(chosen, id),
        )
      : [];
  const replaced = months.length ? monthsAcross.replaces : [];
  replaced.forEach(key => delete found[key]);

  const required = Object.keys(columns).filter(
    key => columns[key].required && !replaced.includes(key),
  );
  const isGiven = key => found[key] || values[key];
  const used = new Set([...Object.values(found).flat(), ...months]);
  return {
    headings,
    signature,
    chosen,
    found,
    candidates,
    months,
    required,
    missing: required.filter(key => !isGiven(key) && !isGiven(columns[key].or)),
    unread: headings.filter(heading => !used.has(heading)),
    width: named.length,
    score: Object.keys(found).length + Math.sign(months.length),
  };
}

// The header is the first row that names the most columns, in whichever table does so. Of sheets
// that would do, one named after the upload comes first.
export function findHeader(tables, upload, choices) {
  const rows = tables.flatMap(table => {
    const top = table.top(HEADER_WITHIN_ROWS);
    // A sheet's rows stop at their last cell, and a column beyond it may lack only its heading.
    const length = table.sheet && Math.max(...top.map(cells => cells.length));
    return top
      .map((given, index) => {
        const cells = length
          ? Array.from({ length }, (_, at) => given[at] ?? '')
          : given;
        const header = asHeader(cells, upload, choices);
        return { ...header, cells, table, row: index + 1 };
      })
      .filter(({ width }) => width);
  });
  if (!rows.length) throw invalid('The file is empty');
  const noun = word(upload.label).replace(/(ie|e)?s$/, '');
  const isNamed = ({ table }) => word(table.sheet ?? '').includes(noun);
  const whole = rows.filter(({ missing }) => !missing.length);
  return (
    maxBy(whole.filter(isNamed), 'score') ??
    maxBy(whole, 'score') ??
    // A title may name one column, but it does not fill its row.
    maxBy(rows, ({ score, width }) => (width > 1 ? score * 3 : 0) + width)
  );
}

export function checkHeader(header, { label, columns }) {
  if (header.cells.slice(MOST_COLUMNS).some(cell => cell.trim()))
    throw tooLarge(`The file has more than ${MOST_COLUMNS} columns`);
  const undecided = header.missing.find(key => header.candidates[key]);
  if (undecided) {
    const names = header.candidates[undecided].map(({ name }) => quoted(name));
    throw invalid(
      `${columns[undecided].label} could be ${names.join(' or ')}. Choose its column.`,
    );
  }
  if (header.missing.length) {
    const names = header.missing.map(key => quoted(columns[key].label));
    throw invalid(
      `The file has no ${names.join(' or ')} column. Check that it is a list of ${label.toLowerCase()} with a row of headings, then say which column is which.`,
    );
  }
  const scaled = Object.entries(header.found)
    .filter(([key]) => columns[key].cell(key).numeric)
    .flatMap(([, places]) => places)
    .find(({ text }) => SCALED.test(text));
  if (scaled) {
    throw invalid(
      `The column ${quoted(scaled.text)} is in another unit. Give plain quantities, amounts and kilometres.`,
    );
  }
}
