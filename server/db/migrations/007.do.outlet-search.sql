-- What managers and admins browse outlets by.

-- As outletKey() in domain/search.js. A plain scan of this column answers a search: policies keep
-- `like`, which is not leakproof, from using an index.
alter table outlets add search_key text collate "C" not null default '';

create function key_outlet() returns trigger language plpgsql as $$
declare
  words text;
begin
  select name into words from route_areas where id = new.route_area_id;
  words := concat_ws(' ', new.name, new.speciality, words, new.code,
    regexp_replace(new.phone collate "C", '[^0-9]+', '', 'g'));
  if octet_length(words) > length(words) then
    words := regexp_replace(normalize(words, nfd), '[\u0300-\u036f\u2018\u2019]', '', 'g');
  end if;
  -- Each match is costly, so the pattern leaves single spaces alone.
  words := trim(regexp_replace(replace(lower(words), '''', '') collate "C",
    '[^a-z0-9\u00c0-\u1fff\u2070-\U0010ffff]{2,}|[^ a-z0-9\u00c0-\u1fff\u2070-\U0010ffff]', ' ', 'g'));
  new.search_key := substr(words, case when words ^@ 'dr ' then 4 when words ^@ 'doctor ' then 8 else 1 end);
  return new;
end $$;
create trigger key_outlet before insert or update of name, speciality, route_area_id, code, phone on outlets
  for each row execute function key_outlet();

create function rekey_area() returns trigger language plpgsql as $$
begin
  update outlets set name = name where route_area_id = new.id;
  return null;
end $$;
create trigger rekey_area after update of name on route_areas
  for each row when (new.name <> old.name) execute function rekey_area();

create index on sales (from_outlet_id) where from_outlet_id is not null;
create index on sales (to_outlet_id) where to_outlet_id is not null;

-- The dates on which outlets that the caller may see were met, newest first: all since `since`, and the
-- last one before. Whoever made them counts, as on a phone, but only the holders' are `byHolder`.
create function outlet_meetings(ids uuid[], since date) returns table (id uuid, meetings json)
language plpgsql stable set role = crm_system as $$
begin
  return query
  select o.id, (
    select coalesce(json_agg(json_build_object('date', m.date, 'byHolder', exists (
      select from holdings h where h.rep_id = m.rep_id and h.territory_id = o.territory_id and h.ended_at is null
    )) order by m.date desc), '[]')
    from (
      select c.date, c.rep_id from calls c
      where c.outlet_id = o.id and c.time >= since - 1 and c.date >= since and c.outcome = 'met' and not c.deleted
      union all (
        select c.date, c.rep_id from calls c
        where c.outlet_id = o.id and c.time < since + 2 and c.date < since and c.outcome = 'met' and not c.deleted
        order by c.time desc limit 1)
    ) m)
  from outlets o
  where o.id = any (ids) and (app_setting('app.role') = 'admin' or o.territory_id = any (my_territories()));
end $$;
