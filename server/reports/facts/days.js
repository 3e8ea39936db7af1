import { sql } from '../../db/sql.js';

// A row for each rep and day with calls. An outlet met twice in a day counts once.
// Both halves are index-only scans of calls_by_day.
export const callDays = scope => sql`
  select date, rep_id, coalesce(doctor_calls, 0) as doctor_calls, chemist_calls,
    visits - doctor_calls - chemist_calls as stockist_calls, not_met, deviations, order_value
  from (
    select date, rep_id, count(*)::int as visits, count(*) filter (where outlet_type = 'doctor')::int as doctor_calls,
      count(*) filter (where outlet_type = 'chemist')::int as chemist_calls
    from (select distinct date, rep_id, outlet_id, outlet_type from calls c where outcome = 'met' and ${scope.calls}) met
    group by date, rep_id
  ) visits full join (
    select date, rep_id, count(*) filter (where outcome <> 'met')::int as not_met,
      count(*) filter (where deviation)::int as deviations, sum(order_value) as order_value
    from calls c where (outcome <> 'met' or deviation or order_value <> 0) and ${scope.calls} group by date, rep_id
  ) rest using (date, rep_id)`;

// The period's approved leave, a row for each rep and day.
export const leaveDays = scope => sql`
  select distinct rep_id,
    ${scope.from}::date + generate_series(
      greatest(from_date, ${scope.from}) - ${scope.from}::date, least(to_date, ${scope.to}) - ${scope.from}::date) as date
  from leaves
  where state = 'approved' and not deleted and from_date <= ${scope.to} and to_date >= ${scope.from}
    and ${scope.ofReps(sql`rep_id`)}`;

// The period's one-day revisions that count: approved, or yet to be decided.
export const revisedDays = scope => sql`
  select rep_id, date, work_type as revised_as, half, state as decision from day_revisions
  where state <> 'rejected' and not deleted and ${scope.inPeriod(sql`date`)} and ${scope.ofReps(sql`rep_id`)}`;

// Of a day joined to revisedDays: what it counts for if it has calls, and what has replaced its plan.
export const FIELD_SHARE = sql`case when revised_as is null then 1 else 0.5 end`;
export const REVISED_PLAN = sql`case when decision = 'approved' and not half then revised_as end`;
