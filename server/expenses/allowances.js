import uniqBy from 'lodash/uniqBy.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { allowances } from '../db/tables.js';
import { conflict, invalid, notFound } from '../errors.js';
import { settleFrom } from './pay.js';

// `unpaid` counts the closed days that wait for their category's first rate.
export async function readAllowances(tx) {
  const [rates, unpaid] = await Promise.all([
    tx.rows(
      sql`select ${allowances.shown} from allowances where not deleted order by from_date desc, category`,
    ),
    tx.rows(sql`
      select category, count(*) as days
      from (select unnest('{HQ,EX,OUT}'::text[]) except select category from allowances
        where not deleted) missing (category)
      join dcrs using (category) group by category`),
  ]);
  return { rates, unpaid };
}

// For the days that these rates cover or covered. A category's first rate also covers all earlier days.
async function payAfresh(tx, rates) {
  const { since, reps } = await tx.row(
    sql`select array(select id from users) as reps, (
       select min(case when exists (
           select from allowances a where a.category = r.category and a.from_date < r."from" and not a.deleted)
         then r."from" else '-infinity' end)
       from json_to_recordset(${JSON.stringify(rates)}) as r (category text, "from" date)) as since`,
  );
  await settleFrom(tx, reps, since);
  return readAllowances(tx);
}

export async function saveAllowances(tx, given, today) {
  const rates = given.map(rate => ({ ...rate, from: rate.from ?? today }));
  if (uniqBy(rates, rate => rate.category + rate.from).length < rates.length) {
    throw invalid('A category is given twice for the same date');
  }
  tx.send(sql`select lock_all_reps()`);
  allowances.save(
    tx,
    rates.map(rate => ({ ...rate, deleted: false })),
  );
  audit(tx, 'allowances.save', { rates });
  return payAfresh(tx, rates);
}

export async function changeAllowance(tx, { category, from }, change) {
  tx.send(sql`select lock_all_reps()`);
  const amounts = await tx.row(
    sql`select daily_amount, rate_per_km from allowances
      where (category, from_date) = (${category}, ${from}) and not deleted`,
  );
  if (!amounts) throw notFound('There is no such rate');
  return saveAllowances(tx, [{ category, from, ...amounts, ...change }]);
}

// Its dates go to the rate before it, or for a first rate to the next.
export async function removeAllowance(tx, { category, from }) {
  tx.send(sql`select lock_all_reps()`);
  const rates = await tx.rows(
    sql`select ${allowances.shown} from allowances where category = ${category} and not deleted`,
  );
  const rate = rates.find(each => each.from === from);
  if (!rate) throw notFound('There is no such rate');
  if (rates.length === 1)
    throw conflict(
      `This is the only ${category} rate, and without it no ${category} day would be paid. Change it instead.`,
    );
  allowances.save(tx, [{ ...rate, deleted: true }]);
  const { dailyAmount, ratePerKm } = rate;
  audit(tx, 'allowances.remove', { category, from, dailyAmount, ratePerKm });
  return payAfresh(tx, [rate]);
}
