import * as field from '../../domain/values/fields.js';
import { allowance } from '../../domain/company/masters.js';
import {
  changeAllowance,
  readAllowances,
  removeAllowance,
  saveAllowances,
} from './allowances.js';

const ofRate = allowance
  .pick({ category: true })
  .extend({ from: field.date('From') });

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
    method: 'PATCH',
    url: '/admin/allowances/:category/:from',
    summary: 'Change either amount of a rate',
    roles: ['admin'],
    params: ofRate,
    body: field.changeOf(
      allowance.pick({ dailyAmount: true, ratePerKm: true }),
    ),
    handler: ({ tx, params, body }) => changeAllowance(tx, params, body),
  },
  {
    method: 'DELETE',
    url: '/admin/allowances/:category/:from',
    summary: 'Remove a rate, unless it is its category’s only one',
    roles: ['admin'],
    params: ofRate,
    handler: ({ tx, params }) => removeAllowance(tx, params),
  },
];
