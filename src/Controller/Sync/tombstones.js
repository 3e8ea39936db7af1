// When the server has nothing to delete and stores no tombstone, the phone keeps one of its own. If the record
// then reaches the server, from a delayed request or another phone, it is deleted again.
import { ENTITIES } from '../../../domain/records/index.js';
import { put } from './workspace.js';

// The flag's name in the phone's storage.
const LOCAL_ONLY = 'untraced';

// `answer` is the record in the server's result, if there is one.
export const localTombstone = (sent, answer) =>
  sent.deleted && answer && !answer.rev
    ? { ...sent, [LOCAL_ONLY]: true }
    : null;

export function repeatDeletions(change, records) {
  for (const entity of ENTITIES) {
    for (const [id, row] of Object.entries(change.rows[entity] ?? {})) {
      const data = records.rows[entity]?.[id];
      const isBack =
        data?.[LOCAL_ONLY] &&
        data.deleted &&
        !row.deleted &&
        row.rev <= data.rev;
      if (!isBack || records.outbox[entity]?.[id]) continue;
      const fields = ['deleted', 'rev', 'recordedAt'];
      put(change, 'outbox', entity, id, {
        entity,
        id,
        data,
        fields,
        status: 'pending',
      });
    }
  }
}
