import { area, curveMonotoneX, line } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../Themes/theme';
import { useWidth } from '../Layout';

export default function Sparkline({ values, tone = 'brand', height = 32 }) {
  const { fill, tint } = useTheme().tones[tone];
  const [width, onLayout] = useWidth();
  const known = values.filter(value => value != null);
  const low = Math.min(0, ...known);
  const span = Math.max(...known) - low || 1;
  const x = (_, index) => (index / (known.length - 1)) * width;
  const y = value => height - 2 - ((value - low) / span) * (height - 4);
  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      {width > 0 && known.length > 1 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={area(x, height, y).curve(curveMonotoneX)(known)}
            fill={tint}
          />
          <Path
            d={line(x, y).curve(curveMonotoneX)(known)}
            stroke={fill}
            strokeWidth={2}
            fill="none"
          />
        </Svg>
      )}
    </View>
  );
}
