// The patterns in reporting that a manager is asked to look at, and the limits that an admin sets on them.
import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';

export const EXCEPTION_LABELS = {
  batchEntry: 'Entered in one go',
  excessKm: 'High km',
  closeCalls: 'Calls close together',
  managerClash: 'Manager in two places',
  consecutiveDays: 'Doctor on consecutive days',
  identicalDay: 'Identical days',
  downgrade: 'Doctor downgraded',
  retirement: 'Outlet retired',
};
export const EXCEPTION_KINDS = Object.keys(EXCEPTION_LABELS);

const limit = (kind, label, usual, min, max) => ({
  kind,
  label,
  usual,
  min,
  max,
});

export const EXCEPTION_LIMITS = {
  batchCalls: limit('batchEntry', 'Calls entered later', 5, 2, 100),
  batchMinutes: limit('batchEntry', 'Minutes of typing', 5, 1, 120),
  excessPct: limit('excessKm', 'Per cent over suggested', 50, 0, 1000),
  excessKm: limit('excessKm', 'Km over suggested', 25, 1, LIMITS.km),
  closeCalls: limit('closeCalls', 'Close calls in a day', 3, 1, 100),
  closeMinutes: limit('closeCalls', 'Minutes between calls', 3, 1, 120),
  clashMinutes: limit('managerClash', 'Minutes between areas', 30, 1, 600),
  consecutiveDays: limit('consecutiveDays', 'Days in a row', 2, 2, 7),
  identicalCalls: limit('identicalDay', 'Outlets in the day', 5, 2, 100),
  identicalDays: limit('identicalDay', 'Days to look back', 6, 1, 31),
};

export const USUAL_LIMITS = {
  ...mapValues(EXCEPTION_LIMITS, 'usual'),
  off: [],
};

export const exceptionLimits = z.object({
  ...mapValues(EXCEPTION_LIMITS, ({ label, min, max }) =>
    field.typedWhole(label, min, max),
  ),
  off: field.list(
    'Checks switched off',
    field.oneOf('Check', EXCEPTION_KINDS),
    EXCEPTION_KINDS.length,
  ),
});
