// The rules of the company's settings. Apart from the other masters, since the list of zones is large.
import * as z from 'zod';
import { firstAdmin } from '../accounts/accounts.js';
import * as field from '../values/fields.js';
import { zoneNamed } from '../dates/timeZones.js';
import { sampleLimit, targetBasis } from './masters.js';

const timeZone = field
  .name('Time zone')
  .refine(zoneNamed, {
    error: 'Time zone must be a place’s name, such as Asia/Kolkata',
    abort: true,
  })
  .overwrite(zoneNamed);

// Phones have no list of currencies, and leave that check to the server.
const isCurrency = code =>
  Intl.supportedValuesOf?.('currency').includes(code) ??
  /^[A-Z]{3}$/.test(code);

export const companySettings = z.object({
  companyName: field.name('Company name'),
  timeZone,
  currency: field
    .name('Currency')
    .toUpperCase()
    .refine(isCurrency, 'Currency must be an ISO code, such as INR or USD'),
  weeklyOff: field.list('Weekly off days', field.whole('Weekday', 1, 7), 6),
  yearStartMonth: field.typed(field.whole('First month of the year', 1, 12)),
  targetBasis,
  sampleLimit,
});

export const companySetup = firstAdmin.extend({
  timeZone: field.optional(timeZone),
});
