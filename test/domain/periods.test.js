import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  namedPeriods,
  periodFault,
  previousPeriod,
} from '../../domain/dates/periods.js';

const period = text => ({ from: text.slice(0, 10), to: text.slice(11) });

test('a period is set against its like', () => {
  const pairs = {
    '2027-03-01 2027-03-18': '2027-02-01 2027-02-18',
    '2027-03-01 2027-03-30': '2027-02-01 2027-02-28',
    '2027-02-01 2027-02-28': '2027-01-01 2027-01-31',
    '2027-01-01 2027-03-31': '2026-10-01 2026-12-31',
    '2027-03-08 2027-03-14': '2027-03-01 2027-03-07',
  };
  for (const [given, before] of Object.entries(pairs))
    assert.deepEqual(previousPeriod(period(given)), period(before));
});

test('a quarter or year so far is set against the same days of the last one', () => {
  const before = (text, span) =>
    previousPeriod(period(text), { span, yearStartMonth: 4 });
  assert.deepEqual(
    before('2026-04-01 2027-01-06'),
    period('2025-04-01 2026-01-06'),
  );
  assert.deepEqual(
    before('2027-01-01 2027-02-10'),
    period('2026-10-01 2026-11-10'),
  );
  assert.deepEqual(
    before('2027-04-01 2027-04-10', 'year'),
    period('2026-04-01 2026-04-10'),
  );
});

test('quarters and years follow the company’s year', () => {
  const named = namedPeriods('2027-03-18', 5);
  assert.deepEqual(named['This quarter'], period('2027-02-01 2027-03-18'));
  assert.deepEqual(named['Last quarter'], period('2026-11-01 2027-01-31'));
  assert.deepEqual(named['Last year'], period('2025-05-01 2026-04-30'));
});

test('three years is the longest period', () => {
  assert.equal(periodFault(period('2024-02-29 2027-02-28')), null);
  assert.match(periodFault(period('2024-02-29 2027-03-01')), /at most 3 years/);
});
