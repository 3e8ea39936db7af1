import * as z from 'zod';
import { monthOf } from '../dates/dates.js';
import * as field from '../values/fields.js';
import { newUser } from './accounts.js';

// `date` is a leaver's last working day, or a mover's first day in `territoryIds`.
export const handover = z
  .object({
    reason: field.oneOf('Reason', ['leaves', 'moves']),
    date: field.date(),
    successorId: field.optional(field.id('Successor')),
    territoryIds: newUser.shape.territoryIds,
    managerId: newUser.shape.managerId,
    stockTo: field.oneOf('Samples in hand', ['successor', 'office', 'rep']),
    rejectLater: field.orElse(field.flag('Reject later requests'), false),
  })
  .refine(given => given.stockTo !== 'successor' || given.successorId, {
    path: ['stockTo'],
    error: 'Choose a successor to hand the samples to',
  });

// A waiting request for days that the rep will not work here. Any other may decide pay.
export const isLaterRequest = (request, { reason, date }, today) =>
  request.kind === 'tourPlan'
    ? request.month > monthOf(reason === 'leaves' ? date : today)
    : request.kind === 'leave' && reason === 'leaves' && request.from > date;
