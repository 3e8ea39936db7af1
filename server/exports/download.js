import { LIMITS } from '../../domain/values/limits.js';
import { XLSX_TYPE } from '../../domain/values/mediaTypes.js';
import { asDownload, sendCsv } from '../csv.js';
import { invalid } from '../errors.js';
import { workbookStream } from './workbook.js';

export function requireRowsFit(format, count) {
  if (format === 'xlsx' && count > LIMITS.workbookRows)
    throw invalid(
      `A workbook holds at most ${LIMITS.workbookRows.toLocaleString('en')} rows. Narrow the filters, or export as CSV`,
    );
}

// Streams `table` as `name`.csv or `name`.xlsx; return the result from the handler.
export function sendExport(reply, { format, name, ...table }) {
  const fileName = `${name}.${format}`;
  if (format === 'csv') return sendCsv(reply, { fileName, ...table });
  asDownload(reply, fileName, XLSX_TYPE);
  return workbookStream(table);
}
