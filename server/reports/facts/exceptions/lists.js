// The checks on what reps changed on their own lists, which lowers what is asked of them.
import { normsFor } from '../../../../domain/outlets/outlets.js';
import { sql } from '../../../db/sql.js';
import { namesOf } from './words.js';

const changesOf = (scope, kind) =>
  sql`list_changes where kind = ${kind} and ${scope.inPeriod(sql`date`)} and ${scope.ofReps(sql`rep_id`)}`;

// An outlet's own visits a month, or else its class's in the month of the change.
function visitsDue({ months, norms }, ownVisits, visitClass) {
  const byMonth = Object.fromEntries(
    months.map(month => [month, normsFor(norms, month)]),
  );
  return sql`coalesce(${ownVisits},
    (${byMonth}::jsonb -> to_char(date, 'YYYY-MM') ->> coalesce('class' || ${visitClass}, 'unclassed'))::int)`;
}

// Having no class ranks with class C.
const IS_LOWER_CLASS = sql`coalesce(new_class, 'C') > coalesce(old_class, 'C')`;
const DOWNGRADE = sql`format('%s (%s)', outlet_name,
  case when ${IS_LOWER_CLASS} then format('class %s to %s', old_class, coalesce(new_class, 'none'))
    else format('%s to %s visits a month', old_due, new_due) end)`;

export const downgrade = scope => sql`
  select rep_id, date, ${namesOf(DOWNGRADE)} as detail
  from (
    select *, ${visitsDue(scope, sql`old_visits`, sql`old_class`)} as old_due,
      ${visitsDue(scope, sql`new_visits`, sql`new_class`)} as new_due
    from ${changesOf(scope, 'visits')}
  ) changes
  where ${IS_LOWER_CLASS} or new_due < old_due group by rep_id, date`;

export const retirement = scope => sql`
  select rep_id, date, ${namesOf(sql`concat(outlet_name, ' (' || reason || ')')`)} as detail
  from ${changesOf(scope, 'retirement')} group by rep_id, date`;
