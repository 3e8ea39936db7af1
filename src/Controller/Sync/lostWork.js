// After the server was restored from a backup: the work that the phone holds and the server has lost.
import isEqual from 'lodash/isEqual.js';
import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import { heldFrom } from '../../../domain/days/days.js';
import * as schemas from '../../../domain/records/records.js';
import { isAgedOut } from './isAgedOut.js';
import { returnedStatement } from './returnedStatement.js';

const submittedAgain = row => ({
  ...row,
  state: row.state === 'draft' ? 'draft' : 'submitted',
});

// What the rep entered, without what the server or an approver made of it.
const contentOf = (schema, row) =>
  omitBy(
    schema.safeParse({ ...row, state: 'draft', recordedAt: null }).data,
    isNil,
  );

// Since the restore, another phone may have gone on from an older revision, which only the server can tell.
const isLost = (schema, row, restored) =>
  restored?.rev !== row.rev ||
  !isEqual(contentOf(schema, row), contentOf(schema, restored));
const isNewer = (row, restored) => !restored || restored.rev < row.rev;

// For each kind, the record to send again, or false.
const RESENT = {
  outlets: (row, restored, repId) =>
    !row.deleted &&
    (restored
      ? isLost(schemas.outletRecord, row, restored)
      : row.createdBy === repId) &&
    row,
  dayTemplates: (row, restored) =>
    isLost(schemas.dayTemplateRecord, row, restored) && row,
  calls: (row, restored) => isLost(schemas.callRecord, row, restored) && row,
  // A day that was unlocked keeps its last close, which is what it is paid by, unless that no longer counts.
  dcrs: (row, restored) =>
    row.state === 'closed' || row.category
      ? restored?.closedAt !== row.closedAt && { ...row, state: 'closed' }
      : !restored && { ...row, state: 'open' },
  // The server deletes a plan that a later one replaces, and keeps its revision.
  tourPlans: (row, restored) =>
    (row.deleted
      ? restored?.rev < row.rev
      : isLost(schemas.tourPlanRecord, row, restored)) && submittedAgain(row),
  leaves: (row, restored) =>
    row.state !== 'rejected' && isNewer(row, restored) && submittedAgain(row),
  statements: (row, restored, repId, held) =>
    returnedStatement(row, restored, held.expenses),
  unlockRequests: (row, restored) =>
    row.state !== 'declined' &&
    isNewer(row, restored) && { ...row, state: 'requested' },
  expenses: (row, restored) =>
    row.kind === 'other' && isLost(schemas.expenseRecord, row, restored) && row,
  sales: (row, restored) =>
    row.source !== 'upload' && isLost(schemas.saleRecord, row, restored) && row,
};

// The outbox entries for what `heldRows` have and the full pull has not.
export function lostWork(heldRows, { rows, user, today }) {
  const firstDate = heldFrom(today);
  return Object.keys(RESENT).flatMap(entity =>
    Object.values(heldRows[entity] ?? {}).flatMap(row => {
      const restored = rows[entity]?.[row.id];
      const data =
        (restored || !isAgedOut(row, firstDate)) &&
        RESENT[entity](row, restored, user.id, heldRows);
      return data ? { entity, id: row.id, data, status: 'pending' } : [];
    }),
  );
}
