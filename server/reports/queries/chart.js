import { empty, identifier, sql } from '../../db/sql.js';
import { columnsOf, DIMENSIONS, hintsOf } from '../dimensions.js';
import { groupedBy, selectColumns } from './grouped.js';
import { mayBeInFirst } from './sorting.js';

// One more than a screen draws, so that it can tell when there are more.
const CHART_BARS = 11;

function allPoints(view, axis, label) {
  const points = {
    scope: view.scope,
    dimensions: [axis],
    figures: view.measures,
  };
  return sql`${selectColumns(points, groupedBy(view, axis))} order by ${identifier(label.key)}`;
}

// The highest few by the measure `key`, picked before their other columns are computed.
function topPoints(view, axis, label, key) {
  const { scope, measures } = view;
  const { join = empty, keys } = DIMENSIONS[axis];
  const id = sql`g.${identifier(keys[0])}`;
  const source = groupedBy(view, axis);
  const value = measures.find(measure => measure.key === key).expression;
  const candidates = mayBeInFirst(CHART_BARS, {
    source,
    value,
    descending: true,
    sampled: true,
  });
  const top = sql`(select g.* from ${source} g ${join} where ${candidates}
    order by ${value} desc nulls last, ${label.expression}, ${id} limit ${CHART_BARS})`;
  const figures = [...hintsOf([axis], scope), ...measures];
  return sql`${selectColumns({ scope, dimensions: [axis], figures }, top)}
    order by ${identifier(key)} desc nulls last, 1, ${id}`;
}

// A view with dates or months is charted over time, and any other along its first dimension.
export function chartOf(view) {
  const { report, scope, dimensions } = view;
  const chart = report.chart(scope);
  const axis =
    chart.axis ??
    dimensions.find(name => DIMENSIONS[name].isTime) ??
    dimensions[0];
  const [label] = columnsOf([axis], scope);
  const query = DIMENSIONS[axis].ordered
    ? allPoints(view, axis, label)
    : topPoints(view, axis, label, chart.rankedBy ?? chart.value);
  return { ...chart, axis, labelKey: label.key, query };
}
