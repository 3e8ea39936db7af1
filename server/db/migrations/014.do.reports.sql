-- With this, counting a company's month reads no call.
create index calls_by_day on calls (date, rep_id, outlet_id, outlet_type)
  include (outcome, deviation, order_value, territory_id, deleted);
-- That needs recent pages vacuumed, which by default waits for the table to grow by a fifth.
alter table calls set (autovacuum_vacuum_insert_scale_factor = 0.005);

-- Few calls carry an order, an audit or a manager, so these cost a push little.
create index calls_with_orders on calls (date, rep_id, outlet_id, outlet_type) include (order_value, territory_id)
  where orders <> '[]' and not deleted;
create index calls_with_audits on calls (date) where rcpa <> '[]';
create index calls_with_manager on calls (date, rep_id) where joint_with_manager and not deleted;
create index sales_uploaded on sales (rep_id, month, kind, product_id) where source = 'upload' and not deleted;
create index on dispatches (date);
create index on expenses (month);
create index on tour_plans (month);

-- A sample balance runs from the beginning, and adding up every call ever made takes seconds.
create table samples_given (
  rep_id uuid not null,
  month_start date not null,
  product_id uuid not null,
  qty bigint not null,
  primary key (rep_id, month_start, product_id)
) with (fillfactor = 80);
call share_by_rep('samples_given');

create function tally_samples() returns trigger language plpgsql set role = crm_system as $$
begin
  insert into samples_given as tally
  select rep_id, date_trunc('month', date::timestamp), (line ->> 'productId')::uuid,
    tg_argv[0]::int * sum((line -> 'qty')::int)
  from changed, jsonb_array_elements(samples) line
  where not deleted
  group by 1, 2, 3
  on conflict (rep_id, month_start, product_id) do update set qty = tally.qty + excluded.qty;
  return null;
end $$;
create trigger tally_added_samples after insert on calls referencing new table as changed
  for each statement execute function tally_samples('1');
create trigger tally_new_samples after update on calls referencing new table as changed
  for each statement execute function tally_samples('1');
create trigger tally_old_samples after update on calls referencing old table as changed
  for each statement execute function tally_samples('-1');
