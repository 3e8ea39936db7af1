import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sum from 'lodash/sum.js';
import unzip from 'lodash/unzip.js';
import { achievementOf, paceOf, timeGone } from '../../domain/sales/sales.js';
import { readCell } from '../../domain/targets/targets.js';
import {
  apportion,
  growTargets,
  splitOverMonths,
} from '../../domain/targets/targetTools.js';

const check = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2027, numRuns: 300 });
const qty = fc.nat(100_000_000);
const weights = fc.array(qty, { minLength: 1, maxLength: 30 });

test('parts are whole, add up exactly, and are within a unit of their fair share', () =>
  check(qty, weights, (total, given) => {
    const parts = apportion(total, given);
    assert.equal(sum(parts), total);
    parts.forEach((part, index) => {
      const share = sum(given) ? given[index] / sum(given) : 1 / given.length;
      assert.ok(Number.isInteger(part) && Math.abs(part - total * share) < 1);
    });
  }));

test('a team’s year adds up by rep, and its months are level', () =>
  check(qty, weights, (total, given) => {
    const rows = splitOverMonths(total, given, 12);
    assert.deepEqual(rows.map(sum), apportion(total, given));
    for (const line of [...rows, unzip(rows).map(sum)])
      assert.ok(Math.max(...line) - Math.min(...line) <= 1);
  }));

test('growth rounds the sum, and no growth changes nothing', () =>
  check(
    weights,
    fc.integer({ min: -100, max: 1000 }),
    (quantities, growthPct) => {
      const targets = quantities.map(units => ({
        qty: units,
        value: units * 3 + 0.5,
      }));
      const grown = growTargets(targets, { growthPct, price: 2 });
      assert.equal(
        sum(grown.map(target => target.qty)),
        Math.round((sum(quantities) * (100 + growthPct)) / 100),
      );
      assert.deepEqual(
        growTargets(targets, { growthPct: 0, price: 2, keepUnitValues: true }),
        targets,
      );
    },
  ));

test('a cell reads what spreadsheets hold, and refuses the rest', () => {
  const read = (text, more) =>
    readCell(text, {
      measure: 'qty',
      current: null,
      price: 12.5,
      linked: true,
      ...more,
    });
  assert.deepEqual(read(' 1,23,400 ').after, { qty: 123400, value: 1542500 });
  assert.deepEqual(read('₹ 1,010.50', { measure: 'value' }).after, {
    qty: 81,
    value: 1010.5,
  });
  for (const blank of ['', '-', 'Nil'])
    assert.deepEqual(read(blank), { after: null });
  for (const bad of [
    '-4',
    'ten',
    '2.5',
    '1e3',
    '1.000',
    '₹',
    '#REF!',
    '100000001',
  ])
    assert.ok(read(bad).error, bad);
  const current = { qty: 8, value: 90 };
  assert.deepEqual(read('8', { current }).after, current);
  assert.deepEqual(read('9', { current, linked: false }).after, {
    qty: 9,
    value: 90,
  });
});

test('an upload replaces own entries for its product and month alone', () => {
  const month = '2027-05';
  const sale = (productId, value, more) => ({
    kind: 'secondary',
    source: 'rep',
    month,
    productId,
    qty: 1,
    value,
    ...more,
  });
  const achievement = achievementOf({
    month,
    targets: [{ month, productId: 'a', qty: 3, value: 300 }],
    sales: [
      sale('a', 999),
      sale('a', 150, { source: 'upload' }),
      sale('b', 50),
      sale('b', 999, { source: 'upload', month: '2027-04' }),
      sale('b', 999, { source: 'upload', kind: 'primary' }),
      sale('b', 999, { source: 'upload', deleted: true }),
    ],
  });
  assert.deepEqual(
    [
      achievement.achievedValue,
      achievement.achievementPct,
      achievement.remainingValue,
    ],
    [200, 66.7, 100],
  );
  assert.deepEqual(
    achievement.products.map(product => product.achievementPct),
    [50, null],
  );
});

test('a zero target is no target, and no sales is not zero sales', () => {
  const month = '2027-05';
  const achievement = achievementOf({
    month,
    targets: [{ month, productId: 'a', qty: 0, value: 0 }],
    sales: [],
  });
  assert.deepEqual(
    [achievement.achievementPct, achievement.hasSales],
    [null, false],
  );
});

test('pace is achievement over the share of time gone', () => {
  assert.deepEqual(
    ['2027-03-31', '2027-04-15', '2027-06-01'].map(today =>
      timeGone('2027-04', '2027-04', today),
    ),
    [0, 50, 100],
  );
  assert.deepEqual(
    [paceOf(40, 50), paceOf(null, 50), paceOf(10, 0)],
    [80, null, null],
  );
});
