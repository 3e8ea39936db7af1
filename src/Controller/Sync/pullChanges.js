import chunk from 'lodash/chunk.js';
import { setClock } from '../../../domain/dates/clock.js';
import { heldFrom } from '../../../domain/days/days.js';
import { RECORDS } from '../../../domain/records/index.js';
import * as SyncAPI from '../../API/SyncAPI.js';
import { selectOutbox } from '../../Redux/selectors.js';
import { readingOf } from '../ClockController.js';
import { isAgedOut } from './isAgedOut.js';
import { lostWork } from './lostWork.js';
import { repricings } from './repricings.js';
import { repeatDeletions } from './tombstones.js';
import { put } from './workspace.js';

// Storage takes only so many keys in one write.
const ENTRIES_PER_WRITE = 500;

async function fetchPages(api, getState) {
  const pulled = { cursor: getState().sync.cursor, rows: {} };
  do {
    const unsent = selectOutbox(getState()).some(
      entry => entry.status !== 'conflict',
    );
    const { changes, reset, resetReason, ...page } = await SyncAPI.pull(
      api,
      pulled.cursor ?? undefined,
      unsent,
    );
    if (reset) {
      pulled.rows = {};
      pulled.reset = pulled.reset === 'restore' ? 'restore' : resetReason;
    }
    for (const entity in changes) {
      // The rep's own deletions are kept as tombstones, so that a later edit continues their revisions.
      const keepsDeleted = entity in RECORDS;
      for (const row of changes[entity]) {
        row.syncState = 'synced';
        put(
          pulled,
          'rows',
          entity,
          row.id,
          row.deleted && !keepsDeleted ? null : row,
        );
      }
    }
    Object.assign(pulled, page);
  } while (pulled.more);
  return pulled;
}

// Queued before the rows are replaced, so that a crash in between only means doing it again.
export async function queueLostWork(workspace, { rows }, pulled) {
  for (const part of chunk(lostWork(rows, pulled), ENTRIES_PER_WRITE)) {
    await workspace.commit(({ outbox }) => {
      const change = {};
      for (const lost of part) {
        const unsent = outbox[lost.entity]?.[lost.id];
        // The server is ahead, so an unsent edit meets it as it would have without a restore.
        if (unsent && pulled.rows[lost.entity]?.[lost.id]?.rev > lost.data.rev)
          continue;
        const { replacesUnsent } = RECORDS[lost.entity];
        const entry =
          unsent && !replacesUnsent(lost.data, unsent.data)
            ? { baseRev: lost.data.rev, ...unsent }
            : lost;
        // A partial edit of a record that the server lost must now carry every field.
        const fields = Object.keys(entry.data);
        put(change, 'outbox', entry.entity, entry.id, {
          ...entry,
          fields,
          resent: true,
        });
      }
      return change;
    });
  }
}

function changeFor(records, { rows, reset, today }) {
  const change = { rows, drafts: repricings(records.rows, rows) };
  const firstDate = heldFrom(today);
  repeatDeletions(change, records);
  for (const entity in reset ? records.rows : {}) {
    for (const [id, row] of Object.entries(records.rows[entity])) {
      // A full pull brings no tombstones. The rep's own are kept, to be resent after a restore.
      const kept =
        row.deleted && RECORDS[entity]?.deletable && !isAgedOut(row, firstDate);
      if (!kept && !rows[entity]?.[id]) put(change, 'rows', entity, id, null);
    }
  }
  return change;
}

// All pages and the cursor are stored together, so a pull cut short leaves no half state.
// Unsent work is never touched. Resolves to {user, reset}.
export async function pullChanges({ api, workspace, device, getState }) {
  const pulled = await fetchPages(api, getState);
  const { cursor, serverTime } = pulled;
  const clock = setClock(readingOf(device), Date.parse(serverTime));
  if (pulled.reset === 'restore')
    await queueLostWork(workspace, getState().records, pulled);
  const progress = { cursor, serverTime, lastSyncAt: serverTime, clock };
  await workspace.commit(records => ({
    ...changeFor(records, pulled),
    progress,
  }));
  return pulled;
}
