import * as z from 'zod';
import { dispatch, stockMove } from '../../domain/company/dispatches.js';
import * as field from '../../domain/values/fields.js';
import { listDispatches, removeDispatch, saveDispatch } from './dispatches.js';
import { handOverStock, stockInHand, undoStockMove } from './handOver.js';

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
  {
    method: 'GET',
    url: '/admin/stock',
    summary: 'The stock that a rep can return or hand over as of a date',
    roles,
    query: stockMove.pick({ repId: true, date: true }),
    handler: ({ tx, query }) => stockInHand(tx, query),
  },
  {
    method: 'POST',
    url: '/admin/stock-moves',
    summary:
      'Hand a rep’s stock to another, or with no toRepId return it; all of it with no lines',
    roles,
    body: stockMove,
    handler: ({ tx, body }) => handOverStock(tx, body),
  },
  {
    method: 'DELETE',
    url: '/admin/stock-moves/:id',
    summary: 'Undo a return or a handover',
    roles,
    params,
    handler: ({ tx, params: { id } }) => undoStockMove(tx, id),
  },
];
