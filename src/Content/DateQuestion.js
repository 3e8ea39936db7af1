import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import * as z from 'zod';
import { clockTime } from '../../domain/calls/callEntry.js';
import { dateIn, timeIn } from '../../domain/dates/dates.js';
import * as field from '../../domain/values/fields.js';
import DateField from '../Control/Form/DateField';
import FormField from '../Control/Form/FormField';
import Notice from '../Control/Display/Notice';
import Text from '../Control/Display/Text';
import TimeField from '../Control/Form/TimeField';
import { confirmDate } from '../Controller/ClockController.js';
import { syncSoon } from '../Controller/SyncController.js';
import { useFormat } from '../Hooks/useFormat.js';
import { useSettings } from '../Hooks/useRecords.js';
import { useServices } from '../Hooks/useServices.js';
import { useSubmit } from '../Hooks/useSubmit.js';
import FormSheet from './FormSheet';

// Waits briefly, since a sync would confirm the date without asking.
const SYNC_WAIT_MS = 3_000;

const schema = z.object({
  date: field.date('Today’s date'),
  time: clockTime,
});

function Question({ onClose }) {
  const dispatch = useDispatch();
  const format = useFormat();
  const { device } = useServices();
  const { timeZone } = useSettings();
  const [{ wall, offset }] = useState(useSelector(state => state.sync.clock));
  const [now] = useState(device.now);
  const form = useSubmit({
    schema,
    defaultValues: { date: dateIn(now, timeZone), time: timeIn(now, timeZone) },
    onValid: ({ date, time }) => dispatch(confirmDate(date, time)),
  });
  const { control } = form;
  const dayAt = ms => format.longDay(dateIn(ms, timeZone));
  return (
    <FormSheet
      form={form}
      title="What is today’s date?"
      saveLabel="Confirm"
      onClose={onClose}
    >
      <Text>
        This device says {dayAt(now)}. You last saved or synced on{' '}
        {dayAt(wall + offset)}, at {format.time(wall + offset)}. Your calls are
        reported on the date that you confirm.
      </Text>
      <FormField
        control={control}
        name="date"
        as={DateField}
        label="Today’s date"
      />
      <FormField
        control={control}
        name="time"
        as={TimeField}
        label="Time now"
      />
    </FormSheet>
  );
}

// Shown while the device's clock may have been changed and the server cannot say.
export default function DateQuestion() {
  const dispatch = useDispatch();
  const online = useSelector(state => state.sync.online);
  const focused = useIsFocused();
  const [waited, setWaited] = useState(false);
  const [closed, setClosed] = useState(false);

  useEffect(() => {
    dispatch(syncSoon(0));
    const timer = setTimeout(setWaited, SYNC_WAIT_MS, true);
    return () => clearTimeout(timer);
  }, [dispatch]);

  if (online && !waited) return null;
  return (
    <>
      <Notice
        slim
        tone="warning"
        icon="clock-alert-outline"
        message="Confirm today’s date."
        action={{ label: 'Set the date', onPress: () => setClosed(false) }}
      />
      {focused && !closed && <Question onClose={() => setClosed(true)} />}
    </>
  );
}
