import { useDispatch, useSelector } from 'react-redux';
import { linkedOutlets } from '../../../domain/outlets/territory.js';
import { changeOutlet } from '../../Controller/OutletController.js';
import { useById } from '../../Hooks/useRecords.js';
import { selectOutletRows } from '../../Redux/territorySelectors.js';
import OutletGone from './Page/OutletGone';
import OutletView, { FIGURES } from './Page/OutletView';
import useWholeFigures from './useWholeFigures';
import useWholeHistory from './useWholeHistory';

export default function RepOutletScreen({ navigation, route }) {
  const { outletId } = route.params;
  const dispatch = useDispatch();
  const outlets = useSelector(selectOutletRows);
  const outlet = outlets.find(row => row.id === outletId);
  const { visits, missing } = useWholeHistory(outletId);
  const figures = useWholeFigures(outlet, route.params.tab in FIGURES);
  const products = useById('products');
  const areasById = useById('routeAreas');

  if (!outlet) return <OutletGone />;
  return (
    <OutletView
      {...{ outlet, visits, missing, products, areasById }}
      links={{
        areas: (outlet.otherAreaIds ?? []).flatMap(
          id => areasById[id]?.name ?? [],
        ),
        outlets: linkedOutlets(outlet, outlets),
      }}
      {...figures}
      onChange={change => dispatch(changeOutlet(outletId, change))}
      onStartCall={() => navigation.navigate('Call', { outletId })}
    />
  );
}
