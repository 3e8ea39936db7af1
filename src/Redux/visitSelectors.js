import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import { monthOf } from '../../domain/dates.js';
import { normsFor } from '../../domain/outlets.js';
import { visitProgress } from '../../domain/visits.js';
import {
  selectById,
  selectList,
  selectToday,
  selectUser,
} from './selectors.js';

const newestFirst = (a, b) => (a.time < b.time ? 1 : -1);

export const selectCallsByDate = createSelector([selectList('calls')], calls =>
  groupBy(calls, 'date'),
);

const selectRecalled = createSelector([selectList('recalls')], recalls =>
  groupBy(
    recalls.flatMap(recall => recall.calls),
    'outletId',
  ),
);

const selectOwnByOutlet = createSelector([selectList('calls')], calls =>
  groupBy(calls, 'outletId'),
);

// `outletId` → its calls, newest first: the rep's own, and the last ones by anyone, which carry `repName`.
// Worked out when asked for, since a saved call concerns few of the outlets.
export const selectVisitsOf = createSelector(
  [selectById('calls'), selectOwnByOutlet, selectRecalled],
  (held, own, recalled) =>
    memoize(id =>
      [
        ...(own[id] ?? []),
        ...(recalled[id] ?? []).filter(call => !held[call.id]),
      ].sort(newestFirst),
    ),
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
