import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { readReview } from './review.js';

export default [
  {
    method: 'GET',
    url: '/admin/overview/review',
    summary:
      'The month of a rep, of a team, or of everyone that the caller may see',
    roles: ['manager', 'admin'],
    manual: true,
    query: z.object({
      month: field.optional(field.month()),
      repId: field.optional(field.id('Rep')),
      teamId: field.optional(field.id('Team')),
    }),
    handler: ({ user, transact, query }) =>
      readReview(work => transact(work, { readOnly: true }), user, query),
  },
];
