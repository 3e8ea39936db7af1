import clamp from 'lodash/clamp.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { progressTone, useTheme } from '../../Themes/theme';
import Text from '../Display/Text';

export default function Ring({
  percent,
  size = 76,
  tone = progressTone(percent),
  label = 'Progress',
  text,
}) {
  const { colors, tones } = useTheme();
  const stroke = Math.round(size / 9);
  const centre = size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - stroke / 2,
    strokeWidth: stroke,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  const shown = text ?? (percent == null ? '–' : `${Math.round(percent)}%`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${shown}`}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={tones[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[(length * clamp(percent, 0, 100)) / 100, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <Text
          variant={size >= 100 ? 'figure' : size >= 64 ? 'strong' : 'caption'}
          tone="text"
          maxFontSizeMultiplier={1.2}
        >
          {shown}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
