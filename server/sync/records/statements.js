import sortBy from 'lodash/sortBy.js';
import { monthOf } from '../../../domain/dates/dates.js';
import { statementId } from '../../../domain/records/ids.js';
import { sql } from '../../db/sql.js';
import { invalid } from '../../errors.js';
import { lastRestore, returnLines } from '../../expenses/returned.js';
import { outdated } from '../batch.js';

// The phone's copy of a statement is trusted only if the last restore could have lost it.
function returnOf({ month, returned }, { batch, restore }) {
  const isCredible =
    returned &&
    restore &&
    month <= monthOf(batch.dateOf(restore.at)) &&
    !(returned.approvedAt > restore.at);
  return isCredible ? returned : null;
}

export default {
  load: async (records, { tx, user }) => ({
    totals: await tx.rows(
      sql`select month, sum(amount) as total from expenses
        where rep_id = ${user.id}
          and month = any (${records.map(statement => statement.month)}) and not deleted group by month`,
    ),
    restore: records.some(each => each.returned) && (await lastRestore(tx)),
  }),

  build(record, before, facts) {
    const { batch, user, totals } = facts;
    const { month } = record;
    const returned = returnOf(record, facts);
    if (record.id !== statementId(user.id, month))
      throw invalid('The id is not that of this month’s statement');
    // The backup may have it as still awaiting approval.
    const replaceable = returned ? ['rejected', 'submitted'] : ['rejected'];
    if (before && !replaceable.includes(before.state))
      throw outdated(before, `This month was already ${before.state}`);
    if (month > monthOf(user.today))
      throw invalid('A month that has not begun cannot be submitted');
    if (!returned && batch.faultyMonths.has(month)) {
      throw invalid(
        'A day or an expense of this month was refused. Fix or withdraw it, then submit again.',
      );
    }
    return {
      ...record,
      total: totals.find(row => row.month === month)?.total ?? 0,
      beforeRestore: returned && {
        approvedAt: returned.approvedAt,
        total: returned.total,
      },
    };
  },

  // Earliest month first, so that a late claim leaves it before a later month takes that claim.
  async after(changed, { batch: { tx }, user }) {
    for (const { id, month, returned, beforeRestore } of sortBy(
      changed,
      'month',
    )) {
      if (!beforeRestore || !returned.lines) continue;
      await returnLines(tx, { id, repId: user.id, month }, returned.lines);
    }
  },
};
