-- Each view reads as its caller, so the tables' policies apply.
create view sample_lines with (security_invoker) as
select c.rep_id, c.date, (line ->> 'productId')::uuid as product_id, (line -> 'qty')::int as qty
from calls c, jsonb_array_elements(c.samples) line
where not c.deleted;

-- Where an upload covers a rep, kind, product and month, it counts in place of the rep's own entries.
create view counted_sales with (security_invoker) as
select * from sales s
where not deleted and not exists (
  select from sales u
  where s.source = 'rep' and u.source = 'upload' and not u.deleted
    and (u.rep_id, u.month, u.kind, u.product_id) = (s.rep_id, s.month, s.kind, s.product_id));

-- The last approved version of each month's plan, else the latest that was not rejected.
create view plans_in_force with (security_invoker) as
select distinct on (rep_id, month) id, rep_id, month, state, days
from tour_plans
where not deleted and state <> 'rejected'
order by rep_id, month, decided_at desc nulls last, edited_at desc, id desc;

grant select on sample_lines, counted_sales, plans_in_force
  to crm_system, crm_admin, crm_manager, crm_rep;
