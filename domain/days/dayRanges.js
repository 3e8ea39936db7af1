import * as z from 'zod';
import { addMonths, daysBetween, monthOf } from '../dates/dates.js';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';

export const NOT_YET = 'A date that has not come yet cannot be unlocked';
const RUN_DAYS = 62;

const ordered = { path: ['to'], error: 'The last date is before the first' };
const dates = { from: field.date('From'), to: field.date('To') };

export const unlockRun = z
  .object({
    repId: field.id('Rep'),
    ...dates,
    reason: field.requiredText('Reason'),
  })
  .refine(({ from, to }) => from <= to, ordered)
  .refine(({ from, to }) => daysBetween(from, to) < RUN_DAYS, {
    path: ['to'],
    error: `At most ${RUN_DAYS} days can be unlocked at once`,
  });

const yearsAfter = (date, years) =>
  addMonths(monthOf(date), 12 * years) + date.slice(7);

export const dayRange = z
  .object(dates)
  .refine(({ from, to }) => from <= to, ordered)
  .refine(({ from, to }) => to < yearsAfter(from, LIMITS.reportYears), {
    path: ['to'],
    error: `A report can cover at most ${LIMITS.reportYears} years`,
  });
