// The pairs of outlets that an admin may want to merge.
import { setImmediate as breathe } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import { duplicatePairs } from '../../domain/outlets/duplicatePairs.js';
import { audit } from '../audit.js';
import { and, sql } from '../db/sql.js';
import { notFound } from '../errors.js';
import { loadRows } from '../outlets/rows.js';

const PAIRS_SHOWN = 50;
const TERRITORIES_AT_ONCE = 10;

// Stops as soon as there are more than can be shown.
async function findPairs(tx, territoryId) {
  const territories = await tx.rows(
    sql`select id from territories where ${and(territoryId && sql`id = ${territoryId}`)} order by name`,
  );
  const territoryIds = territories.map(({ id }) => id);
  let pairs = [];
  for (const ids of chunk(territoryIds, TERRITORIES_AT_ONCE)) {
    const outlets = await tx.rows(
      sql`select id, type, name, code, route_area_id, territory_id, speciality, phone, registration_no, distinct_from
       from outlets where territory_id = any (${ids}) and not retired order by search_key, id`,
    );
    const outletsOf = groupBy(outlets, 'territoryId');
    for (const id of ids) {
      pairs = pairs.concat(duplicatePairs(outletsOf[id] ?? []));
      if (pairs.length > PAIRS_SHOWN) return pairs;
      await breathe();
    }
  }
  return pairs;
}

export async function listLikelyPairs(tx, { today }, territoryId) {
  const found = await findPairs(tx, territoryId);
  const shown = found.slice(0, PAIRS_SHOWN);
  const rows = keyBy(
    await loadRows(
      tx,
      today,
      sql`id = any (${shown.flatMap(pair => pair.ids)})`,
    ),
    'id',
  );
  return {
    pairs: shown.map(({ reason, ids }) => ({
      reason,
      outlets: ids.map(id => rows[id]),
    })),
    more: found.length > shown.length,
  };
}

export async function markDistinct(tx, id, from) {
  const rows = await tx.rows(
    sql`select name from outlets where id in (${id}, ${from})`,
  );
  if (rows.length < 2) throw notFound('There is no such outlet');
  tx.send(
    sql`update outlets set distinct_from = array_remove(distinct_from, ${from}::uuid) || ${from}::uuid where id = ${id}`,
  );
  audit(tx, 'outlets.distinguish', { names: rows.map(row => row.name) });
  return {};
}
