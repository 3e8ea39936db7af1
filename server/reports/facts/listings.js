import { and, sql } from '../../db/sql.js';

// `expression`, read from `v`: an outlet's listing at the period's end. A manager gets the last version
// in a territory that the team had held by then, so a territory gained later does not change it.
export function lastListed({ to, isAdmin }, outletId, expression) {
  const visible = and(
    sql`v.from_date <= ${to}`,
    !isAdmin &&
      sql`exists (select from holdings h
        where h.territory_id = v.territory_id and h.from_date <= ${to} and v.from_date < h.to_date)`,
  );
  return sql`(
    select ${expression} from listings v where v.outlet_id = ${outletId} and ${visible}
    order by v.from_date desc, v.from_at desc limit 1)`;
}
