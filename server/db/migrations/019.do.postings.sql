-- `left_on` is the last day with the company.
alter table users add employee_code text check (employee_code <> ''), add mobile text, add left_on date;
create unique index users_employee_code on users (lower(employee_code));

-- A user's role, manager and active state from `from_date` up to, not including, `to_date`.
-- Each user's postings cover all of time, without gaps.
create table postings (
  user_id uuid not null references users,
  from_date date not null default '-infinity',
  to_date date not null default 'infinity' check (from_date < to_date),
  role text not null,
  manager_id uuid references users,
  active boolean not null default true,
  -- When its end was recorded.
  ended_at timestamptz,
  primary key (user_id, from_date)
);
call share('postings', 'user_id = any ((select my_reps())::uuid[])');

create view rep_spells with (security_invoker) as
select user_id as rep_id, p.manager_id, greatest(from_date, joined_on) as from_date, to_date, ended_at
from postings p join users on id = user_id
where p.role = 'rep' and p.active and joined_on < to_date;
grant select on rep_spells to crm_rep, crm_manager, crm_admin, crm_system;

-- Sets the columns that `change` names from `since` on, in later postings too.
create function change_postings(who uuid, since date, change jsonb, at timestamptz) returns void language sql as $$
  with cut as (
    select * from postings where user_id = who and from_date < since and since < to_date
  ), ended as (
    update postings p set to_date = since, ended_at = at from cut where p.user_id = who and p.from_date = cut.from_date
  )
  insert into postings select who, since, to_date, role, manager_id, active, ended_at from cut;

  update postings p
  set (role, manager_id, active) = (select role, manager_id, active from jsonb_populate_record(p, change))
  where user_id = who and from_date >= since;

  with marked as (
    select *, (role, manager_id, active) is distinct from (lag(role) over w, lag(manager_id) over w, lag(active) over w)
      as differs
    from postings where user_id = who window w as (order by from_date)
  ), runs as (
    select distinct on (first_date) max(from_date) filter (where differs) over (order by from_date) as first_date,
      to_date, ended_at
    from marked order by first_date, to_date desc
  ), repeats as (
    delete from postings where user_id = who and from_date not in (select first_date from runs)
  )
  update postings p set to_date = runs.to_date, ended_at = runs.ended_at
  from runs where p.user_id = who and p.from_date = first_date;
$$;

set local role crm_system;

-- The audit log has every change that an admin made, so the history is replayed from it.
do $$
declare
  zone text := coalesce((select time_zone from settings where time_zone in (select name from pg_timezone_names)), 'UTC');
  entry record;
begin
  insert into postings (user_id, role, manager_id)
  select id, case when exists (select from dcrs where rep_id = u.id) then 'rep' else role end, manager_id from users u;

  for entry in
    select u.id, a.at, a.action, a.details,
      count(a.details ->> 'managerId') over (partition by u.id order by a.at, a.action desc) as managers_so_far
    from audit_log a join users u on u.id::text = a.details ->> 'id'
    where a.action in ('user.create', 'user.change') order by a.at, a.action desc
  loop
    perform change_postings(entry.id,
      case when entry.action = 'user.create' or (key = 'managerId' and value <> 'null' and entry.managers_so_far = 1)
        then '-infinity'
        else (entry.at at time zone zone)::date + (key = 'active' and value = 'false')::int end,
      jsonb_build_object(replace(key, 'managerId', 'manager_id'), value), entry.at)
    from jsonb_each(entry.details) where key in ('role', 'managerId', 'active');
  end loop;

  -- A change that the log lacks counts from the day after the user's last report.
  for entry in
    select u.id, jsonb_build_object('role', u.role, 'manager_id', u.manager_id, 'active', u.active) as change,
      greatest(p.from_date, coalesce((select max(date) from dcrs where rep_id = u.id), u.joined_on) + 1) as since
    from users u join postings p on p.user_id = u.id and p.to_date = 'infinity'
    where (u.role, u.manager_id, u.active) is distinct from (p.role, p.manager_id, p.active)
  loop
    perform change_postings(entry.id, entry.since, entry.change, app_now());
  end loop;
