import { identifier, sql } from '../../db/sql.js';
import { invalid } from '../../errors.js';
import { DIMENSIONS } from '../dimensions.js';

export function defaultSort({ report, by, dimensions, measures, labels, ids }) {
  if (ids.includes('date')) return { key: 'date', descending: true };
  const rankedBy = [report.rankedBy ?? []]
    .flat()
    .find(key =>
      measures.some(measure => measure.key === key && measure.quietIn !== by),
    );
  if (rankedBy && dimensions.length === 1 && !DIMENSIONS[dimensions[0]].ordered)
    return { key: rankedBy, descending: true };
  return { key: labels[0].key, descending: false };
}

export function sortColumn({ report, columns }, { key }) {
  const column = columns.find(
    other => other.key === key && other.type !== 'days',
  );
  if (!column) throw invalid(`${report.title} has no column ${key} to sort by`);
  return column;
}

// Folding is slow, and only text beyond ASCII needs it. It drops the stop of "Dr." and apostrophes, so the rest must too.
const folded = text => sql`case when octet_length(${text}) = length(${text})
  then lower(replace(replace(${text} collate "C", '. ', ' '), '''', '')) else fold(${text}) end collate "C"`;

export const sortValue = ({ key, type }) =>
  type === 'text' ? folded(identifier(key)) : identifier(key);

// Labels and ids break ties, so that pages never overlap.
export function orderTerms(view, sort) {
  const column = sortColumn(view, sort);
  return [
    sql`${sortValue(column)} ${sort.descending ? sql`desc` : sql`asc`} nulls last`,
    ...(view.report.thenBy ?? []).map(key =>
      sortValue(sortColumn(view, { key })),
    ),
    ...view.labels.filter(label => label !== column).map(sortValue),
    ...view.ids.map(identifier),
  ];
}

const SAMPLED_PAGES = 100;

// A condition that drops most rows that cannot be among the first `count` by `value`, so that their other
// columns are never computed. The cut-off comes from a sample, where it is never stricter than in the whole.
export function mayBeInFirst(count, { source, value, descending, sampled }) {
  const rows = sampled
    ? sql`(select * from ${source} g limit ${(count + 1) * SAMPLED_PAGES})`
    : source;
  const cutOff = sql`select ${value} from ${rows} g
    order by 1 ${descending ? sql`desc` : sql`asc`} nulls last limit 1 offset ${count}`;
  return sql`(${value} ${descending ? sql`>=` : sql`<=`} (${cutOff})) is not false`;
}
