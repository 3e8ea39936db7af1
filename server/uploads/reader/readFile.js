// The one reader of uploaded files: bytes in, typed rows and row errors out. It needs no database.
import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { invalid, tooLarge } from '../../errors.js';
import { attempt, quoted, reject } from '../faults.js';
import { ordersShown, readMonth } from './dates.js';
import { headingOf } from './header.js';
import { isNumber, marksShown } from './numbers.js';
import { readSheet } from './sheet.js';
import { isBlank, unescaped } from './text.js';

const MOST_FIGURES_ACROSS = 500_000;
const TOTAL = /^(grand |sub[ -]?)?totals? ?:?$/i;
const GROUP_TOTAL = /^totals? | totals?$/i;

function monthColumns({ months }, { monthsAcross }) {
  const cells = months.map(heading => heading.month);
  const orders = ordersShown(cells, { asMonths: true });
  const seen = new Set();
  return months.map(heading => {
    const faults = [];
    const key = attempt(faults, 0, () =>
      readMonth(heading.month, 'The heading', { orders }),
    );
    if (!key) throw invalid(faults[0].message);
    if (seen.has(key)) throw invalid(`Two columns are for the month ${key}`);
    seen.add(key);
    const kind = monthsAcross.cell(`Quantity for ${key}`);
    return { key, label: key, places: [heading], across: true, ...kind };
  });
}

function columnsOf(header, upload) {
  const named = Object.entries(header.found).map(([key, places]) => {
    const column = upload.columns[key];
    return { ...column, key, places, ...column.cell(column.label) };
  });
  return [...named, ...monthColumns(header, upload)];
}

// One `12,5` or `25/04/2027` settles how the file's other numbers or dates are meant.
function cluesOf(rows, columns, { delimiter }) {
  const clues = { delimiter, marks: new Set(), orders: new Set() };
  for (const { clue, numeric, places } of columns.filter(one => one.clue)) {
    const cells = new Set(
      places.flatMap(({ index }) =>
        rows.map(row => unescaped(row.cells[index] ?? '')),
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

// A total has a label and figures and no more. A product may be called Total, so it must also
// lack something that a real row has, or close the file.
function isTotal(cells, columns, isLast) {
  const label = cells.find(cell => TOTAL.test(cell) || GROUP_TOTAL.test(cell));
  if (!label) return false;
  const read = columns.map(({ places }) => cells[places[0].index] ?? '');
  if (!read.every(cell => cell === label || isBlank(cell) || isNumber(cell)))
    return false;
  const incomplete = columns.some(
    ({ required, numeric }, at) => required && !numeric && isBlank(read[at]),
  );
  return TOTAL.test(label)
    ? incomplete || isLast
    : incomplete && columns.some(({ key, across }) => across || key === 'qty');
}

const repeatsHeader = (cells, columns) =>
  columns.every(
    ({ places: [{ index, text }] }) => headingOf(cells[index] ?? '') === text,
  );

function readCell(cells, { label, places, read }, clues) {
  let value;
  for (const { index, text } of places) {
    const cell = cells[index] ?? '';
    const next = isBlank(cell) ? value : read(unescaped(cell), clues);
    if (value !== undefined && next !== value) {
      reject(
        `The columns ${quoted(places[0].text)} and ${quoted(text)} both give ${quoted(label)}, and they differ. Remove one.`,
      );
    }
    value = next;
  }
  return value;
}

function rowReader(header, rows, columns, upload) {
  const clues = cluesOf(rows, columns, header);
  const width = header.cells.length;
  const widths = Object.entries(countBy(rows, row => row.cells.length));
  const usualWidth = Number(maxBy(widths, 1)?.[0]);
  const required = header.required
    .map(key => ({ key, ...upload.columns[key] }))
    .filter(column => !column.mayBeBlank);

  return ({ cells, badQuotes }) => {
    if (badQuotes) reject('A quotation mark (") is out of place');
    const spills =
      cells.length > width &&
      (cells.length !== usualWidth || cells.slice(width).some(Boolean));
    if (spills) {
      reject(
        `The row has more cells than there are headings. A value that contains ${quoted(header.delimiter)} needs quotation marks around it.`,
      );
    }
    const values = header.months.length ? { months: {} } : {};
    for (const column of columns) {
      const value = readCell(cells, column, clues);
      if (value !== undefined)
        (column.across ? values.months : values)[column.key] = value;
    }
    const lacking = required.find(
      ({ key, or }) => !(key in values) && !(or in values),
    );
    return lacking ? reject(`${lacking.label} is missing`) : values;
  };
}

// With months across, a row is many records, so the limit on rows does not bound the work.
function checkFigures({ months }, rows) {
  const figures = sumBy(months, ({ index }) =>
    sumBy(rows, ({ cells }) => (cells[index] ? 1 : 0)),
  );
  if (figures > MOST_FIGURES_ACROSS) {
    throw tooLarge(
      `The file has more than ${MOST_FIGURES_ACROSS.toLocaleString('en')} figures under its months. Split it into several.`,
    );
  }
}

export function readFile(bytes, upload) {
  const { header, rows } = readSheet(bytes, upload);
  checkFigures(header, rows);
  const columns = columnsOf(header, upload);
  const readRow = rowReader(header, rows, columns, upload);
  const file = {
    rows: [],
    errors: [],
    passedOver: [],
    ignored: header.ignored,
    months: columns.filter(one => one.across).map(one => one.key),
  };
  for (const given of rows) {
    const { row, cells } = given;
    if (
      repeatsHeader(cells, columns) ||
      isTotal(cells, columns, given === rows.at(-1)) ||
      cells.every(isBlank)
    ) {
      file.passedOver.push(row);
    } else {
      const values = attempt(file.errors, row, () => readRow(given));
      if (values) file.rows.push({ row, values });
    }
  }
  return file;
}
