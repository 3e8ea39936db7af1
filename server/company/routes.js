import { holiday } from '../../domain/company/masters.js';
import { companySettings } from '../../domain/company/settings.js';
import {
  changeSettings,
  readDirectory,
  removeHoliday,
  saveHoliday,
} from './company.js';

const byDate = holiday.pick({ date: true });

export default [
  {
    method: 'GET',
    url: '/directory',
    summary:
      'The settings, holidays, products, people and territories that the caller may see',
    roles: ['manager', 'admin'],
    handler: ({ tx }) => readDirectory(tx),
  },
  {
    method: 'PATCH',
    url: '/admin/settings',
    summary: 'Change company settings',
    roles: ['admin'],
    body: companySettings.partial(),
    handler: ({ tx, body }) => changeSettings(tx, body),
  },
  {
    method: 'PUT',
    url: '/admin/holidays/:date',
    summary: 'Make a date a holiday',
    roles: ['admin'],
    params: byDate,
    body: holiday.pick({ name: true }),
    handler: ({ tx, params, body }) => saveHoliday(tx, { ...params, ...body }),
  },
  {
    method: 'DELETE',
    url: '/admin/holidays/:date',
    summary: 'Remove a holiday',
    roles: ['admin'],
    params: byDate,
    handler: ({ tx, params }) => removeHoliday(tx, params.date),
  },
];
