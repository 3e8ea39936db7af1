import { createSelector } from '@reduxjs/toolkit';

const DRAFT = 'call:';

// An edit has a draft of its own; a new call has one per outlet and date.
export const callDraftKey = ({ callId, date, outletId }) =>
  DRAFT + (callId ?? `${date}:${outletId}`);

// Each is {key, params, outletName, values}, where `params` open it again.
export const selectCallDrafts = createSelector(
  [state => state.records.drafts],
  drafts =>
    Object.keys(drafts)
      .filter(key => key.startsWith(DRAFT))
      .map(key => ({ key, ...drafts[key] })),
);
