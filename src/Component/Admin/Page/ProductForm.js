import {
  PRODUCT_KINDS,
  yearlyLimit,
} from '../../../../domain/calls/samples.js';
import { product as schema } from '../../../../domain/company/masters.js';
import { saveProduct } from '../../../API/AdminAPI.js';
import FormSheet from '../../../Content/FormSheet';
import FormField from '../../../Control/Form/FormField';
import SwitchRow from '../../../Control/Form/SwitchRow';
import { toast } from '../../../Control/Overlay/toast';
import Segmented from '../../../Control/Tabs/Segmented';
import { useSettings } from '../../../Hooks/useRecords.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';

const KINDS = Object.entries(PRODUCT_KINDS).map(([value, label]) => ({
  value,
  label,
}));

export default function ProductForm({ product, onClose }) {
  const save = useMutation(saveProduct);
  const settings = useSettings();
  const {
    id,
    name = '',
    code,
    brand,
    packSize = '',
    price = '',
    kind = 'product',
    sampleLimit,
    isNew = false,
    active = true,
  } = product;
  const form = useSubmit({
    schema,
    defaultValues: {
      name,
      code: code ?? '',
      brand: brand ?? '',
      packSize,
      price: String(price),
      kind,
      sampleLimit: String(sampleLimit ?? ''),
      isNew,
      active,
    },
    async onValid(values, { touched }) {
      await save(id, id ? touched : values);
      toast(`${values.name} saved`);
      onClose();
    },
  });
  const { control, watch, getValues, setValue } = form;
  const sold = watch('kind') === 'product';
  const usualLimit = yearlyLimit({ kind: watch('kind') }, settings);

  return (
    <FormSheet form={form} title={id ? name : 'Add product'} onClose={onClose}>
      <FormField control={control} name="name" label="Name" />
      <FormField
        control={control}
        name="kind"
        as={Segmented}
        label="Kind"
        options={KINDS}
        hint={
          !sold && 'It is dispatched and given like a sample, but never ordered'
        }
        onChange={next =>
          next !== 'product' && !getValues('price') && setValue('price', '0')
        }
      />
      <FormField
        control={control}
        name="packSize"
        label="Pack size"
        placeholder="10 tablets"
      />
      <FormField
        control={control}
        name="brand"
        label="Brand"
        hint="Optional. Targets and reports are added up by it."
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
        suffix={settings.currency}
        onSubmit={form.submit}
        hint={id && 'A new price applies to calls made from now on'}
      />
      <FormField
        control={control}
        name="sampleLimit"
        label="Yearly limit for each doctor"
        keypad="number"
        hint={
          usualLimit === null
            ? 'Optional. Past it, the rep gives a reason.'
            : `Leave it empty for the company’s limit of ${usualLimit}`
        }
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
          label={sold ? 'On sale' : 'In use'}
          hint="When off, new calls no longer offer it"
        />
      ) : null}
    </FormSheet>
  );
}
