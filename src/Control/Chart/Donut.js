import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../Themes/theme';
import formatFigure from './formatFigure';
import { Row, Stack } from '../Layout/Layout';
import Text from '../Display/Text';
import { Swatch } from './Legend';

const THICKNESS = 18;

export default function Donut({
  data,
  label,
  format = formatFigure,
  centre,
  caption,
  size = 132,
}) {
  const { colors, tones, series } = useTheme();
  const radius = size / 2;
  const total = data.reduce((sum, item) => sum + item.value, 0);
  const slices = pie()
    .sort(null)
    .value(item => item.value)
    .padAngle(0.02)(data);
  const shape = arc()
    .innerRadius(radius - THICKNESS)
    .outerRadius(radius)
    .cornerRadius(3);
  const colorOf = index =>
    tones[data[index].tone]?.fill ?? series[index % series.length];
  return (
    <Row role="group" aria-label={label} gap="lg" wrap justify="center">
      <View>
        <Svg
          aria-hidden
          width={size}
          height={size}
          viewBox={`${-radius} ${-radius} ${size} ${size}`}
        >
          {total === 0 && (
            <Circle
              r={radius - THICKNESS / 2}
              strokeWidth={THICKNESS}
              stroke={colors.track}
              fill="none"
            />
          )}
          {slices.map(
            (slice, index) =>
              slice.value > 0 && (
                <Path key={index} d={shape(slice)} fill={colorOf(index)} />
              ),
          )}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <Text variant="strong" align="center">
            {centre ?? format(total)}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
      </View>
      <Stack gap="sm" style={styles.legend}>
        {data.map((item, index) => (
          <Row key={index}>
            <Swatch color={colorOf(index)} />
            <Text variant="detail" lines={2} grow>
              {item.label}
            </Text>
            <Text variant="label" bold align="right">
              {format(item.value)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: THICKNESS,
  },
  legend: { flexGrow: 1, flexBasis: 160, maxWidth: 360 },
});
