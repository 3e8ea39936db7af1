import { date } from '../../../../domain/values/fields.js';
import { allowance } from '../../../../domain/company/masters.js';
import {
  changeAllowance,
  removeAllowance,
  saveAllowances,
} from '../../../API/AdminAPI.js';
import FormSheet from '../../../Content/FormSheet';
import RemoveButton from '../../../Content/RemoveButton';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import { toast } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useSettings, useToday } from '../../../Hooks/useRecords.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import RatePeriods from './RatePeriods';

const schema = allowance.extend({ from: date('From') });

// Adds a rate, starting from the figures of `rate`, or changes that very one if it is `stored`.
export default function RateForm({
  category,
  title,
  rate,
  stored,
  rates,
  onClose,
}) {
  const addRates = useMutation(saveAllowances);
  const changeRate = useMutation(changeAllowance);
  const removeRate = useMutation(removeAllowance);
  const { currency } = useSettings();
  const format = useFormat();
  const today = useToday();
  const form = useSubmit({
    schema,
    defaultValues: {
      category,
      dailyAmount: String(rate?.dailyAmount ?? ''),
      ratePerKm: String(rate?.ratePerKm ?? ''),
      from: stored ? rate.from : today,
    },
    async onValid(values, { touched }) {
      await (stored ? changeRate(rate, touched) : addRates([values]));
      toast(`${category} rates saved`);
      onClose();
    },
  });
  const { control } = form;
  const typed = schema.safeParse(form.watch()).data;
  const removable =
    stored && rates.filter(each => each.category === category).length > 1;

  async function remove() {
    await removeRate(rate);
    toast(`${category} rate removed`);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={stored ? `The rate from ${format.date(rate.from)}` : undefined}
      onClose={onClose}
    >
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
      {!stored && (
        <FormField
          control={control}
          name="from"
          as={DateField}
          label="From"
          hint={
            rate
              ? 'Closed days from this date on are recalculated; approved months get an adjustment'
              : 'The first rates also cover all earlier days'
          }
        />
      )}
      {typed ? <RatePeriods {...{ typed, rates }} warns={!stored} /> : null}
      {removable ? (
        <RemoveButton
          form={form}
          noun="rate"
          message={`Its days are recalculated at the rate ${rate.first ? 'before' : 'after'} it. Approved months get an adjustment.`}
          onRemove={remove}
        />
      ) : null}
    </FormSheet>
  );
}
