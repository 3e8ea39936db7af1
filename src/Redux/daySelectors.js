import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import { addDays } from '../../domain/dates.js';
import { describeDay } from '../../domain/dayReport.js';
import { closeLock } from '../../domain/days.js';
import {
  selectCalendar,
  selectList,
  selectOutbox,
  selectToday,
} from './selectors.js';
import { selectCallsByDate } from './visitSelectors.js';

const CALL_REFUSED =
  'A call of this day was refused. Mend or withdraw it on the Sync screen first.';

export const selectDcrsByDate = createSelector([selectList('dcrs')], dcrs =>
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
export const selectDayOf = createSelector(
  [
    selectDcrsByDate,
    selectCallsByDate,
    selectUnsentByDate,
    selectCalendar,
    selectToday,
  ],
  (dcrs, calls, unsentByDate, calendar, today) =>
    memoize(date => {
      const dcr = dcrs[date];
      const day = describeDay(
        date,
        { dcr, calls: calls.get(date), calendar },
        today,
      );
      const unsent = unsentByDate[date] ?? [];
      const callRefused = unsent.some(
        ({ entity, status }) => entity === 'calls' && status === 'error',
      );
      const facts = { ...calendar, dcr, callCount: day.calls.length };
      return {
        ...day,
        syncState: syncStateOf(day, unsent),
        refusal: unsent.find(
          ({ entity, status }) => entity === 'dcrs' && status !== 'pending',
        ),
        callRefused,
        closeLock:
          closeLock(date, facts, today) ?? (callRefused ? CALL_REFUSED : null),
      };
    }),
);

// Earlier days that wait for the rep, newest first.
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
      .filter(({ status }) => status === 'open' || status === 'unlocked'),
);
