import keyBy from 'lodash/keyBy.js';
import * as CallAPI from '../../API/CallAPI';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import { useFormat } from '../../Hooks/useFormat';
import { useQuery } from '../../Hooks/useServer.js';
import CallReport from './Page/CallReport';

export default function RemoteCallScreen({ navigation, route }) {
  const query = useQuery(CallAPI.getCall, [route.params.callId]);
  const format = useFormat();
  const { data } = query;
  return (
    <Screen
      width="form"
      title={data?.outletName ?? 'Call'}
      subtitle={data && format.longDay(data.date)}
    >
      <Loadable {...query}>
        {call => (
          <CallReport
            call={call}
            products={keyBy(call.products, 'id')}
            assets={keyBy(call.assets, 'id')}
            onOutlet={() =>
              navigation.push('Outlet', { outletId: call.outletId })
            }
          />
        )}
      </Loadable>
    </Screen>
  );
}
