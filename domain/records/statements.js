// A month's expense statement.
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import * as z from 'zod';
import { LINE_KINDS, totalOfLines } from '../expenses/statements.js';
import * as field from '../values/fields.js';
import { LIMITS } from '../values/limits.js';
import {
  column,
  DECISION,
  describeRecord,
  orNull,
  STAGES,
} from './describe.js';

const LINE_FIELDS = ['id', 'date', 'kind', 'amount', 'note'];

const returnedLine = () =>
  z
    .object({
      id: field.id(),
      date: field.date(),
      kind: field.oneOf('Kind', LINE_KINDS),
      amount: field.decimal('Amount', -LIMITS.amount),
      note: field.orElse(field.text('Note'), ''),
    })
    .refine(
      line => line.amount >= 0 || line.kind === 'adjustment',
      'Only an adjustment can be negative',
    );

// What a statement was when a restore lost it.
const returnedStatement = () =>
  z.object({
    approvedAt: field.instant('Approval time').nullish(),
    total: field.decimal('Total', -LIMITS.bulkValue, LIMITS.bulkValue),
    lines: field.list('Lines', returnedLine(), LIMITS.pushRecords).nullish(),
  });

function resend(row, { restored, heldRows: { expenses = {} } }) {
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

export default describeRecord({
  entity: 'statements',
  stage: STAGES.months,
  submitsMonth: true,

  fields: () => ({
    month: column('text', field.month()),
    state: column('text', field.oneOf('State', ['submitted'])),
    // Read by the server's rules and not stored, so it has no column.
    returned: { rule: orNull(returnedStatement()) },
  }),
  serverColumns: { total: 'numeric', beforeRestore: 'jsonb', ...DECISION },

  undoIfRefused: () => ({ state: 'draft' }),
  resend,
});
