import { useEffect } from 'react';
import { isUpdating } from '../Core/installation';
import { loadScreen } from './LazyScreen';
import { routesOf } from './routes';

const PAUSE_MS = 40;
const AFTER_FIRST_SCREEN_MS = 600;

// A screen that fails here is loaded again, and reports why, when it is opened.
const preload = routes => Promise.allSettled(routes.map(loadScreen));

// Called while storage is still being read, before anyone knows whose app this is.
export const preloadRepHome = () => preload(routesOf('rep').slice(0, 1));

// One screen at a time with a pause between, so that a tap is never kept waiting.
export default function usePreload(role) {
  useEffect(() => {
    const waiting = routesOf(role);
    let timer;
    const next = async () => {
      if (isUpdating()) return;
      await preload(waiting.splice(0, 1));
      if (waiting.length > 0) {
        timer = setTimeout(next, PAUSE_MS);
      }
    };
    timer = setTimeout(next, AFTER_FIRST_SCREEN_MS);
    return () => {
      waiting.length = 0;
      clearTimeout(timer);
    };
  }, [role]);
}
