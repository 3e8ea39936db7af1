import { createSelector } from '@reduxjs/toolkit';
import { achievementOf } from '../../domain/sales.js';
import { selectList } from './selectors.js';

// An entry that the server refused counts in no report, so it does not count on the phone either.
export const selectAcceptedSales = createSelector(
  [selectList('sales')],
  sales => sales.filter(sale => sale.syncState !== 'error'),
);

export const selectAchievement = createSelector(
  [selectList('targets'), selectAcceptedSales, (state, month) => month],
  (targets, sales, month) => achievementOf({ targets, sales, month }),
);
