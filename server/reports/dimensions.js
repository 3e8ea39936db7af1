// What rows can be grouped and filtered by. A dimension may have:
// - `keys`: the fact columns to group by. A filter compares the first.
// - `keyJoin(scope)`: a join that adds those keys, where the facts do not have them.
// - `nameColumn`: a fact column with the row's name, which is kept through the grouping.
// - `columns(scope)`: the columns that name a row. They read `g`, the grouped facts, and its `join`.
// - `hints(scope)`: further columns that tell namesakes apart.
// - `codes`: the employee code of the person that a row names, for exports.
// - `vacancyIds`: its ids in a report whose rows can be vacant territories.
// - `labeller(tx, rows)`: resolves to a function from a row to its label in a chart.
// - `ordered`: its values keep their own order and are not ranked. With `isTime` charts run along it.
// - `param`, `label`, `schema`, `nameOf(tx, value)`: its filter, and what a value of it is called.
// - `keyOf(value)`: the key that a value of its filter stands for, where the two differ.
// - `picksReps`: its filter chooses the scope's reps, so every report takes it.
// - `neverNull`: its filter takes 'none' as an ordinary value.
import camelCase from 'lodash/camelCase.js';
import uniq from 'lodash/uniq.js';
import {
  EXCEPTION_KINDS,
  EXCEPTION_LABELS,
} from '../../domain/company/exceptions.js';
import * as field from '../../domain/values/fields.js';
import { outletLabels, outletsInRows } from '../../domain/values/labels.js';
import { OUTLET_TYPE_LABELS } from '../../domain/outlets/outlets.js';
import { identifier, join, sql } from '../db/sql.js';
import { productLabeller } from '../products/products.js';
import { lastListed } from './facts/listings.js';
import { NONE } from './none.js';
import { hierarchyRows, managersOn } from './teams.js';
import { idsWithVacancy, vacancyName } from './vacancies.js';

const idOrNone = label => field.id(label).or(field.oneOf(label, [NONE]));
const text = (key, label, expression, more) => ({
  key,
  label,
  type: 'text',
  expression,
  ...more,
});

const nameFrom = query => async (tx, id) => (await tx.row(query(id)))?.name;
const userName = nameFrom(id => sql`select name from users where id = ${id}`);
const outletName = nameFrom(
  id =>
    sql`select name from listings where outlet_id = ${id} order by from_at desc limit 1`,
);

export function labelled(column, labels) {
  const cases = Object.entries(labels).map(
    ([value, label]) => sql`when ${value} then ${label}`,
  );
  return sql`case ${column} ${join(cases, ' ')} end`;
}

// A hint from the listing of the outlet that is named in the column `under`.
const listingHint = (key, label, expression) => (scope, under) => {
  const outletId = sql`g.${identifier(`${under}_id`)}`;
  return text(key, label, lastListed(scope, outletId, expression), { under });
};
const areaOf = listingHint(
  'area',
  'Area',
  sql`(select name from route_areas where id = route_area_id)`,
);
const kindOf = listingHint(
  'listedAs',
  'Listed as',
  sql`coalesce(speciality, ${labelled(sql`type`, OUTLET_TYPE_LABELS)})`,
);
const specialityOf = listingHint('speciality', 'Speciality', sql`speciality`);

const outletLabeller = key => (tx, rows) => {
  const labels = outletLabels(outletsInRows(rows, key));
  return row => labels.get(row);
};

// A manager cannot see who a rep's former manager was.
const TEAM_NAME = sql`coalesce(team.name, case when g.team_id is null then 'No manager' else 'Another team' end)`;
const REP_JOIN = sql`left join users rep on rep.id = g.rep_id`;
const employeeCode = user =>
  text('employeeCode', 'Employee code', sql`${user}.employee_code`, {
    quiet: true,
  });
const REP_CODE = employeeCode(sql`rep`);
const DATE = {
  key: 'date',
  label: 'Date',
  type: 'date',
  expression: sql`g.date`,
};

