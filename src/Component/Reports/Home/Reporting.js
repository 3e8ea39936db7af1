import keyBy from 'lodash/keyBy.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import Donut from '../../../Control/Chart/Donut';
import Chip from '../../../Control/Button/Chip';
import IconButton from '../../../Control/Button/IconButton';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Segmented from '../../../Control/Tabs/Segmented';
import Text from '../../../Control/Display/Text';
import { toastFailure } from '../../../Control/Overlay/toast';
import { dial } from '../../../Core/dial';
import { useDirectory } from '../../../Hooks/useDirectory.js';
import { reportLink, useOpenLink } from '../useOpenLink';

const DAYS = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Yesterday' },
];

export default function Reporting({ days }) {
  const open = useOpenLink();
  const users = keyBy(useDirectory().data?.users, 'id');
  const [shown, setShown] = useState(0);
  const { date, closed, working, silent, away, silentReps } = days[shown];
  const due = closed + working + silent;
  const others = silent - silentReps.length;
  return (
    <Card
      title="Who has reported"
      action={
        <Button
          variant="text"
          title="See all"
          label="See all reps’ days"
          onPress={() =>
            open(
              reportLink('reporting-status', {
                by: 'repDay',
                from: date,
                to: date,
              }),
            )
          }
        />
      }
    >
      <Segmented
        hideLabel
        label="Day"
        options={DAYS}
        value={shown}
        onChange={setShown}
      />
      <Donut
        label="Reps by the state of their day"
        size={120}
        centre={due ? `${closed + working} of ${due}` : 'Day off'}
        caption={due ? 'reported' : undefined}
        data={[
          { label: 'Day closed', value: closed, tone: 'success' },
          { label: 'Calls in, day open', value: working, tone: 'brand' },
          { label: 'Nothing yet', value: silent, tone: 'warning' },
          { label: 'Leave or day off', value: away, tone: 'neutral' },
        ]}
      />
      {silent > 0 && (
        <Stack gap={0}>
          <Text variant="detail">{`Nothing yet from${others ? ` these and ${others} more` : ''}:`}</Text>
          <Row wrap gap={0}>
            {silentReps.map(({ repId, rep }) => (
              <Row key={repId} wrap gap={0} style={styles.rep}>
                <Chip
                  label={rep}
                  onPress={() =>
                    open({ screen: 'RepDay', params: { repId, date } })
                  }
                />
                {users[repId]?.mobile ? (
                  <IconButton
                    icon="phone-outline"
                    tone="accent"
                    label={`Ring ${rep}`}
                    onPress={() =>
                      dial(users[repId].mobile).catch(toastFailure)
                    }
                  />
                ) : null}
              </Row>
            ))}
          </Row>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rep: { maxWidth: '100%' } });
