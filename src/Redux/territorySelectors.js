import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { listedLabels, outletLabels } from '../../domain/values/labels.js';
import { outletKey, sortByName, sortKey } from '../../domain/values/search.js';
import { specialitiesOf } from '../../domain/outlets/territory.js';
import { selectById, selectList, selectRecord } from './selectors.js';
import { selectProgressOf } from './visitSelectors.js';

export const selectTerritories = createSelector(
  [selectList('territories')],
  sortByName,
);

// In route order, territory by territory.
export const selectAreas = createSelector(
  [selectList('routeAreas'), selectById('territories')],
  (areas, territories) =>
    sortBy(
      areas.map(area => ({
        ...area,
        territoryName: territories[area.territoryId]?.name,
      })),
      [
        area => sortKey(area.territoryName ?? ''),
        'territoryId',
        'sequence',
        'name',
      ],
    ),
);

// An unsent outlet may lie in an area that the rep has since lost. It comes last, with no area name.
const selectPlacedOutlets = createSelector(
  [selectList('outlets'), selectAreas],
  (outlets, areas) => {
    const orderOf = new Map(areas.map((area, index) => [area.id, index]));
    return outlets.map(outlet => {
      const areaOrder = orderOf.get(outlet.routeAreaId) ?? areas.length;
      const { name: areaName, territoryName } = areas[areaOrder] ?? {};
      return {
        ...outlet,
        retired: Boolean(outlet.retired),
        areaOrder,
        areaName,
        territoryName,
        searchKey: outletKey(outlet, areaName),
      };
    });
  },
);

// Those whom an order or a sale may name: the rep's outlets, and the stockists that serve them from elsewhere.
const withShared = (outlets, shared) => unionBy(outlets, shared, 'id');
export const selectParties = createSelector(
  [selectList('outlets'), selectList('sharedStockists')],
  withShared,
);
export const selectParty = (state, id) =>
  selectRecord(state, 'outlets', id) ??
  selectRecord(state, 'sharedStockists', id);

// A Map from each outlet's id to its label.
export const selectOutletLabels = createSelector(
  [selectPlacedOutlets, selectList('sharedStockists')],
  (outlets, shared) => outletLabels(withShared(outlets, shared)),
);
export const selectListedLabels = createSelector(
  [selectList('outlets')],
  listedLabels,
);

// The rows that domain/outlets/territory.js works on.
export const selectOutletRows = createSelector(
  [selectPlacedOutlets, selectProgressOf],
  (outlets, progressOf) =>
    outlets.map(outlet => ({ ...outlet, progress: progressOf(outlet) })),
);

export const selectSpecialities = createSelector(
  [selectList('outlets')],
  specialitiesOf,
);
