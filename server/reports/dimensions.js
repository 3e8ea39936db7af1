// What rows can be grouped and narrowed by. `keys` are columns of a report's facts, and the first is
// what `param` narrows. `carries` are columns that ride along. `columns` are shown, reading from `g`,
// the grouped facts; so are `asides`, each made from the scope, which take no part in the order.
// `named`, a query, or `nameOf(tx, value)` says what a value of `param` is called.
// `labeller(tx, rows)` resolves to `row` → its label in a chart.
import * as field from '../../domain/values/fields.js';
import { outletLabels, outletsInRows } from '../../domain/values/labels.js';
import { OUTLET_TYPE_LABELS } from '../../domain/outlets/outlets.js';
import { productLabeller } from '../products/products.js';
import { lastListed } from './facts/listings.js';

// As a filter, the rows that have no value.
export const NONE = 'none';

const idOrNone = label => field.id(label).or(field.oneOf(label, [NONE]));
const text = (key, label, sql, more) => ({
  key,
  label,
  type: 'text',
  sql,
  ...more,
});
const outletNamed = param =>
  `select name from listings where outlet_id = :${param} order by from_at desc limit 1`;

const TYPE_LABEL = `case type ${Object.entries(OUTLET_TYPE_LABELS)
  .map(([type, label]) => `when '${type}' then '${label}'`)
  .join(' ')} end`;

// What tells the outlet in the column `under` from its namesakes.
const listed = (key, label, sql) => under => scope =>
  text(key, label, lastListed(scope, `g.${under}_id`, sql), { under });
const areaOf = listed(
  'area',
  'Area',
  '(select name from route_areas where id = route_area_id)',
);
const kindOf = listed(
  'listedAs',
  'Listed as',
  `coalesce(speciality, ${TYPE_LABEL})`,
);
const specialityOf = listed('speciality', 'Speciality', 'speciality');

const outletLabeller = key => (tx, rows) => {
  const labels = outletLabels(outletsInRows(rows, key));
  return row => labels.get(row);
};

const REP_JOIN = 'left join users rep on rep.id = g.rep_id';
const DATE = { key: 'date', label: 'Date', type: 'date', sql: 'g.date' };

