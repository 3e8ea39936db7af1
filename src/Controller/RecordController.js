// The one way in which a rep's work is stored. Each thunk resolves once the write has finished,
// and rejects, having changed nothing, if it failed.
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import { RECORDS } from '../../domain/records/index.js';
import { awaitsRep, entriesOf, withUnsent } from '../Redux/outbox.js';
import { currentRound } from '../Redux/rounds.js';
import { selectUser } from '../Redux/selectors.js';
import { readClock, trustedClock } from './ClockController.js';
import { put } from './Sync/workspace.js';
import { syncSoon } from './SyncController.js';

const MARKS = ['syncState', 'syncMessage'];

// The server's revision that a run of edits began from. A form names the one that it opened on.
function originOf(row, kept, { baseRev = Infinity }) {
  return kept
    ? { baseRev: kept.baseRev ?? kept.data.rev, resent: kept.resent }
    : { baseRev: Math.min(baseRev, row?.rev ?? 0) };
}

function entryFor({ rows, outbox }, entity, given, { now, repId, round }) {
  const { hasRevisions, initial } = RECORDS[entity];
  const { id } = given;
  const row = rows[entity]?.[id];
  const unsent = outbox[entity]?.[id];
  const kept = unsent && !awaitsRep(unsent) ? unsent : null;
  const change = omit(given, MARKS, 'baseRev');
  if (hasRevisions) {
    const used = [row?.rev, row?.withdrawnRev, unsent?.data.rev];
    change.rev = Math.max(...used.map(rev => rev ?? 0)) + 1;
    // Until the server accepts a change, it keeps the time at which it was first made.
    const notAccepted = !row || kept?.status === 'error';
    const first = notAccepted && kept?.data.recordedAt;
    change.recordedAt = first && first < now ? first : now;
  }
  const data = {
    repId,
    ...initial,
    ...omit(withUnsent(row, unsent), MARKS),
    ...change,
  };
  return {
    entity,
    id,
    data,
    fields: union(kept?.fields, Object.keys(change)),
    status: 'pending',
    round,
    ...(hasRevisions && originOf(row, kept, given)),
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
        const change = { progress: { clock: dispatch(trustedClock()) } };
        if (dropDraft) change.drafts = { [dropDraft]: null };
        const round = currentRound(entriesOf(records.outbox));
        for (const [entity, given] of changes)
          put(
            change,
            'outbox',
            entity,
            given.id,
            entryFor(records, entity, given, { ...maker, round }),
          );
        return change;
      }, onStored),
    );
  };

export const saveRecord = (entity, change, options) =>
  saveRecords([[entity, change]], options);

// Gives up unsent work with its draft, or dismisses a conflict. The server's copy, if there is one, remains.
export const withdrawRecord = (entity, id) =>
  commitAndSync(({ rows, outbox }) => {
    const change = { outbox: { [entity]: { [id]: null } } };
    const { draftPrefix } = RECORDS[entity];
    if (draftPrefix && outbox[entity]?.[id]?.status !== 'conflict')
      change.drafts = { [draftPrefix + id]: null };
    const row = rows[entity]?.[id];
    const withdrawnRev = outbox[entity]?.[id]?.data.rev;
    // The server may have applied it and its reply been lost, so the next edit must not reuse its revision.
    if (withdrawnRev > row?.rev)
      put(change, 'rows', entity, id, { ...row, withdrawnRev });
    return change;
  });

// Sends the rep's version of a record that lost a conflict again, over the server's.
export const resendRecord = (entity, id) => (dispatch, getState) => {
  const { data, fields } = getState().records.outbox[entity][id];
  const { partialEdits, deletable } = RECORDS[entity];
  return dispatch(
    saveRecord(entity, {
      ...(partialEdits ? pick(data, fields) : data),
      ...(deletable && { deleted: Boolean(data.deleted) }),
    }),
  );
};

// A null drops the draft.
export const saveDraft =
  (key, draft) =>
  (dispatch, getState, { workspace }) =>
    workspace.commit(() => ({ drafts: { [key]: draft } }));
