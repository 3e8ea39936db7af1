import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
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

// Each outlet's calls, newest first: the rep's own, and the last ones by anyone, which carry `repName`.
export const selectVisitsByOutlet = createSelector(
  [selectById('calls'), selectList('calls'), selectList('recalls')],
  (held, calls, recalls) => {
    const recalled = recalls
      .flatMap(recall => recall.calls)
      .filter(call => !held[call.id]);
    const visits = groupBy([...calls, ...recalled], 'outletId');
    Object.values(visits).forEach(list => list.sort(newestFirst));
    return visits;
  },
);

// `(outlet, options)` → its progress as of today; see visitProgress for the options.
export const selectProgressOf = createSelector(
  [
    selectVisitsByOutlet,
    selectList('visitNorms'),
    selectToday,
    state => selectUser(state)?.id,
  ],
  (visits, visitNorms, today, repId) =>
    (outlet, { date = today, atDayStart } = {}) =>
      visitProgress(outlet, visits[outlet.id] ?? [], {
        norms: normsFor(visitNorms, monthOf(date)),
        repId,
        date,
        atDayStart,
      }),
);
