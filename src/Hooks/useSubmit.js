import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { useForm } from 'react-hook-form';

// A form checked by a schema. `submit` runs `onValid` with the parsed values; if that fails,
// `failure` holds the message and the fields keep what was typed. An edit sends only `touched`, the values
// that were changed in the form, so that what someone else changed meanwhile stays.
export function useSubmit({ schema, defaultValues, onValid }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting, isDirty } = form.formState;
  const send = form.handleSubmit(async values => {
    const touched = pickBy(
      values,
      (_, name) =>
        !isEqual(form.getValues(name), form.formState.defaultValues[name]),
    );
    try {
      await onValid(values, { ...form, touched });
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
