-- What bounds the times that a phone is believed about; see server/sync/devices.js.
alter table devices rename clean_pull_at to caught_up_at;
alter table devices
  -- The pull, made with work still unsent, that will count next as having caught up.
  add behind_at timestamptz,
  -- By record id, {at, rev}: when each record that was refused is taken to have been made.
  add refused jsonb not null default '{}';

-- `edit_key` tells whose run of edits wrote a record last; see server/sync/revisions.js.
create or replace procedure track_revisions(name regclass) language plpgsql as $$
begin
  call track_changes(name);
  execute format(
    'alter table %s add rev int not null default 1, add digests text[] not null default ''{}'', add edit_key text',
    name);
end $$;

do $$
declare
  name regclass;
begin
  foreach name in array array['outlets', 'calls', 'unlock_requests', 'tour_plans', 'leaves', 'statements',
    'day_templates', 'expenses', 'sales'] loop
    execute format('alter table %s add edit_key text', name);
  end loop;
end $$;

-- What a phone said of a statement that it sent again after a restore; see server/expenses/returned.js.
alter table statements add before_restore jsonb;
