import * as OutletAPI from '../../API/OutletAPI.js';
import { fetchTerritories } from '../../API/TerritoryAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import { useRemote } from '../../Hooks/useRemote.js';
import { useServices } from '../../Hooks/useServices.js';
import { areaOptions } from './areaOptions';
import OutletForm from './Page/OutletForm';

const fetchForm = (api, outletId) =>
  Promise.all([
    fetchTerritories(api),
    OutletAPI.fetchSpecialities(api),
    outletId &&
      OutletAPI.fetchOutlet(api, outletId).then(({ outlet }) => outlet),
  ]);

export default function AdminOutletFormScreen({ route: { params = {} } }) {
  const { api } = useServices();
  const loaded = useRemote(fetchForm, params.outletId);
  if (!loaded.data) {
    return (
      <Screen title="Outlet">
        <Loadable {...loaded} />
      </Screen>
    );
  }

  const [territories, specialities, outlet] = loaded.data;
  return (
    <OutletForm
      asAdmin
      params={params}
      outlet={outlet}
      areas={areaOptions(
        territories,
        outlet?.territoryId ?? params.territoryId,
      )}
      specialities={specialities}
      actions={{
        add: (id, fields) => OutletAPI.createOutlet(api, { ...fields, id }),
        change: (id, fields) => OutletAPI.updateOutlet(api, id, fields),
        findDuplicates: given => OutletAPI.findDuplicates(api, given),
      }}
    />
  );
}
