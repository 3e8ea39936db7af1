import { StyleSheet } from 'react-native';
import Card from '../../../Control/Display/Card';
import { Stack } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useUser } from '../../../Hooks/useRecords.js';
import { useOwnTeam } from '../teams';
import { reportLink, useOpenLink } from '../useOpenLink';

export default function Attention({
  approvals,
  unlocks,
  unsentWork,
  finalExpenses,
  missedDays,
  missedFrom,
  exceptions,
  exceptionsFrom,
  unseenClassA,
  silentPhones,
  teamId,
}) {
  const { count, shortDate } = useFormat();
  const open = useOpenLink();
  const isAdmin = useUser().role === 'admin';
  const isNarrowed = teamId !== useOwnTeam();
  const hasRequests = approvals + unlocks + unsentWork + finalExpenses > 0;
  const items = [
    approvals && {
      icon: 'clipboard-check-outline',
      tone: 'warning',
      title: `${count(approvals, 'request')} to approve`,
      detail: 'Tour plans, leave and expenses',
      link: { screen: 'Approvals' },
    },
    unlocks && {
      icon: 'lock-open-variant-outline',
      tone: 'warning',
      title: `${count(unlocks, 'unlock')} asked for`,
      detail: isAdmin
        ? 'Reps cannot report these days until then'
        : 'Only an admin can grant them',
      link: isAdmin
        ? { screen: 'Unlocks' }
        : reportLink('reporting-status', { from: missedFrom }),
    },
    unsentWork && {
      icon: 'cellphone-arrow-down',
      tone: 'warning',
      title: `Unsent work from ${count(unsentWork, 'phone')}`,
      detail: 'Of reps who have left, to accept or discard',
      link: { screen: 'UnsentWork' },
    },
    finalExpenses && {
      icon: 'receipt-text-outline',
      tone: 'warning',
      title: `${count(finalExpenses, 'month')} of final expenses`,
      detail: 'Of reps who have left, to submit for approval',
      link: { screen: 'FinalExpenses' },
    },
    missedDays && {
      icon: 'calendar-remove-outline',
      tone: 'danger',
      title: count(missedDays, 'missed day'),
      detail: `Since ${shortDate(missedFrom)}`,
      link: reportLink('reporting-status', {
        by: 'repDay',
        status: 'missed',
        from: missedFrom,
      }),
    },
    exceptions && {
      icon: 'eye-outline',
      tone: 'warning',
      title: `${count(exceptions, 'thing')} to look at`,
      detail: `Unusual reporting since ${shortDate(exceptionsFrom)}`,
      link: reportLink('exceptions', { from: exceptionsFrom }),
    },
    unseenClassA && {
      icon: 'account-star-outline',
      tone: 'danger',
      title: count(unseenClassA, 'class A doctor'),
      detail: 'Not yet seen this month',
      link: reportLink('visit-frequency', {
        by: 'doctor',
        visitClass: 'A',
        standing: 'unseen',
      }),
    },
    silentPhones && {
      icon: 'cellphone-off',
      tone: 'warning',
      title: `${count(silentPhones, 'phone')} not synced`,
      detail: 'For two days or more',
      link: reportLink('phone-sync'),
    },
  ].filter(Boolean);
  return (
    <Card
      fill
      title="Needs attention"
      subtitle={
        isNarrowed && hasRequests
          ? 'Requests are those of all your teams'
          : undefined
      }
    >
      <Stack gap={0} style={styles.flush}>
        {items.map(({ link, ...item }) => (
          <ListRow
            plain
            key={item.icon}
            {...item}
            onPress={link ? () => open(link) : undefined}
          />
        ))}
        {items.length === 0 && (
          <ListRow
            plain
            icon="check-circle-outline"
            tone="success"
            title="All clear"
            detail="Nothing is waiting or overdue"
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -12, marginVertical: -8 },
});
