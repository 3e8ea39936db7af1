import { scaleBand, scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { makeStyles, useTheme } from '../../Themes/theme';
import formatFigure from './formatFigure';
import { Stack, useWidth } from '../Layout/Layout';
import Text from '../Display/Text';
import useOwnSwipe from '../Tabs/useOwnSwipe';
import Legend from './Legend';

const AXIS = { left: 40, top: 10, bottom: 22 };
const LABEL_WIDTH = 60;
const ONE_SERIES = [{ key: 'value' }];

function Columns({ data, series, x, y }) {
  const width = Math.min(36, x.bandwidth() / series.length);
  const inset = (x.bandwidth() - width * series.length) / 2;
  return series.flatMap(({ key, color }, lane) =>
    data.map((point, index) => {
      const value = point[key] ?? 0;
      return (
        <Rect
          key={`${key}${index}`}
          x={x(index) + inset + lane * width}
          y={y(Math.max(0, value))}
          width={Math.max(1, width - 1)}
          height={Math.abs(y(0) - y(value))}
          rx={Math.min(4, width / 4)}
          fill={color}
        />
      );
    }),
  );
}

function Lines({ data, series, x, y }) {
  const centre = index => x(index) + x.bandwidth() / 2;
  return series.map(({ key, color }) => {
    const path = line(
      (_, index) => centre(index),
      point => y(point[key]),
    ).defined(point => point[key] != null);
    return (
      <G key={key}>
        <Path
          d={path(data) ?? ''}
          stroke={color}
          strokeWidth={2.5}
          strokeLinejoin="round"
          fill="none"
        />
        {data.length <= 31 &&
          data.map(
            (point, index) =>
              point[key] != null && (
                <Circle
                  key={index}
                  cx={centre(index)}
                  cy={y(point[key])}
                  r={3}
                  fill={color}
                />
              ),
          )}
      </G>
    );
  });
}

export default function TrendChart({
  data,
  series = ONE_SERIES,
  kind = 'columns',
  label,
  format = formatFigure,
  height = 180,
}) {
  const theme = useTheme();
  const styles = useStyles();
  const [width, onLayout] = useWidth();
  const [pointed, setPointed] = useState(null);
  const ownSwipe = useOwnSwipe();

  const lanes = series.map((lane, index) => ({
    ...lane,
    color:
      theme.tones[lane.tone]?.fill ?? theme.series[index % theme.series.length],
  }));
  const values = data.flatMap(point =>
    series.map(({ key }) => point[key] ?? 0),
  );
  const x = scaleBand([...data.keys()], [AXIS.left, width]).padding(0.25);
  const y = scaleLinear(
    [Math.min(0, ...values), Math.max(1, ...values)],
    [height - AXIS.bottom, AXIS.top],
  ).nice(3);
  const tick = y.domain()[1] >= 1000 ? y.tickFormat(3, '~s') : formatFigure;
  const every = Math.ceil(LABEL_WIDTH / x.step());
  const describe = point =>
    `${point.label}: ${series.map(lane => [lane.label, format(point[lane.key])].filter(Boolean).join(' ')).join(', ')}`;
  const pointAt = left => setPointed(Math.floor((left - AXIS.left) / x.step()));
  const followFinger = ({ nativeEvent }) => pointAt(nativeEvent.locationX);
  const Marks = kind === 'line' ? Lines : Columns;

  return (
    <Stack gap="xs">
      <View
        accessible
        role="img"
        aria-label={[label, ...data.slice(-31).map(describe)]
          .filter(Boolean)
          .join('. ')}
        onLayout={onLayout}
        {...ownSwipe}
        onStartShouldSetResponder={() => true}
        onResponderGrant={followFinger}
        onResponderMove={followFinger}
        // For a hovering mouse. Phones send no pointer events.
        onPointerMove={({ nativeEvent }) => pointAt(nativeEvent.offsetX)}
        style={{ height }}
      >
        {width > 0 && (
          <View style={styles.plot}>
            <Svg
              width="100%"
              height={height}
              viewBox={`0 0 ${width} ${height}`}
              preserveAspectRatio="none"
            >
              {data[pointed] && (
                <Rect
                  x={x(pointed) - x.step() / 8}
                  y={0}
                  width={x.step()}
                  height={y(0)}
                  rx={4}
                  fill={theme.colors.band}
                />
              )}
              <Line
                x1={AXIS.left}
                x2={width}
                y1={y(0)}
                y2={y(0)}
                stroke={theme.colors.border}
              />
              <Marks data={data} series={lanes} x={x} y={y} />
            </Svg>
            {y.ticks(3).map(value => (
              <Text
                key={value}
                variant="caption"
                align="right"
                style={[styles.yLabel, { top: y(value) - 8 }]}
              >
                {value === 0 ? 0 : tick(value)}
              </Text>
            ))}
            {data.map((item, index) => {
              const left = x(index) + (x.bandwidth() - LABEL_WIDTH) / 2;
              return (
                index % every === 0 &&
                left + LABEL_WIDTH <= width + 12 && (
                  <Text
                    key={index}
                    variant="caption"
                    align="center"
                    lines={1}
                    style={[
                      styles.xLabel,
                      { left: `${((left + LABEL_WIDTH / 2) / width) * 100}%` },
                    ]}
                  >
                    {item.label}
                  </Text>
                )
              );
            })}
          </View>
        )}
      </View>
      {series.length > 1 && <Legend items={lanes} />}
      {data.length > 0 && (
        <Text aria-hidden variant="detail">
          {describe(data[pointed] ?? data[data.length - 1])}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(() => ({
  // Drawn in proportions, so that a printed page can narrow it without a new layout.
  plot: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  yLabel: { position: 'absolute', left: 0, width: AXIS.left - 6 },
  xLabel: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
}));
