// A report's filters: checked, and turned into the conditions that its facts are written with.
import * as z from 'zod';
import { monthOf, monthRange } from '../../domain/dates/dates.js';
import * as field from '../../domain/values/fields.js';
import { normsFor } from '../../domain/outlets/outlets.js';
import { fillPeriod, periodFault } from '../../domain/dates/periods.js';
import { timeGone } from '../../domain/sales/sales.js';
import { jsonList } from '../db/table.js';
import { visitNorms } from '../db/tables.js';
import { invalid } from '../errors.js';
import { DIMENSIONS, NONE } from './dimensions.js';

// The filters that a drill-down adds.
export const NARROWINGS = Object.entries(DIMENSIONS)
  .filter(([, { schema }]) => schema)
  .map(([name, dimension]) => ({ name, ...dimension }));

export const filterSchema = z.object({
  from: field.optional(field.date('From')),
  to: field.optional(field.date('To')),
  repId: field.optional(field.id('Rep')),
  territoryId: field.optional(field.id('Territory').or(z.literal(NONE))),
  ...Object.fromEntries(
    NARROWINGS.map(({ param, schema }) => [param, field.optional(schema)]),
  ),
});

export function periodOf(filters, today) {
  const period = fillPeriod(filters, today);
  const fault = periodFault(period);
  if (fault) throw invalid(fault);
  return period;
}

// Statements name their values, as :from. Only those that they use are sent.
export function bind(sql, values) {
  const names = [];
  const text = sql.replace(/(?<![:\w]):([a-z]\w*)/g, (_, name) => {
    if (!names.includes(name)) names.push(name);
    return `$${names.indexOf(name) + 1}`;
  });
  return [text, names.map(name => values[name])];
}

const idIn = value => (value === NONE ? null : value);

// Policies hide what lies outside a manager's team, which is no fault: it yields nothing.
async function requireKnown(tx, { repId, territoryId }) {
  if (!repId && !idIn(territoryId)) return;
  const found = await tx.asSystem(() =>
    tx.row(
      `select exists (select from users where id = $1) as rep,
         exists (select from territories where id = $2) as territory`,
      [repId, idIn(territoryId)],
    ),
  );
  if (repId && !found.rep) throw invalid('There is no such rep');
  if (idIn(territoryId) && !found.territory)
    throw invalid('There is no such territory');
}

const chosenReps = ({ repId, teamId }) =>
  repId || teamId
    ? `array(select id from users where true
        ${repId ? 'and id = :repId' : ''}
        ${teamId ? 'and manager_id is not distinct from :team' : ''})`
    : 'null';

// At the default page cost, a spinning disk's, the planner reads every call to find a month's.
// Reports look each key up once, so remembering lookups only costs time.
const PLANNING = `select set_config('random_page_cost', '1.1', true),
  set_config('enable_memoize', 'off', true)`;

export async function openScope(tx, user, filters) {
  const period = periodOf(filters, user.today);
  tx.send(PLANNING);
  await requireKnown(tx, filters);
  const values = {
    ...filters,
    ...period,
    team: idIn(filters.teamId),
    today: user.today,
    timeZone: user.timeZone,
    firstMonth: monthOf(period.from),
    lastMonth: monthOf(period.to),
  };
  const { repIds, norms } = await tx.row(
    ...bind(
      `select ${chosenReps(filters)} as rep_ids,
        ${jsonList(`select ${visitNorms.shown} from visit_norms where not deleted`)} as norms`,
      values,
    ),
  );
  values.repIds = repIds;

  const territory = idIn(filters.territoryId);
  const ofReps = column => (repIds ? `${column} = any (:repIds)` : 'true');
  const inTerritory = column => {
    if (!filters.territoryId) return 'true';
    return territory ? `${column} = :territoryId` : `${column} is null`;
  };
  // For what belongs to a rep and to no place, a territory stands for the reps who held it.
  const holding = (column, when) =>
    filters.territoryId
      ? `${ofReps(column)} and exists (
          select from (select rep_id as holder, from_date as since, to_date as until from holdings
            where ${inTerritory('territory_id')}) held
          where holder = ${column} and ${when})`
      : ofReps(column);
  const ofHolders = (column, date = ':to') =>
    holding(column, `since <= ${date} and ${date} < until`);

  return {
    ...period,
    filters,
    values,
    norms,
    callNorm: normsFor(norms, values.lastMonth).callsPerDay,
    gonePct: timeGone(values.firstMonth, values.lastMonth, user.today),
    months: monthRange(values.firstMonth, values.lastMonth),
    seesAll: user.role === 'admin',
    wholeCompany: user.role === 'admin' && !repIds,
    ofReps,
    inTerritory,
    ofHolders,
    ofMonthHolders: column =>
      ofHolders(
        column,
        `((month || '-01')::date + interval '1 month - 1 day')::date`,
      ),
    ofAnyHolders: column => holding(column, 'since <= :to and :from < until'),
    // The period's calls, as `c`.
    calls: `not c.deleted and c.date between :from and :to
      and ${ofReps('c.rep_id')} and ${inTerritory('c.territory_id')}`,
    holdings: `select distinct rep_id, territory_id from holdings
      where from_date <= :to and :to < to_date and ${ofReps('rep_id')}`,
    // The reps who get a row even with nothing to show.
    roster: (
      holders = ofHolders,
    ) => `select id as rep_id from users where role = 'rep' and ${holders('id')}
      ${filters.repId ? '' : 'and active and joined_on <= :to'}`,
  };
}
