// An admin's changes. They leave `rev` alone, which counts the edits of phones: a rep's unsent edit
// of another field then still applies.
import { randomUUID } from 'node:crypto';
import zip from 'lodash/zip.js';
import { likelyDuplicates } from '../../domain/outlets/duplicates.js';
import { withConsequences } from '../../domain/outlets/outletEdits.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { outlets } from '../db/tables.js';
import { conflict, invalid, notFound } from '../errors.js';
import { auditOutlets } from './auditOutlets.js';
import { shareStockists } from './sharedStockists.js';

const readOutlet = (tx, id) =>
  tx.row(sql`select ${outlets.shown} from outlets where id = ${id}`);

async function placeIn(tx, routeAreaId) {
  if (!routeAreaId) return {};
  const area = await tx.row(
    sql`select territory_id from route_areas where id = ${routeAreaId} and not deleted`,
  );
  if (!area) throw invalid('There is no such area');
  return area;
}

// An upload finds an outlet by its code.
async function requireFreeCode(tx, { id, type, code }) {
  if (!code) return;
  const other = await tx.row(
    sql`select name from outlets where lower(code) = lower(${code}) and type = ${type} and id <> ${id}
      and merged_into is null limit 1`,
  );
  if (other) throw conflict(`${other.name} already has the code ${code}`);
}

// The database would drop an id that does not fit, which suits a phone's late edit but would hide an admin's slip.
async function requireLinks(tx, given, { territoryId }) {
  const links = [
    [
      given.focusProductIds,
      sql`products`,
      'One of the focus products does not exist',
    ],
    [
      given.otherTerritoryIds,
      sql`territories`,
      'One of the territories does not exist',
    ],
    [
      given.otherAreaIds,
      sql`route_areas where territory_id = ${territoryId}`,
      'A doctor’s other areas must be in their own territory',
    ],
  ];
  for (const [ids, source, message] of links) {
    if (!ids) continue;
    const unknown = await tx.row(
      sql`select unnest(${ids}::uuid[]) except select id from ${source}`,
    );
    if (unknown) throw invalid(message);
  }
}

export async function changeOutlets(tx, ids, change) {
  if (change.retired && !change.retiredReason)
    throw invalid('Reason is required to retire an outlet');
  const place = await placeIn(tx, change.routeAreaId);
  const stored = await tx.rows(
    sql`select ${outlets.stored} from outlets where id = any (${ids}) order by id for no key update`,
  );
  if (stored.length < new Set(ids).size)
    throw notFound('There is no such outlet');
  const merged = stored.find(outlet => outlet.mergedInto);
  if (merged) throw conflict(`${merged.name} was merged into another outlet`);

  const changed = stored.map(outlet =>
    withConsequences({ ...outlet, ...change, ...place }),
  );
  if (change.code || change.type) {
    for (const outlet of changed) await requireFreeCode(tx, outlet);
  }
  await requireLinks(tx, change, changed[0]);
  outlets.save(tx, changed);
  if (change.otherTerritoryIds !== undefined) shareStockists(tx, changed);
  await auditOutlets(tx, 'outlet.change', zip(stored, changed));
  return { changed: changed.length };
}

export async function changeOutlet(tx, id, change) {
  await changeOutlets(tx, [id], change);
  return readOutlet(tx, id);
}

// The form supplies the id, which makes this idempotent.
export async function addOutlet(tx, user, { id = randomUUID(), ...given }) {
  if (await readOutlet(tx, id)) return changeOutlet(tx, id, given);
  const outlet = withConsequences({
    ...given,
    ...(await placeIn(tx, given.routeAreaId)),
    id,
    retired: false,
    listedFrom: user.today,
    createdBy: user.id,
    createdAt: user.now,
    rev: 1,
    digests: [],
  });
  await requireFreeCode(tx, outlet);
  await requireLinks(tx, given, outlet);
  outlets.save(tx, [outlet]);
  shareStockists(tx, [outlet]);
  audit(tx, 'outlet.add', { id, ...given });
  return readOutlet(tx, id);
}

export async function findDuplicates(tx, outlet) {
  const { territoryId } = await placeIn(tx, outlet.routeAreaId);
  return likelyDuplicates(
    outlet,
    await tx.rows(
      sql`select o.id, type, o.name, route_area_id, speciality, phone, retired, a.name as area_name
       from outlets o join route_areas a on a.id = route_area_id
         where o.territory_id = ${territoryId} and merged_into is null order by search_key`,
    ),
  );
}
