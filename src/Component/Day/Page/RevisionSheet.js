import { useDispatch, useSelector } from 'react-redux';
import { REVISION_TYPES } from '../../../../domain/plans/plans.js';
import dayRevisions from '../../../../domain/records/dayRevisions.js';
import FormSheet from '../../../Content/FormSheet';
import Button from '../../../Control/Button/Button';
import ChipGroup from '../../../Control/Button/ChipGroup';
import FormField from '../../../Control/Form/FormField';
import { confirm } from '../../../Control/Overlay/questions';
import { toast } from '../../../Control/Overlay/toast';
import Segmented from '../../../Control/Tabs/Segmented';
import {
  reviseDay,
  withdrawRevision,
} from '../../../Controller/DayController.js';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import { selectAreaOptions } from '../../../Redux/planSelectors.js';
import { revisionName, WORK_TYPES } from '../words';

const KINDS = REVISION_TYPES.map(value => ({
  value,
  label: WORK_TYPES[value],
}));
const LENGTHS = [
  { value: false, label: 'Whole day' },
  { value: true, label: 'Half day' },
];

export default function RevisionSheet({ day, earlier, onWholeDay, onClose }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const areas = useSelector(selectAreaOptions);
  const { date } = day;
  const hasCalls = day.calls.length > 0;
  const start = dayRevisions.formValues(earlier);
  const form = useSubmit({
    schema: dayRevisions.form,
    defaultValues: {
      ...start,
      date,
      workType: earlier?.workType,
      half: hasCalls || start.half,
      routeAreaIds: start.routeAreaIds.filter(id =>
        areas.some(area => area.value === id),
      ),
    },
    async onValid(values) {
      await dispatch(reviseDay(date, values));
      onClose();
      toast(`${revisionName(values)} reported`);
      if (!values.half) onWholeDay?.();
    },
  });
  const { control, watch } = form;
  const [workType, half] = watch(['workType', 'half']);
  const { run } = useAction(({ message }) =>
    form.setError('root', { message }),
  );

  async function withdraw() {
    const sure = await confirm({
      title: 'Withdraw this change?',
      message:
        day.closed && !hasCalls
          ? 'The day will no longer be closed, and earns nothing.'
          : undefined,
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (!sure || !(await run(withdrawRevision(earlier.id)))) return;
    onClose();
    toast('Change withdrawn');
  }

  return (
    <FormSheet
      form={form}
      title="Report this day as"
      subtitle={`${format.longDay(date)} · for your manager to approve`}
      saveLabel="Submit"
      onClose={onClose}
    >
      <FormField
        control={control}
        name="workType"
        as={ChipGroup}
        label="Kind of day"
        options={KINDS}
        hint={
          day.status === 'missed' &&
          day.lock &&
          !day.dcr?.closedAt &&
          workType !== 'leave' &&
          'This day was missed. To be paid for it, also request an unlock and close it.'
        }
      />
      <FormField
        control={control}
        name="half"
        as={Segmented}
        label="Length"
        options={LENGTHS}
        disabled={hasCalls}
        hint={
          hasCalls
            ? 'This day has calls, so its other half is field work.'
            : half && 'The other half is as planned. Field work needs a call.'
        }
      />
      {workType !== 'leave' && (
        <FormField
          control={control}
          name="routeAreaIds"
          as={ChipGroup}
          multiple
          label={workType === 'transit' ? 'Travelled to' : 'Where'}
          options={areas}
          hint="This sets the allowance. Pick none for headquarters."
        />
      )}
      <FormField
        control={control}
        name="reason"
        label="Note for your manager"
      />
      {earlier?.state === 'submitted' && (
        <Button
          variant="text"
          tone="danger"
          icon="undo-variant"
          title="Withdraw this change"
          onPress={withdraw}
        />
      )}
    </FormSheet>
  );
}
