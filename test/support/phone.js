// The app's real store and controllers in Node, on a stand-in for the device.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { startApp, stopApp } from '../../src/Controller/AppController.js';
import { followDate } from '../../src/Controller/ClockController.js';
import { signIn } from '../../src/Controller/SessionController.js';
import { syncNow } from '../../src/Controller/SyncController.js';
import {
  selectById,
  selectList,
  selectOutbox,
} from '../../src/Redux/selectors.js';
import { createStore } from '../../src/Redux/store.js';
import { PASSWORD } from './server.js';

// What a phone's storage takes in one write.
function checkLimits(entries) {
  assert.ok(Object.keys(entries).length <= 900, 'Too many keys in one write');
  for (const value of Object.values(entries))
    assert.ok(value.length <= 500_000, 'A value is too large to read back');
  return Object.entries(entries);
}

// `disk.before(operation, name)` runs ahead of every access, and may throw to fail it.
export function memoryDisk() {
  const stores = new Map();
  const disk = {
    stores,
    before: () => {},
    open(name) {
      if (!stores.has(name)) stores.set(name, new Map());
      const values = stores.get(name);
      const guarded = (operation, work) => async given => {
        await disk.before(operation, name);
        return work(given);
      };
      return {
        getAllKeys: guarded('read', () => [...values.keys()]),
        getMany: guarded('read', keys =>
          Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
        ),
        setMany: guarded('write', entries =>
          checkLimits(entries).forEach(entry => values.set(...entry)),
        ),
        removeMany: guarded('write', keys =>
          keys.forEach(key => values.delete(key)),
        ),
      };
    },
  };
  return disk;
}

// The phone syncs only when told to. Its clock follows the server's, `phone.clockError` ms apart.
export async function startPhone(
  server,
  { disk = memoryDisk(), ...overrides } = {},
) {
  let store;
  const phone = {
    disk,
    clockError: 0,
    device: {
      openStorage: disk.open,
      claimStorage: async () => true,
      now: () => server.clock.now() + phone.clockError,
      uptime: () => server.clock.now(),
      newId: randomUUID,
      defaultServer: server.url,
      watchNetwork: () => () => {},
      watchForeground: () => () => {},
      files: { removeAssetsExcept: async () => {} },
      manualSync: true,
      hashCost: { N: 2, r: 1, p: 1, dkLen: 32 },
      ...overrides,
    },
    dispatch(action) {
      store.dispatch(followDate());
      return store.dispatch(action);
    },
    state: () => store.getState(),
    select(selector, ...args) {
      store.dispatch(followDate());
      return selector(store.getState(), ...args);
    },
    list: entity => phone.select(selectList(entity)),
    find: (entity, id) => phone.select(selectById(entity))[id],
    outbox: () => phone.select(selectOutbox),
    signIn: (email, password = PASSWORD) =>
      phone.dispatch(signIn({ email, password })),
    trySync: () => phone.dispatch(syncNow()),
    sync: async () =>
      assert.ok(await phone.trySync(), phone.state().sync.error),
    // As after the app was killed: only the disk remains.
    async restart() {
      store = createStore(phone.device);
      await store.dispatch(startApp());
      store.dispatch(stopApp());
    },
  };
  await phone.restart();
  return phone;
}

// A phone on which a rep, as test/support/company.js makes them, has signed in and synced.
export async function phoneOf(server, rep, options) {
  const phone = await startPhone(server, options);
  await phone.signIn(rep.user.email);
  await phone.sync();
  return phone;
}
