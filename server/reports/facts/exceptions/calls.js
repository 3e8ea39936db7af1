// The checks on a day's calls. Each gives at most one row for a rep and day: rep_id, date and `detail`, in words.
import { sql } from '../../../db/sql.js';
import { limitOf } from '../../../exceptions/limits.js';
import { managerOn } from '../../people.js';
import { counted, namesOf } from './words.js';

const minutes = name => sql`make_interval(mins => ${limitOf(name)})`;
const clock = ({ timeZone }, instant) =>
  sql`to_char(${instant} at time zone ${timeZone}, 'HH24:MI')`;

// The chosen reps' calls in the period, and in as many days before it as a check looks back.
const callsSince = (scope, daysBefore = sql`0`) => sql`
  calls where not deleted and date between ${scope.from}::date - ${daysBefore} and ${scope.to}
    and ${scope.ofReps(sql`rep_id`)}`;

const ENTERED_AT = sql`coalesce(first_recorded_at, recorded_at)`;

// The day's longest run of calls that were entered together, some time after they were made.
export const batchEntry = scope => sql`
  select rep_id, date, format('%s calls timed %s to %s were entered in %s, at %s%s',
    calls, ${clock(scope, sql`first_time`)}, ${clock(scope, sql`last_time`)},
    case when seconds < 120 then ${counted(sql`greatest(seconds, 1)`, 'second')}
      else ${counted(sql`round(seconds / 60)`, 'minute')} end,
    ${clock(scope, sql`entered_at`)},
    ' on ' || to_char(nullif((entered_at at time zone ${scope.timeZone})::date, date), 'FMDD Mon')) as detail
  from (
    select distinct on (rep_id, date) * from (
      select rep_id, date, entered_at, count(*) over run as calls,
        min(time) over run as first_time, max(time) over run as last_time,
        round(extract(epoch from last_value(entered_at) over run - entered_at)) as seconds
      from (
        select rep_id, date, time, ${ENTERED_AT} as entered_at
        from ${callsSince(scope)} and ${ENTERED_AT} - time > ${minutes('batchMinutes')}
      ) entered_later
      window run as (partition by rep_id, date order by entered_at
        range between current row and ${minutes('batchMinutes')} following)
    ) runs
    where calls >= ${limitOf('batchCalls')} order by rep_id, date, calls desc, entered_at
  ) longest`;

// Finding a door shut takes no time, so only calls that were met count.
export const closeCalls = scope => sql`
  select rep_id, date, format('%s came less than %s after the one before, from %s',
    ${counted(sql`count(*)`, 'call')}, ${counted(limitOf('closeMinutes'), 'minute')},
    ${clock(scope, sql`min(time)`)}) as detail
  from (
    select rep_id, date, time, time - lag(time) over day as gap, outlet_id <> lag(outlet_id) over day as moved
    from ${callsSince(scope)} and outcome = 'met'
    window day as (partition by date, rep_id order by time, id)
  ) gaps
  where moved and gap < ${minutes('closeMinutes')}
  group by date, rep_id having count(*) >= ${limitOf('closeCalls')}`;

// The other call is looked for among all reps, not only the chosen ones.
export const managerClash = scope => sql`
  with joint as materialized (
    select rep_id, date, time, route_area_id, outlet_name, ${managerOn(sql`c.rep_id`, sql`c.date`)} as manager_id
    from calls c where joint_with_manager and not deleted and ${scope.inPeriod(sql`date`)}
  )
  select rep_id, date, format('Joint call on %s at %s, and %s has one in another area at %s',
    outlet_name, ${clock(scope, sql`time`)}, (select name from users where id = other_rep_id),
    ${clock(scope, sql`other_time`)}) as detail
  from (
    select distinct on (own.rep_id, own.date) own.*, other.rep_id as other_rep_id, other.time as other_time
    from joint own join joint other using (manager_id, date)
    where other.rep_id <> own.rep_id and other.route_area_id <> own.route_area_id
      and greatest(own.time - other.time, other.time - own.time) < ${minutes('clashMinutes')}
    order by own.rep_id, own.date, own.time, other.time, other.rep_id, own.outlet_name
  ) clashes`;

export function consecutiveDays(scope) {
  const daysBefore = sql`(${limitOf('consecutiveDays')} - 1)`;
  return sql`
    select rep_id, date,
      format('Met %s days in a row: %s', ${limitOf('consecutiveDays')}, ${namesOf(sql`name`)}) as detail
    from (
      select *, date - lag(date, ${daysBefore}) over (partition by outlet_id, rep_id order by date) as span
      from (
        select distinct outlet_id, rep_id, date
        from ${callsSince(scope, daysBefore)} and outlet_type = 'doctor' and outcome = 'met'
      ) visits
    ) v, lateral (
      select min(outlet_name) as name from calls c
      where (c.rep_id, c.date, c.outlet_id) = (v.rep_id, v.date, v.outlet_id) and not deleted
    ) doctor
    where span = ${daysBefore} group by rep_id, date`;
}

export const identicalDay = scope => sql`
  select rep_id, date,
    format('The same %s outlets as on %s', cardinality(outlets), to_char(earlier, 'FMDD Mon')) as detail
  from (
    select *, lag(date) over (partition by rep_id, outlets order by date) as earlier
    from (
      select rep_id, date, array_agg(distinct outlet_id order by outlet_id) as outlets
      from ${callsSince(scope, limitOf('identicalDays'))} group by date, rep_id
    ) days
    where cardinality(outlets) >= ${limitOf('identicalCalls')}
  ) repeats
  where date - earlier <= ${limitOf('identicalDays')}`;
