import { OUTLET_TYPES, VISIT_CLASSES } from '../outlets/outlets.js';
import * as field from '../values/fields.js';
import { column, describeRecord, STAGES } from './describe.js';

const { optional } = field;

export default describeRecord({
  entity: 'outlets',
  stage: STAGES.outlets,
  ownedByRep: false,
  // A rep's edit must not undo an admin's correction of another field.
  partialEdits: true,

  fields: () => ({
    type: column('text', field.oneOf('Type', OUTLET_TYPES)),
    name: column('text', field.name()),
    routeAreaId: column('uuid', field.id('Area')),
    speciality: column('text', optional(field.name('Speciality'))),
    visitClass: column(
      'text',
      optional(field.oneOf('Visit class', VISIT_CLASSES)),
    ),
    phone: column('text', optional(field.text('Phone', 40))),
    notes: column('text', optional(field.text('Notes'))),
    retired: column('boolean', field.flag('Retired').optional()),
    retiredReason: column('text', optional(field.text('Reason'))),
  }),
  serverColumns: {
    code: 'text',
    territoryId: 'uuid',
    listedFrom: 'date',
    createdBy: 'uuid',
    createdAt: 'timestamptz',
  },

  resend: (row, { restored, differs, repId }) =>
    !row.deleted && (restored ? differs : row.createdBy === repId) && row,
});
