// Dates are 'yyyy-mm-dd' and months 'yyyy-mm', so they sort and compare as text.
// Instants are milliseconds or ISO strings, and become dates only through the company's zone.
const DAY_MS = 86_400_000;
const QUARTER_HOUR_MS = 900_000;
const CACHED = 20_000;

const isoOf = ms => new Date(ms).toISOString();

// Reading and writing a date is slow, and the same few come up again and again.
const [read, written] = [new Map(), new Map()];
function midnight(date) {
  if (!read.has(date)) {
    if (read.size > CACHED) read.clear();
    read.set(date, Date.parse(`${date}T00:00:00Z`));
  }
  return read.get(date);
}
function dateAt(ms) {
  const day = Math.floor(ms / DAY_MS);
  if (!written.has(day)) written.set(day, isoOf(ms).slice(0, 10));
  return written.get(day);
}

export const millis = instant =>
  typeof instant === 'number' ? instant : Date.parse(instant);

export const isMonth = text => /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(text);
export const isDate = text =>
  /^\d{4}-\d\d-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  isMonth(monthOf(text)) &&
  addDays(text, 0) === text;

export const addDays = (date, days) => dateAt(midnight(date) + days * DAY_MS);
export const daysBetween = (from, to) =>
  (midnight(to) - midnight(from)) / DAY_MS;
// 1 is Monday and 7 is Sunday.
export const weekdayOf = date => new Date(midnight(date)).getUTCDay() || 7;

export const monthOf = date => date.slice(0, 7);
export const monthStart = month => `${month}-01`;
export const monthEnd = month => addDays(monthStart(addMonths(month, 1)), -1);
export const addMonths = (month, months) =>
  isoOf(Date.UTC(+month.slice(0, 4), +month.slice(5, 7) - 1 + months)).slice(
    0,
    7,
  );

// Ranges include both ends.
export const dateRange = (from, to) =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, day) =>
    addDays(from, day),
  );
export const datesOfMonth = month =>
  dateRange(monthStart(month), monthEnd(month));

export function monthRange(from, to) {
  const months = [];
  for (let month = from; month <= to; month = addMonths(month, 1))
    months.push(month);
  return months;
}

// The first month of the company's year that holds `month`.
export const yearStartOf = (month, yearStartMonth) =>
  addMonths(month, -((+month.slice(5) - yearStartMonth + 12) % 12));

const zones = new Map();

function zoneOf(timeZone) {
  if (!zones.has(timeZone)) {
    const numeric = 'numeric';
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
    });
    zones.set(timeZone, { format, offsets: new Map() });
  }
  return zones.get(timeZone);
}

// Intl is slow, and offsets only change on a quarter hour.
function offsetAt(ms, timeZone) {
  const { format, offsets } = zoneOf(timeZone);
  const quarter = Math.floor(ms / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  if (!offsets.has(quarter)) {
    if (offsets.size > CACHED) offsets.clear();
    const [month, day, year, hour, minute] = format
      .format(quarter)
      .match(/\d+/g)
      .map(Number);
    offsets.set(
      quarter,
      Date.UTC(year, month - 1, day, hour % 24, minute) - quarter,
    );
  }
  return offsets.get(quarter);
}

const wallClock = (ms, timeZone) => ms + offsetAt(ms, timeZone);

export const dateIn = (instant, timeZone) =>
  dateAt(wallClock(millis(instant), timeZone));
export const timeIn = (instant, timeZone) =>
  isoOf(wallClock(millis(instant), timeZone)).slice(11, 16);

// The ISO instant at which clocks in the zone show `time` ('HH:mm') on `date`.
export function instantAt(date, time, timeZone) {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const first = wall - offsetAt(wall, timeZone);
  const second = wall - offsetAt(first, timeZone);
  // A time that the clocks skipped becomes the one just after the jump.
  return isoOf(
    second + offsetAt(second, timeZone) === wall
      ? second
      : Math.max(first, second),
  );
}
