import { tourPlanRecord } from '../../../domain/records.js';
import { tourPlans } from '../../db/tables.js';
import { outdated, simpleKind } from '../batch.js';
import { loadAreaIds, requireAreas } from '../reach.js';
import { reviewDaysOf } from './review.js';

function requireUnapproved(plan) {
  if (plan?.state === 'approved')
    throw outdated(
      plan,
      'This plan is approved. Make a revision to change it.',
    );
}

export default simpleKind({
  entity: 'tourPlans',
  schema: tourPlanRecord,
  table: tourPlans,
  load: (records, { tx }) => loadAreaIds(tx),
  remove: requireUnapproved,

  build(record, before, { areaIds }) {
    requireUnapproved(before);
    if (before && before.month !== record.month)
      throw outdated(before, 'A plan cannot move to another month');
    requireAreas(
      record.days.flatMap(day => day.routeAreaIds),
      areaIds,
    );
    // The manager's comment stays in view while the rep mends the plan.
    const comment = record.state === 'draft' ? before?.comment : null;
    return {
      ...record,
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
        `update tour_plans set deleted = true
         where rep_id = $1 and month = $2 and id <> $3 and state = 'submitted' and not deleted`,
        [user.id, plan.month, plan.id],
      );
    }
    await reviewDaysOf(changed, batch);
  },
});
