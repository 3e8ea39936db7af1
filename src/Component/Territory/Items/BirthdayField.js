import range from 'lodash/range.js';
import Field from '../../../Control/Form/Field';
import Select from '../../../Control/Form/Select';
import { Row } from '../../../Control/Layout/Layout';
import { monthName } from '../../../Core/format';

const numbered = (blank, count, labelOf) => [
  { value: '', label: blank },
  ...range(1, count + 1).map(number => ({
    value: String(number).padStart(2, '0'),
    label: labelOf(number),
  })),
];
const DAYS = numbered('Day', 31, String);
const MONTHS = numbered('Month', 12, monthName);

// Its value is mm-dd, of which one half may be missing while it is being chosen.
export default function BirthdayField({ value, onChange, ...field }) {
  const [month, day = ''] = value.split('-');
  const change = (...parts) =>
    onChange(parts.some(Boolean) ? parts.join('-') : '');
  return (
    <Field {...field} error={field.error && 'Choose a real day and month'}>
      <Row>
        <Select
          grow
          hideLabel
          label="Day of birth"
          options={DAYS}
          value={day}
          onChange={next => change(month, next)}
        />
        <Select
          grow
          hideLabel
          label="Month of birth"
          options={MONTHS}
          value={month}
          onChange={next => change(next, day)}
        />
      </Row>
    </Field>
  );
}
