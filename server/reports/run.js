import omit from 'lodash/omit.js';
import { jsonList, sql } from '../db/sql.js';
import { DIMENSIONS, GROUPINGS } from './dimensions.js';
import { linker } from './links.js';
import { placeNamesakes } from './namesakes.js';
import { chartOf } from './queries/chart.js';
import { totalsQuery, withGrouped } from './queries/grouped.js';
import { pageQuery, rowsQuery } from './queries/rows.js';
import { defaultSort } from './queries/sorting.js';
import { describeFilters, noteOf } from './words.js';

const describeColumn = ({ quietIn, ...column }, by) => ({
  ...omit(column, 'expression', 'join', 'sums', 'applies'),
  ...(quietIn === by && { quiet: true }),
});
const withLinks = (rows, linkOf) =>
  rows.map(row => ({ ...row, link: linkOf(row) }));

const rowsAndTotals = (view, rows) =>
  sql`${jsonList(rows)} as rows, (select to_json(t) from (${totalsQuery(view)}) t) as totals`;

// Every row and the totals, without the chart and links that a screen needs.
export function readFigures(tx, view) {
  const rows = rowsQuery(view, defaultSort(view));
  return tx.row(withGrouped(view, sql`select ${rowsAndTotals(view, rows)}`));
}

async function describeChart(tx, view, chart, points) {
  const labelOf = await DIMENSIONS[chart.axis].labeller?.(tx, points);
  return {
    ...omit(chart, 'query'),
    points: withLinks(points, linker(view, [chart.axis])).map(
      (point, index) => ({
        ...point,
        label: labelOf?.(points[index]) ?? point[chart.labelKey],
      }),
    ),
  };
}

// `page` is {sort, limit, offset}.
export async function runReport(tx, view, page) {
  const { report, scope, by, columns, ids, hasMeasure } = view;
  const chart = report.chart && chartOf(view);
  const query = sql`select ${rowsAndTotals(view, pageQuery(view, page))}, ${chart ? jsonList(chart.query) : sql`null`} as points`;
  const [result, activeFilters] = await Promise.all([
    tx.row(withGrouped(view, query)),
    describeFilters(tx, view),
  ]);
  const { rows, points } = result;
  await placeNamesakes(tx, [...rows, ...(points ?? [])]);
  const { count, ...totals } = result.totals;
  const keys = [...columns.map(({ key }) => key), ...ids, 'link'];
  const mix = report.mix?.parts.every(({ key }) => hasMeasure(key))
    ? report.mix
    : null;
  return {
    name: report.name,
    title: report.title,
    definition: report.definition,
    note: noteOf(view),
    undated: report.undated,
    whenEmpty: report.whenEmpty,
    from: scope.from,
    to: scope.to,
    gonePct: scope.gonePct,
    callNorm: scope.callNorm,
    by,
    groupings: report.groupings.map(value => ({
      value,
      label: GROUPINGS[value].label,
    })),
    // Installed phone apps read the filters under this name.
    narrowings: activeFilters,
    shortcuts: report.shortcuts ?? [],
    sort: page.sort,
    columns: columns.map(column => describeColumn(column, by)),
    rows: withLinks(rows, linker(view)),
    count,
    totals: { ...Object.fromEntries(keys.map(key => [key, null])), ...totals },
    // Rows picked by their outcome, such as missed days, have nothing to chart.
    ...(!report.outcomeFilters?.some(name => scope.uses(name)) && {
      headline: report.headline.filter(hasMeasure),
      chart: chart && (await describeChart(tx, view, chart, points)),
      mix,
    }),
  };
}
