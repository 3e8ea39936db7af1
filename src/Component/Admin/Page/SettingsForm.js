import range from 'lodash/range.js';
import { useEffect } from 'react';
import { companySettings } from '../../../../domain/company/settings.js';
import { BASIS_OPTIONS } from '../../../../domain/sales/sales.js';
import { saveSettings } from '../../../API/AdminAPI.js';
import TimeZoneField from '../../../Content/TimeZoneField';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import ChipGroup from '../../../Control/Button/ChipGroup';
import EnterKey from '../../../Control/Form/EnterKey';
import FormField from '../../../Control/Form/FormField';
import Notice from '../../../Control/Display/Notice';
import Select from '../../../Control/Form/Select';
import { toast } from '../../../Control/Overlay/toast';
import { monthName, weekdayName } from '../../../Core/format.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import useLeaveGuard from '../../../Content/useLeaveGuard';
import { useWide } from '../../../Themes/theme';

const WEEKDAYS = range(1, 8).map(value => ({
  value,
  label: weekdayName(value),
}));
const MONTHS = range(1, 13).map(number => ({
  value: String(number),
  label: monthName(number),
}));

const toFields = settings => ({
  ...settings,
  yearStartMonth: String(settings.yearStartMonth),
  sampleLimit: String(settings.sampleLimit ?? ''),
});

export default function SettingsForm({ settings }) {
  const save = useMutation(saveSettings);
  const { control, submit, reset, busy, dirty, failure } = useSubmit({
    schema: companySettings,
    defaultValues: toFields(settings),
    onlyTouched: true,
    async onValid(values, form) {
      form.reset(toFields(await save(values)));
      toast('Settings saved');
    },
  });
  useLeaveGuard(dirty);
  // The stored settings show first, and fresh ones may arrive while the admin types.
  useEffect(
    () => reset(toFields(settings), { keepDirtyValues: true }),
    [reset, settings],
  );
  const onEnter = useWide() ? submit : undefined;

  return (
    <Card title="Company">
      <EnterKey value={onEnter}>
        <FormField control={control} name="companyName" label="Company name" />
        <FormField
          control={control}
          name="timeZone"
          as={TimeZoneField}
          label="Time zone"
        />
        <FormField
          control={control}
          name="currency"
          label="Currency"
          autoCapitalize="characters"
          hint="A code such as INR or USD. Changing it converts nothing."
        />
        <FormField
          control={control}
          name="yearStartMonth"
          as={Select}
          label="The year starts in"
          options={MONTHS}
        />
        <FormField
          control={control}
          name="targetBasis"
          as={Select}
          label="Targets are measured on"
          options={BASIS_OPTIONS}
          hint="On every screen and for every month, past ones too"
        />
        <FormField
          control={control}
          name="weeklyOff"
          as={ChipGroup}
          multiple
          label="Weekly off days"
          options={WEEKDAYS}
          hint="These days never count as missed"
        />
        <FormField
          control={control}
          name="sampleLimit"
          label="Yearly sample limit"
          keypad="number"
          suffix="packs"
          hint="Of each product, for each doctor. India’s marketing code allows 12. Leave it empty for no limit."
        />
      </EnterKey>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Button title="Save settings" busy={busy} onPress={submit} />
    </Card>
  );
}
