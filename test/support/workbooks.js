import { utils, write } from '@e965/xlsx';

// `sheets` is {name: rows}. A cell is a value, or {t, v, z, f}: its type, value, format and formula.
// `merges` are ranges of the first sheet, and `hidden` names sheets.
export function workbookOf(
  sheets,
  { merges = [], hidden = [], date1904, bookType = 'xlsx' } = {},
) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  book.Sheets[book.SheetNames[0]]['!merges'] = merges.map(utils.decode_range);
  book.Workbook = {
    WBProps: { date1904 },
    Sheets: book.SheetNames.map(name => ({
      Hidden: Number(hidden.includes(name)),
    })),
  };
  return write(book, {
    type: 'buffer',
    bookType,
    bookSST: true,
    compression: true,
  });
}
