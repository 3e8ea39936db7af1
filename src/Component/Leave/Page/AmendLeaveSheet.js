import * as z from 'zod';
import { addDays } from '../../../../domain/dates/dates.js';
import * as field from '../../../../domain/values/fields.js';
import * as ApprovalAPI from '../../../API/ApprovalAPI.js';
import FormSheet from '../../../Content/FormSheet';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import Segmented from '../../../Control/Tabs/Segmented';
import Text from '../../../Control/Display/Text';
import { toast } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import { leaveDates } from '../describeLeave';

const CHANGES = [
  { value: 'shorten', label: 'End it early' },
  { value: 'cancel', label: 'Cancel all of it' },
];
const comment = field.optional(field.text('Comment'));
const schema = z.discriminatedUnion('change', [
  z.object({
    change: z.literal('shorten'),
    to: field.date('Last day'),
    comment,
  }),
  z.object({ change: z.literal('cancel'), comment }),
]);

// For an approver, when the rep is back early from approved leave or does not take it.
export default function AmendLeaveSheet({ leave, onAmended, onClose }) {
  const amend = useMutation(ApprovalAPI.amendLeave);
  const format = useFormat();
  const yesterday = addDays(useToday(), -1);
  const latest = addDays(leave.to, -1);
  const canShorten = leave.from < leave.to;
  const form = useSubmit({
    schema,
    defaultValues: {
      change: canShorten ? 'shorten' : 'cancel',
      to: leave.from <= yesterday && yesterday < latest ? yesterday : latest,
      comment: '',
    },
    async onValid({ change, ...body }) {
      await amend(leave.id, change, body);
      toast(change === 'shorten' ? 'Leave shortened' : 'Leave cancelled');
      onAmended();
    },
  });
  const { control } = form;
  const shortens = form.watch('change') === 'shorten';

  return (
    <FormSheet
      form={form}
      title="Change approved leave"
      subtitle={leaveDates(leave, format)}
      onClose={onClose}
    >
      {canShorten && (
        <FormField
          control={control}
          name="change"
          as={Segmented}
          label="Change"
          options={CHANGES}
        />
      )}
      {shortens && (
        <FormField
          control={control}
          name="to"
          as={DateField}
          label="Last day of leave"
          min={leave.from}
          max={latest}
        />
      )}
      <FormField control={control} name="comment" label="Comment" multiline />
      <Text variant="detail">
        The days that are no longer leave follow the tour plan again. Past
        working days with no report count as missed.
      </Text>
    </FormSheet>
  );
}
