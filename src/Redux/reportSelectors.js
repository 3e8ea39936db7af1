import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { callTotals } from '../../domain/days/dayReport.js';
import { selectDayOf } from './daySelectors.js';
import { selectAccepted, selectRefused } from './selectors.js';

// `date` → the day with only the calls that count, and as `refusals` the outbox's entries of the others.
export const selectCountedDayOf = createSelector(
  [selectDayOf, selectAccepted('calls'), selectRefused('calls')],
  (dayOf, accepted, refused) => {
    const refusalsOn = groupBy(refused, 'data.date');
    return date => {
      const refusals = refusalsOn[date];
      if (!refusals) return dayOf(date);
      const calls = sortBy(
        accepted.filter(call => call.date === date),
        'time',
      );
      return { ...dayOf(date), calls, totals: callTotals(calls), refusals };
    };
  },
);
