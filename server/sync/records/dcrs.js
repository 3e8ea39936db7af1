// Applies daily reports and calls together: opens the days, applies their calls, closes them and updates their pay.
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { monthOf } from '../../../domain/dates/dates.js';
import {
  callLock,
  CHANGED_BY_ADMIN,
  closeLock,
  closingOf,
  isLate,
  reviewedDay,
} from '../../../domain/days/days.js';
import { startAreaOf, wasIn } from '../../../domain/days/nights.js';
import { revisionOn } from '../../../domain/plans/plans.js';
import callKind from '../../../domain/records/calls.js';
import dayKind from '../../../domain/records/dcrs.js';
import { addedFields } from '../../../domain/records/firstFields.js';
import { dayId } from '../../../domain/records/ids.js';
import { sql } from '../../db/sql.js';
import { calls, dcrs, expenses } from '../../db/tables.js';
import { invalid } from '../../errors.js';
import { payChanges } from '../../expenses/pay.js';
import { byId, forPhone, idsOf, outdated, wholeRecords } from '../batch.js';
import { digestOf, withDigest } from '../digests.js';
import { keepNewerFields } from '../olderClients.js';
import { callRow, requireUnlocked } from './calls.js';
import { loadDayFacts } from './dayFacts.js';

const ADDED_FIELDS = addedFields(dayKind);

const newDay = (repId, date) => ({
  ...pick(dayKind.formValues(), ADDED_FIELDS),
  id: dayId(repId, date),
  repId,
  date,
  state: 'open',
  areaIds: [],
  plannedOutletIds: [],
  callCount: 0,
  unlockCount: 0,
  late: false,
  remarks: '',
  digests: [],
});

async function datesTouched(batch, dayEntries, callEntries) {
  const dates = new Set([
    ...wholeRecords(dayEntries).map(day => day.date),
    ...wholeRecords(callEntries).map(call => batch.dateOf(call.time)),
  ]);
  // A deletion need not say which day its call is on.
  const deletions = idsOf(callEntries.filter(({ record }) => record?.deleted));
  if (deletions.length) {
    const rows = await batch.tx.rows(
      sql`select date from calls where rep_id = ${batch.user.id} and id = any (${deletions})`,
    );
    rows.forEach(row => dates.add(row.date));
  }
  return [...dates];
}

function openDay(entry, facts) {
  const { batch, dayOn, touched, areasById } = facts;
  const { record } = entry;
  const day = dayOn(record.date);
  if (record.id !== day.id)
    throw invalid(
      'A report’s id must be the v5 uuid of its date, with the rep’s id as namespace',
    );
  if (record.date > batch.user.today)
    throw invalid(callLock(record.date, day, batch.user.today));
  if (day.state === 'closed') return;
  Object.assign(day, pick(keepNewerFields(dayKind, entry, day), ADDED_FIELDS));
  day.areaIds = record.areaIds?.filter(id => areasById[id]) ?? day.areaIds;
  // The planned calls are what the day is measured against, so its first call fixes them.
  // After that, only a day that has become a half can lose some.
  const planned =
    batch.redirect.ids(record.plannedOutletIds) ?? day.plannedOutletIds;
  const halved =
    revisionOn(day.date, facts) &&
    planned.length > 0 &&
    planned.every(id => day.plannedOutletIds.includes(id));
  if (!day.callCount || !day.plannedOutletIds.length || halved)
    day.plannedOutletIds = planned;
  touched.add(day);
}

const factsOf = ({ date }, facts) => ({
  ...facts,
  calls: facts.callsOn[date] ?? [],
});

// A night away counts only in an area that the rep was in that day.
function closingWithNights(day, facts) {
  const { date, nightAreaId } = day;
  const { nearbyDays, dates, dayOn } = facts;
  const own = factsOf(day, facts);
  const stayed =
    nightAreaId && wasIn(nightAreaId, closingOf(date, own), own.calls);
  const nights = {
    startAreaId: startAreaOf(date, [
      ...nearbyDays,
      ...dates.map(each => dayOn(each)),
    ]),
    nightAreaId: stayed ? nightAreaId : null,
  };
  return { ...nights, ...closingOf(date, own, nights) };
}

