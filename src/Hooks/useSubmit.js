import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

// A form checked by a schema. `submit` runs `onValid` with the parsed values; if that fails,
// `failure` holds the message and the fields keep what was typed.
export function useSubmit({ schema, defaultValues, onValid }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting, isDirty, dirtyFields } = form.formState;
  const send = form.handleSubmit(async values => {
    try {
      await onValid(values, { ...form, dirtyFields });
    } catch (error) {
      form.setError('root', { message: error.message, type: error.status });
    }
  });
  return {
    ...form,
    submit: () => (isSubmitting ? undefined : send()),
    busy: isSubmitting,
    dirty: isDirty,
    failure: errors.root?.message,
    failureStatus: errors.root?.type,
  };
}
