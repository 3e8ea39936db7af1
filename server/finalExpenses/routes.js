import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import {
  listMonths,
  readFinalMonth,
  submitFinalMonth,
} from './finalExpenses.js';

const roles = ['admin'];
const params = z.object({ repId: field.id('Rep'), month: field.month() });
const km = field.orElse(
  field.oneOf('Kilometres', ['reported', 'suggested']),
  'reported',
);

export default [
  {
    method: 'GET',
    url: '/admin/final-expenses',
    summary: 'The months of former reps that are unsubmitted or rejected',
    roles,
    handler: ({ tx }) => listMonths(tx),
  },
  {
    method: 'GET',
    url: '/admin/final-expenses/:repId/:month',
    summary: 'Such a month, with the lines that it would be submitted with',
    roles,
    params,
    query: z.object({ km }),
    handler: ({ tx, params: ofMonth, query }) =>
      readFinalMonth(tx, { ...ofMonth, ...query }),
  },
  {
    method: 'POST',
    url: '/admin/final-expenses/:repId/:month',
    summary: 'Submit a former rep’s month for approval',
    roles,
    params,
    body: z.object({
      km,
      withoutClaims: field.orElse(
        field.list('Claims', field.id('Claim'), 1_000),
        [],
      ),
    }),
    handler: ({ tx, user, params: ofMonth, body }) =>
      submitFinalMonth(tx, user, { ...ofMonth, ...body }),
  },
];
