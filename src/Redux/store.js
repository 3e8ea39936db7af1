import {
  combineSlices,
  configureStore,
  createDynamicMiddleware,
  SHOULD_AUTOBATCH,
} from '@reduxjs/toolkit';
import downloads from './downloadsSlice.js';
import records from './recordsSlice.js';
import session from './sessionSlice.js';
import sync from './syncSlice.js';

// Controllers are thunks. Their third argument holds the device and what a session opens:
// `api`, and for a rep the `workspace` that stores records.
export function createStore(device) {
  const reducer = combineSlices({ session, sync, records, downloads });
  const dynamic = createDynamicMiddleware();
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { device } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(dynamic.middleware),
    // The default would hold each response back until the next frame.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });

  // Adds a lazily loaded slice, once. Subscribers are notified later, so it is safe during a render.
  function inject(slice, middleware) {
    if (slice.reducerPath in store.getState()) return;
    reducer.inject(slice);
    store.dispatch({ type: 'injected', meta: { [SHOULD_AUTOBATCH]: true } });
    dynamic.addMiddleware(...middleware);
  }

  return { ...store, inject };
}
