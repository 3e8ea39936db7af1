// The service worker keeps the app for use offline. A new version waits until the user
// asks for it, since the running one still needs its own files.
const CHECK_EVERY_MS = 60 * 60_000;

const listeners = new Set();
let registration;
let outdated = false;
let updating = false;

export function watchUpdate(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const hasUpdate = () => outdated;

// The new version takes over only once the old one has no request to answer.
export const isUpdating = () => updating;

function noticeUpdate() {
  // The first install also passes through the waiting state, and is not an update.
  if (registration.waiting && registration.active) {
    outdated = true;
    listeners.forEach(listener => listener());
  }
}

// Browsers offer service workers only over HTTPS and on localhost.
export async function keepForOffline(script) {
  registration = await navigator.serviceWorker?.register(script);
  if (!registration) return;
  const follow = () =>
    registration.installing?.addEventListener('statechange', noticeUpdate);
  registration.addEventListener('updatefound', follow);
  follow();
  noticeUpdate();

  // By itself a browser looks only when a page loads, and an installed app may stay open for weeks.
  const check = () => document.hidden || registration.update().catch(() => {});
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
  setInterval(check, CHECK_EVERY_MS);
}

// Forms with unsaved changes object to this event. Safari on phones never sends it itself.
const mayUnload = () =>
  window.dispatchEvent(new Event('beforeunload', { cancelable: true }));

const takeOver = worker =>
  new Promise(resolve => {
    worker.addEventListener('statechange', resolve);
    worker.postMessage({ type: 'SKIP_WAITING' });
  });

// `finishWrites` resolves once storage has everything that was typed.
export async function applyUpdate(finishWrites) {
  if (!mayUnload()) {
    throw new Error('Save or discard your changes first, then update.');
  }
  updating = true;
  // Nothing waits if another tab has updated already.
  if (registration.waiting) await takeOver(registration.waiting);
  await finishWrites();
  window.location.reload();
}

// Safari erases the storage of a site that is not opened for a week, unless it has been added to
// the 'homeScreen' or, on a Mac, the 'dock'. Null once it has, and in other browsers.
export function installsTo() {
  if (navigator.standalone !== false) return null;
  return navigator.maxTouchPoints > 0 ? 'homeScreen' : 'dock';
}
