// Keeps the automatic expense lines equal to what closed days earn.
import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { isFrozen, payLines } from '../../domain/expenses/expenses.js';
import { jsonList, sql } from '../db/sql.js';
import { allowances, expenses } from '../db/tables.js';

export const ALLOWANCES = jsonList(
  sql`select ${allowances.shown} from allowances where not deleted`,
);

const sameLine = (a, b) => a.kind === b.kind && a.month === b.month;

// The expense rows to write for one day. `lines` are its automatic lines so far, removed ones included.
export function payChanges(day, { lines, ...facts }) {
  const wanted = payLines(day, {
    ...facts,
    written: lines.filter(line => !line.deleted),
  });
  const changes = lines
    .filter(line => !line.deleted && !isFrozen(facts.statements, line.month))
    .filter(line => !wanted.some(other => sameLine(line, other)))
    .map(line => ({ ...line, deleted: true }));

  for (const line of wanted) {
    const before = lines.find(other => sameLine(line, other));
    if (
      before &&
      !before.deleted &&
      before.amount === line.amount &&
      before.note === line.note
    )
      continue;
    changes.push({
      ...line,
      id: before?.id ?? randomUUID(),
      repId: day.repId,
      rev: 1,
      digests: [],
      deleted: false,
    });
  }
  return changes;
}

// Recalculates the pay of these reps' days from a date on. The caller holds the reps' locks.
export async function settleFrom(tx, repIds, from) {
  for (const reps of chunk(repIds, 50)) {
    const loaded = await tx.row(
      sql`select ${ALLOWANCES} as rates,
        ${jsonList(sql`select rep_id as "repId", date, category, km from dcrs
          where rep_id = any (${reps}) and date >= ${from} and closed_at is not null`)} as days,
        ${jsonList(sql`select ${expenses.stored} from expenses
          where rep_id = any (${reps}) and date >= ${from} and kind <> 'other'`)} as lines,
        ${jsonList(sql`select rep_id as "repId", month, state from statements
          where rep_id = any (${reps})`)} as statements`,
    );
    const dayKey = ({ repId, date }) => repId + date;
    const lines = groupBy(loaded.lines, dayKey);
    const statements = groupBy(loaded.statements, 'repId');
    const changes = loaded.days.flatMap(day =>
      payChanges(day, {
        allowances: loaded.rates,
        statements: statements[day.repId] ?? [],
        lines: lines[dayKey(day)] ?? [],
      }),
    );
    expenses.save(tx, changes);
  }
}
