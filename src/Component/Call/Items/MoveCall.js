import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import * as z from 'zod';
import * as field from '../../../../domain/values/fields.js';
import FormSheet from '../../../Content/FormSheet';
import Button from '../../../Control/Button/Button';
import ChipGroup from '../../../Control/Button/ChipGroup';
import FormField from '../../../Control/Form/FormField';
import Notice from '../../../Control/Display/Notice';
import SwitchRow from '../../../Control/Form/SwitchRow';
import { toast } from '../../../Control/Overlay/toast';
import { moveCalls } from '../../../Controller/MoveController.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import {
  selectMovableCalls,
  selectOpenDates,
} from '../../../Redux/moveSelectors.js';

const schema = z.object({ date: field.date('The day'), all: z.boolean() });

function MoveSheet({ call, others, onClose }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const dates = useSelector(selectOpenDates).filter(date => date !== call.date);
  const form = useSubmit({
    schema,
    defaultValues: { date: dates[0] ?? '', all: false },
    async onValid({ date, all }) {
      const ids = [call, ...(all ? others : [])].map(({ id }) => id);
      await dispatch(moveCalls(ids, date));
      onClose();
      toast(`${format.count(ids.length, 'call')} moved to ${format.day(date)}`);
    },
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title="Move to another day"
      subtitle={`${call.outletName}, ${format.day(call.date)}`}
      saveLabel="Move"
      onClose={onClose}
    >
      {dates.length ? (
        <FormField
          control={control}
          name="date"
          as={ChipGroup}
          label="The day of the visit"
          hint="An older or a closed day must be unlocked first."
          options={dates.map(date => ({
            value: date,
            label: format.day(date),
          }))}
        />
      ) : (
        <Notice
          tone="warning"
          message="No other day is open. Ask for the day of the visit to be unlocked, then move the call."
        />
      )}
      {dates.length > 0 && others.length > 0 && (
        <FormField
          control={control}
          name="all"
          as={SwitchRow}
          label={`Also move that day’s ${format.count(others.length, 'other refused call')}`}
        />
      )}
    </FormSheet>
  );
}

// A button for a refused call that has the wrong date. Nothing for any other call.
export default function MoveCall({ callId }) {
  const movable = useSelector(selectMovableCalls);
  const [open, setOpen] = useState(false);
  const call = movable.find(({ id }) => id === callId);
  if (!call) return null;
  return (
    <>
      <Button
        variant="secondary"
        title="Move to another day"
        label={`Move to another day: Call on ${call.outletName}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MoveSheet
          call={call}
          others={movable.filter(
            other => other !== call && other.date === call.date,
          )}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
