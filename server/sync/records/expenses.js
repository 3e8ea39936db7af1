import { monthOf } from '../../../domain/dates/dates.js';
import { isFrozen, openMonthFrom } from '../../../domain/expenses/expenses.js';
import { sql } from '../../db/sql.js';
import { invalid } from '../../errors.js';
import { outdated } from '../batch.js';
import { datedAhead } from '../devices.js';

function requireChangeable(line, record, { statements }) {
  if (line.kind !== 'other')
    throw invalid(
      'DA and travel come from the closed day and cannot be changed',
    );
  if (isFrozen(statements, line.month))
    throw outdated(line, 'This expense is in a statement that was submitted');
}

export default {
  load: async (records, { tx, user }) => ({
    statements: await tx.rows(
      sql`select month, state from statements where rep_id = ${user.id}`,
    ),
  }),
  remove: requireChangeable,

  build(record, before, facts) {
    if (before) requireChangeable(before, record, facts);
    if (record.date > facts.batch.dateOf(record.recordedAt))
      throw invalid(datedAhead('expense'));
    return {
      ...record,
      note: record.note ?? '',
      month: openMonthFrom(facts.statements, monthOf(record.date)),
    };
  },

  after(changed, { batch, entries }) {
    for (const { raw, result } of entries) {
      if (result.status === 'error')
        batch.faultyMonths.add(monthOf(String(raw?.date)));
    }
  },
};
