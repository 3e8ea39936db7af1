import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { FIGURES, toneOf } from '../figures';

// One of `figures`, coloured by how near it is to its norm.
export default function Figure({ name, figures, review, bold }) {
  const format = useFormat();
  const value = figures[name];
  const tone = toneOf(name, value, review);
  return (
    <Text tone={tone} bold={bold || Boolean(tone)}>
      {format[FIGURES[name].writer](value)}
    </Text>
  );
}
