// Working, claiming and deciding through the API, for tests of a rep's pay.
import { randomUUID } from 'node:crypto';
import { statementId } from '../../domain/records/ids.js';
import { callOn, closeOf } from './company.js';

export const claimOf = (date, amount, fields) => ({
  id: randomUUID(),
  kind: 'other',
  date,
  amount,
  ...fields,
});

export const statementOf = (rep, month, rev = 1) => ({
  id: statementId(rep.id, month),
  month,
  state: 'submitted',
  rev,
});

export const unlockDay = (server, rep, date) =>
  server.admin.post('/admin/dcr-unlocks', {
    repId: rep.id,
    date,
    reason: 'To be corrected',
  });

// Has the admin unlock a past day, then adds a call to it and closes it.
export async function workDay(
  server,
  rep,
  date,
  km,
  outlet = rep.outlets.exDoctor,
) {
  const { unlockCount } = await unlockDay(server, rep, date);
  await rep.pushOk({
    calls: [callOn(rep, date, outlet)],
    dcrs: [closeOf(rep, date, { km, unlockCount })],
  });
}

export const decideMonth = (approver, rep, month, decision, comment) =>
  approver.post(`/approvals/statement/${statementId(rep.id, month)}`, {
    decision,
    comment,
  });

// Each line as 'month date kind amount', sorted.
export const describeLines = lines =>
  lines
    .map(
      ({ month, date, kind, amount }) => `${month} ${date} ${kind} ${amount}`,
    )
    .sort();
