-- The code of an outlet that was once listed in one of the caller's territories.
create function former_outlet_code(outlet uuid) returns text
language sql stable strict set role crm_system as $$
  select code from outlets where id = outlet
    and exists (select from listings where outlet_id = outlet and territory_id = any (my_past_territories()))
$$;
