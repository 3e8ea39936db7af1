-- A target with a territory belongs to it, and `rep_id` is then the month's holder: null while it is vacant.
alter table targets drop constraint targets_pkey;
alter table targets
  alter rep_id drop not null,
  add territory_id uuid references territories on delete cascade,
  add constraint targets_owner_check check (rep_id is not null or territory_id is not null),
  add constraint targets_key unique nulls not distinct (rep_id, month, product_id, territory_id);
create unique index targets_of_territory on targets (territory_id, month, product_id) where territory_id is not null;
create index targets_vacant on targets (territory_id) where rep_id is null and not deleted;

alter table sales
  alter rep_id drop not null,
  add constraint sales_owner_check check (rep_id is not null or (source = 'upload' and territory_id is not null));
create index sales_vacant on sales (territory_id) where rep_id is null and not deleted;

alter table target_changes alter rep_id drop not null, add territory_id uuid;
create index on target_changes (territory_id, month) where territory_id is not null;

create or replace function record_target_changes() returns trigger language plpgsql set role = crm_system as $$
declare
  who uuid := my_id();
  moment timestamptz := app_now();
begin
  if who is null then
    return null;
  elsif tg_op = 'INSERT' then
    insert into target_changes
    select moment, who, rep_id, product_id, month, null, null, qty, value, territory_id from new_rows where not deleted;
  else
    -- A full join is never planned as a nested loop, however few rows the first statement had.
    insert into target_changes
    select moment, who, coalesce(n.rep_id, o.rep_id), product_id, month, o.qty, o.value, n.qty, n.value,
      coalesce(n.territory_id, o.territory_id)
    from (select *, coalesce(territory_id, rep_id) as owner_id from old_rows where not deleted) o
    full join (select *, coalesce(territory_id, rep_id) as owner_id from new_rows where not deleted) n
      using (owner_id, month, product_id)
    where (o.qty, o.value) is distinct from (n.qty, n.value);
  end if;
  return null;
end $$;

-- Who holds a territory at the end of a month. Of several reps, the one who has held it longest.
create function month_holder(territory uuid, month text) returns table (rep_id uuid, since date) language sql stable as $$
  select h.rep_id, h.from_date
  from holdings h join users u on u.id = h.rep_id,
    lateral (select ((month || '-01')::date + interval '1 month - 1 day')::date as last_day) ending
  where h.territory_id = territory and greatest(h.from_date, u.joined_on) <= last_day and last_day < h.to_date
  order by h.from_date, u.joined_on, u.id limit 1
$$;

-- The territories that have targets or sales without a rep, and the team that each counts in on a date: that of
-- its latest rep. A manager gets those that are beneath them today.
create function vacancies(on_date date) returns table (id uuid, name text, team_id uuid)
language plpgsql stable rows 5 set role = crm_system as $$
begin
  return query
  with teams as (
    select t.id, t.name, day, (
      select p.manager_id from holdings h join postings p on p.user_id = h.rep_id
        and daterange(p.from_date, p.to_date) @> case when h.ended_at is null then day else least(day, h.to_date - 1) end
      where h.territory_id = t.id
      order by h.from_date <= day desc, h.to_date desc, h.from_date, h.rep_id limit 1) as manager_id
    from territories t, (select on_date union select app_today()) days (day)
    where t.id in (select territory_id from targets where rep_id is null and not deleted
      union select territory_id from sales where rep_id is null and not deleted)
  )
  select asked.id, asked.name, asked.manager_id from teams asked join teams today on today.id = asked.id
  where asked.day = on_date and today.day = app_today()
    and (app_setting('app.role') = 'admin' or (app_setting('app.role') = 'manager' and today.manager_id = any (my_reps())));
end $$;

create policy vacant on targets for select to crm_manager
  using (rep_id is null and territory_id = any (array(select id from vacancies(app_today()))));
create policy vacant on sales for select to crm_manager
  using (rep_id is null and territory_id = any (array(select id from vacancies(app_today()))));

