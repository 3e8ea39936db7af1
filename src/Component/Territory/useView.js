import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import {
  COLUMN_SORTS,
  SORTS,
  VISIT_FILTERS,
} from '../../../domain/outlets/territory.js';
import { TABS } from './words';

export const ALL = 'all';
export const NO_FILTERS = {
  status: undefined,
  areaId: undefined,
  visitClass: undefined,
  speciality: undefined,
};

// What the user is looking at. All but the search text is kept in the address.
// `query` is the list to load: the tab's, or on the route that of the open area, or null for none.
export default function useView(territories, { allByDefault, pagesAll } = {}) {
  const navigation = useNavigation();
  const params = useRoute().params ?? {};
  const [q, setQ] = useState('');

  const territory =
    territories.find(({ id }) => id === params.territoryId) ??
    (territories.length > 1 && (allByDefault || params.territoryId === ALL)
      ? undefined
      : territories[0]);
  // A whole company has no one route, and is too large to rank by visits.
  const namesOnly = Boolean(pagesAll) && territories.length > 1 && !territory;
  const tabs = Object.keys(TABS).slice(namesOnly ? 1 : 0);
  const tab = tabs.includes(params.tab) ? params.tab : tabs[0];
  const onRoute = tab === 'route';
  const showsAreas = onRoute && !q.trim();

  const filters = onRoute
    ? { areaId: showsAreas ? params.open : undefined }
    : {
        status:
          namesOnly && params.status in VISIT_FILTERS
            ? undefined
            : params.status,
        areaId: params.areaId,
        ...(tab === 'doctors' && {
          visitClass: params.visitClass,
          speciality: params.speciality,
        }),
      };
  const canSort =
    (!namesOnly && params.sort in SORTS) ||
    (pagesAll && COLUMN_SORTS.includes(params.sort));
  const chosenSort = canSort ? params.sort : 'name';
  const sort = onRoute ? 'route' : chosenSort;
  const descending = !onRoute && canSort && params.order === 'desc';

  return {
    ...{ territory, namesOnly, tabs, tab, showsAreas, filters, sort, q, setQ },
    descending,
    query:
      showsAreas && !params.open
        ? null
        : {
            territoryId: territory?.id,
            tab,
            q,
            sort,
            order: descending ? 'desc' : undefined,
            ...filters,
          },
    change: change => navigation.setParams(change),
    chooseTerritory: territoryId =>
      navigation.setParams({ territoryId, areaId: undefined, open: undefined }),
  };
}
