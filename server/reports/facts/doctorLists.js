// The doctors on the lists in scope, at the period's end or, for a rep who left before it, when they left.
// Visits are due in the months from `due_from` to `due_to`.
import { fence, sql } from '../../db/sql.js';
import { roster, tenures } from '../people.js';

// Reps who had left or not yet joined have no doctor list, unless they made a call.
const workingReps = scope => sql`
  ${roster(scope, scope.ofReps)} union
  select id from users u where ${scope.ofReps(sql`id`)}
    and (select true from dcrs where rep_id = u.id and ${scope.inPeriod(sql`date`)} and call_count > 0 limit 1)`;

// Every holding in the period. Only those that are `kept` to the rep's last day give them a list.
const holdingsIn = scope => sql`
  select rep_id, territory_id, first_day, last_day, left_at, last_day < to_date as kept
  from (
    select rep_id, coalesce(first_day, ${scope.from}) as first_day, coalesce(last_day, ${scope.to}) as last_day, left_at
    from (${workingReps(scope)}) reps left join (${tenures(scope)}) tenures using (rep_id)
  ) reps join holdings using (rep_id)
  where from_date <= last_day and ${scope.from} < to_date and ${scope.inTerritory(sql`territory_id`)}`;

const isListedOn = (scope, date, isVersion = sql`${date} < l.to_date`) => sql`
  l.type = 'doctor' and l.from_date <= ${date} and ${isVersion}
  and l.listed_from <= ${date} and (l.listed_to is null or l.listed_to >= ${scope.from})`;

// The doctors of each row of `held`: (territory_id, first_day, last_day, left_at).
function listedIn(scope, held, columns) {
  const isVersion = sql`case when h.left_at is null then h.last_day < l.to_date
    else l.from_at <= h.left_at and (h.last_day < l.to_date or h.left_at < l.to_at) end`;
  const listedThere = sql`select * from listings l
    where l.territory_id = h.territory_id and ${isListedOn(scope, sql`h.last_day`, isVersion)}
      and (l.listed_to is null or l.listed_to >= h.first_day)`;
  return sql`
    select ${columns}, greatest(listed_from, first_day) as due_from, least(listed_to, last_day) as due_to
    from ${fence(held)} h, lateral ${fence(listedThere)} l`;
}

export const listedDoctorsPerRep = scope =>
  listedIn(
    scope,
    sql`select distinct * from (${holdingsIn(scope)}) h where kept`,
    sql`h.rep_id, l.*`,
  );

// Each doctor once, although one who was moved after their rep left is on two lists.
export function listedDoctors(scope) {
  if (scope.wholeCompany)
    return sql`select *, listed_from as due_from, coalesce(listed_to, 'infinity') as due_to from listings l
      where ${isListedOn(scope, scope.to)} and ${scope.inTerritory(sql`l.territory_id`)}`;
  const listedWhere = condition =>
    listedIn(scope, sql`select * from held where ${condition}`, sql`l.*`);
  return sql`
    with held as (
      select territory_id, min(first_day) as first_day, max(last_day) filter (where kept) as last_day,
        nullif(max(coalesce(left_at, 'infinity')) filter (where kept), 'infinity') as left_at
      from (${holdingsIn(scope)}) h group by territory_id having bool_or(kept)
    )
    ${listedWhere(sql`left_at is null`)}
    union all (
      select distinct on (outlet_id) * from (${listedWhere(sql`left_at is not null`)}) former
      where not exists ${fence(sql`select from listings l join held h using (territory_id)
        where l.outlet_id = former.outlet_id and h.left_at is null and ${isListedOn(scope, scope.to)}`)}
      order by outlet_id, from_at desc)`;
}
