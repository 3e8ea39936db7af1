-- What the phone of someone who is no longer a rep still held, for an admin to accept or discard.
create table unsent_work (
  id uuid primary key default gen_random_uuid(),
  rep_id uuid not null references users,
  device_id text not null,
  -- When they were deactivated or given another role.
  left_at timestamptz,
  received_at timestamptz not null default app_now(),
  -- The lists of a push. Text, since jsonb refuses some of the faults that a record may have.
  lists text not null,
  record_count int not null,
  state text not null default 'waiting' check (state in ('waiting', 'accepted', 'discarded', 'returned')),
  -- Once accepted, as JSON: what became of each record, and the pay.
  outcome text,
  comment text,
  decided_at timestamptz,
  decided_by uuid references users check (decided_by <> rep_id),
  -- The device has since signed in as a rep again, and sends its own work.
  superseded boolean not null default false
);
create unique index unsent_work_once on unsent_work (rep_id, device_id) where not superseded;
-- Only admins see it; the count on a manager's Home is of no rows.
call share('unsent_work', 'false');
revoke insert, delete on unsent_work from crm_admin;

-- Takes on the identity that a user would have as an active rep, until the transaction ends.
create function act_as_former_rep(who uuid) returns void language plpgsql as $$
begin
  perform set_config('role', 'crm_system', true);
  perform set_config('app.user_id', who::text, true), set_config('app.role', 'rep', true),
    set_config('app.rep_ids', array[who]::text, true),
    set_config('app.territory_ids', coalesce(array_agg(territory_id) filter (where ended_at is null), '{}')::text, true),
    set_config('app.past_territory_ids', coalesce(array_agg(territory_id), '{}')::text, true)
  from holdings where rep_id = who;
  perform set_config('role', 'crm_rep', true);
end $$;
