// Filling in a month's tour plan, and asking for leave.
import sortBy from 'lodash/sortBy.js';
import xor from 'lodash/xor.js';
import { weekdayOf } from './dates.js';
import { emptyDates, leaveOn, overlappingLeave, planInForce } from './plans.js';

// `approved` is the month's last approved version. `current` is the one to show: the version that
// awaits approval, else the one last worked on, else the approved one. Either may be null.
export function planVersions(plans, month) {
  const approved = planInForce(
    plans.filter(plan => plan.state === 'approved'),
    month,
  );
  const unapproved = sortBy(
    plans.filter(
      plan =>
        plan.month === month && !plan.deleted && plan.state !== 'approved',
    ),
    plan => plan.state === 'submitted',
    'editedAt',
  );
  return { approved, current: unapproved.pop() ?? approved };
}

// What the company's calendar, approved leave and the standard plan make of a date, or null.
export function standardDay(date, { templates, holidays, weeklyOff, leaves }) {
  const weekday = weekdayOf(date);
  if (weeklyOff.includes(weekday) || holidays.some(day => day.date === date))
    return { date, workType: 'holiday', routeAreaIds: [] };
  if (leaveOn(leaves, date, 'approved'))
    return { date, workType: 'leave', routeAreaIds: [] };
  const template = templates.find(each => each.weekday === weekday);
  return template?.routeAreaIds.length
    ? { date, workType: 'field', routeAreaIds: template.routeAreaIds }
    : null;
}

export const takesAreas = workType =>
  workType === 'field' || workType === 'meeting';

// The first empty day after `date`, going round to the month's start; undefined when none is left.
export function nextEmptyDate(plan, date) {
  const empty = emptyDates(plan).filter(other => other !== date);
  return empty.find(other => other > date) ?? empty[0];
}

export const isSameDay = (a, b) =>
  a?.workType === b?.workType && !xor(a?.routeAreaIds, b?.routeAreaIds).length;

// Why this leave cannot stand beside the others, in words; null when it can.
export function leaveClash(leave, leaves, writeDate = String) {
  const other = overlappingLeave(leave, leaves);
  return other
    ? `These dates overlap your leave from ${writeDate(other.from)} to ${writeDate(other.to)}`
    : null;
}
