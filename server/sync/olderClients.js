// A client cannot send a field that is newer than it is, so such a field keeps its stored value when an
// edit leaves it out. Sending null clears it. The same holds for a field added to the lines of a list.
import difference from 'lodash/difference.js';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';
import { innerRule } from '../../domain/records/describe.js';
import { addedFields, firstFields } from '../../domain/records/firstFields.js';

const additionsTo = memoize(kind => ({
  names: addedFields(kind),
  lists: Object.entries(kind.fields)
    .filter(([, { lineKey }]) => lineKey)
    .map(([list, { rule, lineKey }]) => ({
      list,
      keyOf: line => lineKey.map(name => line[name]).join(),
      names: difference(
        Object.keys(innerRule(rule).shape),
        firstFields(`${kind.entity}.${list}`),
      ),
    }))
    .filter(({ names }) => names.length),
}));

const withLeftOut = (names, raw, parsed, stored) => ({
  ...parsed,
  ...pick(
    stored,
    names.filter(name => raw[name] === undefined),
  ),
});

// `raw` is the record as it was sent, `record` as it was parsed.
export function keepNewerFields(kind, { raw, record }, stored) {
  if (!stored) return record;
  const { names, lists } = additionsTo(kind);
  const kept = withLeftOut(names, raw, record, stored);
  for (const { list, keyOf, names: ofLine } of lists) {
    if (!raw[list]) continue;
    const lines = keyBy(stored[list], keyOf);
    kept[list] = record[list].map((line, index) =>
      withLeftOut(ofLine, raw[list][index], line, lines[keyOf(line)]),
    );
  }
  return kept;
}
