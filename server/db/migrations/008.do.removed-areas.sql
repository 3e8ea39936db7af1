-- An admin may remove an area that nothing uses, but a phone may hold unsent work in it. When such
-- work arrives the area comes back, last on the route, and marked if another has taken its name.
create function revive_areas(ids uuid[]) returns void language plpgsql set role = crm_system as $$
declare
  area uuid;
begin
  for area in select id from route_areas where id = any (ids) and deleted order by id loop
    update route_areas a set deleted = false, (name, sequence) = (
      select case when bool_or(lower(o.name) = lower(a.name))
          then format('%s (%s)', left(a.name, 190), left(a.id::text, 4)) else a.name end,
        coalesce(max(o.sequence), 0) + 1
      from route_areas o where o.territory_id = a.territory_id and not o.deleted)
    where id = area and deleted;
  end loop;
end $$;

create function planned_areas(days jsonb) returns uuid[] language sql immutable
  return array(select (id #>> '{}')::uuid from jsonb_path_query(days, '$[*].routeAreaIds[*]') id);

create function revive_used_areas() returns trigger language plpgsql as $$
begin
  case tg_table_name
    when 'listings' then perform revive_areas(array(select distinct route_area_id from added));
    when 'tour_plans' then perform revive_areas(planned_areas(new.days));
    when 'day_templates' then perform revive_areas(new.route_area_ids);
    when 'dcrs' then perform revive_areas(new.area_ids);
  end case;
  return null;
end $$;
create trigger revive_areas after insert on listings referencing new table as added
  for each statement execute function revive_used_areas();
create trigger revive_areas after insert or update of days on tour_plans
  for each row execute function revive_used_areas();
create trigger revive_areas after insert or update of route_area_ids on day_templates
  for each row execute function revive_used_areas();
create trigger revive_areas after insert or update of area_ids on dcrs
  for each row when (new.area_ids <> '{}') execute function revive_used_areas();
