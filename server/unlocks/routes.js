import * as z from 'zod';
import * as field from '../../domain/fields.js';
import { unlockDay } from './unlocks.js';

export default [
  {
    method: 'POST',
    url: '/admin/dcr-unlocks',
    summary: 'Unlock a rep’s day',
    roles: ['admin'],
    body: z.object({
      repId: field.id('Rep'),
      date: field.date(),
      reason: field.requiredText('Reason'),
    }),
    handler: ({ tx, user, body }) => unlockDay(tx, body, user.today),
  },
];
