import { createSearch } from '../../../../domain/values/search.js';
import Chip from '../../../Control/Button/Chip';
import { Row, Stack } from '../../../Control/Layout/Layout';
import TextField from '../../../Control/Form/TextField';

const SUGGESTIONS = 5;

// A text field that offers the spellings `inUse`.
export default function SuggestingField({ inUse, ...field }) {
  const suggested = inUse.includes(field.value)
    ? []
    : createSearch(inUse, text => [text])(field.value);
  return (
    <Stack gap={0}>
      <TextField autoCapitalize="words" {...field} />
      <Row wrap gap={0}>
        {suggested.slice(0, SUGGESTIONS).map(text => (
          <Chip key={text} label={text} onPress={() => field.onChange(text)} />
        ))}
      </Row>
    </Stack>
  );
}
