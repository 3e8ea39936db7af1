// Bounds the time at which a phone says that it made a record. Offline work is checked as of that time,
// so a phone may not claim one before it last caught up (pulled with nothing left to send).
import isEqual from 'lodash/isEqual.js';
import { instantAt, millis } from '../../domain/dates/dates.js';
import { LIMITS } from '../../domain/values/limits.js';
import { prepared, sql } from '../db/sql.js';

// Servers that share a database may differ by this much. A later time was noted under a wrong clock.
const CLOCK_SLACK_MS = 10 * 60_000;
// How long a device may have been offline when all its stored times are in the future.
const UNKNOWN_ABSENCE_MS = 14 * 86_400_000;

const MINUTE = sql`interval '1 minute'`;
const DAY = sql`interval '1 day'`;
const myDevice = deviceId => sql`rep_id = my_id() and id = ${deviceId}`;
// A future time counts as old too, since it means that the server's clock was put back.
const isOlder = (column, age) =>
  sql`(${column} is null or ${column} not between app_now() - ${age} and app_now())`;

// At most one write a minute, unless the phone catches up or falls behind.
const NOTE_PULL = {
  caughtUp: prepared(
    (deviceId, wasReset) => sql`
    update devices set last_sync_at = app_now(), caught_up_at = app_now(), behind_at = null, refused = '{}'
    where ${myDevice(deviceId)} and (${wasReset} or ${isOlder(sql`caught_up_at`, MINUTE)})`,
  ),
  // A phone pushes before it pulls, so a day later it has sent whatever it held at the earlier pull.
  behind: prepared(
    deviceId => sql`
    update devices set last_sync_at = app_now(),
      caught_up_at = case when behind_at < app_now() - ${DAY} then behind_at else caught_up_at end,
      behind_at = case when ${isOlder(sql`behind_at`, DAY)} then app_now() else behind_at end
    where ${myDevice(deviceId)} and (behind_at is null or ${isOlder(sql`last_sync_at`, MINUTE)})`,
  ),
  seen: prepared(
    deviceId =>
      sql`update devices set last_sync_at = app_now() where ${myDevice(deviceId)}`,
  ),
};

export function notePull(tx, { deviceId }, { unsent, resetReason, paging }) {
  // After a restore, on any of the pages, the phone has yet to learn what it must resend.
  if (resetReason === 'restore' || paging?.full)
    tx.send(NOTE_PULL.seen(deviceId));
  else if (unsent || resetReason === 'first')
    tx.send(NOTE_PULL.behind(deviceId));
  else tx.send(NOTE_PULL.caughtUp(deviceId, Boolean(resetReason)));
}

export const datedAhead = what =>
  `Its date had not come yet when this ${what} was entered. Give it the right date, or withdraw it.`;

const LOAD = prepared(
  deviceId =>
    sql`select iso(caught_up_at) as caught_up_at, iso(first_seen_at) as first_seen_at, refused from devices
      where ${myDevice(deviceId)}`,
);

const earliest = (...instants) => instants.filter(Boolean).sort()[0];
const latest = (...instants) => instants.filter(Boolean).sort().at(-1);

export async function loadDevice(tx, { deviceId, now, timeZone }) {
  const shifted = ms => new Date(millis(now) + ms).toISOString();
  const stored = (await tx.row(LOAD(deviceId))) ?? { firstSeenAt: now };
  const { refused = {} } = stored;
  const horizon = shifted(CLOCK_SLACK_MS);
  const isPast = instant => instant && instant <= horizon;
  const offlineSince =
    [stored.caughtUpAt, stored.firstSeenAt].find(isPast) ??
    shifted(-UNKNOWN_ABSENCE_MS);

  return {
    // Not before the phone could have been offline, nor before the record's own time, nor after its arrival.
    // A refused record keeps its time, so that a later retry or correction is checked as of the first attempt.
    trustedTime({ id, rev, recordedAt, closedAt, time, date }) {
      const refusal = isPast(refused[id]?.at) ? refused[id] : {};
      if (rev && rev === refusal.rev) return earliest(refusal.at, now);
      return earliest(
        now,
        latest(
          recordedAt ?? closedAt ?? now,
          earliest(offlineSince, refusal.at),
          time ?? (date && instantAt(date, '00:00', timeZone)),
        ),
      );
    },

    noteResults(entries) {
      const next = { ...refused };
      for (const { record, result } of entries) {
        if (result.status !== 'error') delete next[record.id];
        else next[record.id] = { at: record.recordedAt, rev: record.rev ?? 0 };
      }
      if (isEqual(next, refused)) return;
      const kept = Object.entries(next).slice(-LIMITS.pushRecords);
      tx.send(
        sql`update devices set refused = ${Object.fromEntries(kept)} where ${myDevice(deviceId)}`,
      );
    },
  };
}
