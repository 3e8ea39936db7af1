// From a file's bytes to its header and the rows below it, numbered as a spreadsheet shows them.
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { LIMITS } from '../../../domain/values/limits.js';
import { invalid, tooLarge } from '../../errors.js';
import { asHeader, checkHeader } from './header.js';

const DETECTION = {
  includeEncodings: ['utf-8', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1252'],
  maxBytes: LIMITS.uploadBytes,
};
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = { rows: 100, characters: 100_000 };
// How .xlsx and .ods files begin, and how .xls files do.
const WORKBOOKS = ['504b0304', 'd0cf11e0'];
// A spreadsheet obeys this first line, and does not show it.
const DELIMITER_LINE = /^"?sep=."?\n/i;

function textOf(bytes) {
  if (WORKBOOKS.includes(bytes.toString('hex', 0, 4))) {
    throw invalid(
      'This is a workbook, not a CSV file. In your spreadsheet choose Save As, then CSV UTF-8, and upload that file.',
    );
  }
  const { encoding } = chardet.detect(bytes, DETECTION);
  if (!encoding) throw invalid('This is not a text file. Upload a CSV file.');
  const text = iconv.decode(bytes, encoding);
  if (!text.trim()) throw invalid('The file is empty');
  return text.replace(/\r\n?/g, '\n').replace(DELIMITER_LINE, '');
}

// People type a space after the delimiter, which would hide the quote that follows it.
function parse(text, delimiter, options) {
  const quotedCell = new RegExp(
    `(?<=^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`,
    'gm',
  );
  return Papa.parse(
    text.includes(' "') ? text.replace(quotedCell, '$1') : text,
    // Fast mode would split the whole file before the row limit could stop it.
    { delimiter, newline: '\n', fastMode: false, ...options },
  );
}

// The header is the first row that names the most columns, under whichever delimiter does so.
function findHeader(text, upload) {
  const top = text.slice(0, HEADER_WITHIN.characters);
  const candidates = DELIMITERS.flatMap(delimiter =>
    parse(top, delimiter, { preview: HEADER_WITHIN.rows }).data.map(
      (cells, index) => ({
        ...asHeader(cells, upload),
        delimiter,
        row: index + 1,
      }),
    ),
  );
  const whole = candidates.filter(({ missing }) => !missing.length);
  const header = maxBy(whole.length ? whole : candidates, 'score');
  checkHeader(header, upload);
  return header;
}

export function readSheet(bytes, upload) {
  const text = textOf(bytes);
  const header = findHeader(text, upload);
  const rows = [];
  let row = 0;
  parse(text, header.delimiter, {
    step({ data, errors }) {
      row += 1;
      const badQuotes = errors.length > 0;
      if (badQuotes && data.some(cell => cell.includes('\n'))) {
        throw invalid(
          `Row ${row} opens a quotation mark (") that is not closed, so the rows after it cannot be told apart`,
        );
      }
      if (row <= header.row || !data.some(cell => cell.trim())) return;
      if (rows.length === LIMITS.uploadRows) {
        throw tooLarge(
          `The file has more than ${LIMITS.uploadRows.toLocaleString('en')} rows. Split it into several.`,
        );
      }
      rows.push({ row, cells: data.map(cell => cell.trim()), badQuotes });
    },
  });
  return { header, rows };
}
