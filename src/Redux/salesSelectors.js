import { createSelector } from '@reduxjs/toolkit';
import { achievementOf } from '../../domain/sales/sales.js';
import { selectAccepted, selectList, selectSettings } from './selectors.js';

export const selectAcceptedSales = selectAccepted('sales');

// Settings that a phone pulled earlier name no basis.
export const selectBasis = state =>
  selectSettings(state).targetBasis ?? 'secondary';

export const selectAchievement = createSelector(
  [
    selectList('targets'),
    selectAcceptedSales,
    selectBasis,
    (state, month) => month,
  ],
  (targets, sales, basis, month) =>
    achievementOf({ targets, sales, month, basis }),
);
