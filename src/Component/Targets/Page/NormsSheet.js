import { visitNorms } from '../../../../domain/targets/targets.js';
import { changeNorms, saveNorms } from '../../../API/TargetsAPI.js';
import FormSheet from '../../../Content/FormSheet';
import FormField from '../../../Control/Form/FormField';
import { Grid } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import Select from '../../../Control/Form/Select';
import Text from '../../../Control/Display/Text';
import { toast } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import { monthOptions } from '../choices';

export const CLASSES = [
  { key: 'classA', label: 'Class A' },
  { key: 'classB', label: 'Class B' },
  { key: 'classC', label: 'Class C' },
  { key: 'unclassed', label: 'No class' },
];

// `taken` are the months in which norms start already.
export default function NormsSheet({ norms, isNew, taken, choices, onClose }) {
  const add = useMutation(saveNorms);
  const change = useMutation(changeNorms);
  const format = useFormat();
  const form = useSubmit({
    schema: visitNorms,
    defaultValues: norms,
    async onValid(values, { touched }) {
      await (isNew ? add(values) : change(norms.fromMonth, touched));
      toast('Norms saved');
      onClose();
    },
  });
  const { control } = form;
  const fromMonth = form.watch('fromMonth');
  return (
    <FormSheet
      form={form}
      title={isNew ? 'Set norms' : `Norms from ${format.month(fromMonth)}`}
      onClose={onClose}
    >
      {isNew && (
        <FormField
          control={control}
          name="fromMonth"
          as={Select}
          label="First month"
          options={monthOptions(choices, format)}
          hint={
            taken.includes(fromMonth)
              ? 'This replaces the norms that start in that month.'
              : undefined
          }
        />
      )}
      {fromMonth < choices.thisMonth && (
        <Notice
          tone="warning"
          message="Attainment and compliance of past months will change in the reports."
        />
      )}
      <Text variant="strong">Visits to each doctor a month</Text>
      <Grid min={100}>
        {CLASSES.map(({ key, label }) => (
          <FormField
            key={key}
            control={control}
            name={key}
            label={label}
            keypad="number"
          />
        ))}
      </Grid>
      <FormField
        control={control}
        name="callsPerDay"
        label="Calls a day"
        keypad="number"
      />
    </FormSheet>
  );
}
