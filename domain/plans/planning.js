// Filling in a month's tour plan, and asking for leave.
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import xor from 'lodash/xor.js';
import { weekdayOf } from '../dates/dates.js';
import {
  companyRestOn,
  emptyDates,
  overlappingLeave,
  planInForce,
} from './plans.js';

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

// What the company's calendar and the standard plan make of a date, or null. Approved leave is not
// written into a plan: it overrides the day, which comes back if the leave is cancelled.
export function standardDay(date, { templates, ...calendar }) {
  if (companyRestOn(date, calendar))
    return { date, workType: 'holiday', routeAreaIds: [] };
  const weekday = weekdayOf(date);
  const template = templates.find(each => each.weekday === weekday);
  return template?.routeAreaIds.length
    ? { date, workType: 'field', routeAreaIds: template.routeAreaIds }
    : null;
}

// What Plan my month makes of an empty date, given the day as describeDay has it. A day that was worked
// keeps its areas. A field day may be left with none, for the planner to choose.
export function likelyDay({ date, areaIds, calls }, week) {
  const worked = union(
    areaIds,
    calls.map(call => call.routeAreaId),
  ).filter(id => week.areasById[id]);
  const field = { date, workType: 'field', routeAreaIds: worked };
  if (worked.length) return field;
  // As a field day it would count against the rep in Plan against actual.
  if (date < week.joinedOn) return { ...field, workType: 'holiday' };
  return standardDay(date, week) ?? field;
}

// The first empty day after `date`, going round to the month's start; undefined when none is left.
export function nextEmptyDate(plan, date, leaves) {
  const empty = emptyDates(plan, leaves).filter(other => other !== date);
  return empty.find(other => other > date) ?? empty[0];
}

export const isSameDay = (a, b) =>
  a?.workType === b?.workType &&
  !xor(a?.routeAreaIds, b?.routeAreaIds).length &&
  !xor(a?.outletIds, b?.outletIds).length;

// Why this leave clashes with the others, as a message; null if it does not.
export function leaveClash(leave, leaves, writeDate = String) {
  const other = overlappingLeave(leave, leaves);
  return other
    ? `These dates overlap your leave from ${writeDate(other.from)} to ${writeDate(other.to)}`
    : null;
}
