// After the server was restored from a backup: the work that the phone holds and the server has lost.
import { PUSHED_ENTITIES } from './batches.js';

const submittedAgain = row => ({
  ...row,
  state: row.state === 'draft' ? 'draft' : 'submitted',
});
const isNewer = (row, restored) => !restored || restored.rev < row.rev;

// For each kind, the record to send again, or false.
const RESENT = {
  outlets: (row, restored, repId) =>
    !row.deleted &&
    (restored ? isNewer(row, restored) : row.createdBy === repId) &&
    row,
  dcrs: (row, restored) =>
    row.state === 'closed' && restored?.closedAt !== row.closedAt && row,
  tourPlans: (row, restored) =>
    !(row.deleted && !restored) &&
    isNewer(row, restored) &&
    submittedAgain(row),
  leaves: (row, restored) =>
    row.state !== 'rejected' && isNewer(row, restored) && submittedAgain(row),
  statements: (row, restored) =>
    row.state !== 'rejected' && isNewer(row, restored) && submittedAgain(row),
  unlockRequests: (row, restored) =>
    row.state !== 'declined' &&
    isNewer(row, restored) && { ...row, state: 'requested' },
  expenses: (row, restored) =>
    row.kind === 'other' && isNewer(row, restored) && row,
  sales: (row, restored) =>
    row.source !== 'upload' && isNewer(row, restored) && row,
};
const byRevision = (row, restored) =>
  Boolean(row.rev) && isNewer(row, restored) && row;

export function lostWork({ rows, outbox }, restoredRows, repId) {
  return PUSHED_ENTITIES.flatMap(entity =>
    Object.values(rows[entity] ?? {}).flatMap(row => {
      const unsent = outbox[entity]?.[row.id];
      const data = (RESENT[entity] ?? byRevision)(
        row,
        restoredRows[entity]?.[row.id],
        repId,
      );
      if (!data) return [];
      // An unsent edit of an outlet that the server lost must now carry every field.
      const entry = unsent ?? { entity, id: row.id, data, status: 'pending' };
      return { ...entry, fields: Object.keys(entry.data) };
    }),
  );
}
