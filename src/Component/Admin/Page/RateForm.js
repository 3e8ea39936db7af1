import { date } from '../../../../domain/fields.js';
import { allowance } from '../../../../domain/masters.js';
import { saveAllowances } from '../../../API/AdminAPI.js';
import FormSheet from '../../../Content/FormSheet';
import DateField from '../../../Control/DateField';
import FormField from '../../../Control/FormField';
import { toast } from '../../../Control/toast';
import { useSettings, useToday } from '../../../Hooks/useRecords.js';
import { useServices } from '../../../Hooks/useServices.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';

const schema = allowance.extend({ from: date('From') });

export default function RateForm({ category, title, rate, onSaved, onClose }) {
  const { api } = useServices();
  const { currency } = useSettings();
  const form = useSubmit({
    schema,
    defaultValues: {
      category,
      dailyAmount: String(rate?.dailyAmount ?? ''),
      ratePerKm: String(rate?.ratePerKm ?? ''),
      from: useToday(),
    },
    async onValid(values) {
      await saveAllowances(api, [values]);
      toast(`${category} rates saved`);
      onSaved();
    },
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <FormField
        control={control}
        name="dailyAmount"
        label="Daily amount"
        selectTextOnFocus
        keypad="decimal"
        suffix={currency}
      />
      <FormField
        control={control}
        name="ratePerKm"
        label="Rate per km"
        selectTextOnFocus
        onSubmit={form.submit}
        keypad="decimal"
        suffix={currency}
      />
      <FormField
        control={control}
        name="from"
        as={DateField}
        label="From"
        hint={
          rate
            ? 'Closed days from this date on are paid afresh; approved months get an adjustment'
            : 'The first rates also cover all earlier days'
        }
      />
    </FormSheet>
  );
}
