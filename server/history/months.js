// One rep's records of one month, as lists to select side by side. $1 is the rep and $2 the month.
import { jsonList } from '../db/table.js';
import { expenses, leaves, sales, tourPlans } from '../db/tables.js';

const LIVE = 'rep_id = $1 and not deleted';
const FIRST_DAY = `($2 || '-01')::date`;
const ofMonth = table =>
  `select ${table.shown} from ${table.name} where ${LIVE} and month = $2::text`;

const LISTS = {
  tourPlans: ofMonth(tourPlans),
  expenses: ofMonth(expenses),
  sales: ofMonth(sales),
  leaves: `select ${leaves.shown} from leaves where ${LIVE}
    and to_date >= ${FIRST_DAY} and from_date < ${FIRST_DAY} + interval '1 month'`,
  areas: `select id, name from route_areas where id in (
    select (jsonb_path_query(days, '$[*].routeAreaIds[*]') #>> '{}')::uuid
    from tour_plans where ${LIVE} and month = $2::text)`,
  // The closed days behind the month's automatic lines.
  days: `select date, km, suggested_km as "suggestedKm" from dcrs where rep_id = $1 and date in (
    select date from expenses where ${LIVE} and month = $2::text and kind <> 'other')`,
};

export const readMonth = (tx, { repId, month }, lists) =>
  tx.row(
    `select ${lists.map(name => `${jsonList(LISTS[name])} as "${name}"`)}`,
    [repId, month],
  );
