import keyBy from 'lodash/keyBy.js';
import { dateRange } from '../../domain/dates/dates.js';
import { NOT_YET } from '../../domain/days/dayRanges.js';
import { callLock, dayStatus, relockedDay } from '../../domain/days/days.js';
import { dayId } from '../../domain/records/ids.js';
import { audit } from '../audit.js';
import { readCalendar } from '../days/days.js';
import { readWithFacts, saveWithPay } from '../days/review.js';
import { dcrs } from '../db/tables.js';
import { invalid } from '../errors.js';
import { requireRep } from '../users/users.js';

const NOTHING_OWED = ['off', 'holiday', 'leave', 'none'];

async function lockRep(tx, repId, lastDate, today) {
  if (lastDate > today) throw invalid(NOT_YET);
  await requireRep(tx, repId);
  tx.send('select lock_rep($1)', [repId]);
}

// Creates the days that were missed, and grants the rep's requests for them.
function unlockDates(tx, repId, dates, reason) {
  tx.send(
    'insert into unlocks (rep_id, date, reason) select $1, unnest($2::date[]), $3',
    [repId, dates, reason],
  );
  tx.send(
    `update unlock_requests set state = 'granted', decided_at = app_now(), decided_by = my_id()
     where rep_id = $1 and date = any ($2::date[]) and state = 'requested'`,
    [repId, dates],
  );
  dates.forEach(date => audit(tx, 'day.unlock', { repId, date, reason }));
  return tx.rows(
    `insert into dcrs (id, rep_id, date, state, unlock_count, unlocked_at)
     select id, $1, date, 'unlocked', 1, app_now() from unnest($2::uuid[], $3::date[]) as day (id, date)
     on conflict (id) do update set state = 'unlocked', unlock_count = dcrs.unlock_count + 1, unlocked_at = app_now()
     returning ${dcrs.shown}`,
    [repId, dates.map(date => dayId(repId, date)), dates],
  );
}

export async function unlockDay(tx, { repId, date, reason }, today) {
  await lockRep(tx, repId, date, today);
  return (await unlockDates(tx, repId, [date], reason))[0];
}

// Leaves out days that the rep can already change. A run of several also leaves out days of rest,
// and those before the rep joined.
export async function unlockDays(tx, { repId, from, to, reason }, today) {
  await lockRep(tx, repId, to, today);
  const facts = await readCalendar(tx, repId, { from, to });
  const stored = keyBy(facts.dcrs, 'date');
  const dates = dateRange(from, to);
  const unlocked = dates.filter(date => {
    const dcr = stored[date];
    const day = { ...facts.calendar, dcr, callCount: dcr?.callCount };
    const free = NOTHING_OWED.includes(dayStatus(date, day, today));
    return callLock(date, dcr, today) && (from === to || !free);
  });
  if (!unlocked.length) {
    throw invalid(
      from === to
        ? 'This day is not locked: the rep can already change it'
        : 'Each of these days is open to the rep already, is an off day, holiday or leave, or comes before the rep joined',
    );
  }
  await unlockDates(tx, repId, unlocked, reason);
  return { unlocked, skipped: dates.filter(date => !unlocked.includes(date)) };
}

// Takes back an unlock. Doing it twice changes nothing.
export async function lockDay(tx, { repId, date }) {
  await requireRep(tx, repId);
  tx.send('select lock_rep($1)', [repId]);
  const [{ dcr, facts } = {}] = await readWithFacts(
    tx,
    'rep_id = $1 and date = $2',
    [repId, date],
  );
  if (!dcr?.unlockCount) throw invalid('This day has not been unlocked');
  if (dcr.state === 'unlocked') {
    await saveWithPay(tx, [relockedDay(dcr, facts)]);
    tx.send(
      `insert into unlocks (rep_id, date, reason, locked) values ($1, $2, '', true)`,
      [repId, date],
    );
    audit(tx, 'day.lock', { repId, date });
  }
  return tx.row(`select ${dcrs.shown} from dcrs where id = $1`, [dcr.id]);
}

// Unlocks, locks and declined requests, newest first.
export async function readLog(tx, { repId, limit, offset }) {
  const log = `(
    select id, rep_id, date, reason, null as comment, admin_id, at,
      case when locked then 'locked' else 'unlocked' end as decision from unlocks
    union all
    select id, rep_id, date, reason, comment, decided_by, decided_at, 'declined' from unlock_requests
    where state = 'declined'
  ) log`;
  const ofRep = '($1::uuid is null or rep_id = $1)';
  const [rows, { count }] = await Promise.all([
    tx.rows(
      `select log.id, rep_id, rep.name as rep_name, date, reason, comment, decision,
         admin.name as admin_name, iso(at) as at
       from ${log} join users rep on rep.id = rep_id left join users admin on admin.id = admin_id
       where ${ofRep} order by log.at desc, date desc, log.id limit $2 offset $3`,
      [repId, limit, offset],
    ),
    tx.row(`select count(*)::int as count from ${log} where ${ofRep}`, [repId]),
  ]);
  return { rows, count };
}
