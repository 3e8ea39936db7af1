import pick from 'lodash/pick.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { withCopied } from '../../../../domain/calls/callEntry';
import Button from '../../../Control/Button/Button';
import { Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { toast } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat';
import { useById } from '../../../Hooks/useRecords';

// Adds `fields`, lists of product ids or of lines, from an earlier call to what the rep has entered.
export default function Repeat({ title, icon, from, fields }) {
  const { setValue } = useFormContext();
  const format = useFormat();
  const products = useById('products');
  const current = useWatch({ name: fields });
  const copies = fields.map(name =>
    from[name]
      .filter(line => products[line.productId ?? line]?.active)
      .map(line => (line.productId ? pick(line, 'productId', 'qty') : line)),
  );
  const merged = current.map((lines, index) =>
    withCopied(lines, copies[index]),
  );
  const applied =
    copies.some(lines => lines.length > 0) &&
    merged.every((lines, index) => lines.length === current[index].length);
  const source = `Visit of ${format.shortDate(from.date)}, ${format.time(from.time)}${from.repName ? `, by ${from.repName}` : ''}`;

  const repeat = () => {
    setValue('outcome', 'met');
    fields.forEach((name, index) => setValue(name, merged[index]));
    if (fields.some((name, index) => copies[index].length < from[name].length))
      toast('Products that are no longer sold were left out');
  };
  return (
    <Stack grow gap="xs">
      <Button
        variant="secondary"
        icon={applied ? 'check' : icon}
        title={title}
        label={`${title}. ${source}`}
        onPress={repeat}
      />
      <Text aria-hidden variant="caption" align="center">
        {source}
      </Text>
    </Stack>
  );
}
