-- When an unlock was asked for, and who decided it.
alter table unlock_requests
  add requested_at timestamptz not null default app_now(),
  add decided_at timestamptz,
  add decided_by uuid references users;
create index on unlock_requests (requested_at) where state = 'requested';
create index on unlock_requests (decided_at) where state = 'declined';
