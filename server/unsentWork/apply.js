// Applies handed-over work by the rules of a push, as its rep, and as of when it arrived.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { dateIn } from '../../domain/dates.js';
import { sumMoney } from '../../domain/money.js';
import { applyLists } from '../sync/push.js';

// These are refused for as long as a record that they cover is.
const COVERING = ['dcrs', 'statements'];

// Resolves to each list's results, in its order.
async function pushAll(tx, user, lists) {
  const push = async body =>
    groupBy(await applyLists({ tx, user, body, checkOwners: true }), 'entity');
  const results = await push(lists);

  // Nobody is left to withdraw a refused call and close its day again, so that is done here.
  const isRefused = entity => (_, index) =>
    results[entity][index].status === 'error';
  const again = await push(
    mapValues(pick(lists, COVERING), (list, entity) =>
      list.filter(isRefused(entity)),
    ),
  );
  return mapValues(results, (list, entity) =>
    list
      .map(
        result =>
          (result.status === 'error' && again[entity]?.shift()) || result,
      )
      .map(({ status, message }) => ({ status, message })),
  );
}

const payByDate = (tx, repId) =>
  tx.rows(
    'select date, sum(amount) as amount from expenses where rep_id = $1 and not deleted group by date',
    [repId],
  );

const sumByDate = lines =>
  Object.entries(groupBy(lines, 'date'))
    .map(([date, own]) => ({
      date,
      amount: sumMoney(own.map(line => line.amount)),
    }))
    .filter(line => line.amount);

// Resolves to {results, pay}. `pay` is what the work adds on each date, with what an earlier try added.
export async function applyWork(tx, admin, work) {
  const { repId, deviceId, receivedAt, lists, outcome } = work;
  const { territoryIds, joinedOn } = await tx.row(
    'select territory_ids, joined_on from users where id = $1',
    [repId],
  );
  const rep = {
    id: repId,
    role: 'rep',
    deviceId,
    territoryIds,
    joinedOn,
    timeZone: admin.timeZone,
    now: receivedAt,
    today: dateIn(receivedAt, admin.timeZone),
  };

  tx.send('select lock_rep($1)', [repId]);
  const before = await payByDate(tx, repId);
  tx.send('select act_as_former_rep($1)', [repId]);
  const results = await pushAll(tx, rep, lists);
  tx.send('select act_as($1, app_now())', [admin.id]);
  const pay = sumByDate([
    ...(outcome?.pay ?? []),
    ...(await payByDate(tx, repId)),
    ...before.map(({ date, amount }) => ({ date, amount: -amount })),
  ]);
  return { results, pay };
}
