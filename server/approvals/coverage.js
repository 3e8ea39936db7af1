// What a tour plan that awaits approval would cover, worked out as on the rep's phone.
import groupBy from 'lodash/groupBy.js';
import { visitProgress } from '../../domain/calls/visits.js';
import { addMonths, monthOf, monthStart } from '../../domain/dates/dates.js';
import { normsFor } from '../../domain/outlets/outlets.js';
import {
  coverageOf,
  daysToCome,
  plannedFrom,
} from '../../domain/plans/monthPlan.js';
import { sql } from '../db/sql.js';
import * as tables from '../db/tables.js';

const MONTHS_OF_VISITS = 3;

async function coverageAhead(tx, plan, today) {
  const { repId, month, state } = plan;
  if (state !== 'submitted' || month < monthOf(today)) return null;

  const from = plannedFrom(month, today);
  const since = monthStart(addMonths(monthOf(today), -MONTHS_OF_VISITS));
  const isTheirs = sql`territory_id in (select unnest(territory_ids) from users where id = ${repId})`;
  const [outlets, areas, visitNorms, leaves, begun] = await Promise.all([
    tx.rows(
      sql`select ${tables.outlets.shown} from outlets where ${isTheirs} and not retired`,
    ),
    tx.rows(sql`select id, name from route_areas where ${isTheirs}`),
    tx.rows(
      sql`select ${tables.visitNorms.shown} from visit_norms where not deleted`,
    ),
    tx.rows(
      sql`select ${tables.leaves.shown} from leaves where rep_id = ${repId} and to_date >= ${from}`,
    ),
    tx.row(
      sql`select id from dcrs where rep_id = ${repId} and date = ${today} and call_count > 0`,
    ),
  ]);
  // A visit counts whoever made it, and the approver may not be able to read a predecessor's calls.
  const visits = await tx.asSystem(() =>
    tx.rows(
      sql`select outlet_id, rep_id, date, outcome from calls
        where outlet_id = any (${outlets.map(outlet => outlet.id)}) and date >= ${since}
          and outcome = 'met' and not deleted order by date desc`,
    ),
  );
  const visitsTo = groupBy(visits, 'outletId');
  const norms = normsFor(visitNorms, month);
  const progressOf = outlet =>
    visitProgress(outlet, visitsTo[outlet.id] ?? [], {
      norms,
      date: from,
    });
  const days = daysToCome(plan.days, { today, begun, leaves });
  return coverageOf(days, { outlets, areas, norms, from, progressOf });
}

// `outlets` are those that the plan names.
export async function readCoverage(tx, plan, user) {
  const ids = plan.days.flatMap(day => day.outletIds ?? []);
  return {
    outlets: await tx.rows(
      sql`select id, name from outlets where id = any (${ids})`,
    ),
    coverage: await coverageAhead(tx, plan, user.today),
  };
}
