// A row for each rep and day with calls. An outlet met twice in a day counts once.
// Both groupings follow the index calls_by_day, which holds all that is read here.
export function callDays(scope) {
  const kinds = {
    doctor_calls: `outlet_type = 'doctor'`,
    chemist_calls: `outlet_type = 'chemist'`,
    stockist_calls: `outlet_type in ('stockist', 'superStockist')`,
  };
  const eachKind = write =>
    Object.entries(kinds).map(
      ([name, isKind]) => `${write(name, isKind)} as ${name}`,
    );
  return `
    select date, rep_id, not_met, deviations, order_value,
      ${eachKind(name => `made.${name} - coalesce(repeats.${name}, 0)`)}
    from (
      select date, rep_id, ${eachKind((_, isKind) => `count(*) filter (where ${isKind} and outcome = 'met')::int`)},
        count(*) filter (where outcome <> 'met')::int as not_met, count(*) filter (where deviation)::int as deviations,
        sum(order_value) filter (where order_value <> 0) as order_value
      from calls c where ${scope.calls} group by date, rep_id
    ) made left join (
      select date, rep_id, ${eachKind((_, isKind) => `sum(again) filter (where ${isKind})::int`)}
      from (
        select date, rep_id, outlet_type, count(*) - 1 as again
        from calls c where outcome = 'met' and ${scope.calls}
        group by date, rep_id, outlet_id, outlet_type having count(*) > 1
      ) outlets group by date, rep_id
    ) repeats using (date, rep_id)`;
}

// The period's approved leave, a row for each rep and day.
export const leaveDays = scope => `
  select distinct rep_id,
    :from::date + generate_series(greatest(from_date, :from) - :from, least(to_date, :to) - :from) as date
  from leaves
  where state = 'approved' and not deleted and from_date <= :to and to_date >= :from
    and ${scope.ofReps('rep_id')}`;
