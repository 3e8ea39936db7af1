import { View } from 'react-native';
import { makeStyles, progressTone, useTheme } from '../../Themes/theme';
import formatFigure from './formatFigure';
import { Row, Stack } from '../Layout/Layout';
import Text from '../Display/Text';
import Touch from '../Button/Touch';

// With `ownScale`, each bar's target is the full width.
export default function BarChart({
  data,
  label,
  format = formatFigure,
  max,
  ownScale,
  onPress,
}) {
  const { tones } = useTheme();
  const styles = useStyles();
  const longest =
    max ??
    Math.max(
      0,
      ...data.flatMap(({ value, target }) => [value ?? 0, target ?? 0]),
    );
  const Item = onPress ? Touch : View;
  return (
    <Stack role="group" aria-label={label} gap={0}>
      {data.map((item, index) => {
        const tone =
          item.tone ??
          (item.target
            ? progressTone((item.value / item.target) * 100)
            : 'brand');
        const track = item.target ?? max;
        const full = ownScale ? item.target : longest;
        const share = value =>
          `${value > 0 ? Math.min(100, (value / full) * 100) : 0}%`;
        return (
          <Item key={index} onPress={() => onPress(item)} style={styles.item}>
            <Row>
              <Text variant="label" lines={1} grow>
                {item.label}
              </Text>
              <Text variant="label" bold align="right">
                {format(item.value)}
                {item.target != null && (
                  <Text variant="detail"> of {format(item.target)}</Text>
                )}
              </Text>
            </Row>
            <View style={styles.lane}>
              {track != null && (
                <View
                  style={[styles.bar, styles.target, { width: share(track) }]}
                />
              )}
              <View
                style={[
                  styles.bar,
                  {
                    width: share(item.value),
                    backgroundColor: tones[tone].fill,
                  },
                ]}
              />
            </View>
          </Item>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  item: {
    minHeight: touch,
    justifyContent: 'center',
    gap: space.xs,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
  lane: { height: 10 },
  bar: { position: 'absolute', height: 10, borderRadius: 5 },
  target: { backgroundColor: colors.track },
}));
