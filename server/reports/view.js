// One way of looking at a report: a grouping of its facts under some filters, and the SQL for it.
import camelCase from 'lodash/camelCase.js';
import differenceBy from 'lodash/differenceBy.js';
import uniq from 'lodash/uniq.js';
import { invalid } from '../errors.js';
import { DIMENSIONS, GROUPINGS, NONE } from './dimensions.js';
import { NARROWINGS } from './scope.js';

// One more than a screen draws, so that it can tell when there are more.
const CHART_BARS = 11;
const SAMPLED_PAGES = 100;
const TIME = ['day', 'month'];
const REP_ID = { key: 'repId', label: 'Rep id', type: 'id', quiet: true };

const listOf = (names, part) =>
  uniq(names.flatMap(name => DIMENSIONS[name][part] ?? []));
const selectList = columns =>
  columns.map(({ key, sql }) => `${sql} as "${key}"`).join(', ');
const term = ({ key, type }) =>
  type === 'text' ? `lower("${key}")` : `"${key}"`;
const idColumns = names =>
  listOf(names, 'keys').map(key => ({ key: camelCase(key), sql: `g.${key}` }));

// Names, ids and figures of `source`, whose rows are grouped by the dimensions `names`.
function described(names, source, more) {
  const shown = [...listOf(names, 'columns'), ...more];
  const ids = idColumns(names).filter(
    id => !shown.some(({ key }) => key === id.key),
  );
  const joins = [
    ...listOf(names, 'join'),
    ...more.flatMap(({ join }) => join ?? []),
  ];
  return `select ${selectList([...shown, ...ids])} from ${source} g ${joins.join(' ')}`;
}

// The first few by the figure `key`, picked before their other figures are worked out.
function leaders(name, source, figures, key) {
  const { join = '', columns, keys } = DIMENSIONS[name];
  const { sql } = figures.find(figure => figure.key === key);
  const edge = `select ${sql} from (select * from ${source} g limit ${CHART_BARS * SAMPLED_PAGES}) g
    order by 1 desc nulls last limit 1 offset ${CHART_BARS}`;
  const picked = `(select g.* from ${source} g ${join} where (${sql} >= (${edge})) is not false
    order by ${sql} desc nulls last, ${columns[0].sql}, g.${keys[0]} limit ${CHART_BARS})`;
  return `${described([name], picked, figures)} order by "${key}" desc nulls last, 1, g.${keys[0]}`;
}

function narrowingsOf(report, { filters }) {
  const offered = [
    ...report.groupings.flatMap(by => GROUPINGS[by].dimensions),
    ...(report.narrowedBy ?? []),
    'team',
  ];
  const given = NARROWINGS.filter(({ param }) => filters[param]);
  const stray = given.find(({ name }) => !offered.includes(name));
  if (stray)
    throw invalid(`${report.title} cannot be filtered by ${stray.param}`);
  return given;
}

