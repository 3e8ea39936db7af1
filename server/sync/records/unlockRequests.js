import { NOT_YET } from '../../../domain/days/dayRanges.js';
import { unlockRequestRecord } from '../../../domain/records/records.js';
import { unlockRequests } from '../../db/tables.js';
import { invalid } from '../../errors.js';
import { outdated, simpleKind } from '../batch.js';

export default simpleKind({
  entity: 'unlockRequests',
  schema: unlockRequestRecord,
  table: unlockRequests,

  build(record, before, { user }) {
    if (before && before.state !== 'requested')
      throw outdated(before, `This request was already ${before.state}`);
    if (record.date > user.today) throw invalid(NOT_YET);
    return { ...record, state: 'requested' };
  },
});
