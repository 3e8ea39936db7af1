-- An outlet's calls are looked up for one id at a time, since a match on a list of ids can miss the index.
create function calls_on(ids uuid[]) returns setof calls language sql stable as $$
  select c.* from unnest(ids) known_as, lateral (select * from calls where outlet_id = known_as and not deleted offset 0) c
$$;

create or replace function outlet_visits(outlet uuid) returns table (visits json)
language plpgsql stable set role = crm_system as $$
begin
  return query
  select (select coalesce(json_agg(visit_summary(c) order by c.time desc), '[]') from calls_on(o.id || o.merged_ids) c)
  from outlets o
  where o.id = outlet and (app_setting('app.role') = 'admin' or o.territory_id = any (my_territories()));
end $$;

create or replace function outlet_recalls(ids uuid[], held_from date)
returns table (id uuid, calls json, more_visits int, more_orders int)
language plpgsql stable set role = crm_system as $$
declare
  me uuid := my_id();
  mine uuid[] := my_territories();
  this_month date := date_trunc('month', app_today()::timestamp);
begin
  return query
  select o.id, lacking.* from outlets o, lateral (
    select json_agg((select visit_summary(c) from calls c where c.id = v.id) order by time desc) filter (where needed),
      count(*) filter (where not needed)::int, count(*) filter (where ordered and not needed)::int
    from (
      select c.id, c.rep_id, c.date, c.time, orders <> '[]' as ordered,
        c.date >= this_month or row_number() over newer <= 3
          or (outcome = 'met' and count(*) filter (where outcome = 'met') over newer = 1)
          or (orders <> '[]' and count(*) filter (where orders <> '[]') over newer = 1) as needed
      from calls_on(o.id || o.merged_ids) c
      window newer as (order by c.time desc rows unbounded preceding)
    ) v
    where v.rep_id <> me or v.date < held_from
  ) lacking
  where o.id = any (ids) and o.territory_id = any (mine);
end $$;

create or replace function outlet_meetings(ids uuid[], since date) returns table (id uuid, meetings json)
language plpgsql stable set role = crm_system as $$
begin
  return query
  select o.id, (
    select coalesce(json_agg(m.date order by m.date desc), '[]')
    from (
      select recent.date from unnest(o.id || o.merged_ids) known (id), lateral (
        select c.date, c.outcome from calls c
        where c.outlet_id = known.id and c.time >= since - 1 and not c.deleted offset 0) recent
      where recent.date >= since and recent.outcome = 'met'
      union all (
        select last.date from unnest(o.id || o.merged_ids) known (id), lateral (
          select c.date from calls c
          where c.outlet_id = known.id and c.time < since + 2 and c.date < since and c.outcome = 'met' and not c.deleted
          order by c.time desc limit 1) last
        order by last.date desc limit 1)
    ) m)
  from outlets o
  where o.id = any (ids) and (app_setting('app.role') = 'admin' or o.territory_id = any (my_territories()));
end $$;
