// A rep's data, always equal to what is in storage.
//   rows[entity][id]    the server's copy
//   outbox[entity][id]  unsent work: {entity, id, data, fields, status: pending | error | conflict, message}
//   drafts[key]         forms in progress, and notices that wait to be read
// A plain reducer, since Immer would walk and freeze thousands of rows at every start.
import { createAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice.js';

export const recordsLoaded = createAction('records/loaded');
export const recordsChanged = createAction('records/changed');

export const NO_RECORDS = { rows: {}, outbox: {}, drafts: {} };

// A null in the patch removes its key.
function patched(values, patch) {
  if (!patch) return values;
  const next = { ...values, ...patch };
  for (const key in patch) if (patch[key] === null) delete next[key];
  return next;
}

function patchedTables(tables, patches) {
  if (!patches) return tables;
  const next = { ...tables };
  for (const entity in patches)
    next[entity] = patched(tables[entity], patches[entity]);
  return next;
}

export const applyChange = (records, change) => ({
  rows: patchedTables(records.rows, change.rows),
  outbox: patchedTables(records.outbox, change.outbox),
  drafts: patched(records.drafts, change.drafts),
});

export default function recordsReducer(state = NO_RECORDS, action) {
  if (recordsLoaded.match(action) || recordsChanged.match(action))
    return action.payload.records;
  return signedOut.match(action) ? NO_RECORDS : state;
}
