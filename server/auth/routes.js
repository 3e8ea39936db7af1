import * as z from 'zod';
import {
  credentials,
  passwordChange,
  ROLES,
} from '../../domain/accounts/accounts.js';
import { codeRequest, codeUse } from '../../domain/accounts/codes.js';
import * as field from '../../domain/values/fields.js';
import { companySetup } from '../../domain/company/settings.js';
import { invalid, signInRequired } from '../errors.js';
import { withPassword } from './attempts.js';
import { issueCodes, redeemCode } from './codes.js';
import { hashPassword, storePassword } from './passwords.js';
import { refresh, signIn, signOut } from './sessions.js';
import { completeSetup, needsSetup } from './setup.js';
import { readSessionStatus } from './signIns.js';

const FROM_DEVICE = { deviceId: field.optional(field.name('Device id')) };
const withRefreshToken = z.object({
  refreshToken: field.name('Refresh token'),
});

export default [
  {
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in',
    roles: 'public',
    body: credentials.extend(FROM_DEVICE),
    handler: ({ database, body }) => signIn(database, body),
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Get a new token',
    roles: 'public',
    body: withRefreshToken,
    handler: ({ database, body }) =>
      database.asSystem(tx => refresh(tx, body.refreshToken)),
  },
  {
    method: 'POST',
    url: '/auth/logout',
    summary: 'End a session',
    roles: 'public',
    body: withRefreshToken,
    async handler({ database, body }) {
      await database.asSystem(tx => signOut(tx, body.refreshToken));
      return {};
    },
  },
  {
    method: 'POST',
    url: '/auth/standing',
    summary:
      'Whether a device’s sign-in was revoked, and what became of its unsent work',
    roles: 'public',
    body: z.object({ deviceKey: field.name('Device key') }),
    handler: ({ database, body }) =>
      database.asSystem(tx => readSessionStatus(tx, body.deviceKey)),
  },
  {
    method: 'POST',
    url: '/auth/password',
    summary: 'Change your own password, which ends your other sessions',
    roles: ROLES,
    manual: true,
    body: passwordChange,
    async handler({ database, user, body }) {
      const passwordHash = await hashPassword(body.password);
      const { email, deviceId } = user;
      const current = { email, deviceId, password: body.currentPassword };
      const changed = await withPassword(database, current, (tx, account) => {
        if (!account.active) throw signInRequired();
        storePassword(tx, user.id, passwordHash, user.sessionId);
        return true;
      });
      if (!changed) throw invalid('The current password is not right');
    },
  },
  {
    method: 'POST',
    url: '/one-time-codes',
    summary: 'Issue one-time codes; a manager only for their reps',
    roles: ['manager', 'admin'],
    body: codeRequest,
    handler: ({ tx, user, body }) => issueCodes(tx, user, body.userIds),
  },
  {
    method: 'POST',
    url: '/auth/code',
    summary: 'Choose a password with a one-time code',
    roles: 'public',
    body: codeUse.extend(FROM_DEVICE),
    async handler({ database, body }) {
      await redeemCode(database, body);
      return {};
    },
  },
  {
    method: 'GET',
    url: '/auth/setup',
    summary: 'Whether the first admin is still to be made',
    roles: 'public',
    handler: async ({ database }) => ({
      needed: await database.asSystem(needsSetup),
    }),
  },
  {
    method: 'POST',
    url: '/auth/setup',
    summary: 'Make the first admin with the one-time link',
    roles: 'public',
    body: companySetup.extend({ token: field.name('Set-up token') }),
    handler: ({ database, body }) => completeSetup(database, body),
  },
];
