import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy.js';
import { monthOf } from '../../domain/dates/dates.js';
import { historyIds } from '../../domain/outlets/merges.js';
import { normsFor } from '../../domain/outlets/outlets.js';
import { visitProgress } from '../../domain/calls/visits.js';
import {
  selectAcceptedGroups,
  selectById,
  selectGroups,
  selectList,
  selectToday,
} from './selectors.js';

const newestFirst = (a, b) => (a.time < b.time ? 1 : -1);

export const selectCallsByDate = selectGroups('calls', 'date');
export const selectAcceptedCallsByDate = selectAcceptedGroups('calls', 'date');

const visitsAmong = weakMapMemoize((recall, ...own) =>
  uniqBy(
    [...own.flatMap(calls => calls ?? []), ...(recall?.calls ?? [])],
    'id',
  ).sort(newestFirst),
);

// `outletId` → its calls, newest first: the rep's own, and the last ones by anyone, which carry `repName`.
export const selectVisitsOf = createSelector(
  [
    selectAcceptedGroups('calls', 'outletId'),
    selectById('recalls'),
    selectById('outlets'),
  ],
  (own, recalls, outlets) => id =>
    visitsAmong(
      recalls[id],
      ...historyIds(outlets[id] ?? { id }).map(each => own.get(each)),
    ),
);

// `(outlet, options)` → its progress as of today; see visitProgress for the options.
export const selectProgressOf = createSelector(
  [selectVisitsOf, selectList('visitNorms'), selectToday],
  (visitsOf, visitNorms, today) =>
    (outlet, { date = today, atDayStart } = {}) =>
      visitProgress(outlet, visitsOf(outlet.id), {
        norms: normsFor(visitNorms, monthOf(date)),
        date,
        atDayStart,
      }),
);
