import outletKind from '../../domain/records/outlets.js';
import { audit, differences } from '../audit.js';
import { sql } from '../db/sql.js';

const FIELDS = [
  ...Object.keys(outletKind.fields),
  'code',
  'territoryId',
  'otherTerritoryIds',
];
const NAMED = ['routeAreaId', 'otherAreaIds', 'chemistIds'];

// Logs each of `pairs`, an outlet [before, after]. Areas and chemists are written by the names that they have now.
export async function auditOutlets(tx, action, pairs, details) {
  const ids = pairs.flat().flatMap(one => NAMED.flatMap(key => one[key] ?? []));
  const rows = await tx.rows(
    sql`select id, name from route_areas where id = any (${ids})
     union all select id, name from outlets where id = any (${ids})`,
  );
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  const withNames = outlet => ({
    ...outlet,
    routeAreaId: names.get(outlet.routeAreaId),
    otherAreaIds: outlet.otherAreaIds?.map(id => names.get(id)),
    chemistIds: outlet.chemistIds?.map(id => names.get(id)),
  });
  const changes = pairs
    .map(([before, after]) => ({
      id: after.id,
      record: `${after.name} · ${names.get(after.routeAreaId)}`,
      differences: differences(withNames(before), withNames(after), FIELDS),
    }))
    .filter(change => change.differences.length);
  if (details || changes.length) audit(tx, action, { ...details, changes });
}
