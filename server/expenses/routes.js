import * as field from '../../domain/fields.js';
import { allowance } from '../../domain/masters.js';
import { readAllowances, saveAllowances } from './allowances.js';

export default [
  {
    method: 'GET',
    url: '/admin/allowances',
    summary: 'The dated rates, and the closed days that wait for one',
    roles: ['admin'],
    handler: ({ tx }) => readAllowances(tx),
  },
  {
    method: 'PUT',
    url: '/admin/allowances',
    summary: 'Set rates from a date, by default today',
    roles: ['admin'],
    body: field.list('Allowances', allowance, 300),
    handler: ({ tx, user, body }) => saveAllowances(tx, body, user.today),
  },
];
