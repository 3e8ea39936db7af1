// The one reader of uploaded files: bytes in, typed rows and row errors out. It needs no database.
import mapKeys from 'lodash/mapKeys.js';
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';
import { looksLikeMonth, ordersShown } from '../../../domain/dates/written.js';
import { LIMITS } from '../../../domain/values/limits.js';
import { invalid, Refusal, tooLarge } from '../../errors.js';
import { attempt, quoted } from '../faults.js';
import { createQuestions } from '../questions.js';
import { openCsv } from './csv.js';
import { readMonth } from './dates.js';
import { checkHeader, findHeader, headingOf } from './header.js';
import { isNumber } from './numbers.js';
import { orRefuse, rowReader } from './readRow.js';
import { describeSource } from './source.js';
import { fold, isBlank, word } from './text.js';

const MOST_FIGURES_ACROSS = 500_000;
const TOTAL = /^(grand |sub[ -]?)?totals? ?:?$/i;
const GROUP_TOTAL = /^totals? | totals?$/i;
const SERIAL_NUMBER = /^((sl|sr|s|serial)(no|num|number)?|no)$/;
const LEAVE_BLANK = { value: '', label: 'Leave blank' };

// Rows are numbered as a spreadsheet shows them.
function rowsBelow(header) {
  const rows = [];
  header.table.eachRow(given => {
    if (given.row <= header.row || !given.cells.some(Boolean)) return;
    if (rows.length === LIMITS.uploadRows) {
      throw tooLarge(
        `The file has more than ${LIMITS.uploadRows.toLocaleString('en')} rows. Split it into several.`,
      );
    }
    rows.push(given);
  });
  return rows;
}

function monthColumns({ months }, { monthsAcross }) {
  const cells = months.map(heading => heading.month);
  const orders = ordersShown(cells, { asMonths: true });
  const seen = new Set();
  return months.map(heading => {
    const key = orRefuse(() =>
      readMonth(heading.month, 'The heading', { orders }),
    );
    if (seen.has(key)) throw invalid(`Two columns are for the month ${key}`);
    seen.add(key);
    const kind = monthsAcross.cell(`Quantity for ${key}`);
    return { key, label: key, places: [heading], across: true, ...kind };
  });
}

function columnsOf(header, upload, questions) {
  const named = Object.entries(header.found).map(([key, places]) => {
    const { label, required } = upload.columns[key];
    const kind = upload.columns[key].cell(label);
    const question = kind.options && {
      topic: key,
      title: `Which ${label.toLowerCase()} does each of these mean?`,
      help: `From the column ${quoted(places[0].name)}. Your answers are remembered.`,
      options: required ? kind.options : [...kind.options, LEAVE_BLANK],
    };
    const ask = item => questions.ask(question, item);
    return { ...upload.columns[key], key, places, ask, ...kind };
  });
  return [...named, ...monthColumns(header, upload)];
}

// What unknown values mean, by column: as remembered, unless the admin now says otherwise.
function meaningsOf({ columns }, { mapping, remembered }) {
  const meanings = { ...remembered?.answers };
  for (const [key, given] of Object.entries(mapping?.answers ?? {})) {
    if (!Object.hasOwn(columns, key)) continue;
    const folded = mapKeys(given, (_, subject) => fold(subject));
    meanings[key] = { ...meanings[key], ...folded };
  }
  return meanings;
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
  columns.length > 0 &&
  columns.every(
    ({ places: [{ index, text }] }) => headingOf(cells[index] ?? '') === text,
  );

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

// A month that is left out of one upload is read again in the next, and a column with no heading
// may hold something else there.
const lastingChoices = ({ chosen, headings }) =>
  omit(
    chosen,
    headings
      .filter(
        ({ id, whole, month }) =>
          !whole || (chosen[id] === null && looksLikeMonth(month)),
      )
      .map(({ id }) => id),
  );

function readRows(header, rows, upload, choices) {
  const { mapping = {} } = choices;
  const answers = meaningsOf(upload, choices);
  const questions = createQuestions(answers);
  const columns = columnsOf(header, upload, questions);
  const readRow = rowReader({ header, rows, columns, upload, mapping });
  const chosenNow = Object.keys(mapping.columns ?? {}).map(word);
  const file = {
    rows: [],
    errors: [],
    passedOver: [],
    ignored: header.unread.map(({ text }) => text).filter(Boolean),
    // Unread columns that hold something, and that the admin has not chosen to leave out of this file.
    overlooked: header.unread
      .filter(
        ({ id, text, index }) =>
          !chosenNow.includes(id) &&
          !SERIAL_NUMBER.test(id) &&
          text !== '#' &&
          rows.some(({ cells }) => cells[index]),
      )
      .map(({ name }) => name),
    keysRead: Object.keys(header.found),
    months: columns.filter(one => one.across).map(one => one.key),
    mapping: {
      headings: header.signature,
      columns: lastingChoices(header),
      answers,
    },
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
  return { ...file, questions: questions.list() };
}

// `choices` are the admin's: {sheet, encoding, mapping, remembered}. Once the headings are found,
// a refusal carries the `source` too, from which the admin can mend it.
export function readFile(bytes, upload, choices = {}, open = openCsv) {
  const opened = open(bytes, choices);
  const header = findHeader(opened.tables, upload, choices);
  const rows = rowsBelow(header);
  const source = {
    ...opened.source,
    ...describeSource(header, rows, upload, choices),
  };
  try {
    if (source.looksLike && !choices.mapping?.confirmed) {
      throw invalid(
        `This looks like a list of ${source.looksLike.label.toLowerCase()}, not of ${upload.label.toLowerCase()}.`,
      );
    }
    checkHeader(header, upload);
    checkFigures(header, rows);
    return { ...readRows(header, rows, upload, choices), source };
  } catch (error) {
    if (error instanceof Refusal) error.details = { source };
    throw error;
  }
}
