import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { totalOfLines } from '../../../domain/expenses/statements.js';

const LINE_FIELDS = ['id', 'date', 'kind', 'amount', 'note'];

// The record to send for a statement, or its approval, that a restore lost; otherwise false.
export function returnedStatement(row, restored, expenses = {}) {
  const isApproved = row.state === 'approved';
  // An approval has no revision of its own, so it returns as the next one.
  const rev = row.rev + (isApproved ? 1 : 0);
  if (
    row.state === 'rejected' ||
    restored?.state === 'approved' ||
    restored?.rev >= rev
  )
    return false;

  const lines = sortBy(
    Object.values(expenses).filter(
      line => line.month === row.month && !line.deleted,
    ),
    'id',
  ).map(line => pick(line, LINE_FIELDS));
  const returned = {
    approvedAt:
      row.beforeRestore?.approvedAt ?? (isApproved ? row.decidedAt : null),
    total: row.total,
    // The phone may no longer hold them, or may not have pulled them yet.
    lines: totalOfLines(lines) === row.total ? lines : null,
  };
  return { ...row, rev, state: 'submitted', returned };
}
