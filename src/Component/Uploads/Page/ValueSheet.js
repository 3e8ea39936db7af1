import * as z from 'zod';
import * as field from '../../../../domain/values/fields.js';
import FormSheet from '../../../Content/FormSheet';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import Select from '../../../Control/Form/Select';
import { useSubmit } from '../../../Hooks/useSubmit.js';

const schema = z.object({
  key: field.name('Column'),
  value: field.name('Value'),
});

const oneOf = names => ({
  as: Select,
  options: names.map(name => ({ value: name, label: name })),
});

function controlFor({ type, options } = {}) {
  if (options) return oneOf(options.map(({ label }) => label));
  if (type === 'date') return { as: DateField };
  return type === 'month' ? { hint: 'Such as Apr-27 or 2027-04' } : {};
}

export default function ValueSheet({ fields, initialKey, onSave, onClose }) {
  const form = useSubmit({
    schema,
    defaultValues: { key: initialKey, value: '' },
    onValid({ key, value }) {
      onSave(key, value);
      onClose();
    },
  });
  const chosen = form.watch('key');
  return (
    <FormSheet
      form={form}
      title="A value for every row"
      subtitle="In place of a column that the file lacks"
      saveLabel="Use this value"
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="key"
        as={Select}
        label="Column"
        options={fields.map(({ key, label }) => ({ value: key, label }))}
      />
      <FormField
        control={form.control}
        name="value"
        label="Value"
        {...controlFor(fields.find(({ key }) => key === chosen))}
      />
    </FormSheet>
  );
}
