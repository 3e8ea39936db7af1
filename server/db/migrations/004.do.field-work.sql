-- What reps report and request.
create table dcrs (
  id uuid primary key,
  rep_id uuid not null references users,
  date date not null,
  state text not null default 'open' check (state in ('open', 'closed', 'unlocked')),
  -- The areas picked on a day with no plan, and the worklist as it stood when the day began.
  area_ids uuid[] not null default '{}',
  planned_outlet_ids uuid[] not null default '{}',
  call_count int not null default 0,
  unlock_count int not null default 0,
  late boolean not null default false,
  -- These are as of the last close, and stay while the day is unlocked. No category, no pay.
  closed_at timestamptz,
  km numeric(6, 2) check (km between 0 and 1000),
  suggested_km numeric(8, 2),
  category text check (category in ('HQ', 'EX', 'OUT')),
  remarks text not null default '',
  digests text[] not null default '{}',
  unique (rep_id, date),
  check (state <> 'closed' or (closed_at is not null and km is not null))
);
create index on dcrs (date);
call share_by_rep('dcrs');
call let_rep_write('dcrs', $$state <> 'closed'$$, 'true');
-- Any change to a call also stamps its day, so a pull looks only at the calls of changed days.
call track_changes('dcrs');
create index on dcrs (rep_id, tx);

create table calls (
  id uuid primary key,
  dcr_id uuid not null references dcrs deferrable initially deferred,
  rep_id uuid not null,
  date date not null,
  time timestamptz not null,
  recorded_at timestamptz not null,
  outlet_id uuid not null references outlets,
  -- The outlet and its area as they were at the time.
  outlet_type text not null,
  outlet_name text not null,
  route_area_id uuid not null,
  territory_id uuid not null,
  speciality text,
  visit_class text,
  category text not null,
  distance_km numeric(7, 2) not null,
  deviation boolean not null,
  outcome text not null check (outcome in ('met', 'notMet')),
  reason text,
  joint_with_manager boolean not null,
  notes text,
  next_objective text,
  stockist_id uuid,
  products_detailed uuid[] not null,
  -- Lines live on the row, which makes a push three times as fast as child tables do.
  samples jsonb not null,
  orders jsonb not null,
  rcpa jsonb not null,
  detail_views jsonb not null,
  order_value numeric(20, 2) not null,
  deleted boolean not null default false
);
create index on calls (rep_id, date);
create index on calls (outlet_id, time);
call share_by_rep('calls');
call let_rep_write('calls', 'true',
  $$(select state from dcrs where dcrs.id = dcr_id) is distinct from 'closed'$$);
call track_revisions('calls');

create table unlock_requests (
  id uuid primary key,
  rep_id uuid not null references users,
  date date not null,
  reason text not null,
  state text not null check (state in ('requested', 'granted', 'declined')),
  comment text,
  requested_at timestamptz not null default app_now(),
  decided_at timestamptz,
  decided_by uuid references users
);
create index on unlock_requests (rep_id, date);
create index on unlock_requests (requested_at) where state = 'requested';
create index on unlock_requests (decided_at) where state = 'declined';
call share_by_rep('unlock_requests');
call let_rep_write('unlock_requests', $$state = 'requested'$$, $$state = 'requested'$$);
call track_revisions('unlock_requests');

create table unlocks (
  id uuid primary key default gen_random_uuid(),
  rep_id uuid not null references users,
  date date not null,
  reason text not null,
  admin_id uuid not null references users default my_id(),
  at timestamptz not null default app_now()
);
create index on unlocks (rep_id, date);
create index on unlocks (at);
call share_by_rep('unlocks');

create table tour_plans (
  id uuid primary key,
  rep_id uuid not null references users,
  month year_month not null,
  state text not null check (state in ('draft', 'submitted', 'approved', 'rejected')),
  days jsonb not null,
  edited_at timestamptz not null,
  deleted boolean not null default false
);
create index on tour_plans (rep_id, month);

create table leaves (
  id uuid primary key,
  rep_id uuid not null references users,
  from_date date not null,
  to_date date not null check (to_date >= from_date),
  reason text not null,
  state text not null check (state in ('submitted', 'approved', 'rejected')),
  deleted boolean not null default false
);
create index on leaves (rep_id, to_date);

