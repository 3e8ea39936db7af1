// Applies handed-over work by the rules of a push, as its rep, and as of when it arrived.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { dateIn } from '../../domain/dates/dates.js';
import { sumMoney } from '../../domain/values/money.js';
import { sql } from '../db/sql.js';
import { applyLists, RECORD_SCHEMAS } from '../sync/push.js';
import { USER_FIELDS } from '../users/users.js';

// These are refused for as long as a record that they cover is.
const COVERING = ['dcrs', 'statements'];

// The records of all lists in one, each with its `date` if it has one. A malformed one has no `data`.
export const recordsIn = (lists, timeZone) =>
  Object.entries(lists).flatMap(([entity, list]) =>
    list.map(raw => {
      const { data } = RECORD_SCHEMAS[entity].safeParse(raw);
      const date = data?.time ? dateIn(data.time, timeZone) : data?.date;
      return { entity, raw, data, date };
    }),
  );

// Resolves to a result for each record.
async function pushAll(tx, user, records, until) {
  const results = new Map();
  async function push(isSent) {
    const sent = groupBy(records.filter(isSent), 'entity');
    const body = mapValues(sent, list => list.map(record => record.raw));
    const answered = await applyLists({ tx, user, body, checkOwners: true });
    for (const { entity, status, message } of answered)
      results.set(sent[entity].shift(), { status, message });
  }

  await push(({ date }) => !(until && date > until));
  // Nobody is left to withdraw a refused call and close its day again, so that is done here.
  await push(
    record =>
      COVERING.includes(record.entity) &&
      results.get(record)?.status === 'error',
  );
  return records.map(record => results.get(record) ?? { status: 'leftOut' });
}

const payByDate = (tx, repId) =>
  tx.rows(
    sql`select date, sum(amount) as amount from expenses where rep_id = ${repId} and not deleted group by date`,
  );

const sumByDate = lines =>
  Object.entries(groupBy(lines, 'date'))
    .map(([date, own]) => ({
      date,
      amount: sumMoney(own.map(line => line.amount)),
    }))
    .filter(line => line.amount);

// Leaves out the records dated after `until`. Resolves to {results, until, pay}, where `pay` is what
// the work adds on each date, with what an earlier try added.
export async function applyWork(tx, admin, work, until) {
  const { repId, deviceId, receivedAt, records, outcome } = work;
  const rep = {
    // A caller also carries facts of the company, such as its time zone and epoch.
    ...admin,
    ...(await tx.row(
      sql`select ${USER_FIELDS} from users where id = ${repId}`,
    )),
    role: 'rep',
    deviceId,
    now: receivedAt,
    today: dateIn(receivedAt, admin.timeZone),
  };

  tx.send(sql`select lock_rep(${repId})`);
  const before = await payByDate(tx, repId);
  tx.send(sql`select act_as_former_rep(${repId})`);
  const results = await pushAll(tx, rep, records, until);
  tx.send(sql`select act_as(${admin.id}, app_now())`);
  const pay = sumByDate([
    ...(outcome?.pay ?? []),
    ...(await payByDate(tx, repId)),
    ...before.map(({ date, amount }) => ({ date, amount: -amount })),
  ]);
  return { results, until, pay };
}
