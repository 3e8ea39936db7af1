import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { prompt } from '../../../Control/questions';
import Notice from '../../../Control/Notice';
import { toast, toastFailure } from '../../../Control/toast';
import { requestUnlock } from '../dayActions';
import { withdrawRecord } from '../../../Controller/RecordController.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useList, useToday } from '../../../Hooks/useRecords.js';

export function Lock({ day: { date, lock, status } }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const requests = useList('unlockRequests').filter(one => one.date === date);
  const [waiting, granted, declined] = ['requested', 'granted', 'declined'].map(
    state => requests.find(one => one.state === state),
  );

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
  // After a grant, an earlier refusal is no longer news.
  const refusal = !granted && declined;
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

export function RefusedCall() {
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      title="A call of this day was refused"
      message="Mend or withdraw it. Until then the day cannot be closed."
      action={{ label: 'Mend it', onPress: () => navigation.navigate('Sync') }}
    />
  );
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
      {day.callRefused && <RefusedCall />}
      {day.lock && day.date <= today && <Lock day={day} />}
    </>
  );
}
