import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { latestDecline } from '../../../../domain/days/days.js';
import { confirm, prompt } from '../../../Control/Overlay/questions';
import Notice from '../../../Control/Display/Notice';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { requestUnlock, settleAsNotWorked } from '../dayActions';
import { withdrawRecord } from '../../../Controller/RecordController.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useList, useToday } from '../../../Hooks/useRecords.js';

export function Lock({ day: { date, dcr, lock, status } }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const requests = useList('unlockRequests').filter(one => one.date === date);
  const waiting = requests.find(one => one.state === 'requested');

  async function ask() {
    const reason = await prompt({
      title: `Request unlock of ${format.day(date)}`,
      message: 'Tell the admin what you need to add or change.',
      confirmLabel: 'Send request',
    });
    if (reason === null) return;
    await dispatch(requestUnlock(date, reason));
    toast('Request saved');
  }

  if (waiting) {
    return (
      <Notice
        icon="lock-clock"
        title="Unlock requested"
        message={
          waiting.syncState === 'synced'
            ? 'An admin has your request. The answer comes with a later sync.'
            : (waiting.syncMessage ?? 'It goes to the admin at the next sync.')
        }
      />
    );
  }
  const refusal = latestDecline(requests, dcr);
  const missed = status === 'missed' && 'This day was missed';
  return (
    <Notice
      tone={refusal || missed ? 'warning' : 'neutral'}
      icon="lock-outline"
      title={refusal ? 'Your request was declined' : missed}
      message={refusal ? refusal.comment : lock}
      action={{
        label: 'Request unlock',
        onPress: () => ask().catch(toastFailure),
      }}
    />
  );
}

export function RefusedCall({ closed }) {
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      title="A call of this day was refused"
      message={
        closed
          ? 'It does not count. Move it, withdraw it or request an unlock.'
          : 'Fix or withdraw it. Until then the day cannot be closed.'
      }
      action={{ label: 'Fix it', onPress: () => navigation.navigate('Sync') }}
    />
  );
}

export function Emptied({ day: { date }, onSettled }) {
  const dispatch = useDispatch();
  const format = useFormat();
  async function settle() {
    const sure = await confirm({
      title: `Settle ${format.day(date)} as not worked?`,
      message: 'It earns nothing, and its unlock ends.',
      confirmLabel: 'Not worked',
    });
    if (!sure) return;
    await dispatch(settleAsNotWorked(date));
    toast('Day settled as not worked');
    onSettled?.();
  }
  return (
    <Notice
      tone="warning"
      title="This day has no calls and earns nothing"
      message="Add a call and close it again, or settle it as not worked."
      action={{
        label: 'Settle it',
        onPress: () => settle().catch(toastFailure),
      }}
    />
  );
}

const LAPSED = {
  meeting:
    'It was closed as a meeting that is no longer in your plan, so it earns nothing.',
  training:
    'It was closed as training that no longer applies, so it earns nothing.',
  camp: 'It was closed as a camp that no longer applies, so it earns nothing.',
  transit:
    'It was closed as transit that no longer applies, so it earns nothing.',
  leave: 'It was closed as leave that no longer applies.',
  holiday: 'It was closed as a holiday that is no longer in your plan.',
};

// A rejected change has a notice of its own.
function Lapsed({ day: { date, dcr, calls, status } }) {
  const rejected = useList('dayRevisions').some(
    each => each.date === date && each.state === 'rejected',
  );
  const owed = !calls.length && (status === 'open' || status === 'missed');
  const message = dcr?.state === 'open' && owed && LAPSED[dcr.closedAs];
  return message && !rejected ? (
    <Notice
      tone="warning"
      title="This day is no longer closed"
      message={message}
    />
  ) : null;
}

export default function DayNotices({ day }) {
  const dispatch = useDispatch();
  const today = useToday();
  const { refusal } = day;
  return (
    <>
      {refusal && (
        <Notice
          tone={refusal.status === 'conflict' ? 'warning' : 'danger'}
          message={refusal.message}
          action={{
            label: 'Dismiss',
            onPress: () =>
              dispatch(withdrawRecord('dcrs', refusal.id)).catch(toastFailure),
          }}
        />
      )}
      {day.callRefused && <RefusedCall closed={day.closed} />}
      {day.emptied && <Emptied day={day} />}
      <Lapsed day={day} />
      {day.lock && day.date <= today && <Lock day={day} />}
    </>
  );
}
