import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { heldFrom } from '../../../domain/days/days.js';
import { countedSales } from '../../../domain/sales/sales.js';
import { fetchFigures } from '../../API/OutletAPI.js';
import { useRecord, useToday, useUser } from '../../Hooks/useRecords.js';
import { selectAcceptedSales } from '../../Redux/salesSelectors.js';
import { selectAccepted } from '../../Redux/selectors.js';
import useServerHistory from './useServerHistory';

// The rep's own audits and sales and, once they have loaded, those that other reps entered for the outlet.
// Until then `missingFigures` is {loading, retry}.
export default function useWholeFigures(outlet, isShown) {
  const calls = useSelector(selectAccepted('calls'));
  const sales = useSelector(selectAcceptedSales);
  const repId = useUser().id;
  const firstDate = heldFrom(useToday());
  const { othersHeldUntil } =
    useRecord('territories', outlet?.territoryId) ?? {};
  const isOnServer = Boolean(outlet?.updatedAt);
  const hadOthers = isOnServer && othersHeldUntil >= firstDate;
  const { data, ...request } = useServerHistory(
    fetchFigures,
    outlet?.id,
    isShown && isOnServer,
  );

  const figures = useMemo(() => {
    const ofOthers = (list = []) => list.filter(one => one.repId !== repId);
    return {
      audits: [...calls, ...ofOthers(data?.audits)],
      sales: [...countedSales(sales), ...ofOthers(data?.sales)],
    };
  }, [calls, sales, data, repId]);

  if (data || !hadOthers) return figures;
  return { ...figures, missingFigures: request };
}
