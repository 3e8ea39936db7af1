import { dayId } from '../../domain/ids.js';
import { audit } from '../audit.js';
import { dcrs } from '../db/tables.js';
import { invalid } from '../errors.js';
import { requireRep } from '../users/users.js';

// Creates the day if it was missed, and grants the rep's requests for it.
export async function unlockDay(tx, { repId, date, reason }, today) {
  if (date > today)
    throw invalid('A date that has not come yet cannot be unlocked');
  await requireRep(tx, repId);
  tx.send('select lock_rep($1)', [repId]);
  tx.send('insert into unlocks (rep_id, date, reason) values ($1, $2, $3)', [
    repId,
    date,
    reason,
  ]);
  tx.send(
    `update unlock_requests set state = 'granted' where rep_id = $1 and date = $2 and state = 'requested'`,
    [repId, date],
  );
  audit(tx, 'day.unlock', { repId, date, reason });
  return tx.row(
    `insert into dcrs (id, rep_id, date, state, unlock_count) values ($1, $2, $3, 'unlocked', 1)
     on conflict (id) do update set state = 'unlocked', unlock_count = dcrs.unlock_count + 1
     returning ${dcrs.shown}`,
    [dayId(repId, date), repId, date],
  );
}
