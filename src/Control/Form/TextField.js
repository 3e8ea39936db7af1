import { useContext, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { makeStyles, useTheme } from '../../Themes/theme';
import EnterKey from './EnterKey';
import Field, { FieldFrame, useFieldStyles } from './Field';
import IconButton from '../Button/IconButton';
import Text from '../Display/Text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const KEYPADS = {
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', ...VERBATIM },
  url: { inputMode: 'url', ...VERBATIM },
};

export default function TextField({
  label,
  hideLabel,
  error: givenError,
  hint,
  grow,
  style,
  value,
  onChange,
  onSubmit,
  keypad,
  password,
  multiline,
  suffix,
  disabled,
  maxLength,
  ...rest
}) {
  const { colors } = useTheme();
  const shared = useFieldStyles();
  const styles = useStyles();
  const [revealed, setRevealed] = useState(false);
  const input = useRef(null);
  const onEnter = useContext(EnterKey);
  const text = String(value ?? '');
  // The platform's own limit would cut a long paste short without a word.
  const excess = text.trim().length - maxLength;
  const error =
    excess > 0 ? `${label} is too long. Shorten it by ${excess}.` : givenError;
  return (
    <Field {...{ label, hideLabel, error, hint, grow, style, input }}>
      <FieldFrame error={error} disabled={disabled}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={text}
          onChangeText={onChange}
          onSubmitEditing={onSubmit ?? onEnter}
          {...(onEnter && { blurOnSubmit: false })}
          readOnly={disabled}
          multiline={multiline}
          secureTextEntry={password && !revealed}
          placeholderTextColor={colors.muted}
          style={[shared.input, multiline && styles.multiline]}
          {...(password ? VERBATIM : KEYPADS[keypad])}
          {...rest}
        />
        {suffix ? (
          <Text tone="muted" style={shared.adornment}>
            {suffix}
          </Text>
        ) : null}
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </FieldFrame>
    </Field>
  );
}

const useStyles = makeStyles(({ space }) => ({
  multiline: {
    minHeight: 88,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
}));
