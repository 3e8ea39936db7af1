import { makeStyles } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Field from './Field';
import { Stack } from '../Layout/Layout';
import Text from '../Display/Text';
import Touch from '../Button/Touch';

// The whole row is the target, which the platform's small switch alone would not be.
export default function SwitchRow({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
  style,
}) {
  const styles = useStyles();
  return (
    <Field error={error} style={style}>
      <Touch
        role="switch"
        label={label}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Stack gap={0} style={styles.words}>
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="detail">{hint}</Text> : null}
        </Stack>
        <Box style={[styles.track, value && styles.on]}>
          <Box style={styles.thumb} />
        </Box>
      </Touch>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space, touch }) => ({
  row: {
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.fieldBorder,
  },
  on: { alignItems: 'flex-end', backgroundColor: tones.brand.fill },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.onBrand,
  },
}));
