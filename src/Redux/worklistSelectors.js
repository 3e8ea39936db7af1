import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import pickBy from 'lodash/pickBy.js';
import {
  owedOutlets,
  storedPlannedIds,
  withCalls,
} from '../../domain/calls/worklist.js';
import { monthOf } from '../../domain/dates/dates.js';
import { normsFor } from '../../domain/outlets/outlets.js';
import { selectCalendar, selectList, selectUser } from './selectors.js';
import { selectProgressOf } from './visitSelectors.js';

const selectUnsentBefore = memoize(date =>
  createSelector(
    [state => state.records.outbox.calls],
    unsent => pickBy(unsent, ({ data }) => data.date < date),
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: isEqual },
    },
  ),
);

// Who is owed a visit does not depend on the day's own calls. With the unsent ones left out, saving
// another changes none of the arguments below, and the outlets are not gone through again.
function progressBefore(state, date) {
  const { records } = state;
  const outbox = { ...records.outbox, calls: selectUnsentBefore(date)(state) };
  return selectProgressOf({ ...state, records: { ...records, outbox } });
}

const owedOn = weakMapMemoize(
  (
    outlets,
    progressOf,
    calendar,
    norms,
    repId,
    date,
    closed,
    half,
    areaIds,
    plannedIds,
  ) =>
    owedOutlets(
      { date, closed, half, areaIds, plannedIds },
      { outlets, progressOf, calendar, norms, repId },
    ),
);

export const selectWorklist = createSelector(
  [
    (state, day) =>
      owedOn(
        selectList('outlets')(state),
        progressBefore(state, day.date),
        selectCalendar(state),
        normsFor(selectList('visitNorms')(state), monthOf(day.date)),
        selectUser(state)?.id,
        day.date,
        day.closed,
        Boolean(day.revision),
        day.areaIds,
        storedPlannedIds(day),
      ),
    (state, day) => day.calls,
  ],
  withCalls,
);
