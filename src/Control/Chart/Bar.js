import clamp from 'lodash/clamp.js';
import { View } from 'react-native';
import { makeStyles, progressTone, useTheme } from '../../Themes/theme';

export default function Bar({
  percent,
  tone = progressTone(percent),
  label = 'Progress',
  marker,
}) {
  const { tones } = useTheme();
  const styles = useStyles();
  const filled = clamp(percent || 0, 0, 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filled)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${filled}%`, backgroundColor: tones[tone].fill },
        ]}
      />
      {marker != null && (
        <View style={[styles.marker, { left: `${clamp(marker, 0, 100)}%` }]} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.track,
  },
  fill: { height: 8, borderRadius: 4 },
  marker: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 14,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));
