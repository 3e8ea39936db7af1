-- With its code, a user chooses a password. Each user has at most one.
create table one_time_codes (
  user_id uuid primary key references users,
  code_hash text not null,
  expires_at timestamptz not null
);
call protect('one_time_codes');
