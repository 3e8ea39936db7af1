import * as z from 'zod';
import { latinDigits } from '../values/digits.js';
import * as field from '../values/fields.js';

export const ROLES = ['rep', 'manager', 'admin'];

export const email = field
  .name('E-mail')
  .toLowerCase()
  .refine(
    text => z.regexes.html5Email.test(text) && /@.+\..{2,}$/.test(text),
    'E-mail must look like name@example.com',
  );

export const password = z
  .string({ error: 'Password is required' })
  .min(8, 'Password must have at least 8 characters')
  .max(200, 'Password is longer than 200 characters');

export const credentials = z.object({
  email: field.name('E-mail').toLowerCase(),
  password: z
    .string({ error: 'Password is required' })
    .min(1, 'Password is required')
    .max(1_000),
});

export const firstAdmin = z.object({ name: field.name(), email, password });

export const employeeCode = field.optional(field.text('Employee code', 40));

export const mobile = field.optional(
  field
    .text('Mobile', 30)
    .overwrite(latinDigits)
    .regex(
      /^[(+ ]*(\d[ ().-]*){6,15}$/,
      'Mobile must be one phone number, such as +91 98765 43210',
    ),
);

export const newUser = firstAdmin.extend({
  password: password.optional(),
  role: field.oneOf('Role', ROLES),
  managerId: field.optional(field.id('Manager')),
  territoryIds: field
    .list('Territories', field.id('Territory'), 500)
    .nullable()
    .overwrite(ids => ids ?? [])
    .optional(),
  employeeCode,
  mobile,
  hiredOn: field.optional(field.date('Joining date')),
  joinedOn: field.optional(field.date('Joining date')),
});

export const userChange = newUser
  .extend({
    active: field.flag('Active'),
    leftOn: field.optional(field.date('Last working day')),
    effectiveOn: field.optional(field.date('Date of the change')),
  })
  .partial();

export const passwordChange = z.object({
  currentPassword: credentials.shape.password,
  password,
});
