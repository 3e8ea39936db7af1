import { sql } from '../../db/sql.js';
import { count, money, ratio } from '../measures.js';
import { REP_OR_VACANCY } from '../vacancies.js';

const ofKind = (kind, column) =>
  sql`case when kind = ${kind} then ${column} else 0 end`;

export default {
  name: 'secondary-sales',
  title: 'Secondary sales analysis',
  section: 'Sales',
  summary: 'What stockists sold on, beside what they bought',
  definition:
    'Primary sales go from the company to a stockist, and secondary sales from a stockist to chemists, over every month that the period touches. An upload counts in place of the rep’s own entries for its product and month.',
  whenEmpty:
    'Sales appear here when reps enter a month’s figures or an admin uploads them.',
  withVacancies: true,
  monthly: 'Sales',
  groupings: ['product', 'seller', 'territory', 'month', 'rep', 'team'],
  drill: ['rep', 'seller', 'product'],
  // The stockist buys in a primary sale and sells in a secondary one.
  facts: scope => sql`
    select ${REP_OR_VACANCY} as rep_id, month, product_id, territory_id,
      case kind when 'primary' then to_outlet_id else from_outlet_id end as seller_id,
      case kind when 'primary' then to_name else from_name end as seller_name,
      ${ofKind('primary', sql`qty`)} as primary_qty, ${ofKind('primary', sql`value`)} as primary_value,
      ${ofKind('secondary', sql`qty`)} as secondary_qty, ${ofKind('secondary', sql`value`)} as secondary_value
    from counted_sales
    where ${scope.inMonths(sql`month`)}
      and ${scope.orVacant(scope.ofReps(sql`rep_id`))} and ${scope.inTerritory(sql`territory_id`)}`,
  measures: [
    count('primaryQty', 'Primary units'),
    money('primaryValue', 'Primary value'),
    count('secondaryQty', 'Secondary units'),
    money('secondaryValue', 'Secondary value'),
    ratio('sellThroughPct', 'Sell-through', 'secondary_value', 'primary_value'),
  ],
  rankedBy: 'secondaryValue',
  headline: [
    'secondaryValue',
    'primaryValue',
    'sellThroughPct',
    'secondaryQty',
  ],
  chart: () => ({ value: 'secondaryValue', goal: 'primaryValue' }),
};
