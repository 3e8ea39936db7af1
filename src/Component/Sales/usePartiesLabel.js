import { useSelector } from 'react-redux';
import { selectOutletLabels } from '../../Redux/territorySelectors.js';

// A sale, or just its parties' ids → "seller → buyer". A sale still names an outlet that has left the list.
export default function usePartiesLabel() {
  const labels = useSelector(selectOutletLabels);
  return ({ fromOutletId, toOutletId, fromName, toName }) =>
    [labels.get(fromOutletId) ?? fromName, labels.get(toOutletId) ?? toName]
      .filter(Boolean)
      .join(' → ');
}
