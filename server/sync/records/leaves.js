import { leaveClash } from '../../../domain/plans/planning.js';
import { overlappingLeave } from '../../../domain/plans/plans.js';
import { sql } from '../../db/sql.js';
import { leaves } from '../../db/tables.js';
import { invalid } from '../../errors.js';
import { outdated } from '../batch.js';
import { reviewDaysOf } from './review.js';

function requireUndecided(leave) {
  if (leave && leave.state !== 'submitted')
    throw outdated(leave, `This leave was already ${leave.state}`);
}

// Leave that the same push withdraws does not count as an overlap, wherever it is in the list.
const isWithdrawn = (leave, entries) =>
  leave.state === 'submitted' &&
  entries.some(
    ({ record }) =>
      record?.id === leave.id && record.deleted && record.rev > leave.rev,
  );

export default {
  remove: requireUndecided,

  load: async (records, { tx, user }) => ({
    related: await tx.rows(
      sql`select ${leaves.stored} from leaves
        where rep_id = ${user.id} and to_date >= any (${records.map(leave => leave.from)})`,
    ),
    earlier: [],
  }),

  build(record, before, { stored, entries, earlier }) {
    requireUndecided(before);
    if (before) earlier.push(before);
    const inTheWay = [...stored.values()].filter(
      other =>
        overlappingLeave(record, [other]) && !isWithdrawn(other, entries),
    );
    if (!record.deleted && inTheWay.length)
      throw invalid(leaveClash(record, inTheWay));
    return { ...record, state: 'submitted' };
  },

  after: (changed, { batch, earlier }) =>
    reviewDaysOf([...changed, ...earlier], batch),
};