end $$;

update users u
set left_on = greatest(joined_on, (select max(to_date) - 1 from postings p where user_id = u.id and p.active))
where not active;
update holdings h set to_date = greatest(from_date, left_on + 1)
from users u where u.id = h.rep_id and h.to_date > left_on + 1;

-- A successor's first territories used to count from the beginning.
update holdings h set from_date = least(u.joined_on, h.to_date)
from users u
where u.id = h.rep_id and h.from_date = '-infinity' and exists (
  select from holdings earlier join users holder on holder.id = earlier.rep_id
  where earlier.territory_id = h.territory_id and holder.joined_on < u.joined_on and earlier.from_date < u.joined_on);

set local role none;

create function date_leaving() returns trigger language plpgsql as $$
begin
  new.left_on := case when not new.active then coalesce(new.left_on, app_today()) end;
  return new;
end $$;
create trigger date_leaving before insert or update of active, left_on on users
  for each row execute function date_leaving();

-- The date that an admin gave a change to a user. Null is today.
create function effective_on() returns date language sql stable
  return app_setting('app.effective_on')::date;

-- The day on which `who` last ceased to be beneath `manager`, at any depth. Null if they never were.
create function under_until(who uuid, manager uuid) returns date language sql stable as $$
  with recursive above as (
    select manager_id, daterange(from_date, to_date) as days from postings where user_id = who
    union
    select p.manager_id, days * daterange(from_date, to_date)
    from above join postings p on p.user_id = above.manager_id and days && daterange(from_date, to_date)
  )
  select max(upper(days)) from above where manager_id = manager
$$;

create function record_postings() returns trigger language plpgsql set role = crm_system as $$
declare
  since date := coalesce(effective_on(), app_today());
begin
  if tg_op = 'INSERT' then
    insert into postings (user_id, role, manager_id) values (new.id, new.role, new.manager_id);
  else
    if new.role <> old.role then
      perform change_postings(new.id, since, jsonb_build_object('role', new.role), app_now());
    end if;
    if new.manager_id is distinct from old.manager_id then
      -- A first manager counts from the beginning, unless a date was given or they were once under the user.
      perform change_postings(new.id,
        case when effective_on() is null and under_until(new.manager_id, new.id) is null
          and not exists (select from postings where user_id = new.id and manager_id is not null)
          then '-infinity' else since end,
        jsonb_build_object('manager_id', new.manager_id), app_now());
    end if;
  end if;

  if new.left_on is distinct from old.left_on then
    if old.left_on is not null then
      -- A return, or a correction of the leaving date.
      perform change_postings(new.id, case when new.active then since else old.left_on + 1 end, '{"active": true}', app_now());
    end if;
    if new.left_on is not null then
      perform change_postings(new.id, new.left_on + 1, '{"active": false}', app_now());
    end if;
  end if;
  return null;
end $$;
create trigger record_postings after insert or update of role, manager_id, active, left_on on users
  for each row execute function record_postings();

-- A holding's dates say who worked the territory, and `ended_at` says who may see it. Leaving ends only the
-- former, so a manager goes on seeing a vacant territory until it is taken off the rep who left.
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
    case when is_first and not exists (select from holdings where territory_id = held) then '-infinity' else since end,
    greatest(since, until)
  from unnest(new.territory_ids) held
  where not exists (select from holdings where rep_id = new.id and territory_id = held and ended_at is null);

  if tg_op = 'UPDATE' and not (old.territory_ids @> new.territory_ids and old.territory_ids <@ new.territory_ids) then
    update users set scope_version = scope_version + 1 where id = new.id;
  end if;
  return null;
end $$;
drop trigger record_holdings on users;
create trigger record_holdings after insert or update of territory_ids, active, joined_on, left_on on users
  for each row execute function record_holdings();
