import { templateId } from '../../../domain/records/ids.js';
import { dayTemplateRecord } from '../../../domain/records/records.js';
import { dayTemplates } from '../../db/tables.js';
import { invalid } from '../../errors.js';
import { simpleKind } from '../batch.js';
import { loadAreaIds, requireAreas } from '../reach.js';

export default simpleKind({
  entity: 'dayTemplates',
  schema: dayTemplateRecord,
  table: dayTemplates,
  load: (records, { tx }) => loadAreaIds(tx),

  build(record, before, { user, areaIds }) {
    if (record.id !== templateId(user.id, record.weekday))
      throw invalid('The id is not that of this weekday’s template');
    requireAreas(record.routeAreaIds, areaIds);
    return record;
  },
});
