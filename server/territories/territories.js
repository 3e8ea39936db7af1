import { randomUUID } from 'node:crypto';
import { audit } from '../audit.js';
import { jsonList } from '../db/table.js';
import { routeAreas, territories } from '../db/tables.js';
import { invalid, notFound } from '../errors.js';

export const listTerritories = (tx, id = null) =>
  tx.rows(
    `select ${territories.shown},
       ${jsonList(`select ${routeAreas.shown} from route_areas where territory_id = t.id order by sequence, name`)}
         as route_areas
     from territories t where $1::uuid is null or id = $1 order by name`,
    [id],
  );

// Areas are stored in the order given. One that is left out stays, after those given.
export async function saveTerritory(tx, id, given) {
  const [before] = id
    ? await listTerritories(tx, id)
    : [{ id: randomUUID(), routeAreas: [] }];
  if (!before) throw notFound('There is no such territory');
  const territory = {
    id: before.id,
    name: given.name,
    headquarters: given.headquarters ?? given.name,
  };

  const left = new Map(before.routeAreas.map(area => [area.id, area]));
  if (given.routeAreas.some(area => area.id && !left.delete(area.id))) {
    throw invalid('An area is listed twice or belongs to another territory');
  }
  const areas = [...given.routeAreas, ...left.values()];
  if (!areas.length)
    areas.push({ name: territory.headquarters, category: 'HQ', distanceKm: 0 });

  territories.save(tx, [territory]);
  routeAreas.save(
    tx,
    areas.map((area, index) => ({
      ...area,
      id: area.id ?? randomUUID(),
      territoryId: territory.id,
      sequence: index + 1,
    })),
  );
  audit(tx, 'territory.save', territory);
  return (await listTerritories(tx, territory.id))[0];
}
