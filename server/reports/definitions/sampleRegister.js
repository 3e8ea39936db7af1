import { sql } from '../../db/sql.js';
import { detail, DOCTOR_CODE, PRODUCT_CODE } from '../details.js';
import { LINE_PRODUCT, LINE_QTY, linesOf } from '../facts/lines.js';
import { count, money, only } from '../measures.js';

// When each price was in force. As in `priceAt`, the first also covers all earlier time.
const PRICES = sql`
  select id as product_id, (entry -> 'price')::numeric as price,
    case place when 1 then '-infinity' else (entry ->> 'from')::timestamptz end as since,
    coalesce(min((entry ->> 'from')::timestamptz) over later, 'infinity') as until
  from products, jsonb_array_elements(prices) with ordinality history (entry, place)
  window later as (partition by id order by place rows between 1 following and unbounded following)`;

const toDoctors = scope => sql`c.outlet_type = 'doctor' and ${scope.calls}`;

const overLimit = scope => sql`samples_over_limit(
  array(select distinct outlet_id from calls c
    where (select ever_had_sample_limits()) and c.samples <> '[]' and ${toDoctors(scope)}),
  ${scope.from}, ${scope.to})`;

const LAST_GIVEN = detail('lastGiven', 'Last given', sql`max(date)`, {
  type: 'date',
});

export default {
  name: 'sample-register',
  title: 'Sample register',
  section: 'Registers',
  summary: 'The samples that each doctor was given, and their value',
  definition:
    'Samples given on calls on doctors, each valued at its product’s price at the time of the call. Units over the limit are those past the yearly limit that held on the day, whoever gave the earlier ones. Those given to chemists and stockists are in Sample dispatch.',
  whenEmpty: 'Samples appear here when a rep gives some to a doctor.',
  groupings: ['doctorProduct', 'doctor', 'product', 'rep', 'team', 'call'],
  drill: ['doctorProduct', 'call'],
  facts: scope => sql`
    select lines.*, outlet_id as doctor_id, outlet_name as doctor_name, product_id,
      1 as times, ${LINE_QTY} as qty, ${LINE_QTY} * price as value, coalesce(excess, 0) as over_limit, reason
    from (${linesOf('samples', toDoctors(scope))}) lines
    join (${PRICES}) prices on product_id = ${LINE_PRODUCT} and since <= lines.time and lines.time < until
    left join ${overLimit(scope)} past using (call_id, product_id)`,
  rowsPerCall: () => sql`(outlet_type = 'doctor' and samples <> '[]')::int`,
  details: {
    doctorProduct: [DOCTOR_CODE, PRODUCT_CODE, LAST_GIVEN],
    doctor: [DOCTOR_CODE, LAST_GIVEN],
    product: [PRODUCT_CODE],
    call: [
      detail(
        'overLimitReason',
        'Reason for passing the limit',
        sql`min(reason)`,
      ),
    ],
  },
  measures: [
    only(scope => scope.uses('product'), count('times', 'Times given')),
    count('qty', 'Units'),
    { ...count('overLimit', 'Over the limit'), warnsAboveZero: true },
    money('value', 'Value'),
  ],
  rankedBy: 'value',
  headline: ['value', 'qty', 'times', 'overLimit'],
};
