import { View } from 'react-native';
import { makeStyles, useTheme } from '../Themes/theme';
import Icon from './Icon';
import Text from './Text';

export default function Pill({ label, tone = 'neutral', icon, style }) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.slot, style]}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon ? <Icon name={icon} size={13} tone={tone} /> : null}
        <Text variant="caption" tone={tone} lines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  slot: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 12 },
}));
