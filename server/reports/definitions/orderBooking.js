import { sql } from '../../db/sql.js';
import { LINE_PRODUCT, LINE_QTY, linesOf } from '../facts/lines.js';
import { count, money, shareOfAll } from '../measures.js';

export default {
  name: 'order-booking',
  title: 'Personal order booking',
  section: 'Sales',
  summary: 'Orders that reps booked on their calls',
  definition:
    'Order lines booked on calls, each valued at its product’s price at the time of the call. Orders are not counted as sales.',
  whenEmpty: 'Orders appear here when reps book them on a call.',
  groupings: ['product', 'rep', 'outlet', 'day', 'territory', 'team', 'call'],
  drill: ['rep', 'outlet', 'call'],
  facts: scope => sql`
    select *, ${LINE_PRODUCT} as product_id, ${LINE_QTY} as qty, (line -> 'value')::numeric as value, 1 as lines
    from (${linesOf('orders', scope.calls)}) lines`,
  measures: [
    count('lines', 'Order lines'),
    count('qty', 'Units'),
    money('value', 'Value'),
    shareOfAll('sharePct', 'Share of value', 'value'),
  ],
  rankedBy: 'value',
  headline: ['value', 'qty', 'lines'],
  chart: () => ({ value: 'value' }),
};
