// A month's expense statement, worked out from what a phone holds.
import groupBy from 'lodash/groupBy.js';
import { monthOf } from '../dates/dates.js';
import { isFrozen, openMonthFrom, payLines, rateOn } from './expenses.js';
import { sumMoney } from '../values/money.js';

export const LINE_KINDS = ['DA', 'travel', 'other', 'adjustment'];

export const totalOfLines = lines => sumMoney(lines.map(line => line.amount));

// The lines as the server will have them once it has these closed days and the unsent claims.
// `statementsFor(dayOrLine)` gives the statements that it will have by then.
export function expectedLines({ lines, days, statementsFor, allowances }) {
  const dates = new Set(days.map(day => day.date));
  const written = groupBy(
    lines.filter(line => line.kind !== 'other'),
    'date',
  );
  const kept = lines.filter(
    line =>
      line.kind === 'other' ||
      !dates.has(line.date) ||
      isFrozen(statementsFor(line), line.month),
  );
  const placed = line =>
    line.syncState === 'synced'
      ? line
      : {
          ...line,
          month: openMonthFrom(statementsFor(line), monthOf(line.date)),
        };
  const earned = day =>
    payLines(day, {
      allowances,
      statements: statementsFor(day),
      written: written[day.date] ?? [],
    }).map(line => ({
      ...line,
      id: `${line.kind}:${line.date}`,
      syncState: day.syncState === 'pending' ? 'pending' : 'synced',
    }));
  return [...kept.map(placed), ...days.flatMap(earned)];
}

// The closed days that earn an allowance for which the admin has set no rate.
export const daysWithoutRate = (days, allowances) =>
  days.filter(
    ({ category, date }) => category && !rateOn(allowances, category, date),
  );
