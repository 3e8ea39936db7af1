-- A former rep's approved statement that a restore undid. No phone is left to send it again.
create table lost_approvals (
  rep_id uuid not null references users,
  month year_month not null,
  approved_at timestamptz not null,
  total numeric(14, 2) not null,
  lines jsonb not null,
  primary key (rep_id, month)
);
call share('lost_approvals', 'false');
revoke insert, update, delete on lost_approvals from crm_admin;
