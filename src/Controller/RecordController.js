// The one way in which a rep's work is stored. Each thunk resolves once the write has finished,
// and rejects, having changed nothing, if it failed.
import omit from 'lodash/omit.js';
import union from 'lodash/union.js';
import { awaitsRep, withUnsent } from '../Redux/outbox.js';
import { selectUser } from '../Redux/selectors.js';
import { readClock } from './ClockController.js';
import { put } from './Sync/workspace.js';
import { syncSoon } from './SyncController.js';

const MARKS = ['syncState', 'syncMessage'];

function entryFor({ rows, outbox }, entity, given, { now, repId }) {
  const { id } = given;
  const row = rows[entity]?.[id];
  const unsent = outbox[entity]?.[id];
  const kept = unsent && !awaitsRep(unsent) ? unsent : null;
  const change = omit(given, MARKS);
  // A day has no revisions: its close names the unlock count instead.
  if (entity !== 'dcrs') {
    change.rev = Math.max(row?.rev ?? 0, unsent?.data.rev ?? 0) + 1;
    // Until the server has taken a change, it is judged by when it was first made.
    const unheard = !row || kept?.status === 'error';
    change.recordedAt = (unheard && kept?.data.recordedAt) || now;
  }
  const data = { repId, ...omit(withUnsent(row, unsent), MARKS), ...change };
  if (entity === 'dcrs') data.state ??= 'open';
  return {
    entity,
    id,
    data,
    fields: union(kept?.fields, Object.keys(change)),
    status: 'pending',
  };
}

const commitAndSync =
  (makeChange, onStored) =>
  async (dispatch, getState, { workspace }) => {
    await workspace.commit(makeChange, onStored);
    dispatch(syncSoon());
  };

// Saves `[entity, {id, ...changed fields}]` pairs together, and with them drops a draft. Fields that only
// the server works out may be included, to show until the sync. `deleted: true` deletes; false undoes that.
export const saveRecords =
  (changes, { dropDraft, onStored } = {}) =>
  (dispatch, getState) => {
    const maker = {
      now: dispatch(readClock()).now,
      repId: selectUser(getState()).id,
    };
    return dispatch(
      commitAndSync(records => {
        const change = dropDraft ? { drafts: { [dropDraft]: null } } : {};
        for (const [entity, given] of changes)
          put(
            change,
            'outbox',
            entity,
            given.id,
            entryFor(records, entity, given, maker),
          );
        return change;
      }, onStored),
    );
  };

export const saveRecord = (entity, change, options) =>
  saveRecords([[entity, change]], options);

// Gives up unsent work, or dismisses a conflict. The server's copy, if there is one, remains.
export const withdrawRecord = (entity, id) =>
  commitAndSync(() => ({ outbox: { [entity]: { [id]: null } } }));

// Sends the rep's version of a record that lost a conflict again, over the server's.
export const resendRecord = (entity, id) => (dispatch, getState) => {
  const { data, fields } = getState().records.outbox[entity][id];
  const mine =
    entity === 'outlets'
      ? Object.fromEntries(fields.map(field => [field, data[field]]))
      : data;
  return dispatch(
    saveRecord(entity, {
      ...mine,
      ...(entity !== 'outlets' && { deleted: Boolean(data.deleted) }),
    }),
  );
};

// A null drops the draft.
export const saveDraft =
  (key, draft) =>
  (dispatch, getState, { workspace }) =>
    workspace.commit(() => ({ drafts: { [key]: draft } }));
