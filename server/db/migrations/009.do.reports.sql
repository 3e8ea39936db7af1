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

create function tally_added_calls() returns trigger language plpgsql set role = crm_system as $$
begin
  insert into samples_given as tally
  select rep_id, date_trunc('month', date::timestamp), (line ->> 'productId')::uuid, sum((line -> 'qty')::int)
  from (select rep_id, date, jsonb_array_elements(samples) as line from added where not deleted) lines
  group by 1, 2, 3
  on conflict (rep_id, month_start, product_id) do update set qty = tally.qty + excluded.qty;
  return null;
end $$;
create trigger tally_added_calls after insert on calls referencing new table as added
  for each statement execute function tally_added_calls();

-- By row, so that a push which changes no samples pays nothing. A call never changes its rep or date.
create function tally_changed_call() returns trigger language plpgsql set role = crm_system as $$
begin
  insert into samples_given as tally
  select new.rep_id, date_trunc('month', new.date::timestamp), (line ->> 'productId')::uuid,
    sum(sign * (line -> 'qty')::int)
  from (values (-1, old.samples, old.deleted), (1, new.samples, new.deleted)) versions (sign, samples, deleted),
    jsonb_array_elements(samples) line
  where not deleted
  group by 3
  on conflict (rep_id, month_start, product_id) do update set qty = tally.qty + excluded.qty;
  return null;
end $$;
create trigger tally_changed_call after update on calls
  for each row when (old.samples <> new.samples or old.deleted <> new.deleted)
  execute function tally_changed_call();
