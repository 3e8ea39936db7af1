// What a tour plan that awaits approval would cover, worked out as on the rep's phone.
import { visitProgress } from '../../domain/calls/visits.js';
import { monthOf, monthStart } from '../../domain/dates/dates.js';
import { normsFor } from '../../domain/outlets/outlets.js';
import {
  coverageOf,
  daysToCome,
  plannedFrom,
} from '../../domain/plans/monthPlan.js';
import { sql } from '../db/sql.js';
import * as tables from '../db/tables.js';

async function coverageAhead(tx, plan, today) {
  const { repId, month, state } = plan;
  if (state !== 'submitted' || month < monthOf(today)) return null;

  const from = plannedFrom(month, today);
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
      sql`select id from dcrs where rep_id = ${repId} and date = ${today} and call_count > 0
        union all select id from day_revisions
        where rep_id = ${repId} and date = ${today} and not half and not deleted and state <> 'rejected'`,
    ),
  ]);
  const met = await tx.rows(
    sql`select * from outlet_meetings(${outlets.map(outlet => outlet.id)}, ${monthStart(month)})`,
  );
  const visitsTo = Object.fromEntries(
    met.map(({ id, meetings }) => [
      id,
      meetings.map(date => ({ date, outcome: 'met' })),
    ]),
  );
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
    ...(await tx.row(
      sql`select joined_on from users where id = ${plan.repId}`,
    )),
    outlets: await tx.rows(
      sql`select id, name from outlets where id = any (${ids})`,
    ),
    coverage: await coverageAhead(tx, plan, user.today),
  };
}
