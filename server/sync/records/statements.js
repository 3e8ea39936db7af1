import { monthOf } from '../../../domain/dates.js';
import { statementId } from '../../../domain/ids.js';
import { statementRecord } from '../../../domain/records.js';
import { statements } from '../../db/tables.js';
import { invalid } from '../../errors.js';
import { outdated, simpleKind } from '../batch.js';

export default simpleKind({
  entity: 'statements',
  schema: statementRecord,
  table: statements,

  load: async (records, { tx }) => ({
    totals: await tx.rows(
      'select month, sum(amount) as total from expenses where month = any ($1) and not deleted group by month',
      [records.map(statement => statement.month)],
    ),
  }),

  build(record, before, { batch, user, totals }) {
    const { month } = record;
    if (record.id !== statementId(user.id, month))
      throw invalid('The id is not that of this month’s statement');
    if (before && before.state !== 'rejected')
      throw outdated(before, `This month was already ${before.state}`);
    if (month > monthOf(user.today))
      throw invalid('A month that has not begun cannot be submitted');
    if (batch.faultyMonths.has(month)) {
      throw invalid(
        'A day or an expense of this month was refused. Mend or withdraw it, then submit again.',
      );
    }
    return {
      ...record,
      total: totals.find(row => row.month === month)?.total ?? 0,
    };
  },
});
