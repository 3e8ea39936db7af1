import { leaveDayCount } from '../../../domain/plans/plans.js';
import { REQUEST_STATES } from '../../Content/RequestState';

export const leaveDates = ({ from, to }, format) =>
  from === to
    ? format.date(from)
    : `${format.shortDate(from)} to ${format.date(to)}`;

export const leaveLength = (leave, format, calendar) =>
  format.count(leaveDayCount(leave, calendar), 'day');

// A request's state as a pill. Only leave can be shortened or cancelled after its approval.
export function decisionOf({ state, approvedTo }) {
  if (!approvedTo) return REQUEST_STATES[state];
  const label = state === 'approved' ? 'Shortened' : 'Cancelled';
  return { ...REQUEST_STATES[state], label };
}
