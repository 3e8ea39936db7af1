// The months that a former rep can no longer submit. An admin submits them, and they are approved as any other.
import pick from 'lodash/pick.js';
import { dateIn } from '../../domain/dates/dates.js';
import { totalOfLines } from '../../domain/expenses/statements.js';
import { statementId } from '../../domain/records/ids.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { conflict, invalid, notFound } from '../errors.js';
import { settleFrom } from '../expenses/pay.js';
import { lastRestore, returnLines } from '../expenses/returned.js';
import { readMonth } from '../history/months.js';

// It steps through each person's months, which spares reading the lines of those that were paid.
const UNSUBMITTED = sql`
  select u.id as rep_id, u.name as rep_name, m.month, coalesce(s.state, 'draft') as state, s.comment,
    (select sum(amount) from expenses e where e.rep_id = u.id and e.month = m.month and not deleted) as total,
    exists (select from unsent_work w where w.rep_id = u.id and w.state = 'waiting') as has_unsent_work,
    exists (select from users a where a.id = s.decided_by and a.role = 'admin') as rejected_by_admin
  from users u
  cross join lateral (
    select to_char(generate_series((min(month) || '-01')::timestamp, (max(month) || '-01')::timestamp, '1 month'), 'YYYY-MM') as month
    from (select min(month) as month from expenses where rep_id = u.id
      union all select max(month) from expenses where rep_id = u.id) ends) m
  left join statements s on s.rep_id = u.id and s.month = m.month
  where not (u.active and u.role = 'rep') and coalesce(s.state, 'rejected') = 'rejected'`;
const OWED = sql`select * from (${UNSUBMITTED}) months where total is not null`;

export const listMonths = tx =>
  tx.rows(sql`${OWED} order by rejected_by_admin, rep_name, rep_id, month`);

// An admin's own rejection is the last word, unless they take it up again.
export const countFinalExpenses = tx =>
  tx.row(sql`select count(*) as final_expenses
    from (${OWED} and not rejected_by_admin and app_setting('app.role') = 'admin') owed`);

async function takeMonth(tx, { repId, month }) {
  tx.send(sql`select lock_rep(${repId})`);
  const found = await tx.row(
    sql`${OWED} and rep_id = ${repId} and month = ${month}`,
  );
  if (!found) throw notFound('This month no longer waits to be submitted');
  return found;
}

const readLines = (tx, ofMonth) => readMonth(tx, ofMonth, ['expenses', 'days']);

// Resolves to the days that had more, as they were reported.
async function lowerKm(tx, { repId, month }) {
  const lowered = await tx.rows(sql`
    update dcrs d set km = d.suggested_km from dcrs reported
    where reported.id = d.id and d.rep_id = ${repId} and to_char(d.date, 'YYYY-MM') = ${month}
      and d.km > d.suggested_km
    returning d.date, reported.km`);
  await settleFrom(tx, [repId], `${month}-01`);
  return lowered;
}

export async function readFinalMonth(tx, { km, ...ofMonth }) {
  const found = await takeMonth(tx, ofMonth);
  tx.send(sql`savepoint trial`);
  if (km === 'suggested') await lowerKm(tx, ofMonth);
  const lines = await readLines(tx, ofMonth);
  tx.send(sql`rollback to savepoint trial`);
  return { ...found, ...lines, total: totalOfLines(lines.expenses) };
}

async function removeClaims(tx, { repId, month }, ids) {
  const removed = await tx.rows(sql`
    update expenses set deleted = true, rev = rev + 1
    where id = any (${ids}) and rep_id = ${repId} and month = ${month} and kind = 'other' and not deleted
    returning date, amount, note`);
  if (removed.length < new Set(ids).size)
    throw invalid('Only this month’s claims can be removed');
  return removed;
}

const lostApproval = (tx, { repId, month }) =>
  tx.row(sql`select iso(approved_at) as approved_at, total, lines
    from lost_approvals where rep_id = ${repId} and month = ${month}`);

// A restore into an empty database knows of no approval, so the approver is warned.
async function mayHaveBeenPaid(tx, lines, timeZone) {
  const restore = await lastRestore(tx);
  return (
    restore && lines.some(line => line.date <= dateIn(restore.at, timeZone))
  );
}

export async function submitFinalMonth(
  tx,
  admin,
  { km, withoutClaims, ...ofMonth },
) {
  const { repId, month, state, hasUnsentWork } = await takeMonth(tx, ofMonth);
  if (hasUnsentWork)
    throw conflict('Accept or discard their unsent work first');
  const removedClaims = await removeClaims(tx, ofMonth, withoutClaims);
  const reportedKm = km === 'suggested' ? await lowerKm(tx, ofMonth) : [];
  const { expenses } = await readLines(tx, ofMonth);
  const lost = await lostApproval(tx, ofMonth);
  const warn = lost || (await mayHaveBeenPaid(tx, expenses, admin.timeZone));
  const beforeRestore = warn ? pick(lost, 'approvedAt', 'total') : null;
  const statement = await tx.row(sql`
    insert into statements as s (id, rep_id, month, state, total, before_restore)
    values (${statementId(repId, month)}, ${repId}, ${month}, 'submitted', ${totalOfLines(expenses)}, ${beforeRestore})
    on conflict (id) do update set state = 'submitted', total = excluded.total, before_restore = excluded.before_restore,
      comment = null, decided_at = null, decided_by = null, rev = s.rev + 1
    returning id, rep_id, month, state, total`);
  // Once an admin corrects the month, their figures stand.
  if (lost && state === 'draft' && !removedClaims.length && !reportedKm.length)
    statement.total = await returnLines(tx, statement, lost.lines);
  audit(tx, 'statement.submitted', {
    ...pick(statement, 'repId', 'month', 'total'),
    ...(removedClaims.length && { removedClaims }),
    ...(reportedKm.length && { reportedKm }),
  });
  return statement;
}
