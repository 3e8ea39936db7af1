import { daysBetween } from '../../../domain/dates.js';

export const leaveDates = ({ from, to }, format) =>
  from === to
    ? format.date(from)
    : `${format.shortDate(from)} to ${format.date(to)}`;

export const leaveLength = ({ from, to }, format) =>
  format.count(daysBetween(from, to) + 1, 'day');
