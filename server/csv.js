import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';

const OPTIONS = {
  // Without the mark, Excel reads the file in the machine's own code page.
  bom: true,
  header: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { boolean: value => (value ? 'Yes' : 'No') },
};

// `columns` are [{key, label}], and `rows` is any iterable of objects, async or not.
// Pass figures as numbers: text such as "-5" is kept as text.
export function csvStream(columns, rows) {
  const csv = stringify({
    ...OPTIONS,
    columns: columns.map(({ key, label }) => ({ key, header: label ?? key })),
  });
  // A failure destroys the stream, so its reader hears of it.
  return pipeline(Readable.from(rows), csv, () => {});
}

export const asCsvDownload = (reply, fileName) =>
  reply
    .type('text/csv; charset=utf-8')
    .header(
      'content-disposition',
      `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`,
    );

// Streams a download; return its result from the handler.
export function sendCsv(reply, { fileName, columns, rows }) {
  asCsvDownload(reply, fileName);
  return csvStream(columns, rows);
}
