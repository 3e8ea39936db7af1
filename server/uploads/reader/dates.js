import { monthOf } from '../../../domain/dates/dates.js';
import {
  monthOfParts,
  partsOf,
  readingsOf,
  settledDate,
} from '../../../domain/dates/written.js';
import { quoted, reject } from '../faults.js';

function chooseDate(cell, label, { orders }, wanted) {
  const subject = `${label} ${quoted(cell)}`;
  const readings = readingsOf(cell);
  if (!readings.length) {
    reject(
      /^\d{5}(\.\d+)?$/.test(cell)
        ? `${subject} was saved as a number by the spreadsheet. Write it as ${wanted}.`
        : `${subject} cannot be read. Write it as ${wanted}.`,
    );
  }
  return (
    settledDate(readings, orders) ??
    reject(
      `${subject} is ambiguous: it could be ${readings.map(([, date]) => date).join(' or ')}. Write it as ${wanted}.`,
    )
  );
}

export const readDate = (cell, label, clues) =>
  chooseDate(cell, label, clues, 'yyyy-mm-dd');

export function readMonth(cell, label, clues) {
  const parts = partsOf(cell);
  // A spreadsheet takes a typed Apr-27 for the 27th of April, and saves that as 27-Apr.
  if (parts.shape === 'M' || parts.shape === 'nM')
    reject(`${label} ${quoted(cell)} has no clear year. Write it as yyyy-mm.`);
  return (
    monthOfParts(parts) ?? monthOf(chooseDate(cell, label, clues, 'yyyy-mm'))
  );
}
