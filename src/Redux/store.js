import { configureStore } from '@reduxjs/toolkit';
import downloads from './downloadsSlice.js';
import records from './recordsSlice.js';
import session from './sessionSlice.js';
import sync from './syncSlice.js';

// Controllers are thunks. Their third argument holds the device and what a session opens:
// `api`, and for a rep the `workspace` that stores records.
export const createStore = device =>
  configureStore({
    reducer: { session, sync, records, downloads },
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { device } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
