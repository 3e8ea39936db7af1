// What admins see of handed-over work, and their decision on it.
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { sumMoney } from '../../domain/values/money.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { conflict, forbidden, notFound } from '../errors.js';
import { applyWork, recordsIn } from './apply.js';

const MOST_LISTED = 200;
const SUMMARY = sql`id, rep_id, (select name from users u where u.id = rep_id) as rep_name,
  iso(left_at) as left_at, iso(received_at) as received_at, record_count, state, comment,
  iso(decided_at) as decided_at, (select name from users u where u.id = decided_by) as decided_by_name`;
// Enough of a record to tell what it is.
const TELLING =
  'time state km name amount note month weekday from to productId'.split(' ');

export const listWork = tx =>
  tx.rows(sql`select ${SUMMARY} from unsent_work
    order by state <> 'waiting', unsent_work.received_at desc limit ${MOST_LISTED}`);

async function findWork(tx, id, { timeZone }) {
  const row = await tx.row(
    sql`select ${SUMMARY}, device_id, lists, outcome, superseded and state <> 'waiting' as superseded
      from unsent_work where id = ${id} for update`,
  );
  if (!row) throw notFound('There is no such unsent work');
  const { lists, outcome, ...work } = row;
  return {
    ...work,
    records: recordsIn(JSON.parse(lists), timeZone),
    outcome: JSON.parse(outcome),
  };
}

const refusedIn = ({ results }) =>
  results.filter(({ status }) => !['ok', 'leftOut'].includes(status)).length;

// Work can still be accepted after it was discarded, and again while some of it is refused.
const canAccept = ({ superseded, outcome }) =>
  !superseded && (!outcome || refusedIn(outcome) > 0);

async function describeRecords(tx, records, results) {
  const outletIdOf = ({ entity, data }) =>
    entity === 'outlets' ? data?.id : data?.outletId;
  const outlets = keyBy(
    [
      ...(await tx.rows(
        sql`select id, name from outlets where id = any (${records.map(outletIdOf).filter(Boolean)})`,
      )),
      ...records
        .filter(({ entity, data }) => entity === 'outlets' && data?.name)
        .map(({ data }) => data),
    ],
    'id',
  );
  return records.map((record, index) => {
    const { entity, raw, data, date } = record;
    const name = outlets[outletIdOf(record)]?.name;
    return {
      entity,
      deleted: raw?.deleted === true,
      data: data && { ...pick(data, TELLING), date, name },
      ...results?.[index],
    };
  });
}

async function tryOut(tx, admin, work, until) {
  tx.send(sql`savepoint trial`);
  const outcome = await applyWork(tx, admin, work, until);
  tx.send(sql`rollback to savepoint trial`);
  return outcome;
}

// Until the work is accepted, its results and pay are what accepting it now would give.
export async function readWork(tx, admin, { id, until }) {
  const work = await findWork(tx, id, admin);
  const { deviceId, records, outcome, superseded, ...summary } = work;
  const { results, pay = [] } =
    outcome ?? (superseded ? {} : await tryOut(tx, admin, work, until));
  return {
    ...summary,
    canAccept: canAccept(work),
    records: await describeRecords(tx, records, results),
    pay,
  };
}

export async function decideWork(
  tx,
  admin,
  { id, decision, comment = null, until },
) {
  const work = await findWork(tx, id, admin);
  const accepts = decision === 'accepted';
  if (work.repId === admin.id)
    throw forbidden('Nobody decides on their own work');
  if (work.superseded)
    throw conflict('The rep is back, and their phone sends its own work');
  if (accepts ? !canAccept(work) : work.state !== 'waiting')
    throw conflict(`This work was already ${work.state}`);

  // A retry keeps the cut-off date of the first acceptance.
  const lastDate = work.outcome ? work.outcome.until : until;
  const outcome = accepts ? await applyWork(tx, admin, work, lastDate) : null;
  tx.send(
    sql`update unsent_work set state = ${decision}, outcome = ${outcome && JSON.stringify(outcome)},
       comment = ${comment}, decided_at = app_now(), decided_by = my_id()
     where id = ${id}`,
  );
  const figures = outcome && {
    until: outcome.until,
    refused: refusedIn(outcome),
    total: sumMoney(outcome.pay.map(line => line.amount)),
  };
  audit(tx, `unsentWork.${decision}`, {
    repId: work.repId,
    records: work.recordCount,
    ...figures,
    comment,
  });
  return { id, state: decision, ...figures };
}
