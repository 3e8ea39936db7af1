// When a daily call report (DCR) may be changed or closed, and the one rule for its status and pay.
// Closing stores what kind of day it was, as `closedAs`. That counts for as long as the day's calls,
// plan or leave support it. `facts` are {calls, plans, leaves, revisions, areasById}.
import maxBy from 'lodash/maxBy.js';
import xor from 'lodash/xor.js';
import { addDays, addMonths, monthOf, monthStart } from '../dates/dates.js';
import { payBasis } from '../expenses/expenses.js';
import {
  daysWithoutCalls,
  isWork,
  restOn,
  revisionOn,
} from '../plans/plans.js';

export const CHANGED_BY_ADMIN = 'Report was changed by admin';

const LOCKS = {
  future: 'This date has not come yet.',
  closed: 'This day is closed. An admin can unlock it.',
  approved: 'This day’s change is approved. Your manager can cancel it.',
  expired:
    'Only today and yesterday can be reported. An admin can unlock this day.',
};

export const windowPassed = (date, today) => date < addDays(today, -1);

// A phone holds this month and the three before it.
export const heldFrom = today => monthStart(addMonths(monthOf(today), -3));

// Why calls cannot be added, changed or deleted on `date`, in words; null when they can.
export function callLock(date, dcr, today) {
  if (date > today) return LOCKS.future;
  if (dcr?.state === 'closed') return LOCKS.closed;
  return dcr?.state !== 'unlocked' && windowPassed(date, today)
    ? LOCKS.expired
    : null;
}

// Why the day cannot be reported as something else, in words; null when it can.
// On a closed day, an `earlier` revision can still be corrected or sent again.
export function revisionLock(date, { dcr, earlier }, today) {
  if (date > today) return LOCKS.future;
  if (earlier?.state === 'approved') return LOCKS.approved;
  const isNew = !earlier || earlier.deleted;
  return isNew && dcr?.state === 'closed' ? LOCKS.closed : null;
}

// A day that was closed, unlocked and left with nothing to report. Closing it settles it as not worked.
export const isEmptied = (date, { dcr, callCount, ...calendar }) =>
  dcr?.state === 'unlocked' &&
  Boolean(dcr.closedAt) &&
  !callCount &&
  !daysWithoutCalls(date, calendar).length;

// An emptied day that was then settled, or locked again.
export const isNotWorked = ({ dcr, calls }) =>
  Boolean(dcr?.closedAt) && dcr.closedAs === null && !calls.length;

// Why the day cannot be closed, in words; null when it can. A forgotten day with calls always can.
export function closeLock(date, facts, today) {
  const { dcr, callCount } = facts;
  const lock = callLock(date, dcr, today);
  if (lock && lock !== LOCKS.expired) return lock;
  if (callCount || isEmptied(date, facts)) return null;
  const [day] = daysWithoutCalls(date, facts);
  if (!day) {
    return 'Add at least one call before closing the day. Only a day that is planned or reported as something other than field work closes without calls.';
  }
  // Work earns an allowance, so a missed day of it needs an unlock.
  return isWork(day.workType) ? lock : null;
}

// The day's declined unlock request, unless a later decision or an unlock has superseded it.
export function latestDecline(requests, dcr) {
  const last = maxBy(requests, 'decidedAt');
  return last?.state === 'declined' && !(dcr?.unlockedAt > last.decidedAt)
    ? last
    : null;
}

// Work that arrives after the window marks the day late, unless it had been reported as worked before.
export const isLate = (date, dcr, today) =>
  Boolean(dcr?.late) || (!isWork(dcr?.closedAs) && windowPassed(date, today));

// Field work, with the areas of the day's other half if it has one.
function fieldWorkOn(date, facts) {
  const { routeAreaIds } = revisionOn(date, facts) ?? {};
  return { workType: 'field', ...(routeAreaIds?.length && { routeAreaIds }) };
}

// What the day could be closed as now, the likeliest first.
const groundsOf = (date, facts) =>
  facts.calls.length
    ? [fieldWorkOn(date, facts)]
    : daysWithoutCalls(date, facts);

