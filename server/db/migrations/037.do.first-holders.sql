-- A territory's first rep holds it from the beginning, so a company that starts mid-year has no false vacancies.
create or replace function month_holder(territory uuid, month text) returns table (rep_id uuid, since date)
language sql stable as $$
  select h.rep_id, h.from_date
  from holdings h join users u on u.id = h.rep_id,
    lateral (select ((month || '-01')::date + interval '1 month - 1 day')::date as last_day) ending
  where h.territory_id = territory and h.from_date <= last_day and last_day < h.to_date
  order by h.from_date, u.joined_on, u.id limit 1
$$;

-- But a territory that already has targets or sales was vacant, and its past months stay so.
create or replace function record_holdings() returns trigger language plpgsql set role = crm_system as $$
declare
  since date := case when tg_op = 'INSERT' then new.joined_on else coalesce(effective_on(), app_today()) end;
  until date := coalesce(new.left_on + 1, 'infinity');
  is_first boolean := effective_on() is null and not exists (select from holdings where rep_id = new.id);
begin
  if new.joined_on <> old.joined_on then
    update holdings set from_date = least(new.joined_on, to_date) where rep_id = new.id and from_date = old.joined_on;
  end if;

  if new.left_on is distinct from old.left_on and not new.active then
    update holdings set to_date = greatest(from_date, until)
    where rep_id = new.id and (to_date > until or to_date = old.left_on + 1);
  end if;

  update holdings
  set to_date = case when to_date = 'infinity' then greatest(from_date, since) else to_date end, ended_at = app_now()
  where rep_id = new.id and ended_at is null and territory_id <> all (new.territory_ids);

  -- A rep who returns after a break begins new holdings. Without a break the old ones go on.
  if new.active and not old.active then
    update holdings set ended_at = app_now() where rep_id = new.id and ended_at is null and to_date < since;
    update holdings set to_date = 'infinity' where rep_id = new.id and ended_at is null;
  end if;

  insert into holdings (rep_id, territory_id, from_date, to_date)
  select distinct new.id, held,
    case when is_first and not exists (select from holdings where territory_id = held)
      and not exists (select from targets where territory_id = held and rep_id is null and not deleted)
      and not exists (select from sales where territory_id = held and rep_id is null and not deleted)
      then '-infinity' else since end,
    greatest(since, until)
  from unnest(new.territory_ids) held
  where not exists (select from holdings where rep_id = new.id and territory_id = held and ended_at is null);

  if tg_op = 'UPDATE' and not (old.territory_ids @> new.territory_ids and old.territory_ids <@ new.territory_ids) then
    update users set scope_version = scope_version + 1 where id = new.id;
  end if;
  return null;
end $$;
