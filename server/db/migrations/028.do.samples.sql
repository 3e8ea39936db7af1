-- The packs of one product that a doctor may get in a year. A product's own limit overrides the company's.
alter table settings add sample_limit int check (sample_limit >= 0);
alter table products
  add sample_limit int check (sample_limit >= 0),
  add kind text not null default 'product' check (kind in ('product', 'gift', 'literature'));
alter table calls add over_limit_reason text;

-- Stock that leaves a rep is a negative dispatch. The rows of one return or handover share a move_id.
alter table dispatches
  add kind text not null default 'dispatch' check (kind in ('dispatch', 'return', 'handover')),
  add move_id uuid,
  add check ((kind = 'dispatch') = (move_id is null)),
  drop constraint dispatches_rep_id_date_product_id_reference_key;
create unique index on dispatches (rep_id, date, product_id, reference) where kind = 'dispatch';
create index on dispatches (rep_id, date);

create function has_sample_limits() returns boolean language sql stable
return exists (select from settings where sample_limit is not null)
  or exists (select from products where sample_limit is not null);

-- The samples that these doctors got on calls that the rep's phone does not hold,
-- as {first month of the year: {product: quantity}}. Nothing while no limit is set.
create function samples_elsewhere(ids uuid[], held_from date) returns table (id uuid, years jsonb)
language plpgsql stable set role = crm_system as $$
declare
  shift interval := (select make_interval(months => year_start_month - 1) from settings);
  since date := date_trunc('year', held_from - shift) + shift;
  me uuid := my_id();
  doctor_ids uuid[];
begin
  if not has_sample_limits() then
    return;
  end if;
  doctor_ids := array(select o.id from outlets o
    where o.id = any (ids) and o.type = 'doctor' and o.territory_id = any ((select my_territories())::uuid[]));
  return query
  with given as (
    select o.id as doctor_id, to_char(date_trunc('year', c.date - shift) + shift, 'YYYY-MM') as year,
      line ->> 'productId' as product_id, sum((line -> 'qty')::int) as qty
    from outlets o, unnest(o.id || o.merged_ids) known_as,
      -- Fenced, so that the calls are found by their outlet and not by their date.
      lateral (select date, rep_id, samples from calls where outlet_id = known_as and not deleted offset 0) c,
      jsonb_array_elements(c.samples) line
    where o.id = any (doctor_ids) and c.date >= since and (c.rep_id <> me or c.date < held_from)
    group by 1, 2, 3
  ), by_year as (
    select doctor_id, year, jsonb_object_agg(product_id, qty) as products from given group by 1, 2
  )
  select doctor_id, jsonb_object_agg(year, products) filter (where year is not null)
  from unnest(doctor_ids) doctor_id left join by_year using (doctor_id) group by 1;
end $$;

-- The units by which calls on these doctors passed a yearly limit. Everyone's samples count,
-- but only the calls that the user may see are returned.
create function samples_over_limit(ids uuid[], first_date date, last_date date)
returns table (call_id uuid, product_id uuid, excess int, reason text)
language plpgsql stable set role = crm_system as $$
declare
  shift interval := (select make_interval(months => year_start_month - 1) from settings);
  usual int := (select sample_limit from settings);
begin
  return query
  select given.id, given.product, least(qty, so_far - allowed)::int, over_limit_reason from (
    select c.id, c.rep_id, c.date, c.over_limit_reason, p.id as product, p.allowed, sum((line -> 'qty')::int) as qty,
      sum(sum((line -> 'qty')::int)) over (
        partition by doctor_id, p.id, date_trunc('year', c.date - shift) order by c.time, c.id) as so_far
    from (
      select o.id as doctor_id, unnest(o.id || o.merged_ids) as outlet_id from outlets o
      where o.id in (select coalesce(merged_into, id) from outlets join unnest(ids) id using (id))
    ) doctors
    join calls c using (outlet_id)
    cross join jsonb_array_elements(c.samples) line
    join (
      select id, coalesce(sample_limit, case kind when 'product' then usual end) as allowed from products
    ) p on p.id = (line ->> 'productId')::uuid and p.allowed is not null
    where not c.deleted and c.samples <> '[]'
      and c.date between (date_trunc('year', first_date - shift) + shift)::date and last_date
    group by doctor_id, c.id, p.id, p.allowed
  ) given
  where so_far > allowed and date >= first_date
    and ((select app_setting('app.role')) = 'admin' or rep_id = any ((select my_reps())::uuid[]));
end $$;
