// After the server was restored from a backup: the work that the phone holds and the server has lost.
import { heldFrom } from '../../../domain/days/days.js';
import { mergedCopier } from '../../../domain/outlets/merges.js';
import { KINDS } from '../../../domain/records/index.js';
import { isAgedOut } from './isAgedOut.js';

// The outbox entries for what `heldRows` have and the full pull has not.
export function lostWork(heldRows, { rows, user, today }) {
  const firstDate = heldFrom(today);
  // What a merge changed is not the rep's work.
  const asMerged = mergedCopier(Object.values(heldRows.outlets ?? {}));
  return KINDS.flatMap(({ entity, resend, isSameEdit }) =>
    Object.values(heldRows[entity] ?? {}).flatMap(row => {
      const restored = rows[entity]?.[row.id];
      if (!restored && isAgedOut(row, firstDate)) return [];
      // A higher revision differs too: another phone may have edited an older one, which only the server can tell.
      const differs =
        !restored || !isSameEdit(asMerged(row), asMerged(restored));
      const data = resend(row, { restored, differs, heldRows, repId: user.id });
      return data ? { entity, id: row.id, data, status: 'pending' } : [];
    }),
  );
}
