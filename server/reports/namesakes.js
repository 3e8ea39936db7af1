import groupBy from 'lodash/groupBy.js';
import { OUTLET_COLUMNS } from '../../domain/values/labels.js';
import { sql } from '../db/sql.js';

// Where `rows` name different outlets alike, adds the hospital and address by which labels tell them apart.
export async function placeNamesakes(tx, rows) {
  for (const key of OUTLET_COLUMNS) {
    const idOf = row => row[`${key}Id`];
    const named = rows.filter(row => row[key] && idOf(row));
    const namesakes = Object.values(
      groupBy(named, row => row[key].toLowerCase()),
    )
      .filter(alike => new Set(alike.map(idOf)).size > 1)
      .flat();
    if (!namesakes.length) continue;
    const found = await tx.rows(
      sql`select id, hospital, address from outlets
        where id = any (${namesakes.map(idOf)}) and coalesce(hospital, address) is not null`,
    );
    const places = new Map(found.map(({ id, ...place }) => [id, place]));
    for (const row of namesakes) row[`${key}Place`] = places.get(idOf(row));
  }
}
