// What the database holds, read from its catalogue so that no table can be forgotten.
import { join, raw, sql } from '../db/sql.js';

const OURS = sql`relnamespace = 'public'::regnamespace and pg_has_role(relowner, 'usage')`;

// [{name, types}], where `types` gives each column's. Generated columns are left out, and so are
// transaction stamps, which mean nothing in another cluster and are made afresh by their default.
export async function listTables(client) {
  const { rows } = await client.query(sql`
    select relname as name, json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
    from pg_class c join pg_attribute on attrelid = c.oid
    where ${OURS} and relkind = 'r' and relname <> 'schema_version'
      and attnum > 0 and not attisdropped and attgenerated = '' and atttypid <> 'xid8'::regtype
    group by relname order by relname`);
  return rows;
}

// [{drop, add}]: the statements that take each foreign key away and put it back.
export async function listForeignKeys(client) {
  const { rows } = await client.query(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(k.oid)) as add
    from pg_constraint k join pg_class c on c.oid = conrelid where ${OURS} and contype = 'f'`);
  return rows;
}

// Leaves the schema itself, with its grants, and whatever belongs to an extension.
export async function dropEverything(client) {
  const { rows } = await client.query(sql`
    select statement from (
      select oid, format('drop table if exists %s cascade', oid::regclass) as statement
      from pg_class where ${OURS} and relkind = 'r'
      union all select oid, format('drop view if exists %s cascade', oid::regclass)
      from pg_class where ${OURS} and relkind = 'v'
      union all select oid, format('drop routine if exists %s cascade', oid::regprocedure)
      from pg_proc where pronamespace = 'public'::regnamespace and pg_has_role(proowner, 'usage')
      union all select oid, format('drop domain if exists %s cascade', oid::regtype)
      from pg_type where typnamespace = 'public'::regnamespace and pg_has_role(typowner, 'usage') and typtype = 'd'
    ) objects where oid not in (select objid from pg_depend where deptype = 'e')`);
  await client.query(
    join(
      rows.map(row => raw(row.statement)),
      ';',
    ),
  );
}
