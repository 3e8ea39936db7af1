// Finds which of a sheet's columns is which of an upload's.
import { invalid } from '../../errors.js';
import { quoted } from '../faults.js';
import { looksLikeMonth } from './dates.js';
import { tidy, unescaped, word } from './text.js';

const LONGEST_HEADING = 100;
const REMARK = /[([].*[)\]]/;
const SCALED =
  /\b(lakhs?|lacs?|crores?|cr|thousands?|000s?|millions?|mn|miles?|paise)\b/i;
const QUANTITY = /\b(target|qty|quantity|units)\b|[()]/gi;

export const headingOf = cell => tidy(unescaped(cell.trim()));

// A column's `names` are in groups. The first group found in the file is read, and the rest are not.
function placesOf(key, { label, names = [] }, headings) {
  const groups = [...names, `${key}, ${label}`];
  for (const spelling of ['whole', 'short']) {
    for (const group of groups) {
      const words = group.split(', ').map(word);
      const found = headings.filter(heading =>
        words.includes(heading[spelling]),
      );
      if (found.length) return found;
    }
  }
  return [];
}

// What a row would give as the header: `found` by column, `months` across, and what is `missing`.
export function asHeader(cells, { columns, monthsAcross }) {
  const headings = cells
    .map((cell, index) => ({ index, text: headingOf(cell) }))
    .filter(({ text }) => text && text.length <= LONGEST_HEADING)
    .map(({ index, text }) => ({
      index,
      text,
      whole: word(text),
      short: word(text.replace(REMARK, '')),
      month: text.replace(QUANTITY, '').trim(),
    }));

  const found = {};
  for (const [key, column] of Object.entries(columns)) {
    const places = placesOf(key, column, headings);
    if (places.length) found[key] = places;
  }
  const months =
    monthsAcross && !found.month
      ? headings.filter(heading => looksLikeMonth(heading.month))
      : [];
  const replaced = months.length ? monthsAcross.replaces : [];
  replaced.forEach(key => delete found[key]);

  const required = Object.keys(columns).filter(
    key => columns[key].required && !replaced.includes(key),
  );
  const used = new Set([...Object.values(found).flat(), ...months]);
  return {
    cells,
    found,
    months,
    required,
    missing: required.filter(key => !found[key] && !found[columns[key].or]),
    ignored: headings.filter(one => !used.has(one)).map(({ text }) => text),
    score: Object.keys(found).length + Math.sign(months.length),
  };
}

export function checkHeader(header, { label, columns }) {
  if (header.missing.length) {
    const names = header.missing.map(key => quoted(columns[key].label));
    throw invalid(
      `The file has no ${names.join(' or ')} column. Check that it is a list of ${label.toLowerCase()} with a row of headings, as in the template.`,
    );
  }
  const scaled = Object.values(header.found)
    .flat()
    .find(({ text }) => SCALED.test(text));
  if (scaled) {
    throw invalid(
      `The column ${quoted(scaled.text)} is in another unit. Give plain quantities, amounts and kilometres.`,
    );
  }
}
