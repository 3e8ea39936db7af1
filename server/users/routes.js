import * as z from 'zod';
import { newUser, userChange } from '../../domain/accounts/accounts.js';
import { handover } from '../../domain/accounts/handover.js';
import * as field from '../../domain/values/fields.js';
import { hashPassword } from '../auth/passwords.js';
import { sendExport } from '../exports/download.js';
import { exportUsers } from './export.js';
import { handOver, previewHandover } from './handover.js';
import { changeUser, createUser, listUsers } from './users.js';

const ONE_USER = z.object({ id: field.id() });

const hashed = async ({ password, ...user }) => ({
  ...user,
  passwordHash: password && (await hashPassword(password)),
});

export default [
  {
    method: 'GET',
    url: '/admin/users',
    summary: 'List the users',
    roles: ['admin'],
    handler: ({ tx }) => listUsers(tx),
  },
  {
    method: 'POST',
    url: '/admin/users',
    summary: 'Create a user',
    roles: ['admin'],
    manual: true,
    body: newUser,
    async handler({ transact, body }) {
      const user = await hashed(body);
      return transact(tx => createUser(tx, user));
    },
  },
  {
    method: 'PATCH',
    url: '/admin/users/:id',
    summary: 'Change, deactivate or reset the password of a user',
    roles: ['admin'],
    manual: true,
    params: ONE_USER,
    body: userChange,
    async handler({ transact, params, body }) {
      const change = await hashed(body);
      return transact(tx => changeUser(tx, params.id, change));
    },
  },
  {
    method: 'GET',
    url: '/admin/users/export',
    summary: 'The users, as a file that uploads again',
    roles: ['admin'],
    query: z.object({
      format: field.oneOf('Format', ['csv', 'xlsx']).default('csv'),
    }),
    handler: async ({ tx, query, reply }) =>
      sendExport(reply, { ...query, ...(await exportUsers(tx)) }),
  },
  {
    method: 'GET',
    url: '/admin/users/:id/handover',
    summary: 'A rep’s samples in hand on a date, and their waiting requests',
    roles: ['admin'],
    params: ONE_USER,
    query: z.object({ date: field.date() }),
    handler: ({ tx, params, query }) =>
      previewHandover(tx, params.id, query.date),
  },
  {
    method: 'POST',
    url: '/admin/users/:id/handover',
    summary: 'Hand over the work of a rep who leaves or moves',
    roles: ['admin'],
    params: ONE_USER,
    body: handover,
    handler: ({ tx, user, params, body }) =>
      handOver(tx, user, params.id, body),
  },
];
