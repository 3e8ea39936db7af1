import { useEffect, useId, useSyncExternalStore } from 'react';

// The app and each open sheet have a host for toasts and questions. The returned hook is true in the topmost.
export default function createTopmost() {
  let hosts = [];
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function update(next) {
    hosts = next;
    listeners.forEach(listener => listener());
  }

  return function useIsTopmost() {
    const id = useId();
    useEffect(() => {
      update([...hosts, id]);
      return () => update(hosts.filter(other => other !== id));
    }, [id]);
    return useSyncExternalStore(subscribe, () => hosts.at(-1) === id);
  };
}
