import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { conflict, notFound } from '../errors.js';
import { unlockDay } from './unlocks.js';

// Oldest first, each with the state of its day.
export const listRequests = tx =>
  tx.rows(
    sql`select r.id, r.rep_id, u.name as rep_name, r.date, r.reason, iso(r.requested_at) as requested_at,
       d.state as day_state, coalesce(d.call_count, 0) as call_count, coalesce(d.unlock_count, 0) as unlock_count
     from unlock_requests r join users u on u.id = r.rep_id
       left join dcrs d on d.rep_id = r.rep_id and d.date = r.date
     where r.state = 'requested' order by r.requested_at, r.date`,
  );

export async function decideRequest(tx, { id, decision, comment }, today) {
  tx.send(sql`select lock_rep(rep_id) from unlock_requests where id = ${id}`);
  const request = await tx.row(
    sql`select rep_id, date, reason, state from unlock_requests where id = ${id}`,
  );
  if (!request) throw notFound('There is no such request');
  if (request.state !== 'requested')
    throw conflict(`This request was already ${request.state}`);

  if (decision === 'granted') {
    await unlockDay(tx, request, today);
  } else {
    tx.send(
      sql`update unlock_requests set state = 'declined', comment = ${comment}, decided_at = app_now(), decided_by = my_id()
       where id = ${id}`,
    );
    const { repId, date } = request;
    audit(tx, 'day.declineUnlock', { repId, date, comment });
  }
  return { id, state: decision };
}
