import * as z from 'zod';
import { newUser, userChange } from '../../domain/accounts/accounts.js';
import * as field from '../../domain/values/fields.js';
import { hashPassword } from '../auth/passwords.js';
import { changeUser, createUser, listUsers } from './users.js';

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
    params: z.object({ id: field.id() }),
    body: userChange,
    async handler({ transact, params, body }) {
      const change = await hashed(body);
      return transact(tx => changeUser(tx, params.id, change));
    },
  },
];
