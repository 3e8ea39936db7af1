import { latinDigits } from '../../../domain/values/digits.js';
import { quoted, reject } from '../faults.js';

const LONGEST = 40;
// A question mark is what remains of ₹ in a file saved as Windows-1252.
const UNIT =
  /^\?|\p{Sc}|(?<![a-z])(rs\.?|inr|usd|eur|gbp|kms?)(?![a-z])|\/-$/giu;
const SIGNED = /^(?:[-−–](.+)|\((.+)\)|(.+)-)$/;
const SPACED = /^\d{1,3}([\s'’]\d{2,3})*[\s'’]\d{3}([.,]\d+)?$/;
// How a number may be written when its decimal mark is a point, and when it is a comma.
const FORMS = {
  '.': /^(?=.*\d)([1-9]\d{0,2}(,\d{2,3})*,\d{3}|\d*)(\.\d*)?$/,
  ',': /^(?=.*\d)([1-9]\d{0,2}(\.\d{3})+|\d*)(,\d+)?$/,
};

export const SCIENTIFIC = /^-?\d(?:[.,](\d+))?e\+(\d+)$/i;

// 1.2505E+03 has all of its whole digits, where 1.25E+03 may have lost one.
function readScientific(cell, subject) {
  const [, decimals = '', exponent] = SCIENTIFIC.exec(cell);
  return decimals.length >= Number(exponent)
    ? Number(cell.replace(',', '.'))
    : reject(
        `${subject} was shortened by the spreadsheet. Format the column as a plain number.`,
      );
}

// The cell's value under each decimal mark that it fits, as [mark, value] pairs.
function readingsOf(cell) {
  if (cell.length > LONGEST) return [];
  const bare = latinDigits(cell).replace(UNIT, '').trim().replace(/^\+/, '');
  const negative = SIGNED.exec(bare)?.slice(1).find(Boolean).trim();
  const unsigned = negative ?? bare;
  const digits = SPACED.test(unsigned)
    ? unsigned.replace(/[\s'’]/g, '')
    : unsigned;
  return Object.keys(FORMS)
    .filter(mark => FORMS[mark].test(digits))
    .map(mark => {
      const grouping = mark === '.' ? ',' : '.';
      const size = Number(digits.replaceAll(grouping, '').replace(',', '.'));
      return [mark, negative ? 0 - size : size];
    });
}

export const isNumber = cell =>
  readingsOf(cell).length > 0 || SCIENTIFIC.test(cell);

// The decimal marks that a cell proves. `1,200` proves nothing, except in a column of whole numbers
// in a file where either mark is usual.
export function marksShown(cell, { whole, delimiter }) {
  if (!/[.,]/.test(cell)) return [];
  let readings = readingsOf(cell);
  if (readings.length > 1 && whole && delimiter !== ',')
    readings = readings.filter(([, value]) => Number.isInteger(value));
  return readings.length === 1 ? [readings[0][0]] : [];
}

// The decimal mark to go by for `1,200` or `1.200`, if the file leaves no doubt.
function markFor(cell, { marks, delimiter }) {
  if (marks.size) return marks.size === 1 ? [...marks][0] : null;
  return delimiter === ',' || (delimiter !== ';' && cell.includes(','))
    ? '.'
    : null;
}

export function readNumber(cell, label, clues) {
  if (/^\d{1,15}$/.test(cell)) return Number(cell);
  const readings = readingsOf(cell);
  const subject = `${label} ${quoted(cell)}`;
  if (SCIENTIFIC.test(cell)) return readScientific(cell, subject);
  if (!readings.length) reject(`${subject} is not a number`);
  const [[firstMark, first], [, second] = readings[0]] = readings;
  if (firstMark === ',' && clues.delimiter !== ';' && clues.marks.has('.'))
    reject(`${subject} has a decimal comma, unlike the file’s other numbers`);
  if (first === second) return first;

  const mark = markFor(cell, clues);
  if (!mark) {
    reject(
      `${subject} is ambiguous: it could be ${first} or ${second}. Write it without a thousands separator and with at most two decimals.`,
    );
  }
  return mark === '.' ? first : second;
}