export const DIMENSIONS = {
  rep: {
    keys: ['rep_id'],
    param: 'repId',
    join: REP_JOIN,
    columns: [text('rep', 'Rep', 'rep.name')],
  },
  team: {
    keys: ['team_id'],
    param: 'teamId',
    label: 'Team',
    schema: idOrNone('Team'),
    named: 'select name from users where id = :teamId',
    join: 'left join users team on team.id = g.team_id',
    columns: [text('team', 'Team', `coalesce(team.name, 'No manager')`)],
  },
  territory: {
    keys: ['territory_id'],
    param: 'territoryId',
    join: 'left join territories territory on territory.id = g.territory_id',
    columns: [
      text(
        'territory',
        'Territory',
        `coalesce(territory.name, 'No territory')`,
      ),
    ],
  },
  day: { keys: ['date'], columns: [DATE] },
  month: {
    keys: ['month'],
    columns: [{ key: 'month', label: 'Month', type: 'month', sql: 'g.month' }],
  },
  product: {
    keys: ['product_id'],
    param: 'productId',
    label: 'Product',
    schema: field.id('Product'),
    async labeller(tx) {
      const labelOf = await productLabeller(tx);
      return row => labelOf(row.productId);
    },
    nameOf: async (tx, id) => (await productLabeller(tx))(id),
    join: 'left join products product on product.id = g.product_id',
    columns: [
      text('product', 'Product', 'product.name'),
      text('packSize', 'Pack', 'product.pack_size', { under: 'product' }),
    ],
  },
  outlet: {
    keys: ['outlet_id'],
    carries: ['outlet_name'],
    param: 'outletId',
    label: 'Outlet',
    schema: field.id('Outlet'),
    named: outletNamed('outletId'),
    columns: [text('outlet', 'Outlet', 'g.outlet_name')],
    asides: [areaOf('outlet'), kindOf('outlet')],
    labeller: outletLabeller('outlet'),
  },
  doctor: {
    keys: ['doctor_id'],
    carries: ['doctor_name'],
    param: 'doctorId',
    label: 'Doctor',
    schema: field.id('Doctor'),
    named: outletNamed('doctorId'),
    columns: [text('doctor', 'Doctor', 'g.doctor_name')],
    asides: [areaOf('doctor'), specialityOf('doctor')],
    labeller: outletLabeller('doctor'),
  },
  seller: {
    keys: ['seller_id'],
    carries: ['seller_name'],
    param: 'sellerId',
    label: 'Seller',
    schema: idOrNone('Seller'),
    named: outletNamed('sellerId'),
    columns: [text('seller', 'Seller', `coalesce(g.seller_name, 'Not named')`)],
    asides: [areaOf('seller'), kindOf('seller')],
    labeller: outletLabeller('seller'),
  },
  speciality: {
    keys: ['speciality'],
    param: 'speciality',
    label: 'Speciality',
    schema: field.name('Speciality'),
    columns: [text('speciality', 'Speciality', 'g.speciality')],
  },
  class: {
    keys: ['visit_class'],
    param: 'visitClass',
    label: 'Class',
    schema: field.oneOf('Class', ['A', 'B', 'C', NONE]),
    columns: [
      text('class', 'Class', `coalesce('Class ' || g.visit_class, 'No class')`),
    ],
  },
  competitor: {
    keys: ['competitor_key'],
    carries: ['competitor_name'],
    param: 'competitorKey',
    label: 'Competitor',
    schema: field.name('Competitor').toLowerCase(),
    columns: [
      text(
        'competitor',
        'Competitor',
        `coalesce(g.competitor_name, 'Our products')`,
      ),
    ],
  },
  call: {
    keys: ['call_id', 'date', 'time', 'outlet_name', 'rep_id', 'outlet_id'],
    join: REP_JOIN,
    columns: [
      text('outlet', 'Outlet', 'g.outlet_name'),
      DATE,
      text(
        'time',
        'Time',
        `to_char(g.time at time zone :timeZone, 'HH24:MI')`,
        { under: 'date' },
      ),
      text('rep', 'Rep', 'rep.name'),
    ],
    asides: [areaOf('outlet')],
    labeller: outletLabeller('outlet'),
  },
  status: {
    keys: ['status'],
    param: 'status',
    label: 'Status',
    schema: field.oneOf('Status', [
      'closed',
      'late',
      'open',
      'unlocked',
      'missed',
      'leave',
      'holiday',
      'off',
    ]),
  },
  standing: {
    keys: ['standing'],
    param: 'standing',
    label: 'Doctors',
    schema: field.oneOf('Standing', ['unseen', 'short', 'complete']),
  },
};

const grouping = (label, ...dimensions) => ({ label, dimensions });

export const GROUPINGS = {
  rep: grouping('Rep', 'rep'),
  team: grouping('Team', 'team'),
  territory: grouping('Territory', 'territory'),
  day: grouping('Day', 'day'),
  month: grouping('Month', 'month'),
  product: grouping('Product', 'product'),
  outlet: grouping('Outlet', 'outlet'),
  doctor: grouping('Doctor', 'doctor'),
  seller: grouping('Seller', 'seller'),
  speciality: grouping('Speciality', 'speciality'),
  class: grouping('Class', 'class'),
  competitor: grouping('Competitor', 'competitor'),
  call: grouping('Call', 'call'),
  repDay: grouping('Rep and day', 'rep', 'day'),
  repMonth: grouping('Rep and month', 'rep', 'month'),
  repProduct: grouping('Rep and product', 'rep', 'product'),
};
