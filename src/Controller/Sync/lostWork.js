// After the server was restored from a backup: the work that the phone holds and the server has lost.
import { heldFrom } from '../../../domain/days.js';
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
    row.state === 'closed'
      ? restored?.closedAt !== row.closedAt && row
      : !restored && { ...row, state: 'open' },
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

// A pull no longer brings these, so their absence says nothing.
function isAgedOut({ date, to, month, recordedAt, closedAt }, firstDate) {
  const period = month ? `${month}-01` : (to ?? date);
  return period < firstDate && !((recordedAt ?? closedAt) >= firstDate);
}

// The outbox entries for what `heldRows` have and the full pull has not.
export function lostWork(heldRows, { rows, user, today }) {
  const firstDate = heldFrom(today);
  return PUSHED_ENTITIES.flatMap(entity =>
    Object.values(heldRows[entity] ?? {}).flatMap(row => {
      const restored = rows[entity]?.[row.id];
      const data =
        (restored || !isAgedOut(row, firstDate)) &&
        (RESENT[entity] ?? byRevision)(row, restored, user.id);
      return data ? { entity, id: row.id, data, status: 'pending' } : [];
    }),
  );
}