function closingOn(ground, { calls, areasById }, { startAreaId, nightAreaId }) {
  const closedAs = ground?.workType ?? null;
  if (!isWork(closedAs))
    return { closedAs, paidAreaIds: null, category: null, suggestedKm: 0 };
  const paidAreaIds = ground.routeAreaIds ?? null;
  const areas = (paidAreaIds ?? []).map(id => areasById[id]).filter(Boolean);
  return {
    closedAs,
    paidAreaIds,
    ...payBasis([...calls, ...areas], {
      start: areasById[startAreaId],
      end: areasById[nightAreaId],
    }),
  };
}

// The fields that closing the day now gives its report. With no `closedAs` it was not worked, and
// with no `category` it earns nothing. `paidAreaIds` are the areas of its work other than calls.
// `nights` are its {startAreaId, nightAreaId}.
export const closingOf = (date, facts, nights = {}) =>
  closingOn(groundsOf(date, facts)[0], facts, nights);

const isPaidBy = (dcr, ground) =>
  !xor(dcr.paidAreaIds ?? [], ground.routeAreaIds ?? []).length;

// A close holds for any day of its sort, so a camp can be corrected to a training without an unlock.
function sortOf(workType) {
  if (workType === 'field') return 'field';
  return isWork(workType) ? 'otherWork' : 'rest';
}

const bearsOut = ({ workType }, closedAs) =>
  Boolean(closedAs) && sortOf(workType) === sortOf(closedAs);

// Re-evaluates a report against the current facts. A close that they no longer support earns nothing and
// reopens the day. It counts again once they do, as when a rejected revision is submitted again.
export function reviewedDay(dcr, facts) {
  // A phone's copy from the first release has no `closedAs`, so it is left as it is until the next pull.
  if (!dcr?.closedAt || dcr.closedAs === undefined) return dcr;
  const closed = dcr.state === 'closed';
  // The calls of a closed day cannot change, but the decision on its other half can.
  if (closed && dcr.closedAs === 'field') {
    const work = fieldWorkOn(dcr.date, facts);
    return isPaidBy(dcr, work)
      ? dcr
      : { ...dcr, ...closingOn(work, facts, dcr) };
  }
  const currentFacts = closed ? { ...facts, calls: [] } : facts;
  const ground = groundsOf(dcr.date, currentFacts).find(each =>
    bearsOut(each, dcr.closedAs),
  );
  const state =
    dcr.state === 'unlocked' ? 'unlocked' : ground ? 'closed' : 'open';
  if (!ground) return { ...dcr, state, category: null };
  // A later change to an area's category must not alter this day's pay.
  const sameAreas =
    dcr.category &&
    dcr.closedAs !== 'field' &&
    dcr.paidAreaIds &&
    isPaidBy(dcr, ground);
  return {
    ...dcr,
    state,
    ...(sameAreas
      ? { closedAs: ground.workType }
      : closingOn(ground, currentFacts, dcr)),
  };
}

// The report once its unlock is taken back. An emptied day forgets its close, so that a new call cannot revive it.
export function relockedDay(dcr, facts) {
  const emptied = dcr.closedAs === 'field' && !facts.calls.length;
  return reviewedDay(
    { ...dcr, state: 'open', closedAs: emptied ? null : dcr.closedAs },
    facts,
  );
}

// One of: closed, late, unlocked, open, leave, holiday, off, missed, none (nothing to report yet).
// `dcr` is as reviewedDay leaves it. server/reports/definitions/reportingStatus.js has the same in SQL.
export function dayStatus(date, { dcr, callCount, ...calendar }, today) {
  if (callCount || dcr?.category) {
    if (dcr?.state === 'closed') return dcr.late ? 'late' : 'closed';
    return dcr?.state ?? 'open';
  }
  // As text, -infinity sorts before any date and infinity after.
  const isOffDuty = calendar.offDuty?.some(
    ({ since, until }) => since <= date && date < until,
  );
  if (isOffDuty && dcr?.state !== 'closed') return 'none';
  const rest = restOn(date, calendar);
  if (rest) return rest;
  if (dcr?.state === 'closed') return dcr.closedAs ?? 'closed';
  if (date > today || date < calendar.joinedOn) return 'none';
  return windowPassed(date, today) ? 'missed' : 'open';
}
