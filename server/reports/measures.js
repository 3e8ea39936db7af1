// The kinds of figure. Each lists the fact columns that it `sums`, and its `expression` reads those sums,
// so that rows, charts and totals all add up first and divide last.
import camelCase from 'lodash/camelCase.js';
import snakeCase from 'lodash/snakeCase.js';
import { identifier, join, sql } from '../db/sql.js';

export const formula = (type, key, label, sums, expression) => ({
  key,
  label,
  type,
  sums,
  expression,
});

const summed = type => (key, label) =>
  formula(type, key, label, [snakeCase(key)], identifier(snakeCase(key)));

export const count = summed('number');
export const money = summed('money');

// `part` is a fact column, and `whole` a column or a list of columns to add. `terms` lets a screen show
// the division when both are figures of the report too.
const quotient = (type, scale, places) => (key, label, part, whole) => {
  const divisors = [whole].flat();
  const divisor = join(divisors.map(identifier), ' + ');
  return {
    ...formula(
      type,
      key,
      label,
      [part, ...divisors],
      sql`round(${scale} * ${identifier(part)} / nullif(${divisor}, 0), ${places})`,
    ),
    ...(divisors.length === 1 && { terms: [part, whole].map(camelCase) }),
  };
};

export const ratio = quotient('percent', sql`100.0`, 1);
export const average = quotient('average', sql`1.0`, 2);
// A percentage of a goal, which screens colour by how near it is.
export const progress = (...given) => ({ ...ratio(...given), progress: true });

// The same for a monthly goal, which screens compare with how much of the months has passed.
export const monthProgress = (...given) => ({
  ...progress(...given),
  paced: true,
});

export const shareOfAll = (key, label, part) =>
  formula(
    'percent',
    key,
    label,
    [part],
    sql`round(100.0 * ${identifier(part)} / nullif((select sum(${identifier(part)}) from grouped), 0), 1)`,
  );

// Keeps figures for the views where `applies(scope)` holds.
export const only = (applies, ...measures) =>
  measures.map(figure => ({ ...figure, applies }));

// In the reply and the export, but left out of the table on screen.
export const quiet = figure => ({ ...figure, quiet: true });
// Only in the reply, for screens to work with.
export const hidden = figure => ({ ...quiet(figure), hidden: true });
export const quietIn = (by, figure) => ({ ...figure, quietIn: by });
