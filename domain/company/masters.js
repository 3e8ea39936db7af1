// The rules of what admins keep: territories, products, allowances and holidays.
import * as z from 'zod';
import { PRODUCT_KINDS } from '../calls/samples.js';
import { CATEGORIES } from '../expenses/expenses.js';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';

const { optional, typed } = field;

export const routeArea = z.object({
  id: field.id('Area').optional(),
  name: field.name('Area name'),
  category: field.oneOf('Category', CATEGORIES).default('HQ'),
  distanceKm: typed(field.decimal('Distance', 0, 10_000).default(0)),
});

// Areas are given in route order.
export const territory = z.object({
  name: field.name(),
  headquarters: optional(field.name('Headquarters')),
  routeAreas: field.list('Areas', routeArea, 1_000).default([]),
});

export const sampleLimit = optional(
  field.typedWhole('Yearly limit', 0, LIMITS.callQty),
);

export const targetBasis = field.oneOf('Basis', ['secondary', 'primary']);

export const product = z.object({
  name: field.name(),
  code: optional(field.name('Code')),
  brand: optional(field.name('Brand')),
  packSize: field.text('Pack size', LIMITS.nameLength).default(''),
  price: typed(field.decimal('Price')),
  kind: field.oneOf('Kind', Object.keys(PRODUCT_KINDS)).optional(),
  sampleLimit,
  isNew: field.flag('New').default(false),
  active: field.flag('Active').default(true),
});

export const allowance = z.object({
  category: field.oneOf('Category', CATEGORIES),
  dailyAmount: typed(field.decimal('Daily amount')),
  ratePerKm: typed(field.decimal('Rate per km', 0, 100_000)),
  from: optional(field.date('From')),
});

export const holiday = z.object({ date: field.date(), name: field.name() });
