import { NOT_YET } from '../../../domain/days/dayRanges.js';
import { invalid } from '../../errors.js';
import { outdated } from '../batch.js';

export default {
  build(record, before, { user }) {
    if (before && before.state !== 'requested')
      throw outdated(before, `This request was already ${before.state}`);
    if (record.date > user.today) throw invalid(NOT_YET);
    return { ...record, state: 'requested' };
  },
};
