import * as z from 'zod';
import { latinDigits } from '../values/digits.js';
import * as field from '../values/fields.js';
import { credentials, password } from './accounts.js';

export const CODE_DAYS = 7;
export const MOST_USERS_AT_ONCE = 2_000;

export const plainCode = code =>
  latinDigits(code)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const codeRequest = z.object({
  userIds: field
    .list('Users', field.id('User'), MOST_USERS_AT_ONCE)
    .refine(ids => ids.length, 'Choose at least one user'),
});

export const codeUse = z.object({
  email: credentials.shape.email,
  code: field
    .name('One-time code')
    .refine(
      code => plainCode(code).length === 16,
      'A one-time code has 16 letters and digits',
    ),
  password,
});
