// The rules of a target, of what is typed into its cell, of the bulk tools' requests and of activity norms.
import * as z from 'zod';
import { addMonths, monthRange } from '../dates/dates.js';
import { latinDigits } from '../values/digits.js';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';
import { lineValue, toMinor } from '../values/money.js';

const { typed, typedWhole } = field;

export const TARGETS_AT_ONCE = LIMITS.uploadRows;

// A cell is a rep's or a territory's.
export const cellKey = ({ repId, territoryId, productId, month }) =>
  `${repId ?? territoryId}:${productId}:${month}`;
export const placeOf = ({ repId, territoryId, productId, month }) =>
  repId ? { repId, productId, month } : { territoryId, productId, month };
export const monthsFrom = (first, count) =>
  monthRange(first, addMonths(first, count - 1));

// Amounts are {qty, value}, or null where there is no target.
export const sameAmounts = (a, b) =>
  a && b ? a.qty === b.qty && toMinor(a.value) === toMinor(b.value) : !a && !b;
export const amountsOf = target =>
  target ? { qty: target.qty, value: target.value } : null;

const MEASURES = {
  qty: field.whole('Quantity', 0, LIMITS.bulkQty),
  value: field.decimal('Value', 0, LIMITS.bulkValue),
};

// A null `qty` removes the target. `expected` is what the sender last saw there.
export const targetChange = z
  .object({
    repId: field.id('Rep').nullish(),
    territoryId: field.id('Territory').nullish(),
    productId: field.id('Product'),
    month: field.month(),
    qty: MEASURES.qty.nullable(),
    value: MEASURES.value.nullish(),
    expected: z.object(MEASURES).nullish(),
  })
  .refine(({ repId, territoryId }) => !repId !== !territoryId, {
    error: 'Give either a rep or a territory',
  });

export const asChange = ({ before, after, ...cell }) => ({
  ...placeOf(cell),
  qty: null,
  ...after,
  expected: before,
});

const BLANK = /^(|-|–|nil)$/i;
const CURRENCY = /^(rs\.?|inr|[₹$€£¥])\s*|\s*[₹$€£¥]$/gi;
// A thousand in some countries and one in others.
const AMBIGUOUS = /^[1-9]\d{0,2}\.\d{3}$/;

// What a cell holds once `text` is entered as its `measure`: {after} or {error}. The other measure
// follows at `price`, unless it is not `linked` and the cell has one already.
export function readCell(text, { measure, current, price, linked }) {
  const plain = latinDigits(text).trim();
  if (BLANK.test(plain)) return { after: null };
  const digits = plain.replace(CURRENCY, '');
  if (/^[-−]\s*[\d₹$€£¥]/.test(digits))
    return { error: 'A target cannot be negative' };
  if (AMBIGUOUS.test(digits))
    return {
      error: `${digits} could mean two numbers. Write thousands without a point`,
    };
  const { data: figure, error } = MEASURES[measure].safeParse(
    field.readNumber(digits) ?? plain,
  );
  if (error) return { error: field.describeFault(error) };

  if (current && (current[measure] === figure || !linked))
    return { after: { ...current, [measure]: figure } };
  const after =
    measure === 'qty'
      ? { qty: figure, value: lineValue(figure, price) }
      : {
          qty: price ? Math.round(figure / price) : (current?.qty ?? 0),
          value: figure,
        };
  return fitsLimits(after)
    ? { after }
    : { error: 'This is too large at the product’s price' };
}

export const fitsLimits = ({ qty, value }) =>
  qty <= LIMITS.bulkQty && value <= LIMITS.bulkValue;

const ids = (label, one) => field.list(label, field.id(one), 10_000);
const shared = {
  repIds: ids('Reps', 'Rep').min(1, 'Choose at least one rep').optional(),
  territoryIds: ids('Territories', 'Territory')
    .min(1, 'Choose at least one territory')
    .optional(),
  month: field.month(),
};
const span = z.literal([1, 12], 'The period must be 1 or 12 months');
const shareOut = {
  ...shared,
  productId: field.id('Product'),
  qty: typedWhole('Quantity', 0, LIMITS.bulkQty),
  basis: field.oneOf('Basis', ['even', 'sales']),
};

// 10 for “+10” or “10 %”.
const bareGrowth = value =>
  typeof value === 'string'
    ? latinDigits(value)
        .replace(/^\s*\+\s*(?=[\d.])|(?<=\d)\s*%\s*$/g, '')
        .replace('−', '-')
    : value;

const bulkRequest = fields =>
  z
    .object(fields)
    .refine(
      ({ repIds, territoryIds, sourceRepId, sourceTerritoryId }) =>
        repIds
          ? !territoryIds && !sourceTerritoryId
          : territoryIds && !sourceRepId,
      { error: 'Give either reps or territories' },
    );

export const BULK_REQUESTS = {
  // Without a source each rep or territory is copied from its own targets; without products, all are.
  copy: bulkRequest({
    ...shared,
    span,
    sourceMonth: field.month('Month to copy'),
    sourceRepId: field.optional(field.id('Rep to copy')),
    sourceTerritoryId: field.optional(field.id('Territory to copy')),
    productIds: ids('Products', 'Product').default([]),
    growthPct: z.preprocess(
      bareGrowth,
      typed(field.decimal('Growth', -100, 1_000).default(0)),
    ),
    keepUnitValues: field.flag('Keep unit values').default(false),
    onlyBlanks: field.flag('Only blank cells').default(false),
  }),
  spread: bulkRequest(shareOut),
  split: bulkRequest({ ...shareOut, span }),
};

const visits = label => typedWhole(label, 0, 31);

export const visitNorms = z.object({
  fromMonth: field.month('First month'),
  classA: visits('Class A'),
  classB: visits('Class B'),
  classC: visits('Class C'),
  unclassed: visits('No class'),
  callsPerDay: typedWhole('Calls a day', 0, 200),
});
