// Re-evaluates stored days by the rule of domain/days/days.js, after something that they depend on has changed.
import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import minBy from 'lodash/minBy.js';
import uniq from 'lodash/uniq.js';
import { monthEnd, monthStart } from '../../domain/dates/dates.js';
import { reviewedDay } from '../../domain/days/days.js';
import { audit } from '../audit.js';
import { jsonList, sql } from '../db/sql.js';
import { dayRevisions, dcrs } from '../db/tables.js';
import { settleFrom } from '../expenses/pay.js';

const REPS_AT_ONCE = 50;
const OF_ITS_REP = sql`rep_id = d.rep_id and not deleted`;
const ITS_PLANS = sql`tour_plans where ${OF_ITS_REP} and month = to_char(d.date, 'YYYY-MM')`;
const ITS_REVISION = sql`day_revisions where ${OF_ITS_REP} and date = d.date`;
const ITS_DAY = sql`jsonb_path_query_array(days, '$[*] ? (@.date == $date)', jsonb_build_object('date', d.date))`;

// Each report that meets `condition`, with the facts that the rule takes.
export async function readWithFacts(tx, condition) {
  const rows = await tx.rows(
    sql`select ${dcrs.stored},
       ${jsonList(sql`select category, distance_km as "distanceKm" from calls
         where ${OF_ITS_REP} and date = d.date`)} as calls,
       ${jsonList(sql`select id, month, state, iso(decided_at) as "decidedAt", iso(edited_at) as "editedAt", ${ITS_DAY} as days
         from ${ITS_PLANS}`)} as plans,
       ${jsonList(sql`select from_date as "from", to_date as "to", state from leaves
         where ${OF_ITS_REP} and to_date >= d.date and from_date <= d.date`)} as leaves,
       ${jsonList(sql`select ${dayRevisions.shown} from ${ITS_REVISION}`)} as revisions,
       ${jsonList(sql`select id, category, distance_km as "distanceKm" from route_areas
         where id = any (array(select unnest(planned_areas(${ITS_DAY})) from ${ITS_PLANS}
           union all select unnest(route_area_ids) from ${ITS_REVISION}) || array[d.start_area_id, d.night_area_id])`)} as areas
     from dcrs d where ${condition}`,
  );
  return rows.map(({ calls, plans, leaves, revisions, areas, ...dcr }) => ({
    dcr,
    facts: { calls, plans, leaves, revisions, areasById: keyBy(areas, 'id') },
  }));
}

// Stores reports, and the pay that follows from them. The caller holds the reps' locks.
export async function saveWithPay(tx, days) {
  if (!days.length) return;
  dcrs.save(tx, days);
  const repIds = uniq(days.map(day => day.repId));
  await settleFrom(tx, repIds, minBy(days, 'date').date);
}

// The dates that a plan, a leave or a day's revision covers.
export const datesOf = ({ month, date, from = date, to = date }) =>
  month ? { from: monthStart(month), to: monthEnd(month) } : { from, to };

// Reviews these reps' days in a range, but for those that `skips` picks, and resolves to the ones whose
// state or pay changed. The caller holds the reps' locks. A day that was closed with calls rests on those alone,
// unless it was ever revised.
export const reviewDays = (tx, repIds, { from, to }, skips) =>
  tx.asSystem(async () => {
    const stored = await readWithFacts(
      tx,
      sql`rep_id = any (${repIds}) and date between ${from} and ${to}
       and closed_as is not null and (state <> 'closed' or closed_as <> 'field'
         or exists (select from day_revisions where rep_id = d.rep_id and date = d.date))`,
    );
    const changes = stored
      .filter(({ dcr }) => !skips?.(dcr))
      .map(({ dcr, facts }) => ({ before: dcr, day: reviewedDay(dcr, facts) }))
      .filter(({ before, day }) => !isEqual(before, day));
    await saveWithPay(
      tx,
      changes.map(({ day }) => day),
    );
    return changes
      .filter(
        ({ before, day }) =>
          before.state !== day.state || before.category !== day.category,
      )
      .map(({ day }) => day);
  });

// The first release never recalculated pay after a close. Its days are reviewed once, when
// its database or its backup is first opened. Runs as the system.
export async function correctOldDays(tx) {
  const due = await tx.row(
    sql`update installation set days_reviewed = true where not days_reviewed returning id`,
  );
  if (!due) return;
  tx.send(sql`select lock_all_reps()`);
  const { ids } = await tx.row(sql`select array(select id from users) as ids`);
  const always = { from: '-infinity', to: 'infinity' };
  for (const repIds of chunk(ids, REPS_AT_ONCE)) {
    for (const { repId, date } of await reviewDays(tx, repIds, always))
      audit(tx, 'day.correct', { repId, date });
  }
}
