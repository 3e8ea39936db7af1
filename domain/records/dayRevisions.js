// "Report this day as": a revision of one day's plan, which the manager decides by itself.
import { REVISION_TYPES } from '../plans/plans.js';
import * as field from '../values/fields.js';
import {
  areaIds,
  column,
  DECISION,
  describeRecord,
  isNewer,
  orNull,
  STAGES,
  submittedAgain,
} from './describe.js';

export default describeRecord({
  entity: 'dayRevisions',
  stage: STAGES.plans,
  deletable: true,
  affectsPay: true,

  fields: () => ({
    date: column('date', field.date()),
    workType: column('text', field.oneOf('Kind of day', REVISION_TYPES)),
    half: column('boolean', field.orElse(field.flag('Half day'), false)),
    routeAreaIds: column('uuid[]', field.orElse(areaIds(), [])),
    reason: column('text', orNull(field.text('Note'))),
  }),
  serverColumns: { state: 'text', ...DECISION },

  resend: (row, { restored }) =>
    row.state !== 'rejected' && isNewer(row, restored) && submittedAgain(row),
});
