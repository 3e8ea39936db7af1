// The arithmetic of the bulk tools. Quantities are whole, and parts add up exactly.
import sum from 'lodash/sum.js';
import { fromMinor, lineValue, toMinor } from '../values/money.js';

// Rounded half up. The product can pass what a number holds exactly.
const scaled = (amount, times, over) =>
  Number(
    (2n * BigInt(amount) * BigInt(times) + BigInt(over)) / (2n * BigInt(over)),
  );

const grown = (amount, growthPct) =>
  scaled(amount, 10_000 + toMinor(growthPct), 10_000);

// Shares `total` out in proportion to whole `weights`, by largest remainder; ties go to the
// earlier part. Weights that are all zero share evenly.
export function apportion(total, weights) {
  const used = weights.some(Boolean) ? weights : weights.map(() => 1);
  const whole = BigInt(sum(used));
  const exact = used.map(weight => BigInt(total) * BigInt(weight));
  const parts = exact.map(share => Number(share / whole));
  exact
    .map((share, index) => ({ index, rest: Number(share % whole) }))
    .sort((a, b) => b.rest - a.rest || a.index - b.index)
    .slice(0, total - sum(parts))
    .forEach(({ index }) => (parts[index] += 1));
  return parts;
}

// One product's targets over some months, grown. It is their sum that is rounded, so that
// twelve months of 3 at 10% give 40 rather than 36.
export function growTargets(targets, { growthPct, price, keepUnitValues }) {
  const quantities = targets.map(target => target.qty);
  return apportion(grown(sum(quantities), growthPct), quantities).map(
    (qty, index) => {
      const source = targets[index];
      const minor = toMinor(source.value);
      if (!source.qty)
        return { qty, value: fromMinor(grown(minor, growthPct)) };
      return {
        qty,
        value: keepUnitValues
          ? fromMinor(scaled(minor, qty, source.qty))
          : lineValue(qty, price),
      };
    },
  );
}

// A team's total by rep and then evenly by month. Each rep's odd units go on from where the
// last rep's ended, so the team's months differ by one unit at most.
export function splitOverMonths(total, weights, monthCount) {
  let start = 0;
  return apportion(total, weights).map(share => {
    const even = apportion(share, Array(monthCount).fill(1));
    const row = even.map(
      (_, month) => even[(month - start + monthCount) % monthCount],
    );
    start = (start + share) % monthCount;
    return row;
  });
}
