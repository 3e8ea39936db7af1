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
