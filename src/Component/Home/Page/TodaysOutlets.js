import { useNavigation } from '@react-navigation/native';
import Section from '../../../Content/Section';
import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';
import DayNotices from '../../Day/Page/DayNotices';
import Worklist from '../../Day/Page/Worklist';
import { joined } from '../../Territory/words';

export default function TodaysOutlets({ day }) {
  const navigation = useNavigation();
  const format = useFormat();
  const openDay = () => navigation.navigate('Day');
  const seeAll = { label: 'See all', onPress: openDay };
  return (
    <Section
      title="Today’s outlets"
      action={!day.closed && day.worklist.length > 0 && seeAll}
    >
      {day.closed && !day.refusal && !day.callRefused ? (
        <Notice
          tone="success"
          title="Today is closed"
          message={joined([
            day.totals.visits && `${day.totals.visits} met`,
            day.totals.notMet && `${day.totals.notMet} not met`,
            `${format.number(day.dcr.km)} km`,
          ])}
          action={{ label: 'View', onPress: openDay }}
        />
      ) : (
        <DayNotices day={day} />
      )}
      {!day.closed && <Worklist brief day={day} />}
    </Section>
  );
}
