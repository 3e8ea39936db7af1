import moment from 'moment';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, useTheme } from '../../Themes/theme';
import Text from '../Display/Text';
import Touch from '../Button/Touch';

// Below this window width a cell is too narrow for its longest word, Unlocked, at the usual size.
const TIGHT_BELOW = 390;

function DayCell({
  date,
  tone,
  label,
  subLabel,
  description = label,
  dot,
  selected,
  today,
  weekday,
  disabled,
  onPress,
}) {
  const { tones } = useTheme();
  const styles = useStyles();
  const tight = useWindowDimensions().width < TIGHT_BELOW && label?.length > 6;
  const twoLines = subLabel !== undefined;
  const day = moment(date, 'YYYY-MM-DD');
  const Cell = onPress ? Touch : View;
  const name = [
    day.format('D MMMM YYYY'),
    today && 'today',
    description,
    selected && 'selected',
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Cell
      accessible
      disabled={disabled}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        tone && { backgroundColor: tones[tone].tint },
        selected && styles.selected,
      ]}
    >
      <Text style={styles.spoken}>{name}</Text>
      {weekday && (
        <Text aria-hidden variant="caption">
          {day.format('ddd')}
        </Text>
      )}
      <Text
        aria-hidden
        bold
        align="center"
        tone={today ? 'onBrand' : tone}
        style={[styles.number, today && styles.today]}
      >
        {day.date()}
      </Text>
      <Text
        aria-hidden
        variant="caption"
        tone={tone}
        lines={1}
        style={[styles.label, tight && styles.tight, twoLines && styles.inside]}
      >
        {label}
      </Text>
      {twoLines && (
        <Text
          aria-hidden
          variant="caption"
          tone={tone}
          lines={1}
          style={[styles.label, styles.inside, styles.second]}
        >
          {subLabel}
        </Text>
      )}
      {dot ? (
        <View style={[styles.dot, { backgroundColor: tones[dot].fill }]} />
      ) : null}
    </Cell>
  );
}

export default memo(DayCell);

const useStyles = makeStyles(({ colors, radius }) => ({
  cell: {
    alignSelf: 'stretch',
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.clear,
    backgroundColor: colors.hover,
  },
  spoken: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
  selected: { borderColor: colors.accent },
  number: { minWidth: 24, lineHeight: 24 },
  today: {
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.brand,
  },
  // It may use the cell's border too.
  label: { minHeight: 15, maxWidth: '115%', fontSize: 10 },
  inside: { maxWidth: '104%' },
  second: { marginTop: -3 },
  tight: { fontSize: 9, letterSpacing: -0.3 },
  dot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 7,
    height: 7,
    borderRadius: 4,
  },
}));
