import { sql } from '../../db/sql.js';
import { CALL_KEYS, linesOf } from '../facts/lines.js';
import { average, count } from '../measures.js';

const KEYS = sql`call_id, rep_id, date, time, territory_id, outlet_id, outlet_name, speciality`;
const HAS_VIEWS = sql`jsonb_array_length(c.detail_views) > 0`;
const HAS_DETAILING = sql`cardinality(products_detailed) > 0 or ${HAS_VIEWS}`;

// When the view does not use products, a call's figures follow from its number of products alone.
const byCall = scope => sql`
  select ${KEYS}, products as detailed, sign(products)::int as first, products * (products + 1) / 2 as position, seconds
  from (
    select ${CALL_KEYS}, cardinality(products_detailed) as products,
      case when ${HAS_VIEWS} then seconds_shown(detail_views) else 0 end as seconds
    from calls c where (${HAS_DETAILING}) and ${scope.calls}
  ) calls`;

const byProduct = scope => sql`
  select ${KEYS}, product_id, 1 as detailed, (position = 1)::int as first, position, 0 as seconds
  from (
    select ${CALL_KEYS}, unnest(products_detailed) as product_id,
      generate_series(1, cardinality(products_detailed)) as position
    from calls c where cardinality(products_detailed) > 0 and ${scope.calls}
  ) detailed
  union all
  select ${KEYS}, product_id, 0, 0, 0, (line -> 'seconds')::int
  from (${linesOf('detail_views', scope.calls, HAS_VIEWS)}) lines join assets on id = (line ->> 'assetId')::uuid`;

export default {
  name: 'product-detailing',
  title: 'Product detailing',
  section: 'Doctors',
  summary: 'How often each product was presented, how early and for how long',
  definition:
    'A product counts once for each call on which it was detailed. Its position is its place among that call’s products, and time shown is what the detailing player recorded.',
  whenEmpty: 'Products appear here when reps detail them on a call.',
  groupings: ['product', 'rep', 'speciality', 'team', 'outlet', 'call'],
  drill: ['product', 'rep', 'outlet', 'call'],
  facts: scope => (scope.uses('product') ? byProduct : byCall)(scope),
  oneFactPer: scope => !scope.uses('product') && 'call',
  rowsPerCall: () => sql`(${HAS_DETAILING})::int`,
  measures: [
    count('detailed', 'Times detailed'),
    count('first', 'Detailed first'),
    average('averagePosition', 'Average position', 'position', 'detailed'),
    count('seconds', 'Seconds shown'),
  ],
  rankedBy: 'detailed',
  headline: ['detailed', 'first', 'seconds'],
  chart: () => ({ value: 'detailed' }),
};
