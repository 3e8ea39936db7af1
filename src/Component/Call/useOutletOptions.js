import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { useMemo } from 'react';
import { useById, useList } from '../../Hooks/useRecords';
import { outletDetail } from './words';

// A picker's options: the outlets that `fits`, those of one area first, and then any `kept` from a saved call.
export default function useOutletOptions(fits, areaId, kept) {
  const outlets = useList('outlets');
  const areas = useById('routeAreas');
  return useMemo(() => {
    const options = sortBy(
      outlets.filter(outlet => !outlet.retired && fits(outlet)),
      outlet => `${Number(outlet.routeAreaId !== areaId)}${outlet.name}`,
    ).map(outlet => ({
      value: outlet.id,
      label: outlet.name,
      detail: outletDetail(outlet, areas[outlet.routeAreaId]?.name),
    }));
    return kept ? uniqBy([...options, ...kept], 'value') : options;
  }, [outlets, areas, fits, areaId, kept]);
}
