// The outlets and areas that a record may name: those that were the rep's when it was made.
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { millis } from '../../domain/dates/dates.js';
import { jsonList, sql } from '../db/sql.js';
import { invalid } from '../errors.js';

const epochMs = column =>
  sql`(extract(epoch from nullif(${column}, 'infinity')) * 1000)::bigint`;

export const HOLDINGS = jsonList(
  sql`select territory_id as "territoryId", ${epochMs(sql`ended_at`)} as "endedAt" from holdings
    where rep_id = my_id()`,
);

const EVER_HELD = sql`territory_id = any ((select my_past_territories())::uuid[])`;

export const AREAS = jsonList(
  sql`select id, territory_id as "territoryId", category, distance_km as "distanceKm" from route_areas
    where ${EVER_HELD}`,
);

// With them come the stockists of other territories, each under the rep's territory that it serves or served.
export const listingsOf = ids =>
  jsonList(sql`select outlet_id as "outletId", ${epochMs(sql`from_at`)} as "fromAt", ${epochMs(sql`to_at`)} as "toAt",
      type, name, route_area_id as "routeAreaId", territory_id as "territoryId", speciality,
      visit_class as "visitClass", listed_to as "listedTo",
      (select other_area_ids from outlets o where o.id = outlet_id) as "otherAreaIds", false as shared
    from listings where outlet_id = any (${ids}::uuid[]) and ${EVER_HELD}
    union all select id, null, ${epochMs(sql`ended_at`)}, type, name, null, territory_id, null, null, null, null, true
    from shared_stockists(my_past_territories())
    order by "fromAt", "territoryId"`);

const endsAfter = (end, instant) => end === null || end > millis(instant);

export const heldAt = (holdings, territoryId, instant) =>
  holdings.some(
    holding =>
      holding.territoryId === territoryId &&
      endsAfter(holding.endedAt, instant),
  );

// Gives `(outletId, {recordedAt, time, date}, label)` → the outlet as it was at `time`.
// With a `date`, an outlet retired before it is refused.
// With `orShared`, it may be another territory's stockist that serves the rep's.
export function outletFinder({ listings, holdings }) {
  const [sharedStockists, own] = partition(listings, 'shared');
  const versionsOf = groupBy(own, 'outletId');
  return (
    outletId,
    { recordedAt, time = recordedAt, date, orShared },
    label = 'The outlet',
  ) => {
    const versions = versionsOf[outletId] ?? [];
    const wasHeld = version =>
      endsAfter(version.toAt, recordedAt) &&
      heldAt(holdings, version.territoryId, recordedAt);
    const held = versions.filter(wasHeld);
    const shared =
      orShared &&
      !held.length &&
      sharedStockists.find(one => one.outletId === outletId && wasHeld(one));
    if (shared) return shared;
    if (!held.length)
      throw invalid(
        `${label} is not in your territory, or has not reached the server`,
      );
    if (
      date &&
      held.every(version => version.listedTo && version.listedTo < date)
    ) {
      throw invalid(
        `${held[0].name} was retired before this call. Restore the outlet, or withdraw the call.`,
      );
    }
    return (
      versions.findLast(version => version.fromAt <= millis(time)) ??
      versions[0]
    );
  };
}

export async function loadAreaIds(tx) {
  return {
    areaIds: new Set(
      (await tx.rows(sql`select id from route_areas where ${EVER_HELD}`)).map(
        area => area.id,
      ),
    ),
  };
}

export function requireAreas(ids, areaIds) {
  if (!ids.every(id => areaIds.has(id)))
    throw invalid('One of the areas is not in your territory');
}
