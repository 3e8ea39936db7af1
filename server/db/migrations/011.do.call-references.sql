-- A call's day and outlet are checked by its policies. Unlike foreign keys, these also ask that the
-- rep may see them, and they run no query and take no lock for each row. Neither is ever deleted.
alter table calls drop constraint calls_dcr_id_fkey, drop constraint calls_outlet_id_fkey;
revoke delete on dcrs from crm_admin, crm_system;
revoke delete on outlets from crm_system;
revoke insert, update, delete on calls from crm_admin;

-- A push writes the day first, so a day that this very transaction closed still takes its calls.
do $$
declare
  name text;
begin
  foreach name in array array['rep_adds', 'rep_edits'] loop
    execute format('alter policy %I on calls with check (%s)', name, $c$
      rep_id = (select my_id())
      and (select d.state <> 'closed' or d.tx = pg_current_xact_id() from dcrs d where d.id = dcr_id)
      and (select true from listings l where l.outlet_id = calls.outlet_id limit 1)$c$);
  end loop;
end $$;

-- Every push and pull reads the rep's areas, the removed ones too.
create index on route_areas (territory_id);
