import round from 'lodash/round.js';
import { addDays, addMonths, monthOf } from '../dates/dates.js';
import { sumMoney, travelAmount } from '../values/money.js';

// From the lowest to the highest.
export const CATEGORIES = ['HQ', 'EX', 'OUT'];

// The category that a day's calls or areas are paid at, and the kilometres to suggest. `start` and `end`
// are the areas of nights away. Only distances from headquarters are known, so all count as on one road.
export function payBasis(places, { start, end } = {}) {
  const highest = value => Math.max(0, ...places.map(value));
  const farthest = highest(place => place.distanceKm);
  const legTo = area => Math.abs(farthest - (area?.distanceKm ?? 0));
  return {
    category: CATEGORIES[highest(place => CATEGORIES.indexOf(place.category))],
    suggestedKm: round(legTo(start) + legTo(end), 2),
  };
}

const ratesOf = (allowances, category) =>
  allowances
    .filter(rate => rate.category === category)
    .sort((a, b) => (a.from < b.from ? -1 : 1));

// The rate in force on a date. The first rate of a category covers all earlier days.
export function rateOn(allowances, category, date) {
  const rates = ratesOf(allowances, category);
  return rates.filter(rate => rate.from <= date).pop() ?? rates[0] ?? null;
}

// A category's rates in order, each with the `first` and `last` date that it covers; null for no limit.
export function ratePeriods(allowances, category) {
  return ratesOf(allowances, category).map((rate, index, rates) => ({
    ...rate,
    first: index ? rate.from : null,
    last: rates[index + 1] ? addDays(rates[index + 1].from, -1) : null,
  }));
}

// The DA and travel lines that a closed day earns. None while its rate is missing.
export function dueLines({ date, category, km }, allowances) {
  const rate = category && rateOn(allowances, category, date);
  if (!rate) return [];
  return [
    { kind: 'DA', amount: rate.dailyAmount, note: category },
    {
      kind: 'travel',
      amount: travelAmount(km, rate.ratePerKm),
      note: `${km} km × ${rate.ratePerKm}`,
    },
  ];
}

export const statementState = (statements, month) =>
  statements.find(statement => statement.month === month)?.state ?? 'draft';

export const isFrozen = (statements, month) =>
  ['submitted', 'approved'].includes(statementState(statements, month));

// The first month from `month` on whose statement can still change.
export const openMonthFrom = (statements, month) =>
  isFrozen(statements, month)
    ? openMonthFrom(statements, addMonths(month, 1))
    : month;

// The automatic lines that a day should have in open months, given the ones already `written` for it.
export function payLines(day, { allowances, statements, written }) {
  const { date } = day;
  const month = monthOf(date);
  const due = dueLines(day, allowances);
  const state = statementState(statements, month);
  if (state === 'submitted') return [];
  if (state !== 'approved') return due.map(line => ({ ...line, date, month }));

  const paid = written.filter(line => isFrozen(statements, line.month));
  const amount = sumMoney([
    ...due.map(line => line.amount),
    ...paid.map(line => -line.amount),
  ]);
  const note = `Adjustment for ${date}`;
  return amount
    ? [
        {
          kind: 'adjustment',
          amount,
          note,
          date,
          month: openMonthFrom(statements, month),
        },
      ]
    : [];
}
