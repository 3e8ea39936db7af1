import { randomUUID } from 'node:crypto';
import { routeAreas, territories } from '../../db/tables.js';
import { quoted, reject } from '../faults.js';
import { changeOf, Claims, indexBy, spelling } from '../matching.js';
import {
  AREA_NAMES,
  closest,
  distanceCell,
  HEADQUARTERS_NAMES,
  loadPlaces,
  TERRITORY_NAMES,
  townsAsTerritories,
} from '../places.js';
import * as cell from '../reader/cells.js';
import { fold } from '../reader/text.js';
import { lockTables, saveTo } from '../writing.js';

const columns = {
  territory: {
    label: 'Territory',
    required: true,
    names: [...TERRITORY_NAMES, 'name'],
    cell: cell.text,
    help: 'Repeated on each of its areas.',
  },
  headquarters: {
    label: 'Headquarters',
    names: HEADQUARTERS_NAMES,
    cell: cell.text,
    help: 'The territory’s own name if blank.',
  },
  area: {
    label: 'Area',
    names: AREA_NAMES,
    cell: cell.text,
    help: 'A territory with none gets one named after its headquarters.',
  },
  sequence: {
    label: 'Sequence',
    names: ['sequence, seq, seq no, sequence no, order, route order'],
    cell: cell.whole(0, 1_000_000),
    help: 'The area’s place on the route. A new area goes last if blank.',
  },
  category: {
    label: 'Category',
    names: [
      'category, area type, area category, station type',
      'territory type, territory category, town type, route type, beat type, patch type, hq / ex / os, hq / ex / out',
      'type',
    ],
    cell: cell.choice([
      ['HQ', 'HQ, Local, Headquarters, Headquarter'],
      ['EX', 'EX, Ex-HQ, Ex-station, Ex-headquarters, Ex-stn'],
      ['OUT', 'OUT, OS, Outstation, Out-stn'],
    ]),
    help: 'HQ, EX or OUT. A new area is HQ if blank.',
  },
  distanceKm: {
    label: 'Distance (km)',
    names: [
      'distance km, distance, distance in km, distance kms, distance from hq, km, kms',
    ],
    cell: distanceCell,
    help: 'One way from the headquarters.',
  },
};

function reinterpret(found) {
  const { territory, ...rest } = found;
  // Name beside Area, with nothing else about a route, is how a list of outlets is headed.
  const isOfRoute = found.headquarters || found.distanceKm || found.sequence;
  if (territory?.[0].short === 'name' && found.area && !isOfRoute) return rest;
  return found.category || found.distanceKm ? townsAsTerritories(found) : found;
}

const PAY_DEFAULTS = {
  topic: 'defaults',
  title: 'Does an unread column decide pay?',
  help: 'If so, say what it is under Columns. Otherwise accept the default.',
  options: [{ value: 'accept', label: 'Accept' }],
};

function planner(stored, rows, { ask, overlooked, keysRead }) {
  const territoriesNamed = indexBy(stored.territories, one => fold(one.name));
  const areasOf = indexBy(stored.areas, area => area.territoryId);
  const areasAt = indexBy(
    stored.areas,
    one => one.territoryId + fold(one.name),
  );
  const claims = new Claims('territory and area');
  const met = new Map();
  const areaChanges = [];

  function meet(name) {
    const before = closest(territoriesNamed(fold(name)), name);
    const key = before?.id ?? fold(name);
    if (met.has(key)) return met.get(key);
    const areas = areasOf(before?.id);
    return {
      key,
      before,
      id: before?.id ?? randomUUID(),
      name: before?.name ?? name,
      hasAreas: areas.length > 0,
      last: areas.reduce((last, area) => Math.max(last, area.sequence), 0),
    };
  }

  const territoryChange = ({ before, id, name }, headquarters) =>
    changeOf(
      before,
      { headquarters: spelling(before?.headquarters, headquarters) },
      { id, name, headquarters: name },
    );

  function placeArea(
    territory,
    { area: name, sequence, category, distanceKm },
  ) {
    const change = changeOf(
      closest(areasAt(territory.id + fold(name)), name),
      { sequence, category, distanceKm },
      {
        id: randomUUID(),
        territoryId: territory.id,
        name,
        sequence: territory.last + 1,
        category: 'HQ',
        distanceKm: 0,
      },
    );
    territory.last = Math.max(territory.last, change.after.sequence);
    territory.hasAreas = true;
    areaChanges.push(change);
    return change;
  }

  const unread = `Not read: ${overlooked.slice(0, 5).map(quoted).join(', ')}`;

  function confirmDefault(key, label) {
    if (!overlooked.length || keysRead.includes(key)) return;
    ask(PAY_DEFAULTS, {
      subject: key,
      label,
      detail: unread,
      message: `No column gives ${columns[key].label}, which decides pay. ${unread}. Say which column it is, or accept the default.`,
    });
  }

  function confirmDefaults({ category, distanceKm }) {
    if (!category) confirmDefault('category', 'Every new area is HQ');
    else if (category !== 'HQ' && distanceKm === undefined)
      confirmDefault('distanceKm', 'Every new area is 0 km away');
  }

  function place(values, row) {
    const { headquarters, area } = values;
    const territory = meet(values.territory);
    const earlier = territory.headquarters;
    if (spelling(earlier, headquarters) !== earlier && earlier)
      reject(`An earlier row gives the headquarters as ${quoted(earlier)}`);
    if (!area && (values.category || values.distanceKm))
      reject('Area is missing, though its category or distance is given');
    if (area && !areasAt(territory.id + fold(area)).length)
      confirmDefaults(values);
    claims.take(`${territory.id}:${fold(area ?? '')}`, row);
    met.set(territory.key, territory);
    territory.headquarters ??= headquarters;

    const own = territoryChange(territory, earlier ? undefined : headquarters);
    const ofArea = area && placeArea(territory, values);
    return {
      changes:
        ofArea?.action === 'created' ? [ofArea] : [own, ofArea].filter(Boolean),
      show: () => ({
        ...ofArea?.after,
        area: ofArea?.after.name,
        territory: territory.name,
        headquarters: earlier ?? own.after.headquarters,
      }),
    };
  }

  function writes() {
    const changes = [...met.values()].map(territory => {
      const change = territoryChange(territory, territory.headquarters);
      if (!territory.hasAreas)
        placeArea(territory, { area: change.after.headquarters });
      return change;
    });
    return [
      [saveTo(territories), changes],
      [saveTo(routeAreas), areaChanges],
    ];
  }

  return { place, writes };
}

export default {
  label: 'Territories',
  summary: 'A row for each route area. Upload these before any outlet.',
  columns,
  reinterpret,
  lock: lockTables('territories', 'route_areas'),
  load: loadPlaces,
  planner,
};
