import keyBy from 'lodash/keyBy.js';
import { dateRange } from '../../domain/dates/dates.js';
import { NOT_YET } from '../../domain/days/dayRanges.js';
import { callLock, dayStatus, relockedDay } from '../../domain/days/days.js';
import { dayId } from '../../domain/records/ids.js';
import { audit } from '../audit.js';
import { readCalendar } from '../days/days.js';
import { readWithFacts, saveWithPay } from '../days/review.js';
import { and, sql } from '../db/sql.js';
import { dcrs } from '../db/tables.js';
import { invalid } from '../errors.js';
import { requireRep } from '../users/users.js';

const NOTHING_OWED = ['off', 'holiday', 'leave', 'none'];

async function lockRep(tx, repId, lastDate, today) {
  if (lastDate > today) throw invalid(NOT_YET);
  await requireRep(tx, repId);
  tx.send(sql`select lock_rep(${repId})`);
}

// Creates the days that were missed, and grants the rep's requests for them.
function unlockDates(tx, repId, dates, reason) {
  tx.send(
    sql`insert into unlocks (rep_id, date, reason) select ${repId}, unnest(${dates}::date[]), ${reason}`,
  );
  tx.send(
    sql`update unlock_requests set state = 'granted', decided_at = app_now(), decided_by = my_id()
     where rep_id = ${repId} and date = any (${dates}::date[]) and state = 'requested'`,
  );
  dates.forEach(date => audit(tx, 'day.unlock', { repId, date, reason }));
  return tx.rows(
    sql`insert into dcrs (id, rep_id, date, state, unlock_count, unlocked_at)
     select id, ${repId}, date, 'unlocked', 1, app_now()
     from unnest(${dates.map(date => dayId(repId, date))}::uuid[], ${dates}::date[]) as day (id, date)
     on conflict (id) do update set state = 'unlocked', unlock_count = dcrs.unlock_count + 1, unlocked_at = app_now()
     returning ${dcrs.shown}`,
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

// Takes back an unlock. Idempotent.
export async function lockDay(tx, { repId, date }) {
  await requireRep(tx, repId);
  tx.send(sql`select lock_rep(${repId})`);
  const [{ dcr, facts } = {}] = await readWithFacts(
    tx,
    sql`rep_id = ${repId} and date = ${date}`,
  );
  if (!dcr?.unlockCount) throw invalid('This day has not been unlocked');
  if (dcr.state === 'unlocked') {
    await saveWithPay(tx, [relockedDay(dcr, facts)]);
    tx.send(
      sql`insert into unlocks (rep_id, date, reason, locked) values (${repId}, ${date}, '', true)`,
    );
    audit(tx, 'day.lock', { repId, date });
  }
  return tx.row(sql`select ${dcrs.shown} from dcrs where id = ${dcr.id}`);
}

// Unlocks, locks and declined requests, newest first.
export async function readLog(tx, { repId, limit, offset }) {
  const log = sql`(
    select id, rep_id, date, reason, null as comment, admin_id, at,
      case when locked then 'locked' else 'unlocked' end as decision from unlocks
    union all
    select id, rep_id, date, reason, comment, decided_by, decided_at, 'declined' from unlock_requests
    where state = 'declined'
  ) log`;
  const ofRep = and(repId && sql`rep_id = ${repId}`);
  const [rows, { count }] = await Promise.all([
    tx.rows(
      sql`select log.id, rep_id, rep.name as rep_name, date, reason, comment, decision,
         admin.name as admin_name, iso(at) as at
       from ${log} join users rep on rep.id = rep_id left join users admin on admin.id = admin_id
       where ${ofRep} order by log.at desc, date desc, log.id limit ${limit} offset ${offset}`,
    ),
    tx.row(sql`select count(*)::int as count from ${log} where ${ofRep}`),
  ]);
  return { rows, count };
}
