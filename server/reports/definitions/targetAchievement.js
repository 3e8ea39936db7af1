import { empty, sql } from '../../db/sql.js';
import { count, formula, money, monthProgress, quiet } from '../measures.js';
import { roster } from '../people.js';
import { REP_OR_VACANCY } from '../vacancies.js';

function facts(scope) {
  const inScope = sql`${scope.inMonths(sql`month`)} and ${scope.orVacant(scope.ofMonthHolders(sql`rep_id`))}`;
  const idleReps = sql`union all select rep_id, null, null, 0, 0, 0, 0, 0 from (${roster(scope)}) roster`;
  return sql`
    select ${REP_OR_VACANCY} as rep_id, product_id, month, qty as target_qty, value as target_value,
      0 as achieved_qty, 0 as achieved_value, 0 as sales_entries
    from targets where not deleted and ${inScope}
    union all
    select ${REP_OR_VACANCY}, product_id, month, 0, 0, qty, value, 1
    from counted_sales where kind = 'secondary' and ${inScope}
    ${scope.uses('product', 'month') ? empty : idleReps}`;
}

export default {
  name: 'target-achievement',
  title: 'Target achievement',
  section: 'Sales',
  summary: 'Secondary sales against target, and the gap',
  definition:
    'Achievement is the value of all secondary sales ÷ the target value, over every month that the period touches. Sales of a product that has no target count too.',
  whenEmpty: 'No targets were set and no sales were entered for these months.',
  withVacancies: true,
  monthly: 'Targets and sales',
  groupings: ['repProduct', 'rep', 'product', 'team', 'month'],
  drill: ['rep', 'product'],
  // There a territory picks sales and here it picks reps, so the two would not add up.
  continuesIn: ({ filters }) =>
    !filters.territoryId && { name: 'secondary-sales', by: 'seller' },
  facts,
  measures: [
    count('targetQty', 'Target units'),
    {
      ...money('targetValue', 'Target value'),
      blank: { unless: 'targetValue', text: 'No target set' },
    },
    count('achievedQty', 'Sold units'),
    {
      ...money('achievedValue', 'Sold value'),
      blank: { unless: 'salesEntries', text: 'No sales entered' },
    },
    formula(
      'money',
      'gap',
      'Gap',
      ['target_value', 'achieved_value'],
      sql`case when target_value > 0 then target_value - achieved_value end`,
    ),
    {
      ...monthProgress(
        'achievementPct',
        'Achievement',
        'achieved_value',
        'target_value',
      ),
      blank: { unless: 'salesEntries', text: 'No sales' },
    },
    quiet(count('salesEntries', 'Sales entries')),
  ],
  rankedBy: 'achievementPct',
  headline: ['achievementPct', 'achievedValue', 'targetValue', 'gap'],
  chart: () => ({ value: 'achievedValue', goal: 'targetValue', paced: true }),
};
