import { area, curveMonotoneX, line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../Themes/theme';

const WIDTH = 200;

export default function Sparkline({ values, tone = 'brand', height = 32 }) {
  const { fill, tint } = useTheme().tones[tone];
  const known = values.filter(value => value != null);
  const low = Math.min(0, ...known);
  const span = Math.max(...known) - low || 1;
  const x = (_, index) => (index / (known.length - 1)) * WIDTH;
  const y = value => height - 2 - ((value - low) / span) * (height - 4);
  return (
    <View aria-hidden style={{ height }}>
      {known.length > 1 && (
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${WIDTH} ${height}`}
          preserveAspectRatio="none"
        >
          <Path
            d={area(x, height, y).curve(curveMonotoneX)(known)}
            fill={tint}
          />
          <Path
            d={line(x, y).curve(curveMonotoneX)(known)}
            stroke={fill}
            strokeWidth={2}
            fill="none"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      )}
    </View>
  );
}
