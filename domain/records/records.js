// The shape of each record that a phone pushes. Forms and the server check against the same rules.
import * as z from 'zod';
import { daysBetween, monthOf } from '../dates/dates.js';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';
import { OUTLET_TYPES, VISIT_CLASSES } from '../outlets/outlets.js';
import { WORK_TYPES } from '../plans/plans.js';
import { LINE_KINDS } from '../expenses/statements.js';

const { optional, orElse, typed } = field;

const identity = {
  id: field.id(),
  rev: orElse(field.whole('Revision', 1, 1_000_000), 1),
  recordedAt: field.instant('Recording time').nullish(),
  // The server's revision that the edit began from, 0 for a new record.
  baseRev: field.whole('Base revision', 0, 1_000_000).nullish(),
  // Sent again after a restore.
  resent: field.flag('Resent').nullish(),
};
const deleted = orElse(field.flag('Deleted'), false);
// Null and left out are the same content, so either is a repeat of the other.
const orNull = schema => optional(schema).default(null);
const ids = (label, max) =>
  field.list(label, field.id(label), max).overwrite(all => [...new Set(all)]);
const areaIds = ids('Areas', 200);
const whenValid = error => ({ error, when: ({ issues }) => !issues.length });

export const outletFields = {
  type: field.oneOf('Type', OUTLET_TYPES),
  name: field.name(),
  routeAreaId: field.id('Area'),
  speciality: optional(field.name('Speciality')),
  visitClass: optional(field.oneOf('Visit class', VISIT_CLASSES)),
  phone: optional(field.text('Phone', 40)),
  notes: optional(field.text('Notes')),
  retired: field.flag('Retired').optional(),
  retiredReason: optional(field.text('Reason')),
};
export const newOutlet = z.object(outletFields);
// An edit carries only the fields that changed.
export const outletRecord = newOutlet.partial().extend(identity);

export const closeFields = {
  km: typed(field.decimal('Kilometres', 0, LIMITS.km)),
  remarks: optional(field.text('Remarks')),
};
export const dcrRecord = z.object({
  id: field.id(),
  date: field.date(),
  state: field.oneOf('State', ['open', 'closed']),
  km: closeFields.km.nullish(),
  remarks: closeFields.remarks,
  closedAt: field.instant('Closing time').nullish(),
  unlockCount: orElse(field.whole('Unlock count', 0, 1_000_000), 0),
  areaIds: areaIds.nullish(),
  plannedOutletIds: ids('Planned calls', 5_000).nullish(),
});

const lines = (label, shape) =>
  orElse(field.list(label, z.object(shape), LIMITS.linesPerCall), []);
const productLine = {
  productId: field.id('Product'),
  qty: field.whole('Quantity', 1, LIMITS.callQty),
};
const lineCount = call =>
  call.samples.length +
  call.orders.length +
  call.rcpa.length +
  call.detailViews.length;

export const callRecord = z
  .object({
    ...identity,
    dcrId: field.id('Day'),
    outletId: field.id('Outlet'),
    time: field.instant('Time'),
    outcome: orElse(field.oneOf('Outcome', ['met', 'notMet']), 'met'),
    reason: orNull(field.name('Reason')),
    jointWithManager: orElse(field.flag('Joint with manager'), false),
    notes: orNull(field.text('Notes')),
    nextObjective: orNull(field.text('Next objective')),
    stockistId: orNull(field.id('Stockist')),
    productsDetailed: orElse(ids('Products detailed', LIMITS.linesPerCall), []),
    samples: lines('Samples', productLine),
    orders: lines('The order', productLine),
    rcpa: lines('The audit', {
      doctorId: field.id('Doctor'),
      ownProductId: field.id('Own product'),
      ownQty: field.whole('Own quantity', 0, LIMITS.callQty),
      competitorName: orElse(field.text('Competitor', LIMITS.nameLength), ''),
      competitorQty: orElse(
        field.whole('Competitor quantity', 0, LIMITS.callQty),
        0,
      ),
    }),
    detailViews: lines('Detailing', {
      assetId: field.id('Asset'),
      seconds: field.whole('Seconds', 0, 86_400),
    }),
    deleted,
  })
  .refine(
    call => lineCount(call) <= LIMITS.linesPerCall,
    `A call can have at most ${LIMITS.linesPerCall} lines`,
  )
  .refine(call => call.outcome === 'met' || call.reason, {
    path: ['reason'],
    error: 'Say why the outlet was not met',
  })
  .refine(
    call =>
      call.outcome === 'met' ||
      !(lineCount(call) || call.productsDetailed.length),
    'A call that was not met cannot have products, samples, orders or an audit',
  )
  .refine(
    call => call.rcpa.every(line => line.competitorName || !line.competitorQty),
    {
      path: ['rcpa'],
      error: 'Name each competitor that has a quantity',
    },
  );

