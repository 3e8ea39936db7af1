// Reps whose storage is still on this device, though they no longer work on it. What they synced is erased.
// Their unsent work waits for their return. If they are no longer reps it is handed over, and kept
// until an admin has decided on it.
//   {server, id, email, deviceKey, unsent: {count, handedOver}}, with `unsent` once the rest is erased
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import sortBy from 'lodash/sortBy.js';
import * as AuthAPI from '../../API/AuthAPI.js';
import { createClient } from '../../API/client.js';
import { entriesOf } from '../../Redux/outbox.js';
import { intoBatches } from '../Sync/batches.js';
import { queueLostWork } from '../Sync/pullChanges.js';
import { intoLists } from '../Sync/pushUnsent.js';
import { openWorkspace, put } from '../Sync/workspace.js';

const DECIDED = ['accepted', 'discarded'];

const ignore = () => {};
const isSame = (rep, other) =>
  rep.server === other.server && rep.id === other.id;

export const withoutRep = (formerReps, rep) =>
  formerReps.filter(other => !isSame(rep, other));

export const withRep = (formerReps, rep) => [
  ...withoutRep(formerReps, rep),
  { ...formerReps.find(other => isSame(rep, other)), ...rep },
];

// What a restore lost is unsent again, and must not be erased with the rest.
function keepLostWork(workspace, rep, restore) {
  const { records, progress } = workspace.read();
  if (!(progress.lastSyncAt < restore?.at)) return;
  const since = restore.to.slice(0, 10);
  const isRecent = row =>
    (row.recordedAt ?? row.closedAt ?? row.createdAt ?? row.date) >= since;
  const rows = mapValues(records.rows, table => pickBy(table, isRecent));
  return queueLostWork(
    workspace,
    { rows },
    { rows: {}, user: rep, today: since },
  );
}

// The cursor goes first, so that a rep who returns after a crash still pulls everything.
async function eraseSynced(workspace, device) {
  await workspace.commit(() => ({
    progress: { cursor: null, lastSyncAt: null },
  }));
  for (const [entity, table] of Object.entries(workspace.read().records.rows))
    await workspace.commit(() => ({
      rows: { [entity]: mapValues(table, () => null) },
    }));
  await device.files.removeAssetsExcept(workspace.scope, []);
}

async function dropUnsent(workspace) {
  for (const batch of intoBatches(entriesOf(workspace.read().records.outbox))) {
    const change = {};
    batch.forEach(({ entity, id }) => put(change, 'outbox', entity, id, null));
    await workspace.commit(() => change);
  }
}

// Runs `work(workspace)` while no sign-in can open that storage, unless the rep has returned.
// A rep who then has nothing left to send is forgotten. Resolves to what they have.
async function withStorage({ device, vault }, rep, work) {
  let entries = [];
  async function change({ formerReps }) {
    const { server, id } = rep;
    const isFormer = formerReps.some(other => isSame(rep, other));
    if (!isFormer || !(await device.claimStorage())) return null;
    const workspace = await openWorkspace({
      device,
      server,
      userId: id,
      dispatch: ignore,
    });
    const marks = await work(workspace);
    entries = entriesOf(workspace.read().records.outbox);
    const unsent = { count: entries.length, ...marks };
    return {
      formerReps: unsent.count
        ? withRep(formerReps, { server, id, unsent })
        : withoutRep(formerReps, rep),
    };
  }
  await vault.update(change, { background: true });
  return entries;
}

async function settle(services, rep) {
  const { server, deviceKey, unsent } = rep;
  const api = createClient({ server, device: services.device });
  const sessionStatus =
    deviceKey &&
    (await AuthAPI.fetchSessionStatus(api, deviceKey).catch(ignore));
  if (!unsent) {
    await withStorage(services, rep, async workspace => {
      await keepLostWork(workspace, rep, sessionStatus?.restore);
      await eraseSynced(workspace, services.device);
    });
  }

  let state = sessionStatus?.unsentWork;
  // The server wants it again if a restore lost it.
  if (state === 'wanted' || (state && !unsent?.handedOver)) {
    const entries = await withStorage(services, rep, ignore);
    if (!entries.length) return;
    // In a fixed order, so that the server knows a repeat.
    const lists = intoLists(sortBy(entries, 'entity', 'id'));
    state = await AuthAPI.handOver(api, deviceKey, lists);
    await withStorage(services, rep, () => ({ handedOver: true }));
  }
  if (DECIDED.includes(state)) await withStorage(services, rep, dropUnsent);
}

// One round at a time. Whatever fails, as without a network, is left for the next.
export const settleFormerReps = services =>
  (services.settling = Promise.resolve(services.settling).then(async () => {
    for (const rep of services.vault.read().formerReps)
      await settle(services, rep).catch(ignore);
  }));
