import { sql } from '../../db/sql.js';
import { money, quietIn } from '../measures.js';

const amountOf = kind => sql`case when kind = ${kind} then amount end`;

// Payroll must see that a statement which came back after a restore may have been paid already.
const STATE = sql`case when s.before_restore ->> 'approvedAt' is null or s.state = 'rejected' then coalesce(s.state, 'draft')
  when s.state = 'approved' then 'approvedBeforeRestore' else 'awaitsConfirmation' end`;

export default {
  name: 'expenses',
  title: 'Expenses',
  section: 'Operations',
  summary: 'Allowances, travel and claims by rep and month, for payroll',
  definition:
    'Each line counts in the month whose statement pays it, over every month that the period touches. Approved is what lies on approved statements.',
  whenEmpty: 'Expenses appear here when reps close their days or add claims.',
  monthly: 'Expenses',
  groupings: ['repMonth', 'rep', 'month', 'team', 'repDay'],
  drill: ['repDay'],
  facts: scope => sql`
    select rep_id, month, date, ${STATE} as state, amount as total,
      ${amountOf('DA')} as allowance, ${amountOf('travel')} as travel,
      ${amountOf('other')} as other, ${amountOf('adjustment')} as adjustments,
      case when s.state = 'approved' then amount end as approved
    from expenses e left join statements s using (rep_id, month)
    where not e.deleted and ${scope.inMonths(sql`month`)} and ${scope.ofMonthHolders(sql`rep_id`)}`,
  details: {
    repMonth: [
      {
        key: 'state',
        label: 'Statement',
        type: 'state',
        expression: sql`min(state)`,
      },
    ],
  },
  measures: [
    money('allowance', 'Daily allowance'),
    money('travel', 'Travel'),
    money('other', 'Claims'),
    money('adjustments', 'Adjustments'),
    money('total', 'Total'),
    quietIn('repMonth', money('approved', 'Approved')),
  ],
  rankedBy: 'total',
  headline: ['total', 'approved', 'allowance', 'travel'],
  chart: ({ by, months }) => ({
    value: 'total',
    axis: by === 'repMonth' && months.length === 1 ? 'rep' : undefined,
  }),
  mix: {
    title: 'Where it went',
    parts: [{ key: 'allowance' }, { key: 'travel' }, { key: 'other' }],
  },
};
