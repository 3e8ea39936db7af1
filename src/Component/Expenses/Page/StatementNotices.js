import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq.js';
import { ConflictNotices, RequestNotices } from '../../../Content/RequestState';
import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';

export default function StatementNotices({ statement, frozen }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { month, refused, unpaidDays, openDates, unlockedDates } = statement;
  const categories = uniq(unpaidDays.map(day => day.category)).join(' and ');
  return (
    <>
      <RequestNotices request={statement} />
      {statement.state === 'submitted' &&
      statement.beforeRestore?.approvedAt ? (
        <Notice
          title="Approved before the server was restored"
          message="The office has to confirm that. There is nothing for you to do."
        />
      ) : null}
      <ConflictNotices entities={['expenses', 'statements']} month={month} />
      {refused.length > 0 && (
        <Notice
          tone="danger"
          title={`${format.count(refused.length, 'record')} of this month refused`}
          message="Fix or withdraw what was refused before you submit."
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      )}
      {unpaidDays.length > 0 && (
        <Notice
          tone="warning"
          title={`No rate is set for ${categories}`}
          message={`DA and travel for ${format.count(unpaidDays.length, 'closed day')} will appear once your admin sets it.`}
        />
      )}
      {!frozen && openDates.length > 0 && (
        <Notice
          tone="warning"
          title={`${format.count(openDates.length, 'day')} not closed`}
          message={`Close ${openDates.map(format.shortDate).join(', ')} to get the DA and travel.`}
          action={{
            label: 'Open',
            onPress: () => navigation.navigate('Day', { date: openDates[0] }),
          }}
        />
      )}
      {!frozen && unlockedDates.length > 0 && (
        <Notice
          icon="lock-open-variant-outline"
          title={`${format.count(unlockedDates.length, 'day')} unlocked`}
          message={`${unlockedDates.map(format.shortDate).join(', ')}: paid with the kilometres of the last close until closed again.`}
          action={{
            label: 'Open',
            onPress: () =>
              navigation.navigate('Day', { date: unlockedDates[0] }),
          }}
        />
      )}
    </>
  );
}
