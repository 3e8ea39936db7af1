import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

// A form checked by a schema. `submit` runs `onValid` with the parsed values; if that fails,
// `failure` holds the message and the fields keep what was typed. An edit sends only `touched`, the values
// that were changed in the form, so that what someone else changed meanwhile stays.
// With `onlyTouched` the rest is not checked either, so a stored value that breaks a rule blocks nothing.
export function useSubmit({ schema, defaultValues, onlyTouched, onValid }) {
  const isTouched = name =>
    !isEqual(form.getValues(name), form.formState.defaultValues[name]);
  const touchedOf = fields => pickBy(fields, (_, name) => isTouched(name));
  const rules = () =>
    onlyTouched ? z.object(touchedOf(schema.shape)) : schema;
  const form = useForm({
    resolver: (...given) => zodResolver(rules())(...given),
    defaultValues,
  });
  const { errors, isSubmitting, isDirty } = form.formState;
  const send = form.handleSubmit(async values => {
    try {
      await onValid(values, { ...form, touched: touchedOf(values) });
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
