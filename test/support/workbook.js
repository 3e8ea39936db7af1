// Reads a workbook with a library other than the one that wrote it.
import * as XLSX from '@e965/xlsx';

export function readWorkbook(bytes) {
  const book = XLSX.read(bytes, { bookFiles: true });
  const sheet = book.Sheets[book.SheetNames[0]];
  const rows = raw => XLSX.utils.sheet_to_json(sheet, { header: 1, raw });
  return {
    values: rows(true),
    shown: rows(false),
    xml: Buffer.from(book.files['xl/worksheets/sheet1.xml'].content).toString(),
  };
}
