import { LINE_PRODUCT, LINE_QTY, linesOf } from '../facts/lines.js';
import { count, formula, only } from '../measures.js';

const MONTH_START = `date_trunc('month', :from::date::timestamp)::date`;
const TALLIED_TO = `date_trunc('month', (:to::date + 1)::timestamp)::date`;

const hasStock = scope => !scope.uses('outlet', 'call');
const givenIn = (scope, first, last) =>
  linesOf(
    'samples',
    `not c.deleted and c.date between ${first} and ${last} and ${scope.ofHolders('c.rep_id')}`,
  );

// Whole months come from their tally, so that only the calls of a month begun or cut short are read.
function stockFacts(scope) {
  const ofReps = scope.ofHolders('rep_id');
  return `
    select rep_id, product_id, case when date < :from then qty else 0 end as opening,
      case when date < :from then 0 else qty end as dispatched, 0 as given
    from dispatches where not deleted and date <= :to and ${ofReps}
    union all
    select rep_id, product_id, case when month_start < ${MONTH_START} then -qty::int else 0 end, 0,
      case when month_start < ${MONTH_START} then 0 else qty::int end
    from samples_given where month_start < ${TALLIED_TO} and ${ofReps}
    union all
    select rep_id, ${LINE_PRODUCT}, -${LINE_QTY}, 0, -${LINE_QTY}
    from (${givenIn(scope, MONTH_START, ':from::date - 1')}) before_period
    union all
    select rep_id, ${LINE_PRODUCT}, 0, 0, ${LINE_QTY} from (${givenIn(scope, TALLIED_TO, ':to')}) after_tally`;
}

export default {
  name: 'sample-dispatch',
  title: 'Sample dispatch',
  section: 'Operations',
  summary: 'Samples sent to reps, given to doctors and still in hand',
  definition:
    'Dispatched and given are for the period. The balance is all that was dispatched minus all that was given, from the beginning to the period’s end.',
  whenEmpty:
    'Samples appear here when an admin enters a dispatch or a rep gives some on a call.',
  groupings: ['repProduct', 'product', 'rep', 'team', 'outlet', 'call'],
  drill: ['repProduct', 'outlet', 'call'],
  facts: scope =>
    hasStock(scope)
      ? stockFacts(scope)
      : `select *, ${LINE_PRODUCT} as product_id, ${LINE_QTY} as given from (${givenIn(scope, ':from', ':to')}) lines`,
  having: scope =>
    hasStock(scope)
      ? 'sum(opening) <> 0 or sum(dispatched) <> 0 or sum(given) <> 0'
      : 'true',
  measures: [
    only(
      hasStock,
      count('opening', 'Opening'),
      count('dispatched', 'Dispatched'),
    ),
    count('given', 'Given'),
    only(hasStock, {
      ...formula(
        'number',
        'balance',
        'Balance',
        [],
        'opening + dispatched - given',
      ),
      warnsBelowZero: true,
    }),
  ],
  rankedBy: 'given',
  headline: ['opening', 'dispatched', 'given', 'balance'],
  chart: () => ({ value: 'given' }),
};
