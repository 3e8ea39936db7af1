import { useWatch } from 'react-hook-form';
import { handover } from '../../../../domain/accounts/handover.js';
import { isDate } from '../../../../domain/dates/dates.js';
import { fetchHandover, saveHandover } from '../../../API/AdminAPI.js';
import FormSheet from '../../../Content/FormSheet';
import Loadable from '../../../Content/Loadable';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import PickerField from '../../../Control/Form/PickerField';
import { toast } from '../../../Control/Overlay/toast';
import Segmented from '../../../Control/Tabs/Segmented';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import HandoverEffects from './HandoverEffects';
import { managerOptions, territoryOptions, userOption } from './userOptions';

const REASONS = [
  { value: 'leaves', label: 'Leaves' },
  { value: 'moves', label: 'Moves' },
];
const VACANCY = { value: '', label: 'Nobody yet' };

export default function HandoverForm({ rep, users, directory, onClose }) {
  const { today, territories } = directory;
  const format = useFormat();
  const save = useMutation(saveHandover);
  const form = useSubmit({
    schema: handover,
    defaultValues: {
      reason: 'leaves',
      date: today,
      successorId: '',
      territoryIds: [],
      managerId: '',
      stockTo: 'rep',
      rejectLater: false,
    },
    async onValid(values) {
      await save(rep.id, values);
      toast(`${rep.name}’s work is handed over`);
      onClose();
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const leaves = values.reason === 'leaves';
  const date = isDate(values.date) ? values.date : today;
  const preview = useQuery(fetchHandover, [rep.id, date]);
  const successors = users.filter(
    user => user.role === 'rep' && user.active && user.id !== rep.id,
  );

  return (
    <FormSheet
      form={form}
      title={`Hand over from ${rep.name}`}
      subtitle={`Have them sync first. Last sync: ${rep.lastSyncAt ? format.instant(rep.lastSyncAt) : 'never'}`}
      saveLabel="Hand over"
      onClose={onClose}
    >
      <FormField
        control={control}
        name="reason"
        as={Segmented}
        label="The rep"
        options={REASONS}
      />
      <FormField
        control={control}
        name="date"
        as={DateField}
        label={leaves ? 'Last working day' : 'Date of the move'}
        max={today}
        hint={
          leaves
            ? 'Their account is deactivated at once'
            : 'Reports of earlier days stay as they are'
        }
      />
      {!leaves && (
        <>
          <FormField
            control={control}
            name="territoryIds"
            as={PickerField}
            multiple
            label="Their territories from then on"
            placeholder="None"
            options={territoryOptions(territories, users)}
          />
          <FormField
            control={control}
            name="managerId"
            as={PickerField}
            label="Their manager"
            options={[
              { value: '', label: 'No change' },
              ...managerOptions(users, rep),
            ]}
          />
        </>
      )}
      <FormField
        control={control}
        name="successorId"
        as={PickerField}
        label="Successor"
        options={[VACANCY, ...successors.map(userOption)]}
      />
      <Loadable {...preview}>
        {found => (
          <HandoverEffects
            {...found}
            {...{ control, rep, directory }}
            values={{ ...values, date }}
            successor={successors.find(({ id }) => id === values.successorId)}
          />
        )}
      </Loadable>
    </FormSheet>
  );
}
