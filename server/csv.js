import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';

const OPTIONS = {
  // Without the mark, Excel reads the file in the machine's own code page.
  bom: true,
  header: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: {
    number: value => ({ value: String(value), escape_formulas: false }),
    boolean: value => (value ? 'Yes' : 'No'),
  },
};

// Streams a download; return its result from the handler. `columns` are [{key, label}], and `rows` is
// any iterable of objects, async or not. Pass figures as numbers: text such as "-5" is kept as text.
export function sendCsv(reply, { fileName, columns, rows }) {
  const csv = stringify({
    ...OPTIONS,
    columns: columns.map(({ key, label }) => ({ key, header: label ?? key })),
  });
  reply
    .type('text/csv; charset=utf-8')
    .header(
      'content-disposition',
      `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`,
    );
  // A failure destroys the stream, which Fastify reports and answers by cutting the download.
  return pipeline(Readable.from(rows), csv, () => {});
}
