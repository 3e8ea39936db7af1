import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import { audit } from '../audit.js';
import { datesOf, reviewDays } from '../days/review.js';
import { jsonList, sql } from '../db/sql.js';
import { dayRevisions, leaves, statements, tourPlans } from '../db/tables.js';
import { conflict, forbidden, invalid, notFound } from '../errors.js';
import { settleFrom } from '../expenses/pay.js';
import { readRestoreOf } from '../expenses/returned.js';
import { readMonth } from '../history/months.js';
import { readCoverage } from './coverage.js';
import { decisionsOn, lastRejection } from './decisions.js';

// A decided statement lets the pay of its days, and of those that it or a later one adjusts, be recalculated.
const settleStatement = (tx, { repId, month }) =>
  tx.asSystem(async () => {
    const { since } = await tx.row(
      sql`select least(min(date), (${month} || '-01')::date) as since from expenses
        where rep_id = ${repId} and month >= ${month}`,
    );
    await settleFrom(tx, [repId], since);
  });

const readWorkedDays = (tx, { repId, from, to }) =>
  tx.row(
    sql`select count(*) as worked_days from dcrs
      where rep_id = ${repId} and date between ${from} and ${to} and call_count > 0`,
  );

const readRevisedDay = (tx, { repId, date, routeAreaIds }) =>
  tx.row(
    sql`select ${jsonList(sql`select id, name, category from route_areas where id = any (${routeAreaIds})`)} as areas,
      (select json_build_object('state', state, 'callCount', call_count, 'km', km, 'category', category)
        from dcrs where rep_id = ${repId} and date = ${date}) as day,
      (select coalesce(sum(amount), 0) from expenses
        where rep_id = ${repId} and date = ${date} and kind <> 'other' and not deleted) as pay`,
  );

const reviewItsDays = (tx, request) =>
  reviewDays(tx, [request.repId], datesOf(request));

const SAME_MONTH = sql`earlier.month = request.month`;

// `shownWith` names the lists of the rep's month that an approver needs to judge the request.
export const KINDS = {
  tourPlan: {
    table: tourPlans,
    samePeriod: SAME_MONTH,
    shownWith: ['tourPlans', 'areas', 'leaves', 'revisions'],
    readFacts: readCoverage,
    afterDecision: reviewItsDays,
  },
  leave: {
    table: leaves,
    samePeriod: sql`earlier.from_date <= request.to_date and request.from_date <= earlier.to_date`,
    readFacts: readWorkedDays,
    afterDecision: reviewItsDays,
  },
  dayRevision: {
    table: dayRevisions,
    samePeriod: sql`earlier.date = request.date`,
    readFacts: readRevisedDay,
    afterDecision: reviewItsDays,
  },
  statement: {
    table: statements,
    samePeriod: SAME_MONTH,
    shownWith: ['expenses', 'days', 'revisions'],
    readFacts: readRestoreOf,
    afterDecision: settleStatement,
  },
};

const MOST_DECIDED = 100;

// `choose(kind)` gives a further column, and the rest of the query from its `from` on.
async function listAll(tx, choose) {
  const lists = await Promise.all(
    Object.entries(KINDS).map(([name, kind]) =>
      tx.rows(
        sql`select ${name}::text as kind, ${kind.table.shown}, (select name from users where id = rep_id) as rep_name,
           (select m.name from users u join users m on m.id = u.manager_id and m.active
             where u.id = rep_id) as manager_name,
           ${choose(kind)}`,
      ),
    ),
  );
  return lists.flat();
}

export async function listWaiting(tx) {
  const items = await listAll(
    tx,
    kind => sql`${lastRejection(kind)} as last_rejection from ${kind.table.identifier} request
      where rep_id <> my_id() and state = 'submitted' order by updated_at`,
  );
  return items.filter(item => !item.deleted);
}

