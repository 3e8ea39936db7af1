import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { createFormat } from '../Core/format.js';
import { selectSettings, selectToday } from '../Redux/selectors.js';

const selectFormat = createSelector(
  [
    state => selectSettings(state).currency,
    state => selectSettings(state).timeZone,
    selectToday,
  ],
  (currency, timeZone, today) => createFormat({ currency, timeZone, today }),
);

export const useFormat = () => useSelector(selectFormat);
