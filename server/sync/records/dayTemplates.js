import { templateId } from '../../../domain/records/ids.js';
import { invalid } from '../../errors.js';
import { loadAreaIds, requireAreas } from '../references.js';

export default {
  load: (records, { tx }) => loadAreaIds(tx),

  build(record, before, { user, areaIds }) {
    if (record.id !== templateId(user.id, record.weekday))
      throw invalid('The id is not that of this weekday’s template');
    requireAreas(record.routeAreaIds, areaIds);
    return record;
  },
};
