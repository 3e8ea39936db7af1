-- In a handover month, an upload credited to one rep of a territory also counts in place of the other's entries.
-- It is stored, since neither that rep's phone nor their manager may see the upload.
alter table sales add replaced boolean not null default false;

create or replace view counted_sales with (security_invoker) as
select * from sales s
where not deleted and not replaced and not exists (
  select from sales u
  where s.source = 'rep' and u.source = 'upload' and not u.deleted
    and (u.rep_id, u.month, u.kind, u.product_id) = (s.rep_id, s.month, s.kind, s.product_id));

create function is_replaced(entry sales) returns boolean language sql stable as $$
  select exists (
    select from holdings gone join holdings came using (territory_id)
      join sales u on u.rep_id = case entry.rep_id when gone.rep_id then came.rep_id when came.rep_id then gone.rep_id end
    where gone.territory_id = entry.territory_id and came.rep_id <> gone.rep_id and came.to_date > gone.to_date
      and to_char(gone.to_date, 'YYYY-MM') <= entry.month
      and (entry.rep_id = gone.rep_id or to_char(gone.to_date - 1, 'YYYY-MM') = entry.month)
      -- A colleague who was there already has sales of their own, so only the very same sale is covered.
      and (to_char(came.from_date, 'YYYY-MM') = entry.month
        or (u.from_outlet_id, u.to_outlet_id) is not distinct from (entry.from_outlet_id, entry.to_outlet_id))
      and u.source = 'upload' and not u.deleted
      and (u.territory_id, u.month, u.kind, u.product_id) = (entry.territory_id, entry.month, entry.kind, entry.product_id)
  ) or exists (
    select from sales u where u.rep_id is null and not u.deleted
      and (u.territory_id, u.month, u.kind, u.product_id) = (entry.territory_id, entry.month, entry.kind, entry.product_id))
$$;

create function mark_replaced_sales(territory uuid, months text[]) returns void language sql as $$
  update sales s set replaced = not replaced
  where rep_id = any (array(select rep_id from holdings where territory_id = territory)) and territory_id = territory
    and (months is null or month = any (months)) and source = 'rep' and not deleted and replaced <> is_replaced(s)
$$;

create function mark_after_sales() returns trigger language plpgsql set role = crm_system as $$
begin
  perform mark_replaced_sales(territory_id, array_agg(distinct month::text)) from new_rows
  where territory_id in (select territory_id from holdings where isfinite(to_date)) group by territory_id;
  return null;
end $$;
create trigger mark_added after insert on sales referencing new table as new_rows
  for each statement execute function mark_after_sales();
create trigger mark_changed after update on sales referencing new table as new_rows
  for each statement execute function mark_after_sales();

create function mark_after_holding() returns trigger language plpgsql set role = crm_system as $$
begin
  perform mark_replaced_sales(new.territory_id, null);
  return null;
end $$;
create trigger mark_sales after insert or update of from_date, to_date on holdings
  for each row execute function mark_after_holding();

set local role crm_system;
select mark_replaced_sales(territory_id, null) from holdings where isfinite(to_date) group by territory_id;
reset role;
