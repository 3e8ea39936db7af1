import { createSelector } from '@reduxjs/toolkit';
import { achievementOf } from '../../domain/sales/sales.js';
import { selectAccepted, selectList } from './selectors.js';

export const selectAcceptedSales = selectAccepted('sales');

export const selectAchievement = createSelector(
  [selectList('targets'), selectAcceptedSales, (state, month) => month],
  (targets, sales, month) => achievementOf({ targets, sales, month }),
);
