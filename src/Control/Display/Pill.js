import { makeStyles, useTheme } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Icon from './Icon';
import stylesBy from '../Layout/stylesBy';
import Text from './Text';

const tinted = stylesBy(backgroundColor => ({ backgroundColor }));

export default function Pill({ label, tone = 'neutral', icon, style }) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Box style={[styles.slot, style]}>
      <Box style={[styles.pill, tinted(tones[tone].tint)]}>
        {icon ? <Icon name={icon} size={13} tone={tone} /> : null}
        <Text variant="caption" tone={tone} lines={1} style={styles.label}>
          {label}
        </Text>
      </Box>
    </Box>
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
