import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceOrders } from '../../domain/calls/calls.js';
import {
  average,
  lineValue,
  percent,
  sumMoney,
  travelAmount,
} from '../../domain/values/money.js';

test('sums and line values are exact', () => {
  assert.equal(sumMoney([0.1, 0.2]), 0.3);
  assert.equal(sumMoney(Array(1_000).fill(19.99)), 19_990);
  assert.equal(lineValue(3, 1.1), 3.3);
  assert.equal(lineValue(100_000, 9_999_999.99), 999_999_999_000);
});

test('travel is rounded half up, once', () => {
  assert.equal(travelAmount(40, 2), 80);
  assert.equal(travelAmount(0.5, 2.01), 1.01);
  assert.equal(travelAmount(0.49, 0.01), 0);
  assert.equal(travelAmount(12.5, 2.75), 34.38);
});

test('a quotient of nothing is null', () => {
  assert.deepEqual([percent(2, 3), average(7, 4)], [66.7, 1.75]);
  assert.deepEqual([percent(1, 0), average(0, 0)], [null, null]);
});

test('an order is priced at its call’s time, and at the first price before any', () => {
  const prices = [
    { from: '2027-03-01T00:00:00Z', price: 5 },
    { from: '2027-03-10T06:00:00Z', price: 6.5 },
  ];
  const valueAt = time =>
    priceOrders(
      { time, orders: [{ productId: 'p', qty: 10 }] },
      { p: { prices } },
    ).orderValue;
  assert.equal(valueAt('2026-01-01T00:00:00Z'), 50);
  assert.equal(valueAt('2027-03-10T05:59:59Z'), 50);
  assert.equal(valueAt('2027-03-10T06:00:00Z'), 65);
});
