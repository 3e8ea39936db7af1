import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';

// The ids under which an outlet's calls, audits and sales are stored: its own, and its merged duplicates'.
export const historyIds = outlet => [outlet.id, ...(outlet.mergedIds ?? [])];

// `record` → a copy that names the survivors among `outlets` wherever it named their duplicates.
export function mergedCopier(outlets) {
  const survivors = new Map(
    outlets.flatMap(({ id, mergedIds, mergedInto }) =>
      mergedInto ? [[id, mergedInto]] : (mergedIds ?? []).map(one => [one, id]),
    ),
  );
  function copy(value) {
    if (Array.isArray(value)) return uniq(value.map(copy));
    if (value && typeof value === 'object') return mapValues(value, copy);
    return survivors.get(value) ?? value;
  }
  return survivors.size ? copy : record => record;
}
