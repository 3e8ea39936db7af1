import uniqBy from 'lodash/uniqBy.js';
import { audit } from '../audit.js';
import { allowances } from '../db/tables.js';
import { invalid } from '../errors.js';
import { settleFrom } from './pay.js';

// `unpaid` counts the closed days that wait for their category's first rate.
export async function readAllowances(tx) {
  const [rates, unpaid] = await Promise.all([
    tx.rows(
      `select ${allowances.shown} from allowances order by from_date desc, category`,
    ),
    tx.rows(`
      select category, count(*) as days
      from (select unnest('{HQ,EX,OUT}'::text[]) except select category from allowances) missing (category)
      join dcrs using (category) group by category`),
  ]);
  return { rates, unpaid };
}

export async function saveAllowances(tx, given, today) {
  const rates = given.map(rate => ({ ...rate, from: rate.from ?? today }));
  if (uniqBy(rates, rate => rate.category + rate.from).length < rates.length) {
    throw invalid('A category is given twice for the same date');
  }
  tx.send('select lock_all_reps()');
  allowances.save(tx, rates);
  audit(tx, 'allowances.save', { rates });

  // A category's first rate reaches back to the beginning.
  const { since, reps } = await tx.row(
    `select array(select id from users) as reps, (
       select min(case when exists (select from allowances a where a.category = r.category and a.from_date < r."from")
         then r."from" else '-infinity' end)
       from json_to_recordset($1) as r (category text, "from" date)) as since`,
    [JSON.stringify(rates)],
  );
  await settleFrom(tx, reps, since);
  return readAllowances(tx);
}
