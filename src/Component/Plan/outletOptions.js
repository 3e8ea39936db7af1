import { createSelector } from '@reduxjs/toolkit';
import { sortByName } from '../../../domain/values/search.js';
import { selectById, selectList } from '../../Redux/selectors.js';
import { selectListedLabels } from '../../Redux/territorySelectors.js';
import { joined, kindOf } from '../Territory/words';

// The outlets that can be planned, as a picker's options.
export const selectOutletOptions = createSelector(
  [selectList('outlets'), selectListedLabels, selectById('routeAreas')],
  (outlets, labels, areasById) =>
    sortByName(outlets)
      .filter(outlet => !outlet.retired)
      .map(outlet => ({
        outlet,
        value: outlet.id,
        label: labels.get(outlet.id),
        detail: joined([
          kindOf(outlet),
          outlet.visitClass && `Class ${outlet.visitClass}`,
          areasById[outlet.routeAreaId]?.name,
        ]),
      })),
);
