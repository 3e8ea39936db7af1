import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Empty from '../../Control/Display/Empty';
import Notice from '../../Control/Display/Notice';
import { toast, toastFailure } from '../../Control/Overlay/toast';
import { deleteCall, restoreCall } from '../../Controller/CallController';
import { useFormat } from '../../Hooks/useFormat';
import { useById, useKnownAreas, useRecord } from '../../Hooks/useRecords';
import useGoBack from '../../Content/useGoBack';
import {
  selectCall,
  selectCallLock,
  selectIsDeleted,
} from '../../Redux/callSelectors';
import { selectParty } from '../../Redux/territorySelectors';
import { SYNC_STATES } from '../Day/words';
import MoveCall from './Items/MoveCall';
import Repricings from './Items/Repricings';
import CallReport from './Page/CallReport';
import RemoteCallScreen from './RemoteCallScreen';

function HeldCall({ call, navigation, onLeaving }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const format = useFormat();
  const outlet = useRecord('outlets', call.outletId);
  const stockist = useSelector(state => selectParty(state, call.stockistId));
  const area = useKnownAreas()[call.routeAreaId ?? outlet?.routeAreaId];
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
  const undo = () => dispatch(restoreCall(call.id)).catch(toastFailure);
  async function remove() {
    onLeaving(call);
    try {
      const deleted = await dispatch(deleteCall(call.id));
      if (!navigation.isFocused()) return onLeaving(null);
      goBack();
      if (deleted)
        toast('Call deleted', { action: { label: 'Undo', onPress: undo } });
      else toast('Your change was withdrawn');
    } catch (error) {
      onLeaving(null);
      toastFailure(error);
    }
  }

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
              title={refused ? 'Fix' : 'Edit'}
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
      {refused && <MoveCall callId={call.id} />}
      <Repricings callId={call.id} />
      <CallReport
        call={shown}
        {...{ products, assets }}
        pill={own && SYNC_STATES[call.syncState]}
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

function DeletedCall() {
  const goBack = useGoBack();
  return (
    <Screen title="Call">
      <Empty
        icon="trash-can-outline"
        title="This call was deleted"
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}

// A call older than the months on the device comes from the server, as a manager's does.
export default function CallDetailScreen({ navigation, route }) {
  const { callId } = route.params;
  const held = useSelector(state => selectCall(state, callId));
  const deleted = useSelector(state => selectIsDeleted(state, callId));
  // A call that is deleted here stays in view while its screen slides away.
  const [leaving, setLeaving] = useState(null);
  if (deleted && !leaving) return <DeletedCall />;
  const call = held ?? leaving;
  return call ? (
    <HeldCall {...{ call, navigation }} onLeaving={setLeaving} />
  ) : (
    <RemoteCallScreen {...{ navigation, route }} />
  );
}
