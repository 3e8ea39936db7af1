import { product as schema } from '../../../../domain/company/masters.js';
import { saveProduct } from '../../../API/AdminAPI.js';
import FormSheet from '../../../Content/FormSheet';
import FormField from '../../../Control/Form/FormField';
import SwitchRow from '../../../Control/Form/SwitchRow';
import { toast } from '../../../Control/Overlay/toast';
import { useSettings } from '../../../Hooks/useRecords.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';

export default function ProductForm({ product, onClose }) {
  const save = useMutation(saveProduct);
  const { currency } = useSettings();
  const {
    id,
    name = '',
    code,
    packSize = '',
    price = '',
    isNew = false,
    active = true,
  } = product;
  const form = useSubmit({
    schema,
    defaultValues: {
      name,
      code: code ?? '',
      packSize,
      price: String(price),
      isNew,
      active,
    },
    async onValid(values, { touched }) {
      await save(id, id ? touched : values);
      toast(`${values.name} saved`);
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={id ? name : 'Add product'} onClose={onClose}>
      <FormField control={control} name="name" label="Name" />
      <FormField
        control={control}
        name="packSize"
        label="Pack size"
        placeholder="10 tablets"
      />
      <FormField
        control={control}
        name="code"
        label="Code"
        hint="Optional. Uploads find the product by it."
      />
      <FormField
        control={control}
        name="price"
        label="Price"
        keypad="decimal"
        suffix={currency}
        onSubmit={form.submit}
        hint={id && 'A new price applies to calls made from now on'}
      />
      <FormField
        control={control}
        name="isNew"
        as={SwitchRow}
        label="New product"
        hint="Marked as new on reps’ phones"
      />
      {id ? (
        <FormField
          control={control}
          name="active"
          as={SwitchRow}
          label="On sale"
          hint="When off, new calls no longer offer it"
        />
      ) : null}
    </FormSheet>
  );
}
