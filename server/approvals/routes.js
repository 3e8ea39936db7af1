import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import {
  amendLeave,
  cancelRevision,
  decide,
  KINDS,
  listDecided,
  listWaiting,
  readRequest,
} from './approvals.js';

const APPROVERS = ['manager', 'admin'];
const COMMENT = z.object({ comment: field.optional(field.text('Comment')) });
const REQUEST = z.object({
  kind: field.oneOf('Kind', Object.keys(KINDS)),
  id: field.id(),
});

export default [
  {
    method: 'GET',
    url: '/approvals',
    summary:
      'The tour plans, day revisions, leave and expense statements that await a decision, or the last 100 decisions',
    roles: APPROVERS,
    query: z.object({
      show: field.oneOf('Show', ['waiting', 'decided']).default('waiting'),
      // The first release's app fails on a kind that it does not know.
      include: field.oneOf('Include', ['dayRevision']).optional(),
    }),
    async handler({ tx, query: { show, include } }) {
      const items = await (show === 'decided' ? listDecided : listWaiting)(tx);
      return items.filter(({ kind }) => include || kind !== 'dayRevision');
    },
  },
  {
    method: 'GET',
    url: '/approvals/:kind/:id',
    summary:
      'A request, with a plan’s areas and earlier versions or a statement’s lines and kilometres',
    roles: APPROVERS,
    params: REQUEST,
    handler: ({ tx, user, params }) => readRequest(tx, user, params),
  },
  {
    method: 'POST',
    url: '/approvals/:kind/:id',
    summary: 'Approve or reject; with rev, only if the request is unchanged',
    roles: APPROVERS,
    params: REQUEST,
    body: COMMENT.extend({
      decision: field.oneOf('Decision', ['approved', 'rejected']),
      rev: field.whole('Revision', 1, 1_000_000).optional(),
    }),
    handler: ({ tx, user, params, body }) =>
      decide(tx, user, { ...params, ...body }),
  },
  {
    method: 'POST',
    url: '/approvals/leave/:id/shorten',
    summary: 'End approved leave on an earlier last day',
    roles: APPROVERS,
    params: REQUEST.pick({ id: true }),
    body: COMMENT.extend({ to: field.date('Last day') }),
    handler: ({ tx, user, params, body }) =>
      amendLeave(tx, user, { ...params, ...body }),
  },
  {
    method: 'POST',
    url: '/approvals/leave/:id/cancel',
    summary: 'Cancel approved leave',
    roles: APPROVERS,
    params: REQUEST.pick({ id: true }),
    body: COMMENT,
    handler: ({ tx, user, params, body }) =>
      amendLeave(tx, user, { ...params, ...body }),
  },
  {
    method: 'POST',
    url: '/approvals/dayRevision/:id/cancel',
    summary: 'Cancel the approved revision of a day',
    roles: APPROVERS,
    params: REQUEST.pick({ id: true }),
    body: COMMENT,
    handler: ({ tx, user, params, body }) =>
      cancelRevision(tx, user, { ...params, ...body }),
  },
];
