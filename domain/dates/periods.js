// The periods that reports are read for. Both ends are included.
import {
  addDays,
  addMonths,
  daysBetween,
  monthEnd,
  monthOf,
  monthRange,
  monthStart,
  weekdayOf,
  yearStartOf,
} from './dates.js';
import { LIMITS } from '../values/limits.js';

// Why a report cannot be run for a period, in words; null when it can.
export function periodFault({ from, to }) {
  if (from > to) return 'From is after To. Swap the dates.';
  const limit =
    addMonths(monthOf(from), 12 * LIMITS.reportYears) + from.slice(7);
  return to >= limit
    ? `A report covers at most ${LIMITS.reportYears} years. Choose a shorter range.`
    : null;
}

export const isWholeMonths = ({ from, to }) =>
  from === monthStart(monthOf(from)) && to === monthEnd(monthOf(to));

// This month so far, unless told otherwise.
export function fillPeriod({ from, to }, today) {
  const end = to ?? (from > today ? from : today);
  return { from: from ?? monthStart(monthOf(end)), to: end };
}

export function namedPeriods(today, yearStartMonth) {
  const month = monthOf(today);
  const yesterday = addDays(today, -1);
  const year = yearStartOf(month, yearStartMonth);
  const quarter = addMonths(month, -((monthRange(year, month).length - 1) % 3));
  const since = first => ({ from: monthStart(first), to: today });
  const before = (first, months) => ({
    from: monthStart(addMonths(first, -months)),
    to: addDays(monthStart(first), -1),
  });
  return {
    'This month': since(month),
    'Last month': before(month, 1),
    Today: { from: today, to: today },
    Yesterday: { from: yesterday, to: yesterday },
    'This week': { from: addDays(today, 1 - weekdayOf(today)), to: today },
    'This quarter': since(quarter),
    'Last quarter': before(quarter, 3),
    'This year': since(year),
    'Last year': before(year, 12),
  };
}

export const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

// Several months from the start of a quarter or year are taken for that quarter or year so far.
function monthsBack({ from, to }, yearStartMonth) {
  const first = monthOf(from);
  const { length } = monthRange(first, monthOf(to));
  if (length === 1 || !yearStartMonth) return length;
  const intoYear =
    monthRange(yearStartOf(first, yearStartMonth), first).length - 1;
  return (
    [MONTHS_IN.quarter, MONTHS_IN.year].find(
      span => length <= span && intoYear % span === 0,
    ) ?? length
  );
}

// Like for like: 1 to 18 March is set against 1 to 18 February. 1 to 18 April may be a month, a quarter
// or a year so far, which `span` tells.
export function previousPeriod({ from, to }, { span, yearStartMonth } = {}) {
  if (from !== monthStart(monthOf(from))) {
    return {
      from: addDays(from, -daysBetween(from, to) - 1),
      to: addDays(from, -1),
    };
  }
  const months = MONTHS_IN[span] ?? monthsBack({ from, to }, yearStartMonth);
  const last = addMonths(monthOf(to), -months);
  const sameDay = last + to.slice(7);
  return {
    from: monthStart(addMonths(monthOf(from), -months)),
    to:
      to === monthEnd(monthOf(to)) || sameDay > monthEnd(last)
        ? monthEnd(last)
        : sameDay,
  };
}
