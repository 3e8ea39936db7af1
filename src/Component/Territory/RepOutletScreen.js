import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { countedSales } from '../../../domain/sales/sales.js';
import { changeOutlet } from '../../Controller/OutletController.js';
import { useById } from '../../Hooks/useRecords.js';
import { selectAcceptedSales } from '../../Redux/salesSelectors.js';
import { selectAccepted } from '../../Redux/selectors.js';
import { selectOutletRows } from '../../Redux/territorySelectors.js';
import { selectVisitsOf } from '../../Redux/visitSelectors.js';
import OutletGone from './Page/OutletGone';
import OutletView from './Page/OutletView';

export default function RepOutletScreen({ navigation, route }) {
  const { outletId } = route.params;
  const dispatch = useDispatch();
  const outlet = useSelector(state =>
    selectOutletRows(state).find(row => row.id === outletId),
  );
  const visits = useSelector(selectVisitsOf)(outletId);
  const calls = useSelector(selectAccepted('calls'));
  const products = useById('products');
  const areasById = useById('routeAreas');
  const accepted = useSelector(selectAcceptedSales);
  const sales = useMemo(() => countedSales(accepted), [accepted]);

  if (!outlet) return <OutletGone />;
  return (
    <OutletView
      {...{ outlet, visits, sales, products, areasById }}
      audits={calls}
      onChange={change => dispatch(changeOutlet(outletId, change))}
      onStartCall={() => navigation.navigate('Call', { outletId })}
    />
  );
}
