// A statement that a phone sends again after a restore. It comes back with the lines that it had, and
// with whether the phone saw it approved. The phone is not trusted on that: an approver must confirm it.
import { randomUUID } from 'node:crypto';
import { addMonths, dateIn, monthOf } from '../../domain/dates/dates.js';
import { isFrozen, openMonthFrom } from '../../domain/expenses/expenses.js';
import { totalOfLines } from '../../domain/expenses/statements.js';
import { jsonList, sql } from '../db/sql.js';
import { expenses } from '../db/tables.js';

// {at, to}: when the server was last restored, and to when; nothing if it never was.
export const lastRestore = tx =>
  tx.asSystem(() =>
    tx.row(
      sql`select iso(restored_at) as at, iso(restored_to) as "to" from installation where restored_at is not null`,
    ),
  );

const isClaim = line => line.kind === 'other';
const dayPayOf = lines =>
  totalOfLines(lines.filter(line => ['DA', 'travel'].includes(line.kind)));

// The stored row that matches a line, a new one, or nothing if the server has no record to support it.
function rowFor(line, month, { stored, statements, dates }) {
  if (monthOf(line.date) > month) return null;
  if (isClaim(line)) {
    return stored.find(
      row =>
        row.id === line.id &&
        isClaim(row) &&
        (row.month === month || !isFrozen(statements, row.month)),
    );
  }
  const isEarlier = monthOf(line.date) < month;
  if (isEarlier !== (line.kind === 'adjustment') || !dates.includes(line.date))
    return null;
  return (
    stored.find(
      row =>
        row.month === month && row.date === line.date && row.kind === line.kind,
    ) ?? { id: randomUUID(), rev: 1, digests: [] }
  );
}

// Resolves to the total, with its DA and travel beside the server's own.
async function putLinesBack(tx, { repId, month }, lines) {
  const statements = await tx.rows(
    sql`select month, state from statements where rep_id = ${repId}`,
  );
  const ids = lines.map(line => line.id);
  const facts = await tx.row(
    sql`select ${jsonList(sql`select ${expenses.stored} from expenses
      where rep_id = ${repId} and (month = ${month} or id = any (${ids}))`)} as stored,
       array(select date::text from dcrs
         where rep_id = ${repId} and date = any (${lines.map(line => line.date)})) as dates`,
  );
  const own = new Map();
  for (const line of lines) {
    const row = rowFor(line, month, { ...facts, statements });
    const key = isClaim(line) ? line.id : line.date + line.kind;
    if (row)
      own.set(key, {
        ...row,
        ...line,
        id: row.id,
        repId,
        month,
        deleted: false,
      });
  }

  const kept = [...own.values()];
  const present = facts.stored.filter(
    row => row.month === month && !row.deleted,
  );
  const later = openMonthFrom(statements, addMonths(month, 1));
  const others = present
    .filter(row => !kept.some(({ id }) => id === row.id))
    .map(row =>
      isClaim(row) ? { ...row, month: later } : { ...row, deleted: true },
    );
  expenses.save(tx, [...kept, ...others]);
  return {
    total: totalOfLines(kept),
    dayPay: dayPayOf(kept),
    serverDayPay: dayPayOf(present),
  };
}

// Makes `lines` the statement's own. Other claims in its month move on to the next open one.
// Resolves to the total.
export const returnLines = (tx, statement, lines) =>
  tx.asSystem(async () => {
    const { total, ...pay } = await putLinesBack(tx, statement, lines);
    tx.send(
      sql`update statements set total = ${total}, before_restore = before_restore || ${pay} where id = ${statement.id}`,
    );
    return total;
  });

// For the approver: the restore that may have lost this month's approval, whatever its phone said.
export async function readRestoreOf(tx, { month, state, beforeRestore }, user) {
  const restore = state === 'submitted' && (await lastRestore(tx));
  const hadEnded =
    restore && month < monthOf(dateIn(restore.at, user.timeZone));
  return restore && (hadEnded || beforeRestore) ? { restore } : {};
}
