// A view is a report in one grouping, under some filters. This works out its columns; queries/ has its SQL.
import differenceBy from 'lodash/differenceBy.js';
import { identifier, sql } from '../db/sql.js';
import { invalid } from '../errors.js';
import {
  columnsOf,
  GROUPINGS,
  hintsOf,
  idColumnsOf,
  partsOf,
} from './dimensions.js';
import { activeFiltersOf } from './filters.js';

const REP_ID = { key: 'repId', label: 'Rep id', type: 'id', quiet: true };

// A detail's own expression is used in grouping the facts. Its column reads the result.
const detailColumn = ({ display, ...detail }) => ({
  ...detail,
  expression: display ?? sql`g.${identifier(detail.key)}`,
});

export function createView(report, baseScope, by = report.groupings[0]) {
  if (!report.groupings.includes(by))
    throw invalid(
      `${report.title} can be grouped by ${report.groupings.join(', ')}`,
    );

  const { dimensions } = GROUPINGS[by];
  const activeFilters = activeFiltersOf(report, baseScope.filters);
  const used = [...dimensions, ...activeFilters.map(({ name }) => name)];
  // A brand's figures are those of its products.
  if (used.includes('brand')) used.push('product');
  const scope = Object.freeze({
    ...baseScope,
    by,
    withVacancies: report.withVacancies,
    // Whether the view is grouped or filtered by any of these dimensions.
    uses: (...names) => names.some(name => used.includes(name)),
  });

  const applies = column => column.applies?.(scope) ?? true;
  const measures = report.measures.flat().filter(applies);
  const offered = report.details?.[by] ?? [];
  const details = (Array.isArray(offered) ? offered : offered(scope)).filter(
    applies,
  );
  const labels = columnsOf(dimensions, scope);
  const figures = [
    ...differenceBy(hintsOf(dimensions, scope), details, 'key'),
    ...details.map(detailColumn),
    ...measures,
  ];
  const codes = differenceBy(partsOf(dimensions, 'codes'), figures, 'key');
  const ids = idColumnsOf(dimensions).map(({ key }) => key);

  return {
    report,
    scope,
    by,
    dimensions,
    activeFilters,
    measures,
    details,
    // The columns that name a row, and all those after them.
    labels,
    figures: [...figures, ...codes],
    columns: [
      ...labels,
      ...figures,
      ...(ids.includes('repId') ? [REP_ID] : []),
      ...codes,
    ],
    ids,
    hasMeasure: key => measures.some(measure => measure.key === key),
  };
}
