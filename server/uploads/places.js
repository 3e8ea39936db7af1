// Territories and areas, as uploads name them.
import memoize from 'lodash/memoize.js';
import { sql } from '../db/sql.js';
import { routeAreas, territories } from '../db/tables.js';
import { quoted, reject } from './faults.js';
import { indexBy, preferring } from './matching.js';
import { fold } from './reader/text.js';

export const TERRITORY_NAMES = ['territory, territory name'];
export const AREA_NAMES = [
  'area, area name, route area',
  'beat, beat name, patch, patch name, route, route name, route / patch, patch / route, beat / patch, area / patch, route / beat, beat / route, area / beat',
  'town, town name, locality',
];

export const loadPlaces = async tx => ({
  territories: await tx.rows(
    sql`select ${territories.stored} from territories`,
  ),
  areas: await tx.rows(
    sql`select ${routeAreas.stored} from route_areas where not deleted`,
  ),
});

// Stored names may differ in spacing alone, and then the one spelled as given is meant.
export const closest = (records, name) =>
  preferring(records, one => one.name.toLowerCase() === name.toLowerCase())[0];

export function areaFinder(places) {
  const territoriesNamed = indexBy(places.territories, one => fold(one.name));
  const names = new Map(places.territories.map(({ id, name }) => [id, name]));
  const areasNamed = indexBy(
    places.areas.map(one => ({
      ...one,
      territory: names.get(one.territoryId),
    })),
    one => fold(one.name),
  );

  function find({ area, territory }) {
    let found = areasNamed(fold(area));
    if (territory) {
      const { id } =
        closest(territoriesNamed(fold(territory)), territory) ??
        reject(`Unknown territory ${quoted(territory)}`);
      found = found.filter(one => one.territoryId === id);
    }
    if (!found.length) {
      reject(
        `Unknown area ${quoted(area)}${territory ? ` in ${territory}` : ''}. Add it to its territory first.`,
      );
    }
    if (found.some(one => one.territoryId !== found[0].territoryId)) {
      const some = found.slice(0, 3).map(one => one.territory);
      reject(
        `The area ${quoted(area)} is in ${found.length} territories (${some.sort().join(', ')}${found.length > 3 ? ', …' : ''}). Give the territory.`,
      );
    }
    return closest(found, area);
  }

  return memoize(find, ({ area, territory = '' }) => `${area}\n${territory}`);
}
