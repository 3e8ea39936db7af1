import * as field from '../values/fields.js';
import { column, describeRecord, isNewer, STAGES } from './describe.js';

export default describeRecord({
  entity: 'unlockRequests',
  stage: STAGES.entries,

  fields: () => ({
    date: column('date', field.date()),
    reason: column('text', field.requiredText('Reason')),
  }),
  serverColumns: { state: 'text', comment: 'text' },

  resend: (row, { restored }) =>
    row.state !== 'declined' &&
    isNewer(row, restored) && { ...row, state: 'requested' },
});
