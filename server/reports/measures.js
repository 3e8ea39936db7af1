// The kinds of figure. Each names the columns of the facts that it `sums`, and is worked out from
// those sums, so a row, a chart and the totals all divide last.
import camelCase from 'lodash/camelCase.js';
import snakeCase from 'lodash/snakeCase.js';

const measure = (type, key, label, sums, sql) => ({
  key,
  label,
  type,
  sums,
  sql,
});
const summed = type => (key, label) =>
  measure(type, key, label, [snakeCase(key)], snakeCase(key));

export const count = summed('number');
export const money = summed('money');

const columnsIn = sql => sql.match(/[a-z_]+/g);

// `part` and `whole` are sums of columns, such as 'own_qty + competitor_qty'. Where both are
// figures of the report too, `terms` lets a screen show the division.
const quotient = (type, scale, places) => (key, label, part, whole) => ({
  ...measure(
    type,
    key,
    label,
    columnsIn(`${part} ${whole}`),
    `round(${scale}.0 * (${part}) / nullif(${whole}, 0), ${places})`,
  ),
  terms: [part, whole].map(camelCase),
});

export const ratio = quotient('percent', 100, 1);
export const average = quotient('average', 1, 2);
// A percentage of a goal, which screens colour by how near it is.
export const progress = (...given) => ({ ...ratio(...given), progress: true });

// The same for a goal that has whole months, which is judged against the time gone.
export const monthProgress = (...given) => ({
  ...progress(...given),
  paced: true,
});

export const shareOfAll = (key, label, part) =>
  measure(
    'percent',
    key,
    label,
    columnsIn(part),
    `round(100.0 * (${part}) / nullif((select sum(${part}) from grouped), 0), 1)`,
  );

export const formula = measure;

// Keeps figures for the views where `applies(scope)` holds.
export const only = (applies, ...measures) =>
  measures.map(figure => ({ ...figure, applies }));

// In the reply and the export, but left out of the table on screen.
export const quiet = figure => ({ ...figure, quiet: true });
export const quietIn = (by, figure) => ({ ...figure, quietIn: by });
