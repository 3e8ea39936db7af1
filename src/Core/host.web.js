import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const LOCK = 'pharma-crm-storage';

// A reloaded page can start before the old one has let go of the lock.
const RELOAD_GRACE_MS = 1500;

export const defaultServer = window.location.origin;

// AsyncStorage keeps one connection for each name, even a closed one. A boxed
// string is a new name to it, and the same name to the browser.
export const connectStorage = name => createAsyncStorage(Object(name));

let claim = null;

// Browsers offer locks and lasting storage only over HTTPS and on localhost.
export function claimStorage() {
  if (!window.isSecureContext) {
    return Promise.resolve(true);
  }
  claim ??= new Promise(resolve => {
    const holdUntilClosed = () => new Promise(() => resolve(true));
    const signal = AbortSignal.timeout(RELOAD_GRACE_MS);
    navigator.locks.request(LOCK, { signal }, holdUntilClosed).catch(() => {
      claim = null;
      resolve(false);
    });
  });
  return claim;
}

// Not awaited: Firefox asks the user, and a refusal changes nothing for us.
export function keepStorage() {
  navigator.storage?.persist().catch(() => {});
}
