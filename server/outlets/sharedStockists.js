// The stockists of other territories that serve the given ones.
import { sql } from '../db/sql.js';

const SHOWN = sql`id, type, name, code, phone, address, retired,
  area_name as "areaName", territory_name as "territoryName"`;

export const sharedStockists = territoryIds => sql`
  select ${SHOWN}, array_agg(territory_id order by territory_id) as "territoryIds"
  from shared_stockists(${territoryIds}) where ended_at is null group by 1, 2, 3, 4, 5, 6, 7, 8, 9`;

// Those that meet the condition `changed`. Of one that no longer serves them, only the id is given.
export const changedStockists = (territoryIds, changed) => sql`
  select *, name is null as deleted
  from (select distinct id from shared_stockists(${territoryIds}) where ${changed}) changed
  left join (${sharedStockists(territoryIds)}) serving using (id)`;

// Makes each outlet serve its `otherTerritoryIds` and no others. Save the outlets first: phones
// learn of it by the change to the outlet's row.
export function shareStockists(tx, outlets) {
  const pairs = outlets.flatMap(({ id, otherTerritoryIds }) =>
    (otherTerritoryIds ?? []).map(served => ({ id, served })),
  );
  tx.send(
    sql`update stockist_territories set ended_at = app_now()
      where outlet_id = any (${outlets.map(({ id }) => id)}) and ended_at is null`,
  );
  tx.send(
    sql`insert into stockist_territories
      select served, id from json_to_recordset(${JSON.stringify(pairs)}) as given (id uuid, served uuid)
        join outlets using (id)
      where served <> territory_id and type in ('stockist', 'superStockist')
      on conflict (territory_id, outlet_id) do update set ended_at = null`,
  );
}
