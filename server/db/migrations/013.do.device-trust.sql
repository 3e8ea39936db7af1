-- What bounds the times that a phone is believed about; see server/sync/devices.js.
alter table devices rename clean_pull_at to caught_up_at;
alter table devices
  -- The pull, made with work still unsent, that will count next as having caught up.
  add behind_at timestamptz,
  -- By record id, {at, rev}: when each record that was refused is taken to have been made.
  add refused jsonb not null default '{}';
