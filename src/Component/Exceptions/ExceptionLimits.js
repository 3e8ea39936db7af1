import mapValues from 'lodash/mapValues.js';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  EXCEPTION_KINDS,
  EXCEPTION_LABELS,
  EXCEPTION_LIMITS,
  exceptionLimits,
} from '../../../domain/company/exceptions.js';
import * as ExceptionAPI from '../../API/ExceptionAPI.js';
import FormSheet from '../../Content/FormSheet';
import Loadable from '../../Content/Loadable';
import Button from '../../Control/Button/Button';
import Card from '../../Control/Display/Card';
import FormField from '../../Control/Form/FormField';
import SwitchRow from '../../Control/Form/SwitchRow';
import { Divider, Row, Stack } from '../../Control/Layout/Layout';
import { toast } from '../../Control/Overlay/toast';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import { useSubmit } from '../../Hooks/useSubmit.js';

const HINTS = {
  batchEntry: 'At least this many calls are written up later, in this time',
  excessKm: 'The km claimed reach both of these',
  closeCalls: 'At least this many calls follow the last sooner than this',
  managerClash: 'Two reps’ joint calls are closer together than this',
  consecutiveDays: 'A rep meets one doctor this many days running',
  identicalDay: 'At least this many outlets, just as on a recent day',
  downgrade: 'A rep lowers a doctor’s class or visits a month',
  retirement: 'A rep takes an outlet off their own list',
};

function Check({ kind, control, on, onToggle }) {
  const limits = Object.entries(EXCEPTION_LIMITS).filter(
    ([, limit]) => limit.kind === kind,
  );
  return (
    <Stack gap="sm">
      <SwitchRow
        label={EXCEPTION_LABELS[kind]}
        hint={HINTS[kind]}
        value={on}
        onChange={onToggle}
      />
      {limits.length > 0 && (
        <Row gap="md" align="flex-start">
          {limits.map(([name, { label, usual }]) => (
            <FormField
              grow
              key={name}
              {...{ control, name, label }}
              keypad="number"
              hint={`Usually ${usual}`}
            />
          ))}
        </Row>
      )}
      <Divider />
    </Stack>
  );
}

function LimitsSheet({ limits: { off, ...numbers }, onClose }) {
  const save = useMutation(ExceptionAPI.saveLimits);
  const form = useSubmit({
    schema: exceptionLimits,
    defaultValues: { ...mapValues(numbers, String), off },
    onlyTouched: true,
    async onValid(values) {
      await save(values);
      onClose();
      toast('Limits saved');
    },
  });
  const { field } = useController({ control: form.control, name: 'off' });
  return (
    <FormSheet
      form={form}
      title="Exception limits"
      subtitle="They apply to past days too, and never change pay"
      onClose={onClose}
    >
      {EXCEPTION_KINDS.map(kind => (
        <Check
          key={kind}
          kind={kind}
          control={form.control}
          on={!field.value.includes(kind)}
          onToggle={() => field.onChange(xor(field.value, [kind]))}
        />
      ))}
    </FormSheet>
  );
}

export default function ExceptionLimits() {
  const query = useQuery(ExceptionAPI.fetchLimits);
  const [editing, setEditing] = useState(false);
  return (
    <Card
      title="Exceptions"
      subtitle="What makes a rep’s day worth a manager’s second look"
    >
      <Loadable {...query}>
        {limits => (
          <>
            <Button
              variant="secondary"
              icon="tune-variant"
              title="Set the limits"
              onPress={() => setEditing(true)}
            />
            {editing && (
              <LimitsSheet limits={limits} onClose={() => setEditing(false)} />
            )}
          </>
        )}
      </Loadable>
    </Card>
  );
}
