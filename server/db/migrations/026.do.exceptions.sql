-- The limits of the exceptions report that an admin has changed.
alter table settings add exception_limits jsonb not null default '{}';

-- When a call that has since been edited was first entered. recorded_at is the time of its latest edit.
alter table calls add first_recorded_at timestamptz;

-- What reps changed on their own lists. Such a change counts from the next month, so each row compares
-- the outlet as the rep left it with what counted in the month of `date`.
create table list_changes (
  rep_id uuid not null references users,
  date date not null,
  outlet_id uuid not null,
  outlet_name text not null,
  kind text not null check (kind in ('visits', 'retirement')),
  old_class text,
  new_class text,
  old_visits int,
  new_visits int,
  reason text
);
create index on list_changes (date);
create index on list_changes (outlet_id);
call share_by_rep('list_changes');
revoke insert, update, delete on list_changes from crm_admin;

create function record_list_change() returns trigger language plpgsql set role = crm_system as $$
declare
  today date := app_today();
  month_start date := date_trunc('month', today::timestamp);
begin
  if (new.visit_class, new.visits_per_month) is distinct from (old.visit_class, old.visits_per_month) then
    delete from list_changes where outlet_id = new.id and kind = 'visits' and date >= month_start;
    insert into list_changes (rep_id, date, outlet_id, outlet_name, kind, old_class, new_class, old_visits, new_visits)
    values (my_id(), today, new.id, new.name, 'visits',
      case when new.class_from > today then new.earlier_class else new.visit_class end, new.visit_class,
      case when new.visits_from > today then new.earlier_visits_per_month else new.visits_per_month end,
      new.visits_per_month);
  end if;
  if new.retired <> old.retired then
    delete from list_changes where outlet_id = new.id and kind = 'retirement' and date >= month_start;
    insert into list_changes (rep_id, date, outlet_id, outlet_name, kind, reason)
    select my_id(), today, new.id, new.name, 'retirement', new.retired_reason where new.retired;
  end if;
  return null;
end $$;

-- Correcting an outlet on the day that it was added is not a change of the list.
create trigger record_list_change after update of visit_class, visits_per_month, retired on outlets
  for each row when (app_setting('app.role') = 'rep' and new.listed_from < app_today())
  execute function record_list_change();
