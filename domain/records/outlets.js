import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import * as z from 'zod';
import { email } from '../accounts/accounts.js';
import { isDate } from '../dates/dates.js';
import { OUTLET_TYPES, VISIT_CLASSES } from '../outlets/outlets.js';
import * as field from '../values/fields.js';
import { column, describeRecord, idList, STAGES } from './describe.js';

const { optional } = field;

// An empty list is stored as null, as blank text is.
export const optionalList = list =>
  optional(list).overwrite(all => (all?.length === 0 ? null : all));

// The year of birth is not kept.
const birthday = () =>
  field
    .text('Birthday')
    .overwrite(text => (isDate(text) ? text.slice(5) : text))
    .refine(
      text => isDate(`2000-${text}`),
      'Birthday must be a real month and day, as mm-dd',
    );

const visitDays = () =>
  field
    .list('Sitting days', field.whole('Sitting day', 1, 7), 7)
    .overwrite(days => sortBy(uniq(days)));

const isTime = text => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

// Checked as a whole, so that the form shows a fault beside the field.
function visitHours() {
  const time = field.text('Hours');
  return field
    .list('Hours', z.object({ from: time, to: time }), 3)
    .refine(
      all => all.every(({ from, to }) => isTime(from) && isTime(to)),
      'Hours need a start and an end, such as 10:00 and 13:00',
    )
    .refine(
      all => all.every(({ from, to }) => from < to),
      'Hours must end after they start',
    )
    .overwrite(all => sortBy(all, 'from'));
}

// A merge that the backup missed is undone with the rest, and must not leave the duplicate retired.
function resend(row, { restored, differs, repId }) {
  const isOnlyMerged =
    (row.mergedInto || row.mergedIds) && row.rev === restored?.rev;
  const isLost = restored ? differs && !isOnlyMerged : row.createdBy === repId;
  if (row.deleted || !isLost) return false;
  const {
    retired = false,
    retiredReason = null,
    mergedInto = null,
  } = restored ?? {};
  return row.mergedInto ? { ...row, retired, retiredReason, mergedInto } : row;
}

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
    hospital: column('text', optional(field.name('Hospital'))),
    address: column('text', optional(field.text('Address', 500))),
    qualification: column('text', optional(field.name('Qualification'))),
    registrationNo: column('text', optional(field.name('Registration number'))),
    email: column('text', optional(email)),
    birthday: column('text', optional(birthday())),
    visitDays: column('int[]', optionalList(visitDays())),
    visitHours: column('jsonb', optionalList(visitHours())),
    visitsPerMonth: column(
      'int',
      optional(field.typedWhole('Visits a month', 0, 31)),
    ),
    focusProductIds: column(
      'uuid[]',
      optionalList(idList('Focus products', 20)),
    ),
    otherAreaIds: column('uuid[]', optionalList(idList('Other areas', 20))),
    chemistIds: column('uuid[]', optionalList(idList('Usual chemists', 20))),
  }),
  serverColumns: {
    code: 'text',
    territoryId: 'uuid',
    listedFrom: 'date',
    createdBy: 'uuid',
    createdAt: 'timestamptz',
  },

  resend,
});
