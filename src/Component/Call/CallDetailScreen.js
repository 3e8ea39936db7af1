import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SYNC_PILLS } from '../../Content/RequestState';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button';
import Notice from '../../Control/Notice';
import { toast, toastFailure } from '../../Control/toast';
import { deleteCall, restoreCall } from '../../Controller/CallController';
import { useFormat } from '../../Hooks/useFormat';
import { useById, useRecord } from '../../Hooks/useRecords';
import useGoBack from '../../Navigation/useGoBack';
import { selectCall, selectCallLock } from '../../Redux/callSelectors';
import CallReport from './Page/CallReport';
import RemoteCallScreen from './RemoteCallScreen';

const SYNCED = { label: 'Synced', icon: 'cloud-check-outline' };
const complain = toastFailure;

function HeldCall({ call, navigation }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const format = useFormat();
  const outlet = useRecord('outlets', call.outletId);
  const stockist = useRecord('outlets', call.stockistId);
  const area = useRecord('routeAreas', call.routeAreaId ?? outlet?.routeAreaId);
  const products = useById('products');
  const assets = useById('assets');
  const lock = useSelector(state => selectCallLock(state, call.date, call));
  // A recalled visit is another rep's, or older than the phone's own records.
  const own = Boolean(call.syncState);
  const refused = call.syncState === 'error';
  const shown = {
    outletName: outlet?.name,
    outletType: outlet?.type,
    ...call,
    areaName: area?.name,
    stockistName: stockist?.name,
  };

  const edit = () =>
    navigation.push('Call', { outletId: call.outletId, callId: call.id });
  const undo = () => dispatch(restoreCall(call.id)).catch(complain);
  const remove = () =>
    dispatch(deleteCall(call.id)).then(deleted => {
      if (!navigation.isFocused()) return;
      goBack();
      if (deleted)
        toast('Call deleted', { action: { label: 'Undo', onPress: undo } });
      else toast('Your change was withdrawn');
    }, complain);

  return (
    <Screen
      width="form"
      title={shown.outletName ?? 'Call'}
      subtitle={format.longDay(call.date)}
      footer={
        own &&
        !lock && (
          <>
            <Button
              grow
              variant="secondary"
              tone="danger"
              icon="trash-can-outline"
              title={refused ? 'Withdraw' : 'Delete'}
              onPress={remove}
            />
            <Button
              grow
              icon="pencil-outline"
              title={refused ? 'Mend' : 'Edit'}
              onPress={edit}
            />
          </>
        )
      }
    >
      {refused && (
        <Notice
          tone="danger"
          title="The server refused this call"
          message={call.syncMessage}
        />
      )}
      <CallReport
        call={shown}
        {...{ products, assets }}
        pill={own && (SYNC_PILLS[call.syncState] ?? SYNCED)}
        onOutlet={
          outlet && (() => navigation.push('Outlet', { outletId: outlet.id }))
        }
      />
      {own && lock ? (
        <Notice tone="neutral" icon="lock-outline" message={lock} />
      ) : null}
    </Screen>
  );
}

// A call older than the months on the device comes from the server, as a manager's does.
export default function CallDetailScreen({ navigation, route }) {
  const call = useSelector(state => selectCall(state, route.params.callId));
  // A deleted call stays in view while its screen slides away.
  const [last, setLast] = useState(call);
  if (call && call !== last) setLast(call);
  return last ? (
    <HeldCall call={last} navigation={navigation} />
  ) : (
    <RemoteCallScreen {...{ navigation, route }} />
  );
}
