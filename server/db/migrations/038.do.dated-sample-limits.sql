-- What a sample limit rested on before each change, as {first date on which it no longer held: values}.
alter table settings add past_sample_rules jsonb not null default '{}';
alter table products add past_sample_rules jsonb not null default '{}';

-- The argument names the column that counts beside the limit. Of a day's changes, the last one holds all day.
create function keep_sample_rule() returns trigger language plpgsql as $$
begin
  new.past_sample_rules := jsonb_build_object(app_today(),
    jsonb_build_object('sample_limit', old.sample_limit, tg_argv[0], to_jsonb(old) -> tg_argv[0])) || old.past_sample_rules;
  return new;
end $$;
create trigger keep_sample_rule before update on settings for each row
  when (old.sample_limit is distinct from new.sample_limit or old.year_start_month <> new.year_start_month)
  execute function keep_sample_rule('year_start_month');
create trigger keep_sample_rule before update on products for each row
  when (old.sample_limit is distinct from new.sample_limit or old.kind <> new.kind)
  execute function keep_sample_rule('kind');

-- The rules that a row of settings or products has had, each with its dates.
create function sample_rules(owner jsonb) returns table (dates daterange, rule jsonb) language sql stable as $$
  select daterange(lag(until::date) over (order by until::date), until::date), rule
  from jsonb_each(owner -> 'past_sample_rules' || jsonb_build_object('infinity', owner)) rules (until, rule)
$$;

create function ever_had_sample_limits() returns boolean language sql stable
return has_sample_limits() or exists (
  select from (select past_sample_rules from settings union all select past_sample_rules from products) past
  where past_sample_rules @? '$.*.sample_limit ? (@ != null)');

-- A call is judged by the limit and the year of its own date.
create or replace function samples_over_limit(ids uuid[], first_date date, last_date date)
returns table (call_id uuid, product_id uuid, excess int, reason text)
language plpgsql stable set role = crm_system as $$
begin
  return query
  with limits as materialized (
    select p.id as product, own.dates * company.dates as dates,
      make_interval(months => (company.rule ->> 'year_start_month')::int - 1) as shift,
      coalesce(own.rule ->> 'sample_limit',
        case own.rule ->> 'kind' when 'product' then company.rule ->> 'sample_limit' end)::int as allowed
    from settings s, sample_rules(to_jsonb(s)) company, products p, sample_rules(to_jsonb(p)) own
    where own.dates * company.dates && daterange(first_date, last_date, '[]')
  ), given as (
    select c.id, c.rep_id, c.date, c.over_limit_reason, product, shift, sum(qty) as qty,
      sum(sum(qty)) over (
        partition by doctor_id, product, shift, date_trunc('year', c.date - shift) order by c.time, c.id) as so_far
    from (
      select o.id as doctor_id, unnest(o.id || o.merged_ids) as outlet_id from outlets o
      where o.id in (select coalesce(merged_into, id) from outlets join unnest(ids) id using (id))
    ) doctors
    join calls c using (outlet_id)
    cross join lateral (
      select (line ->> 'productId')::uuid as product, (line -> 'qty')::int as qty from jsonb_array_elements(c.samples) line
    ) lines
    cross join (select distinct shift from limits where allowed is not null) years
    where not c.deleted and c.samples <> '[]'
      and c.date between (date_trunc('year', first_date - shift) + shift)::date and last_date
    group by doctor_id, c.id, product, shift
  )
  select given.id, product, least(qty, so_far - allowed)::int, over_limit_reason
  from given join limits using (product, shift)
  where dates @> date and so_far > allowed and date >= first_date
    and ((select app_setting('app.role')) = 'admin' or rep_id = any ((select my_reps())::uuid[]));
end $$;
