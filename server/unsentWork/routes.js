import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { LIMITS } from '../../domain/values/limits.js';
import { PUSHED_LISTS } from '../sync/push.js';
import { receive, requireFormerRep } from './receive.js';
import { decideWork, listWork, readWork } from './review.js';

const roles = ['admin'];
const params = z.object({ id: field.id() });
const until = field.optional(field.date('Last day'));

export default [
  {
    method: 'POST',
    url: '/auth/unsent-work',
    summary:
      'Hand over what a former rep’s phone still holds, with the device’s key in place of a token',
    roles: 'public',
    bodyLimit: LIMITS.pushBytes,
    describedBody: PUSHED_LISTS,
    async identify(tx, deviceKey) {
      const { userId } = await requireFormerRep(tx, deviceKey);
      return { id: userId, deviceKey };
    },
    handler: ({ database, request, body }) =>
      database.asSystem(tx => receive(tx, request.user, body)),
  },
  {
    method: 'GET',
    url: '/admin/unsent-work',
    summary:
      'The work that former reps’ phones handed over, waiting ones first',
    roles,
    handler: ({ tx }) => listWork(tx),
  },
  {
    method: 'GET',
    url: '/admin/unsent-work/:id',
    summary: 'Its records, with what accepting them does and pays',
    roles,
    params,
    query: z.object({ until }),
    handler: ({ tx, user, params: { id }, query }) =>
      readWork(tx, user, { id, ...query }),
  },
  {
    method: 'POST',
    url: '/admin/unsent-work/:id',
    summary:
      'Discard handed-over work, or accept it, with until only up to that date',
    roles,
    params,
    body: z.object({
      decision: field.oneOf('Decision', ['accepted', 'discarded']),
      comment: field.optional(field.text('Comment')),
      until,
    }),
    handler: ({ tx, user, params: { id }, body }) =>
      decideWork(tx, user, { id, ...body }),
  },
];
