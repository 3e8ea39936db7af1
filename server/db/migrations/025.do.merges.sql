-- A merged duplicate stays, retired, since the calls of finished months and unsent work still name it.
alter table outlets
  add merged_into uuid references outlets,
  add merged_ids uuid[],
  -- The look-alikes that an admin has said are other outlets.
  add distinct_from uuid[],
  add constraint merged_is_retired check (merged_into is null or retired);
create index outlets_merged on outlets (territory_id) where merged_into is not null;

-- Whether the policy on listings shows the outlet to the rep. Only then may their records name it.
create function was_listed_for(rep uuid, outlet uuid) returns boolean language sql stable as $$
  select exists (
    select from listings l join holdings h using (territory_id)
    where l.outlet_id = outlet and h.rep_id = rep and (h.ended_at is null or l.from_at <= h.ended_at))
$$;

-- The merged duplicates in the caller's territories. `survivor` is null if it was never on their list.
create function my_merges() returns table (id uuid, survivor json)
language plpgsql stable set role = crm_system as $$
begin
  return query
  select d.id, (
    select json_build_object('id', s.id, 'name', s.name, 'speciality', s.speciality,
      'visitClass', s.visit_class, 'earlierClass', s.earlier_class, 'classFrom', s.class_from)
    from outlets s where s.id = d.merged_into and was_listed_for(my_id(), s.id))
  from outlets d where d.merged_into is not null and d.territory_id = any (my_past_territories());
end $$;
