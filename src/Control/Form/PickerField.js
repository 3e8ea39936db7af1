import { useState } from 'react';
import FieldButton from './FieldButton';
import PickerSheet from './PickerSheet';

export default function PickerField({
  options,
  value,
  onChange,
  multiple,
  ...field
}) {
  const [open, setOpen] = useState(false);
  const chosen = multiple ? (value ?? []) : [value];
  const text = options
    .filter(option => chosen.includes(option.value))
    .map(option => option.label)
    .join(', ');
  return (
    <FieldButton {...field} text={text} onPress={() => setOpen(true)}>
      <PickerSheet
        {...{ options, value, onChange, multiple }}
        visible={open}
        title={field.label}
        onClose={() => setOpen(false)}
      />
    </FieldButton>
  );
}
