import { randomUUID } from 'node:crypto';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { routeArea } from '../../domain/company/masters.js';
import { audit, differences } from '../audit.js';
import { alphabetical, and, jsonList, sql } from '../db/sql.js';
import { routeAreas, territories } from '../db/tables.js';
import { conflict, invalid, notFound } from '../errors.js';

export const listTerritories = (tx, id) =>
  tx.rows(
    sql`select ${territories.shown},
       ${jsonList(sql`select ${routeAreas.shown} from route_areas
         where territory_id = t.id and not deleted order by sequence, name`)}
         as route_areas,
       not exists (select from holdings where territory_id = t.id)
         and not exists (select from listings where territory_id = t.id) as removable
     from territories t where ${and(id && sql`id = ${id}`)} order by ${alphabetical(sql`name`)}`,
  );

// The areas that no outlet was ever in, and that no plan or day names.
export async function listUnusedAreaIds(tx, territoryId) {
  const byHolders = sql`rep_id in (select rep_id from holdings where territory_id = ${territoryId})`;
  const rows = await tx.rows(
    sql`select id from route_areas where territory_id = ${territoryId} and not deleted
     except select route_area_id from listings where territory_id = ${territoryId}
     except select unnest(other_area_ids) from outlets where territory_id = ${territoryId}
     except select unnest(planned_areas(days)) from tour_plans where ${byHolders} and not deleted
     except select unnest(route_area_ids) from day_templates where ${byHolders}
     except select unnest(route_area_ids) from day_revisions where ${byHolders} and not deleted
     except select unnest(area_ids) from dcrs where ${byHolders}`,
  );
  return rows.map(row => row.id);
}

// Names are checked row by row, so an area first lets go of a name that another is to take.
function releaseNames(tx, stored, areas) {
  const takers = keyBy(areas, area => area.name.toLowerCase());
  const ids = stored
    .filter(({ id, name }) => (takers[name.toLowerCase()] ?? { id }).id !== id)
    .map(area => area.id);
  tx.send(sql`update route_areas set name = id where id = any (${ids})`);
}

async function removeAreas(tx, territoryId, areas) {
  const ids = areas.map(area => area.id);
  // Waits for a sync that is adding an outlet to one of them.
  tx.send(
    sql`select from route_areas where id = any (${ids}) order by id for update`,
  );
  const unused = await listUnusedAreaIds(tx, territoryId);
  const used = areas.find(area => !unused.includes(area.id));
  if (used)
    throw conflict(
      `${used.name} cannot be removed, since an outlet, a plan or a day’s report has used it`,
    );
  tx.send(sql`update route_areas set deleted = true where id = any (${ids})`);
}

function changesTo(before, after) {
  const stored = keyBy(before?.routeAreas, 'id');
  return [
    {
      record: after.name,
      differences: before
        ? differences(before, after, ['name', 'headquarters'])
        : [],
    },
    ...after.routeAreas.map(area => ({
      record: area.name,
      differences: differences(stored[area.id], area, [
        'name',
        'category',
        'distanceKm',
        'sequence',
      ]),
    })),
  ].filter(change => change.differences.length);
}

// Areas are stored in the order given. One that is neither given nor removed stays, after those given.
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

  const [removed, kept] = partition(before.routeAreas, area =>
    given.removedAreaIds.includes(area.id),
  );
  const left = new Map(kept.map(area => [area.id, area]));
  if (given.routeAreas.some(area => area.id && !left.delete(area.id))) {
    throw invalid(
      'An area is listed twice, has been removed or belongs to another territory',
    );
  }
  const areas = [...given.routeAreas, ...left.values()];
  if (!areas.length)
    areas.push({ name: territory.headquarters, category: 'HQ', distanceKm: 0 });

  if (removed.length) await removeAreas(tx, territory.id, removed);
  territories.save(tx, [territory]);
  releaseNames(tx, kept, areas);
  const saved = areas.map((area, index) => ({
    ...area,
    id: area.id ?? randomUUID(),
    territoryId: territory.id,
    sequence: index + 1,
  }));
  routeAreas.save(tx, saved);
  audit(tx, 'territory.save', {
    ...territory,
    ...(removed.length && { removedAreas: removed.map(area => area.name) }),
    changes: changesTo(id && before, { ...territory, routeAreas: saved }),
  });
  return (await listTerritories(tx, territory.id))[0];
}

// Whatever `change` leaves out, of the territory or of an area, stays. So does the order, unless `reorder` is set.
export async function changeTerritory(tx, id, { reorder, ...change }) {
  tx.send(sql`select from territories where id = ${id} for no key update`);
  const [before] = await listTerritories(tx, id);
  if (!before) throw notFound('There is no such territory');
  const stored = keyBy(before.routeAreas, 'id');
  const changed = change.routeAreas.map(area =>
    area.id ? { ...stored[area.id], ...area } : routeArea.parse(area),
  );
  const kept = before.routeAreas.filter(
    area => !change.removedAreaIds.includes(area.id),
  );
  return saveTerritory(tx, id, {
    ...before,
    ...change,
    routeAreas: reorder
      ? changed
      : sortBy(
          unionBy(changed, kept, area => area.id ?? area),
          'sequence',
        ),
  });
}

// Only one that no rep ever held can go, since a phone may hold unsent work in any other.
export async function removeTerritory(tx, id) {
  // Waits for whoever is giving it to a rep, or adding an outlet to it.
  tx.send(sql`select from territories where id = ${id} for update`);
  tx.send(
    sql`select from route_areas where territory_id = ${id} order by id for update`,
  );
  const [territory] = await listTerritories(tx, id);
  if (!territory) throw notFound('There is no such territory');
  if (!territory.removable)
    throw conflict(
      `${territory.name} cannot be removed, since it has had a rep or an outlet`,
    );
  if (
    await tx.row(
      sql`select 1 from targets where territory_id = ${id} and not deleted limit 1`,
    )
  )
    throw conflict(`${territory.name} has targets. Remove them first.`);
  tx.send(sql`delete from route_areas where territory_id = ${id}`);
  tx.send(sql`delete from territories where id = ${id}`);
  audit(tx, 'territory.remove', { name: territory.name });
}