-- A month with no row is a draft.
create table statements (
  id uuid primary key,
  rep_id uuid not null references users,
  month year_month not null,
  state text not null check (state in ('submitted', 'approved', 'rejected')),
  total numeric(14, 2) not null,
  unique (rep_id, month)
);

do $$
declare
  name regclass;
begin
  foreach name in array array['tour_plans', 'leaves', 'statements'] loop
    execute format(
      'alter table %s add comment text, add decided_at timestamptz,
         add decided_by uuid references users check (decided_by <> rep_id)', name);
    execute format('create index on %s (rep_id) where state = ''submitted''', name);
    call share_by_rep(name);
    call track_revisions(name);
    call let_rep_write(name, $c$state <> 'approved'$c$, $c$state in ('draft', 'submitted')$c$);
    execute format('grant update (state, comment, decided_at, decided_by) on %s to crm_manager', name);
    execute format(
      'create policy manager_decides on %s for update to crm_manager
         using (rep_id = any ((select my_reps())::uuid[]) and state = ''submitted'')
         with check (decided_by = (select my_id()))', name);
  end loop;
end $$;

-- A rep may also discard a plan that was rejected, which keeps its state.
alter policy rep_adds on tour_plans with check (
  rep_id = (select my_id()) and (state in ('draft', 'submitted') or (deleted and state = 'rejected')));
alter policy rep_edits on tour_plans with check (
  rep_id = (select my_id()) and (state in ('draft', 'submitted') or (deleted and state = 'rejected')));

create table day_templates (
  id uuid primary key,
  rep_id uuid not null references users,
  weekday int not null check (weekday between 1 and 7),
  route_area_ids uuid[] not null,
  unique (rep_id, weekday)
);
call share_by_rep('day_templates');
call let_rep_write('day_templates', 'true', 'true');
call track_revisions('day_templates');

create table expenses (
  id uuid primary key,
  rep_id uuid not null references users,
  -- The day that the money is for, and the month whose statement pays it.
  date date not null,
  month year_month not null,
  kind text not null check (kind in ('DA', 'travel', 'other', 'adjustment')),
  amount numeric(14, 2) not null check (amount >= 0 or kind = 'adjustment'),
  note text not null default '',
  deleted boolean not null default false
);
create unique index expenses_once_a_day on expenses (rep_id, date, kind, month) where kind <> 'other';
create index on expenses (rep_id, month);
call share_by_rep('expenses');
call let_rep_write('expenses', 'true', $$not exists (
  select from statements s
  where s.rep_id = expenses.rep_id and s.month = expenses.month and s.state <> 'rejected')$$);
call track_revisions('expenses');

create table targets (
  rep_id uuid not null references users,
  month year_month not null,
  product_id uuid not null references products,
  qty int not null check (qty >= 0),
  value numeric(18, 2) not null check (value >= 0),
  deleted boolean not null default false,
  primary key (rep_id, month, product_id)
);
create index on targets (month);
call share_by_rep('targets');
call track_changes('targets');

create table sales (
  id uuid primary key default gen_random_uuid(),
  rep_id uuid not null references users,
  source text not null check (source in ('rep', 'upload')),
  kind text not null check (kind in ('primary', 'secondary')),
  month year_month not null,
  product_id uuid not null references products,
  from_outlet_id uuid references outlets,
  to_outlet_id uuid references outlets,
  -- A seller may lie in another territory, of which the rep sees only this name.
  from_name text,
  to_name text,
  territory_id uuid references territories,
  qty int not null,
  value numeric(18, 2) not null,
  deleted boolean not null default false
);
create unique index sales_key
  on sales (rep_id, month, kind, product_id, source, from_outlet_id, to_outlet_id) nulls not distinct
  where not deleted;
create index on sales (month);
call share_by_rep('sales');
call let_rep_write('sales', $$source = 'rep'$$, $$source = 'rep'$$);
call track_revisions('sales');
create index on sales (rep_id, tx);

create table dispatches (
  id uuid primary key default gen_random_uuid(),
  rep_id uuid not null references users,
  date date not null,
  product_id uuid not null references products,
  reference text not null default '',
  qty int not null,
  deleted boolean not null default false,
  unique (rep_id, date, product_id, reference)
);
call share_by_rep('dispatches');
call track_changes('dispatches');
