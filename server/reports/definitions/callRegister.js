import { OUTLET_TYPE_LABELS } from '../../../domain/outlets/outlets.js';
import { LIMITS } from '../../../domain/values/limits.js';
import { identifier, sql } from '../../db/sql.js';
import { invalid } from '../../errors.js';
import { detail, nameIn, outletCode, PRODUCT_CODE } from '../details.js';
import { labelled } from '../dimensions.js';
import { LINE_PRODUCT, LINE_QTY } from '../facts/lines.js';
import { lastListed } from '../facts/listings.js';
import { count, money, only, quiet } from '../measures.js';

const unitsIn = list =>
  sql`(select sum(${LINE_QTY}) from jsonb_array_elements(c.${identifier(list)}) line)`;

const callFacts = scope => sql`
  select c.*, c.id as call_id, c.stockist_id as supplier_id, 1 as calls, (outcome = 'met')::int as met,
    ${unitsIn('samples')} as sample_qty, ${unitsIn('orders')} as order_qty, c.order_value as value
  from calls c where ${scope.calls}`;

const lineFacts = scope => sql`
  select c.*, c.id as call_id, 1 as lines, l.* from calls c, lateral (
    select 'Order' as line_kind, ${LINE_PRODUCT} as product_id, 0 as sample_qty, ${LINE_QTY} as order_qty,
      (line -> 'unitPrice')::numeric as unit_price, (line -> 'value')::numeric as value, c.stockist_id as supplier_id
    from jsonb_array_elements(c.orders) line
    union all
    select 'Sample', ${LINE_PRODUCT}, ${LINE_QTY}, 0, null, 0, null from jsonb_array_elements(c.samples) line
    union all
    select 'Detailed', product_id, 0, 0, null, 0, null from unnest(c.products_detailed) product_id
  ) l where ${scope.calls}`;

// Built once for the query, where a join would be repeated for each call.
const PRODUCT_NAMES = sql`(
  select jsonb_object_agg(id, name || coalesce(' (' || nullif(pack_size, '') || ')', '')) from products)`;
const productNames = ids => sql`(
  select string_agg(${PRODUCT_NAMES} ->> listed.id::text, ', ' order by place)
  from unnest(${ids}) with ordinality listed (id, place))`;

const ofEveryRow = scope => [
  outletCode('outletCode', 'Outlet code', sql`outlet_id`),
  quiet(
    detail('outletType', 'Type', sql`outlet_type`, {
      show: type => labelled(type, OUTLET_TYPE_LABELS),
    }),
  ),
  quiet(detail('speciality', 'Speciality', sql`speciality`)),
  quiet(detail('class', 'Class', sql`visit_class`)),
  detail('area', 'Area', sql`route_area_id`, {
    under: 'outlet',
    show: nameIn('route_areas'),
  }),
  quiet(
    detail('territory', 'Territory', sql`territory_id`, {
      show: nameIn('territories'),
    }),
  ),
  quiet(
    detail('stockist', 'Stockist', sql`supplier_id`, {
      show: id => lastListed(scope, id, sql`v.name`),
    }),
  ),
  outletCode('stockistCode', 'Stockist code', sql`supplier_id`),
];

const flag = (...given) => quiet(detail(...given, { type: 'flag' }));
const OF_CALL = [
  detail('outcome', 'Outcome', sql`outcome`, {
    show: outcome => labelled(outcome, { met: 'Met', notMet: 'Not met' }),
  }),
  detail('reason', 'Reason', sql`reason`, { under: 'outcome' }),
  flag('jointWithManager', 'With manager', sql`joint_with_manager`),
  flag('deviation', 'Deviation', sql`deviation`),
  quiet(
    detail('productsDetailed', 'Products detailed', sql`products_detailed`, {
      show: productNames,
    }),
  ),
  quiet(detail('notes', 'Notes', sql`notes`)),
  quiet(detail('nextObjective', 'Next objective', sql`next_objective`)),
];
const OF_LINE = [
  PRODUCT_CODE,
  quiet(detail('unitPrice', 'Unit price', sql`unit_price`, { type: 'money' })),
];

const byCall = scope => scope.by === 'call';

export default {
  name: 'call-register',
  title: 'Call register',
  section: 'Registers',
  summary: 'Every call, or every line of one, for audits and pivot tables',
  definition:
    'Every synced call, met or not, with the outlet as it was at the call. A line is a product detailed, sampled or ordered. The export adds codes, the stockist and, for calls, the notes.',
  whenEmpty: 'Calls appear here once reps have synced them.',
  groupings: ['call', 'line'],
  async check(tx, scope) {
    if (byCall(scope) && scope.filters.productId)
      throw invalid(
        'The call register can be filtered by productId only by line',
      );
    const beyond = await tx.row(
      sql`select true as found from calls c where ${scope.calls} limit 1 offset ${LIMITS.registerCalls}`,
    );
    if (beyond)
      throw invalid(
        `The call register lists at most ${LIMITS.registerCalls.toLocaleString('en')} calls. Choose a shorter period, or a team`,
      );
  },
  facts: scope => (byCall(scope) ? callFacts(scope) : lineFacts(scope)),
  oneFactPer: scope => scope.by,
  rowsPerCall: scope =>
    byCall(scope)
      ? sql`1`
      : sql`jsonb_array_length(orders) + jsonb_array_length(samples) + cardinality(products_detailed)`,
  details: {
    call: scope => [...ofEveryRow(scope), ...OF_CALL],
    line: scope => [...OF_LINE, ...ofEveryRow(scope)],
  },
  measures: [
    only(byCall, quiet(count('calls', 'Calls')), quiet(count('met', 'Met'))),
    only(scope => !byCall(scope), quiet(count('lines', 'Lines'))),
    count('sampleQty', 'Samples'),
    count('orderQty', 'Units ordered'),
    money('value', 'Order value'),
  ],
  thenBy: ['rep', 'time'],
  headline: ['calls', 'met', 'lines', 'sampleQty', 'value'],
};
