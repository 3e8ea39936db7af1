import { monthOf } from '../../../domain/dates/dates.js';
import { shareGone } from '../../../domain/sales/sales.js';
import { empty, sql } from '../../db/sql.js';
import {
  count,
  formula,
  hidden,
  money,
  monthProgress,
  quiet,
  ratio,
} from '../measures.js';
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
    from counted_sales where kind = ${scope.basis} and ${inScope}
    ${scope.uses('product', 'month') ? empty : idleReps}`;
}

// A finished month's target is due whole, and this month's by its days gone.
function factsWithDue(scope) {
  const month = monthOf(scope.today);
  return sql`
    select *, case when month < ${month} then target_value
      when month = ${month} then target_value * ${shareGone(month, scope.today)}::numeric else 0 end as due_value
    from (${facts(scope)}) lines`;
}

export default {
  name: 'target-achievement',
  title: 'Target achievement',
  section: 'Sales',
  summary: 'Sales against target, and the gap',
  definition:
    'Achievement is the value of all sales ÷ the target value, over every month that the period touches. Sales of a product that has no target count too. They are secondary sales, unless the company measures its targets on primary sales.',
  whenEmpty: 'No targets were set and no sales were entered for these months.',
  withVacancies: true,
  note: ({ basis, filters }) =>
    (basis === 'primary' || filters.basis) && `Measured on ${basis} sales.`,
  monthly: 'Targets and sales',
  groupings: ['repProduct', 'rep', 'product', 'team', 'month'],
  drill: ['rep', 'product'],
  // There a territory picks sales and here it picks reps, so the two would not add up.
  continuesIn: ({ filters }) =>
    !filters.territoryId && { name: 'secondary-sales', by: 'seller' },
  facts: factsWithDue,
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
    hidden(
      formula(
        'money',
        'dueValue',
        'Due by today',
        ['due_value'],
        sql`round(due_value, 2)`,
      ),
    ),
    hidden(ratio('duePct', 'Share due', 'due_value', 'target_value')),
  ],
  rankedBy: 'achievementPct',
  headline: ['achievementPct', 'achievedValue', 'targetValue', 'gap'],
  chart: () => ({ value: 'achievedValue', goal: 'targetValue', paced: true }),
};
