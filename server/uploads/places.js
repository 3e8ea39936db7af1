// Territories and areas, as uploads name them.
import { randomUUID } from 'node:crypto';
import memoize from 'lodash/memoize.js';
import { sql } from '../db/sql.js';
import { routeAreas, territories } from '../db/tables.js';
import { quoted, reject } from './faults.js';
import { distinct, indexBy, preferring } from './matching.js';
import * as cell from './reader/cells.js';
import { fold } from './reader/text.js';

export const TERRITORY_NAMES = ['territory, territory name'];
export const HEADQUARTERS_NAMES = [
  'headquarters, headquarter, hq, hq name, hq town',
];
export const AREA_NAMES = [
  'area, area name, route area',
  'beat, beat name, patch, patch name, route, route name, route / patch, patch / route, beat / patch, area / patch, route / beat, beat / route, area / beat',
  'cluster, cluster name, territory / cluster',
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

// Every territory that the rows may mean.
export function territoryIdsNamed(places, rows) {
  const keysOf = valueOf => new Set(distinct(rows, valueOf).map(fold));
  const named = keysOf(one => one.territory ?? one.headquarters);
  const areas = keysOf(one => !one.territory && !one.headquarters && one.area);
  return [
    ...places.territories
      .filter(
        one => named.has(fold(one.name)) || named.has(fold(one.headquarters)),
      )
      .map(one => one.id),
    ...places.areas
      .filter(one => areas.has(fold(one.name)))
      .map(one => one.territoryId),
  ];
}

// Many offices call a rep's ground the HQ, and each town in it a territory.
export function townsAsTerritories(found) {
  const { headquarters, territory, ...rest } = found;
  return headquarters && territory && !found.area
    ? { ...rest, territory: headquarters, area: territory }
    : found;
}

const CATEGORIES = ['HQ', 'EX', 'OUT'];
const UNKNOWN_AREAS = {
  topic: 'areas',
  title: 'What should become of these unknown areas?',
  help: 'Create each, or say which area it is. The category decides pay.',
  forAll: true,
  options: CATEGORIES.map(value => ({ value, label: `Create as ${value}` })),
};

export const distanceCell = cell.decimal(0, 10_000);
const DISTANCES = {
  topic: 'distances',
  title: 'How far is each new area?',
  help: 'One way from the headquarters. It decides travel pay. For many areas, upload them under Territories first.',
  options: [],
  unit: 'km',
  read: text => distanceCell('Distance').read(text, { marks: new Set() }),
};

// `find` gives a row's area. One that the admin has chosen to create has `isNew`.
export function areaFinder(places, ask) {
  const territoriesNamed = indexBy(places.territories, one => fold(one.name));
  const basedAt = indexBy(places.territories, one => fold(one.headquarters));
  const names = new Map(places.territories.map(({ id, name }) => [id, name]));
  const areas = places.areas.map(one => ({
    ...one,
    territory: names.get(one.territoryId),
  }));
  const byId = new Map(areas.map(one => [one.id, one]));
  const areasNamed = indexBy(areas, one => fold(one.name));
  const areasOf = indexBy(areas, one => one.territoryId);
  const optionsOf = memoize(id =>
    areasOf(id).map(one => ({ value: one.id, label: `Same as ${one.name}` })),
  );
  const routeOf = memoize(id => ({
    last: areasOf(id).reduce((last, one) => Math.max(last, one.sequence), 0),
  }));
  const create = memoize(
    (territory, name, category, distanceKm) => ({
      id: randomUUID(),
      territoryId: territory.id,
      territory: territory.name,
      name,
      sequence: (routeOf(territory.id).last += 1),
      category,
      distanceKm,
      isNew: true,
    }),
    (territory, name) => territory.id + fold(name),
  );

  function territoriesMeant({ territory, headquarters }) {
    const name = territory ?? headquarters;
    if (!name) return places.territories;
    const named = closest(territoriesNamed(fold(name)), name);
    if (territory && named) return [named];
    const found = [...new Set([named, ...basedAt(fold(name))])].filter(Boolean);
    return found.length ? found : reject(`Unknown territory ${quoted(name)}`);
  }

  // Gives the stored `area`, or else the one `territory` in which it could be made.
  function lookUp(values) {
    const { area } = values;
    const meant = territoriesMeant(values);
    const found = areasNamed(fold(area)).filter(
      one =>
        meant === places.territories ||
        meant.some(({ id }) => id === one.territoryId),
    );
    if (!found.length) {
      return meant.length === 1
        ? { territory: meant[0] }
        : reject(
            `Unknown area ${quoted(area)}. Give its territory, and it can be created here.`,
          );
    }
    if (found.some(one => one.territoryId !== found[0].territoryId)) {
      const some = found.slice(0, 3).map(one => one.territory);
      reject(
        `The area ${quoted(area)} is in ${found.length} territories (${some.sort().join(', ')}${found.length > 3 ? ', …' : ''}). Give the territory.`,
      );
    }
    return { area: closest(found, area) };
  }
  const lookUpOnce = memoize(
    lookUp,
    one => `${one.area}\n${one.territory}\n${one.headquarters}`,
  );

  function find(values) {
    const { area, territory } = lookUpOnce(values);
    if (area) return area;
    const subject = `${values.area}, ${territory.name}`;
    const answer = ask(UNKNOWN_AREAS, {
      subject,
      options: optionsOf(territory.id),
      message: `Unknown area ${quoted(values.area)} in ${territory.name}. Create it, or say which area it is.`,
    });
    if (byId.has(answer)) return byId.get(answer);
    const distanceKm =
      answer === 'HQ'
        ? 0
        : ask(DISTANCES, {
            subject,
            message: `Give the distance of the new area ${quoted(values.area)} in ${territory.name}. It decides travel pay.`,
          });
    return create(territory, values.area, answer, distanceKm);
  }

  // A retired outlet may be in an area that was removed.
  return { find, areaOf: id => byId.get(id) ?? { name: '', territory: '' } };
}
