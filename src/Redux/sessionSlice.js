import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // starting, signedOut, signedIn, or blocked by `problem`.
  status: 'starting',
  problem: null,
  user: null,
  server: null,
  lastEmail: '',
  // Why the last user was signed out, and {count, handedOver} of the unsent work that they left.
  revoked: null,
  unsent: null,
  expired: false,
  // For managers and admins: the settings, people, territories and products that they may see.
  directory: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    blocked: (state, { payload: problem }) => ({
      ...initialState,
      status: 'blocked',
      problem,
    }),
    signedOut: (state, { payload }) => ({
      ...initialState,
      status: 'signedOut',
      ...payload,
    }),
    signedIn: (state, { payload }) => ({
      ...initialState,
      status: 'signedIn',
      ...payload,
    }),
    sessionChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { blocked, signedOut, signedIn, sessionChanged } = slice.actions;
export default slice.reducer;
