import Card from '../../../Control/Display/Card';
import Text from '../../../Control/Display/Text';
import { Grid, Stack } from '../../../Control/Layout/Layout';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import { linkFrom } from '../figures';
import Part from './Part';

const Values = ({ values }) => (
  <Card>
    <Grid columns={3} gap="sm">
      {values.map(([label, value, tone]) => (
        <Stack key={label} gap={0}>
          <Text variant="caption">{label}</Text>
          <Text variant="strong" tone={tone || undefined}>
            {value}
          </Text>
        </Stack>
      ))}
    </Grid>
  </Card>
);

// Reporting and expenses, side by side.
export default function Routine({ review }) {
  const { number, percent, wholeMoney } = useFormat();
  const { reporting, expenses } = review;
  return (
    <Grid columns={useWide() ? 2 : 1}>
      <Part title="Reporting" link={linkFrom(review, 'reporting-status')}>
        <Values
          values={[
            ['Days on time', number(reporting.closed)],
            ['Late', number(reporting.late), reporting.late && 'warning'],
            ['Missed', number(reporting.missed), reporting.missed && 'danger'],
            ['Still open', number(reporting.open)],
            ['Leave', number(reporting.leave)],
            ['Tour plan kept', percent(reporting.adherencePct)],
          ]}
        />
      </Part>
      <Part title="Expenses" link={linkFrom(review, 'expenses')}>
        <Values
          values={[
            ['Daily allowance', expenses.allowance],
            ['Travel', expenses.travel],
            ['Claims', expenses.other],
            ['Adjustments', expenses.adjustments],
            ['Total', expenses.total],
            ['Approved', expenses.approved],
          ].map(([label, amount]) => [label, wholeMoney(amount)])}
        />
      </Part>
    </Grid>
  );
}
