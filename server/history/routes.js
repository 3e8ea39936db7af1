import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { readMonth } from './months.js';

export default [
  {
    method: 'GET',
    url: '/history/months/:month',
    summary: 'The rep’s tour plans, leave, expenses and sales of any month',
    roles: ['rep'],
    params: z.object({ month: field.month() }),
    handler: ({ tx, user, params }) =>
      readMonth(tx, { repId: user.id, ...params }, [
        'tourPlans',
        'leaves',
        'revisions',
        'expenses',
        'sales',
      ]),
  },
];
