import { createSearch } from '../../../../domain/values/search.js';
import Chip from '../../../Control/Button/Chip';
import { Row, Stack } from '../../../Control/Layout/Layout';
import TextField from '../../../Control/Form/TextField';

const SUGGESTIONS = 5;

export default function SpecialityField({ inUse, ...field }) {
  const suggested = inUse.includes(field.value)
    ? []
    : createSearch(inUse, speciality => [speciality])(field.value);
  return (
    <Stack gap={0}>
      <TextField label="Speciality" autoCapitalize="words" {...field} />
      <Row wrap gap={0}>
        {suggested.slice(0, SUGGESTIONS).map(speciality => (
          <Chip
            key={speciality}
            label={speciality}
            onPress={() => field.onChange(speciality)}
          />
        ))}
      </Row>
    </Stack>
  );
}
