// From a row's cells to its typed values.
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import { ordersShown } from '../../../domain/dates/written.js';
import { invalid } from '../../errors.js';
import { attempt, quoted, reject } from '../faults.js';
import { marksShown } from './numbers.js';
import { isBlank, NO_RESULT, unescaped } from './text.js';

const SHEET_ERROR = /^(#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)|#{3,})$/;
const ADDED_UP = ['qty', 'value'];

// For what concerns the whole file, where a fault refuses it.
export function orRefuse(work) {
  const faults = [];
  const result = attempt(faults, 0, work);
  if (faults.length) throw invalid(faults[0].message);
  return result;
}

// One `12,5` or `25/04/2027` settles how the file's other numbers or dates are meant.
function cluesOf(rows, columns, delimiter) {
  const clues = { delimiter, marks: new Set(), orders: new Set() };
  for (const { clue, numeric, places } of columns.filter(one => one.clue)) {
    const cells = new Set(
      places.flatMap(({ index }) =>
        rows.map(row =>
          row.exact?.[index] ? '' : unescaped(row.cells[index] ?? ''),
        ),
      ),
    );
    if (numeric) {
      const how = { whole: clue === 'whole', delimiter };
      for (const cell of cells)
        marksShown(cell, how).forEach(mark => clues.marks.add(mark));
    } else {
      const orders = ordersShown(cells, { asMonths: clue === 'month' });
      orders.forEach(order => clues.orders.add(order));
    }
  }
  return clues;
}

function readPlace({ cells, exact, merged }, index, column, clues) {
  const { key, label, across, verbatim, ask } = column;
  const cell = cells[index] ?? '';
  if (verbatim ? !cell : isBlank(cell)) return undefined;
  if (cell === NO_RESULT)
    reject(
      `${label} is a formula with no stored result. Open the workbook in a spreadsheet and save it.`,
    );
  if (SHEET_ERROR.test(cell))
    reject(`${label} is the spreadsheet error ${quoted(cell)}`);
  if (merged?.[index] && (across || ADDED_UP.includes(key)))
    reject(`${label} is merged with the row above. Give each row its own.`);
  return column.read(unescaped(cell), clues, { exact: exact?.[index], ask });
}

function readCell(row, column, clues) {
  const { label, places } = column;
  let value;
  for (const { index, name } of places) {
    const next = readPlace(row, index, column, clues) ?? value;
    if (value !== undefined && next !== value) {
      reject(
        `The columns ${quoted(places[0].name)} and ${quoted(name)} both give ${quoted(label)}, and they differ. Leave one out.`,
      );
    }
    value = next;
  }
  return value;
}

// A Name column beside Surname may already hold the whole name.
function withPart(name, part) {
  if (!name) return part;
  const spaced = text => ` ${text.toLowerCase().replace(/[.,]/g, ' ').trim()} `;
  const holdsIt = name !== part && spaced(name).includes(spaced(part));
  return holdsIt ? name : `${name} ${part}`;
}

function wholeFileValues(given = {}, { columns }) {
  const clues = { marks: new Set(), orders: new Set() };
  return Object.fromEntries(
    Object.entries(given).map(([key, text]) => {
      const { cell, label } = columns[key];
      return [key, orRefuse(() => cell(label).read(text, clues))];
    }),
  );
}

export function rowReader({ header, rows, columns, upload, mapping }) {
  const { delimiter } = header.table;
  const clues = cluesOf(rows, columns, delimiter);
  const width = header.cells.length;
  const widths = Object.entries(countBy(rows, row => row.cells.length));
  const usualWidth = Number(maxBy(widths, 1)?.[0]);
  const required = header.required
    .map(key => ({ key, ...upload.columns[key] }))
    .filter(column => !column.mayBeBlank);
  const forEveryRow = wholeFileValues(mapping.values, upload);
  const parts = columns
    .filter(column => column.partOf)
    .map(({ key, partOf }) => {
      const { cell, label } = upload.columns[partOf];
      return { key, partOf, read: cell(label).read };
    });

  return row => {
    const { cells, badQuotes } = row;
    if (badQuotes) reject('A quotation mark (") is out of place');
    const spills =
      delimiter &&
      cells.length > width &&
      (cells.length !== usualWidth || cells.slice(width).some(Boolean));
    if (spills) {
      reject(
        `The row has more cells than there are headings. A value that contains ${quoted(delimiter)} needs quotation marks around it.`,
      );
    }
    const values = { ...forEveryRow };
    if (header.months.length) values.months = {};
    for (const column of columns) {
      const value = readCell(row, column, clues);
      if (value !== undefined)
        (column.across ? values.months : values)[column.key] = value;
    }
    for (const { key, partOf, read } of parts) {
      if (key in values)
        values[partOf] = read(withPart(values[partOf], values[key]));
      delete values[key];
    }
    const lacking = required.find(
      ({ key, or }) => !(key in values) && !(or in values),
    );
    return lacking ? reject(`${lacking.label} is missing`) : values;
  };
}
