import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { RECORDS } from '../../../domain/records/index.js';
import { groupOf, roundsIn } from '../../Redux/rounds.js';

// Small enough to finish within the deadline on a weak signal.
const BATCH_BYTES = 100_000;
// Only a day larger than this is split, to stay within the server's limits.
const DAY_BYTES = 300_000;

export const recordToSend = ({ entity, data, fields, baseRev, resent }) => ({
  ...RECORDS[entity].toSend(data, fields),
  baseRev,
  resent,
});

function roundIntoBatches(entries) {
  // If a day is split, its close must not arrive before its calls.
  const groups = groupBy(
    sortBy(entries, groupOf, entry => !RECORDS[entry.entity].partOf),
    groupOf,
  );
  const batches = [];
  let bytes = Infinity;
  for (const group of Object.values(groups)) {
    group.forEach((entry, index) => {
      if (bytes > (index ? DAY_BYTES : BATCH_BYTES)) {
        batches.push([]);
        bytes = 0;
      }
      batches[batches.length - 1].push(entry);
      // The floor keeps a batch of tiny records under the storage's limit on keys per write.
      bytes += Math.max(JSON.stringify(entry.data).length, 500);
    });
  }
  return batches;
}

// Whole-number keys come out in ascending order.
export const intoBatches = entries =>
  Object.values(groupBy(entries, roundsIn(entries))).flatMap(roundIntoBatches);
