import { dateRange, datesOfMonth, monthOf, weekdayOf } from '../dates/dates.js';

export const WORK_TYPES = ['field', 'meeting', 'leave', 'holiday'];

// Work other than calls. One day can be reported as any of it, or as leave.
export const OTHER_WORK = ['meeting', 'training', 'camp', 'transit'];
export const REVISION_TYPES = [...OTHER_WORK, 'leave'];

// The kinds of day that have areas and earn an allowance.
export const isWork = workType =>
  workType === 'field' || OTHER_WORK.includes(workType);

const rank = plan => `${plan.decidedAt ?? '0'} ${plan.editedAt} ${plan.id}`;
const latest = plans =>
  plans.reduce(
    (best, plan) => (best && rank(best) > rank(plan) ? best : plan),
    null,
  );
const versionsOf = (plans, month) =>
  plans.filter(plan => plan.month === month && !plan.deleted);
const dayOf = (plan, date) => plan?.days.find(day => day.date === date) ?? null;

export const leaveOn = (leaves, date, state) =>
  leaves.find(
    leave =>
      leave.state === state &&
      !leave.deleted &&
      leave.from <= date &&
      date <= leave.to,
  );

// The one-day revision of a date. It counts from when it is made, until it is rejected or withdrawn.
export const revisionOn = (date, { revisions = [] }) =>
  revisions.find(
    each => each.date === date && !each.deleted && each.state !== 'rejected',
  );

function wholeDayRevised(date, calendar, state) {
  const revision = revisionOn(date, calendar);
  if (revision?.state !== state || revision.half) return null;
  const { workType, routeAreaIds } = revision;
  return { date, workType, routeAreaIds };
}

// The last approved version, else the latest one that was not rejected.
export const planInForce = (plans, month) =>
  latest(versionsOf(plans, month).filter(plan => plan.state !== 'rejected'));

// 'holiday' or 'off' when the company does not work on a date, else null.
export function companyRestOn(date, { holidays = [], weeklyOff = [] }) {
  if (holidays.some(holiday => holiday.date === date)) return 'holiday';
  return weeklyOff.includes(weekdayOf(date)) ? 'off' : null;
}

// Off days and holidays are no leave.
export const leaveDayCount = ({ from, to }, calendar) =>
  dateRange(from, to).filter(date => !companyRestOn(date, calendar)).length;

// The day that approved leave makes of a date, or null.
export function dayOnLeave(date, calendar) {
  if (!leaveOn(calendar.leaves, date, 'approved')) return null;
  const workType = companyRestOn(date, calendar) ? 'holiday' : 'leave';
  return { date, workType, routeAreaIds: [] };
}

// {workType, routeAreaIds} for a date, or null with no plan. Approved leave overrides its day, and
// so does an approved revision of the whole day.
export const plannedDay = (date, calendar) =>
  dayOnLeave(date, calendar) ??
  wholeDayRevised(date, calendar, 'approved') ??
  dayOf(planInForce(calendar.plans, monthOf(date)), date);

// 'holiday', 'off' or 'leave' when the rep is not expected to work on a date, else null.
export function restOn(date, calendar) {
  const plans = calendar.plans.filter(plan => plan.state === 'approved');
  const { workType = 'field' } = plannedDay(date, { ...calendar, plans }) ?? {};
  return companyRestOn(date, calendar) ?? (isWork(workType) ? null : workType);
}

// The other work, leave and holidays that let a day close without calls, the rep's latest request first.
// Leave or a revision that still awaits approval is enough. Approved leave rules out the rest.
export function daysWithoutCalls(date, { plans, leaves, revisions }) {
  const calendar = { plans, leaves, revisions };
  const leave = { date, workType: 'leave', routeAreaIds: [] };
  if (leaveOn(leaves, date, 'approved')) return [leave];
  const awaiting = versionsOf(plans, monthOf(date)).filter(
    plan => plan.state === 'submitted',
  );
  const planned = plannedDay(date, calendar);
  const revised =
    wholeDayRevised(date, calendar, 'approved') ??
    dayOf(latest(awaiting), date);
  return [
    wholeDayRevised(date, calendar, 'submitted'),
    leaveOn(leaves, date, 'submitted') && leave,
    revised?.workType !== planned?.workType && revised,
    planned,
  ].filter(day => day && day.workType !== 'field');
}

export const isDeviation = (planned, routeAreaId) =>
  Boolean(planned) && !planned.routeAreaIds.includes(routeAreaId);

// The dates that a plan still lacks. Approved leave stands in for the days that it covers.
export function emptyDates({ month, days }, leaves = []) {
  const filled = new Set(days.map(day => day.date));
  return datesOfMonth(month).filter(
    date => !filled.has(date) && !leaveOn(leaves, date, 'approved'),
  );
}

export const overlappingLeave = (leave, leaves) =>
  leaves.find(
    other =>
      other.id !== leave.id &&
      !other.deleted &&
      other.state !== 'rejected' &&
      other.from <= leave.to &&
      leave.from <= other.to,
  );
