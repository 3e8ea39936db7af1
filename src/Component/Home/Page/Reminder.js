import { useNavigation } from '@react-navigation/native';
import { monthOf } from '../../../../domain/dates/dates.js';
import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';

const REFUSAL = { tone: 'danger', icon: 'comment-text-outline' };

const leaveWas = what => when => ({
  ...REFUSAL,
  title: `Your leave from ${when} was ${what}`,
  label: 'View',
  screen: 'Leave',
});

// `when` is the reminder's month or date in words.
const KINDS = {
  planMissing: (when, thisMonth) => ({
    icon: 'calendar-plus',
    message: thisMonth
      ? "Create this month's tour plan"
      : `Create the tour plan for ${when}`,
    label: 'Plan',
    screen: 'TourPlan',
  }),
  planUnsent: when => ({
    icon: 'calendar-edit',
    message: `Submit the tour plan for ${when}`,
    label: 'Plan',
    screen: 'TourPlan',
  }),
  planRejected: when => ({
    ...REFUSAL,
    title: `The tour plan for ${when} was sent back`,
    label: 'Fix',
    screen: 'TourPlan',
  }),
  statementUnsent: when => ({
    icon: 'receipt-text-outline',
    message: `Submit the expenses for ${when}`,
    label: 'Review',
    screen: 'Expenses',
  }),
  statementRejected: when => ({
    ...REFUSAL,
    title: `The expenses for ${when} were sent back`,
    label: 'Fix',
    screen: 'Expenses',
  }),
  leaveRejected: leaveWas('rejected'),
  leaveCancelled: leaveWas('cancelled'),
  leaveShortened: leaveWas('shortened'),
  revisionRejected: when => ({
    ...REFUSAL,
    title: `Your change to ${when} was rejected`,
    label: 'View',
    screen: 'Day',
  }),
  dayMissed: when => ({
    tone: 'warning',
    icon: 'lock-outline',
    title: `${when} was missed`,
    message: 'If you worked that day, request an unlock.',
    label: 'View',
    screen: 'Day',
  }),
  unlockDeclined: when => ({
    ...REFUSAL,
    title: `The unlock of ${when} was declined`,
    label: 'View',
    screen: 'Day',
  }),
};

export default function Reminder({ kind, month, date, comment }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { label, screen, ...notice } = KINDS[kind](
    month ? format.month(month) : format.shortDate(date),
    month === monthOf(useToday()),
  );
  const onPress = () => navigation.navigate(screen, { month, date });
  return <Notice message={comment} {...notice} action={{ label, onPress }} />;
}
