// Merges unsent work over the server's copy of a record.
import pick from 'lodash/pick.js';
import { RECORDS } from '../../domain/records/index.js';

const undoOf = ({ entity, data }) => RECORDS[entity].undoIfRefused?.(data);

// A refused close or submission leaves its day or month open, and waits for the rep to do it again.
export const awaitsRep = entry =>
  entry.status === 'conflict' ||
  (entry.status === 'error' && Boolean(undoOf(entry)));

// The record as the rep should see it, or undefined. In a conflict the server's copy wins.
export function withUnsent(row, entry) {
  if (!entry || entry.status === 'conflict') return row;
  const { data, fields, status, message } = entry;
  const marks = { syncState: status, syncMessage: message };
  if (!awaitsRep(entry))
    return { ...data, ...row, ...pick(data, fields), ...marks };
  return { ...data, ...undoOf(entry), ...row, ...marks };
}

export const entriesOf = outbox => Object.values(outbox).flatMap(Object.values);
