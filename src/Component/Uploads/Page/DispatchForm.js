import { dispatch as schema } from '../../../../domain/company/dispatches.js';
import { productLabel } from '../../../../domain/values/labels.js';
import { removeDispatch, saveDispatch } from '../../../API/DispatchesAPI.js';
import FormSheet from '../../../Content/FormSheet';
import RemoveButton from '../../../Content/RemoveButton';
import DateField from '../../../Control/Form/DateField';
import FormField from '../../../Control/Form/FormField';
import PickerField from '../../../Control/Form/PickerField';
import { toast } from '../../../Control/Overlay/toast';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';

export const repOptions = users =>
  users
    .filter(user => user.role === 'rep')
    .map(({ id, name, email }) => ({ value: id, label: name, detail: email }));

export default function DispatchForm({ directory, dispatch, onDone, onClose }) {
  const save = useMutation(saveDispatch);
  const sendRemoval = useMutation(removeDispatch);
  const {
    id,
    repId = '',
    productId = '',
    date,
    qty = '',
    reference = '',
  } = dispatch;
  const form = useSubmit({
    schema,
    defaultValues: { repId, productId, date, qty: String(qty), reference },
    async onValid(values, { touched }) {
      const saved = await save(id, id ? touched : values);
      toast('Dispatch saved');
      onDone(saved);
    },
  });
  const { control } = form;

  const reps = directory.users.filter(user => user.active || user.id === repId);
  const products = directory.products
    .filter(product => product.active || product.id === productId)
    .map(product => ({
      value: product.id,
      label: productLabel(directory.products, product.id),
      detail: product.packSize,
    }));

  async function remove() {
    await sendRemoval(id);
    toast('Dispatch removed');
    onDone();
  }

  return (
    <FormSheet
      form={form}
      title={id ? 'Correct dispatch' : 'Add dispatch'}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="repId"
        as={PickerField}
        label="Rep"
        options={repOptions(reps)}
      />
      <FormField
        control={control}
        name="productId"
        as={PickerField}
        label="Product"
        options={products}
      />
      <FormField control={control} name="date" as={DateField} label="Date" />
      <FormField
        control={control}
        name="qty"
        label="Quantity"
        keypad="number"
      />
      <FormField
        control={control}
        name="reference"
        label="Reference"
        hint="Optional: a challan or docket number"
      />
      {id ? (
        <RemoveButton
          form={form}
          noun="dispatch"
          message={`The sample balance of ${dispatch.rep} falls by ${qty}.`}
          onRemove={remove}
        />
      ) : null}
    </FormSheet>
  );
}
