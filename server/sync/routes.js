import * as z from 'zod';
import { LIMITS } from '../../domain/values/limits.js';
import { pull } from './pull.js';
import { push, PUSHED_LISTS } from './push.js';

const POLICY_VIOLATION = '42501';
const ID_TAKEN = '23505';
const DEADLOCK = '40P01';

export default [
  {
    method: 'POST',
    url: '/sync/push',
    summary: 'Store a phone’s records; each gets a result of its own',
    roles: ['rep'],
    bodyLimit: LIMITS.pushBytes,
    describedBody: PUSHED_LISTS,
    // A record that took the id of a row the rep cannot see trips a policy or a key. The second attempt looks for it.
    retryIf: error =>
      [POLICY_VIOLATION, ID_TAKEN, DEADLOCK].includes(error.code),
    handler: ({ tx, user, body, retry }) =>
      push({ tx, user, body, checkOwners: retry }),
  },
  {
    method: 'GET',
    url: '/sync/pull',
    summary: 'The rows that changed since a cursor',
    roles: ['rep'],
    query: z.object({
      since: z.string().optional(),
      unsent: z.stringbool().default(false),
    }),
    handler({ tx, user, query, reply }) {
      reply.type('application/json');
      return pull(tx, user, query);
    },
  },
];
