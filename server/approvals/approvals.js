import { audit } from '../audit.js';
import { leaves, statements, tourPlans } from '../db/tables.js';
import { conflict, forbidden, notFound } from '../errors.js';
import { settleFrom } from '../expenses/pay.js';

// A decided statement lets the pay of its days, and of the days it adjusts, be worked out afresh.
const settleStatement = (tx, { repId, month }) =>
  tx.asSystem(async () => {
    const { since } = await tx.row(
      `select least(min(date), ($2 || '-01')::date) as since from expenses where rep_id = $1 and month = $2`,
      [repId, month],
    );
    await settleFrom(tx, [repId], since);
  });

export const KINDS = {
  tourPlan: { table: tourPlans },
  leave: { table: leaves },
  statement: { table: statements, afterDecision: settleStatement },
};

export async function listWaiting(tx) {
  const lists = await Promise.all(
    Object.entries(KINDS).map(([kind, { table }]) =>
      tx.rows(
        `select $1::text as kind, ${table.shown}, (select name from users where id = rep_id) as rep_name
         from ${table.name} where state = 'submitted' and rep_id <> my_id() order by updated_at`,
        [kind],
      ),
    ),
  );
  return lists.flat().filter(item => !item.deleted);
}

// `rev` is the revision that the approver looked at.
export async function decide(
  tx,
  user,
  { kind, id, decision, comment = null, rev },
) {
  const { table, afterDecision } = KINDS[kind];
  tx.send(`select lock_rep(rep_id) from ${table.name} where id = $1`, [id]);
  const item = await tx.row(
    `select ${table.shown} from ${table.name} where id = $1`,
    [id],
  );
  if (!item) throw notFound('There is no such request in your team');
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
  audit(tx, `${kind}.${decision}`, { id, repId: item.repId, comment });
  return decided;
}
