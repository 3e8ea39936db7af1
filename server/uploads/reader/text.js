import { plainLetters } from '../../../domain/values/search.js';

const BLANK = /^([-–—]*|nil|null|n\/?a|n\.a\.)$/i;
// The apostrophe that keeps a formula or a number as text in a spreadsheet.
const ESCAPE = /^'(?=[=+\-@\t\r＝＋－＠]|\d+$)/;
const TEXT_FORMULA = /^="([^"]*)"$/;

// Stands for a workbook's formula that was saved without its result.
export const NO_RESULT = '#NO RESULT';

export const isBlank = cell => BLANK.test(cell);

export const unescaped = cell =>
  cell[0] === "'" || cell[0] === '='
    ? cell.replace(ESCAPE, '').replace(TEXT_FORMULA, '$1').trim()
    : cell;

// Most text is plain ASCII, which can skip the slower steps.
const PLAIN = /^[ -~]*$/;

const normalized = text =>
  text.normalize().replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '');

export const tidy = text =>
  PLAIN.test(text) && !text.includes('  ')
    ? text.trim()
    : normalized(text).replace(/\s+/g, ' ').trim();

const straightened = text =>
  plainLetters(text.replace(/[‘’´]/g, "'"))
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-');

// Names are the same when they differ only in spacing, a closing full stop or the shape of their letters,
// quotes and dashes.
export const fold = text =>
  (PLAIN.test(text) ? text : straightened(text))
    .toLowerCase()
    .replace(/\s+|\.\s*$/g, '');

// For headings and fixed choices, in which punctuation means nothing either.
export const word = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
