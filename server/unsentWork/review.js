// What admins see of handed-over work, and their decision on it.
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { dateIn } from '../../domain/dates.js';
import { sumMoney } from '../../domain/money.js';
import { audit } from '../audit.js';
import { conflict, forbidden, notFound } from '../errors.js';
import { RECORD_SCHEMAS } from '../sync/push.js';
import { applyWork } from './apply.js';

const MOST_LISTED = 200;
const SUMMARY = `id, rep_id, (select name from users u where u.id = rep_id) as rep_name,
  iso(left_at) as left_at, iso(received_at) as received_at, record_count, state, comment,
  iso(decided_at) as decided_at, (select name from users u where u.id = decided_by) as decided_by_name`;
// Enough of a record to tell what it is.
const TELLING =
  'date time state km name amount note month weekday from to productId'.split(
    ' ',
  );

export const listWork = tx =>
  tx.rows(`select ${SUMMARY} from unsent_work
    order by state <> 'waiting', unsent_work.received_at desc limit ${MOST_LISTED}`);

async function findWork(tx, id) {
  const work = await tx.row(
    `select ${SUMMARY}, device_id, lists, outcome, superseded from unsent_work where id = $1 for update`,
    [id],
  );
  if (!work) throw notFound('There is no such unsent work');
  const { lists, outcome } = work;
  return { ...work, lists: JSON.parse(lists), outcome: JSON.parse(outcome) };
}

const refusedIn = ({ results }) =>
  Object.values(results)
    .flat()
    .filter(result => result.status !== 'ok').length;

// Work can still be accepted after it was discarded, and again while some of it is refused.
const canAccept = ({ superseded, outcome }) =>
  !superseded && (!outcome || refusedIn(outcome) > 0);

// A record that is malformed has no `data`.
async function describeRecords(tx, { lists }, results, { timeZone }) {
  const records = Object.entries(lists).flatMap(([entity, list]) =>
    list.map((raw, index) => ({
      entity,
      deleted: raw?.deleted === true,
      data: RECORD_SCHEMAS[entity].safeParse(raw).data,
      ...results?.[entity][index],
    })),
  );
  const outletIdOf = ({ entity, data }) =>
    entity === 'outlets' ? data?.id : data?.outletId;
  const outlets = keyBy(
    [
      ...(await tx.rows('select id, name from outlets where id = any ($1)', [
        records.map(outletIdOf).filter(Boolean),
      ])),
      ...records
        .filter(({ entity, data }) => entity === 'outlets' && data?.name)
        .map(({ data }) => data),
    ],
    'id',
  );
  return records.map(record => {
    const { data } = record;
    return {
      ...record,
      data: data && {
        ...pick(data, TELLING),
        ...(data.time && { date: dateIn(data.time, timeZone) }),
        name: outlets[outletIdOf(record)]?.name,
      },
    };
  });
}

async function tryOut(tx, admin, work) {
  tx.send('savepoint trial');
  const outcome = await applyWork(tx, admin, work);
  tx.send('rollback to savepoint trial');
  return outcome;
}

// Until the work is accepted, its results and pay are what accepting it now would give.
export async function readWork(tx, admin, id) {
  const work = await findWork(tx, id);
  const { deviceId, lists, outcome, superseded, ...summary } = work;
  const { results, pay = [] } =
    outcome ?? (superseded ? {} : await tryOut(tx, admin, work));
  return {
    ...summary,
    canAccept: canAccept(work),
    records: await describeRecords(tx, work, results, admin),
    pay,
  };
}

export async function decideWork(tx, admin, { id, decision, comment = null }) {
  const work = await findWork(tx, id);
  const accepts = decision === 'accepted';
  if (work.repId === admin.id)
    throw forbidden('Nobody decides on their own work');
  if (work.superseded)
    throw conflict('The rep is back, and their phone sends its own work');
  if (accepts ? !canAccept(work) : work.state !== 'waiting')
    throw conflict(`This work was already ${work.state}`);

  const outcome = accepts ? await applyWork(tx, admin, work) : null;
  tx.send(
    `update unsent_work set state = $2, outcome = $3, comment = $4, decided_at = app_now(), decided_by = my_id()
     where id = $1`,
    [id, decision, outcome && JSON.stringify(outcome), comment],
  );
  const figures = outcome && {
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
