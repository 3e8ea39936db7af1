import orderBy from 'lodash/orderBy.js';
import unionBy from 'lodash/unionBy.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { heldFrom } from '../../../domain/days/days.js';
import { fetchVisits } from '../../API/OutletAPI.js';
import { useRecord, useToday, useUser } from '../../Hooks/useRecords.js';
import { selectVisitsOf } from '../../Redux/visitSelectors.js';
import useServerHistory from './useServerHistory';

// An outlet's calls on the phone and, once they have loaded, those that only the server has.
// Until then `missing` is {visits, orders, loading, retry}.
export default function useWholeHistory(outletId) {
  const held = useSelector(selectVisitsOf)(outletId);
  const { moreVisits, moreOrders } = useRecord('recalls', outletId) ?? {};
  const repId = useUser().id;
  const firstDate = heldFrom(useToday());
  const { data, ...request } = useServerHistory(
    fetchVisits,
    outletId,
    moreVisits,
  );

  const visits = useMemo(() => {
    if (!data) return held;
    // Of the rep's recent calls the phone knows best: one may be deleted and not yet sent.
    const others = data.filter(
      call => call.repId !== repId || call.date < firstDate,
    );
    return orderBy(unionBy(held, others, 'id'), 'time', 'desc');
  }, [held, data, repId, firstDate]);

  if (data || !moreVisits) return { visits };
  return {
    visits,
    missing: { visits: moreVisits, orders: moreOrders, ...request },
  };
}
