import { useState } from 'react';
import { holiday as schema } from '../../../../domain/company/masters.js';
import { removeHoliday, saveHoliday } from '../../../API/AdminAPI.js';
import FormSheet from '../../../Content/FormSheet';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import IconButton from '../../../Control/Button/IconButton';
import ListRow from '../../../Control/List/ListRow';
import Text from '../../../Control/Display/Text';
import { confirm } from '../../../Control/Overlay/questions';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';

function HolidayForm({ holidays, onSave, onClose }) {
  const format = useFormat();
  function mayTake({ date, name }) {
    const stored = holidays.find(holiday => holiday.date === date);
    if (!stored || stored.name === name) return true;
    return confirm({
      title: `Replace ${stored.name}?`,
      message: `${format.date(date)} is already a holiday. It would be called ${name}.`,
      confirmLabel: 'Replace',
    });
  }
  const form = useSubmit({
    schema,
    defaultValues: { date: '', name: '' },
    async onValid(values) {
      if (await mayTake(values)) await onSave(values).then(onClose);
    },
  });
  return (
    <FormSheet form={form} title="Add holiday" onClose={onClose}>
      <FormField
        control={form.control}
        name="date"
        as={DateField}
        label="Date"
      />
      <FormField
        control={form.control}
        name="name"
        label="Name"
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}

export default function Holidays({ holidays }) {
  const save = useMutation(saveHoliday);
  const sendRemoval = useMutation(removeHoliday);
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  async function remove(holiday) {
    await sendRemoval(holiday.date);
    toast(`${holiday.name} removed`, {
      action: {
        label: 'Undo',
        onPress: () => save(holiday).catch(toastFailure),
      },
    });
  }

  return (
    <Card
      title="Holidays"
      action={
        <Button
          variant="text"
          icon="plus"
          title="Add holiday"
          onPress={() => setAdding(true)}
        />
      }
    >
      {holidays.length === 0 && (
        <Text variant="detail">
          None yet. A holiday never counts as a missed day.
        </Text>
      )}
      {[...holidays].reverse().map(holiday => (
        <ListRow
          plain
          key={holiday.date}
          icon="calendar-star"
          title={holiday.name}
          detail={`${format.weekday(holiday.date)}, ${format.date(holiday.date)}`}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${holiday.name}`}
              onPress={() => remove(holiday).catch(toastFailure)}
            />
          }
        />
      ))}
      {adding && (
        <HolidayForm
          holidays={holidays}
          onSave={save}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
