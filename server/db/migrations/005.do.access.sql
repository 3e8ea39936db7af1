-- Takes on the server's own role and clock until the transaction ends.
create function act_as_system(at timestamptz) returns void language plpgsql as $$
begin
  perform set_config('role', 'crm_system', true), set_config('app.now', at::text, true);
  perform set_config('app.today', (at at time zone time_zone)::date::text, true) from settings;
end $$;

-- Takes on a user's identity and database role until the transaction ends, and describes the user.
-- An unknown or deactivated user leaves a role with no identity, which sees no rows.
create function act_as(who uuid, at timestamptz) returns json language plpgsql as $$
declare
  me users;
  reps uuid[];
  held uuid[];
  ever_held uuid[];
  result json;
begin
  perform act_as_system(at);
  select * into me from users where id = who and active;
  if not found then
    perform set_config('role', 'crm_rep', true), set_config('app.user_id', '', true);
    return null;
  end if;

  reps := array[me.id];
  if me.role = 'manager' then
    with recursive team as (
      select me.id union select u.id from users u join team on u.manager_id = team.id
    )
    select array_agg(id) into reps from team;
  end if;
  select array_agg(territory_id) filter (where ended_at is null), array_agg(territory_id)
  into held, ever_held from holdings where rep_id = any (reps);

  select json_build_object(
    'id', me.id, 'email', me.email, 'name', me.name, 'role', me.role, 'managerId', me.manager_id,
    'territoryIds', me.territory_ids, 'active', me.active, 'joinedOn', me.joined_on,
    'scopeVersion', me.scope_version, 'epoch', epoch, 'timeZone', time_zone, 'today', app_today())
  into result from settings, installation;

  perform set_config('app.user_id', me.id::text, true), set_config('app.role', me.role, true),
    set_config('app.rep_ids', reps::text, true),
    set_config('app.territory_ids', coalesce(held, '{}')::text, true),
    set_config('app.past_territory_ids', coalesce(ever_held, '{}')::text, true),
    set_config('role', 'crm_' || me.role, true);
  return result;
end $$;

create function authenticate(token_hash text, at timestamptz,
  out account json, out session_id uuid, out device_id text)
language plpgsql as $$
declare
  who uuid;
begin
  perform set_config('role', 'crm_system', true);
  select t.user_id, t.session_id, t.device_id into who, session_id, device_id
  from tokens t where t.hash = token_hash and t.kind = 'access' and t.expires_at > at;
  account := act_as(who, at);
end $$;

-- One writer at a time for a rep's days and pay, and none while the rates change.
create function lock_rep(rep uuid) returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock_shared(1, 0), pg_advisory_xact_lock(2, hashtext(rep::text));
end $$;
create function lock_all_reps() returns void language sql as $$ select pg_advisory_xact_lock(1, 0) $$;

-- The last three visits and the last order of outlets that the caller may see, whoever made them.
-- Calls that the caller holds already (their own, from `held_from` on) are left out.
create function outlet_recalls(ids uuid[], held_from date) returns table (id uuid, calls json)
language plpgsql stable set role = crm_system as $$
begin
  return query
  select o.id, (
    select json_agg(json_build_object(
      'id', c.id, 'repId', c.rep_id, 'repName', (select u.name from users u where u.id = c.rep_id),
      'outletId', c.outlet_id, 'date', c.date, 'time', iso(c.time), 'outcome', c.outcome, 'reason', c.reason,
      'productsDetailed', c.products_detailed, 'samples', c.samples, 'orders', c.orders,
      'orderValue', c.order_value, 'stockistId', c.stockist_id, 'notes', c.notes,
      'nextObjective', c.next_objective) order by c.time desc)
    from (
      select *, row_number() over (order by time desc) as place,
        count(*) filter (where orders <> '[]') over (order by time desc rows unbounded preceding) as orders_so_far
      from calls c where c.outlet_id = o.id and not c.deleted
    ) c
    where (c.place <= 3 or (c.orders <> '[]' and c.orders_so_far = 1))
      and (c.rep_id <> my_id() or c.date < held_from))
  from outlets o
  where o.id = any (ids) and (app_setting('app.role') = 'admin' or o.territory_id = any (my_territories()));
end $$;

-- The caller's outlets on which another rep's call, or an own one before `held_from`, changed since a snapshot.
create function outlets_called_since(seen pg_snapshot, held_from date) returns setof uuid
language plpgsql stable set role = crm_system as $$
begin
  return query
  select c.outlet_id
  from (select distinct rep_id from holdings where territory_id = any (my_territories())) h
  join dcrs d on d.rep_id = h.rep_id and d.tx >= pg_snapshot_xmin(seen) and not pg_visible_in_snapshot(d.tx, seen)
  join calls c on c.rep_id = d.rep_id and c.date = d.date
  where (d.rep_id <> my_id() or d.date < held_from or c.deleted) and not pg_visible_in_snapshot(c.tx, seen);
end $$;

-- Transaction ids mean nothing in another cluster. After a move, every row is stamped again and
-- the epoch changes, which makes phones resend what they hold and pull afresh.
create function adopt_cluster(identifier text) returns void language plpgsql as $$
declare
  name regclass;
begin
  insert into installation (system_identifier) values (identifier) on conflict do nothing;
  update installation set system_identifier = identifier, epoch = gen_random_uuid()
  where system_identifier <> identifier;
  if found then
    for name in select tgrelid from pg_trigger where tgname = 'stamp' loop
      execute format('update %s set tx = pg_current_xact_id()', name);
    end loop;
  end if;
end $$;
