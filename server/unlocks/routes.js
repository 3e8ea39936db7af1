import * as z from 'zod';
import { unlockRun } from '../../domain/days/dayRanges.js';
import * as field from '../../domain/values/fields.js';
import { decideRequest, listRequests } from './requests.js';
import { lockDay, readLog, unlockDay, unlockDays } from './unlocks.js';

const roles = ['admin'];

export default [
  {
    method: 'POST',
    url: '/admin/dcr-unlocks',
    summary: 'Unlock a rep’s day',
    roles,
    body: z.object({
      repId: field.id('Rep'),
      date: field.date(),
      reason: field.requiredText('Reason'),
    }),
    handler: ({ tx, user, body }) => unlockDay(tx, body, user.today),
  },
  {
    method: 'POST',
    url: '/admin/dcr-unlocks/run',
    summary: 'Unlock the locked working days in a run of dates',
    roles,
    body: unlockRun,
    handler: ({ tx, user, body }) => unlockDays(tx, body, user.today),
  },
  {
    method: 'POST',
    url: '/admin/dcr-locks',
    summary: 'Lock an unlocked day again',
    roles,
    body: z.object({ repId: field.id('Rep'), date: field.date() }),
    handler: ({ tx, body }) => lockDay(tx, body),
  },
  {
    method: 'GET',
    url: '/admin/dcr-unlocks',
    summary: 'The log of unlocks, locks and declined requests, newest first',
    roles,
    query: z.object({
      repId: field.optional(field.id('Rep')),
      limit: field.typed(field.whole('Limit', 1, 1_000).default(50)),
      offset: field.typed(field.whole('Offset', 0, 100_000_000).default(0)),
    }),
    handler: ({ tx, query }) => readLog(tx, query),
  },
  {
    method: 'GET',
    url: '/admin/unlock-requests',
    summary: 'The unlock requests that await a decision',
    roles,
    handler: ({ tx }) => listRequests(tx),
  },
  {
    method: 'POST',
    url: '/admin/unlock-requests/:id',
    summary: 'Grant or decline an unlock request',
    roles,
    params: z.object({ id: field.id() }),
    body: z
      .object({
        decision: field.oneOf('Decision', ['granted', 'declined']),
        comment: field.optional(field.text('Comment')),
      })
      .refine(
        ({ decision, comment }) => decision === 'granted' || comment,
        'Say why the request is declined',
      ),
    handler: ({ tx, user, params, body }) =>
      decideRequest(tx, { ...params, ...body }, user.today),
  },
];
