// When a daily call report (DCR) may be changed or closed, and what became of a day.
import { addDays, addMonths, monthOf, monthStart, weekdayOf } from './dates.js';
import { dayWithoutCalls, leaveOn, plannedDay } from './plans.js';

export const CHANGED_BY_ADMIN = 'Report was changed by admin';

const LOCKS = {
  future: 'This date has not come yet.',
  closed: 'This day is closed. An admin can unlock it.',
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

// Why the day cannot be closed, in words; null when it can. A forgotten day with calls always can.
export function closeLock(date, { dcr, callCount, plans, leaves }, today) {
  const lock = callLock(date, dcr, today);
  if (lock && lock !== LOCKS.expired) return lock;
  if (callCount) return null;
  const excuse = dayWithoutCalls(date, { plans, leaves });
  if (!excuse) {
    return 'Add at least one call before closing the day. Only a day planned as leave, holiday or meeting closes without calls.';
  }
  // A meeting earns an allowance, so a missed one needs an unlock.
  return excuse.workType === 'meeting' ? lock : null;
}

// One of: closed, late, unlocked, open, leave, holiday, off, missed, none (nothing to report yet).
export function dayStatus(
  date,
  { dcr, callCount, plans, leaves, holidays, weeklyOff, joinedOn },
  today,
) {
  if (dcr?.state === 'unlocked') return 'unlocked';
  if (dcr?.state === 'closed') {
    const workType = callCount
      ? null
      : plannedDay(date, { plans, leaves })?.workType;
    if (workType === 'leave' || workType === 'holiday') return workType;
    return dcr.late ? 'late' : 'closed';
  }
  if (callCount) return 'open';
  if (leaveOn(leaves, date, 'approved')) return 'leave';
  if (holidays.some(holiday => holiday.date === date)) return 'holiday';
  if (weeklyOff.includes(weekdayOf(date))) return 'off';
  if (date > today || date < joinedOn) return 'none';
  return windowPassed(date, today) ? 'missed' : 'open';
}
