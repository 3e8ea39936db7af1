import { createSelector } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq.js';
import { outlookOf } from '../../domain/sales/outlook.js';
import { achievementOf } from '../../domain/sales/sales.js';
import { selectAcceptedSales, selectBasis } from './salesSelectors.js';
import {
  selectCalendar,
  selectList,
  selectSettings,
  selectToday,
} from './selectors.js';

// The months that the phone holds are added up here, unsent entries included. The server adds up the older ones.
const selectMonthTotals = createSelector(
  [
    selectList('pastMonths'),
    selectList('targets'),
    selectAcceptedSales,
    selectBasis,
  ],
  (past, targets, sales, basis) => [
    ...uniq([...targets, ...sales].map(({ month }) => month))
      .filter(month => !past.some(({ id }) => id === month))
      .map(month => ({
        month,
        ...achievementOf({ targets, sales, month, basis }),
      })),
    ...past.map(({ id, targetValue, [basis]: sold = null }) => ({
      month: id,
      targetValue,
      achievedValue: sold ?? 0,
      hasSales: sold !== null,
    })),
  ],
);

export const selectOutlook = createSelector(
  [
    selectMonthTotals,
    selectList('pastMonths'),
    selectToday,
    selectSettings,
    selectCalendar,
    (state, month) => month,
  ],
  (totals, past, today, { yearStartMonth }, calendar, month) => {
    const outlook = outlookOf(totals, {
      month,
      today,
      yearStartMonth,
      calendar,
    });
    // A phone that has not pulled the older months yet cannot add up its year.
    return past.length ? outlook : { month: outlook.month };
  },
);
