import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useById, useList } from '../../Hooks/useRecords';
import { selectOutletLabels } from '../../Redux/territorySelectors';
import { outletDetail } from './words';

// A picker's options: the outlets that `fits`, those of one area first, and then any `kept` from a saved call.
export default function useOutletOptions(fits, areaId, kept) {
  const outlets = useList('outlets');
  const areas = useById('routeAreas');
  const labels = useSelector(selectOutletLabels);
  return useMemo(() => {
    const options = sortBy(
      outlets.filter(outlet => !outlet.retired && fits(outlet)),
      outlet => `${Number(outlet.routeAreaId !== areaId)}${outlet.name}`,
    ).map(outlet => ({
      value: outlet.id,
      label: labels.get(outlet.id),
      detail: outletDetail(outlet, areas[outlet.routeAreaId]?.name),
    }));
    return kept ? uniqBy([...options, ...kept], 'value') : options;
  }, [outlets, areas, labels, fits, areaId, kept]);
}
