import { datesOfMonth, monthOf } from './dates.js';

export const WORK_TYPES = ['field', 'meeting', 'leave', 'holiday'];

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

// The last approved version, else the latest one that was not rejected.
export const planInForce = (plans, month) =>
  latest(versionsOf(plans, month).filter(plan => plan.state !== 'rejected'));

// {workType, routeAreaIds} for a date, or null with no plan. Approved leave overrides its day.
export function plannedDay(date, { plans, leaves }) {
  return leaveOn(leaves, date, 'approved')
    ? { date, workType: 'leave', routeAreaIds: [] }
    : dayOf(planInForce(plans, monthOf(date)), date);
}

// The meeting, leave or holiday that lets a day close without calls, or null.
// Leave or a revision that still awaits approval is enough.
export function dayWithoutCalls(date, { plans, leaves }) {
  const awaiting = versionsOf(plans, monthOf(date)).filter(
    plan => plan.state === 'submitted',
  );
  const candidates = [
    leaveOn(leaves, date, 'submitted') && {
      date,
      workType: 'leave',
      routeAreaIds: [],
    },
    plannedDay(date, { plans, leaves }),
    dayOf(latest(awaiting), date),
  ];
  return candidates.find(day => day && day.workType !== 'field') ?? null;
}

export const isDeviation = (planned, routeAreaId) =>
  Boolean(planned) && !planned.routeAreaIds.includes(routeAreaId);

export function emptyDates({ month, days }) {
  const filled = new Set(days.map(day => day.date));
  return datesOfMonth(month).filter(date => !filled.has(date));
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
