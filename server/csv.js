import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';

const OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { boolean: value => (value ? 'Yes' : 'No') },
};

// Compressing and sending each row by itself costs far more than writing it.
const ROWS_A_CHUNK = 1_000;

async function* chunksOf(columns, rows) {
  // Without the mark, Excel reads the file in the machine's own code page.
  yield stringify([], { ...OPTIONS, columns, bom: true, header: true });
  const waiting = [];
  const written = () => stringify(waiting.splice(0), { ...OPTIONS, columns });
  for await (const row of rows)
    if (waiting.push(row) === ROWS_A_CHUNK) yield written();
  if (waiting.length) yield written();
}

// `columns` are [{key, label}], and `rows` is any iterable of objects, async or not.
// Pass figures as numbers: text such as "-5" is kept as text.
export const csvStream = (columns, rows) =>
  Readable.from(
    chunksOf(
      columns.map(({ key, label }) => ({ key, header: label ?? key })),
      rows,
    ),
    { objectMode: false },
  );

export const asDownload = (reply, fileName, type) =>
  reply
    .type(type)
    .header(
      'content-disposition',
      `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`,
    );

// Streams a download; return its result from the handler.
export function sendCsv(reply, { fileName, columns, rows }) {
  asDownload(reply, fileName, 'text/csv; charset=utf-8');
  return csvStream(columns, rows);
}
