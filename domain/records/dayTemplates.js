// One weekday of a rep's standard plan.
import * as field from '../values/fields.js';
import { areaIds, column, describeRecord, STAGES } from './describe.js';

export default describeRecord({
  entity: 'dayTemplates',
  stage: STAGES.plans,

  fields: () => ({
    weekday: column('int', field.whole('Weekday', 1, 7)),
    routeAreaIds: column('uuid[]', areaIds()),
  }),
});
