import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { roundsIn } from '../../Redux/rounds.js';

// Each kind may depend on those before it. A day's calls travel with their day.
const STAGES = {
  outlets: 0,
  dayTemplates: 1,
  tourPlans: 1,
  leaves: 1,
  calls: 2,
  dcrs: 2,
  unlockRequests: 3,
  expenses: 3,
  sales: 3,
  statements: 4,
};
export const PUSHED_ENTITIES = Object.keys(STAGES);

// Small enough to finish within the deadline on a weak signal.
const BATCH_BYTES = 100_000;
// Only a day larger than this is split, to stay within the server's limits.
const DAY_BYTES = 300_000;

const groupOf = ({ entity, id, data }) =>
  `${STAGES[entity]} ${STAGES[entity] === STAGES.dcrs ? data.date : id}`;

export function recordToSend({ entity, data, fields, baseRev, resent }) {
  if (entity === 'dcrs' && data.state !== 'closed')
    return { ...pick(data, ['id', 'date', ...fields]), state: 'open' };
  // An edit of an outlet must not undo an admin's correction of another field.
  const content = entity === 'outlets' ? pick(data, fields) : data;
  return { ...content, baseRev, resent };
}

function roundIntoBatches(entries) {
  const groups = groupBy(
    sortBy(entries, groupOf, entry => entry.entity === 'dcrs'),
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
