import { unlockRun } from '../../../../domain/days/dayRanges.js';
import * as UnlockAPI from '../../../API/UnlockAPI.js';
import FormSheet from '../../../Content/FormSheet';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import { Row } from '../../../Control/Layout/Layout';
import PickerField from '../../../Control/Form/PickerField';
import Text from '../../../Control/Display/Text';
import { toast } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import { useRepOptions } from '../useRepOptions';

export default function UnlockSheet({ initial = {}, onClose }) {
  const unlockDays = useMutation(UnlockAPI.unlockDays);
  const format = useFormat();
  const today = useToday();
  const reps = useRepOptions();
  const { repId = '', date = '', reason = '' } = initial;
  const form = useSubmit({
    schema: unlockRun,
    defaultValues: { repId, from: date, to: date, reason },
    async onValid(run) {
      const { unlocked, skipped } = await unlockDays(run);
      const rest = skipped.length
        ? `, ${skipped.length} left as they were`
        : '';
      toast(`${format.count(unlocked.length, 'day')} unlocked${rest}`);
      onClose();
    },
  });
  const { control } = form;

  // One date is the usual case, so To follows From until it is set apart.
  function changeFrom(next) {
    const { from, to } = form.getValues();
    const options = {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    };
    form.setValue('from', next, options);
    if (to === from) form.setValue('to', next, options);
  }

  return (
    <FormSheet
      form={form}
      title="Unlock days"
      saveLabel="Unlock"
      onClose={onClose}
    >
      <FormField
        control={control}
        name="repId"
        as={PickerField}
        label="Rep"
        options={reps}
      />
      <Row align="flex-start">
        <DateField
          grow
          label="From"
          max={today}
          value={form.watch('from')}
          error={form.formState.errors.from?.message}
          onChange={changeFrom}
        />
        <FormField
          grow
          control={control}
          name="to"
          as={DateField}
          label="To"
          max={today}
        />
      </Row>
      <FormField control={control} name="reason" label="Reason" multiline />
      <Text variant="detail">
        The rep can change these days until closing them again. A run of dates
        leaves out off days, holidays, leave and days before the rep joined.
      </Text>
    </FormSheet>
  );
}