export function createView(report, baseScope, by = report.groupings[0]) {
  if (!report.groupings.includes(by))
    throw invalid(
      `${report.title} can be grouped by ${report.groupings.join(', ')}`,
    );

  const names = GROUPINGS[by].dimensions;
  const narrowings = narrowingsOf(report, baseScope);
  const scope = {
    ...baseScope,
    values: { ...baseScope.values },
    by,
    uses: (...asked) =>
      asked.some(
        name => names.includes(name) || narrowings.some(n => n.name === name),
      ),
  };
  const applies = item => item.applies?.(scope) ?? true;
  const measures = report.measures.flat().filter(applies);
  const details = (report.details?.[by] ?? []).filter(applies);
  const sums = uniq(measures.flatMap(measure => measure.sums));
  const has = key => measures.some(measure => measure.key === key);

  const aggregate = (
    dimensions,
    more = [],
    fold = (how, name) => `${how}(${name})`,
  ) =>
    [
      // Figures first: the passes over a long list read them faster where no text lies before them.
      ...sums.map(name => `coalesce(${fold('sum', name)}, 0) as ${name}`),
      ...listOf(dimensions, 'keys'),
      ...listOf(dimensions, 'carries').map(
        name => `${fold('min', name)} as ${name}`,
      ),
      ...more,
    ].join(', ');

  // A team is narrowed by its reps, which the facts have done already.
  const conditions = narrowings
    .filter(({ name }) => name !== 'team')
    .map(({ keys: [key], param }) =>
      scope.filters[param] === NONE && key !== 'speciality'
        ? `${key} is null`
        : `${key} = :${param}`,
    );
  // Facts that are a row each already are taken as they are.
  const isFlat = report.oneFactPer?.(scope) === by;
  const grouped = `
    select ${aggregate(
      names,
      details.map(({ key, sql }) => `${sql} as "${key}"`),
      isFlat ? (_, name) => name : undefined,
    )}
    from (${report.facts(scope)}) facts
    ${names.includes('team') ? 'left join (select id as rep_id, manager_id as team_id from users) teams using (rep_id)' : ''}
    where ${conditions.join(' and ') || 'true'}
    ${isFlat ? '' : `group by ${listOf(names, 'keys')}`}
    ${report.having ? `having ${report.having(scope)}` : ''}`;

  const asidesOf = dimensions =>
    listOf(dimensions, 'asides').map(aside => aside(scope));
  const figures = [
    ...differenceBy(asidesOf(names), details, 'key'),
    ...details.map(detail => ({
      ...detail,
      sql: detail.shown ?? `g."${detail.key}"`,
    })),
    ...measures,
  ];
  const labels = listOf(names, 'columns');
  const ids = idColumns(names).map(({ key }) => key);
  const columns = [
    ...labels,
    ...figures,
    ...(ids.includes('repId') ? [REP_ID] : []),
  ];
  const rankedBy = [report.rankedBy ?? []]
    .flat()
    .find(key =>
      measures.some(measure => measure.key === key && measure.quietIn !== by),
    );
  const time = names.find(name => TIME.includes(name));

  function defaultSort() {
    if (ids.includes('date')) return { key: 'date', descending: true };
    if (rankedBy && names.length === 1 && !time && by !== 'class')
      return { key: rankedBy, descending: true };
    return { key: labels[0].key, descending: false };
  }

  function orderBy({ key, descending }) {
    const column = columns.find(
      other => other.key === key && other.type !== 'days',
    );
    if (!column)
      throw invalid(`${report.title} has no column ${key} to sort by`);
    return [
      `${term(column)} ${descending ? 'desc' : 'asc'} nulls last`,
      ...labels.filter(label => label !== column).map(term),
      ...ids.map(id => `"${id}"`),
    ];
  }

  const everyRow = `(${described(names, 'grouped', figures)}) r`;
  const rows = (sort, condition = 'true') =>
    `select * from ${everyRow} where ${condition} order by ${orderBy(sort).join(', ')}`;

  // Rows that the sorted column alone puts beyond the page are dropped before they are described.
  // The page's edge in any part of the rows is a safe bound. Rows may come in the order of their dates, so those are all read.
  function page(sort) {
    const [leading] = orderBy(sort);
    const column = columns.find(({ key }) => key === sort.key);
    const end = ':limit::int + :offset::int';
    const looked =
      column.type !== 'date'
        ? `(select * from ${everyRow} limit (${end} + 1)::bigint * ${SAMPLED_PAGES}) r`
        : everyRow;
    const edge = `select ${term(column)} from ${looked} order by ${leading} limit 1 offset ${end}`;
    const near = `(${term(column)} ${sort.descending ? '>=' : '<='} (${edge})) is not false`;
    return `${rows(sort, near)} limit :limit offset :offset`;
  }

  // Over time where the rows are, and otherwise the leaders of their first dimension.
  const chartOf = () => {
    const plan = report.chart(scope);
    const axis = plan.axis ?? time ?? names[0];
    const source =
      names.length === 1
        ? 'grouped'
        : `(select ${aggregate([axis])} from grouped group by ${listOf([axis], 'keys')})`;
    const [label] = DIMENSIONS[axis].columns;
    const sql = [...TIME, 'class'].includes(axis)
      ? `${described([axis], source, measures)} order by "${label.key}"`
      : leaders(
          axis,
          source,
          [...asidesOf([axis]), ...measures],
          plan.rankedBy ?? plan.value,
        );
    return { ...plan, axis, labelKey: label.key, sql };
  };

  return {
    report,
    scope,
    by,
    narrowings,
    columns,
    ids,
    has,
    defaultSort,
    chartOf,
    // Each of these reads from `grouped`.
    grouped,
    rows,
    page,
    totals: `select ${selectList(measures)}, count from (select ${aggregate([], ['count(*)'])} from grouped) g`,
  };
}
