import { useContext } from 'react';
import {
  StyleSheet,
  unstable_createElement as createElement,
} from 'react-native';
import EnterKey from './EnterKey';
import Field, { FieldFrame, useFieldStyles } from './Field';

// Without an upper bound the browser accepts six-digit years.
const LAST = { date: '9999-12-31' };

export default function ClockField({
  mode,
  value,
  onChange,
  min,
  max = LAST[mode],
  disabled,
  ...field
}) {
  const shared = useFieldStyles();
  const onEnter = useContext(EnterKey);
  return (
    <Field {...field}>
      <FieldFrame error={field.error} disabled={disabled}>
        {createElement('input', {
          type: mode,
          'aria-label': field.label,
          'aria-invalid': Boolean(field.error),
          value: value ?? '',
          min,
          max,
          disabled,
          onChange: event => onChange(event.target.value),
          onKeyDown: event => event.key === 'Enter' && onEnter?.(),
          style: [shared.input, styles.bare],
        })}
      </FieldFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  bare: {
    borderWidth: 0,
    paddingVertical: 0,
    paddingRight: 8,
    boxSizing: 'border-box',
    backgroundColor: 'transparent',
    fontFamily: 'System',
  },
});
