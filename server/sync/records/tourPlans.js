import { monthStart } from '../../../domain/dates/dates.js';
import { emptyDates } from '../../../domain/plans/plans.js';
import { sql } from '../../db/sql.js';
import { invalid } from '../../errors.js';
import { outdated } from '../batch.js';
import { loadAreaIds, requireAreas } from '../references.js';
import { reviewDaysOf } from './review.js';

function requireUnapproved(plan) {
  if (plan?.state === 'approved')
    throw outdated(
      plan,
      'This plan is approved. Make a revision to change it.',
    );
}

function requireComplete(plan, leaves) {
  const empty = plan.state === 'submitted' ? emptyDates(plan, leaves) : [];
  if (empty.length)
    throw invalid(
      `Every day needs a work type. Still empty: ${empty.join(', ')}`,
    );
}

async function load(records, { tx }) {
  const [areas, leaves] = await Promise.all([
    loadAreaIds(tx),
    tx.rows(
      sql`select from_date as "from", to_date as "to", state from leaves
       where rep_id = (select my_id())
         and state = 'approved' and not deleted and to_date >= any (${records.map(plan => monthStart(plan.month))})`,
    ),
  ]);
  return { ...areas, leaves };
}

export default {
  load,
  remove: requireUnapproved,

  build(record, before, { batch, areaIds, leaves }) {
    requireUnapproved(before);
    if (before && before.month !== record.month)
      throw outdated(before, 'A plan cannot move to another month');
    requireComplete(record, leaves);
    requireAreas(
      record.days.flatMap(day => day.routeAreaIds),
      areaIds,
    );
    // The manager's comment stays in view while the rep fixes the plan.
    const comment = record.state === 'draft' ? before?.comment : null;
    return {
      ...record,
      days: batch.redirect.planDays(record.days),
      comment,
      editedAt: record.recordedAt,
    };
  },

  // A month has one plan awaiting approval: the one submitted last.
  async after(changed, { batch, user }) {
    const submitted = changed.filter(
      plan => plan.state === 'submitted' && !plan.deleted,
    );
    for (const plan of new Map(
      submitted.map(each => [each.month, each]),
    ).values()) {
      batch.tx.send(
        sql`update tour_plans set deleted = true
         where rep_id = ${user.id}
           and month = ${plan.month} and id <> ${plan.id} and state = 'submitted' and not deleted`,
      );
    }
    await reviewDaysOf(changed, batch);
  },
};
