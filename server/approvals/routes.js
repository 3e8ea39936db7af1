import * as z from 'zod';
import * as field from '../../domain/fields.js';
import { decide, KINDS, listWaiting } from './approvals.js';

const APPROVERS = ['manager', 'admin'];

export default [
  {
    method: 'GET',
    url: '/approvals',
    summary:
      'The tour plans, leave and expense statements that await a decision',
    roles: APPROVERS,
    handler: ({ tx }) => listWaiting(tx),
  },
  {
    method: 'POST',
    url: '/approvals/:kind/:id',
    summary: 'Approve or reject; with rev, only if the request is unchanged',
    roles: APPROVERS,
    params: z.object({
      kind: field.oneOf('Kind', Object.keys(KINDS)),
      id: field.id(),
    }),
    body: z.object({
      decision: field.oneOf('Decision', ['approved', 'rejected']),
      comment: field.optional(field.text('Comment')),
      rev: field.whole('Revision', 1, 1_000_000).optional(),
    }),
    handler: ({ tx, user, params, body }) =>
      decide(tx, user, { ...params, ...body }),
  },
];
