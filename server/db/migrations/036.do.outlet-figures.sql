-- The territories that a stockist serves leave its row, which its own rep can read.
drop trigger limit_other_territories on outlets;
drop trigger share_stockist on outlets;
drop trigger reshare_stockist on outlets;
drop function limit_other_territories, record_stockist_territories;
alter table outlets drop other_territory_ids;

grant select, insert, update on stockist_territories to crm_admin;
create policy admin on stockist_territories to crm_admin using ((select my_id()) is not null);

-- Of the other territories that a stockist serves, those that the caller may see.
create function served_territories(outlet uuid) returns uuid[] language plpgsql stable set role = crm_system as $$
begin
  return (select array_agg(territory_id order by territory_id) from stockist_territories
    where outlet_id = outlet and ended_at is null
      and (app_setting('app.role') = 'admin' or territory_id = any (my_territories())));
end $$;

create function unshare_stockist() returns trigger language plpgsql set role = crm_system as $$
begin
  update stockist_territories set ended_at = app_now() where outlet_id = new.id and ended_at is null
    and (territory_id = new.territory_id or new.type not in ('stockist', 'superStockist'));
  return null;
end $$;
create trigger unshare_stockist after update on outlets
  for each row when ((new.type, new.territory_id) <> (old.type, old.territory_id)) execute function unshare_stockist();

-- The audits that name a doctor, and the sales that name a trade outlet, by anyone who worked the
-- caller's territories. They say nothing of other doctors, or of the other party to a sale.
-- No row for an outlet that the caller may not see.
create function outlet_figures(outlet uuid, since date, until date) returns table (audits json, sales json)
language plpgsql stable set role = crm_system as $$
declare
  is_admin boolean := app_setting('app.role') = 'admin';
  territory_ids uuid[] := my_territories();
  rep_ids uuid[] := my_reps();
  ids uuid[];
  is_doctor boolean;
begin
  select o.id || o.merged_ids, o.type = 'doctor' into ids, is_doctor from outlets o
  where o.id = outlet and (is_admin or o.territory_id = any (territory_ids));
  if ids is null then
    return;
  end if;
  return query select (
    select coalesce(json_agg(json_build_object(
      'id', c.id, 'repId', c.rep_id, 'date', c.date, 'time', iso(c.time), 'outletId', c.outlet_id,
      'outletName', c.outlet_name, 'outletType', c.outlet_type,
      'areaName', (select a.name from route_areas a where a.id = c.route_area_id), 'rcpa', named.lines,
      'recalled', not (is_admin or c.rep_id = any (rep_ids))) order by c.time desc), '[]')
    from (
      select distinct h.rep_id from holdings h
      where h.territory_id in (select l.territory_id from listings l where l.outlet_id = any (ids))
    ) holders,
      lateral (select * from calls where rep_id = holders.rep_id and date between since and until
        and rcpa <> '[]' and not deleted offset 0) c,
      lateral (select jsonb_agg(line) as lines from jsonb_array_elements(c.rcpa) line
        where (line ->> 'doctorId')::uuid = any (ids)) named
    where is_doctor and named.lines is not null
      and (is_admin or c.rep_id = any (rep_ids) or c.territory_id = any (territory_ids))
  ), (
    select coalesce(json_agg(json_build_object(
      'id', s.id, 'repId', s.rep_id, 'kind', s.kind, 'month', s.month, 'productId', s.product_id, 'qty', s.qty, 'value', s.value,
      'fromOutletId', case when s.from_outlet_id = any (ids) then s.from_outlet_id end,
      'toOutletId', case when s.to_outlet_id = any (ids) then s.to_outlet_id end) order by s.month desc, s.id), '[]')
    from counted_sales s
    where (s.from_outlet_id = any (ids) or s.to_outlet_id = any (ids)) and s.month >= to_char(since, 'YYYY-MM')
      and to_date(s.month, 'YYYY-MM') <= until
      and (is_admin or s.rep_id = any (rep_ids) or s.territory_id = any (territory_ids))
  );
end $$;

-- The day after the last on which another rep held one of the caller's territories.
create function others_held_until(territory uuid) returns date language plpgsql stable set role = crm_system as $$
begin
  return (select max(least(to_date, app_today() + 1)) from holdings
    where territory_id = territory and rep_id <> my_id() and territory = any (my_territories()));
end $$;

-- A corrected call that is stored under a merged duplicate changes its survivor's history.
create or replace function outlets_called_since(seen pg_snapshot, held_from date) returns setof uuid
language plpgsql stable set role = crm_system as $$
begin
  return query
  select unnest(array_remove(array[c.outlet_id, (select o.merged_into from outlets o where o.id = c.outlet_id)], null))
  from (select distinct rep_id from holdings where territory_id = any (my_territories())) h
  join dcrs d on d.rep_id = h.rep_id and d.tx >= pg_snapshot_xmin(seen) and not pg_visible_in_snapshot(d.tx, seen)
  join calls c on c.rep_id = d.rep_id and c.date = d.date
  where (d.rep_id <> my_id() or d.date < held_from or c.deleted) and not pg_visible_in_snapshot(c.tx, seen);
end $$;
