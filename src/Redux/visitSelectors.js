import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import { monthOf } from '../../domain/dates.js';
import { normsFor } from '../../domain/outlets.js';
import { visitProgress } from '../../domain/visits.js';
import { selectList, selectToday, selectUser } from './selectors.js';

const newestFirst = (a, b) => (a.time < b.time ? 1 : -1);

export const selectCallsByDate = createSelector([selectList('calls')], calls =>
  groupBy(calls, 'date'),
);

// A Map, since an object with a key for each of a thousand outlets is slow to build at every save.
function byOutlet(calls) {
  const groups = new Map();
  for (const call of calls) {
    const group = groups.get(call.outletId);
    if (group) group.push(call);
    else groups.set(call.outletId, [call]);
  }
  return groups;
}

const selectRecalled = createSelector([selectList('recalls')], recalls =>
  byOutlet(recalls.flatMap(recall => recall.calls)),
);

// `outletId` → its calls, newest first: the rep's own, and the last ones by anyone, which carry `repName`.
// Worked out when asked for, since a saved call concerns few of the outlets.
export const selectVisitsOf = createSelector(
  [selectList('calls'), selectRecalled],
  (calls, recalled) => {
    const own = byOutlet(calls);
    const held = new Set(calls.map(call => call.id));
    return memoize(id =>
      [
        ...(own.get(id) ?? []),
        ...(recalled.get(id) ?? []).filter(call => !held.has(call.id)),
      ].sort(newestFirst),
    );
  },
);

// `(outlet, options)` → its progress as of today; see visitProgress for the options.
export const selectProgressOf = createSelector(
  [
    selectVisitsOf,
    selectList('visitNorms'),
    selectToday,
    state => selectUser(state)?.id,
  ],
  (visitsOf, visitNorms, today, repId) =>
    (outlet, { date = today, atDayStart } = {}) =>
      visitProgress(outlet, visitsOf(outlet.id), {
        norms: normsFor(visitNorms, monthOf(date)),
        repId,
        date,
        atDayStart,
      }),
);
