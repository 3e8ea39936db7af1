import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { addDays, daysBetween } from '../../domain/dates/dates.js';
import { describeDay } from '../../domain/days/dayReport.js';
import {
  closeLock,
  heldFrom,
  isEmptied,
  reviewedDay,
} from '../../domain/days/days.js';
import {
  selectAccepted,
  selectById,
  selectCalendar,
  selectList,
  selectOutbox,
  selectToday,
} from './selectors.js';
import {
  selectAcceptedCallsByDate,
  selectCallsByDate,
} from './visitSelectors.js';

// How long a notice that needs no action is shown.
export const NEWS_DAYS = 7;
export const isNews = (instant, today) =>
  Boolean(instant) && daysBetween(instant.slice(0, 10), today) <= NEWS_DAYS;

const CALL_REFUSED =
  'A call of this day was refused. Fix or withdraw it on the Sync screen first.';

// Each report as the server will have it after the next sync. The phone lacks the plans of older days.
export const selectDcrs = createSelector(
  [
    selectList('dcrs'),
    selectAcceptedCallsByDate,
    selectCalendar,
    selectById('routeAreas'),
    selectAccepted('tourPlans'),
    selectToday,
  ],
  (dcrs, callsByDate, calendar, areasById, plans, today) => {
    const since = heldFrom(today);
    return dcrs.map(dcr => {
      if (dcr.date < since && dcr.syncState !== 'pending') return dcr;
      const calls = callsByDate.get(dcr.date) ?? [];
      return reviewedDay(dcr, { ...calendar, plans, calls, areasById });
    });
  },
);

export const selectDcrsByDate = createSelector([selectDcrs], dcrs =>
  keyBy(dcrs, 'date'),
);

const selectUnsentByDate = createSelector([selectOutbox], entries =>
  groupBy(
    entries.filter(({ entity }) => entity === 'dcrs' || entity === 'calls'),
    'data.date',
  ),
);

function syncStateOf(day, unsent) {
  if (unsent.some(entry => entry.status !== 'pending')) return 'error';
  if (unsent.length) return 'pending';
  return day.dcr || day.calls.length ? 'synced' : null;
}

// `date` → the day as describeDay gives it, with how far it has synced and why it cannot be closed.
// Its `calls` are those that count; `entered` also has the refused calls and edits.
export const selectDayOf = createSelector(
  [
    selectDcrsByDate,
    selectAcceptedCallsByDate,
    selectCallsByDate,
    selectUnsentByDate,
    selectCalendar,
    selectToday,
  ],
  (dcrs, calls, enteredByDate, unsentByDate, calendar, today) =>
    memoize(date => {
      const dcr = dcrs[date];
      const day = describeDay(
        date,
        { dcr, calls: calls.get(date), calendar },
        today,
      );
      const unsent = unsentByDate[date] ?? [];
      const entered = sortBy(
        unionBy(enteredByDate.get(date), day.calls, 'id'),
        'time',
      );
      const refusals = unsent.filter(
        ({ entity, status }) => entity === 'calls' && status === 'error',
      );
      const callRefused = refusals.length > 0;
      const facts = { ...calendar, dcr, callCount: entered.length };
      return {
        ...day,
        syncState: syncStateOf(day, unsent),
        refusal: unsent.find(
          ({ entity, status }) => entity === 'dcrs' && status !== 'pending',
        ),
        entered,
        refusals,
        callRefused,
        emptied: isEmptied(date, facts),
        closeLock:
          closeLock(date, facts, today) ?? (callRefused ? CALL_REFUSED : null),
      };
    }),
);

// Earlier days that wait for the rep, newest first. An unused unlock is shown only for a while.
export const selectUnfinishedDays = createSelector(
  [selectDayOf, selectDcrsByDate, selectCallsByDate, selectToday],
  (dayOf, dcrs, calls, today) =>
    [
      ...new Set([
        addDays(today, -1),
        ...Object.keys(dcrs),
        ...[...calls.keys()].filter(date => calls.get(date).length),
      ]),
    ]
      .filter(date => date < today && dcrs[date]?.state !== 'closed')
      .sort()
      .reverse()
      .map(date => dayOf(date))
      .filter(
        ({ status, dcr }) =>
          status === 'open' ||
          status === 'unlocked' ||
          (dcr?.state === 'unlocked' && isNews(dcr.unlockedAt, today)),
      ),
);
