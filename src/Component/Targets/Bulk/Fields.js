import { useWatch } from 'react-hook-form';
import FormField from '../../../Control/Form/FormField';
import { Row } from '../../../Control/Layout/Layout';
import PickerField from '../../../Control/Form/PickerField';
import Segmented from '../../../Control/Tabs/Segmented';
import Select from '../../../Control/Form/Select';
import SwitchRow from '../../../Control/Form/SwitchRow';
import { useFormat } from '../../../Hooks/useFormat.js';
import { activeOf, monthOptions } from '../choices';

const SPANS = [
  { value: 12, label: 'A year' },
  { value: 1, label: 'One month' },
];
const BASES = [
  { value: 'even', label: 'Evenly' },
  { value: 'sales', label: 'By past sales' },
];

function PeriodField({ control, choices, name, prefix }) {
  const format = useFormat();
  const isYear = useWatch({ control, name: 'span' }) === 12;
  return (
    <FormField
      grow
      as={Select}
      {...{ control, name }}
      label={`${prefix} ${isYear ? 'year' : 'month'}`}
      options={isYear ? choices.years : monthOptions(choices, format)}
    />
  );
}

// Changing the span keeps each of the `periods` on something that its list offers.
function SpanField({ form, choices, periods }) {
  const toYears = span =>
    span === 12 &&
    periods.forEach(name =>
      form.setValue(name, choices.yearOf(form.getValues(name))),
    );
  return (
    <FormField
      control={form.control}
      name="span"
      as={Segmented}
      label="Period"
      options={SPANS}
      onChange={toYears}
    />
  );
}

export function CopyFields({ form, choices, owner }) {
  const one = owner.one.toLowerCase();
  const { control } = form;
  return (
    <>
      <SpanField {...{ form, choices }} periods={['sourceMonth', 'month']} />
      <Row align="flex-start">
        <PeriodField
          {...{ control, choices }}
          name="sourceMonth"
          prefix="From"
        />
        <PeriodField {...{ control, choices }} name="month" prefix="To" />
      </Row>
      <Row align="flex-start">
        <FormField
          grow
          control={control}
          name={owner.source}
          as={PickerField}
          label={`From ${one}`}
          options={[
            { value: '', label: 'Each one’s own' },
            ...choices[owner.list],
          ]}
        />
        <FormField
          grow
          multiple
          control={control}
          name="productIds"
          as={PickerField}
          label="Products"
          placeholder="All"
          options={activeOf(choices.products)}
        />
      </Row>
      <FormField
        {...{ control, choices }}
        name={owner.ids}
        as={owner.Field}
        label={`To ${owner.many.toLowerCase()}`}
      />
      <FormField
        control={control}
        name="growthPct"
        label="Growth"
        suffix="%"
        placeholder="0"
        keyboardType="numbers-and-punctuation"
        hint="A minus sign lowers the targets."
      />
      <FormField
        control={control}
        name="onlyBlanks"
        as={SwitchRow}
        label="Fill blank cells only"
      />
      <FormField
        control={control}
        name="keepUnitValues"
        as={SwitchRow}
        label="Keep the value per unit"
        hint="Otherwise values follow today’s prices."
      />
    </>
  );
}

export function ShareFields({ tool, form, choices, owner }) {
  const { control } = form;
  const one = owner.one.toLowerCase();
  const splits = tool === 'split';
  return (
    <>
      <FormField
        {...{ control, choices }}
        name={owner.ids}
        as={owner.Field}
        label={owner.many}
      />
      <FormField
        control={control}
        name="productId"
        as={PickerField}
        label="Product"
        options={activeOf(choices.products)}
      />
      {splits && <SpanField {...{ form, choices }} periods={['month']} />}
      <Row align="flex-start">
        <PeriodField {...{ control, choices }} name="month" prefix="For" />
        <FormField
          grow
          control={control}
          name="qty"
          keypad="number"
          label={splits ? 'Team’s quantity' : `Quantity per ${one}`}
        />
      </Row>
      <FormField
        control={control}
        name="basis"
        as={Segmented}
        label="Share"
        options={BASES}
        hint={`Past sales are the product’s units sold in the last twelve whole months before the period, by ${splits ? one : 'month'}.`}
      />
    </>
  );
}
