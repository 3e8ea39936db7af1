import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import { RECORDS } from '../../../domain/records/index.js';
import { notOurServer } from '../../API/client.js';
import * as SyncAPI from '../../API/SyncAPI.js';
import { awaitsRep, entriesOf, withUnsent } from '../../Redux/outbox.js';
import { intoBatches, recordToSend } from './batches.js';
import { localTombstone } from './tombstones.js';
import { put } from './workspace.js';

const HELD_BACK = {
  status: 'error',
  message:
    'A call, a day or an expense of this month was refused. Fix or withdraw it, then submit again.',
};

const keyOf = ({ entity, id }) => `${entity} ${id}`;

// The server holds a statement back only for refusals in its own batch. The phone knows the others.
// A statement that is resent after a restore carries its own lines, so it need not wait.
const mustWait = ({ entity, data }, batch, outbox) =>
  RECORDS[entity].submitsMonth &&
  !data.returned &&
  entriesOf(outbox).some(
    other =>
      other.status === 'error' &&
      RECORDS[other.entity].affectsPay &&
      other.data.date?.startsWith(data.month) &&
      !batch.includes(other),
  );

function applyResults(records, batch, results) {
  const change = {};
  for (const sent of batch) {
    const { entity, id } = sent;
    const { status, message, record } = results.get(keyOf(sent));
    // The pull that follows brings what the server made of an accepted record.
    const row =
      record ??
      (status === 'ok' &&
        withUnsent(records.rows[entity]?.[id], { ...sent, status: 'pending' }));
    if (row)
      put(change, 'rows', entity, id, {
        ...localTombstone(sent.data, record),
        ...row,
        syncState: 'synced',
      });
    // A record that was edited meanwhile stays pending.
    if (records.outbox[entity]?.[id] !== sent) continue;
    put(
      change,
      'outbox',
      entity,
      id,
      status === 'ok' ? null : { ...sent, status, message },
    );
  }
  return change;
}

export const intoLists = entries =>
  mapValues(groupBy(entries, 'entity'), list => list.map(recordToSend));

// Resolves to each entry's result, by key.
async function send(api, entries, cursor) {
  if (!entries.length) return new Map();
  const answered = await SyncAPI.push(
    api,
    intoLists(entries),
    cursor ?? undefined,
  );
  const results = new Map(answered.map(result => [keyOf(result), result]));
  const isAnswered = entry =>
    ['ok', 'error', 'conflict'].includes(results.get(keyOf(entry))?.status);
  if (!entries.every(isAnswered)) throw notOurServer();
  return results;
}

// Refused records go again too, since an unlock or a fixed outlet may have cleared their way.
export async function pushUnsent({ api, workspace, getState }) {
  const sendable = entriesOf(getState().records.outbox).filter(
    entry => !awaitsRep(entry),
  );

  for (const batch of intoBatches(sendable)) {
    const { outbox } = getState().records;
    // The rep changed something while earlier batches were under way. Its own sync will follow.
    if (batch.some(entry => outbox[entry.entity]?.[entry.id] !== entry)) return;
    const [waiting, going] = partition(batch, entry =>
      mustWait(entry, batch, outbox),
    );
    const results = await send(api, going, getState().sync.cursor);
    for (const entry of waiting) results.set(keyOf(entry), HELD_BACK);
    await workspace.commit(records => applyResults(records, batch, results));
  }
}
