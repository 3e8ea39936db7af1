import { View } from 'react-native';
import { monthOf } from '../../../../domain/dates/dates.js';
import Icon from '../../../Control/Display/Icon';
import { Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import Touch from '../../../Control/Button/Touch';
import { useFormat } from '../../../Hooks/useFormat.js';
import { makeStyles } from '../../../Themes/theme';

const KINDS = {
  DA: { name: 'DA', icon: 'calendar-check-outline' },
  travel: { name: 'Travel', icon: 'road-variant' },
  other: { name: 'Other', icon: 'receipt-text-outline' },
  adjustment: { name: 'Adjustment', icon: 'plus-minus-variant' },
};

function detailOf({ kind, note, date, month }, format) {
  if (kind === 'adjustment')
    return `Corrects this day’s pay in the statement of ${format.month(monthOf(date))}`;
  const late = monthOf(date) !== month && 'Late claim';
  return [late, note].filter(Boolean).join(' · ');
}

// `day` is the closed day behind the line, given where its kilometres are to be judged.
export default function ExpenseLine({ line, day, onPress }) {
  const format = useFormat();
  const styles = useStyles();
  const { name, icon } = KINDS[line.kind];
  const Frame = onPress ? Touch : View;
  const detail = detailOf(line, format);
  const showsKm = day && ['travel', 'adjustment'].includes(line.kind);
  return (
    <View role="listitem">
      <Frame onPress={onPress} style={styles.line}>
        <Icon name={icon} size={20} tone="accent" />
        <Stack grow gap={2}>
          <Text>
            <Text bold>{name}</Text>
            {detail ? <Text variant="detail">{`  ${detail}`}</Text> : null}
          </Text>
          {showsKm ? (
            <Text
              variant="detail"
              tone={day.km > day.suggestedKm ? 'warning' : 'muted'}
            >
              {`Claimed ${format.number(day.km)} km, suggested ${format.number(day.suggestedKm)} km`}
            </Text>
          ) : null}
          {line.syncState === 'error' && (
            <Text variant="detail" tone="danger">
              {`Refused: ${line.syncMessage}`}
            </Text>
          )}
        </Stack>
        {onPress ? (
          <Icon name="pencil-outline" size={18} tone="accent" />
        ) : null}
        <Text bold>{format.money(line.amount)}</Text>
      </Frame>
    </View>
  );
}

const useStyles = makeStyles(({ space, touch }) => ({
  line: {
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
}));
