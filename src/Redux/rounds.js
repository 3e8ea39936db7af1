// A statement must hold what the rep saw on submitting it, even if it is sent days later. So unsent work
// is numbered in rounds: each submission ends one, and a sync sends them in order.
import maxBy from 'lodash/maxBy.js';
import { STAGES } from '../../domain/records/describe.js';
import { RECORDS } from '../../domain/records/index.js';

export const isSubmission = ({ entity, status }) =>
  RECORDS[entity].submitsMonth && status === 'pending';

const roundAfter = entry => (entry.round ?? 0) + Number(isSubmission(entry));

// The round of work that is saved now.
export const currentRound = entries =>
  entries.length ? roundAfter(maxBy(entries, roundAfter)) : 0;

// The key of the entries that are sent together: a day's, or a single record. Keys sort by stage.
export function groupOf({ entity, id, data }) {
  const { stage } = RECORDS[entity];
  return `${stage} ${stage === STAGES.days ? data.date : id}`;
}

// Gives entry → the round that it is sent in. A day and its calls go together, in the last of theirs.
export function roundsIn(entries) {
  const rounds = new Map();
  for (const entry of entries) {
    // Any later work may depend on the stages before days, so those go in the first round.
    if (entry.round && RECORDS[entry.entity].stage >= STAGES.days) {
      const key = groupOf(entry);
      rounds.set(key, Math.max(entry.round, rounds.get(key) ?? 0));
    }
  }
  return entry => rounds.get(groupOf(entry)) ?? 0;
}
