import { join, sql } from '../../db/sql.js';
import { selectColumns } from './grouped.js';
import { mayBeInFirst, orderTerms, sortColumn, sortValue } from './sorting.js';

const allRows = view => sql`(${selectColumns(view, sql`grouped`)})`;

export const rowsQuery = (view, sort, condition = sql`true`) =>
  sql`select * from ${allRows(view)} r where ${condition} order by ${join(orderTerms(view, sort))}`;

export function pageQuery(view, { sort, limit, offset }) {
  const column = sortColumn(view, sort);
  const candidates = mayBeInFirst(limit + offset, {
    source: allRows(view),
    value: sortValue(column),
    descending: sort.descending,
    // Rows often come in date order, where the first of them would give a useless cut-off.
    sampled: column.type !== 'date',
  });
  return sql`${rowsQuery(view, sort, candidates)} limit ${limit} offset ${offset}`;
}
