// Opens a workbook as tables of text, one for each sheet. Beside its `cells`, a row has the `exact`
// numbers and dates that their text would leave in doubt, and the cells `merged` into it from above.
import { read, SSF } from '@e965/xlsx';
import memoize from 'lodash/memoize.js';
import { invalid, tooLarge } from '../../errors.js';
import { quoted } from '../faults.js';
import { unreadableWorkbook } from './archive.js';
import { MOST_COLUMNS } from './header.js';
import { NO_RESULT } from './text.js';

const OPTIONS = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  sheetStubs: true,
};
const ERRORS = {
  0: '#NULL!',
  7: '#DIV/0!',
  23: '#REF!',
  29: '#NAME?',
  36: '#NUM!',
  42: '#N/A',
};

const kindOfFormat = memoize((format = '') => {
  const codes = format.replace(/"[^"]*"|\[[^\]]*\]|\\/g, '');
  if (SSF.is_date(format)) {
    if (/y/i.test(codes)) return 'date';
    return /d|mmm/i.test(codes) ? 'dateWithoutYear' : 'time';
  }
  return /^0[0 -]+$|%/.test(codes) ? 'asShown' : 'number';
});

// Gives [text, exact].
function readNumber({ v: value, z: format }, calendar) {
  const shown = pattern => SSF.format(pattern, value, calendar) || '###';
  switch (kindOfFormat(format)) {
    case 'date':
      return [shown('yyyy-mm-dd')];
    // A typed Apr-27 is stored as the 27th of April this year, which a month column must not believe.
    case 'dateWithoutYear':
      return [shown('d-mmm'), shown('yyyy-mm-dd')];
    case 'time':
      return [shown('hh:mm')];
    case 'asShown':
      return [shown(format)];
    default: {
      // A spreadsheet keeps 15 digits. Any more are noise, or the lost end of a long code.
      if (Math.abs(value) >= 1e15) return [value.toExponential(5)];
      if (Number.isInteger(value)) return [String(value)];
      const number = Number(value.toPrecision(15));
      return [String(number), number];
    }
  }
}

function readCell(cell, calendar) {
  if (cell.t === 'z' || cell.v === undefined || Number.isNaN(cell.v))
    return [cell.f ? NO_RESULT : ''];
  if (cell.t === 'e') return [ERRORS[cell.v] ?? '#VALUE!'];
  return cell.t === 'n' ? readNumber(cell, calendar) : [String(cell.v).trim()];
}

// A cell merged down several rows belongs to each of them.
function fillMerged(grid, merges = []) {
  for (const { s: first, e: last } of merges) {
    const cell = grid[first.r]?.[first.c];
    if (!cell) continue;
    const copy = { ...cell, merged: true };
    const end = Math.min(last.r, grid.length - 1);
    for (let at = first.r + 1; at <= end; at += 1) {
      if (grid[at]?.[first.c]?.merged) break;
      if (grid[at]) grid[at][first.c] = copy;
    }
  }
}

function rowOf(stored, calendar) {
  const row = { cells: [] };
  let hasOwnCell = false;
  // Rows are sparse, and may have one cell in the last of 16,384 columns.
  for (const key in stored) {
    const at = Number(key);
    const [text, exact] = readCell(stored[at], calendar);
    if (!text) continue;
    if (at >= MOST_COLUMNS)
      throw tooLarge(`The workbook has more than ${MOST_COLUMNS} columns`);
    while (row.cells.length < at) row.cells.push('');
    row.cells.push(text);
    if (exact !== undefined) (row.exact ??= {})[at] = exact;
    if (stored[at].merged) (row.merged ??= {})[at] = true;
    else hasOwnCell = true;
  }
  return hasOwnCell ? row : { cells: [] };
}

function tableOf(book, sheet) {
  const { '!data': grid = [], '!merges': merges } = book.Sheets[sheet];
  const calendar = { date1904: book.Workbook?.WBProps?.date1904 };
  fillMerged(grid, merges);
  return {
    sheet,
    top: count =>
      Array.from(grid.slice(0, count), stored => rowOf(stored, calendar).cells),
    eachRow: visit =>
      grid.forEach((stored, at) =>
        visit({ row: at + 1, ...rowOf(stored, calendar) }),
      ),
  };
}

function bookOf(bytes) {
  let book;
  try {
    book = read(bytes, OPTIONS);
  } catch {
    throw unreadableWorkbook();
  }
  // The library leaves out a sheet that it cannot read.
  if (book.SheetNames.some(name => !book.Sheets[name]))
    throw unreadableWorkbook();
  return book;
}

export function openWorkbook(bytes, { sheet }) {
  const book = bookOf(bytes);
  const sheets = book.SheetNames.filter(
    (name, at) =>
      book.Sheets[name]['!ref'] && !book.Workbook?.Sheets?.[at]?.Hidden,
  );
  if (sheet && !sheets.includes(sheet)) {
    throw invalid(
      `The workbook has no sheet ${quoted(sheet)}. It has ${sheets.map(quoted).join(', ')}.`,
      { source: { sheets } },
    );
  }
  return {
    source: { sheets },
    tables: (sheet ? [sheet] : sheets).map(name => tableOf(book, name)),
  };
}
