// What waits for the rep besides open days. Each reminder has a `kind`, and a `month` or a `date`.
import { createSelector } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq.js';
import {
  addDays,
  addMonths,
  dateIn,
  dateRange,
  daysBetween,
  monthEnd,
  monthOf,
} from '../../domain/dates.js';
import { statementState } from '../../domain/expenses.js';
import { planVersions } from '../../domain/planning.js';
import { overlappingLeave } from '../../domain/plans.js';
import { selectDayOf } from './daySelectors.js';
import { selectList, selectSettings, selectToday } from './selectors.js';
import { selectCallsByDate } from './visitSelectors.js';

// How long bad news that needs no answer stays on show.
const NEWS_DAYS = 7;
const PLAN_AHEAD_DAYS = 5;

const selectMissedDays = createSelector(
  [selectDayOf, selectCallsByDate, selectList('unlockRequests'), selectToday],
  (dayOf, calls, requests, today) =>
    dateRange(addDays(today, -NEWS_DAYS), today)
      .filter(
        date => !calls.get(date)?.length && dayOf(date).status === 'missed',
      )
      .flatMap(date => {
        const asked = requests.filter(request => request.date === date);
        if (asked.some(({ state }) => state === 'requested')) return [];
        return { kind: asked.length ? 'unlockDeclined' : 'dayMissed', date };
      })
      .slice(-1),
);

function planReminder(plans, month, due) {
  const { approved, current } = planVersions(plans, month);
  if (current?.state === 'rejected')
    return { kind: 'planRejected', month, comment: current.comment };
  if (!due || approved || current?.state === 'submitted') return [];
  return { kind: current ? 'planUnsent' : 'planMissing', month };
}

const selectPlansDue = createSelector(
  [selectList('tourPlans'), selectToday],
  (plans, today) => {
    const month = monthOf(today);
    const ending = daysBetween(today, monthEnd(month)) < PLAN_AHEAD_DAYS;
    return [
      planReminder(plans, month, true),
      planReminder(plans, addMonths(month, 1), ending),
    ].flat();
  },
);

const selectStatementsDue = createSelector(
  [selectList('expenses'), selectList('statements'), selectToday],
  (lines, statements, today) => [
    ...statements
      .filter(({ state }) => state === 'rejected')
      .map(({ month, comment }) => ({
        kind: 'statementRejected',
        month,
        comment,
      })),
    ...uniq(lines.map(line => line.month))
      .filter(month => month < monthOf(today))
      .filter(month => statementState(statements, month) === 'draft')
      .sort()
      .map(month => ({ kind: 'statementUnsent', month })),
  ],
);

const selectRejectedLeave = createSelector(
  [selectList('leaves'), selectSettings, selectToday],
  (leaves, { timeZone }, today) =>
    leaves
      .filter(
        leave =>
          leave.state === 'rejected' &&
          leave.to >= today &&
          daysBetween(dateIn(leave.decidedAt, timeZone), today) <= NEWS_DAYS &&
          !overlappingLeave(leave, leaves),
      )
      .map(({ from, comment }) => ({
        kind: 'leaveRejected',
        date: from,
        comment,
      })),
);

export const selectReminders = createSelector(
  [selectRejectedLeave, selectPlansDue, selectStatementsDue, selectMissedDays],
  (...lists) => lists.flat(),
);
