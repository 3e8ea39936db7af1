-- Database roles and the per-transaction identity that policies read.
-- Roles belong to the cluster, so another database may have made them already.
do $$
declare
  name text;
begin
  foreach name in array array['crm_system', 'crm_admin', 'crm_manager', 'crm_rep'] loop
    if not exists (select from pg_roles where rolname = name) then
      begin
        execute format('create role %I nologin', name);
        execute format('grant %I to current_user', name);
      exception when duplicate_object or unique_violation then null;
      end;
    end if;
    if not pg_has_role(name, 'member') then
      execute format('grant %I to current_user', name);
    end if;
  end loop;
end $$;

grant usage on schema public to crm_system, crm_admin, crm_manager, crm_rep;

alter table schema_version enable row level security, force row level security;
create policy owner on schema_version to current_user using (true);

create function app_setting(name text) returns text language sql stable parallel safe
  return nullif(current_setting(name, true), '');
create function my_id() returns uuid language sql stable parallel safe
  return app_setting('app.user_id')::uuid;
create function my_reps() returns uuid[] language sql stable parallel safe
  return app_setting('app.rep_ids')::uuid[];
create function my_territories() returns uuid[] language sql stable parallel safe
  return app_setting('app.territory_ids')::uuid[];
-- Territories held now or at any earlier time.
create function my_past_territories() returns uuid[] language sql stable parallel safe
  return app_setting('app.past_territory_ids')::uuid[];
-- The server's clock and the company's date, as of the request.
create function app_now() returns timestamptz language sql stable parallel safe
  return coalesce(app_setting('app.now')::timestamptz, now());
create function app_today() returns date language sql stable parallel safe
  return coalesce(app_setting('app.today')::date, current_date);

create function iso(at timestamptz) returns text language sql stable parallel safe
  return to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create domain year_month as text collate "C" check (value ~ '^\d{4}-(0[1-9]|1[0-2])$');

-- Forces row-level security and opens the table to the server's own work. The check of
-- current_user keeps the login role, a member of crm_system, from inheriting the policy.
create procedure protect(name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', name);
  execute format('grant select, insert, update, delete on %s to crm_system', name);
  execute format(
    'create policy system on %s to crm_system using ((select nullif(current_user = ''crm_system'', false)) is not null)',
    name);
end $$;

-- Protects a table that admins keep, and that reps and managers read where `visible` holds.
create procedure share(name regclass, visible text) language plpgsql as $$
begin
  call protect(name);
  execute format('grant select, insert, update, delete on %s to crm_admin', name);
  execute format('create policy admin on %s to crm_admin using ((select my_id()) is not null)', name);
  if visible is not null then
    execute format('grant select on %s to crm_manager, crm_rep', name);
    execute format('create policy field on %s for select to crm_manager, crm_rep using (%s)', name, visible);
  end if;
end $$;

create procedure share_with_all(name regclass) language sql
  as $$ call share(name, '(select my_id()) is not null') $$;
create procedure share_by_rep(name regclass) language sql
  as $$ call share(name, 'rep_id = any ((select my_reps())::uuid[])') $$;

-- Lets a rep change own rows that satisfy `old_row` into rows that satisfy `new_row`.
create procedure let_rep_write(name regclass, old_row text, new_row text) language plpgsql as $$
begin
  execute format('grant insert, update on %s to crm_rep', name);
  execute format(
    'create policy rep_adds on %s for insert to crm_rep with check (rep_id = (select my_id()) and %s)',
    name, new_row);
  execute format(
    'create policy rep_edits on %s for update to crm_rep using (rep_id = (select my_id()) and %s)
       with check (rep_id = (select my_id()) and %s)',
    name, old_row, new_row);
end $$;

create function stamp() returns trigger language plpgsql as $$
begin
  new.tx := pg_current_xact_id();
  new.updated_at := app_now();
  return new;
end $$;

-- Stamps each row with the transaction that wrote it, which is what a pull's cursor compares.
create procedure track_changes(name regclass) language plpgsql as $$
begin
  execute format(
    'alter table %s add tx xid8 not null default pg_current_xact_id(),
       add updated_at timestamptz not null default app_now()', name);
  execute format('create trigger stamp before update on %s for each row execute function stamp()', name);
end $$;

-- For records that phones edit: the revision, and digests of the pushes already applied.
create procedure track_revisions(name regclass) language plpgsql as $$
begin
  call track_changes(name);
  execute format(
    'alter table %s add rev int not null default 1, add digests text[] not null default ''{}''', name);
end $$;
