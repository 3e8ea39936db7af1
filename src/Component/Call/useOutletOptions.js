import uniqBy from 'lodash/uniqBy.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { sortByName } from '../../../domain/values/search';
import { useById } from '../../Hooks/useRecords';
import {
  selectOutletLabels,
  selectParties,
} from '../../Redux/territorySelectors';
import { joined } from '../Territory/words';
import { outletDetail } from './words';

// A picker's options in a call on the given outlet: those that `fits`, with its doctors and those of its
// area first, and then any `kept` from a saved call.
export default function useOutletOptions(fits, { id, routeAreaId }, kept) {
  const outlets = useSelector(selectParties);
  const areas = useById('routeAreas');
  const labels = useSelector(selectOutletLabels);
  return useMemo(() => {
    const isUsual = outlet => outlet.chemistIds?.includes(id);
    const options = sortByName(
      outlets.filter(outlet => !outlet.retired && fits(outlet)),
      outlet => !isUsual(outlet),
      outlet => outlet.routeAreaId !== routeAreaId,
    ).map(outlet => ({
      value: outlet.id,
      label: labels.get(outlet.id),
      detail: joined([
        isUsual(outlet) && 'Prescribes here',
        outletDetail(
          outlet,
          areas[outlet.routeAreaId]?.name ?? outlet.territoryName,
        ),
      ]),
    }));
    return kept ? uniqBy([...options, ...kept], 'value') : options;
  }, [outlets, areas, labels, fits, id, routeAreaId, kept]);
}
