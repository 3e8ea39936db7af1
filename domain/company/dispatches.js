import uniqBy from 'lodash/uniqBy.js';
import * as z from 'zod';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';

// Samples that the office sent to a rep.
export const dispatch = z.object({
  repId: field.id('Rep'),
  productId: field.id('Product'),
  date: field.date(),
  qty: field.typedWhole('Quantity', 1, LIMITS.bulkQty),
  reference: field.text('Reference', LIMITS.nameLength).default(''),
});

// Stock that a rep hands to another, or with no `toRepId` returns to the office. No `lines` means all of it.
export const stockMove = z.object({
  repId: field.id('Rep'),
  toRepId: field.optional(field.id('Successor')),
  date: field.date(),
  lines: field
    .list(
      'Lines',
      z.object({
        productId: field.id('Product'),
        qty: field.typedWhole('Quantity', 0, LIMITS.bulkQty),
      }),
      5_000,
    )
    .refine(
      lines => uniqBy(lines, 'productId').length === lines.length,
      'A product is listed twice',
    )
    .optional(),
});
