import { useTheme } from '../../Themes/theme';
import Field, { FieldFrame, useFieldStyles } from './Field';
import OptionPicker from './OptionPicker';

export default function Select({
  options,
  value,
  onChange,
  placeholder,
  disabled,
  ...field
}) {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <FieldFrame error={field.error} disabled={disabled}>
        <OptionPicker
          {...{ options, value, onChange, placeholder }}
          accessibilityLabel={field.label}
          mode="dropdown"
          enabled={!disabled}
          dropdownIconColor={colors.muted}
          style={styles.input}
        />
      </FieldFrame>
    </Field>
  );
}
