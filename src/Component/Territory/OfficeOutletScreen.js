import keyBy from 'lodash/keyBy.js';
import { fetchOutlet, updateOutlet } from '../../API/OutletAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useUser } from '../../Hooks/useRecords.js';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import OutletView from './Page/OutletView';

export default function OfficeOutletScreen({ route }) {
  const { outletId } = route.params;
  const update = useMutation(updateOutlet, { awaitRefetch: true });
  const isAdmin = useUser().role === 'admin';
  const directory = useDirectory();
  const detail = useQuery(fetchOutlet, [outletId]);

  if (!detail.data || !directory.data) {
    return (
      <Screen title="Outlet">
        <Loadable {...(detail.data ? directory : detail)} />
      </Screen>
    );
  }
  return (
    <OutletView
      {...detail.data}
      products={keyBy(directory.data.products, 'id')}
      onChange={isAdmin && (change => update(outletId, change))}
    />
  );
}
