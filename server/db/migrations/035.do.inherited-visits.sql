-- For each rep who took a territory over in mid-month, the visits that others had made there by then.
-- It runs as the system so that a manager gets the admin's figures, although the predecessor is in another team.
create function inherited_visits(first_date date, last_date date)
returns table (rep_id uuid, outlet_id uuid, date date)
language plpgsql stable rows 100 set role = crm_system as $$
begin
  return query
  select distinct on (h.rep_id, c.outlet_id, c.date, c.rep_id) h.rep_id, c.outlet_id, c.date
  from holdings h,
    -- Fenced, so that the calls are found by their rep.
    lateral (
      select c.rep_id, c.outlet_id, c.date from calls c
      where c.rep_id = any (array(
          select other.rep_id from holdings other where other.territory_id = h.territory_id and other.rep_id <> h.rep_id))
        and c.date >= date_trunc('month', h.from_date::timestamp)::date and c.date < h.from_date
        and c.territory_id = h.territory_id and c.outlet_type = 'doctor' and c.outcome = 'met' and not c.deleted
      offset 0) c
  where h.from_date between first_date and last_date and h.from_date < h.to_date
    and ((select app_setting('app.role')) = 'admin' or h.rep_id = any ((select my_reps())::uuid[]));
end $$;