export const DIMENSIONS = {
  rep: {
    keys: ['rep_id'],
    param: 'repId',
    join: REP_JOIN,
    columns: () => [
      text(
        'rep',
        'Rep',
        sql`coalesce(rep.name, ${vacancyName(sql`g.rep_id`)})`,
      ),
    ],
    vacancyIds: idsWithVacancy('repId', sql`rep`, sql`g.rep_id`),
    codes: REP_CODE,
  },
  team: {
    keys: ['team_id'],
    param: 'teamId',
    label: 'Team',
    schema: idOrNone('Team'),
    nameOf: userName,
    picksReps: true,
    keyJoin: ({ to }) =>
      sql`left join (${managersOn(to)}) teams using (rep_id)`,
    join: sql`left join users team on team.id = g.team_id`,
    columns: () => [text('team', 'Team', TEAM_NAME)],
    codes: employeeCode(sql`team`),
  },
  hierarchy: {
    keys: ['person_id', 'team_id'],
    keyJoin: scope =>
      sql`left join (${hierarchyRows(scope)}) hierarchy using (rep_id)`,
    join: sql`left join users person on person.id = g.person_id`,
    codes: employeeCode(sql`person`),
    vacancyIds: idsWithVacancy('personId', sql`person`, sql`g.person_id`),
    columns: () => [
      text(
        'person',
        'Name',
        sql`coalesce(person.name, ${vacancyName(sql`g.person_id`)}, 'No manager')`,
      ),
      text(
        'level',
        'Level',
        sql`case when g.team_id is null then 'Rep' else 'Whole team' end`,
        { under: 'person' },
      ),
    ],
  },
  vacancy: {
    param: 'vacantId',
    label: 'Territory',
    schema: field.id('Vacant territory'),
    nameOf: nameFrom(id => sql`select ${vacancyName(id)} as name`),
    picksReps: true,
  },
  direct: {
    param: 'direct',
    label: 'Level',
    schema: field.oneOf('Direct', ['true']),
    nameOf: () => 'Direct reports',
    picksReps: true,
  },
  territory: {
    keys: ['territory_id'],
    param: 'territoryId',
    join: sql`left join territories territory on territory.id = g.territory_id`,
    columns: () => [
      text(
        'territory',
        'Territory',
        sql`coalesce(territory.name, 'No territory')`,
      ),
    ],
  },
  day: { keys: ['date'], ordered: true, isTime: true, columns: () => [DATE] },
  month: {
    keys: ['month'],
    ordered: true,
    isTime: true,
    columns: () => [
      { key: 'month', label: 'Month', type: 'month', expression: sql`g.month` },
    ],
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
    join: sql`left join products product on product.id = g.product_id`,
    columns: () => [
      text('product', 'Product', sql`product.name`),
      text('packSize', 'Pack', sql`product.pack_size`, { under: 'product' }),
    ],
  },
  brand: {
    keys: ['brand_key'],
    nameColumn: 'brand_name',
    param: 'brand',
    label: 'Brand',
    schema: field.name('Brand'),
    keyOf: name => sql`lower(${name})`,
    nameOf: nameFrom(
      key =>
        sql`select min(brand) as name from products where lower(brand) = lower(${key})`,
    ),
    keyJoin: () => sql`left join (
      select id as product_id, nullif(lower(brand), ${NONE}) as brand_key, brand as brand_name from products
    ) brands using (product_id)`,
    columns: () => [
      text(
        'brand',
        'Brand',
        sql`case when g.brand_key is null then 'No brand' else g.brand_name end`,
      ),
    ],
  },
  outlet: {
    keys: ['outlet_id'],
    nameColumn: 'outlet_name',
    param: 'outletId',
    label: 'Outlet',
    schema: field.id('Outlet'),
    nameOf: outletName,
    columns: () => [text('outlet', 'Outlet', sql`g.outlet_name`)],
    hints: scope => [areaOf(scope, 'outlet'), kindOf(scope, 'outlet')],
    labeller: outletLabeller('outlet'),
  },
  doctor: {
    keys: ['doctor_id'],
    nameColumn: 'doctor_name',
    param: 'doctorId',
    label: 'Doctor',
    schema: field.id('Doctor'),
    nameOf: outletName,
    columns: () => [text('doctor', 'Doctor', sql`g.doctor_name`)],
    hints: scope => [areaOf(scope, 'doctor'), specialityOf(scope, 'doctor')],
    labeller: outletLabeller('doctor'),
  },
  seller: {
    keys: ['seller_id'],
    nameColumn: 'seller_name',
    param: 'sellerId',
    label: 'Seller',
    schema: idOrNone('Seller'),
    nameOf: outletName,
    columns: () => [
      text('seller', 'Seller', sql`coalesce(g.seller_name, 'Not named')`),
    ],
    hints: scope => [areaOf(scope, 'seller'), kindOf(scope, 'seller')],
    labeller: outletLabeller('seller'),
  },
  speciality: {
    keys: ['speciality'],
    param: 'speciality',
    label: 'Speciality',
    schema: field.name('Speciality'),
    neverNull: true,
    columns: () => [text('speciality', 'Speciality', sql`g.speciality`)],
  },
  class: {
    keys: ['visit_class'],
    ordered: true,
    param: 'visitClass',
    label: 'Class',
    schema: field.oneOf('Class', ['A', 'B', 'C', NONE]),
    columns: () => [
      text(
        'class',
        'Class',
        sql`coalesce('Class ' || g.visit_class, 'No class')`,
      ),
    ],
  },
  competitor: {
    keys: ['competitor_key'],
    nameColumn: 'competitor_name',
    param: 'competitorKey',
    label: 'Competitor',
    schema: field.name('Competitor').toLowerCase(),
    columns: () => [
      text(
        'competitor',
        'Competitor',
        sql`coalesce(g.competitor_name, 'Our products')`,
      ),
    ],
  },
  call: {
    keys: ['call_id', 'date', 'time', 'outlet_name', 'rep_id', 'outlet_id'],
    join: REP_JOIN,
    columns: scope => [
      text('outlet', 'Outlet', sql`g.outlet_name`),
      DATE,
      text(
        'time',
        'Time',
        sql`to_char(g.time at time zone ${scope.timeZone}, 'HH24:MI')`,
        { type: 'time', under: 'date' },
      ),
      text('rep', 'Rep', sql`rep.name`),
    ],
    hints: scope => [areaOf(scope, 'outlet')],
    codes: REP_CODE,
    labeller: outletLabeller('outlet'),
  },
  lineKind: {
    keys: ['line_kind'],
    columns: () => [text('lineKind', 'Line', sql`g.line_kind`)],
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
  kind: {
    keys: ['kind'],
    param: 'kind',
    label: 'Kind',
    schema: field.oneOf('Kind', EXCEPTION_KINDS),
    nameOf: (tx, kind) => EXCEPTION_LABELS[kind],
    columns: () => [
      text('exception', 'Kind', labelled(sql`g.kind`, EXCEPTION_LABELS)),
    ],
  },
  visitStatus: {
    keys: ['visit_status'],
    param: 'standing',
    label: 'Doctors',
    schema: field.oneOf('Standing', ['unseen', 'short', 'complete']),
  },
};

// One field of each of the named dimensions, as a single list without repeats.
export const partsOf = (names, part) =>
  uniq(names.flatMap(name => DIMENSIONS[name][part] ?? []));

export const columnsOf = (names, scope) =>
  partsOf(names, 'columns').flatMap(columns => columns(scope));

export const hintsOf = (names, scope) =>
  partsOf(names, 'hints').flatMap(hints => hints(scope));

export const idColumnsOf = names =>
  partsOf(names, 'keys').map(key => ({
    key: camelCase(key),
    expression: sql`g.${identifier(key)}`,
  }));

const grouping = (label, ...dimensions) => ({ label, dimensions });

export const GROUPINGS = {
  rep: grouping('Rep', 'rep'),
  team: grouping('Team', 'team'),
  hierarchy: grouping('Hierarchy', 'hierarchy'),
  territory: grouping('Territory', 'territory'),
  day: grouping('Day', 'day'),
  month: grouping('Month', 'month'),
  product: grouping('Product', 'product'),
  brand: grouping('Brand', 'brand'),
  outlet: grouping('Outlet', 'outlet'),
  doctor: grouping('Doctor', 'doctor'),
  seller: grouping('Seller', 'seller'),
  speciality: grouping('Speciality', 'speciality'),
  class: grouping('Class', 'class'),
  competitor: grouping('Competitor', 'competitor'),
  call: grouping('Call', 'call'),
  line: grouping('Line', 'call', 'lineKind', 'product'),
  kind: grouping('Kind', 'kind'),
  exception: grouping('Exception', 'rep', 'day', 'kind'),
  repDay: grouping('Rep and day', 'rep', 'day'),
  repMonth: grouping('Rep and month', 'rep', 'month'),
  doctorProduct: grouping('Doctor and product', 'doctor', 'product'),
  repProduct: grouping('Rep and product', 'rep', 'product'),
};
