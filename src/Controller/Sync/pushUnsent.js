import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { notOurServer } from '../../API/client.js';
import * as SyncAPI from '../../API/SyncAPI.js';
import { awaitsRep, entriesOf, withUnsent } from '../../Redux/outbox.js';
import { intoBatches, recordToSend } from './batches.js';
import { put } from './workspace.js';

const keyOf = ({ entity, id }) => `${entity} ${id}`;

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
    if (row) put(change, 'rows', entity, id, { ...row, syncState: 'synced' });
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

// Refused records go again too, since an unlock or a mended outlet may have cleared their way.
export async function pushUnsent({ api, workspace, getState }) {
  const isCurrent = entry =>
    getState().records.outbox[entry.entity]?.[entry.id] === entry;
  const sendable = entriesOf(getState().records.outbox).filter(
    entry => !awaitsRep(entry),
  );

  for (const batch of intoBatches(sendable)) {
    // The rep changed something while earlier batches were under way. Its own sync will follow.
    if (!batch.every(isCurrent)) return;
    const lists = mapValues(groupBy(batch, 'entity'), entries =>
      entries.map(recordToSend),
    );
    const answered = await SyncAPI.push(
      api,
      lists,
      getState().sync.cursor ?? undefined,
    );
    const results = new Map(answered.map(result => [keyOf(result), result]));
    if (
      !batch.every(entry =>
        ['ok', 'error', 'conflict'].includes(results.get(keyOf(entry))?.status),
      )
    ) {
      throw notOurServer();
    }
    await workspace.commit(records => applyResults(records, batch, results));
  }
}
