import * as field from '../../domain/fields.js';
import { allowance } from '../../domain/masters.js';
import {
  readAllowances,
  removeAllowance,
  saveAllowances,
} from './allowances.js';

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
  {
    method: 'DELETE',
    url: '/admin/allowances/:category/:from',
    summary: 'Remove a rate, unless it is its category’s only one',
    roles: ['admin'],
    params: allowance
      .pick({ category: true })
      .extend({ from: field.date('From') }),
    handler: ({ tx, params }) => removeAllowance(tx, params),
  },
];
