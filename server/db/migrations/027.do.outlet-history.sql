-- An outlet's whole history for whoever holds it, and stockists who serve several territories.

-- What the holder of an outlet may know of anyone's call on it.
create function visit_summary(c calls) returns json language sql stable as $$
  select json_build_object(
    'id', c.id, 'repId', c.rep_id, 'repName', (select u.name from users u where u.id = c.rep_id),
    'outletId', c.outlet_id, 'date', c.date, 'time', iso(c.time), 'outcome', c.outcome, 'reason', c.reason,
    'productsDetailed', c.products_detailed, 'samples', c.samples, 'orders', c.orders,
    'orderValue', c.order_value, 'stockistId', c.stockist_id, 'rcpa', c.rcpa, 'notes', c.notes,
    'nextObjective', c.next_objective)
$$;

-- Every call on an outlet that the caller may see, newest first. No row for any other outlet.
create function outlet_visits(outlet uuid) returns table (visits json)
language plpgsql stable set role = crm_system as $$
begin
  return query
  select (select coalesce(json_agg(visit_summary(c) order by c.time desc), '[]')
    from calls c where c.outlet_id = o.id and not c.deleted)
  from outlets o
  where o.id = outlet and (app_setting('app.role') = 'admin' or o.territory_id = any (my_territories()));
end $$;

-- Of the calls that a rep's phone lacks: those that it needs, and how many more there are. It needs the
-- last three, the last meeting, the last order, and this month's to count the visits owed.
drop function outlet_recalls;
create function outlet_recalls(ids uuid[], held_from date)
returns table (id uuid, calls json, more_visits int, more_orders int)
language plpgsql stable set role = crm_system as $$
declare
  me uuid := my_id();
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
      from calls c where c.outlet_id = o.id and not c.deleted
      window newer as (order by c.time desc rows unbounded preceding)
    ) v
    where v.rep_id <> me or v.date < held_from
  ) lacking
  where o.id = any (ids) and o.territory_id = any (my_territories());
end $$;

-- The dates on which outlets that the caller may see were met by anyone, newest first: all since
-- `since`, and the last one before.
create or replace function outlet_meetings(ids uuid[], since date) returns table (id uuid, meetings json)
language plpgsql stable set role = crm_system as $$
begin
  return query
  select o.id, (
    select coalesce(json_agg(m.date order by m.date desc), '[]')
    from (
      select c.date from calls c
      where c.outlet_id = o.id and c.time >= since - 1 and c.date >= since and c.outcome = 'met' and not c.deleted
      union all (
        select c.date from calls c
        where c.outlet_id = o.id and c.time < since + 2 and c.date < since and c.outcome = 'met' and not c.deleted
        order by c.time desc limit 1)
    ) m)
  from outlets o
  where o.id = any (ids) and (app_setting('app.role') = 'admin' or o.territory_id = any (my_territories()));
end $$;

alter table outlets add other_territory_ids uuid[];

-- The other territories that each stockist serves, or served until `ended_at`. Triggers write it.
create table stockist_territories (
  territory_id uuid not null references territories on delete cascade,
  outlet_id uuid not null references outlets,
  ended_at timestamptz,
  primary key (territory_id, outlet_id)
);
create index on stockist_territories (outlet_id);
call protect('stockist_territories');

create function limit_other_territories() returns trigger language plpgsql set role = crm_system as $$
begin
  select array_agg(id order by place) into new.other_territory_ids
  from unnest(new.other_territory_ids) with ordinality given (id, place) join territories using (id)
  where id <> new.territory_id and new.type in ('stockist', 'superStockist');
  return new;
end $$;
create trigger limit_other_territories before insert or update of type, territory_id, other_territory_ids on outlets
  for each row when (new.other_territory_ids is not null) execute function limit_other_territories();

create function record_stockist_territories() returns trigger language plpgsql set role = crm_system as $$
begin
  update stockist_territories set ended_at = app_now() where outlet_id = new.id and ended_at is null;
  insert into stockist_territories select unnest(new.other_territory_ids), new.id
  on conflict (territory_id, outlet_id) do update set ended_at = null;
  return null;
end $$;
create trigger share_stockist after insert on outlets
  for each row when (new.other_territory_ids is not null) execute function record_stockist_territories();
create trigger reshare_stockist after update on outlets
  for each row when (new.other_territory_ids is distinct from old.other_territory_ids)
  execute function record_stockist_territories();

-- What a territory may know of the stockists of others that serve it, or once did.
create function shared_stockists(territory_ids uuid[]) returns table (
  id uuid, territory_id uuid, ended_at timestamptz, type text, name text, code text, phone text, address text,
  retired boolean, area_name text, territory_name text, tx xid8, updated_at timestamptz)
language plpgsql stable rows 5 set role = crm_system as $$
begin
  return query
  select o.id, s.territory_id, s.ended_at, o.type, o.name, o.code, o.phone, o.address, o.retired, a.name, t.name,
    o.tx, o.updated_at
  from stockist_territories s join outlets o on o.id = s.outlet_id
    join route_areas a on a.id = o.route_area_id join territories t on t.id = o.territory_id
  where s.territory_id = any (territory_ids)
    and (app_setting('app.role') = 'admin' or s.territory_id = any (my_past_territories()));
end $$;

-- A rep whose territory another has held pulls afresh, which brings that rep's visits of this month.
set local role crm_system;
update users set scope_version = scope_version + 1
where id in (select h.rep_id from holdings h join holdings other using (territory_id) where other.rep_id <> h.rep_id);
set local role none;