export async function listDecided(tx) {
  const latest = await listAll(
    tx,
    ({ table }) => sql`replaced from ${decisionsOn(table)} request
      where rep_id <> my_id() order by decided_at desc nulls last limit ${MOST_DECIDED}`,
  );
  return orderBy(latest, item => item.decidedAt ?? '', 'desc').slice(
    0,
    MOST_DECIDED,
  );
}

async function findRequest(tx, kind, id) {
  const item = await tx.row(
    sql`select ${kind.table.shown}, ${lastRejection(kind)} as last_rejection from ${kind.table.identifier} request
      where id = ${id}`,
  );
  if (!item) throw notFound('There is no such request in your team');
  return item;
}

async function takeRequest(tx, user, kind, id) {
  tx.send(
    sql`select lock_rep(rep_id) from ${kind.table.identifier} where id = ${id}`,
  );
  const item = await findRequest(tx, kind, id);
  if (item.repId === user.id)
    throw forbidden('Nobody approves their own request');
  return item;
}

export async function readRequest(tx, user, { kind, id }) {
  const { shownWith, readFacts } = KINDS[kind];
  const item = await findRequest(tx, KINDS[kind], id);
  return {
    kind,
    ...item,
    ...(shownWith && (await readMonth(tx, item, shownWith))),
    ...(await readFacts?.(tx, item, user)),
  };
}

// `rev` is the revision that the approver looked at.
export async function decide(
  tx,
  user,
  { kind, id, decision, comment = null, rev },
) {
  const { table, afterDecision } = KINDS[kind];
  const item = await takeRequest(tx, user, KINDS[kind], id);
  if (item.deleted || item.state === 'draft')
    throw conflict('The rep has withdrawn this request');
  if (item.state !== 'submitted')
    throw conflict(`This was already ${item.state}`);
  if (rev && rev !== item.rev)
    throw conflict(
      'The rep changed this meanwhile. Look at it again before deciding.',
    );

  const decided = await tx.row(
    sql`update ${table.identifier} set state = ${decision}, comment = ${comment}, decided_at = app_now(), decided_by = my_id()
     where id = ${id} returning ${table.shown}`,
  );
  await afterDecision(tx, decided);
  audit(tx, `${kind}.${decision}`, {
    id,
    ...pick(item, [
      'repId',
      'month',
      'date',
      'workType',
      'from',
      'to',
      'total',
    ]),
    comment,
  });
  return decided;
}

// Ends approved leave on an earlier last day, or with no `to` cancels it.
export async function amendLeave(tx, user, { id, to, comment = null }) {
  const leave = await takeRequest(tx, user, KINDS.leave, id);
  if (leave.state !== 'approved')
    throw conflict('Only approved leave can be shortened or cancelled');
  if (to < leave.from) throw invalid('The last day is before the first');
  if (to >= leave.to)
    throw invalid('Leave can only be shortened: pick an earlier last day');

  const amended = await tx.row(
    sql`update leaves set state = ${to ? 'approved' : 'rejected'}, to_date = ${to ?? leave.to},
       comment = ${comment}, approved_to = coalesce(approved_to, to_date),
       decided_at = app_now(), decided_by = my_id()
     where id = ${id} returning ${leaves.shown}`,
  );
  await reviewItsDays(tx, leave);
  audit(tx, to ? 'leave.shortened' : 'leave.cancelled', {
    ...pick(amended, ['id', 'repId', 'from', 'to']),
    comment,
  });
  return amended;
}

// Takes back the approval of a day's revision, which leaves it rejected.
export async function cancelRevision(tx, user, { id, comment = null }) {
  const revision = await takeRequest(tx, user, KINDS.dayRevision, id);
  if (revision.state !== 'approved')
    throw conflict('Only an approved change can be cancelled');
  const cancelled = await tx.row(
    sql`update day_revisions set state = 'rejected', comment = ${comment}, decided_at = app_now(), decided_by = my_id()
     where id = ${id} returning ${dayRevisions.shown}`,
  );
  await reviewItsDays(tx, revision);
  audit(tx, 'dayRevision.cancelled', {
    ...pick(revision, ['id', 'repId', 'date', 'workType']),
    comment,
  });
  return cancelled;
}
