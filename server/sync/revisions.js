// Whether an edit would overwrite one that its phone has never seen. For this a row keeps an edit key:
//   run    the device and `baseRev` that wrote it last. A phone that gets no reply edits on from the same
//          base, so the stored revision may be its own
//   epoch  tells whether that was since the last restore
//   fork   the revision from which it was first edited since then. Later ones that phones held were lost
import isNil from 'lodash/isNil.js';
import memoize from 'lodash/memoize.js';
import { digestOf } from './digests.js';

export function revisionRules(user) {
  const epoch = user.epoch.slice(0, 8);
  const runOf = memoize(baseRev => digestOf([user.deviceId, baseRev]));

  function keyIn(row) {
    const [run, written, fork] = row?.editKey?.split(' ') ?? [];
    return { run, fork: written === epoch ? Number(fork) : undefined };
  }

  return {
    keyOf: ({ baseRev }, stored) =>
      isNil(baseRev)
        ? null
        : `${runOf(baseRev)} ${epoch} ${keyIn(stored).fork ?? baseRev}`,

    // A copy from before a restore, of a version that the stored one went on from.
    isAncestor: ({ rev, baseRev, resent }, stored) =>
      resent &&
      isNil(baseRev) &&
      rev < stored.rev &&
      rev <= (keyIn(stored).fork ?? rev),

    isOvertaken({ rev, baseRev, resent }, stored) {
      const { run, fork } = keyIn(stored);
      if (rev <= stored.rev) return true;
      if (run === runOf(baseRev)) return false;
      if (resent && !isNil(fork)) return true;
      return !isNil(baseRev) && baseRev < stored.rev;
    },
  };
}
