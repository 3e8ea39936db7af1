import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import concat from 'lodash/concat.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import pickBy from 'lodash/pickBy.js';
import without from 'lodash/without.js';
import { entriesOf, withUnsent } from './outbox.js';

export const selectUser = state => state.session.user;
export const selectToday = state => state.sync.today;
export const selectDirectory = state => state.session.directory;
export const selectDraft = (state, key) => state.records.drafts[key];

// Records are shown with unsent work laid over them. They carry a `syncState` of synced, pending
// or error, and with an error a `syncMessage`.
const isLive = record => Boolean(record) && !record.deleted;
const shownAs = weakMapMemoize(withUnsent);
const selectRows = entity => state => state.records.rows[entity];
const selectUnsent = entity => state => state.records.outbox[entity];
const selectPending = memoize(entity =>
  createSelector([selectUnsent(entity)], unsent =>
    pickBy(unsent, { status: 'pending' }),
  ),
);

export function selectRecord({ records: { rows, outbox } }, entity, id) {
  const [row, unsent] = [rows[entity]?.[id], outbox[entity]?.[id]];
  const record = unsent ? shownAs(row, unsent) : row;
  return isLive(record) ? record : undefined;
}

// A save changes only the outbox, so the rows are listed once, and no large object is copied.
const listWith = (entity, selectEntries) =>
  createSelector(
    [
      createSelector([selectRows(entity)], rows => Object.values(rows ?? {})),
      selectEntries,
    ],
    (rows, unsent) => {
      const waiting = new Map(Object.entries(unsent ?? {}));
      const records = rows.map(row => {
        const entry = waiting.get(row.id);
        return waiting.delete(row.id) ? shownAs(row, entry) : row;
      });
      waiting.forEach(entry => records.push(shownAs(undefined, entry)));
      return records.filter(isLive);
    },
  );

export const selectList = memoize(entity =>
  listWith(entity, selectUnsent(entity)),
);

// The records that count, as in the server's reports: after a refused change, its own copy or nothing.
export const selectAccepted = memoize(entity =>
  listWith(entity, selectPending(entity)),
);

export const selectById = memoize(entity =>
  createSelector([selectList(entity)], records => keyBy(records, 'id')),
);

// By id, for naming: the rep's areas, and those of the territories that they once held.
export const selectKnownAreas = createSelector(
  [selectById('pastAreas'), selectById('routeAreas')],
  (past, present) => ({ ...past, ...present }),
);

// A Map from each value of `field` to its records. A save regroups only the unsent ones.
function groupsWith(entity, field, selectEntries) {
  const selectStored = createSelector([selectRows(entity)], rows =>
    Object.entries(groupBy(Object.values(rows ?? {}).filter(isLive), field)),
  );
  return createSelector(
    [selectStored, selectRows(entity), selectEntries],
    (stored, rows, unsent) => {
      const groups = new Map(stored);
      const change = (record, edit) => {
        if (isLive(record))
          groups.set(
            record[field],
            edit(groups.get(record[field]) ?? [], record),
          );
      };
      for (const id in unsent) {
        change(rows?.[id], without);
        change(shownAs(rows?.[id], unsent[id]), concat);
      }
      return groups;
    },
  );
}

export const selectGroups = (entity, field) =>
  groupsWith(entity, field, selectUnsent(entity));
export const selectAcceptedGroups = (entity, field) =>
  groupsWith(entity, field, selectPending(entity));

export const selectOutbox = createSelector(
  [state => state.records.outbox],
  entriesOf,
);

export const selectRefused = memoize(entity =>
  createSelector([selectUnsent(entity)], unsent =>
    Object.values(unsent ?? {}).filter(entry => entry.status === 'error'),
  ),
);

const countOf = matches =>
  createSelector([selectOutbox], entries => entries.filter(matches).length);
// Everything that has not reached the server, the part that waits for a sync, and the part that was refused.
export const selectUnsentCount = countOf(() => true);
export const selectPendingCount = countOf(entry => entry.status === 'pending');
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

// The facts that the rules in domain/days/days.js and domain/plans/plans.js take.
export const selectCalendar = createSelector(
  [
    selectList('tourPlans'),
    selectList('leaves'),
    selectAccepted('dayRevisions'),
    selectList('holidays'),
    selectSettings,
    selectUser,
  ],
  (plans, leaves, revisions, holidays, { weeklyOff }, user) => ({
    plans,
    leaves: leaves.filter(leave => leave.syncState !== 'error'),
    revisions,
    holidays,
    weeklyOff,
    joinedOn: user?.joinedOn,
  }),
);
