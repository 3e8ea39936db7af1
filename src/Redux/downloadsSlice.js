// The detailing assets that the device has looked for, by id: {uri} once stored, {progress} while
// downloading, and otherwise nothing or the last {error}.
import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice.js';
import { recordsLoaded } from './recordsSlice.js';

const slice = createSlice({
  name: 'downloads',
  initialState: {},
  reducers: {
    downloadChanged: (state, { payload: { id, ...download } }) => {
      state[id] = download;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, () => ({})).addCase(recordsLoaded, () => ({})),
});

export const { downloadChanged } = slice.actions;
export const selectDownloads = state => state.downloads;
export default slice.reducer;
