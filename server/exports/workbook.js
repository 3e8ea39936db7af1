import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { writeXlsxStream } from 'hucre/xlsx';
import lowerCase from 'lodash/lowerCase.js';
import upperFirst from 'lodash/upperFirst.js';
import { dateIn, monthStart, timeIn } from '../../domain/dates/dates.js';

const ROWS_A_TURN = 50;
const MINUTES_A_DAY = 24 * 60;

// A workbook reads _x0041_ as "A" unless its underscore is escaped, and XML forbids U+FFFE and U+FFFF.
const escaped = text =>
  text.replace(
    /_(?=x[\da-f]{4}_)|[\ufffe\uffff]/gi,
    found =>
      `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

// A workbook's dates have no time zone, and the library writes a Date's UTC fields.
const wallClock = (date, time = '00:00') => new Date(`${date}T${time}Z`);

const TYPES = {
  text: { width: 24, cell: value => escaped(String(value)) },
  id: { width: 38, cell: String },
  state: { width: 14, cell: value => upperFirst(lowerCase(value)) },
  flag: { width: 8, cell: value => (value ? 'Yes' : 'No') },
  number: { width: 12, cell: Number },
  money: { width: 18, numFmt: '#,##0.00', cell: Number },
  average: { width: 10, numFmt: '0.00', cell: Number },
  // Dividing by 100 would store 66.7% as 0.6670000000000001.
  percent: { width: 10, numFmt: '0.0%', cell: value => Number(`${value}e-2`) },
  date: { width: 13, numFmt: 'd mmm yyyy', cell: value => wallClock(value) },
  month: {
    width: 11,
    numFmt: 'mmm yyyy',
    cell: value => wallClock(monthStart(value)),
  },
  time: {
    width: 8,
    numFmt: 'hh:mm',
    cell(value) {
      const [hours, minutes] = value.split(':').map(Number);
      return (hours * 60 + minutes) / MINUTES_A_DAY;
    },
  },
  instant: {
    width: 19,
    numFmt: 'd mmm yyyy hh:mm',
    cell: (value, timeZone) =>
      wallClock(dateIn(value, timeZone), timeIn(value, timeZone)),
  },
};

async function* sheetRows(top, columns, rows, timeZone) {
  yield* top;
  let written = 0;
  for await (const row of rows) {
    yield columns.map(({ key, cell }) =>
      (row[key] ?? '') === '' ? null : cell(row[key], timeZone),
    );
    // Lets other requests run, and the compressor keep up.
    if (++written % ROWS_A_TURN === 0) await setImmediate();
  }
}

// One sheet with a frozen header, under the lines of `about` if there are any.
// `columns` are [{key, label, type}], and `rows` is any iterable of objects, async or not.
export function workbookStream({ title, about = [], columns, rows, timeZone }) {
  const typed = columns.map(({ key, label = key, type }) => ({
    key,
    label,
    ...(TYPES[type] ?? TYPES.text),
  }));
  // The blank row lets a spreadsheet find the table by itself, for a filter or a pivot table.
  const top = [
    ...about.map(line => [escaped(line)]),
    ...(about.length ? [[]] : []),
    typed.map(({ label }) => escaped(label)),
  ];
  return Readable.fromWeb(
    writeXlsxStream(sheetRows(top, typed, rows, timeZone), {
      name: title,
      freezePane: { rows: top.length, columns: 1 },
      columns: typed.map(({ label, width, numFmt }) => ({
        numFmt,
        width: Math.max(width, label.length + 2),
      })),
    }),
  );
}
