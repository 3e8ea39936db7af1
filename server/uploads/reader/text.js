const BLANK = /^([-–—]*|nil|null|n\/?a|n\.a\.)$/i;
// The apostrophe that keeps a formula or a number as text in a spreadsheet.
const ESCAPE = /^'(?=[=+\-@\t\r＝＋－＠]|\d+$)/;
const TEXT_FORMULA = /^="([^"]*)"$/;

export const isBlank = cell => BLANK.test(cell);

export const unescaped = cell =>
  cell.replace(ESCAPE, '').replace(TEXT_FORMULA, '$1').trim();

export const tidy = text =>
  text
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

// Names are the same when they differ only in case, spacing or the shape of quotes and dashes.
export const fold = text =>
  tidy(text)
    .toLowerCase()
    .replaceAll(' ', '')
    .replace(/[‘’´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-');

// For headings and fixed choices, in which punctuation means nothing either.
export const word = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
