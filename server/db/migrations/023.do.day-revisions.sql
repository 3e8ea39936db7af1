-- A revision of one day's plan, which the rep makes from the day itself. A date has at most one.
create table day_revisions (
  id uuid primary key,
  rep_id uuid not null references users,
  date date not null,
  work_type text not null check (work_type in ('meeting', 'training', 'camp', 'transit', 'leave')),
  half boolean not null default false,
  route_area_ids uuid[] not null default '{}',
  reason text,
  state text not null check (state in ('submitted', 'approved', 'rejected')),
  deleted boolean not null default false,
  comment text,
  decided_at timestamptz,
  decided_by uuid references users check (decided_by <> rep_id),
  unique (rep_id, date)
);
call share_by_rep('day_revisions');
call let_rep_write('day_revisions', $$state <> 'approved'$$, $$state = 'submitted'$$);
call track_revisions('day_revisions');
create index on day_revisions (rep_id, tx);
create index on day_revisions (date);
create index on day_revisions (rep_id) where state = 'submitted';

grant update (state, comment, decided_at, decided_by) on day_revisions to crm_manager;
create policy manager_decides on day_revisions for update to crm_manager
  using (rep_id = any ((select my_reps())::uuid[]) and state <> 'rejected')
  with check (decided_by = (select my_id()));

create trigger keep_decision after update on day_revisions for each row
  when (old.decided_at is not null and (old.state, old.decided_at) is distinct from (new.state, new.decided_at))
  execute function keep_decision();

create function revive_revised_areas() returns trigger language plpgsql as $$
begin
  perform revive_areas(new.route_area_ids);
  return null;
end $$;
create trigger revive_areas after insert or update of route_area_ids on day_revisions for each row
  when (new.route_area_ids <> '{}') execute function revive_revised_areas();

alter table dcrs
  -- The areas in which the rep spent the nights before and after the day. Null is headquarters.
  add start_area_id uuid,
  add night_area_id uuid,
  drop constraint dcrs_closed_as_check,
  add constraint dcrs_closed_as_check
    check (closed_as in ('field', 'meeting', 'training', 'camp', 'transit', 'leave', 'holiday'));
