// Which outlets a new or changed one may repeat. Namesakes are real, so this only ever warns.
import { nameKey, nationalDigits, wordsOf } from '../values/search.js';

const SHOWN = 5;
const SHORTEST_PHONE = 7;
const SHORTEST_MISSPELT = 4;

// One letter added, dropped or changed, or two neighbours swapped.
function isSlip(a, b) {
  if (Math.min(a.length, b.length) < SHORTEST_MISSPELT) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const sameAfter = (skipA, skipB) =>
    a.slice(at + skipA) === b.slice(at + skipB);
  return (
    sameAfter(1, 1) ||
    sameAfter(1, 0) ||
    sameAfter(0, 1) ||
    (a[at] === b[at + 1] && a[at + 1] === b[at] && sameAfter(2, 2))
  );
}

const isInitial = (a, b) => a[0] === b[0] && Math.min(a.length, b.length) === 1;

// Each word of the shorter name matches a different word of the longer, and not all of them are initials.
export function areSimilar(first, second) {
  const [short, long] =
    first.length <= second.length ? [first, second] : [second, first];
  const unused = [...long];
  const without = (words, matches) =>
    words.filter(word => {
      const index = unused.findIndex(other => matches(word, other));
      if (index >= 0) unused.splice(index, 1);
      return index < 0;
    });
  const rest = without(
    without(short, (a, b) => a === b && a.length > 1),
    isSlip,
  );
  return rest.length < short.length && !without(rest, isInitial).length;
}

export const numbersOf = phone =>
  (phone ?? '')
    .split(/[,;/]/)
    .map(nationalDigits)
    .filter(number => number.length >= SHORTEST_PHONE);

// Those of `others` with a similar name in the same area, or with the same phone; `samePhone` says which.
export function likelyDuplicates(outlet, others) {
  const key = nameKey(outlet.name);
  const words = wordsOf(outlet.name);
  const numbers = numbersOf(outlet.phone);
  const found = [];
  for (const other of others) {
    if (other.id === outlet.id || other.mergedInto) continue;
    const samePhone =
      numbers.length > 0 &&
      numbersOf(other.phone).some(number => numbers.includes(number));
    if (
      samePhone ||
      (other.routeAreaId === outlet.routeAreaId &&
        other.type === outlet.type &&
        (nameKey(other.name) === key || areSimilar(words, wordsOf(other.name))))
    )
      found.push({ ...other, samePhone });
  }
  return found.slice(0, SHOWN);
}
