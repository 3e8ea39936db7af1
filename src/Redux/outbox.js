// How unsent work lies over the server's copy of a record.
import pick from 'lodash/pick.js';

// A refused close or submission leaves its day or month open, and waits for the rep to do it again.
export const awaitsRep = ({ entity, data, status }) =>
  status === 'conflict' ||
  (status === 'error' &&
    (entity === 'statements' ||
      (entity === 'dcrs' && data.state === 'closed')));

// The record as the rep should see it, or undefined. In a conflict the server's copy wins.
export function withUnsent(row, entry) {
  if (!entry || entry.status === 'conflict') return row;
  const { data, fields, status, message } = entry;
  const marks = { syncState: status, syncMessage: message };
  if (!awaitsRep(entry))
    return { ...data, ...row, ...pick(data, fields), ...marks };
  const undone =
    entry.entity === 'dcrs'
      ? { state: 'open', closedAt: null }
      : { state: 'draft' };
  return { ...data, ...undone, ...row, ...marks };
}

export const entriesOf = outbox => Object.values(outbox).flatMap(Object.values);
