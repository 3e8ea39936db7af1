import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import { routesOf } from './routes';

const BASE = '/app';

// The address that a visitor opened before signing in. Once someone is in, there is none to return to.
let wanted = null;
let entered = false;

// The library remembers the path without its last slash, and would write that back to the address bar.
function stateOf(path, config) {
  const state = getStateFromPath(path, config);
  if (state) delete findFocusedRoute(state).path;
  return state;
}

export function linkingOf(role) {
  const screens = Object.fromEntries(
    routesOf(role).map(({ name, path }) => [name, path]),
  );
  const config = { path: BASE, screens: { Main: { screens } } };
  const initialState =
    wanted && role !== 'guest' ? stateOf(wanted, config) : undefined;
  return {
    initialState,
    onReady() {
      if (role !== 'guest') {
        wanted = null;
        entered = true;
      }
    },
    linking: {
      prefixes: [],
      config,
      getStateFromPath(path, options) {
        const state = stateOf(path, options);
        if (!state && !entered && role === 'guest') {
          wanted = path;
        }
        return state;
      },
      // The service worker's scope ends in a slash, so the home address must too.
      getPathFromState: (state, options) =>
        getPathFromState(state, options).replace(/^\/app(?=$|\?)/, `${BASE}/`),
    },
  };
}
