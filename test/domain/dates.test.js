import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as dates from '../../domain/dates/dates.js';
import { dayRange } from '../../domain/days/dayRanges.js';

test('only real dates and months are taken', () => {
  for (const good of ['2028-02-29', '2027-12-31'])
    assert.equal(dates.isDate(good), true, good);
  for (const bad of [
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-1-1',
    '',
    undefined,
  ])
    assert.equal(dates.isDate(bad), false, bad);
  assert.equal(dates.isMonth('2027-00'), false);
});

test('days and months carry over month ends, years and leap days', () => {
  assert.equal(dates.addDays('2027-12-31', 1), '2028-01-01');
  assert.equal(dates.addDays('2028-03-01', -1), '2028-02-29');
  assert.equal(dates.monthEnd('2027-02'), '2027-02-28');
  assert.equal(dates.addMonths('2027-01', -3), '2026-10');
  assert.equal(dates.datesOfMonth('2027-04').length, 30);
  assert.deepEqual(dates.dateRange('2027-03-02', '2027-03-01'), []);
  assert.equal(dates.yearStartOf('2027-03', 4), '2026-04');
  assert.deepEqual(['2027-03-08', '2027-03-14'].map(dates.weekdayOf), [1, 7]);
});

test('the date turns at the company’s midnight', () => {
  const inIndia = instant => dates.dateIn(instant, 'Asia/Kolkata');
  assert.equal(inIndia('2027-03-31T18:29:59.999Z'), '2027-03-31');
  assert.equal(inIndia('2027-03-31T18:30:00Z'), '2027-04-01');
  assert.equal(dates.timeIn('2027-03-31T18:30:00Z', 'Asia/Kolkata'), '00:00');
});

test('a wall time comes back unchanged on every day of a year, in zones with odd offsets and summer time', () => {
  for (const zone of ['Asia/Kathmandu', 'America/New_York', 'Pacific/Chatham'])
    for (const date of dates.dateRange('2027-01-01', '2027-12-31'))
      for (const time of ['00:00', '12:34', '23:59']) {
        const instant = dates.instantAt(date, time, zone);
        assert.deepEqual(
          [dates.dateIn(instant, zone), dates.timeIn(instant, zone)],
          [date, time],
        );
      }
});

test('a time that the clocks skipped falls just after the jump', () => {
  const zone = 'America/New_York';
  const instant = dates.instantAt('2027-03-14', '02:30', zone);
  assert.equal(dates.timeIn(instant, zone), '03:30');
});

test('a report’s range runs forwards for at most three years', () => {
  const takes = (from, to) => dayRange.safeParse({ from, to }).success;
  assert.equal(takes('2024-04-01', '2027-03-31'), true);
  assert.equal(takes('2024-04-01', '2027-04-01'), false);
  assert.equal(takes('2027-03-02', '2027-03-01'), false);
  assert.equal(takes('', '2027-03-01'), false);
});
