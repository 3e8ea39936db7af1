// Outlets as the territory view shows them: with their area and this month's visit progress.
import { monthOf, monthStart } from '../../domain/dates/dates.js';
import { normsFor } from '../../domain/outlets/outlets.js';
import { visitProgress } from '../../domain/calls/visits.js';
import { sql } from '../db/sql.js';
import { outlets, visitNorms } from '../db/tables.js';

// The outlets that meet `condition`, in the order of their names.
export async function loadRows(tx, today, condition) {
  const month = monthOf(today);
  const [found, allNorms] = await Promise.all([
    tx.rows(
      sql`select o.*, a.name as area_name, a.sequence as area_order, t.name as territory_name
       from (select ${outlets.shown}, search_key from outlets where ${condition}) o
       join route_areas a on a.id = o."routeAreaId" join territories t on t.id = a.territory_id
       order by search_key, o.id`,
    ),
    tx.rows(sql`select ${visitNorms.shown} from visit_norms where not deleted`),
  ]);
  const met = await tx.rows(
    sql`select * from outlet_meetings(${found.map(row => row.id)}, ${monthStart(month)})`,
  );
  const meetingsOf = new Map(met.map(row => [row.id, row.meetings]));
  const rules = {
    norms: normsFor(allNorms, month),
    date: today,
  };
  return found.map(row => ({
    ...row,
    progress: visitProgress(
      row,
      (meetingsOf.get(row.id) ?? []).map(date => ({ date, outcome: 'met' })),
      rules,
    ),
  }));
}

export const loadTerritoryRows = (tx, today, territoryId) =>
  loadRows(tx, today, sql`territory_id = ${territoryId}`);
