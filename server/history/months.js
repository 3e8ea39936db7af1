// One rep's records of one month, as lists to select side by side.
import { monthEnd, monthStart } from '../../domain/dates/dates.js';
import { identifier, join, jsonList, sql } from '../db/sql.js';
import {
  dayRevisions,
  expenses,
  leaves,
  sales,
  tourPlans,
} from '../db/tables.js';

const live = repId => sql`rep_id = ${repId} and not deleted`;
const inMonth = ({ repId, month }) =>
  sql`${live(repId)} and month = ${month}::text`;
const ofMonth = table => period =>
  sql`select ${table.shown} from ${table.identifier} where ${inMonth(period)}`;
const revisionsIn = ({ repId, month }) =>
  sql`day_revisions where ${live(repId)} and date between ${monthStart(month)} and ${monthEnd(month)}`;

const LISTS = {
  tourPlans: ofMonth(tourPlans),
  expenses: ofMonth(expenses),
  sales: ofMonth(sales),
  leaves: ({
    repId,
    month,
  }) => sql`select ${leaves.shown} from leaves where ${live(repId)}
    and to_date >= ${monthStart(month)} and from_date <= ${monthEnd(month)}`,
  revisions: period =>
    sql`select ${dayRevisions.shown} from ${revisionsIn(period)} order by date`,
  areas: period => sql`select id, name, category from route_areas where id in (
    select (jsonb_path_query(days, '$[*].routeAreaIds[*]') #>> '{}')::uuid
    from tour_plans where ${inMonth(period)}
    union select unnest(route_area_ids) from ${revisionsIn(period)})`,
  // The closed days behind the month's automatic lines.
  days: period => sql`select date, km, suggested_km as "suggestedKm" from dcrs
    where rep_id = ${period.repId} and date in (
    select date from expenses where ${inMonth(period)} and kind <> 'other')`,
};

export function readMonth(tx, period, lists) {
  const columns = lists.map(
    name => sql`${jsonList(LISTS[name](period))} as ${identifier(name)}`,
  );
  return tx.row(sql`select ${join(columns)}`);
}
