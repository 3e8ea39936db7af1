import { useController } from 'react-hook-form';
import TextField from './TextField';

export default function FormField({
  as: Input = TextField,
  control,
  name,
  rules,
  onChange,
  ...props
}) {
  const { field, fieldState } = useController({ control, name, rules });
  const change = value => {
    field.onChange(value);
    onChange?.(value);
  };
  return (
    <Input
      value={field.value}
      onChange={change}
      error={fieldState.error?.message}
      {...(Input === TextField && { ref: field.ref, onBlur: field.onBlur })}
      {...props}
    />
  );
}
