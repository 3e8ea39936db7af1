import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import Section from '../../../Content/Section';
import Button from '../../../Control/Button';
import Notice from '../../../Control/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';
import DayNotices from '../../Day/Page/DayNotices';
import Worklist from '../../Day/Page/Worklist';
import { joined } from '../../Territory/words';

export default function TodaysOutlets({ day, action }) {
  const navigation = useNavigation();
  const format = useFormat();
  const openDay = useCallback(() => navigation.navigate('Day'), [navigation]);
  return (
    <Section
      title="Today’s outlets"
      action={day.calls.length || !day.closeLock ? action : undefined}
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
      {!day.closed && day.worklist.length > 0 && (
        <Button
          variant="secondary"
          title={`See the whole worklist (${day.worklist.length})`}
          onPress={openDay}
        />
      )}
    </Section>
  );
}
