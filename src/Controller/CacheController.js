import { isAnyOf } from '@reduxjs/toolkit';
import { serverApi } from '../API/endpoints.js';
import { blocked, signedIn, signedOut } from '../Redux/sessionSlice.js';

const changesUser = isAnyOf(signedIn, signedOut, blocked);

const resetOnUserChange = store => next => action => {
  const result = next(action);
  if (changesUser(action)) store.dispatch(serverApi.util.resetApiState());
  return result;
};

// RTK Query joins the store at its first use, which keeps it out of a rep's first load.
export const attachCache = store =>
  store.inject(serverApi, [resetOnUserChange, serverApi.middleware]);
