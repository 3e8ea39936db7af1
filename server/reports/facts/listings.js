const WAS_HELD = `exists (select from holdings h
  where h.territory_id = v.territory_id and h.from_date <= :to and v.from_date < h.to_date)`;

// `sql`, read from `v`: an outlet's listing at the period's end. A manager gets the last version that
// the team had held by then, which a territory gained later does not change.
export const lastListed = (scope, outletId, sql) => `(
  select ${sql} from listings v
  where v.outlet_id = ${outletId} and v.from_date <= :to and ${scope.seesAll ? 'true' : WAS_HELD}
  order by v.from_date desc, v.from_at desc limit 1)`;
