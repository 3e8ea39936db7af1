import Card from '../../../Control/Display/Card';
import PickerField from '../../../Control/Form/PickerField';
import Select from '../../../Control/Form/Select';
import TextField from '../../../Control/Form/TextField';
import { Grid } from '../../../Control/Layout/Layout';
import Segmented from '../../../Control/Tabs/Segmented';
import { useFormat } from '../../../Hooks/useFormat.js';
import { activeOf, yearLabel } from '../choices';

const BASES = {
  sales: { label: 'Past sales', hint: 'In the last twelve whole months.' },
  potential: {
    label: 'Potential',
    hint: 'Listed doctors, weighted by the visits due to their class.',
  },
  even: { label: 'Evenly', hint: 'The same for every territory.' },
};
const EVENLY = { value: 'even', label: 'Evenly' };
const SEASON = { value: 'season', label: 'By last year’s season' };
const MEASURES = [
  { value: 'value', label: 'Value' },
  { value: 'qty', label: 'Quantity' },
];

function periodsOf({ years, yearOf, thisMonth }, format) {
  const [current, ...later] = years.filter(
    ({ value }) => value >= yearOf(thisMonth),
  );
  const rest = {
    value: thisMonth,
    label: `${yearLabel(current.value)}, from ${format.month(thisMonth)}`,
  };
  return [current, ...(current.value < thisMonth ? [rest] : []), ...later];
}

export default function FigureCard({ plan, choices, show }) {
  const format = useFormat();
  const { chosen, choose, total, basis, hasSeason, request } = plan;
  const [company, ...teams] = choices.teams;
  // Figures typed as units must not be read as money, nor the reverse.
  const inMeasure = measure =>
    measure !== chosen.measure && { measure, total: '', typed: {} };
  return (
    <Card>
      <Grid min={260}>
        <Select
          label="Year"
          options={periodsOf(choices, format)}
          value={chosen.from}
          onChange={from => choose({ from })}
        />
        <PickerField
          label="For"
          options={[{ ...company, label: 'The company' }, ...teams]}
          value={chosen.headId}
          onChange={headId => choose({ headId })}
        />
        <PickerField
          multiple
          label="Products"
          placeholder="All"
          options={activeOf(choices.products)}
          value={chosen.productIds}
          onChange={productIds =>
            choose({
              productIds,
              ...(productIds.length !== 1 && inMeasure('value')),
            })
          }
        />
        <TextField
          label={chosen.measure === 'qty' ? 'Total quantity' : 'Total value'}
          keypad="number"
          value={chosen.total}
          error={total.error}
          hint={`${total.figure ? `${show(total.figure)} for` : 'For'} ${format.shortMonth(request.from)} to ${format.shortMonth(request.to)}.`}
          onChange={text => choose({ total: text })}
        />
        <Select
          label="Share by"
          options={plan.bases.map(value => ({
            value,
            label: BASES[value].label,
          }))}
          value={basis}
          hint={BASES[basis].hint}
          onChange={next => choose({ basis: next })}
        />
        <Select
          label="Over months"
          options={hasSeason ? [SEASON, EVENLY] : [EVENLY]}
          value={(hasSeason && chosen.seasonal ? SEASON : EVENLY).value}
          hint={
            hasSeason ? undefined : 'A season needs twelve months of sales.'
          }
          onChange={next => choose({ seasonal: next === SEASON.value })}
        />
      </Grid>
      {chosen.productIds.length === 1 && (
        <Segmented
          label="Measure"
          options={MEASURES}
          value={chosen.measure}
          onChange={next => choose(inMeasure(next))}
        />
      )}
    </Card>
  );
}
