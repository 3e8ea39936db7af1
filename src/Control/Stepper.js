import { TextInput } from 'react-native';
import { makeStyles, useTheme } from '../Themes/theme';
import IconButton from './IconButton';
import { Row } from './Layout';

export default function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = 999999,
  step = 1,
  disabled,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const count = value ?? 0;
  const type = text => {
    if (/^\d*$/.test(text) && Number(text) <= max) {
      onChange(Number(text));
    }
  };
  return (
    <Row
      gap={0}
      dataSet={{ frame: true }}
      style={[styles.frame, count > 0 && styles.filled]}
    >
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        disabled={disabled || count <= min}
        onPress={() => onChange(Math.max(min, count - step))}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        readOnly={disabled}
        value={count ? String(count) : ''}
        placeholder="0"
        placeholderTextColor={colors.muted}
        onChangeText={type}
        onBlur={() => count < min && onChange(min)}
        style={[styles.input, count > 9999 && styles.long]}
      />
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        disabled={disabled || count >= max}
        onPress={() => onChange(Math.min(max, count + step))}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, touch }) => ({
  frame: {
    borderRadius: touch / 2 + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.band },
  input: {
    flexGrow: 1,
    width: touch,
    minHeight: touch,
    padding: 0,
    textAlign: 'center',
    fontSize: 16,
    fontWeight: '700',
    color: colors.text,
  },
  long: { width: 68 },
}));
