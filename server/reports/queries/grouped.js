// A view's facts are added up once, as `grouped`. Its rows, totals and chart all read from that.
import uniq from 'lodash/uniq.js';
import { and, empty, identifier, join, sql } from '../../db/sql.js';
import { columnsOf, idColumnsOf, partsOf } from '../dimensions.js';
import { NONE } from '../none.js';

const AGGREGATED = {
  sum: column => sql`sum(${column})`,
  any: column => sql`min(${column})`,
};
const AS_THEY_ARE = { sum: column => column, any: column => column };

const keysOf = dimensions => partsOf(dimensions, 'keys').map(identifier);
const aliased = ({ key, expression }) =>
  sql`${expression} as ${identifier(key)}`;

// The sums come first, since PostgreSQL reads a column faster when no text lies before it in the row.
function groupedColumns({ measures }, dimensions, { sum, any } = AGGREGATED) {
  const sums = uniq(measures.flatMap(measure => measure.sums)).map(identifier);
  const names = partsOf(dimensions, 'nameColumn').map(identifier);
  return [
    ...sums.map(column => sql`coalesce(${sum(column)}, 0) as ${column}`),
    ...keysOf(dimensions),
    ...names.map(column => sql`${any(column)} as ${column}`),
  ];
}

const filterCondition = ({ keys: [key], value, keyOf, neverNull }) =>
  value === NONE && !neverNull
    ? sql`${identifier(key)} is null`
    : sql`${identifier(key)} = ${keyOf?.(value) ?? value}`;

function groupedFacts(view) {
  const { report, scope, by, dimensions, details, activeFilters } = view;
  const isOnePerRow = report.oneFactPer?.(scope) === by;
  const columns = [
    ...groupedColumns(view, dimensions, isOnePerRow ? AS_THEY_ARE : AGGREGATED),
    ...details.map(aliased),
  ];
  const filters = activeFilters.filter(({ picksReps }) => !picksReps);
  const used = [...dimensions, ...filters.map(({ name }) => name)];
  const keyJoins = partsOf(used, 'keyJoin').map(keyJoin => keyJoin(scope));
  const conditions = filters.map(filterCondition);
  return sql`
    select ${join(columns)}
    from (${report.facts(scope)}) facts ${join(keyJoins, ' ')}
    where ${and(...conditions)}
    ${isOnePerRow ? empty : sql`group by ${join(keysOf(dimensions))}`}
    ${report.having ? sql`having ${report.having(scope)}` : empty}`;
}

export const withGrouped = (view, query) =>
  sql`with grouped as materialized (${groupedFacts(view)}) ${query}`;

// The grouped rows, added up further to one of the view's dimensions.
export const groupedBy = (view, dimension) =>
  view.dimensions.length === 1
    ? sql`grouped`
    : sql`(select ${join(groupedColumns(view, [dimension]))} from grouped group by ${join(keysOf([dimension]))})`;

// Selects the labels, `figures` and ids of `source`, whose rows are grouped by `dimensions`.
export function selectColumns({ scope, dimensions, figures }, source) {
  const shown = [
    ...columnsOf(dimensions, scope),
    ...figures,
    ...(scope.withVacancies ? partsOf(dimensions, 'vacancyIds') : []),
  ];
  const ids = idColumnsOf(dimensions).filter(
    id => !shown.some(({ key }) => key === id.key),
  );
  const joins = [
    ...partsOf(dimensions, 'join'),
    ...figures.flatMap(figure => figure.join ?? []),
  ];
  return sql`select ${join([...shown, ...ids].map(aliased))} from ${source} g ${join(joins, ' ')}`;
}

export const totalsQuery = view => sql`
  select ${join(view.measures.map(aliased))}, count
  from (select ${join(groupedColumns(view, []))}, count(*) from grouped) g`;
