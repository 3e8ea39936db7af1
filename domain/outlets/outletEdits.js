// What the outlet form and the admin's routes take.
import * as z from 'zod';
import * as field from '../values/fields.js';
import { idList } from '../records/describe.js';
import outlets, { optionalList } from '../records/outlets.js';
import { digitsOf, matchKey } from '../values/search.js';

export const OUTLETS_AT_ONCE = 1_000;

export const adminOutlet = outlets.form.extend({
  code: field.optional(field.name('Code')),
  otherTerritoryIds: optionalList(
    idList('Other territories', 500).overwrite(ids => [...ids].sort()),
  ),
});

export const outletsChange = adminOutlet
  .pick({ routeAreaId: true, retired: true, retiredReason: true })
  .partial()
  .extend({
    ids: field
      .list('Outlets', field.id('Outlet'), OUTLETS_AT_ONCE)
      .min(1, 'Choose at least one outlet'),
  });

export const duplicateQuery = z.object({
  id: field.id().optional(),
  ...outlets.form.pick({
    type: true,
    name: true,
    routeAreaId: true,
    phone: true,
  }).shape,
});

export const NOT_A_DOCTOR = {
  speciality: null,
  visitClass: null,
  qualification: null,
  otherAreaIds: null,
  chemistIds: null,
};

// Clears the fields that no longer apply: a doctor's own, and the reason for retiring.
export const withConsequences = change => ({
  ...change,
  ...(change.type && change.type !== 'doctor' && NOT_A_DOCTOR),
  ...(change.retired === false && { retiredReason: null }),
});

export const specialityKey = matchKey;

// A speciality as those in use spell it, so that reports do not split on case, accents or punctuation.
export const spellingInUse = (speciality, inUse) =>
  speciality &&
  (inUse.find(used => specialityKey(used) === specialityKey(speciality)) ??
    speciality);

const LEAST_DIGITS = 7;

// Master lists often hold several numbers in one cell. `2555 0100/01` stays whole.
export function phoneNumbers(phone) {
  const parts = phone.split(/[/,;]/).map(part => part.trim());
  return parts.every(part => digitsOf(part).length >= LEAST_DIGITS)
    ? parts
    : [phone];
}
