import { useController } from 'react-hook-form';
import TextField from './TextField';
import { Submits } from './useFault';

export default function FormField({
  as: Input = TextField,
  control,
  name,
  rules,
  onChange,
  ...props
}) {
  const { field, fieldState, formState } = useController({
    control,
    name,
    rules,
  });
  const change = value => {
    field.onChange(value);
    onChange?.(value);
  };
  return (
    <Submits value={formState.submitCount}>
      <Input
        value={field.value}
        onChange={change}
        error={fieldState.error?.message}
        {...(Input === TextField && { onBlur: field.onBlur })}
        {...props}
      />
    </Submits>
  );
}
