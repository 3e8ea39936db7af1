// One rep's records in the device's storage. A change is written in one transaction and only then
// reaches the store, so nothing shows as saved that a crash could lose.
//   progress             the format version and the pull cursor
//   unsent:ENTITY:ID     one key per unsent record
//   rows:ENTITY:BUCKET   pulled rows, spread so that no value grows too large
//   draft:KEY
import {
  applyChange,
  recordsChanged,
  recordsLoaded,
} from '../../Redux/recordsSlice.js';

const FORMAT = 1;
const BUCKETS = 32;
// Removing a key cannot share a transaction with writes, so it is blanked, and removed at the next start.
const BLANK = '';

function hashOf(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_000_007;
  return hash;
}

const bucketOf = id => hashOf(id.slice(-4)) % BUCKETS;
const encode = value => (value === null ? BLANK : JSON.stringify(value));

function decode(values) {
  const { format = FORMAT, ...progress } = JSON.parse(values.progress ?? '{}');
  if (format > FORMAT)
    throw new Error(
      'It was saved by a newer version of the app. Update the app to open it',
    );
  const records = { rows: {}, outbox: {}, drafts: {} };
  for (const [key, text] of Object.entries(values)) {
    if (text === BLANK) continue;
    if (typeof text !== 'string')
      throw new Error(`Nothing came back for ${key}`);
    const [kind, entity] = key.split(':');
    const value = JSON.parse(text);
    if (kind === 'rows') {
      const table = (records.rows[entity] ??= {});
      for (const row of value) table[row.id] = row;
    } else if (kind === 'unsent')
      (records.outbox[entity] ??= {})[value.id] = value;
    else if (kind === 'draft')
      records.drafts[key.slice('draft:'.length)] = value;
  }
  return { records, progress };
}

function valuesToWrite(change, { rows }) {
  const values = {};
  for (const [entity, patch] of Object.entries(change.rows ?? {})) {
    const buckets = new Map(Object.keys(patch).map(id => [bucketOf(id), []]));
    for (const id in rows[entity])
      buckets.get(bucketOf(id))?.push(rows[entity][id]);
    buckets.forEach(
      (list, bucket) =>
        (values[`rows:${entity}:${bucket}`] = encode(
          list.length ? list : null,
        )),
    );
  }
  for (const [entity, patch] of Object.entries(change.outbox ?? {})) {
    for (const id in patch)
      values[`unsent:${entity}:${id}`] = encode(patch[id]);
  }
  for (const key in change.drafts)
    values[`draft:${key}`] = encode(change.drafts[key]);
  return values;
}

export async function openWorkspace({ device, server, userId, dispatch }) {
  const scope = `rep-${userId}-${hashOf(server).toString(36)}`;
  const storage = device.openStorage(scope);
  const stored = await storage.getMany(await storage.getAllKeys());
  let { records, progress } = decode(stored);
  const blanks = Object.keys(stored).filter(key => stored[key] === BLANK);
  // Tidying may fail on a full disk, which must not keep the rep from their data.
  let queue = blanks.length
    ? storage.removeMany(blanks).catch(() => {})
    : Promise.resolve();
  let closed = false;

  async function write(makeChange, onStored) {
    if (closed) throw new Error('You are signed out');
    const change = makeChange(records);
    const next = {
      records: applyChange(records, change),
      progress: { ...progress, ...change.progress },
    };
    const values = {
      ...valuesToWrite(change, next.records),
      progress: encode({ format: FORMAT, ...next.progress }),
    };
    try {
      await storage.setMany(values);
    } catch (error) {
      throw new Error(
        `This could not be saved on the device. Try again, and if it still fails, free some space or restart the app. (${error.message})`,
      );
    }
    ({ records, progress } = next);
    try {
      onStored?.();
    } finally {
      dispatch(recordsChanged({ records, progress: change.progress }));
    }
  }

  const enqueue = step => {
    const done = queue.then(step);
    queue = done.catch(() => {});
    return done;
  };

  dispatch(recordsLoaded({ records, progress }));
  return {
    scope,
    read: () => ({ records, progress }),
    // `makeChange(records)` runs when the earlier changes are done, and returns
    // {rows?, outbox?, drafts?, progress?}, in which a null removes.
    // `onStored` runs just before the store changes, so that a screen draws what both do in one pass.
    commit: (makeChange, onStored) =>
      enqueue(() => write(makeChange, onStored)),
    // Finishes the writes already asked for, and refuses later ones.
    close: () => enqueue(() => (closed = true)),
  };
}

// Sets one record in a change's `rows` or `outbox`.
export function put(change, part, entity, id, value) {
  ((change[part] ??= {})[entity] ??= {})[id] = value;
}
