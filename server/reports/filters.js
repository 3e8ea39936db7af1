// The filters that a report can be asked for, and their checks.
import * as z from 'zod';
import { targetBasis } from '../../domain/company/masters.js';
import { fillPeriod, periodFault } from '../../domain/dates/periods.js';
import * as field from '../../domain/values/fields.js';
import { sql } from '../db/sql.js';
import { invalid } from '../errors.js';
import { DIMENSIONS, GROUPINGS } from './dimensions.js';
import { NONE, nullIfNone } from './none.js';

// Those beyond the period, rep and territory. A drill-down adds them.
const DIMENSION_FILTERS = Object.entries(DIMENSIONS)
  .filter(([, { schema }]) => schema)
  .map(([name, dimension]) => ({ name, ...dimension }));

export const filterSchema = z.object({
  from: field.optional(field.date('From')),
  to: field.optional(field.date('To')),
  repId: field.optional(field.id('Rep')),
  territoryId: field.optional(field.id('Territory').or(z.literal(NONE))),
  basis: field.optional(targetBasis),
  ...Object.fromEntries(
    DIMENSION_FILTERS.map(({ param, schema }) => [
      param,
      field.optional(schema),
    ]),
  ),
});

export function periodOf(filters, today) {
  const period = fillPeriod(filters, today);
  const fault = periodFault(period);
  if (fault) throw invalid(fault);
  return period;
}

// Checked as the system, since a rep or territory outside a manager's team gives no rows and no error.
export async function requireKnownIds(tx, filters) {
  const repId = filters.repId ?? null;
  const territoryId = nullIfNone(filters.territoryId) ?? null;
  if (!repId && !territoryId) return;
  const found = await tx.asSystem(() =>
    tx.row(sql`
      select exists (select from users where id = ${repId}) as rep,
        exists (select from territories where id = ${territoryId}) as territory`),
  );
  if (repId && !found.rep) throw invalid('There is no such rep');
  if (territoryId && !found.territory)
    throw invalid('There is no such territory');
}

// The dimension filters that were given, each with its `value`. One that the report lacks is refused.
export function activeFiltersOf(report, filters) {
  const offered = [
    ...report.groupings.flatMap(by => GROUPINGS[by].dimensions),
    ...(report.outcomeFilters ?? []),
  ];
  const given = DIMENSION_FILTERS.filter(({ param }) => filters[param]);
  const unknown = given.find(
    ({ name, picksReps }) => !picksReps && !offered.includes(name),
  );
  if (unknown)
    throw invalid(`${report.title} cannot be filtered by ${unknown.param}`);
  return given.map(filter => ({ ...filter, value: filters[filter.param] }));
}
