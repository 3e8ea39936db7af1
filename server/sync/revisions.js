// Whether an edit would overwrite one that its phone has never seen.
// A phone that gets no reply edits on from the same `baseRev`, so the stored revision may be its own.
// Each row therefore keeps a key to the run of edits that wrote it: the epoch, the device and the base.
import isNil from 'lodash/isNil.js';
import memoize from 'lodash/memoize.js';
import { digestOf } from './digests.js';

export function editRuns({ epoch, deviceId }) {
  const sinceRestore = `${epoch.slice(0, 8)} `;
  const runOf = memoize(baseRev => digestOf([deviceId, baseRev]));

  return {
    keyOf: ({ baseRev }) =>
      isNil(baseRev) ? null : sinceRestore + runOf(baseRev),

    isOvertaken({ rev, baseRev, resent }, stored) {
      if (rev <= stored.rev) return true;
      if (stored.editKey?.endsWith(runOf(baseRev))) return false;
      // Revisions from before a restore say nothing about the edits made since.
      if (resent && stored.editKey?.startsWith(sinceRestore)) return true;
      return !isNil(baseRev) && baseRev < stored.rev;
    },
  };
}
