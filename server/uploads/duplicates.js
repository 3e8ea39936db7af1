// Finds the stored outlet that a new row probably is, although it is listed in another area.
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { digitsOf } from '../../domain/values/search.js';
import { quoted } from './faults.js';
import { codeKey, distinct, indexBy } from './matching.js';
import { fold } from './reader/text.js';

const QUESTION = {
  topic: 'duplicates',
  title: 'Are these already on the list?',
  help: 'Each has a namesake in another area.',
  forAll: true,
  options: [
    { value: 'skip', label: 'Skip the row' },
    { value: 'add', label: 'Add as new' },
  ],
};

// The last digits are the same with or without a country code.
export const PHONE_DIGITS = 9;
export const phoneKey = ({ phone }) => digitsOf(phone).slice(-PHONE_DIGITS);

function isLikely(outlet, values, area) {
  if (outlet.code && values.code) return false;
  if (outlet.formerAreaIds?.includes(area.id)) return true;
  const [stored, given] = [outlet, values].map(phoneKey);
  return stored && given
    ? stored === given
    : outlet.territoryId === area.territoryId;
}

// Gives `(values, area) => boolean`: whether the admin has chosen to skip the row as a duplicate.
export function duplicateCheck({ outlets, rows, keyOfName, areaOf, ask }) {
  const named = once(() =>
    indexBy(outlets, one => !one.retired && keyOfName(one.name)),
  );
  const placeKey = (area, name) => `${fold(area)}\n${keyOfName(name)}`;
  const inFile = once(
    () =>
      new Set([
        ...distinct(rows, codeKey),
        ...distinct(rows, ({ area, name }) => placeKey(area, name)),
      ]),
  );
  const hasOwnRow = one =>
    inFile().has(codeKey(one)) ||
    inFile().has(placeKey(areaOf(one.routeAreaId).name, one.name));
  const unlisted = memoize(key => named()(key).filter(one => !hasOwnRow(one)));

  return (values, area) => {
    const twin = unlisted(keyOfName(values.name)).find(one =>
      isLikely(one, values, area),
    );
    if (!twin) return false;
    const { name, territory } = areaOf(twin.routeAreaId);
    const answer = ask(QUESTION, {
      subject: `${values.name}, ${area.name}, ${area.territory}`,
      detail: `${twin.name} is listed in ${name}, ${territory}`,
      message: `This may be ${quoted(twin.name)} of ${name}, ${territory}. Skip the row, or add it as new.`,
    });
    return answer === 'skip';
  };
}
