// Opens a text file as tables, one for each delimiter that it might have.
import Papa from 'papaparse';
import { invalid } from '../../errors.js';
import { decode } from './encoding.js';

const DELIMITERS = [',', ';', '\t', '|'];
const TOP_CHARACTERS = 100_000;
// A spreadsheet obeys this first line, and does not show it.
const DELIMITER_LINE = /^"?sep=."?\n/i;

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

const tableOf = (text, delimiter) => ({
  delimiter,
  top: count =>
    parse(text.slice(0, TOP_CHARACTERS), delimiter, { preview: count }).data,
  eachRow(visit) {
    let row = 0;
    parse(text, delimiter, {
      step({ data, errors }) {
        row += 1;
        const badQuotes = errors.length > 0;
        if (badQuotes && data.some(cell => cell.includes('\n'))) {
          throw invalid(
            `Row ${row} opens a quotation mark (") that is not closed, so the rows after it cannot be told apart`,
          );
        }
        visit({ row, cells: data.map(cell => cell.trim()), badQuotes });
      },
    });
  },
});

export function openCsv(bytes, { encoding }) {
  const { text, ...source } = decode(bytes, encoding);
  const lines = text.replace(/\r\n?/g, '\n').replace(DELIMITER_LINE, '');
  return {
    source,
    tables: DELIMITERS.map(delimiter => tableOf(lines, delimiter)),
  };
}
