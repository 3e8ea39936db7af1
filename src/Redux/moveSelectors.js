import { createSelector } from '@reduxjs/toolkit';
import union from 'lodash/union.js';
import { addDays } from '../../domain/dates/dates.js';
import { callLock } from '../../domain/days/days.js';
import { selectDcrsByDate } from './daySelectors.js';
import { selectOutbox, selectToday } from './selectors.js';

// The refused calls that the server never stored. One that it has keeps its day.
export const selectMovableCalls = createSelector(
  [selectOutbox, state => state.records.rows.calls],
  (entries, rows) =>
    entries
      .filter(
        ({ entity, id, status, data }) =>
          entity === 'calls' &&
          status === 'error' &&
          !data.deleted &&
          !rows?.[id],
      )
      .map(entry => entry.data),
);

// The days that take calls now, latest first.
export const selectOpenDates = createSelector(
  [selectDcrsByDate, selectToday],
  (dcrs, today) =>
    union([today, addDays(today, -1)], Object.keys(dcrs))
      .filter(date => !callLock(date, dcrs[date], today))
      .sort()
      .reverse(),
);