// Deleting needs no more than this, so a record that is faulty can always be withdrawn.
export const deletion = z.object({ ...identity, deleted: z.literal(true) });

export const unlockRequestRecord = z.object({
  ...identity,
  date: field.date(),
  reason: field.requiredText('Reason'),
});

export const tourPlanRecord = z
  .object({
    ...identity,
    month: field.month(),
    state: field.oneOf('State', ['draft', 'submitted']),
    days: field.list(
      'Days',
      z.object({
        date: field.date(),
        workType: field.oneOf('Work type', WORK_TYPES),
        routeAreaIds: orElse(areaIds, []),
      }),
      31,
    ),
    deleted,
  })
  .refine(
    plan => plan.days.every(day => monthOf(day.date) === plan.month),
    whenValid('A day lies outside the plan’s month'),
  )
  .refine(
    plan => new Set(plan.days.map(day => day.date)).size === plan.days.length,
    whenValid('A day is planned twice'),
  );

export const dayTemplateRecord = z.object({
  ...identity,
  weekday: field.whole('Weekday', 1, 7),
  routeAreaIds: areaIds,
});

export const leaveForm = z
  .object({
    from: field.date('First day'),
    to: field.date('Last day'),
    reason: field.requiredText('Reason'),
  })
  .refine(leave => leave.from <= leave.to, {
    path: ['to'],
    error: 'The last day is before the first',
  })
  .refine(leave => daysBetween(leave.from, leave.to) < LIMITS.leaveDays, {
    path: ['to'],
    error: `Leave can be at most ${LIMITS.leaveDays} days long`,
  });
export const leaveRecord = leaveForm.safeExtend({ ...identity, deleted });

export const expenseForm = z.object({
  date: field.date(),
  amount: typed(field.decimal('Amount', 0.01)),
  note: optional(field.text('Receipt note')),
});
export const expenseRecord = expenseForm.extend({
  ...identity,
  note: expenseForm.shape.note.default(null),
  kind: z.literal(
    'other',
    'Only other expenses can be claimed; DA and travel come from the closed day',
  ),
  deleted,
});

// What a statement was when a restore lost it.
const returnedStatement = z.object({
  approvedAt: field.instant('Approval time').nullish(),
  total: field.decimal('Total', -LIMITS.bulkValue, LIMITS.bulkValue),
  lines: field
    .list(
      'Lines',
      z
        .object({
          id: field.id(),
          date: field.date(),
          kind: field.oneOf('Kind', LINE_KINDS),
          amount: field.decimal('Amount', -LIMITS.amount),
          note: orElse(field.text('Note'), ''),
        })
        .refine(
          line => line.amount >= 0 || line.kind === 'adjustment',
          'Only an adjustment can be negative',
        ),
      LIMITS.pushRecords,
    )
    .nullish(),
});
export const statementRecord = z.object({
  ...identity,
  month: field.month(),
  state: field.oneOf('State', ['submitted']),
  returned: orNull(returnedStatement),
});

export const saleRecord = z.object({
  ...identity,
  kind: field.oneOf('Kind', ['primary', 'secondary']),
  month: field.month(),
  productId: field.id('Product'),
  fromOutletId: optional(field.id('Seller')),
  toOutletId: optional(field.id('Buyer')),
  qty: field.whole('Quantity', -LIMITS.bulkQty, LIMITS.bulkQty),
  value: field.decimal('Value', -LIMITS.bulkValue, LIMITS.bulkValue).nullish(),
  valueTyped: orElse(field.flag('Value typed'), false),
  deleted,
});
