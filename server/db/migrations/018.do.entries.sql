-- A value that the rep typed stays when the units are corrected. Null on uploads and on older entries.
alter table sales add value_typed boolean;

-- Unchanged, but a view gains its table's new columns only when it is defined again.
create or replace view counted_sales with (security_invoker) as
select * from sales s
where not deleted and not exists (
  select from sales u
  where s.source = 'rep' and u.source = 'upload' and not u.deleted
    and (u.rep_id, u.month, u.kind, u.product_id) = (s.rep_id, s.month, s.kind, s.product_id));

-- A rep who has been transferred pulls afresh, which brings the areas of their former territories.
set local role crm_system;
update users set scope_version = scope_version + 1
where id in (select rep_id from holdings where ended_at is not null);
set local role none;
