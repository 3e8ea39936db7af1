-- Outlasts its session's tokens, so that a device can ask why the session ended.
create table sign_ins (
  session_id uuid primary key,
  user_id uuid not null references users,
  device_id text not null,
  key_hash text unique,
  -- Stands for the key on a phone whose app was too old to keep one.
  refresh_hash text unique,
  role text not null,
  password_replaced boolean not null default false
);
create index on sign_ins (user_id, device_id);
call protect('sign_ins');

-- A known device's failures are counted under its id, and all others under ''.
alter table sign_in_failures add device_id text not null default '',
  drop constraint sign_in_failures_pkey, add primary key (email, device_id);

-- A restore compares these with the backup's, and keeps the later. Null is before they were kept.
alter table credentials add changed_at timestamptz;
alter table users add access_changed_at timestamptz;

-- Later than the last change, even if the clock was put back.
create function later_than(last timestamptz) returns timestamptz language sql stable
  return greatest(app_now(), last + interval '1 ms');

create function date_access_change() returns trigger language plpgsql as $$
begin
  new.access_changed_at := later_than(old.access_changed_at);
  return new;
end $$;
create trigger date_access_change before update of role, active on users
  for each row when ((old.role, old.active) <> (new.role, new.active)) execute function date_access_change();

-- Held by whatever issues or ends a user's tokens, so that ending them misses none.
create function lock_sessions(who uuid) returns void language sql
  as $$ select pg_advisory_xact_lock(hashtextextended('sessions ' || who, 0)) $$;

set local role crm_system;
select set_config('app.today', (app_now() at time zone time_zone)::date::text, true)
from settings where time_zone in (select name from pg_timezone_names);

insert into sign_ins (session_id, user_id, device_id, refresh_hash, role)
select session_id, user_id, device_id, hash, role from tokens join users on id = user_id where kind = 'refresh';

-- A refresh that raced the end of its session left these.
delete from tokens where session_id not in (select session_id from sign_ins);

update users set territory_ids = '{}' where role <> 'rep' and territory_ids <> '{}';
update users set manager_id = null where role = 'admin' and manager_id is not null;
set local role none;

alter table users add constraint only_reps_hold_territories check (role = 'rep' or territory_ids = '{}');
