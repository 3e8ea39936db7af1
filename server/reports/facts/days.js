// A row for each rep and day with calls. An outlet met twice in a day counts once.
export const callDays = scope => `
  select rep_id, date,
    count(*) filter (where met and outlet_type = 'doctor') as doctor_calls,
    count(*) filter (where met and outlet_type = 'chemist') as chemist_calls,
    count(*) filter (where met and outlet_type in ('stockist', 'superStockist')) as stockist_calls,
    sum(not_met)::int as not_met, sum(deviations)::int as deviations, sum(order_value) as order_value
  from (
    select rep_id, date, outlet_type, bool_or(outcome = 'met') as met,
      count(*) filter (where outcome <> 'met')::int as not_met,
      count(*) filter (where deviation)::int as deviations,
      sum(order_value) filter (where order_value <> 0) as order_value
    from calls c where ${scope.calls}
    group by rep_id, date, outlet_id, outlet_type
  ) visits
  group by rep_id, date`;

// The period's approved leave, a row for each rep and day.
export const leaveDays = scope => `
  select distinct rep_id,
    :from::date + generate_series(greatest(from_date, :from) - :from, least(to_date, :to) - :from) as date
  from leaves
  where state = 'approved' and not deleted and from_date <= :to and to_date >= :from
    and ${scope.ofHolders('rep_id')}`;
