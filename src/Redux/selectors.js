import { createSelector } from '@reduxjs/toolkit';
import memoize from 'lodash/memoize.js';
import { entriesOf, withUnsent } from './outbox.js';

export const selectUser = state => state.session.user;
export const selectToday = state => state.sync.today;
export const selectDirectory = state => state.session.directory;
export const selectDraft = (state, key) => state.records.drafts[key];

// `selectById('calls')` selects the live records by id, unsent work included. Each has a `syncState`
// of synced, pending or error, and with an error a `syncMessage`.
export const selectById = memoize(entity =>
  createSelector(
    [
      state => state.records.rows[entity],
      state => state.records.outbox[entity],
    ],
    (rows, unsent) => {
      const records = { ...rows };
      for (const id in unsent)
        records[id] = withUnsent(records[id], unsent[id]);
      for (const id in records)
        if (!records[id] || records[id].deleted) delete records[id];
      return records;
    },
  ),
);

export const selectList = memoize(entity =>
  createSelector([selectById(entity)], byId => Object.values(byId)),
);

export const selectOutbox = createSelector(
  [state => state.records.outbox],
  entriesOf,
);

const countOf = matches =>
  createSelector([selectOutbox], entries => entries.filter(matches).length);
// Everything that has not reached the server, and the part of it that was refused.
export const selectPendingCount = countOf(() => true);
export const selectErrorCount = countOf(entry => entry.status !== 'pending');

// Until the first answer from the server.
const ASSUMED_SETTINGS = {
  companyName: 'Pharma CRM',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  currency: 'INR',
  weeklyOff: [],
  yearStartMonth: 1,
};

export const selectSettings = state =>
  state.records.rows.settings?.company ??
  state.session.directory?.settings ??
  ASSUMED_SETTINGS;

// The facts that the rules in domain/days.js and domain/plans.js take.
export const selectCalendar = createSelector(
  [
    selectList('tourPlans'),
    selectList('leaves'),
    selectList('holidays'),
    selectSettings,
    selectUser,
  ],
  (plans, leaves, holidays, { weeklyOff }, user) => ({
    plans,
    leaves: leaves.filter(leave => leave.syncState !== 'error'),
    holidays,
    weeklyOff,
    joinedOn: user?.joinedOn,
  }),
);
