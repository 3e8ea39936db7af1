// What reps added to their lists, reclassed and retired, for their managers to check and undo.
import { heldFrom } from '../../domain/days/days.js';
import { withConsequences } from '../../domain/outlets/outletEdits.js';
import { PAGE_SIZE } from '../../domain/outlets/territory.js';
import { and, sql } from '../db/sql.js';
import { outlets } from '../db/tables.js';
import { conflict, notFound } from '../errors.js';
import { auditOutlets } from '../outlets/auditOutlets.js';

const UNDOINGS = {
  addition: (change, user) => ({
    retired: true,
    retiredReason: `Adding it was undone by ${user.name}`,
  }),
  visits: change => ({
    visitClass: change.oldClass,
    visitsPerMonth: change.oldVisits,
  }),
  retirement: () => ({ retired: false, retiredReason: null }),
};
export const CHANGE_KINDS = Object.keys(UNDOINGS);

// A change `stands` while the outlet is as the rep left it.
const changesSince = (user, from) => sql`
  select c.*, o.name, o.type, o.speciality, o.route_area_id, o.search_key,
    o.merged_into is null and is_latest and case kind
      when 'addition' then not o.retired and o.merged_ids is null
      when 'retirement' then o.retired
      else (o.visit_class, o.visits_per_month) is not distinct from (new_class, new_visits)
    end as stands
  from (
    select rep_id, date, outlet_id, kind, old_class, new_class, old_visits, new_visits, reason,
      date = max(date) over (partition by outlet_id, kind) as is_latest
    from list_changes where date >= ${from}
      and (kind <> 'visits' or (old_class, old_visits) is distinct from (new_class, new_visits))
    union all
    select created_by, listed_from, id, 'addition', null, visit_class, null, visits_per_month, null, true
    from outlets where listed_from >= ${from} and created_by in (select rep_id from holdings)
  ) c join outlets o on o.id = c.outlet_id
  where ${and(user.role !== 'admin' && sql`rep_id = any (my_reps())`)}`;

export async function listChanges(tx, user, { kind, repId, page }) {
  const matching = sql`from (${changesSince(user, heldFrom(user.today))}) c
    where ${and(kind && sql`kind = ${kind}`, repId && sql`rep_id = ${repId}`)}`;
  const [rows, { count }] = await Promise.all([
    tx.rows(
      sql`select outlet_id, name, type, speciality, rep_id, date, kind, stands,
         old_class, new_class, old_visits, new_visits, reason,
         (select name from users where id = rep_id) as rep_name,
         (select name from route_areas where id = route_area_id) as area_name
       ${matching} order by date desc, search_key, outlet_id, kind limit ${PAGE_SIZE} offset ${page * PAGE_SIZE}`,
    ),
    tx.row(sql`select count(*)::int ${matching}`),
  ]);
  return { rows, count, pageSize: PAGE_SIZE };
}

export async function undoChange(tx, user, { outletId, kind, date }) {
  // Managers cannot write outlets. Reading the change under their own policies is what allows this.
  const before = await tx.asSystem(() =>
    tx.row(
      sql`select ${outlets.stored} from outlets where id = ${outletId} for no key update`,
    ),
  );
  const change = await tx.row(
    sql`select * from (${changesSince(user, heldFrom(user.today))}) c
     where outlet_id = ${outletId} and kind = ${kind} and date = ${date}`,
  );
  if (!change) throw notFound('None of your reps made such a change');
  if (!change.stands)
    throw conflict(`${change.name} has been changed again since then`);

  const after = withConsequences({
    ...before,
    ...UNDOINGS[kind](change, user),
  });
  await tx.asSystem(() => outlets.save(tx, [after]));
  await auditOutlets(tx, 'listChange.undo', [[before, after]], {
    repId: change.repId,
  });
  return {};
}
