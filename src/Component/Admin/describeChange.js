// An entry of the audit log in words.
import lowerCase from 'lodash/lowerCase.js';
import upperFirst from 'lodash/upperFirst.js';
import { isDate, isMonth } from '../../../domain/dates/dates.js';
import { monthName, weekdayName } from '../../Core/format.js';
import { fileSize } from '../Detailing/words';

const IS_ID = /^[\da-f-]{36}$/;
const DONE = {
  add: 'added',
  create: 'added',
  save: 'saved',
  change: 'changed',
  remove: 'removed',
  merge: 'merged',
  distinguish: 'marked as not duplicates',
  undo: 'undone',
  commit: 'stored',
  download: 'downloaded',
  restore: 'restored',
  unlock: 'unlocked',
  lock: 'locked again',
  correct: 'corrected at the upgrade',
  declineUnlock: 'unlock declined',
};
const LABELS = {
  classA: 'class A',
  classB: 'class B',
  classC: 'class C',
  chemistIds: 'usual chemists',
  distanceKm: 'distance in km',
  focusProductIds: 'focus products',
  otherAreaIds: 'other areas',
  otherTerritoryIds: 'other territories',
  routeAreaId: 'area',
  retiredReason: 'reason',
  visitClass: 'class',
  visitDays: 'sitting days',
  visitHours: 'hours',
  effectiveOn: 'counts from',
  entity: 'file of',
  isNew: 'new',
  leftOn: 'last working day',
  qty: 'quantity',
  territoryIds: 'territories',
  userIds: 'for',
  unclassed: 'no class',
  yearStartMonth: 'year starts in',
};
const SPELLED = {
  removedClaims: (claims, format) =>
    claims
      .map(
        ({ date, amount, note }) =>
          `${format.money(amount)} on ${format.shortDate(date)}${note && ` (${note})`}`,
      )
      .join(', '),
  reportedKm: (days, format) =>
    days.map(({ date, km }) => `${km} on ${format.shortDate(date)}`).join(', '),
  size: bytes => fileSize(bytes),
  weeklyOff: days =>
    [...days]
      .sort()
      .map(day => weekdayName(day))
      .join(', ') || 'none',
  visitDays: days => days.map(day => weekdayName(day)).join(', '),
  visitHours: hours => hours.map(({ from, to }) => `${from}–${to}`).join(', '),
  yearStartMonth: number => monthName(number),
};

const AMOUNTS = ['total', 'price', 'earlierPrice', 'dailyAmount', 'ratePerKm'];

const labelOf = key => LABELS[key] ?? lowerCase(key.replace(/Ids?$/, ''));

export function titleOf(action) {
  const [subject, verb] = action.split('.');
  return `${upperFirst(lowerCase(subject))} ${DONE[verb] ?? verb}`;
}

// With names in place of ids. An id that names nothing is left out.
export function detailsOf(details, named, format) {
  function inWords(value) {
    if (value === null) return '';
    if (typeof value === 'boolean') return value ? 'yes' : 'no';
    if (typeof value === 'number') return format.number(value);
    if (typeof value === 'string') {
      if (IS_ID.test(value)) return named[value]?.name ?? '';
      if (isMonth(value)) return format.month(value);
      return isDate(value) ? format.date(value) : value;
    }
    if (Array.isArray(value))
      return value.length
        ? value.map(inWords).filter(Boolean).join(', ')
        : 'none';
    // Whom or what it is about comes first, since the database keeps no order of keys.
    const { id = null, name, repId = null, from, ...rest } = value;
    const facts = Object.entries({ ...(from && { from }), ...rest }).map(
      ([key, item]) => {
        const say = AMOUNTS.includes(key) ? format.money : inWords;
        const words = SPELLED[key]?.(item, format) ?? say(item);
        return words && `${labelOf(key)}: ${words}`;
      },
    );
    return [name ?? inWords(id), inWords(repId), ...facts]
      .filter(Boolean)
      .join(' · ');
  }
  return inWords(details?.rates ?? details);
}

export function differenceOf({ key, before, after }, named, format) {
  function say(value) {
    if (value === null) return 'none';
    if (AMOUNTS.includes(key)) return format.money(value);
    const spell = typeof value !== 'string' && SPELLED[key];
    return spell ? spell(value, format) : detailsOf(value, named, format);
  }
  return `${labelOf(key)}: ${say(before)} → ${say(after)}`;
}
