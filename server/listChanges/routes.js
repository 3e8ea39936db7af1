import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { CHANGE_KINDS, listChanges, undoChange } from './listChanges.js';

const OFFICE = ['manager', 'admin'];
const kind = field.oneOf('Kind', CHANGE_KINDS);

export default [
  {
    method: 'GET',
    url: '/list-changes',
    summary: 'The outlets that reps added, reclassed and retired, newest first',
    roles: OFFICE,
    query: z.object({
      kind: kind.optional(),
      repId: field.id('Rep').optional(),
      page: field.typed(field.whole('Page', 0, 1_000_000).default(0)),
    }),
    handler: ({ tx, user, query }) => listChanges(tx, user, query),
  },
  {
    method: 'POST',
    url: '/list-changes/undo',
    summary: 'Undo a rep’s change to their list',
    roles: OFFICE,
    body: z.object({ outletId: field.id('Outlet'), kind, date: field.date() }),
    handler: ({ tx, user, body }) => undoChange(tx, user, body),
  },
];
