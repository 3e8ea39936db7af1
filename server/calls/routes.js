import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { findCall } from './calls.js';

export default [
  {
    method: 'GET',
    url: '/calls/:id',
    summary: 'One call with its lines, and the names of all that it mentions',
    roles: ['rep', 'manager', 'admin'],
    params: z.object({ id: field.id() }),
    handler: ({ tx, params }) => findCall(tx, params.id),
  },
];
