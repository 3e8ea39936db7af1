import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';
import { selectUnfinishedDays } from '../../../Redux/daySelectors.js';
import { selectReminders } from '../../../Redux/reminderSelectors.js';
import Repricings from '../../Call/Items/Repricings';
import Capped from '../../Day/Page/Capped';
import InstallPrompt from './InstallPrompt';
import Reminder from './Reminder';

const SHOWN = 2;
const REMINDERS_SHOWN = 3;

function UnfinishedDay({ day: { date, dcr, calls, closeLock }, more }) {
  const navigation = useNavigation();
  const format = useFormat();
  const unlocked = dcr?.state === 'unlocked';
  const closes = !unlocked && !closeLock;
  const advice = unlocked
    ? 'Make your changes, then close it.'
    : calls.length
      ? `Close it to claim the allowance for ${format.count(calls.length, 'call')}.`
      : 'Report it before midnight, when it locks.';
  return (
    <Notice
      tone={unlocked ? 'info' : 'warning'}
      icon={unlocked ? 'lock-open-variant-outline' : 'clock-alert-outline'}
      title={`${format.relativeDate(date)} is ${unlocked ? 'unlocked' : 'still open'}`}
      message={
        more ? `${advice} ${format.count(more, 'earlier day')} too.` : advice
      }
      action={{
        label: closes ? 'Close it' : 'Open it',
        onPress: () =>
          navigation.navigate(closes ? 'CloseDay' : 'Day', { date }),
      }}
    />
  );
}

export default function Prompts() {
  const reminders = useSelector(selectReminders);
  const unfinished = useSelector(selectUnfinishedDays);
  return (
    <>
      {unfinished.slice(0, SHOWN).map((day, index) => (
        <UnfinishedDay
          key={day.date}
          day={day}
          more={index === SHOWN - 1 ? unfinished.length - SHOWN : 0}
        />
      ))}
      <Repricings />
      <Capped items={reminders} first={REMINDERS_SHOWN}>
        {reminder => (
          <Reminder key={Object.values(reminder).join()} {...reminder} />
        )}
      </Capped>
      <InstallPrompt />
    </>
  );
}
