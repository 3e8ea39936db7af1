import { sql } from '../../db/sql.js';
import { LINE_PRODUCT, LINE_QTY, linesOf } from '../facts/lines.js';
import { count, formula, only } from '../measures.js';

const hasStock = scope =>
  !scope.filters.territoryId && !scope.uses('outlet', 'call');
const givenIn = (scope, first, last) =>
  linesOf(
    'samples',
    sql`not c.deleted and c.date between ${first} and ${last} and ${scope.ofReps(sql`c.rep_id`)}
      and ${scope.inTerritory(sql`c.territory_id`)}`,
  );

// Whole months come from the monthly tally `samples_given`. Calls are read only for the part months at
// the period's two ends.
function stockFacts(scope) {
  const firstMonthStart = sql`date_trunc('month', ${scope.from}::date::timestamp)::date`;
  const talliedUntil = sql`date_trunc('month', (${scope.to}::date + 1)::timestamp)::date`;
  const ofReps = scope.ofReps(sql`rep_id`);
  const moved = kind =>
    sql`case when date >= ${scope.from} and kind = ${kind} then qty else 0 end`;
  return sql`
    select rep_id, product_id, case when date < ${scope.from} then qty else 0 end as opening,
      ${moved('dispatch')} as dispatched, -${moved('return')} as returned, -${moved('handover')} as handed_over, 0 as given
    from dispatches where not deleted and date <= ${scope.to} and ${ofReps}
    union all
    select rep_id, product_id, case when month_start < ${firstMonthStart} then -qty::int else 0 end, 0, 0, 0,
      case when month_start < ${firstMonthStart} then 0 else qty::int end
    from samples_given where month_start < ${talliedUntil} and ${ofReps}
    union all
    select rep_id, ${LINE_PRODUCT}, -${LINE_QTY}, 0, 0, 0, -${LINE_QTY}
    from (${givenIn(scope, firstMonthStart, sql`${scope.from}::date - 1`)}) before_period
    union all
    select rep_id, ${LINE_PRODUCT}, 0, 0, 0, 0, ${LINE_QTY} from (${givenIn(scope, talliedUntil, scope.to)}) after_tally`;
}

export default {
  name: 'sample-dispatch',
  title: 'Sample dispatch',
  section: 'Operations',
  summary: 'Samples sent to reps, given to doctors and still in hand',
  definition:
    'Dispatched and given are for the period. The balance is all that was dispatched minus all that was given, returned or handed over, from the beginning to the period’s end. Stock that a rep took over is a negative handover.',
  whenEmpty:
    'Samples appear here when an admin enters a dispatch or a rep gives some on a call.',
  territoryNote:
    'These are the samples given in this territory. Stock belongs to a rep and has no territory, so it is left out.',
  groupings: ['repProduct', 'product', 'rep', 'team', 'outlet', 'call'],
  drill: ['repProduct', 'outlet', 'call'],
  facts: scope =>
    hasStock(scope)
      ? stockFacts(scope)
      : sql`select *, ${LINE_PRODUCT} as product_id, ${LINE_QTY} as given from (${givenIn(scope, scope.from, scope.to)}) lines`,
  having: scope =>
    hasStock(scope)
      ? sql`sum(opening) <> 0 or sum(dispatched) <> 0 or sum(given) <> 0 or sum(returned) <> 0 or sum(handed_over) <> 0`
      : sql`true`,
  measures: [
    only(
      hasStock,
      count('opening', 'Opening'),
      count('dispatched', 'Dispatched'),
    ),
    count('given', 'Given'),
    only(
      hasStock,
      count('returned', 'Returned'),
      count('handedOver', 'Handed over'),
    ),
    only(hasStock, {
      ...formula(
        'number',
        'balance',
        'Balance',
        ['opening', 'dispatched', 'given', 'returned', 'handed_over'],
        sql`opening + dispatched - given - returned - handed_over`,
      ),
      warnsBelowZero: true,
    }),
  ],
  rankedBy: 'given',
  headline: ['opening', 'dispatched', 'given', 'balance'],
  chart: () => ({ value: 'given' }),
};
