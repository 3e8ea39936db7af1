import { daysBetween } from '../dates/dates.js';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';
import {
  column,
  DECISION,
  describeRecord,
  isNewer,
  STAGES,
  submittedAgain,
} from './describe.js';

export default describeRecord({
  entity: 'leaves',
  stage: STAGES.plans,
  deletable: true,

  fields: () => ({
    from: column('date', field.date('First day')),
    to: column('date', field.date('Last day')),
    reason: column('text', field.requiredText('Reason')),
  }),
  serverColumns: { state: 'text', ...DECISION },

  refine: schema =>
    schema
      .refine(leave => leave.from <= leave.to, {
        path: ['to'],
        error: 'The last day is before the first',
      })
      .refine(leave => daysBetween(leave.from, leave.to) < LIMITS.leaveDays, {
        path: ['to'],
        error: `Leave can be at most ${LIMITS.leaveDays} days long`,
      }),

  resend: (row, { restored }) =>
    row.state !== 'rejected' && isNewer(row, restored) && submittedAgain(row),
});
