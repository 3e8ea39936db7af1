// Weekdays, hours and birthdays as offices type them.
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import outlets from '../../domain/records/outlets.js';
import { latinDigits } from '../../domain/values/digits.js';
import { attempt, checked, quoted, reject } from './faults.js';
import { readDate } from './reader/dates.js';
import { tidy } from './reader/text.js';

// "Mon to Wed & Sat" gives [['mon', 'wed'], ['sat']].
const spansOf = (cell, separator) =>
  latinDigits(tidy(cell.replace(/[\r\n]+/g, ',')))
    .toLowerCase()
    .replace(/ ?([-–—]|\bto\b) ?/g, '-')
    .replace(/\band\b/g, ',')
    .split(separator)
    .filter(span => span.trim())
    .map(span => span.trim().split('-'));

const WEEK = 'monday tuesday wednesday thursday friday saturday sunday'.split(
  ' ',
);
const SHORTHAND = [
  [/^(daily|all( days)?|(every|any) ?day)$/i, '1-7'],
  [/^m\W*w\W*f$/i, '1 3 5'],
  [/^t\W*th?\W*s$/i, '2 4 6'],
];

function dayNamed(name) {
  if (/^[1-7]$/.test(name)) return Number(name);
  const [day, other] = WEEK.filter(one =>
    one.startsWith(name.replace(/days$/, 'day')),
  );
  return other ? 0 : WEEK.indexOf(day) + 1;
}

export const weekdays = label => ({
  read: memoize(cell => {
    const text = SHORTHAND.find(([short]) => short.test(cell))?.[1] ?? cell;
    const spans = spansOf(text.replaceAll('.', ' '), /[ ,;/&|]/);
    const days = spans.flatMap(span => {
      const [first, last = first] = span.map(dayNamed);
      // Mon-Wed-Fri is a list.
      if (span.length > 2 || !first || !last) return span.map(dayNamed);
      return range(((last - first + 7) % 7) + 1).map(
        step => ((first - 1 + step) % 7) + 1,
      );
    });
    if (!days.length || days.includes(0))
      reject(
        `${label} ${quoted(cell)} cannot be read. Write them as Mon, Wed or Mon-Fri.`,
      );
    return [...new Set(days)].sort();
  }),
});

const TIME = /^(\d\d?)(?:[:.]?([0-5]\d))? ?(?:([ap])\.?m\.?)?$/;
// With neither am nor pm, a sitting is taken to start within these hours.
const [EARLIEST, LATEST] = ['07:00', '20:59'];

// The times of day that `text` could mean, the earlier first.
function timesMeant(text = '') {
  const [, hour, minutes = '00', half] = text.match(TIME) ?? [];
  if (!hour) return [];
  const at = hours => `${String(hours).padStart(2, '0')}:${minutes}`;
  const [am, pm] = [at(hour % 12), at((hour % 12) + 12)];
  if (hour > 12) return half === 'a' ? [] : [at(hour)];
  if (half) return [half === 'a' ? am : pm];
  if (hour === '12') return [pm];
  return hour[0] === '0' ? [am] : [am, pm];
}

function sittingsMeant([start, end, extra]) {
  if (extra !== undefined) return [];
  const [starts, ends] = [timesMeant(start), timesMeant(end)];
  const sittings = starts
    .filter(from => starts.length === 1 || (EARLIEST <= from && from <= LATEST))
    .map(from => ({ from, to: ends.find(to => to > from) }))
    .filter(({ to }) => to);
  // In "7-9 pm" both times are in the evening.
  return /m/.test(end) ? sittings.slice(-1) : sittings.slice(0, ends.length);
}

export const hours = label => ({
  read: memoize(cell => {
    // A leading zero marks the 24-hour clock, except beside am or pm.
    const text = /[ap]\.?m/i.test(cell)
      ? cell.replace(/(?<![\d:.])0(?=[1-9])/g, '')
      : cell;
    const sittings = spansOf(text, /[,;/&|]/).map(span => {
      const [sitting, other] = sittingsMeant(span);
      if (other)
        reject(
          `${label} ${quoted(cell)} could be morning or evening. Add am or pm.`,
        );
      return (
        sitting ??
        reject(
          `${label} ${quoted(cell)} cannot be read. Write them as 10:00-13:00, 17:00-20:00.`,
        )
      );
    });
    return checked(outlets.fields.visitHours.rule, sittings) ?? undefined;
  }),
});

// A date of birth, or only its day and month.
export const birthday = label => ({
  clue: 'date',
  read(cell, clues, { exact } = {}) {
    const text = String(exact ?? cell);
    if (text.match(/\d+(st|nd|rd|th)?|[a-z]+/gi)?.length !== 2)
      return readDate(text, label, clues).slice(5);
    const date = attempt([], 0, () => readDate(`${text} 2000`, label, clues));
    return (
      date?.slice(5) ??
      reject(
        `${label} ${quoted(cell)} has no clear day and month. Write it as 14 March.`,
      )
    );
  },
});
