// The likely duplicates among one territory's outlets.
import groupBy from 'lodash/groupBy.js';
import { matchKey, nameKey, wordsOf } from '../values/search.js';
import { areSimilar, numbersOf } from './duplicates.js';

// In a larger group each outlet is compared with only so many of the next, which keeps the work linear.
const NEIGHBOURS = 100;
// A number that more outlets share is a switchboard or a placeholder.
const MOST_SHARING = 3;

const differ = (a, b) => a && b && a !== b;
const detailsDiffer = (a, b) =>
  differ(a.code, b.code) || differ(a.speciality, b.speciality);
const phonesDiffer = (a, b) =>
  a.numbers.length > 0 &&
  b.numbers.length > 0 &&
  !a.numbers.some(number => b.numbers.includes(number));

// The surest first. Outlets that share one of their `keys` are a pair if they also `match`.
const REASONS = {
  sameRegistration: { keys: one => [one.registration], most: MOST_SHARING },
  sameName: {
    keys: one => [one.nameKey],
    match: (a, b) =>
      a.areaId === b.areaId || !(phonesDiffer(a, b) || detailsDiffer(a, b)),
  },
  samePhone: { keys: one => one.numbers, most: MOST_SHARING },
  similarName: {
    keys: one => [one.areaId],
    match: (a, b) => !detailsDiffer(a, b) && areSimilar(a.words, b.words),
  },
};

const comparable = outlet => ({
  id: outlet.id,
  type: outlet.type,
  areaId: outlet.routeAreaId,
  distinctFrom: outlet.distinctFrom ?? [],
  nameKey: nameKey(outlet.name),
  words: wordsOf(outlet.name),
  numbers: [...new Set(numbersOf(outlet.phone))],
  code: outlet.code,
  speciality: outlet.speciality,
  registration: matchKey(outlet.registrationNo ?? ''),
});

const areDistinct = (a, b) =>
  differ(a.registration, b.registration) ||
  a.distinctFrom.includes(b.id) ||
  b.distinctFrom.includes(a.id);

function groupsOf(outlets, keys) {
  const entries = outlets.flatMap(outlet =>
    keys(outlet)
      .filter(Boolean)
      .map(key => ({ key: `${outlet.type} ${key}`, outlet })),
  );
  return Object.values(groupBy(entries, 'key')).map(group =>
    group.map(entry => entry.outlet),
  );
}

// `outlets` are in the order of their names. Gives [{ids, reason}].
export function duplicatePairs(outlets) {
  const all = outlets.map(comparable);
  const pairs = new Map();
  for (const [reason, rule] of Object.entries(REASONS)) {
    const { keys, match = () => true, most = Infinity } = rule;
    for (const group of groupsOf(all, keys)) {
      if (group.length > most) continue;
      group.forEach((a, at) => {
        for (const b of group.slice(at + 1, at + 1 + NEIGHBOURS)) {
          if (areDistinct(a, b) || !match(a, b)) continue;
          const key = a.id + b.id;
          if (!pairs.has(key)) pairs.set(key, { ids: [a.id, b.id], reason });
        }
      });
    }
  }
  return [...pairs.values()];
}
