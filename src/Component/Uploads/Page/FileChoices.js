import ChipGroup from '../../../Control/Button/ChipGroup';
import Card from '../../../Control/Display/Card';
import Select from '../../../Control/Form/Select';

// Which sheet of a workbook is read, or in which code page a CSV file is.
export default function FileChoices({ source, choices, choose }) {
  const { sheets = [], encodings } = source;
  if (encodings) {
    return (
      <Card>
        <Select
          label="Code page"
          placeholder="Choose the one that reads right"
          options={encodings.map(({ value, label, sample }) => ({
            value,
            label: `${label}: ${sample}`,
          }))}
          value={choices.encoding ?? source.encoding}
          onChange={encoding => choose({ encoding })}
        />
      </Card>
    );
  }
  if (sheets.every(name => name === source.sheet)) return null;
  return (
    <Card>
      <ChipGroup
        label="Sheet"
        hint="One sheet is read at a time."
        options={sheets.map(name => ({ value: name, label: name }))}
        value={choices.sheet ?? source.sheet}
        onChange={sheet =>
          choose({
            sheet,
            columns: {},
            values: {},
            answers: {},
            confirmed: undefined,
          })
        }
      />
    </Card>
  );
}
