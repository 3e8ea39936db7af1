// The territories that a row of users gives a rep.
import xor from 'lodash/xor.js';
import { quoted, reject } from './faults.js';
import { indexBy } from './matching.js';
import { closest } from './places.js';
import { fold, isBlank } from './reader/text.js';

const SEPARATOR = /([;,|/&\n])/;
const MOST_PIECES_IN_A_NAME = 11;

const SHARED_HEADQUARTERS = {
  topic: 'territoryOfRep',
  title: 'Which territory does each of these reps hold?',
  help: 'Several territories have their headquarters.',
  options: [],
};

// Gives `find(values, held)`: the row's territory ids, or undefined to keep those `held`.
export function territoryFinder(territories, ask) {
  const named = indexBy(territories, one => fold(one.name));
  const basedAt = indexBy(territories, one => fold(one.headquarters));

  // A name may itself hold a separator, so the longest run of pieces that names a territory is taken.
  function listedIn(text) {
    const pieces = text.split(SEPARATOR);
    const ids = new Set();
    while (pieces.length) {
      let count = Math.min(pieces.length, MOST_PIECES_IN_A_NAME);
      const name = () => pieces.slice(0, count).join('').trim();
      while (count > 1 && !named(fold(name())).length) count -= 2;
      const found = closest(named(fold(name())), name());
      if (found) ids.add(found.id);
      else if (name()) reject(`Unknown territory ${quoted(name())}`);
      pieces.splice(0, count + 1);
    }
    return [...ids];
  }

  function ofHeadquarters({ headquarters, name, email }, held) {
    const key = fold(headquarters);
    const found = [...new Set([...named(key), ...basedAt(key)])];
    if (!found.length)
      reject(`No territory has the headquarters ${quoted(headquarters)}`);
    if (found.some(({ id }) => held.includes(id))) return held;
    if (found.length === 1) return [found[0].id];
    return [
      ask(SHARED_HEADQUARTERS, {
        subject: email,
        label: name,
        detail: headquarters,
        options: found.map(one => ({ value: one.id, label: one.name })),
        message: `${found.length} territories have the headquarters ${quoted(headquarters)}. Say which.`,
      }),
    ];
  }

  function idsOf(values, held) {
    const text = values.territories ?? '';
    if (!isBlank(text) || named(fold(text)).length) return listedIn(text);
    return values.headquarters ? ofHeadquarters(values, held) : held;
  }

  return (values, held = []) => {
    const ids = idsOf(values, held);
    return ids.length && xor(ids, held).length ? ids : undefined;
  };
}
