import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { linkedOutlets } from '../../../domain/outlets/territory.js';
import { countedSales } from '../../../domain/sales/sales.js';
import { changeOutlet } from '../../Controller/OutletController.js';
import { useById } from '../../Hooks/useRecords.js';
import { selectAcceptedSales } from '../../Redux/salesSelectors.js';
import { selectAccepted } from '../../Redux/selectors.js';
import { selectOutletRows } from '../../Redux/territorySelectors.js';
import OutletGone from './Page/OutletGone';
import OutletView from './Page/OutletView';
import useWholeHistory from './useWholeHistory';

export default function RepOutletScreen({ navigation, route }) {
  const { outletId } = route.params;
  const dispatch = useDispatch();
  const outlets = useSelector(selectOutletRows);
  const outlet = outlets.find(row => row.id === outletId);
  const { visits, missing } = useWholeHistory(outletId);
  const calls = useSelector(selectAccepted('calls'));
  const products = useById('products');
  const areasById = useById('routeAreas');
  const accepted = useSelector(selectAcceptedSales);
  const sales = useMemo(() => countedSales(accepted), [accepted]);

  if (!outlet) return <OutletGone />;
  return (
    <OutletView
      {...{ outlet, visits, missing, sales, products, areasById }}
      links={{
        areas: (outlet.otherAreaIds ?? []).flatMap(
          id => areasById[id]?.name ?? [],
        ),
        outlets: linkedOutlets(outlet, outlets),
      }}
      audits={calls}
      onChange={change => dispatch(changeOutlet(outletId, change))}
      onStartCall={() => navigation.navigate('Call', { outletId })}
    />
  );
}
