import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { useFormContext, useWatch } from 'react-hook-form';
import Button from '../../../Control/Button';
import { confirm } from '../../../Control/questions';
import { toast } from '../../../Control/toast';
import { useById } from '../../../Hooks/useRecords';

const QUESTION = {
  title: 'Replace what you entered?',
  message: 'The products and quantities of the earlier call take its place.',
  confirmLabel: 'Replace',
};

// Copies `fields`, lists of product ids or of lines, from an earlier call for the rep to check.
export default function Repeat({ title, icon, from, fields }) {
  const { setValue } = useFormContext();
  const products = useById('products');
  const current = useWatch({ name: fields });
  const copies = fields.map(name =>
    from[name]
      .filter(line => products[line.productId ?? line]?.active)
      .map(line => (line.productId ? pick(line, 'productId', 'qty') : line)),
  );
  const filled = current.some(lines => lines.length > 0);
  const applied = filled && isEqual(current, copies);

  const repeat = async () => {
    if (filled && !applied && !(await confirm(QUESTION))) return;
    setValue('outcome', 'met');
    fields.forEach((name, index) => setValue(name, copies[index]));
    if (fields.some((name, index) => copies[index].length < from[name].length))
      toast('Products that are no longer sold were left out');
  };
  return (
    <Button
      grow
      variant="secondary"
      icon={applied ? 'check' : icon}
      title={title}
      onPress={repeat}
    />
  );
}
