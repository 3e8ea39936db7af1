import { useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { makeStyles, useTheme } from '../../Themes/theme';
import IconButton from '../Button/IconButton';
import { Row, Stack } from '../Layout/Layout';
import Text from '../Display/Text';
import useFault from './useFault';

// `read(text)` gives the number that was typed, or else the text, which then stays as the value.
export default function Stepper({
  label,
  value,
  onChange,
  read,
  max,
  error,
  disabled,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const input = useRef(null);
  const view = useFault(error, input);
  // The typed text stays while it parses to the value, so that it is not reformatted during typing.
  const [typed, setTyped] = useState(null);
  const shown =
    typed !== null && read(typed) === value ? typed : String(value || '');
  const type = text => {
    setTyped(text);
    onChange(read(text));
  };
  return (
    <Stack ref={view} gap={0}>
      <Row
        gap={0}
        dataSet={{ frame: true }}
        style={[
          styles.frame,
          value > 0 && styles.filled,
          error && styles.invalid,
        ]}
      >
        <IconButton
          icon="minus"
          label={`Decrease ${label}`}
          disabled={disabled || !value}
          onPress={() => onChange(error ? 0 : value - 1)}
        />
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          selectTextOnFocus
          readOnly={disabled}
          value={shown}
          placeholder="0"
          placeholderTextColor={colors.muted}
          onChangeText={type}
          onBlur={() => setTyped(null)}
          style={[styles.input, shown.length > 4 && styles.long]}
        />
        <IconButton
          icon="plus"
          label={`Increase ${label}`}
          disabled={disabled || Boolean(error) || value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
      {error ? (
        <Text role="alert" variant="label" tone="danger" align="center">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones, touch }) => ({
  frame: {
    borderRadius: touch / 2 + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.band },
  invalid: { borderColor: tones.danger.fill, backgroundColor: colors.card },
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
