import Chip from '../../../Control/Button/Chip';
import IconButton from '../../../Control/Button/IconButton';
import Text from '../../../Control/Display/Text';
import Field from '../../../Control/Form/Field';
import TimeField from '../../../Control/Form/TimeField';
import { Row } from '../../../Control/Layout/Layout';

const USUAL = {
  Morning: { from: '10:00', to: '13:00' },
  Afternoon: { from: '14:00', to: '17:00' },
  Evening: { from: '17:00', to: '20:00' },
};

export default function HoursField({ value, onChange, ...field }) {
  const sittings = value ?? [];
  const replace = (index, ...others) =>
    onChange(sittings.flatMap((one, at) => (at === index ? others : one)));
  const offered = Object.entries(USUAL).filter(
    ([, { from, to }], _, all) =>
      sittings.length < all.length &&
      !sittings.some(one => one.from < to && from < one.to),
  );
  return (
    <Field {...field}>
      {sittings.map((sitting, index) => (
        <Row key={index} gap="sm">
          <TimeField
            grow
            hideLabel
            label={`Sitting ${index + 1} starts`}
            value={sitting.from}
            onChange={from => replace(index, { ...sitting, from })}
          />
          <Text tone="muted">to</Text>
          <TimeField
            grow
            hideLabel
            label={`Sitting ${index + 1} ends`}
            value={sitting.to}
            onChange={to => replace(index, { ...sitting, to })}
          />
          <IconButton
            icon="close"
            label={`Remove sitting ${index + 1}`}
            onPress={() => replace(index)}
          />
        </Row>
      ))}
      <Row wrap gap={0}>
        {offered.map(([label, sitting]) => (
          <Chip
            key={label}
            icon="plus"
            label={label}
            onPress={() => onChange([...sittings, sitting])}
          />
        ))}
      </Row>
    </Field>
  );
}