-- Turns a rep's own targets for some months into the territory's, adding them to any that it has.
create function leave_targets(rep uuid, territory uuid, first_month text, last_month text) returns void language sql as $$
  with own as (
    update targets set deleted = true
    where rep_id = rep and territory_id is null and not deleted and month between first_month and last_month
    returning month, product_id, qty, value
  )
  insert into targets as t (rep_id, territory_id, month, product_id, qty, value)
  select (select rep_id from month_holder(territory, month)), territory, month, product_id, qty, value from own
  on conflict (territory_id, month, product_id) where territory_id is not null do update
  set qty = excluded.qty + case when t.deleted then 0 else t.qty end,
    value = excluded.value + case when t.deleted then 0 else t.value end, deleted = false
$$;

create function transfer_targets() returns trigger language plpgsql set role = crm_system as $$
declare
  affected uuid[] := array(select territory_id from holdings where rep_id = new.id);
  vacated holdings;
  handover record;
begin
  -- A rep who leaves, or keeps none of their territories, leaves their later months behind.
  if (not new.active and new.left_on is distinct from old.left_on)
    or (old.active and not old.territory_ids && new.territory_ids) then
    select * into vacated from holdings
    where rep_id = new.id and isfinite(to_date) and (territory_id = any (old.territory_ids) or to_date = new.left_on + 1)
    order by to_date desc, from_date, territory_id limit 1;
    if found then
      perform leave_targets(new.id, vacated.territory_id, to_char(vacated.to_date - 1 + interval '1 month', 'YYYY-MM'), '9999-12');
    end if;
  end if;

  -- The month in which they went follows if a successor takes over within it, whichever is recorded first.
  for handover in
    select gone.rep_id, gone.territory_id, to_char(came.from_date, 'YYYY-MM') as month
    from holdings gone join holdings came on came.territory_id = gone.territory_id and came.rep_id <> gone.rep_id
      and to_char(came.from_date, 'YYYY-MM') = to_char(gone.to_date, 'YYYY-MM') and came.to_date > gone.to_date
    where gone.territory_id = any (affected) and (gone.id = vacated.id or (
      came.rep_id = new.id and came.ended_at is null and came.territory_id <> all (coalesce(old.territory_ids, '{}'))
      and gone.id = (
        select id from holdings where rep_id = gone.rep_id and from_date < gone.to_date and gone.to_date <= to_date
        order by to_date desc, from_date, territory_id limit 1)))
  loop
    perform leave_targets(handover.rep_id, handover.territory_id, handover.month, handover.month);
  end loop;

  -- A phone is never told of a row that is no longer its rep's, so it pulls afresh.
  with holders as materialized (
    select territory_id, month, rep_id as was, (select rep_id from month_holder(territory_id, month)) as holder
    from (select distinct territory_id, month, rep_id from targets where territory_id = any (affected)) months
  ), moved as (
    update targets t set rep_id = holder from holders h
    where (t.territory_id, t.month) = (h.territory_id, h.month) and holder is distinct from was
  )
  update users set scope_version = scope_version + 1 where id in (select was from holders where holder is distinct from was);

  -- Sales that were uploaded during a vacancy go with the month's target, unless they would displace the rep's own.
  update sales s set rep_id = new.id
  where rep_id is null and not deleted and territory_id = any (new.territory_ids)
    and new.id = (select rep_id from month_holder(territory_id, month))
    and not exists (
      select from sales own
      where (own.rep_id, own.month, own.kind, own.product_id) = (new.id, s.month, s.kind, s.product_id) and not own.deleted
        and (own.source = 'rep' or (own.from_outlet_id, own.to_outlet_id) is not distinct from (s.from_outlet_id, s.to_outlet_id)));
  return null;
end $$;
-- Triggers fire in the order of their names, so this one follows record_holdings.
create trigger transfer_targets after insert or update of territory_ids, active, joined_on, left_on on users
  for each row execute function transfer_targets();
