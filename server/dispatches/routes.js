import * as z from 'zod';
import { dispatch } from '../../domain/company/dispatches.js';
import * as field from '../../domain/values/fields.js';
import { listDispatches, removeDispatch, saveDispatch } from './dispatches.js';

const roles = ['admin'];
const params = z.object({ id: field.id() });

export default [
  {
    method: 'GET',
    url: '/admin/dispatches',
    summary: 'List a month’s sample dispatches, newest first',
    roles,
    query: z.object({
      month: field.month(),
      repId: field.optional(field.id('Rep')),
      limit: field.typed(field.whole('Limit', 1, 1_000)).default(1_000),
      offset: field.typed(field.whole('Offset', 0, 100_000_000)).default(0),
    }),
    handler: ({ tx, query }) => listDispatches(tx, query),
  },
  {
    method: 'POST',
    url: '/admin/dispatches',
    summary: 'Enter samples sent to a rep',
    roles,
    body: dispatch,
    handler: ({ tx, body }) => saveDispatch(tx, null, body),
  },
  {
    method: 'PUT',
    url: '/admin/dispatches/:id',
    summary: 'Correct a dispatch; the reply has its id, which may be new',
    roles,
    params,
    body: dispatch,
    handler: ({ tx, params: { id }, body }) => saveDispatch(tx, id, body),
  },
  {
    method: 'PATCH',
    url: '/admin/dispatches/:id',
    summary:
      'Correct some fields of a dispatch; the reply has its id, which may be new',
    roles,
    params,
    body: field.changeOf(dispatch),
    handler: ({ tx, params: { id }, body }) => saveDispatch(tx, id, body),
  },
  {
    method: 'DELETE',
    url: '/admin/dispatches/:id',
    summary: 'Remove a dispatch',
    roles,
    params,
    handler: ({ tx, params: { id } }) => removeDispatch(tx, id),
  },
];
