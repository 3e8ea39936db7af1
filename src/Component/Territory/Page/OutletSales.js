import { productLabel } from '../../../../domain/values/labels.js';
import Facts from '../../../Content/Facts';
import Card from '../../../Control/Display/Card';
import Empty from '../../../Control/Display/Empty';
import { Grid } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';

export default function OutletSales({ months, products, periodName }) {
  const format = useFormat();
  if (!months.length) {
    return (
      <Empty
        icon="chart-bar"
        title={
          periodName
            ? 'No sales in this period name this outlet'
            : 'No recent sales name this outlet'
        }
        message={`Sales that reps enter or an admin uploads show here${periodName ? '' : ' for four months'}.`}
      />
    );
  }
  return (
    <Grid min={420}>
      {months.map(({ month, sold, qty, value, products: lines }) => (
        <Card
          key={`${month} ${sold}`}
          title={format.month(month)}
          subtitle={`${sold ? 'Sold' : 'Bought'} ${format.count(qty, 'unit')}`}
          action={<Text variant="title">{format.money(value)}</Text>}
        >
          <Facts
            rows={lines.map(line => ({
              label: `${productLabel(products, line.productId)} × ${format.number(line.qty)}`,
              value: format.exactMoney(line.value),
            }))}
          />
        </Card>
      ))}
    </Grid>
  );
}
