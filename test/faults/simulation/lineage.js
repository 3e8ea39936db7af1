// Which saved version each edit was made from, going by what its phone showed at the time.
import { withUnsent } from '../../../src/Redux/outbox.js';

export const markOf = row =>
  row.days?.map(day => day.date + day.workType + day.routeAreaIds).join() ??
  row.notes ??
  row.note ??
  row.remarks ??
  row.reason;

const keyOf = (deleted, mark) => (deleted ? 'deleted' : mark);

// `records` are the phone's, from before the edit.
export function parentOf({ entity, id }, { rows, outbox }) {
  const shown = withUnsent(rows[entity]?.[id], outbox[entity]?.[id]);
  return shown && keyOf(shown.deleted, markOf(shown));
}

// Whether the rep had `version` in view on the way to what the server now has.
export function isAncestor(version, row, versions) {
  const line = new Set([keyOf(row.deleted, markOf(row))]);
  for (const key of line) {
    for (const { id, deleted, mark, parent } of versions)
      if (id === row.id && keyOf(deleted, mark) === key) line.add(parent);
  }
  return line.has(keyOf(version.deleted, version.mark));
}
