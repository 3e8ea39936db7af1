import { useEffect } from 'react';
import { stockMove } from '../../../../domain/company/dispatches.js';
import { isDate } from '../../../../domain/dates/dates.js';
import { productLabel } from '../../../../domain/values/labels.js';
import { fetchStock, moveStock } from '../../../API/DispatchesAPI.js';
import FormSheet from '../../../Content/FormSheet';
import Loadable from '../../../Content/Loadable';
import Notice from '../../../Control/Display/Notice';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import PickerField from '../../../Control/Form/PickerField';
import { Grid } from '../../../Control/Layout/Layout';
import { toast } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';

const OFFICE = { value: '', label: 'The office' };
const optionOf = ({ id, name, email }) => ({
  value: id,
  label: name,
  detail: email,
});

export default function StockMoveForm({
  directory,
  repId = '',
  onDone,
  onClose,
}) {
  const { users, products, today } = directory;
  const format = useFormat();
  const send = useMutation(moveStock);
  const form = useSubmit({
    schema: stockMove,
    defaultValues: { repId, toRepId: '', date: today, lines: [] },
    async onValid(values) {
      if (!values.lines.some(line => line.qty))
        throw new Error('There is nothing to move.');
      await send(values);
      toast(values.toRepId ? 'Stock handed over' : 'Stock returned');
      onDone(values);
    },
  });
  const { control, watch, setValue } = form;
  const [from, toRepId, date] = watch(['repId', 'toRepId', 'date']);
  const skip = !from || !isDate(date);
  const stock = useQuery(fetchStock, [from, date], { skip });
  useEffect(
    () =>
      setValue(
        'lines',
        (stock.data ?? []).map(line => ({ ...line, qty: String(line.qty) })),
      ),
    [stock.data, setValue],
  );
  const successors = users.filter(
    user => user.role === 'rep' && user.active && user.id !== from,
  );

  const quantities = lines =>
    lines.length ? (
      <Grid min={150}>
        {lines.map(({ productId, qty }, index) => (
          <FormField
            key={productId}
            control={control}
            name={`lines.${index}.qty`}
            label={productLabel(products, productId)}
            keypad="number"
            suffix={`of ${format.number(qty)}`}
            selectTextOnFocus
          />
        ))}
      </Grid>
    ) : (
      <Notice message="This rep has no stock in hand." />
    );

  return (
    <FormSheet
      form={form}
      title="Return or hand over stock"
      subtitle="Have the rep sync first, so that every sample given is counted"
      saveLabel={toRepId ? 'Hand over' : 'Return'}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="repId"
        as={PickerField}
        label="From"
        options={users.filter(user => user.wasRep).map(optionOf)}
      />
      <FormField
        control={control}
        name="toRepId"
        as={PickerField}
        label="To"
        options={[OFFICE, ...successors.map(optionOf)]}
      />
      <FormField
        control={control}
        name="date"
        as={DateField}
        label="Date"
        max={today}
      />
      {!skip && <Loadable {...stock}>{quantities}</Loadable>}
    </FormSheet>
  );
}
