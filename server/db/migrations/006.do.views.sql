-- One row per line of a call. Each view reads as its caller, so the policies on calls apply.
create view sample_lines with (security_invoker) as
select c.id as call_id, c.rep_id, c.date, c.outlet_id, c.outlet_name, c.outlet_type, c.territory_id,
  (line ->> 'productId')::uuid as product_id, (line -> 'qty')::int as qty
from calls c, jsonb_array_elements(c.samples) line
where not c.deleted;

create view order_lines with (security_invoker) as
select c.id as call_id, c.rep_id, c.date, c.outlet_id, c.outlet_name, c.outlet_type, c.territory_id,
  (line ->> 'productId')::uuid as product_id, (line -> 'qty')::int as qty, (line -> 'value')::numeric as value
from calls c, jsonb_array_elements(c.orders) line
where not c.deleted;

create view audit_lines with (security_invoker) as
select c.id as call_id, c.rep_id, c.date, c.time, c.outlet_id, c.outlet_name, c.territory_id,
  (line ->> 'doctorId')::uuid as doctor_id, line ->> 'doctorName' as doctor_name,
  (line ->> 'ownProductId')::uuid as product_id, (line -> 'ownQty')::int as own_qty,
  line ->> 'competitorName' as competitor_name, (line -> 'competitorQty')::int as competitor_qty
from calls c, jsonb_array_elements(c.rcpa) line
where not c.deleted;

create view detail_view_lines with (security_invoker) as
select c.id as call_id, c.rep_id, c.date, c.outlet_id, c.territory_id,
  (line ->> 'assetId')::uuid as asset_id, (line -> 'seconds')::int as seconds
from calls c, jsonb_array_elements(c.detail_views) line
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

grant select on sample_lines, order_lines, audit_lines, detail_view_lines, counted_sales, plans_in_force
  to crm_system, crm_admin, crm_manager, crm_rep;
