import * as OutletAPI from '../../API/OutletAPI.js';
import { fetchTerritories } from '../../API/TerritoryAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import { useServices } from '../../Hooks/useServices.js';
import { areaOptions } from './areaOptions';
import OutletForm from './Page/OutletForm';

export default function AdminOutletFormScreen({ route: { params = {} } }) {
  const { outletId } = params;
  const { api } = useServices();
  const create = useMutation(OutletAPI.createOutlet);
  const update = useMutation(OutletAPI.updateOutlet);
  const territories = useQuery(fetchTerritories);
  const specialities = useQuery(OutletAPI.fetchSpecialities);
  const detail = useQuery(OutletAPI.fetchOutlet, [outletId], {
    skip: !outletId,
  });
  const awaited = [territories, specialities, detail].find(
    ({ data, loading, error }) => !data && (loading || error),
  );

  if (awaited) {
    return (
      <Screen title="Outlet">
        <Loadable {...awaited} />
      </Screen>
    );
  }

  const outlet = detail.data?.outlet;
  return (
    <OutletForm
      asAdmin
      params={params}
      outlet={outlet}
      areas={areaOptions(
        territories.data,
        outlet?.territoryId ?? params.territoryId,
      )}
      specialities={specialities.data}
      actions={{
        add: (id, fields) => create({ ...fields, id }),
        change: update,
        findDuplicates: given => OutletAPI.findDuplicates(api, given),
      }}
    />
  );
}
