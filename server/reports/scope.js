// A scope is what a report's facts are written from: the period, the filters and their SQL conditions.
import omit from 'lodash/omit.js';
import { monthOf, monthRange } from '../../domain/dates/dates.js';
import { normsFor } from '../../domain/outlets/outlets.js';
import { timeGone } from '../../domain/sales/sales.js';
import { readSettings } from '../company/company.js';
import { sql } from '../db/sql.js';
import { listNorms } from '../targets/norms.js';
import { repIdsFor } from './chosenReps.js';
import { conditionsFor } from './conditions.js';
import { periodOf, requireKnownIds } from './filters.js';

// The default page cost is a spinning disk's, at which the planner scans every call to find a month's.
// Reports look each key up once, so Memoize nodes only cost time.
export const PLANNER_SETTINGS = sql`select set_config('random_page_cost', '1.1', true),
  set_config('enable_memoize', 'off', true)`;

export async function openScope(tx, user, filters) {
  const { from, to } = periodOf(filters, user.today);
  const [firstMonth, lastMonth] = [monthOf(from), monthOf(to)];
  const months = monthRange(firstMonth, lastMonth);
  const { territoryId } = filters;
  const isAdmin = user.role === 'admin';

  tx.send(PLANNER_SETTINGS);
  await requireKnownIds(tx, filters);
  const [norms, { targetBasis }, repIds] = await Promise.all([
    listNorms(tx),
    readSettings(tx),
    repIdsFor(tx, user, filters, to),
  ]);

  return Object.freeze({
    from,
    to,
    months,
    today: user.today,
    timeZone: user.timeZone,
    filters: repIds ? filters : omit(filters, 'teamId'),
    basis: filters.basis ?? targetBasis,
    norms,
    callNorm: normsFor(norms, lastMonth).callsPerDay,
    gonePct: timeGone(firstMonth, lastMonth, user.today),
    userId: user.id,
    isAdmin,
    wholeCompany: isAdmin && !repIds,
    ...conditionsFor({ from, to, months, repIds, territoryId }),
  });
}
