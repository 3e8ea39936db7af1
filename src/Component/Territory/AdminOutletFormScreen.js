import { useState } from 'react';
import { OUTLETS_AT_ONCE } from '../../../domain/outlets/outletEdits.js';
import * as OutletAPI from '../../API/OutletAPI.js';
import { fetchTerritories } from '../../API/TerritoryAPI.js';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import { useDirectory } from '../../Hooks/useDirectory.js';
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
  const directory = useDirectory();
  const outlet = detail.data?.outlet;
  const [chosenId, setChosenId] = useState();
  const firstId = outlet?.territoryId ?? params.territoryId;
  const territoryId = chosenId ?? firstId ?? territories.data?.[0]?.id;
  const neighbours = useQuery(
    OutletAPI.fetchOutlets,
    [{ territoryId, limit: OUTLETS_AT_ONCE }],
    { skip: !territoryId },
  );
  const awaited = [territories, specialities, detail, directory].find(
    ({ data, loading, error }) => !data && (loading || error),
  );

  if (awaited) {
    return (
      <Screen title="Outlet">
        <Loadable {...awaited} />
      </Screen>
    );
  }

  return (
    <OutletForm
      asAdmin
      params={params}
      outlet={outlet}
      areas={areaOptions(territories.data, firstId)}
      specialities={specialities.data}
      choices={{
        outlets: neighbours.data?.rows ?? [],
        products: directory.data.products,
        territories: territories.data,
      }}
      onTerritory={setChosenId}
      actions={{
        add: (id, fields) => create({ ...fields, id }),
        change: update,
        findDuplicates: given => OutletAPI.findDuplicates(api, given),
      }}
    />
  );
}
