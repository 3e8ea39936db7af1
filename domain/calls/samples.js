// What is given away on calls, and how much of it a doctor may get in a year.
import { monthOf, yearStartOf } from '../dates/dates.js';

export const PRODUCT_KINDS = {
  product: 'Product',
  gift: 'Gift',
  literature: 'Literature',
};

// Gifts and literature have stock, but are never sold. A product that a phone pulled earlier has no kind.
export const isSold = ({ kind = 'product' }) => kind === 'product';

// Null for none. The company's limit is for samples, so it leaves out gifts and literature.
export const yearlyLimit = (product, settings) =>
  product.sampleLimit ??
  (isSold(product) ? settings.sampleLimit : null) ??
  null;

// What a doctor got in the company's year of `date`, by product id: on these `calls`, and `elsewhere`, which is by year.
export function givenInYear(date, { calls, elsewhere }, { yearStartMonth }) {
  const yearOf = day => yearStartOf(monthOf(day), yearStartMonth);
  const year = yearOf(date);
  const given = { ...elsewhere?.[year] };
  for (const call of calls.filter(each => yearOf(each.date) === year)) {
    for (const { productId, qty } of call.samples)
      given[productId] = (given[productId] ?? 0) + qty;
  }
  return given;
}

// The sample lines that take a doctor past a limit. `usageOf(productId)` is {given, limit}, or null with no limit.
export const linesOverLimit = (samples, usageOf) =>
  samples.filter(({ productId, qty }) => {
    const usage = usageOf(productId);
    return usage && usage.given + qty > usage.limit;
  });

// A call needs a reason only for what it gives beyond its `saved` samples.
export const needsReason = (over, saved = []) =>
  over.some(
    ({ productId, qty }) =>
      !saved.some(line => line.productId === productId && line.qty >= qty),
  );
