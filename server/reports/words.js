// What a report says about its period and filters, on screen and at the top of a workbook.
import { monthStart } from '../../domain/dates/dates.js';
import { isWholeMonths } from '../../domain/dates/periods.js';
import { NONE } from './none.js';

const formatter = parts => {
  const { format } = new Intl.DateTimeFormat('en-GB', {
    ...parts,
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return date => format(new Date(date));
};
export const dateName = formatter({ day: 'numeric' });
const monthAndYear = formatter();
export const monthName = month => monthAndYear(monthStart(month));

function wholeMonthsNote(figures, { months }) {
  const [first, last] = [months[0], months.at(-1)].map(monthName);
  return `${figures} are monthly, so they cover the whole of ${first === last ? first : `${first} to ${last}`}.`;
}

export const noteOf = ({ report, scope }) =>
  [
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
