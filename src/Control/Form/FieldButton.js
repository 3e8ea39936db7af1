import Field, { FieldFrame, useFieldStyles } from './Field';
import Icon from '../Display/Icon';
import Text from '../Display/Text';
import Touch from '../Button/Touch';

// Looks like a field, and opens a picker.
export default function FieldButton({
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  onPress,
  children,
  ...field
}) {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <FieldFrame
        as={Touch}
        label={`${field.label}: ${text || placeholder}`}
        error={field.error}
        disabled={disabled}
        onPress={onPress}
      >
        <Text lines={1} tone={text ? 'text' : 'muted'} style={styles.shown}>
          {text || placeholder}
        </Text>
        <Icon name={icon} size={20} style={styles.adornment} />
      </FieldFrame>
      {children}
    </Field>
  );
}
