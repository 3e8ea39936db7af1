// Points this month's calls and the plans from this month on at a merge's survivor.
// A call keeps its area and distance, which pay depends on. Revisions are left alone, so that a phone's
// unsent edit still applies.
import { monthOf } from '../../domain/dates/dates.js';
import { isStockist } from '../../domain/outlets/outlets.js';
import { identifier, sql } from '../db/sql.js';
import { redirector } from './redirector.js';

async function rewriteJson(tx, table, name, condition, change) {
  const [rowsOf, column] = [identifier(table), identifier(name)];
  const rows = await tx.rows(
    sql`select id, ${column} as value from ${rowsOf} where ${condition}`,
  );
  const changed = rows.map(({ id, value }) => ({ id, value: change(value) }));
  tx.send(
    sql`update ${rowsOf} t set ${column} = given.value
    from jsonb_to_recordset(${JSON.stringify(changed)}) as given (id uuid, value jsonb) where t.id = given.id`,
  );
}

export async function moveRecords(tx, { ids, survivor, from }) {
  const redirect = redirector(ids.map(id => ({ id, survivor })));
  // The records of a rep who never had the survivor stay under the duplicate, which their manager can see.
  const { repIds } = await tx.row(
    sql`select array(select distinct rep_id from holdings
      where territory_id in (select territory_id from listings where outlet_id = ${survivor.id})
        and was_listed_for(rep_id, ${survivor.id})) as rep_ids`,
  );
  const ofReps = sql`rep_id = any (${repIds})`;
  const recent = sql`${ofReps} and date >= ${from}`;
  const namesOne = (column, path) =>
    sql`jsonb_path_query_array(${column}, ${path}) ?| ${ids}::text[]`;

  tx.send(
    sql`update calls set outlet_id = ${survivor.id}, outlet_name = ${survivor.name},
      speciality = ${survivor.speciality}, visit_class = ${survivor.visitClass}
    where ${recent} and outlet_id = any (${ids})`,
  );
  if (isStockist(survivor.type))
    tx.send(
      sql`update calls set stockist_id = ${survivor.id} where ${recent} and stockist_id = any (${ids})`,
    );
  if (survivor.type === 'doctor') {
    const audited = sql`${recent} and ${namesOne(sql`rcpa`, '$[*].doctorId')}`;
    await rewriteJson(tx, 'calls', 'rcpa', audited, redirect.audit);
  }
  await rewriteJson(
    tx,
    'tour_plans',
    'days',
    sql`${ofReps} and month >= ${monthOf(from)} and ${namesOne(sql`days`, '$[*].outletIds[*]')}`,
    redirect.planDays,
  );

  const replaced = column => sql`array(
    select case when listed = any (${ids}) then ${survivor.id}::uuid else listed end
    from unnest(${column}) with ordinality list (listed, place) group by 1 order by min(place))`;
  // A pull looks for changed calls only on changed days.
  tx.send(
    sql`update dcrs set planned_outlet_ids = ${replaced(sql`planned_outlet_ids`)}
    where ${recent} and (planned_outlet_ids && ${ids}::uuid[]
      or id in (select dcr_id from calls where ${recent} and tx = pg_current_xact_id()))`,
  );
  if (survivor.type === 'chemist')
    tx.send(
      sql`update outlets set chemist_ids = ${replaced(sql`chemist_ids`)} where chemist_ids && ${ids}::uuid[]`,
    );
}
