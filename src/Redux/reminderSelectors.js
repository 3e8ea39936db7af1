// What waits for the rep besides open days. Each reminder has a `kind`, and a `month` or a `date`.
import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {
  addDays,
  addMonths,
  dateRange,
  daysBetween,
  monthEnd,
  monthOf,
} from '../../domain/dates/dates.js';
import { isNotWorked, latestDecline } from '../../domain/days/days.js';
import { statementState } from '../../domain/expenses/expenses.js';
import { planVersions } from '../../domain/plans/planning.js';
import { overlappingLeave } from '../../domain/plans/plans.js';
import { isNews, NEWS_DAYS, selectDayOf } from './daySelectors.js';
import { selectList, selectToday } from './selectors.js';
import { selectCallsByDate } from './visitSelectors.js';

const PLAN_AHEAD_DAYS = 5;

// The latest locked day whose unlock was just declined, and the latest missed one that the rep has not asked about.
const selectLockedDays = createSelector(
  [selectDayOf, selectCallsByDate, selectList('unlockRequests'), selectToday],
  (dayOf, calls, requests, today) => {
    const byDate = groupBy(requests, 'date');
    const isAsked = date =>
      byDate[date]?.some(({ state }) => state === 'requested');
    const declineOf = date => latestDecline(byDate[date], dayOf(date).dcr);
    const waits = date => dayOf(date).lock && !isAsked(date);
    const declined = Object.keys(byDate)
      .sort()
      .filter(date => waits(date) && isNews(declineOf(date)?.decidedAt, today))
      .map(date => ({
        kind: 'unlockDeclined',
        date,
        comment: declineOf(date).comment,
      }));
    const missed = dateRange(addDays(today, -NEWS_DAYS), today)
      .filter(
        date => !calls.get(date)?.length && dayOf(date).status === 'missed',
      )
      .filter(
        date => waits(date) && !declineOf(date) && !isNotWorked(dayOf(date)),
      )
      .map(date => ({ kind: 'dayMissed', date }));
    return [...declined.slice(-1), ...missed.slice(-1)];
  },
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

function leaveNews({ state, approvedTo }) {
  if (state === 'rejected')
    return approvedTo ? 'leaveCancelled' : 'leaveRejected';
  return approvedTo && 'leaveShortened';
}

const selectLeaveNews = createSelector(
  [selectList('leaves'), selectToday],
  (leaves, today) =>
    leaves
      .filter(
        leave =>
          leaveNews(leave) &&
          (leave.approvedTo ?? leave.to) >= today &&
          isNews(leave.decidedAt, today) &&
          !overlappingLeave(leave, leaves),
      )
      .map(leave => ({
        kind: leaveNews(leave),
        date: leave.from,
        comment: leave.comment,
      })),
);

const selectRejectedDays = createSelector(
  [selectList('dayRevisions'), selectDayOf, selectToday],
  (revisions, dayOf, today) =>
    revisions
      .filter(
        ({ date, state, decidedAt }) =>
          state === 'rejected' &&
          isNews(decidedAt, today) &&
          !(dayOf(date).dcr?.closedAt > decidedAt),
      )
      .map(({ date, comment }) => ({
        kind: 'revisionRejected',
        date,
        comment,
      })),
);

export const selectReminders = createSelector(
  [
    selectLeaveNews,
    selectRejectedDays,
    selectPlansDue,
    selectStatementsDue,
    selectLockedDays,
  ],
  (...lists) => lists.flat(),
);
