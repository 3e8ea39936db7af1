import ChipGroup from '../../../Control/Button/ChipGroup';
import Text from '../../../Control/Display/Text';
import Select from '../../../Control/Form/Select';
import TextField from '../../../Control/Form/TextField';
import { Row, Stack } from '../../../Control/Layout/Layout';
import { useWide } from '../../../Themes/theme';

const MOST_CHIPS = 4;

// One thing to decide, beside its options or, with a `unit`, a field for a number.
export default function Answer({ label, detail, asList, unit, ...field }) {
  const wide = useWide();
  const Line = wide ? Row : Stack;
  const Options =
    asList || field.options.length > MOST_CHIPS ? Select : ChipGroup;
  return (
    <Line gap="xs">
      <Stack grow={wide} gap={0}>
        <Text bold>{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Stack>
      {unit ? (
        <TextField
          hideLabel
          grow={wide}
          label={`${label}, in ${unit}`}
          keypad="decimal"
          suffix={unit}
          value={field.value}
          error={field.error}
          onChange={field.onChange}
        />
      ) : (
        <Options hideLabel grow={wide} label={label} {...field} />
      )}
    </Line>
  );
}
