import { overlappingLeave } from '../../../domain/plans.js';
import { leaveRecord } from '../../../domain/records.js';
import { leaves } from '../../db/tables.js';
import { invalid } from '../../errors.js';
import { outdated, simpleKind } from '../batch.js';

function requireUndecided(leave) {
  if (leave && leave.state !== 'submitted')
    throw outdated(leave, `This leave was already ${leave.state}`);
}

export default simpleKind({
  entity: 'leaves',
  schema: leaveRecord,
  table: leaves,
  remove: requireUndecided,

  load: async (records, { tx }) => ({
    related: await tx.rows(
      `select ${leaves.stored} from leaves where to_date >= any ($1)`,
      [records.map(leave => leave.from)],
    ),
  }),

  build(record, before, { stored }) {
    requireUndecided(before);
    const other =
      !record.deleted && overlappingLeave(record, [...stored.values()]);
    if (other)
      throw invalid(
        `These dates overlap your leave from ${other.from} to ${other.to}`,
      );
    return { ...record, state: 'submitted' };
  },
});
