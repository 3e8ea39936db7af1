-- What lets a day's status and pay follow corrections to its calls, plan, leave, unlocks and rates.
alter table dcrs
  -- What the last close reported the day as, and the planned areas that a meeting is paid by.
  add closed_as text check (closed_as in ('field', 'meeting', 'leave', 'holiday')),
  add paid_area_ids uuid[],
  add unlocked_at timestamptz;

-- An entry of the log that takes an unlock back.
alter table unlocks add locked boolean not null default false;

alter table allowances add deleted boolean not null default false;

-- The last day as first approved, once an approver has shortened or cancelled the leave. Cancelled leave is rejected.
alter table leaves add approved_to date;
grant update (to_date, approved_to) on leaves to crm_manager;
create policy manager_amends on leaves for update to crm_manager
  using (rep_id = any ((select my_reps())::uuid[]) and state = 'approved')
  with check (decided_by = (select my_id()));

-- False until the server has reviewed the days that were closed before this migration.
alter table installation add days_reviewed boolean not null default false;
alter table installation alter days_reviewed set default true;

-- A request as it stood under a decision that a resubmission or a later decision has replaced.
create table past_decisions (
  id uuid primary key default gen_random_uuid(),
  rep_id uuid not null references users,
  table_name text not null,
  request jsonb not null
);
create index on past_decisions (rep_id);
call share_by_rep('past_decisions');

create function keep_decision() returns trigger language plpgsql set role = crm_system as $$
begin
  insert into past_decisions (rep_id, table_name, request)
  values (old.rep_id, tg_table_name, to_jsonb(old) - 'tx' - 'digests');
  return null;
end $$;

do $$
declare
  name regclass;
begin
  foreach name in array array['tour_plans', 'leaves', 'statements'] loop
    execute format(
      'create trigger keep_decision after update on %s for each row
         when (old.decided_at is not null and (old.state, old.decided_at) is distinct from (new.state, new.decided_at))
         execute function keep_decision()', name);
  end loop;
end $$;

-- Without its stamp, or every phone would pull its rep's whole history.
alter table dcrs disable trigger stamp;
set local role crm_system;

update dcrs d set closed_as = case
    when category is null and exists (
      select from plans_in_force p where p.rep_id = d.rep_id and p.month = to_char(d.date, 'YYYY-MM')
        and p.days @> jsonb_build_array(jsonb_build_object('date', d.date, 'workType', 'holiday'))) then 'holiday'
    when category is null then 'leave'
    when call_count > 0 then 'field'
    when state = 'unlocked' and exists (select from calls c where (c.rep_id, c.date) = (d.rep_id, d.date)) then 'field'
    else 'meeting' end
where closed_at is not null;

-- A meeting keeps its category where its areas may have been given another since.
update dcrs d set paid_area_ids = (
  select ids
  from plans_in_force p, planned_areas(jsonb_path_query_array(
    p.days, '$[*] ? (@.date == $date && @.workType == "meeting")', jsonb_build_object('date', d.date))) ids
  where p.rep_id = d.rep_id and p.month = to_char(d.date, 'YYYY-MM')
    and exists (select from route_areas a where a.id = any (ids) and a.updated_at > d.closed_at))
where closed_as = 'meeting';

-- Phones need the time of an unlock, and that of each answer, to tell which came last.
update dcrs d set tx = pg_current_xact_id(),
  unlocked_at = (select max(at) from unlocks u where (u.rep_id, u.date) = (d.rep_id, d.date))
where unlock_count > 0 and (state = 'unlocked' or exists (
  select from unlock_requests r where (r.rep_id, r.date) = (d.rep_id, d.date) and r.state = 'declined'));
update unlock_requests set tx = pg_current_xact_id() where state = 'declined';

-- Rejections that a resubmission overwrote are still in the audit log.
insert into past_decisions (rep_id, table_name, request)
select (r.request ->> 'rep_id')::uuid, r.table_name, r.request - 'tx' - 'digests' || (a.details - 'repId')
  || jsonb_build_object('state', 'rejected', 'decided_at', a.at, 'decided_by', a.user_id)
from audit_log a join (
  select 'tourPlan.rejected' as action, 'tour_plans' as table_name, id, decided_at, to_jsonb(p) as request from tour_plans p
  union all select 'statement.rejected', 'statements', id, decided_at, to_jsonb(s) from statements s
) r on r.action = a.action and r.id::text = a.details ->> 'id'
where r.decided_at is distinct from a.at;

reset role;
alter table dcrs enable trigger stamp;
