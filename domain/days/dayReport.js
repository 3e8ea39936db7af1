// What a day's calls add up to. The phone and the managers' day view both go by these.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { callLock, dayStatus } from './days.js';
import { average, sumMoney } from '../values/money.js';
import { isStockist } from '../outlets/outlets.js';
import { plannedDay, revisionOn } from '../plans/plans.js';

export const isMet = call => call.outcome === 'met';
export const callGroup = ({ outletType }) =>
  isStockist(outletType) ? 'stockist' : outletType;
export const unitsOf = lines => lines.reduce((sum, line) => sum + line.qty, 0);

// For one rep's calls on any number of days. An outlet that was met counts once a day.
// A day that the `calendar` also has as something else is half a field day.
export function callTotals(calls, calendar = {}) {
  const met = calls.filter(isMet);
  const visitsTo = group =>
    new Set(
      met
        .filter(call => callGroup(call) === group)
        .map(call => `${call.date} ${call.outletId}`),
    ).size;
  const [doctorCalls, chemistCalls, stockistCalls] = [
    'doctor',
    'chemist',
    'stockist',
  ].map(visitsTo);
  const fieldDays = sumBy([...new Set(calls.map(call => call.date))], date =>
    revisionOn(date, calendar) ? 0.5 : 1,
  );
  return {
    doctorCalls,
    chemistCalls,
    stockistCalls,
    visits: doctorCalls + chemistCalls + stockistCalls,
    notMet: calls.length - met.length,
    deviations: calls.filter(call => call.deviation).length,
    samples: unitsOf(met.flatMap(call => call.samples)),
    orderValue: sumMoney(met.map(call => call.orderValue)),
    fieldDays,
    callAverage: average(doctorCalls, fieldDays),
  };
}

// The rep goes by a revision before it is decided. `halfDay` is what the day's other half is.
function planToWorkBy(date, revision, calls, calendar) {
  if (!revision) return plannedDay(date, calendar);
  const half = revision.half || calls.length > 0;
  const revisions = half ? [revision] : [{ ...revision, state: 'approved' }];
  const plan = plannedDay(date, { ...calendar, revisions });
  return plan && half ? { ...plan, halfDay: revision.workType } : plan;
}

// `calendar` is {plans, leaves, revisions, holidays, weeklyOff, joinedOn}.
export function describeDay(date, { dcr, calls = [], calendar }, today) {
  const revision = revisionOn(date, calendar);
  const plan = planToWorkBy(date, revision, calls, calendar);
  const planHasAreas = plan?.workType === 'field' && plan.routeAreaIds.length;
  const facts = { ...calendar, dcr, callCount: calls.length };
  return {
    date,
    dcr,
    plan,
    revision,
    calls: [...calls].sort((a, b) => (a.time < b.time ? -1 : 1)),
    status: dayStatus(date, facts, today),
    lock: callLock(date, dcr, today),
    closed: dcr?.state === 'closed',
    holiday: calendar.holidays.find(holiday => holiday.date === date),
    areaIds: planHasAreas ? plan.routeAreaIds : (dcr?.areaIds ?? []),
    picksAreas: !plan || (plan.workType === 'field' && !planHasAreas),
    totals: callTotals(calls, calendar),
  };
}

// `date` → its description, from lists of `dcrs` and `calls`.
export function daysIn({ dcrs, calls, calendar }, today) {
  const dcrOn = keyBy(dcrs, 'date');
  const callsOn = groupBy(calls, 'date');
  return date =>
    describeDay(
      date,
      { dcr: dcrOn[date], calls: callsOn[date], calendar },
      today,
    );
}
