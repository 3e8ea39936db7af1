import { exceptionLimits } from '../../domain/company/exceptions.js';
import { changeLimits, readLimits } from './limits.js';

export default [
  {
    method: 'GET',
    url: '/admin/exception-limits',
    summary: 'The limits beyond which a day is listed in Exceptions',
    roles: ['admin'],
    handler: ({ tx }) => readLimits(tx),
  },
  {
    method: 'PATCH',
    url: '/admin/exception-limits',
    summary: 'Change those limits, or switch checks off',
    roles: ['admin'],
    body: exceptionLimits.partial(),
    handler: ({ tx, body }) => changeLimits(tx, body),
  },
];
