import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import { View } from 'react-native';
import { LINE_KINDS } from '../../../../domain/expenses/statements.js';
import { SYNC_PILLS } from '../../../Content/RequestState';
import Card from '../../../Control/Display/Card';
import { Row } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { makeStyles } from '../../../Themes/theme';
import ExpenseLine from '../Items/ExpenseLine';

// A statement's lines by day, the latest first. `onEdit(line)` makes the rep's own claims pressable.
export default function StatementLines({ lines, days = [], onEdit }) {
  const format = useFormat();
  const styles = useStyles();
  const byDate = groupBy(
    orderBy(
      lines,
      ['date', line => LINE_KINDS.indexOf(line.kind), 'id'],
      ['desc'],
    ),
    'date',
  );
  return (
    <Card flush style={styles.card}>
      {Object.entries(byDate).map(([date, ofDay]) => (
        <View key={date}>
          <Row style={styles.date}>
            <Text variant="label" bold tone="brand" grow>
              {format.day(date)}
            </Text>
            {ofDay.some(line => line.syncState === 'pending') && (
              <Pill {...SYNC_PILLS.pending} />
            )}
          </Row>
          <View role="list" aria-label={format.date(date)}>
            {ofDay.map(line => (
              <ExpenseLine
                key={line.id}
                line={line}
                day={days.find(day => day.date === date)}
                onPress={
                  onEdit && line.kind === 'other'
                    ? () => onEdit(line)
                    : undefined
                }
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { overflow: 'hidden' },
  date: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.band,
  },
}));
