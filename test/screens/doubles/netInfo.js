const listeners = new Set();
let state = { type: 'wifi', isConnected: true };
let probes = true;

export function setConnection(type) {
  state = { type, isConnected: type === 'unknown' ? null : type !== 'none' };
  listeners.forEach(listener => listener(state));
}

export default {
  // The real one drops its listeners when it is configured.
  configure({ reachabilityShouldRun = () => true }) {
    probes = reachabilityShouldRun();
    listeners.clear();
  },
  addEventListener(listener) {
    if (probes) {
      throw new Error('NetInfo would now start polling a Google address');
    }
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
