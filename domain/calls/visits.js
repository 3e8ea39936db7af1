import { daysBetween, monthOf, monthStart } from '../dates/dates.js';
import { visitsRequired } from '../outlets/outlets.js';

const DAYS_A_MONTH = 30;
const NEVER_SEEN_DAYS = 10_000;

// An outlet's visits in the month of `date`, from its `calls`, newest first. With `atDayStart` the
// date's own calls are left out. `done` counts the days on which anyone met it.
// `overdue` is the days past its usual gap between visits, to sort by.
export function visitProgress(outlet, calls, { norms, date, atDayStart }) {
  const first = monthStart(monthOf(date));
  const metOn = new Set();
  let lastVisit = null;
  for (const call of calls) {
    if (
      call.outcome !== 'met' ||
      call.date > date ||
      (atDayStart && call.date === date)
    )
      continue;
    lastVisit ??= call.date;
    if (call.date < first) break;
    metOn.add(call.date);
  }
  const required = visitsRequired(norms, outlet, date);
  const waited = lastVisit ? daysBetween(lastVisit, date) : NEVER_SEEN_DAYS;
  return {
    required,
    done: metOn.size,
    due: metOn.size < required,
    lastVisit,
    overdue: waited - DAYS_A_MONTH / Math.max(required, 1),
  };
}
