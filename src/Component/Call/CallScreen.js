import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Empty from '../../Control/Display/Empty';
import { useFormat } from '../../Hooks/useFormat';
import { useRecord, useToday } from '../../Hooks/useRecords';
import { selectCallLock } from '../../Redux/callSelectors';
import { callDraftKey } from '../../Redux/draftSelectors';
import { selectDraft } from '../../Redux/selectors';
import { selectCallsByDate } from '../../Redux/visitSelectors';
import { isDate } from '../../../domain/dates/dates';
import CallForm from './Page/CallForm';
import StoppedDraft from './Page/StoppedDraft';

// The call already made on this outlet that day, unless a second one has been started.
function earlierCall(state, { callId, date, outletId }) {
  if (callId || selectDraft(state, callDraftKey({ date, outletId })))
    return undefined;
  return selectCallsByDate(state)
    .get(date)
    ?.find(call => call.outletId === outletId);
}

// Shows the form, or why the call is not allowed. Once open, the form stays: saving reports a later lock.
function Gate({ navigation, outletId, date: givenDate, callId }) {
  const store = useStore();
  const format = useFormat();
  const today = useToday();
  const call = useRecord('calls', callId);
  const outlet = useRecord('outlets', outletId);
  const [date] = useState(call?.date ?? givenDate ?? today);
  const params = { outletId, date, ...(callId && { callId }) };
  const lock = useSelector(
    state => isDate(date) && selectCallLock(state, date, call),
  );
  const [earlier, setEarlier] = useState(() =>
    earlierCall(store.getState(), params),
  );
  const missing = !isDate(date) || !(callId ? call : outlet);
  const clear = !missing && !lock && !earlier;
  const [opened, setOpened] = useState(clear);
  const draft = useSelector(
    state => !opened && selectDraft(state, callDraftKey(params)),
  );
  if (clear && !opened) setOpened(true);

  if (opened || clear) return <CallForm params={params} call={call} />;
  const absence = callId ? 'This call is gone' : 'This outlet was not found';
  if (draft && (lock || missing))
    return (
      <StoppedDraft draft={draft} reason={missing ? `${absence}.` : lock} />
    );
  if (missing) {
    return (
      <Screen title="Call">
        <Empty
          icon="magnify-close"
          title={absence}
          message="It may have been removed, or moved to another territory."
          action={{
            label: 'Open the day',
            onPress: () => navigation.popTo('Day'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      width="form"
      title={outlet?.name ?? call.outletName}
      subtitle={format.longDay(date)}
      footer={
        !lock && (
          <>
            <Button
              grow
              variant="secondary"
              title="Add another call"
              onPress={() => setEarlier(undefined)}
            />
            <Button
              grow
              title="Edit that call"
              onPress={() => navigation.setParams({ callId: earlier.id })}
            />
          </>
        )
      }
    >
      {lock ? (
        <Empty
          tone="warning"
          icon="lock-outline"
          title="This day is locked"
          message={lock}
          action={{
            label: 'Open the day',
            onPress: () => navigation.popTo('Day', { date }),
          }}
        />
      ) : (
        <Empty
          icon="check-circle-outline"
          title={`You already have a call here at ${format.time(earlier.time)}`}
          message="A second call is listed in the report, but the day still counts as one visit."
        />
      )}
    </Screen>
  );
}

export default function CallScreen({ navigation, route: { params } }) {
  return (
    <Gate key={callDraftKey(params)} navigation={navigation} {...params} />
  );
}
