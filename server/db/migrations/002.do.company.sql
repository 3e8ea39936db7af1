-- The company, its people and their sessions.
create table installation (
  id boolean primary key default true check (id),
  -- Part of every pull cursor. It changes when transaction ids stop being comparable.
  epoch uuid not null default gen_random_uuid(),
  system_identifier text not null,
  setup_token_hash text,
  -- When a backup was last restored, and when that backup had been taken.
  restored_at timestamptz,
  restored_to timestamptz
);
call protect('installation');

create table settings (
  id text primary key default 'company' check (id = 'company'),
  company_name text not null default 'Pharma CRM',
  time_zone text not null,
  currency text not null default 'INR' check (currency ~ '^[A-Z]{3}$'),
  weekly_off int[] not null default '{7}' check (weekly_off <@ '{1,2,3,4,5,6,7}'),
  year_start_month int not null default 4 check (year_start_month between 1 and 12)
);
call share_with_all('settings');
call track_changes('settings');

create table holidays (
  date date primary key,
  name text not null,
  deleted boolean not null default false
);
call share_with_all('holidays');
call track_changes('holidays');

create table allowances (
  category text not null check (category in ('HQ', 'EX', 'OUT')),
  from_date date not null,
  daily_amount numeric(12, 2) not null check (daily_amount >= 0),
  rate_per_km numeric(12, 2) not null check (rate_per_km >= 0),
  primary key (category, from_date)
);
call share_with_all('allowances');
call track_changes('allowances');

-- In force from a month until the next row. Before the first row the built-in defaults apply.
create table visit_norms (
  from_month year_month primary key,
  class_a int not null check (class_a >= 0),
  class_b int not null check (class_b >= 0),
  class_c int not null check (class_c >= 0),
  unclassed int not null check (unclassed >= 0),
  calls_per_day int not null check (calls_per_day >= 0),
  deleted boolean not null default false
);
call share_with_all('visit_norms');
call track_changes('visit_norms');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null,
  role text not null check (role in ('rep', 'manager', 'admin')),
  manager_id uuid references users check (manager_id <> id),
  territory_ids uuid[] not null default '{}',
  active boolean not null default true,
  -- Raised whenever rows leave or enter what the user may see; phones then pull afresh.
  scope_version int not null default 1,
  -- No day before this one counts as missed.
  joined_on date not null default app_today()
);
create index on users (manager_id);
call share('users', 'id = (select my_id()) or id = any ((select my_reps())::uuid[])');

create table credentials (
  user_id uuid primary key references users,
  password_hash text not null
);
call protect('credentials');

create table devices (
  rep_id uuid not null references users,
  id text not null,
  first_seen_at timestamptz not null default app_now(),
  clean_pull_at timestamptz,
  last_sync_at timestamptz,
  primary key (rep_id, id)
);
call share_by_rep('devices');
call let_rep_write('devices', 'true', 'true');

create table tokens (
  hash text primary key,
  kind text not null check (kind in ('access', 'refresh')),
  session_id uuid not null,
  user_id uuid not null references users,
  device_id text not null,
  expires_at timestamptz not null
);
create index on tokens (user_id);
call protect('tokens');

create table sign_in_failures (
  email text primary key,
  failures int not null,
  since timestamptz not null
);
call protect('sign_in_failures');

create table audit_log (
  id uuid primary key default gen_random_uuid(),
  at timestamptz not null default app_now(),
  user_id uuid references users default my_id(),
  action text not null,
  details jsonb not null default '{}'
);
create index on audit_log (at);
call share('audit_log', null);
revoke update, delete on audit_log from crm_admin;
grant insert on audit_log to crm_manager;
create policy manager_adds on audit_log for insert to crm_manager with check (user_id = (select my_id()));
