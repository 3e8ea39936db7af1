import { alphabetical, empty, sql } from '../db/sql.js';

// One for each of COLUMN_SORTS.
const SORT_KEYS = {
  name: sql`search_key`,
  speciality: alphabetical(sql`coalesce(speciality, nullif(type, 'doctor'))`),
  visitClass: sql`visit_class`,
  area: alphabetical(
    sql`(select a.name from route_areas a where a.id = route_area_id)`,
  ),
  territory: alphabetical(
    sql`(select t.name from territories t where t.id = territory_id)`,
  ),
  code: sql`lower(code) collate "C"`,
};

// The `order by` of a query on outlets. A sort that the database cannot work out gives the order of names.
export const orderOf = ({ sort, order }) =>
  sql`${SORT_KEYS[sort] ?? SORT_KEYS.name} ${order === 'desc' ? sql`desc nulls last` : empty}, search_key, id`;
