import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import { audit } from '../audit.js';
import { leaves, statements, tourPlans } from '../db/tables.js';
import { conflict, forbidden, notFound } from '../errors.js';
import { settleFrom } from '../expenses/pay.js';
import { readMonth } from '../history/months.js';

// A decided statement lets the pay of its days, and of those that it or a later one adjusts, be worked out afresh.
const settleStatement = (tx, { repId, month }) =>
  tx.asSystem(async () => {
    const { since } = await tx.row(
      `select least(min(date), ($2 || '-01')::date) as since from expenses where rep_id = $1 and month >= $2`,
      [repId, month],
    );
    await settleFrom(tx, [repId], since);
  });

const readWorkedDays = (tx, { repId, from, to }) =>
  tx.row(
    'select count(*) as worked_days from dcrs where rep_id = $1 and date between $2 and $3 and call_count > 0',
    [repId, from, to],
  );

// `shownWith` names the lists of the rep's month that an approver needs to judge the request.
export const KINDS = {
  tourPlan: { table: tourPlans, shownWith: ['tourPlans', 'areas', 'leaves'] },
  leave: { table: leaves, readFacts: readWorkedDays },
  statement: {
    table: statements,
    shownWith: ['expenses', 'days'],
    afterDecision: settleStatement,
  },
};

const MOST_DECIDED = 100;

async function listWhere(tx, choice) {
  const lists = await Promise.all(
    Object.entries(KINDS).map(([kind, { table }]) =>
      tx.rows(
        `select $1::text as kind, ${table.shown}, (select name from users where id = rep_id) as rep_name,
           (select m.name from users u join users m on m.id = u.manager_id and m.active where u.id = rep_id) as manager_name
         from ${table.name} where rep_id <> my_id() and ${choice}`,
        [kind],
      ),
    ),
  );
  return lists.flat().filter(item => !item.deleted);
}

export const listWaiting = tx =>
  listWhere(tx, `state = 'submitted' order by updated_at`);

export async function listDecided(tx) {
  const latest = await listWhere(
    tx,
    `state in ('approved', 'rejected') order by decided_at desc nulls last limit ${MOST_DECIDED}`,
  );
  return orderBy(latest, item => item.decidedAt ?? '', 'desc').slice(
    0,
    MOST_DECIDED,
  );
}

async function findRequest(tx, table, id) {
  const item = await tx.row(
    `select ${table.shown} from ${table.name} where id = $1`,
    [id],
  );
  if (!item) throw notFound('There is no such request in your team');
  return item;
}

export async function readRequest(tx, { kind, id }) {
  const { table, shownWith, readFacts } = KINDS[kind];
  const item = await findRequest(tx, table, id);
  return {
    kind,
    ...item,
    ...(shownWith && (await readMonth(tx, item, shownWith))),
    ...(await readFacts?.(tx, item)),
  };
}

// `rev` is the revision that the approver looked at.
export async function decide(
  tx,
  user,
  { kind, id, decision, comment = null, rev },
) {
  const { table, afterDecision } = KINDS[kind];
  tx.send(`select lock_rep(rep_id) from ${table.name} where id = $1`, [id]);
  const item = await findRequest(tx, table, id);
  if (item.repId === user.id)
    throw forbidden('Nobody approves their own request');
  if (item.deleted || item.state === 'draft')
    throw conflict('The rep has withdrawn this request');
  if (item.state !== 'submitted')
    throw conflict(`This was already ${item.state}`);
  if (rev && rev !== item.rev)
    throw conflict(
      'The rep changed this meanwhile. Look at it again before deciding.',
    );

  const decided = await tx.row(
    `update ${table.name} set state = $2, comment = $3, decided_at = app_now(), decided_by = my_id()
     where id = $1 returning ${table.shown}`,
    [id, decision, comment],
  );
  await afterDecision?.(tx, decided);
  audit(tx, `${kind}.${decision}`, {
    id,
    ...pick(item, ['repId', 'month', 'from', 'to', 'total']),
    comment,
  });
  return decided;
}
