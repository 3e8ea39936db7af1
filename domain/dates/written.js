// Dates and months as people write them in a spreadsheet, for uploads and for pasting alike.
import { isDate, isMonth } from './dates.js';
import { monthNamed } from './monthNames.js';

const QUANTITY = /\b(target|qty|quantity|units)\b|[()]/gi;
const LONGEST = 50;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
// A time with a zone may lie on another date in the company's, so only its midnight is dropped.
const TIME =
  /[ t](00:00(:00(\.0+)?)? ?(z|[+-]\d\d:?\d\d)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/;

const two = number => String(number).padStart(2, '0');
const fullYear = year =>
  year.length === 2 ? `${year < '70' ? 20 : 19}${year}` : year;
const monthFrom = (year, month) => `${fullYear(year)}-${two(month)}`;
const dateFrom = (year, month, day) => `${monthFrom(year, month)}-${two(day)}`;

// A cell's parts, and their shape: Y is four digits, n one or two, and M a month's name.
export function partsOf(cell) {
  const text = cell
    .slice(0, LONGEST)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)?$/, '$1-$2-$3');
  const parts = text.match(/\d+|[a-z]+|[^-–/.,'’ ]/g) ?? [];
  const shapeOf = part => {
    if (/^\d{4}$/.test(part)) return 'Y';
    if (/^\d\d?$/.test(part)) return 'n';
    return monthNamed(part) ? 'M' : '?';
  };
  return {
    shape: parts.map(shapeOf).join(''),
    parts: parts.map(part => monthNamed(part) || part),
  };
}

// The real dates that a cell could mean, as [order, date] pairs. The order is null where it is plain.
export function readingsOf(cell) {
  const { shape, parts } = partsOf(cell);
  const [a, b, c] = parts;
  const readings = [];
  if (/^Y[nM]n$/.test(shape)) readings.push([null, dateFrom(a, b, c)]);
  if (/^nM[nY]$/.test(shape)) readings.push([null, dateFrom(c, b, a)]);
  if (/^Mn[nY]$/.test(shape)) readings.push([null, dateFrom(c, a, b)]);
  if (/^nn[nY]$/.test(shape)) {
    readings.push(['dayFirst', dateFrom(c, b, a)]);
    // Nobody who puts the month first writes dates with points.
    if (!/^\d+\.\d+\./.test(cell))
      readings.push(['monthFirst', dateFrom(c, a, b)]);
  }
  return readings.filter(([, date]) => isDate(date));
}

// The orders of day and month that the cells prove. Several months, all on the 1st, prove one too.
export function ordersShown(cells, { asMonths }) {
  const all = [...cells].map(readingsOf);
  const proved = all.filter(({ length }) => length === 1);
  const orders = new Set(proved.map(([[order]]) => order).filter(Boolean));
  const open = all.filter(({ length }) => length === 2);
  if (asMonths && !orders.size && open.length > 1) {
    open[0].forEach(([order], index) => {
      if (open.every(readings => readings[index][1].endsWith('-01')))
        orders.add(order);
    });
  }
  return orders;
}

// The one date among `readings`, given the orders that its neighbours prove. Null if there is none.
export function settledDate(readings, orders) {
  if (!readings.length) return null;
  const [[, first], [, second] = readings[0]] = readings;
  if (first === second) return first;
  if (orders.size !== 1) return null;
  return orders.has('dayFirst') ? first : second;
}

// The month of a cell's parts, if they are a month and a year with no day.
export function monthOfParts({ shape, parts: [a, b] }) {
  let month;
  if (/^Y[nM]$/.test(shape)) month = monthFrom(a, b);
  if (/^(M[nY]|nY)$/.test(shape) || (shape === 'nn' && b > 12))
    month = monthFrom(b, a);
  return isMonth(month) ? month : null;
}

// Jun-27 for “Jun-27 Qty”.
export const monthInHeading = text => text.replace(QUANTITY, '').trim();

export const looksLikeMonth = cell =>
  /^(M[nY]?|[nY]M|Yn|nY|nn|[nYM]{3})$/.test(partsOf(cell).shape) &&
  // A financial year, such as 2027-28.
  !/^\d{4}-(1[3-9]|[2-9]\d)$/.test(cell);
