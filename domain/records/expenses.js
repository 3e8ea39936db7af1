// A line of a statement. Reps claim the `other` ones, and the server writes the rest.
import * as z from 'zod';
import * as field from '../values/fields.js';
import { column, describeRecord, orNull, STAGES } from './describe.js';

export default describeRecord({
  entity: 'expenses',
  stage: STAGES.entries,
  deletable: true,
  affectsPay: true,

  fields: () => ({
    date: column('date', field.date()),
    amount: column('numeric', field.typed(field.decimal('Amount', 0.01))),
    note: column('text', orNull(field.text('Receipt note'))),
    kind: column(
      'text',
      z.literal(
        'other',
        'Only other expenses can be claimed; DA and travel come from the closed day',
      ),
    ),
  }),
  serverColumns: { month: 'text' },

  resend: (row, { differs }) => row.kind === 'other' && differs && row,
});
