-- Who changed which target from what. Nulls mean that there was, or is, no target.
-- It has no foreign keys, whose checks would double the time of a large upload; targets has them.
create table target_changes (
  at timestamptz not null,
  user_id uuid not null,
  rep_id uuid not null,
  product_id uuid not null,
  month year_month not null,
  old_qty int,
  old_value numeric(18, 2),
  new_qty int,
  new_value numeric(18, 2)
);
create index on target_changes (at);
create index on target_changes (rep_id, month);
call share('target_changes', null);
revoke insert, update, delete on target_changes from crm_admin;

-- Writes made by no user, such as a restore, are not changes.
create function record_target_changes() returns trigger language plpgsql set role = crm_system as $$
declare
  who uuid := my_id();
  moment timestamptz := app_now();
begin
  if who is null then
    return null;
  elsif tg_op = 'INSERT' then
    insert into target_changes
    select moment, who, rep_id, product_id, month, null, null, qty, value from new_rows where not deleted;
  else
    -- A full join is never planned as a nested loop, however few rows the first statement had.
    insert into target_changes
    select moment, who, rep_id, product_id, month, o.qty, o.value, n.qty, n.value
    from (select * from old_rows where not deleted) o
    full join (select * from new_rows where not deleted) n using (rep_id, month, product_id)
    where (o.qty, o.value) is distinct from (n.qty, n.value);
  end if;
  return null;
end $$;
create trigger record_added after insert on targets referencing new table as new_rows
  for each statement execute function record_target_changes();
create trigger record_changed after update on targets referencing old table as old_rows new table as new_rows
  for each statement execute function record_target_changes();

-- A target is removed by marking it, which is what phones and the history see.
revoke delete on targets from crm_admin;
