import { Picker } from '@react-native-picker/picker';

// The platform pickers hand values back as strings, so options are addressed by position.
export default function OptionPicker({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...picker
}) {
  const known = options.some(option => option.value === value);
  const items = known
    ? options
    : [{ value: null, label: placeholder }, ...options];
  return (
    <Picker
      selectedValue={known ? String(value) : 'null'}
      onValueChange={(_, index) => onChange(items[index].value)}
      {...picker}
    >
      {items.map(item => (
        <Picker.Item
          key={String(item.value)}
          value={String(item.value)}
          label={item.label}
        />
      ))}
    </Picker>
  );
}
