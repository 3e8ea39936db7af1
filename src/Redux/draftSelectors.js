import { createSelector } from '@reduxjs/toolkit';
import calls from '../../domain/records/calls.js';

const DRAFT = calls.draftPrefix;
const REPRICING = 'repriced:';

const selectByPrefix = prefix =>
  createSelector([state => state.records.drafts], drafts =>
    Object.keys(drafts)
      .filter(key => key.startsWith(prefix))
      .map(key => ({ key, ...drafts[key] })),
  );

// An edit has a draft of its own; a new call has one per outlet and date.
export const callDraftKey = ({ callId, date, outletId }) =>
  DRAFT + (callId ?? `${date}:${outletId}`);

// Each is {key, params, outletName, values}, where `params` open it again.
export const selectCallDrafts = selectByPrefix(DRAFT);

export const repricingKey = callId => REPRICING + callId;

// Orders that the server priced otherwise than the phone had: {key, callId, outletName, date, was, now, lines}.
export const selectRepricings = selectByPrefix(REPRICING);
