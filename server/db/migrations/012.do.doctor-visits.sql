-- A month's visits, doctor by doctor, which spares the company's doctor reports a large hash table.
-- The month is a column, since under a policy no index is searched by a function's result.
alter table calls add month_start date generated always as (date_trunc('month', date::timestamp)) stored;
create index calls_on_doctors on calls (month_start, outlet_id, rep_id, date)
  where outlet_type = 'doctor' and outcome = 'met' and not deleted;
-- The doctors in the same order, so that the two are merged as they are read.
create index listings_of_doctors on listings (outlet_id)
  include (from_date, to_date, listed_from, listed_to, territory_id, name, speciality, visit_class) where type = 'doctor';
create index calls_on_trade on calls (date, rep_id, outlet_id) include (territory_id)
  where outlet_type <> 'doctor' and outcome = 'met' and not deleted;

create function seconds_shown(detail_views jsonb) returns int language plpgsql immutable strict parallel safe as $$
declare
  total int := 0;
begin
  for place in 0 .. jsonb_array_length(detail_views) - 1 loop
    total := total + (detail_views -> place -> 'seconds')::int;
  end loop;
  return total;
end $$;
