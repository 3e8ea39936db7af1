// Which sales count, and their achievement against targets. The view counted_sales is the same rule in SQL.
import { priceAt } from '../calls/calls.js';
import {
  addMonths,
  daysBetween,
  instantAt,
  millis,
  monthEnd,
  monthStart,
} from '../dates/dates.js';
import {
  fromMinor,
  lineValue,
  percent,
  sumMoney,
  toMinor,
} from '../values/money.js';

// What targets can be measured on.
export const BASES = { secondary: 'Secondary sales', primary: 'Primary sales' };
export const BASIS_OPTIONS = Object.entries(BASES).map(([value, label]) => ({
  value,
  label,
}));

const coverKey = ({ repId, kind, productId, month }) =>
  `${repId}:${kind}:${productId}:${month}`;

// Where an upload covers a rep, kind, product and month, it counts in place of the rep's own entries.
// The server marks as `replaced` those that an upload to the other rep of a handover covers.
export function countedSales(sales) {
  const live = sales.filter(sale => !sale.deleted && !sale.replaced);
  const covered = new Set(
    live.filter(sale => sale.source === 'upload').map(coverKey),
  );
  return live.filter(
    sale => sale.source === 'upload' || !covered.has(coverKey(sale)),
  );
}

// `product` → the price that values the sales of `month`: the one with which the month ended, or is ending.
export function pricesOfMonth(month, timeZone) {
  const end =
    millis(instantAt(monthStart(addMonths(month, 1)), '00:00', timeZone)) - 1;
  return product => priceAt(product, end);
}

// Older apps do not say whether a value was typed, so assume that it was if it matches no price.
export const hasTypedValue = ({ qty, value, valueTyped }, product) =>
  valueTyped ||
  !product.prices.some(({ price }) => lineValue(qty, price) === value);

export const totalOf = lines => ({
  qty: lines.reduce((sum, line) => sum + line.qty, 0),
  value: sumMoney(lines.map(line => line.value)),
});

// What is still to sell; nothing once the target is passed.
export const gapOf = (target, achieved) =>
  fromMinor(Math.max(0, toMinor(target) - toMinor(achieved)));

function progressOf(targets, sales) {
  const [target, achieved] = [totalOf(targets), totalOf(sales)];
  return {
    targetQty: target.qty,
    targetValue: target.value,
    achievedQty: achieved.qty,
    achievedValue: achieved.value,
    remainingQty: Math.max(0, target.qty - achieved.qty),
    remainingValue: gapOf(target.value, achieved.value),
    // Null where there is no target, or a zero one.
    achievementPct: percent(achieved.value, target.value),
    hasSales: sales.length > 0,
  };
}

// A rep's month: the whole, and in `products` each product with a target or a sale.
// All sales of the kind `basis` count, also those of a product without a target.
export function achievementOf({ targets, sales, month, basis = 'secondary' }) {
  const set = targets.filter(
    target => target.month === month && !target.deleted,
  );
  const sold = countedSales(
    sales.filter(sale => sale.month === month && sale.kind === basis),
  );
  const byProduct = new Map();
  [set, sold].forEach((lines, side) => {
    for (const line of lines) {
      if (!byProduct.has(line.productId))
        byProduct.set(line.productId, [[], []]);
      byProduct.get(line.productId)[side].push(line);
    }
  });
  return {
    ...progressOf(set, sold),
    products: [...byProduct].map(([productId, sides]) => ({
      productId,
      ...progressOf(...sides),
    })),
  };
}

function daysGone(from, to, today) {
  const first = monthStart(from);
  const days = daysBetween(first, monthEnd(to)) + 1;
  const gone = Math.min(days, Math.max(0, daysBetween(first, today) + 1));
  return [gone, days];
}

// How much of the months `from` to `to` has gone, today included, as a percentage.
export const timeGone = (from, to, today) =>
  percent(...daysGone(from, to, today));

// How much of a month's target is due by today, from 0 to 1.
export function shareGone(month, today) {
  const [gone, days] = daysGone(month, month, today);
  return gone / days;
}

// Achievement against the share that is due: at 100 the target is met exactly on the last day.
export const paceOf = (achievementPct, gonePct) =>
  achievementPct === null ? null : percent(achievementPct, gonePct);

// The first month of the month, quarter or year that `month` is in.
export function periodStart(period, month, yearStartMonth) {
  const length = { month: 1, quarter: 3, year: 12 }[period];
  return addMonths(
    month,
    -((Number(month.slice(5)) - yearStartMonth + 12) % length),
  );
}
