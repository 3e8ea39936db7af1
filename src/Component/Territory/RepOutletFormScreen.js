import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  addOutlet,
  changeOutlet,
  findDuplicates,
} from '../../Controller/OutletController.js';
import { useList, useRecord } from '../../Hooks/useRecords.js';
import {
  selectAreas,
  selectOutletRows,
  selectSpecialities,
} from '../../Redux/territorySelectors.js';
import OutletForm from './Page/OutletForm';
import OutletGone from './Page/OutletGone';

export default function RepOutletFormScreen({ route: { params = {} } }) {
  const dispatch = useDispatch();
  const areas = useSelector(selectAreas);
  const specialities = useSelector(selectSpecialities);
  const outlets = useSelector(selectOutletRows);
  const products = useList('products');
  const hasSeveral = useList('territories').length > 1;
  const current = useRecord('outlets', params.outletId);
  // What is typed stays on screen even if a sync takes the outlet away.
  const [opened] = useState(current);
  const outlet = current ?? opened;
  const isOnServer = useSelector(state =>
    Boolean(state.records.rows.outlets?.[params.outletId]),
  );

  if (params.outletId && !outlet) return <OutletGone />;
  return (
    <OutletForm
      key={params.outletId}
      params={params}
      outlet={outlet}
      areas={areas.map(area => ({
        value: area.id,
        territoryId: area.territoryId,
        label: hasSeveral ? `${area.name}, ${area.territoryName}` : area.name,
      }))}
      specialities={specialities}
      choices={{ outlets, products }}
      typeIsFixed={isOnServer && outlet.syncState !== 'error'}
      actions={{
        add: (id, fields) => dispatch(addOutlet(id, fields)),
        change: (id, fields) => dispatch(changeOutlet(id, fields)),
        findDuplicates: given => dispatch(findDuplicates(given)),
      }}
    />
  );
}
