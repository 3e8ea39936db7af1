// What a report says about its period and filters, on screen and at the top of a workbook.
import { monthOf, monthStart } from '../../domain/dates/dates.js';
import { isWholeMonths } from '../../domain/dates/periods.js';
import { NONE } from './none.js';

const MONTH_AND_YEAR = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});
export const monthName = month =>
  MONTH_AND_YEAR.format(new Date(monthStart(month)));
export const dateName = date =>
  `${Number(date.slice(8))} ${monthName(monthOf(date))}`;

function wholeMonthsNote(figures, { months }) {
  const [first, last] = [months[0], months.at(-1)].map(monthName);
  return `${figures} are monthly, so they cover the whole of ${first === last ? first : `${first} to ${last}`}.`;
}

export const noteOf = ({ report, scope }) =>
  [
    report.note?.(scope),
    report.monthly &&
      !isWholeMonths(scope) &&
      wholeMonthsNote(report.monthly, scope),
    scope.filters.territoryId && report.territoryNote,
  ]
    .filter(Boolean)
    .join(' ') || undefined;

export const describeFilters = (tx, view) =>
  Promise.all(
    view.activeFilters.map(async ({ param, label, value, nameOf }) => ({
      param,
      label,
      value,
      name: value === NONE ? undefined : await nameOf?.(tx, value),
    })),
  );
