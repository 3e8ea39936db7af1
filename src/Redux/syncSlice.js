import { createSlice } from '@reduxjs/toolkit';
import { recordsChanged, recordsLoaded } from './recordsSlice.js';
import { signedOut } from './sessionSlice.js';

const initialState = {
  online: true,
  wifi: false,
  running: false,
  error: null,
  // The company's date. Screens follow it across midnight.
  today: null,
  // The device's clock may have been changed since it was last right.
  dateInDoubt: false,
  // These are stored with the records.
  cursor: null,
  lastSyncAt: null,
  serverTime: null,
  // {offset, wall, uptime}; see domain/dates/clock.js.
  clock: null,
};

const cleared = ({ online, wifi, today }) => ({
  ...initialState,
  online,
  wifi,
  today,
});

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, cleared)
      .addCase(recordsLoaded, (state, { payload }) => ({
        ...cleared(state),
        ...payload.progress,
      }))
      .addCase(recordsChanged, (state, { payload }) => {
        Object.assign(state, payload.progress);
      }),
});

export const { syncChanged } = slice.actions;
export default slice.reducer;
