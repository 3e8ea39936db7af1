// A statement must hold what the rep saw on submitting it, even if it is sent days later. So unsent work
// is numbered in rounds: each submission ends one, and a sync sends them in order.
import maxBy from 'lodash/maxBy.js';

// Later work may depend on these, so they always go first.
const FOUNDATIONS = ['outlets', 'dayTemplates', 'tourPlans', 'leaves'];

export const isSubmission = ({ entity, status }) =>
  entity === 'statements' && status === 'pending';

const roundAfter = entry => (entry.round ?? 0) + Number(isSubmission(entry));

// The round of work that is saved now.
export const currentRound = entries =>
  entries.length ? roundAfter(maxBy(entries, roundAfter)) : 0;

const keyOf = ({ entity, id, data }) =>
  entity === 'dcrs' || entity === 'calls' ? data.date : `${entity} ${id}`;

// Gives entry → the round that it is sent in. A day and its calls go together, in the last of theirs.
export function roundsIn(entries) {
  const rounds = new Map();
  for (const entry of entries) {
    if (entry.round && !FOUNDATIONS.includes(entry.entity)) {
      const key = keyOf(entry);
      rounds.set(key, Math.max(entry.round, rounds.get(key) ?? 0));
    }
  }
  return entry => rounds.get(keyOf(entry)) ?? 0;
}
