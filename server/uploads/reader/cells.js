// The kinds of cell. Each makes, from its column's label, a `read(cell, clues, {exact, ask})` for
// cells that are not blank. `clue` says what such cells tell about the way that the file writes
// numbers or dates, and `exact` is the number or date that a workbook stores.
import memoize from 'lodash/memoize.js';
import round from 'lodash/round.js';
import * as field from '../../../domain/values/fields.js';
import { LIMITS } from '../../../domain/values/limits.js';
import { fromMinor, toMinor } from '../../../domain/values/money.js';
import { checked, quoted, reject } from '../faults.js';
import { readDate, readMonth } from './dates.js';
import { readNumber, SCIENTIFIC } from './numbers.js';
import { tidy, word } from './text.js';

// A lost character, UTF-8 once opened as Windows-1252, or a control character other than white space.
const DAMAGED = /\uFFFD|Ã[¡-¿]|â€|à[¤¥]|[^\P{Cc}\s]/u;

function textReader(label, max) {
  const schema = field.text(label, max);
  return cell => {
    if (DAMAGED.test(cell))
      reject(`${label} has a damaged character. Save the file as CSV UTF-8.`);
    return checked(schema, cell) || undefined;
  };
}

export const text = label => {
  const read = textReader(label, LIMITS.nameLength);
  return {
    read: cell =>
      /[\p{L}\p{N}]/u.test(cell)
        ? read(tidy(cell))
        : reject(`${label} ${quoted(cell)} has no letter or digit`),
  };
};

export const paragraph = label => ({
  read: textReader(label, LIMITS.noteLength),
});

// A phone or a code: text that a spreadsheet may have taken for a number.
export const digits =
  (max = LIMITS.nameLength) =>
  label => {
    const read = textReader(label, max);
    return {
      read: cell =>
        SCIENTIFIC.test(cell)
          ? reject(
              `${label} ${quoted(cell)} lost its digits in the spreadsheet. Format the column as text and enter it again.`,
            )
          : read(tidy(cell).replace(/^(\d{7,})\.0+$/, '$1')),
    };
  };

// The name or code of a stored record. It is looked up as it stands, since a code may be NA or 1E+5.
export const reference = label => {
  const read = textReader(label, LIMITS.noteLength);
  return { verbatim: true, read: cell => read(tidy(cell)) };
};

export const whole = (min, max) => label => {
  const schema = field.whole(label, min, max);
  return {
    clue: 'whole',
    numeric: true,
    read: (cell, clues, { exact } = {}) =>
      checked(schema, exact ?? readNumber(cell, label, clues)),
  };
};

export const decimal = (min, max) => label => {
  const schema = field.decimal(label, min, max);
  return {
    clue: 'decimal',
    numeric: true,
    read(cell, clues, { exact } = {}) {
      // A formula's result has more decimals than the sheet shows.
      const number = exact ? round(exact, 2) : readNumber(cell, label, clues);
      return fromMinor(toMinor(checked(schema, number)));
    },
  };
};

export const date = label => ({
  clue: 'date',
  read: (cell, clues, { exact } = {}) =>
    readDate(String(exact ?? cell), label, clues),
});

export const month = label => ({
  clue: 'month',
  read: (cell, clues) => readMonth(cell, label, clues),
});

// `choices` lists each value with its spellings, the usual one first. A plus sign counts: A+ is not A.
export const choice = choices => label => {
  const keyOf = cell => word(cell.replaceAll('+', 'plus'));
  const values = new Map(
    choices.flatMap(([value, spellings]) =>
      spellings.split(', ').map(spelling => [keyOf(spelling), value]),
    ),
  );
  const valueOf = memoize(cell => values.get(keyOf(cell)));
  const options = choices.map(([value, spellings]) => ({
    value,
    label: spellings.split(', ')[0],
  }));
  const usual = options.map(option => option.label).join(', ');
  return {
    options,
    read(cell, clues, { ask } = {}) {
      const known = valueOf(cell);
      if (known !== undefined) return known;
      const message = `${label} ${quoted(cell)} must be one of ${usual}`;
      if (!ask || cell.length > LIMITS.nameLength) reject(message);
      const answer = ask({ subject: tidy(cell), message });
      return answer === '' ? undefined : answer;
    },
  };
};
