import omit from 'lodash/omit.js';
import { jsonList } from '../db/table.js';
import { DIMENSIONS, GROUPINGS, NONE } from './dimensions.js';
import { linker } from './links.js';
import { bind } from './scope.js';

const describeColumn = ({ quietIn, ...column }, by) => ({
  ...omit(column, 'sql', 'shown', 'join', 'sums', 'applies'),
  ...(quietIn === by && { quiet: true }),
});
const totalsOf = view =>
  `(select to_json(t) from (${view.totals}) t) as totals`;
const withLinks = (rows, linkOf) =>
  rows.map(row => ({ ...row, link: linkOf(row) }));

const ask = (tx, view, parts, values) =>
  tx.row(
    ...bind(`with grouped as materialized (${view.grouped}) select ${parts}`, {
      ...view.scope.values,
      ...values,
    }),
  );

// Every row and the totals, with nothing for a screen.
export const readFigures = (tx, view) =>
  ask(tx, view, [
    `${jsonList(view.rows(view.defaultSort()))} as rows`,
    totalsOf(view),
  ]);

const nameNarrowings = (tx, { narrowings, scope }) =>
  Promise.all(
    narrowings.map(async ({ param, label, named, nameOf }) => {
      const value = scope.filters[param];
      const found =
        named && value !== NONE && (await tx.row(...bind(named, scope.values)));
      return {
        param,
        label,
        value,
        name: found?.name ?? (await nameOf?.(tx, value)),
      };
    }),
  );

export async function runReport(tx, view, { sort, limit, offset }) {
  const { report, scope, by, columns, ids, has } = view;
  const { sql: chartSql, ...chart } = view.chartOf();
  const [
    {
      rows,
      totals: { count, ...totals },
      points,
    },
    narrowings,
  ] = await Promise.all([
    ask(
      tx,
      view,
      [
        `${jsonList(view.page(sort))} as rows`,
        totalsOf(view),

        `${jsonList(chartSql)} as points`,
      ],
      { limit, offset },
    ),
    nameNarrowings(tx, view),
  ]);
  const labelOf = await DIMENSIONS[chart.axis].labeller?.(tx, points);
  const keys = [...columns.map(({ key }) => key), ...ids, 'link'];
  const mix = report.mix?.parts.every(({ key }) => has(key))
    ? report.mix
    : null;
  return {
    name: report.name,
    title: report.title,
    definition: report.definition,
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
    narrowings,
    shortcuts: report.shortcuts ?? [],
    sort,
    columns: columns.map(column => describeColumn(column, by)),
    rows: withLinks(rows, linker(view)),
    count,
    totals: { ...Object.fromEntries(keys.map(key => [key, null])), ...totals },
    // Rows picked by their outcome, such as missed days, have nothing to chart.
    ...(!report.narrowedBy?.some(name => scope.uses(name)) && {
      headline: report.headline.filter(has),
      chart: {
        ...chart,
        points: withLinks(points, linker(view, [chart.axis])).map(
          (point, index) => ({
            ...point,
            label: labelOf?.(points[index]) ?? point[chart.labelKey],
          }),
        ),
      },
      mix,
    }),
  };
}