function closeDay({ record, result }, facts) {
  const { batch, dayOn, faultyDays } = facts;
  const day = dayOn(record.date);
  const { km, remarks, closedAt, unlockCount } = record;
  // Stored digests cover exactly these four values, so the list must not change.
  const digest = digestOf([
    km ?? 0,
    remarks ?? '',
    closedAt ?? '',
    unlockCount,
  ]);
  if (
    record.state === 'open'
      ? day.state === 'closed'
      : day.digests.includes(digest)
  )
    result.record = forPhone(day);
  if (record.state === 'open' || result.record) return;

  if (day.state === 'closed' || (day.closedAt && unlockCount < day.unlockCount))
    throw outdated(day, CHANGED_BY_ADMIN);
  if (faultyDays.has(day.id)) {
    throw invalid(
      'A call of this day was refused. Fix or withdraw it, then close the day again.',
    );
  }
  const lock = closeLock(
    day.date,
    { ...facts, dcr: day, callCount: day.callCount },
    batch.dateOf(record.recordedAt),
  );
  if (lock) throw invalid(lock);

  day.late = isLate(day.date, day, batch.user.today);
  Object.assign(day, closingWithNights(day, facts), {
    state: 'closed',
    km: km ?? 0,
    remarks: remarks ?? '',
    closedAt: record.recordedAt,
    digests: withDigest(day.digests, digest),
  });
}

export default {
  async apply(batch) {
    const { tx, user, redirect } = batch;
    const dayEntries = batch.read('dcrs', dayKind.schema);
    const callEntries = batch.read('calls', callKind.schema);
    const dates = await datesTouched(batch, dayEntries, callEntries);
    const facts = await loadDayFacts(batch, {
      dates,
      callIds: idsOf(callEntries),
      records: wholeRecords(callEntries),
    });
    const dayOn = memoize(
      date =>
        facts.dcrs.find(day => day.date === date) ?? newDay(user.id, date),
    );
    const touched = new Set();
    Object.assign(facts, { batch, dates, dayOn, touched });

    batch.each(dayEntries, entry => openDay(entry, facts));

    const stored = byId(facts.calls);
    const changedCalls = await batch.revise(callEntries, {
      table: calls,
      stored,
      build: (record, before) =>
        redirect.call(
          callRow(redirect.callEdit(record, before), before, facts),
          before,
        ),
      remove: (before, record) =>
        requireUnlocked(before.date, record.recordedAt, facts),
    });
    facts.callsOn = groupBy(
      [...stored.values()].filter(call => !call.deleted),
      'date',
    );
    for (const call of changedCalls) {
      const day = dayOn(call.date);
      day.callCount = facts.callsOn[call.date]?.length ?? 0;
      if (!call.deleted) day.late = isLate(day.date, day, user.today);
      touched.add(day);
    }

    const refused = entries =>
      entries.filter(({ result }) => result.status !== 'ok');
    facts.faultyDays = new Set(
      refused(callEntries).map(
        ({ raw, record }) =>
          stored.get(record?.id)?.dcrId ??
          record?.dcrId ??
          String(raw?.dcrId).toLowerCase(),
      ),
    );
    // In date order, since a day starts where the one before it ended.
    batch.each(
      sortBy(
        dayEntries.filter(({ result }) => result.status === 'ok'),
        'record.date',
      ),
      entry => closeDay(entry, facts),
    );
    for (const { record, result } of refused(dayEntries)) {
      if (record && result.status === 'error')
        batch.faultyMonths.add(monthOf(record.date));
    }

    for (const call of wholeRecords(refused(callEntries)))
      batch.faultyMonths.add(monthOf(batch.dateOf(call.time)));

    for (const day of dates.map(date => dayOn(date))) {
      const reviewed = reviewedDay(day, factsOf(day, facts));
      if (!isEqual(day, reviewed)) touched.add(Object.assign(day, reviewed));
    }

    dcrs.save(tx, [...touched], facts.dcrs);
    calls.save(tx, changedCalls, facts.calls);
    const { allowances, statements } = facts;
    const linesOn = groupBy(facts.lines, 'date');
    expenses.save(
      tx,
      [...touched]
        .filter(day => day.closedAt)
        .flatMap(day =>
          payChanges(day, {
            allowances,
            statements,
            lines: linesOn[day.date] ?? [],
          }),
        ),
      facts.lines,
    );
  },
};
