// Who counts as a rep, and on which days.
import { sql } from '../db/sql.js';
import { WAS_REP } from '../users/postings.js';

export const ACTIVE_REPS = sql`select id as rep_id, joined_on from users where role = 'rep' and active`;

// The reps who get a row even with nothing to show: those who were one on any day of the period.
// `holders` is one of the scope's conditions on a rep.
export function roster(scope, holders = scope.ofHolders) {
  const isRep = scope.filters.repId
    ? WAS_REP
    : sql`id in (select rep_id from rep_spells where from_date <= ${scope.to} and ${scope.from} < to_date)`;
  return sql`select id as rep_id from users where ${isRep} and ${holders(sql`id`)}`;
}

// Each rep's first and last day in the period. `left_at` is when it was recorded that they left or were promoted.
export const tenures = ({ from, to }) => sql`
  select rep_id, greatest(min(from_date), ${from}) as first_day,
    least(max(to_date) filter (where from_date <= ${to}) - 1, ${to}) as last_day,
    case when bool_and(from_date > ${to} or to_date <= ${to}) or max(to_date) - 1 = ${to}
      then max(ended_at) filter (where from_date <= ${to}) end as left_at
  from rep_spells where from_date - 1 <= ${to} and ${from} < to_date
  group by rep_id having min(from_date) <= ${to}`;

export const managerOn = (repId, date) => sql`(
  select manager_id from postings where user_id = ${repId} and from_date <= ${date} and ${date} < to_date)`;
